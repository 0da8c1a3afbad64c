import { z } from 'zod';

import {
  createRequiredTextSchema,
  createTextSchema,
  techniqueKeySchema,
  timestampSchema,
} from './records/fields';
import { SESSION_FORMATS, SESSION_KINDS, sessionSchema } from './records/session';

// firestore.rules repeats these limits.

/** Digits and capital letters without 0, O, 1, I and L, which are easy to misread. */
export const CLASS_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CLASS_CODE_LENGTH = 6;
export const MAX_CLUB_NAME_LENGTH = 80;
export const MAX_INSTRUCTOR_NOTES_LENGTH = 5000;
export const MAX_CLASS_TECHNIQUE_COUNT = 30;

export const classCodeSchema = z
  .string()
  .regex(new RegExp(`^[${CLASS_CODE_ALPHABET}]{${CLASS_CODE_LENGTH}}$`));

/** What an instructor enters for a class. */
export const clubClassDetailsSchema = z.object({
  clubName: createRequiredTextSchema(MAX_CLUB_NAME_LENGTH, 'Enter the club’s name.'),
  startsAt: timestampSchema,
  /** The club's IANA time zone, in which `startsAt` becomes a wall-clock date and time. */
  timeZone: z.string().min(1).max(64),
  durationMin: sessionSchema.shape.durationMin,
  kind: z.enum(SESSION_KINDS),
  format: z.enum(SESSION_FORMATS),
  instructorNotes: createTextSchema(MAX_INSTRUCTOR_NOTES_LENGTH),
  techniqueKeys: z
    .array(techniqueKeySchema)
    .max(MAX_CLASS_TECHNIQUE_COUNT, `Pick ${MAX_CLASS_TECHNIQUE_COUNT} techniques or fewer.`),
});
export type ClubClassDetails = z.infer<typeof clubClassDetailsSchema>;

/** A published class. Its `id` is its check-in code. */
export const clubClassSchema = clubClassDetailsSchema.extend({
  id: classCodeSchema,
  ownerUid: z.string().min(1),
});
export type ClubClass = z.infer<typeof clubClassSchema>;

/** `getRandom` returns a number from 0 up to, and excluding, 1. */
export function createClassCode(getRandom: () => number): string {
  return Array.from({ length: CLASS_CODE_LENGTH }, () =>
    CLASS_CODE_ALPHABET.charAt(Math.floor(getRandom() * CLASS_CODE_ALPHABET.length)),
  ).join('');
}
