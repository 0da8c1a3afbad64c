import { z } from 'zod';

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
  url: z.string().max(2000),
  mediaKey: mediaKeySchema.nullable(),
  createdAt: timestampSchema,
});
export type VideoLink = z.infer<typeof videoLinkSchema>;
