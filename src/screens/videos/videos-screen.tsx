import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Link from 'lucide-react-native/icons/link';
import { type ReactNode, useCallback, useState } from 'react';

import { ProGate } from '@/components/pro-gate';
import { Button } from '@/components/sheet/button';
import { EmptyState } from '@/components/sheet/empty-state';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { Sheet } from '@/components/sheet/sheet';
import { getTechniqueName } from '@/content/technique-catalog';
import { listVideos, saveVideo, type VideoListItem } from '@/db/repositories/videos';
import { formatMegabytes, MAX_MEDIA_BYTES } from '@/domain/media';
import { techniqueKeySchema } from '@/domain/records/fields';
import type { VideoLink } from '@/domain/records/video-link';
import { useDatabase, useServices } from '@/hooks/app-context';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useProAction } from '@/hooks/use-pro-access';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { MediaSourceDialog } from '@/screens/media/media-source-dialog';
import { useFailureSnackbar } from '@/screens/media/use-failure-snackbar';
import { importMedia, type MediaSource, pickMedia } from '@/services/media-picker';

import { Playlist, type Selection } from './playlist';
import { VideoDialog } from './video-dialog';
import { VideoMenu } from './video-menu';

type OpenDialog = { name: 'clipSource' } | { name: 'menu' | 'newLink' | 'edit'; video: VideoLink };

type VideosSheetProps = { profileId: string; techniqueKey: string; videos: VideoListItem[] };

function VideosSheet({ profileId, techniqueKey, videos }: VideosSheetProps): ReactNode {
  const { createId, getNow } = useServices();
  const database = useDatabase();
  const runProAction = useProAction();
  const showFailure = useFailureSnackbar();
  const techniqueName = getTechniqueName(useTechniqueCatalog(), techniqueKey);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const [selection, setSelection] = useState<Selection>({ videoId: null, playCount: 0 });
  const [isAddingClip, setIsAddingClip] = useState(false);

  // Coming back from another screen must not start the video again.
  useFocusEffect(
    useCallback(() => () => setSelection(({ videoId }) => ({ videoId, playCount: 0 })), []),
  );

  function createVideo(mediaKey: string | null): VideoLink {
    const kind = mediaKey ? 'clip' : 'link';
    const createdAt = getNow();
    return {
      id: createId(),
      profileId,
      techniqueKey,
      kind,
      title: '',
      url: '',
      mediaKey,
      createdAt,
    };
  }

  function showVideo(videoId: string): void {
    setSelection({ videoId, playCount: 0 });
  }

  function openProDialog(nextDialog: OpenDialog): void {
    runProAction('videos', () => setDialog(nextDialog));
  }

  function closeDialog(): void {
    setDialog(null);
  }

  async function addClip(source: MediaSource): Promise<void> {
    setIsAddingClip(true);
    try {
      const [asset] = await pickMedia('clip', source, 1);
      if (asset) {
        const clip = createVideo(await importMedia(createId(), 'clip', asset));
        await database.write((transaction) => saveVideo(transaction, clip));
        showVideo(clip.id);
      }
    } catch (error) {
      showFailure(error);
    }
    setIsAddingClip(false);
  }

  return (
    <Sheet
      title="Videos"
      subtitle={useProfileLabel(profileId)}
      isScrollable={false}
      footer={
        <>
          <Button
            variant="secondary"
            label="Add clip"
            icon={Clapperboard}
            isWide
            isBusy={isAddingClip}
            onPress={() => openProDialog({ name: 'clipSource' })}
          />
          <Button
            label="Add link"
            icon={Link}
            isWide
            onPress={() => openProDialog({ name: 'newLink', video: createVideo(null) })}
          />
        </>
      }
    >
      {videos.length > 0 ? (
        <Playlist
          title={techniqueName}
          videos={videos}
          selection={selection}
          onSelect={setSelection}
          onOpenMenu={(video) => setDialog({ name: 'menu', video })}
        />
      ) : (
        <EmptyState
          icon={Clapperboard}
          title={`No videos for ${techniqueName}`}
          message={`YouTube and Vimeo links, and your own clips up to ${formatMegabytes(MAX_MEDIA_BYTES)}`}
        />
      )}
      {dialog?.name === 'clipSource' && (
        <MediaSourceDialog
          kind="clip"
          onChoose={(source) => void addClip(source)}
          onClose={closeDialog}
        />
      )}
      {dialog?.name === 'menu' && (
        <VideoMenu
          video={dialog.video}
          onEdit={() => openProDialog({ name: 'edit', video: dialog.video })}
          onClose={closeDialog}
        />
      )}
      {(dialog?.name === 'newLink' || dialog?.name === 'edit') && (
        <VideoDialog
          video={dialog.video}
          isNew={dialog.name === 'newLink'}
          onSaved={showVideo}
          onClose={closeDialog}
        />
      )}
    </Sheet>
  );
}

export function VideosScreen(): ReactNode {
  const { techniqueKey } = useLocalSearchParams<{ techniqueKey: string }>();
  const profileId = useActiveProfile().id;
  const videos = useDatabaseQuery(['videos', profileId, techniqueKey], (reader) =>
    listVideos(reader, profileId, techniqueKey),
  );
  // Deleting the last video without Pro access must leave Undo on screen, not open the paywall.
  const [hasHadVideos, setHasHadVideos] = useState(false);
  if (videos?.length && !hasHadVideos) {
    setHasHadVideos(true);
  }

  if (!techniqueKeySchema.safeParse(techniqueKey).success) {
    return <MissingRecordSheet title="Technique" />;
  }
  if (!videos) {
    return <Sheet title="Videos" />;
  }
  return (
    <ProGate feature="videos" hasRecords={hasHadVideos}>
      <VideosSheet profileId={profileId} techniqueKey={techniqueKey} videos={videos} />
    </ProGate>
  );
}
