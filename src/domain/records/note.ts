import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  localDateSchema,
  MAX_TITLE_LENGTH,
  nameSchema,
  techniqueKeySchema,
} from './fields';
import { mediaKeySchema } from './video-link';

export const MAX_NOTE_BODY_LENGTH = 100_000;
export const MAX_NOTE_TAG_COUNT = 20;
export const MAX_NOTE_PHOTO_COUNT = 30;

export const noteSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  date: localDateSchema,
  title: createTextSchema(MAX_TITLE_LENGTH),
  body: createTextSchema(MAX_NOTE_BODY_LENGTH),
  tags: z.array(nameSchema).max(MAX_NOTE_TAG_COUNT),
  techniqueKey: techniqueKeySchema.nullable(),
  photoKeys: z.array(mediaKeySchema).max(MAX_NOTE_PHOTO_COUNT),
  /** True for text that lost a sync conflict. */
  isConflictedCopy: z.boolean(),
});
export type Note = z.infer<typeof noteSchema>;
