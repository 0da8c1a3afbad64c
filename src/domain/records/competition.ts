import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  localDateSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  timestampSchema,
  titleSchema,
} from './fields';

export const MATCH_RESULTS = ['win', 'loss', 'draw'] as const;
export type MatchResult = (typeof MATCH_RESULTS)[number];

export const MAX_SCORE = 999;

const scoreSchema = z.int().min(0).max(MAX_SCORE);

export const tournamentSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  name: titleSchema,
  date: localDateSchema,
});
export type Tournament = z.infer<typeof tournamentSchema>;

export const matchSchema = z.object({
  id: idSchema,
  tournamentId: idSchema,
  opponent: nameSchema,
  result: z.enum(MATCH_RESULTS),
  /** A label of `METHOD_LABELS`, the name of a submission, or empty for a draw. */
  method: createTextSchema(MAX_NAME_LENGTH),
  pointsFor: scoreSchema,
  pointsAgainst: scoreSchema,
  advantagesFor: scoreSchema,
  advantagesAgainst: scoreSchema,
  penaltiesFor: scoreSchema,
  penaltiesAgainst: scoreSchema,
  createdAt: timestampSchema,
});
export type Match = z.infer<typeof matchSchema>;
