import { videoFormSchema } from './records/video-link';
import { getEmbedUrl, getWatchUrl, parseVideoUrl } from './video-url';

const ID = 'aB3_-xyzABC';

const YOUTUBE_URLS: [string, number][] = [
  [`https://www.youtube.com/watch?v=${ID}`, 0],
  [`https://youtu.be/${ID}?si=tracking`, 0],
  [`https://youtube.com/shorts/${ID}?feature=share`, 0],
  [`https://m.youtube.com/watch?app=desktop&v=${ID}&list=PL1`, 0],
  [`https://www.youtube.com/live/${ID}`, 0],
  [`  WWW.YouTube.com/watch?v=${ID}\n`, 0],
  [`https://youtu.be/${ID}?t=95`, 95],
  [`https://www.youtube.com/watch?v=${ID}&t=1h2m3s`, 3723],
  [`https://www.youtube.com/watch?v=${ID}#t=2m`, 120],
  [`https://www.youtube-nocookie.com/embed/${ID}?start=30`, 30],
  [`https://youtu.be/${ID}?t=soon`, 0],
];

const VIMEO_URLS: [string, number, string | null][] = [
  ['https://vimeo.com/76979871', 0, null],
  ['https://vimeo.com/76979871#t=1m5s', 65, null],
  ['https://vimeo.com/channels/staffpicks/76979871', 0, null],
  ['https://vimeo.com/76979871/8272103f6e?share=copy', 0, '8272103f6e'],
  ['https://player.vimeo.com/video/76979871?h=8272103f6e', 0, '8272103f6e'],
];

test.each(YOUTUBE_URLS)('reads the YouTube address %j', (url, startSeconds) => {
  expect(parseVideoUrl(url)).toEqual({
    host: 'youtube',
    videoId: ID,
    startSeconds,
    privacyHash: null,
  });
});

test.each(VIMEO_URLS)('reads the Vimeo address %j', (url, startSeconds, privacyHash) => {
  expect(parseVideoUrl(url)).toEqual({
    host: 'vimeo',
    videoId: '76979871',
    startSeconds,
    privacyHash,
  });
});

test.each([
  '',
  'not a link',
  `https://example.com/watch?v=${ID}`,
  `https://youtube.com.example.com/watch?v=${ID}`,
  `https://notyoutube.com/watch?v=${ID}`,
  `https://youtube.com@example.com/watch?v=${ID}`,
  `https://example.com/youtube.com/watch?v=${ID}`,
  `ftp://youtube.com/watch?v=${ID}`,
  'https://www.youtube.com/watch?v=short',
  'https://www.youtube.com/playlist?list=PL1',
  'https://www.youtube.com/embed/videoseries?list=PL1',
  'https://vimeo.com/someone',
  `https://youtu.be/${ID}?x=${'a'.repeat(2000)}`,
])('refuses %j', (url) => {
  expect(parseVideoUrl(url)).toBeNull();
});

test.each([...YOUTUBE_URLS, ...VIMEO_URLS].map(([url]) => url))(
  'the watch and embed addresses of %j name the same video and start',
  (url) => {
    const video = parseVideoUrl(url)!;
    expect(parseVideoUrl(getWatchUrl(video))).toEqual(video);
    expect(parseVideoUrl(getEmbedUrl(video))).toEqual(video);
  },
);

test.each([
  ['', 'Paste a YouTube or Vimeo link.'],
  ['https://example.com/1', 'Only YouTube and Vimeo links can be added.'],
  ['youtube.com/@channel', 'This link is not to a single video. Open the video and copy its link.'],
])('the form gives the reason for refusing %j', (url, message) => {
  const { error } = videoFormSchema.safeParse({
    id: 'video',
    profileId: 'profile',
    techniqueKey: 'kimura',
    kind: 'link',
    title: '',
    url,
    mediaKey: null,
    createdAt: 0,
  });
  expect(error?.issues).toMatchObject([{ path: ['url'], message }]);
});
