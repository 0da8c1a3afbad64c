import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Notice } from '@/components/sheet/notice';
import { Touchable } from '@/components/touchable';
import type { VideoLink } from '@/domain/records/video-link';
import { getWatchUrl, parseVideoUrl, VIDEO_HOST_LABELS } from '@/domain/video-url';
import { colors, radii, shadows, sizes } from '@/theme';
import { mediaSizes } from '@/theme/media';

import { HostedPlayer } from './hosted-player';
import { PlayerFrame, PlayerPoster } from './player-frame';
import { formatVideoSource, formatVideoTitle } from './video-labels';

type LinkPlayerProps = { link: VideoLink; shouldAutoplay: boolean };

/** Loads nothing from the host, not even a thumbnail, until the user presses play. */
export function LinkPlayer({ link, shouldAutoplay }: LinkPlayerProps): ReactNode {
  const [status, setStatus] = useState<'idle' | 'playing' | 'failed'>(
    shouldAutoplay ? 'playing' : 'idle',
  );
  const video = parseVideoUrl(link.url);
  const title = formatVideoTitle(link);

  if (!video) {
    return (
      <PlayerPoster caption="Not a YouTube or Vimeo link">
        <Icon source={CircleAlert} color="displaySecondary" size={sizes.largeIcon} />
      </PlayerPoster>
    );
  }
  if (status === 'playing') {
    return (
      <PlayerFrame>
        <HostedPlayer video={video} title={title} onError={() => setStatus('failed')} />
      </PlayerFrame>
    );
  }
  return (
    <>
      <Touchable aria-label={`Play ${title}`} onPress={() => setStatus('playing')}>
        <PlayerPoster caption={formatVideoSource(link)}>
          <View style={styles.playButton}>
            <Play
              aria-hidden
              size={sizes.largeIcon}
              color={colors.onAccent}
              fill={colors.onAccent}
            />
          </View>
        </PlayerPoster>
      </Touchable>
      {status === 'failed' && (
        <Notice
          tone="error"
          message={`This video did not play here. Check your connection, or open it on ${VIDEO_HOST_LABELS[video.host]}.`}
          action={{ label: 'Open', onPress: () => void Linking.openURL(getWatchUrl(video)) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  playButton: {
    width: mediaSizes.playButton,
    height: mediaSizes.playButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    boxShadow: shadows.accentDot,
  },
});
