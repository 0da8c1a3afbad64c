export const VIDEO_HOST_LABELS = { youtube: 'YouTube', vimeo: 'Vimeo' } as const;
export type VideoHost = keyof typeof VIDEO_HOST_LABELS;

export type HostedVideo = {
  host: VideoHost;
  videoId: string;
  startSeconds: number;
  /** The token that an unlisted Vimeo video needs. */
  privacyHash: string | null;
};

export const MAX_VIDEO_URL_LENGTH = 2000;

const HOSTS_BY_HOSTNAME = new Map<string, VideoHost>([
  ['youtube.com', 'youtube'],
  ['m.youtube.com', 'youtube'],
  ['youtube-nocookie.com', 'youtube'],
  ['youtu.be', 'youtube'],
  ['vimeo.com', 'vimeo'],
  ['m.vimeo.com', 'vimeo'],
  ['player.vimeo.com', 'vimeo'],
]);

const YOUTUBE_ID = /^[\w-]{11}$/;
const YOUTUBE_PATH = /^\/(?:shorts|embed|live|v)\/([^/]+)\/?$/;
const VIMEO_PATH =
  /^\/(?:video\/|channels\/[^/]+\/|groups\/[^/]+\/videos\/|(?:album|showcase)\/\d+\/video\/)?(\d{1,12})(?:\/([\da-f]{6,20}))?\/?$/;
const VIMEO_HASH = /^[\da-f]{6,20}$/;
const TIMESTAMP = /^(?:(\d{1,2})h)?(?:(\d{1,3})m)?(?:(\d{1,6})(?:\.\d+)?s?)?$/;

function parseWebUrl(text: string): URL | null {
  const address = text.trim();
  if (address.length > MAX_VIDEO_URL_LENGTH) {
    return null;
  }
  try {
    const url = new URL(/^https?:\/\//i.test(address) ? address : `https://${address}`);
    return url.username === '' ? url : null;
  } catch {
    return null;
  }
}

function getHostname(url: URL): string {
  return url.hostname.toLowerCase().replace(/^www\./, '');
}

/** Reads `90`, `90s` or `1h2m3s` from the query or the fragment. */
function getStartSeconds({ searchParams, hash }: URL): number {
  const timestamp =
    searchParams.get('t') ??
    searchParams.get('start') ??
    new URLSearchParams(hash.slice(1)).get('t');
  const [, hours = 0, minutes = 0, seconds = 0] = TIMESTAMP.exec(timestamp ?? '') ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

function getYouTubeId(url: URL): string | null {
  const [, firstSegment] = url.pathname.split('/');
  let id = YOUTUBE_PATH.exec(url.pathname)?.[1];
  if (getHostname(url) === 'youtu.be') {
    id = firstSegment;
  } else if (firstSegment === 'watch') {
    id = url.searchParams.get('v') ?? undefined;
  }
  // `videoseries` has the length of an id, and embeds a playlist.
  return id && YOUTUBE_ID.test(id) && id !== 'videoseries' ? id : null;
}

/** Returns the host of `text` when it is one of the two allowed, whatever the page. */
export function getVideoHost(text: string): VideoHost | null {
  const url = parseWebUrl(text);
  return (url && HOSTS_BY_HOSTNAME.get(getHostname(url))) ?? null;
}

/** Returns null unless `text` is the address of one YouTube or Vimeo video. */
export function parseVideoUrl(text: string): HostedVideo | null {
  const url = parseWebUrl(text);
  const host = getVideoHost(text);
  if (!url || !host) {
    return null;
  }
  const startSeconds = getStartSeconds(url);
  if (host === 'youtube') {
    const videoId = getYouTubeId(url);
    return videoId ? { host, videoId, startSeconds, privacyHash: null } : null;
  }
  const [, videoId, pathHash] = VIMEO_PATH.exec(url.pathname) ?? [];
  const privacyHash = pathHash ?? VIMEO_HASH.exec(url.searchParams.get('h') ?? '')?.[0] ?? null;
  return videoId ? { host, videoId, startSeconds, privacyHash } : null;
}

/** Returns the video's page, without the tracking parameters of a shared link. */
export function getWatchUrl({ host, videoId, startSeconds, privacyHash }: HostedVideo): string {
  const time = startSeconds > 0 ? `t=${startSeconds}s` : '';
  return host === 'youtube'
    ? `https://www.youtube.com/watch?v=${videoId}${time && `&${time}`}`
    : `https://vimeo.com/${videoId}${privacyHash ? `/${privacyHash}` : ''}${time && `#${time}`}`;
}

/** Returns the host's player, which starts at once and in the host's no-tracking mode. */
export function getEmbedUrl({ host, videoId, startSeconds, privacyHash }: HostedVideo): string {
  const options = 'autoplay=1&playsinline=1';
  return host === 'youtube'
    ? `https://www.youtube-nocookie.com/embed/${videoId}?${options}&rel=0&start=${startSeconds}`
    : `https://player.vimeo.com/video/${videoId}?${options}&dnt=1${privacyHash ? `&h=${privacyHash}` : ''}#t=${startSeconds}s`;
}
