import { formatCountdown } from '@/domain/countdown';
import type { VideoLink } from '@/domain/records/video-link';
import { parseVideoUrl, VIDEO_HOST_LABELS } from '@/domain/video-url';

/** Returns "Clip", "Vimeo" or "YouTube from 1:30", for example. */
export function formatVideoSource({ kind, url }: VideoLink): string {
  const video = parseVideoUrl(url);
  if (!video) {
    return kind === 'clip' ? 'Clip' : 'Link';
  }
  const host = VIDEO_HOST_LABELS[video.host];
  return video.startSeconds > 0
    ? `${host} from ${formatCountdown(video.startSeconds * 1000)}`
    : host;
}

export function formatVideoTitle(video: VideoLink): string {
  return video.title || formatVideoSource(video);
}
