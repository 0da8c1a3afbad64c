import { type ReactNode, useRef } from 'react';

import { useDatabase, useServices } from '@/hooks/app-context';
import { useAccount } from '@/hooks/use-account';
import { useBackgroundTask } from '@/hooks/use-background-task';
import { useSyncRunner } from '@/hooks/use-sync';
import {
  deleteUnusedMedia,
  type RemoteMedia,
  trackLocalMedia,
  uploadPendingMedia,
} from '@/sync/media-sync';

/** Uploads photos and clips, and deletes the unused ones. */
export function MediaTasks(): ReactNode {
  const database = useDatabase();
  const { mediaStore } = useServices();
  const account = useAccount();
  const syncRunner = useSyncRunner();
  const hasTrackedLocalMedia = useRef(false);

  // `idle` means that the log belongs to the account, the subscription is active, and no record
  // that refers to a file is still to be downloaded.
  function getRemoteMedia(): RemoteMedia | null {
    const isSynced = syncRunner.getStatus().phase === 'idle';
    return mediaStore && account && isSynced ? { store: mediaStore, uid: account.uid } : null;
  }

  useBackgroundTask(async () => {
    const remote = getRemoteMedia();
    if (remote) {
      await uploadPendingMedia(database, remote);
    }
  }, syncRunner.subscribe);

  useBackgroundTask(async () => {
    if (!hasTrackedLocalMedia.current) {
      await trackLocalMedia(database);
      hasTrackedLocalMedia.current = true;
    }
    await deleteUnusedMedia(database, getRemoteMedia());
  }, syncRunner.subscribe);

  return null;
}
