import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { SegmentedControl } from '@/components/sheet/segmented-control';
import { UNAVAILABLE_MEDIA_LABELS, useMediaLocation } from '@/screens/media/use-media-location';
import { sizes } from '@/theme';

import { PlayerFrame, PlayerPoster } from './player-frame';

const PLAYBACK_RATES = [0.25, 0.5, 1];

function setPlaybackRate(player: VideoPlayer, playbackRate: number): void {
  player.playbackRate = playbackRate;
}

function LoopingPlayer({
  uri,
  shouldAutoplay,
}: {
  uri: string;
  shouldAutoplay: boolean;
}): ReactNode {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { playbackRate } = useEvent(player, 'playbackRateChange', { playbackRate: 1 });

  // In a browser the player has no element to play until its view has mounted.
  useEffect(() => {
    if (shouldAutoplay) {
      player.play();
    }
  }, [player, shouldAutoplay]);

  if (status === 'error') {
    return (
      <PlayerPoster caption="This clip cannot play here">
        <Icon source={CircleAlert} color="displaySecondary" size={sizes.largeIcon} />
      </PlayerPoster>
    );
  }
  return (
    <>
      <PlayerFrame>
        <VideoView
          player={player}
          playsInline
          fullscreenOptions={{ enable: true }}
          // Android cannot clip the default surface to rounded corners.
          surfaceType="textureView"
          style={styles.video}
        />
      </PlayerFrame>
      <SegmentedControl
        label="Speed"
        options={PLAYBACK_RATES}
        value={playbackRate}
        formatOption={(rate) => `${rate}×`}
        onChange={(rate) => setPlaybackRate(player, rate)}
      />
    </>
  );
}

type ClipPlayerProps = { mediaKey: string; shouldAutoplay: boolean };

/** Streams the user's clip from its file, or from the media store when another device added it. */
export function ClipPlayer({ mediaKey, shouldAutoplay }: ClipPlayerProps): ReactNode {
  const location = useMediaLocation(mediaKey);
  if (location.status === 'found') {
    return <LoopingPlayer uri={location.uri} shouldAutoplay={shouldAutoplay} />;
  }
  if (location.status === 'loading') {
    return <PlayerFrame />;
  }
  return (
    <PlayerPoster caption={UNAVAILABLE_MEDIA_LABELS[location.status]}>
      <Icon source={CloudOff} color="displaySecondary" size={sizes.largeIcon} />
    </PlayerPoster>
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
