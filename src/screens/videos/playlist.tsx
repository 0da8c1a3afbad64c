import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ReadOnlyNotice } from '@/components/pro-gate';
import { RowCard } from '@/components/sheet/card';
import { SectionLabel } from '@/components/sheet/section-label';
import type { VideoListItem } from '@/db/repositories/videos';
import { formatCount } from '@/domain/format';
import type { VideoLink } from '@/domain/records/video-link';
import { spacing } from '@/theme';

import { ClipPlayer } from './clip-player';
import { LinkPlayer } from './link-player';
import { PlayerFrame } from './player-frame';
import { usePendingUploads } from './use-pending-uploads';
import { VideoRow } from './video-row';

/** `playCount` rises with each press on a row, which restarts the player. 0 leaves it stopped. */
export type Selection = { videoId: string | null; playCount: number };

type PlayerProps = { video: VideoLink; shouldAutoplay: boolean };

function Player({ video, shouldAutoplay }: PlayerProps): ReactNode {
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

type PlaylistProps = {
  title: string;
  videos: readonly VideoListItem[];
  selection: Selection;
  onSelect: (selection: Selection) => void;
  onOpenMenu: (video: VideoLink) => void;
};

/** One player above the list of `videos`. With no selection it holds the first. */
export function Playlist({
  title,
  videos,
  selection,
  onSelect,
  onOpenMenu,
}: PlaylistProps): ReactNode {
  const pendingUploadIds = usePendingUploads(videos);
  const scrollView = useRef<ScrollView>(null);
  const { videoId, playCount } = selection;
  const currentVideo = videos.find(({ id }) => id === videoId) ?? videos[0];

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0 });
  }, [videoId, playCount]);

  return (
    <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
      <ReadOnlyNotice feature="videos" />
      {currentVideo && (
        <Player
          key={`${currentVideo.id} ${currentVideo.url} ${playCount}`}
          video={currentVideo}
          shouldAutoplay={currentVideo.id === videoId && playCount > 0}
        />
      )}
      <SectionLabel title={title} value={formatCount(videos.length, 'video')} />
      <RowCard>
        {videos.map((video) => (
          <VideoRow
            key={video.id}
            video={video}
            isCurrent={video === currentVideo}
            isUploadPending={pendingUploadIds.includes(video.id)}
            onPlay={() => onSelect({ videoId: video.id, playCount: playCount + 1 })}
            onOpenMenu={() => onOpenMenu(video)}
          />
        ))}
      </RowCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
