import { z } from 'zod';

import { getVideoHost, MAX_VIDEO_URL_LENGTH, parseVideoUrl } from '../video-url';
import {
  createTextSchema,
  idSchema,
  MAX_TITLE_LENGTH,
  techniqueKeySchema,
  timestampSchema,
} from './fields';

/** A file name in the app's media directory. It cannot contain a path separator. */
export const mediaKeySchema = z.string().regex(/^[\w-]{1,80}\.[a-z0-9]{1,8}$/);

export const VIDEO_KINDS = ['link', 'clip'] as const;

export const videoLinkSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  techniqueKey: techniqueKeySchema,
  kind: z.enum(VIDEO_KINDS),
  title: createTextSchema(MAX_TITLE_LENGTH),
  /** Empty for a clip. */
  url: z.string().max(MAX_VIDEO_URL_LENGTH),
  mediaKey: mediaKeySchema.nullable(),
  createdAt: timestampSchema,
});
export type VideoLink = z.infer<typeof videoLinkSchema>;

function describeInvalidUrl(text: string): string {
  if (text.trim() === '') {
    return 'Paste a YouTube or Vimeo link.';
  }
  return getVideoHost(text)
    ? 'This link is not to a single video. Open the video and copy its link.'
    : 'Only YouTube and Vimeo links can be added.';
}

/** The form for a new link, and for the name or address of a stored video. */
export const videoFormSchema = videoLinkSchema
  .extend({ url: z.string() })
  .superRefine(({ kind, url }, context) => {
    if (kind === 'link' && !parseVideoUrl(url)) {
      context.addIssue({ code: 'custom', path: ['url'], message: describeInvalidUrl(url) });
    }
  });
