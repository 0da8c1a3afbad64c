import type { HostedVideo } from '@/domain/video-url';

export type HostedPlayerProps = {
  video: HostedVideo;
  title: string;
  /** The player did not load, or the host refused to play the video outside its site. */
  onError: () => void;
};
