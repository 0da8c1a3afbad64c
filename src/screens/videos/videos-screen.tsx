import { useIsFocused, useLocalSearchParams } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Link from 'lucide-react-native/icons/link';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ProGate, ReadOnlyNotice } from '@/components/pro-gate';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { EmptyState } from '@/components/sheet/empty-state';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import { getTechniqueName } from '@/content/technique-catalog';
import { listVideos, saveVideo, type VideoListItem } from '@/db/repositories/videos';
import { formatCount } from '@/domain/format';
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
import { spacing } from '@/theme';

import { ClipPlayer } from './clip-player';
import { LinkPlayer } from './link-player';
import { PlayerFrame } from './player-frame';
import { usePendingUploads } from './use-pending-uploads';
import { VideoDialog } from './video-dialog';
import { VideoMenu } from './video-menu';
import { VideoRow } from './video-row';

type OpenDialog = { name: 'clipSource' } | { name: 'menu' | 'newLink' | 'edit'; video: VideoLink };

/** `playCount` rises with each press on a row, which restarts the player. 0 leaves it stopped. */
type Selection = { videoId: string | null; playCount: number };

function Player({
  video,
  shouldAutoplay,
}: {
  video: VideoLink;
  shouldAutoplay: boolean;
}): ReactNode {
  // A covered screen stays mounted, and its video would go on playing.
  if (!useIsFocused()) {
    return <PlayerFrame />;
  }
  return video.mediaKey ? (
    <ClipPlayer mediaKey={video.mediaKey} shouldAutoplay={shouldAutoplay} />
  ) : (
    <LinkPlayer link={video} shouldAutoplay={shouldAutoplay} />
  );
}

type VideosSheetProps = { profileId: string; techniqueKey: string; videos: VideoListItem[] };

function VideosSheet({ profileId, techniqueKey, videos }: VideosSheetProps): ReactNode {
  const { createId, getNow } = useServices();
  const database = useDatabase();
  const runProAction = useProAction();
  const showFailure = useFailureSnackbar();
  const techniqueName = getTechniqueName(useTechniqueCatalog(), techniqueKey);
  const pendingUploadIds = usePendingUploads(videos);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const [selection, setSelection] = useState<Selection>({ videoId: null, playCount: 0 });
  const [isAddingClip, setIsAddingClip] = useState(false);

  const selectedVideo = videos.find(({ id }) => id === selection.videoId);
  const currentVideo = selectedVideo ?? videos[0];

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
      {currentVideo ? (
        <>
          <View style={styles.player}>
            <Player
              key={`${currentVideo.id}:${selection.playCount}`}
              video={currentVideo}
              shouldAutoplay={selectedVideo !== undefined && selection.playCount > 0}
            />
          </View>
          <ScrollView contentContainerStyle={styles.list}>
            <ReadOnlyNotice feature="videos" />
            <SectionLabel title={techniqueName} value={formatCount(videos.length, 'video')} />
            <RowCard>
              {videos.map((video) => (
                <VideoRow
                  key={video.id}
                  video={video}
                  isCurrent={video.id === currentVideo.id}
                  isUploadPending={pendingUploadIds.includes(video.id)}
                  onPlay={() =>
                    setSelection({ videoId: video.id, playCount: selection.playCount + 1 })
                  }
                  onOpenMenu={() => setDialog({ name: 'menu', video })}
                />
              ))}
            </RowCard>
          </ScrollView>
        </>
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

const styles = StyleSheet.create({
  player: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
