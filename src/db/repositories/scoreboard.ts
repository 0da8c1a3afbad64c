import { toLocalDate } from '@/domain/local-date';
import { type Scoreboard, scoreboardSchema, selectScoreboard } from '@/domain/scoreboard';
import { type ResultFormValues, toMatchFields } from '@/domain/scoreboard-result';
import { UserError } from '@/domain/user-error';

import type { Reader, Transaction } from '../database';
import { assertProAccess } from '../entitlement';
import { defineLocalValue, getLocalValue, setLocalValue } from '../local-values';
import { getRecord, saveRecord } from '../records';

export const SCOREBOARD = defineLocalValue('scoreboard', scoreboardSchema);

/** Returns null when no scoreboard is stored or its profile is deleted. */
export async function getScoreboard(reader: Reader): Promise<Scoreboard | null> {
  const scoreboard = await getLocalValue(reader, SCOREBOARD);
  const profile = scoreboard && (await getRecord(reader, 'profiles', scoreboard.profileId));
  return profile ? scoreboard : null;
}

export type ScoreboardUpdate = (scoreboard: Scoreboard, now: number) => Scoreboard;

/** Reads inside the transaction, so that presses in quick succession all count. */
export async function updateScoreboard(
  transaction: Transaction,
  blank: Scoreboard,
  update: ScoreboardUpdate,
): Promise<void> {
  await assertProAccess(transaction);
  const scoreboard = selectScoreboard(await getScoreboard(transaction), blank);
  await setLocalValue(transaction, SCOREBOARD, update(scoreboard, transaction.now));
}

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
