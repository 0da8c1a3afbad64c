import { z } from 'zod';

import { METHOD_LABELS, toMatchResult, toScoreColumns } from './competition';
import type { Match } from './records/competition';
import { idSchema, nameSchema, titleSchema } from './records/fields';
import { calculateScores, getMatchResult, type ScoreEvent } from './scoreboard';

/** What a finished scoreboard needs to become a match. */
export const resultFormSchema = z
  .object({
    matchId: idSchema,
    opponent: nameSchema,
    /** The `Match.method` to store if the match ended in a submission. */
    submission: z.string(),
    /** Null creates a tournament named `tournamentName`, dated today. */
    tournamentId: idSchema.nullable(),
    tournamentName: z.string(),
  })
  .superRefine(({ tournamentId, tournamentName }, context) => {
    const issue = titleSchema.safeParse(tournamentName).error?.issues[0];
    if (tournamentId === null && issue) {
      context.addIssue({ code: 'custom', path: ['tournamentName'], message: issue.message });
    }
  });
export type ResultFormValues = z.infer<typeof resultFormSchema>;

type MatchFields = Omit<Match, 'id' | 'tournamentId' | 'opponent' | 'createdAt'>;

/** A tie without a referee's decision is a draw. */
export function toMatchFields(events: readonly ScoreEvent[], submission: string): MatchFields {
  const scoreColumns = toScoreColumns(calculateScores(events));
  const outcome = getMatchResult(events);
  if (!outcome) {
    return { ...scoreColumns, result: 'draw', method: '' };
  }
  return {
    ...scoreColumns,
    result: toMatchResult(outcome.winner),
    method: outcome.method === 'submission' ? submission : METHOD_LABELS[outcome.method],
  };
}
