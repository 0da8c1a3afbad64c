import { asc, desc, eq, getTableColumns } from 'drizzle-orm';

import type { Partner, Round, RoundResult } from '@/domain/records/round';

import { buildInCondition } from '../bulk-sql';
import type { Reader, Transaction } from '../database';
import { saveRecords } from '../records';
import { listRecentSessionIds, NEWEST_SESSION_FIRST } from './recent-sessions';
import { partners, rounds, sessions } from '../schema/records';

/** `partner` is null when the round's partner was deleted. */
export type SessionRound = Round & { partner: Partner | null };

export async function listSessionRounds(
  { orm }: Reader,
  sessionId: string,
): Promise<SessionRound[]> {
  const rows = await orm
    .select()
    .from(rounds)
    .leftJoin(partners, eq(partners.id, rounds.partnerId))
    .where(eq(rounds.sessionId, sessionId))
    .orderBy(asc(rounds.order), asc(rounds.id));
  return rows.map((row) => ({ ...row.rounds, partner: row.partners }));
}

export async function appendRounds(
  transaction: Transaction,
  sessionId: string,
  results: readonly RoundResult[],
): Promise<void> {
  if (results.length === 0) {
    return;
  }
  const lastOrder = (await listSessionRounds(transaction, sessionId)).at(-1)?.order ?? -1;
  const newRounds = results.map((result, index) => ({
    ...result,
    id: transaction.createId(),
    sessionId,
    order: lastOrder + 1 + index,
  }));
  await saveRecords(transaction, 'rounds', newRounds);
}

/** Moves `round` to `targetIndex` within its session. */
export async function moveRound(
  transaction: Transaction,
  round: Round,
  targetIndex: number,
): Promise<void> {
  const sessionRounds = await listSessionRounds(transaction, round.sessionId);
  const movedRounds = sessionRounds.filter(({ id }) => id === round.id);
  const reorderedRounds = sessionRounds.filter(({ id }) => id !== round.id);
  reorderedRounds.splice(targetIndex, 0, ...movedRounds);
  await saveRecords(
    transaction,
    'rounds',
    reorderedRounds.map((entry, order) => ({ ...entry, order })),
  );
}

export async function listPartners({ orm }: Reader): Promise<Partner[]> {
  const rows = await orm.select().from(partners);
  const collator = new Intl.Collator();
  return rows.sort((left, right) => collator.compare(left.name, right.name));
}

/** Returns up to `limit` partners: those of the profile's latest rounds, then the latest added. */
export async function listRecentPartners(
  reader: Reader,
  profileId: string,
  limit: number,
): Promise<Partner[]> {
  const rolledPartners = await reader.orm
    .select(getTableColumns(partners))
    .from(sessions)
    .innerJoin(rounds, eq(rounds.sessionId, sessions.id))
    .innerJoin(partners, eq(partners.id, rounds.partnerId))
    .where(buildInCondition(sessions.id, await listRecentSessionIds(reader, profileId)))
    .orderBy(...NEWEST_SESSION_FIRST, desc(rounds.order));
  const addedPartners = await reader.orm
    .select()
    .from(partners)
    .orderBy(desc(partners.updatedAt))
    .limit(limit);
  const partnersById = new Map(
    [...rolledPartners, ...addedPartners].map((partner) => [partner.id, partner]),
  );
  return [...partnersById.values()].slice(0, limit);
}
