import { type ReactNode, useRef } from 'react';

import { useDatabase } from '@/hooks/app-context';
import { useBackgroundTask } from '@/hooks/use-background-task';
import { useSyncRunner } from '@/hooks/use-sync';
import {
  deleteUnusedMedia,
  type RemoteMedia,
  trackLocalMedia,
  uploadPendingMedia,
} from '@/sync/media-sync';

import { useRemoteMedia } from './use-media-task';

/** Uploads photos and clips, and deletes the unused ones. */
export function MediaTasks(): ReactNode {
  const database = useDatabase();
  const remoteMedia = useRemoteMedia();
  const syncRunner = useSyncRunner();
  const hasTrackedLocalMedia = useRef(false);

  // `idle` means that the log belongs to the account, the subscription is active, and no record
  // that refers to a file is still to be downloaded.
  function getRemoteMedia(): RemoteMedia | null {
    return syncRunner.getStatus().phase === 'idle' ? remoteMedia : null;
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
