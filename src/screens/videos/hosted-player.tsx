import Constants from 'expo-constants';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';
import YouTubeIframe, { type YoutubeIframeRef } from 'react-native-youtube-iframe';

import { getEmbedUrl } from '@/domain/video-url';
import { mediaColors } from '@/theme/media';

import type { HostedPlayerProps } from './hosted-player-props';

/** YouTube requires an embedding app to send its application id as the referrer. */
const APP_ORIGIN = `https://${Constants.expoConfig?.ios?.bundleIdentifier}`;
const VIMEO_PLAYER_ORIGIN = 'https://player.vimeo.com';
const LOAD_TIMEOUT_MS = 20_000;

/** Keeps the web view on `origin`, and hands a link that leaves it to the system. */
function shouldLoadRequest({ url, isTopFrame }: ShouldStartLoadRequest, origin: string): boolean {
  // Android omits `isTopFrame`, and reports only the top frame's HTTP requests.
  if (isTopFrame === false || url === 'about:blank' || `${url}/`.startsWith(`${origin}/`)) {
    return true;
  }
  if (url.startsWith('https://')) {
    void Linking.openURL(url);
  }
  return false;
}

function YouTubePlayer({ video, onError }: HostedPlayerProps): ReactNode {
  const player = useRef<YoutubeIframeRef>(null);
  const [height, setHeight] = useState(0);
  const [isReady, setIsReady] = useState(false);

  // The page is local, so it loads offline too, and then only stays empty.
  const reportTimeout = useEffectEvent(onError);
  useEffect(() => {
    const timeout = isReady ? undefined : setTimeout(() => reportTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isReady]);

  function startPlayback(): void {
    setIsReady(true);
    // The library's `play` message does not reach its page on Android. A seek starts a cued video.
    player.current?.seekTo(video.startSeconds, true);
  }

  return (
    <View style={styles.player} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <YouTubeIframe
        ref={player}
        play
        height={height}
        videoId={video.videoId}
        initialPlayerParams={{ start: video.startSeconds }}
        // By default the library loads its page from its author's site.
        useLocalHTML
        baseUrlOverride={APP_ORIGIN}
        webViewProps={{
          scrollEnabled: false,
          onShouldStartLoadWithRequest: (request: ShouldStartLoadRequest) =>
            shouldLoadRequest(request, APP_ORIGIN),
        }}
        onReady={startPlayback}
        onError={onError}
      />
    </View>
  );
}

function VimeoPlayer({ video, onError }: HostedPlayerProps): ReactNode {
  return (
    <WebView
      source={{ uri: getEmbedUrl(video) }}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onShouldStartLoadWithRequest={(request) => shouldLoadRequest(request, VIMEO_PLAYER_ORIGIN)}
      onError={onError}
      onHttpError={onError}
      style={styles.player}
    />
  );
}

/** Fills its parent with the host's player. It contacts the host as soon as it is rendered. */
export function HostedPlayer(props: HostedPlayerProps): ReactNode {
  return props.video.host === 'youtube' ? <YouTubePlayer {...props} /> : <VimeoPlayer {...props} />;
}

const styles = StyleSheet.create({ player: { flex: 1, backgroundColor: mediaColors.backdrop } });
