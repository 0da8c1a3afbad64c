import type { z } from 'zod';

import { matchSchema, tournamentSchema } from './competition';
import { gamePlanSchema } from './game-plan';
import { injurySchema } from './injury';
import { issueSchema } from './issue';
import { noteSchema } from './note';
import { profileSchema, promotionSchema, weeklyGoalChangeSchema } from './profile';
import { partnerSchema, roundSchema } from './round';
import { customTechniqueSchema, sessionSchema, techniqueTagSchema } from './session';
import { videoLinkSchema } from './video-link';

/** Every record type that is synced and backed up. Each key is also its Firestore collection. */
const RECORD_SCHEMAS = {
  profiles: profileSchema,
  promotions: promotionSchema,
  weeklyGoalChanges: weeklyGoalChangeSchema,
  customTechniques: customTechniqueSchema,
  partners: partnerSchema,
  sessions: sessionSchema,
  techniqueTags: techniqueTagSchema,
  rounds: roundSchema,
  notes: noteSchema,
  tournaments: tournamentSchema,
  matches: matchSchema,
  injuries: injurySchema,
  gamePlans: gamePlanSchema,
  videoLinks: videoLinkSchema,
  issues: issueSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Type extends RecordType> = z.infer<(typeof RECORD_SCHEMAS)[Type]>;

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

/** Validates `value` as a record of `type` and drops unknown fields. Throws a `ZodError`. */
export function parseRecord<Type extends RecordType>(type: Type, value: unknown): RecordOf<Type> {
  return RECORD_SCHEMAS[type].parse(value) as RecordOf<Type>;
}

/** One state of a record. A version whose `content` is null is a tombstone. */
export type RecordVersion<Type extends RecordType = RecordType> = {
  id: string;
  updatedAt: number;
  /** The id of the device that wrote this version; it orders versions with equal `updatedAt`. */
  updatedBy: string;
  content: RecordOf<Type> | null;
};

type VersionStamp = Pick<RecordVersion, 'updatedAt' | 'updatedBy'>;

export function isNewerVersion(candidate: VersionStamp, current: VersionStamp): boolean {
  if (candidate.updatedAt !== current.updatedAt) {
    return candidate.updatedAt > current.updatedAt;
  }
  return candidate.updatedBy > current.updatedBy;
}
