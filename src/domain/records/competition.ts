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

const scoreSchema = z.int().min(0).max(999);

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
