import { toLocalDate } from '@/domain/local-date';
import { type Scoreboard, scoreboardSchema } from '@/domain/scoreboard';
import { type ResultFormValues, toMatchFields } from '@/domain/scoreboard-result';
import { UserError } from '@/domain/user-error';

import type { Transaction } from '../database';
import { defineLocalValue } from '../local-values';
import { getRecord, saveRecord } from '../records';

export const SCOREBOARD = defineLocalValue('scoreboard', scoreboardSchema);

export async function saveScoreboardMatch(
  transaction: Transaction,
  { profileId, events }: Scoreboard,
  values: ResultFormValues,
): Promise<void> {
  const { now, createId } = transaction;
  const tournamentId = values.tournamentId ?? createId();
  if (values.tournamentId === null) {
    await saveRecord(transaction, 'tournaments', {
      id: tournamentId,
      profileId,
      name: values.tournamentName,
      date: toLocalDate(now),
    });
  } else if (!(await getRecord(transaction, 'tournaments', tournamentId))) {
    throw new UserError('Not saved: that tournament was deleted. Pick another.');
  }
  await saveRecord(transaction, 'matches', {
    ...toMatchFields(events, values.submission),
    id: values.matchId,
    tournamentId,
    opponent: values.opponent,
    createdAt: now,
  });
}
