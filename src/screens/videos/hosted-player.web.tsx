import type { ReactNode } from 'react';

import { getEmbedUrl } from '@/domain/video-url';

import type { HostedPlayerProps } from './hosted-player-props';

/** A cross-origin frame reports no failure, so the host's player shows its own. */
export function HostedPlayer({ video, title }: HostedPlayerProps): ReactNode {
  return (
    <iframe
      title={title}
      src={getEmbedUrl(video)}
      allow="autoplay; encrypted-media; fullscreen; picture-in-picture"
      referrerPolicy="strict-origin-when-cross-origin"
      style={{ width: '100%', height: '100%', border: 'none' }}
    />
  );
}
