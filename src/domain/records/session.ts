import { z } from 'zod';

import { MINUTE_STEP } from '../local-date';
import { TECHNIQUE_CATEGORIES } from '../technique';
import {
  createTextSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  techniqueKeySchema,
} from './fields';

export const MIN_DURATION_MIN = 5;
export const MAX_DURATION_MIN = 480;
export const MAX_START_MINUTE = 1435;
export const MAX_EFFORT = 5;
export const MAX_SESSION_NOTES_LENGTH = 20_000;
export const MAX_OCCURRENCE_COUNT = 50;

export const SESSION_KINDS = ['gi', 'nogi'] as const;
export const SESSION_FORMATS = ['class', 'openmat'] as const;
export const SESSION_SOURCES = ['manual', 'timer', 'checkin', 'watch'] as const;
export const TAG_ROLES = ['drilled', 'subLanded', 'subSuffered'] as const;

export type SessionKind = (typeof SESSION_KINDS)[number];
export type SessionFormat = (typeof SESSION_FORMATS)[number];
export type TagRole = (typeof TAG_ROLES)[number];

export const sessionSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  date: localDateSchema,
  startMinute: z.int().min(0).max(MAX_START_MINUTE).multipleOf(MINUTE_STEP),
  durationMin: z
    .int()
    .min(MIN_DURATION_MIN, 'A session lasts at least 5 minutes.')
    .max(MAX_DURATION_MIN, 'A session lasts at most 8 hours.'),
  kind: z.enum(SESSION_KINDS),
  format: z.enum(SESSION_FORMATS),
  effort: z.int().min(1).max(MAX_EFFORT),
  notes: createTextSchema(MAX_SESSION_NOTES_LENGTH),
  source: z.enum(SESSION_SOURCES),
  clubClassId: z.string().nullable(),
  heartRateAvg: z.int().positive().nullable(),
  heartRateMax: z.int().positive().nullable(),
  healthWorkoutId: z.string().nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

export const techniqueTagSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  techniqueKey: techniqueKeySchema,
  role: z.enum(TAG_ROLES),
  occurrenceCount: z.int().min(1).max(MAX_OCCURRENCE_COUNT),
});
export type TechniqueTag = z.infer<typeof techniqueTagSchema>;

/** A tag as a form holds it, before it is attached to a session. */
export const tagSelectionSchema = techniqueTagSchema.omit({ id: true, sessionId: true });
export type TagSelection = z.infer<typeof tagSelectionSchema>;

/** Derives the id from the tag's identity, so two devices that add the same tag agree on it. */
export function createTechniqueTag(
  sessionId: string,
  { techniqueKey, role, occurrenceCount }: TagSelection,
): TechniqueTag {
  return {
    id: `${sessionId}:${techniqueKey}:${role}`,
    sessionId,
    techniqueKey,
    role,
    occurrenceCount,
  };
}

/** A technique that the user named. Its `id` is its technique key. */
export const customTechniqueSchema = z.object({
  id: techniqueKeySchema,
  name: nameSchema,
  category: z.enum(TECHNIQUE_CATEGORIES),
});
export type CustomTechnique = z.infer<typeof customTechniqueSchema>;
