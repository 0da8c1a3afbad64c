import { and, asc, count, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { type Belt, BELTS, compareRanks } from '@/domain/belt';
import type { DailyTapRecord } from '@/domain/partner-trend';
import { type Partner, type Round, sumTaps, type TapRecord } from '@/domain/records/round';
import type { Session } from '@/domain/records/session';
import { searchItems } from '@/domain/search';

import { buildInCondition } from '../bulk-sql';
import type { Reader, Transaction } from '../database';
import { deleteRecords, saveRecord, saveRecords } from '../records';
import { NEWEST_SESSION_FIRST } from './recent-sessions';
import { listPartners } from './rounds';
import { updateTimer } from './timer';
import { rounds, sessions } from '../schema/records';

const PAGE_SIZE = 20;

const TAP_RECORD_COLUMNS = {
  roundCount: count(),
  tapsGiven: sql<number>`sum(${rounds.tapsGiven})`,
  tapsReceived: sql<number>`sum(${rounds.tapsReceived})`,
};

type OffsetPage<Item> = { items: Item[]; nextCursor: number | null };

function createPage<Item>(items: Item[], offset: number): OffsetPage<Item> {
  return { items, nextCursor: items.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
}

/** Joins a round to its session, which hides other profiles' rounds and a deleted session's. */
function buildSessionJoin(profileId: string): SQL | undefined {
  return and(eq(sessions.id, rounds.sessionId), eq(sessions.profileId, profileId));
}

export type PartnerEntry = Partner & { record: TapRecord };

/** Returns one page of partners by name, each with the profile's record against them. */
export async function getPartnerPage(
  reader: Reader,
  { profileId, query, offset }: { profileId: string; query: string; offset: number },
): Promise<OffsetPage<PartnerEntry>> {
  const matches = searchItems(await listPartners(reader), query, ({ name }) => [name]);
  const pagePartners = matches.slice(offset, offset + PAGE_SIZE);
  const partnerIds = pagePartners.map(({ id }) => id);
  // SQLite keeps the order of a cross join, so only these partners' rounds are read.
  const rows = await reader.orm
    .select({ partnerId: rounds.partnerId, record: TAP_RECORD_COLUMNS })
    .from(rounds)
    .crossJoin(sessions)
    .where(and(buildInCondition(rounds.partnerId, partnerIds), buildSessionJoin(profileId)))
    .groupBy(rounds.partnerId);
  const recordsById = new Map(rows.map(({ partnerId, record }) => [partnerId, record]));
  const entries = pagePartners.map((partner) => ({
    ...partner,
    record: recordsById.get(partner.id) ?? sumTaps([]),
  }));
  return createPage(entries, offset);
}

export type BeltRecord = TapRecord & { belt: Belt };

/** Groups the profile's rounds by the belt that the partner then wore, in rank order. */
export async function listBeltRecords({ orm }: Reader, profileId: string): Promise<BeltRecord[]> {
  // SQLite sorts the ids of an IN subquery, so it reads the rounds' index in order.
  const sessionIds = orm
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.profileId, profileId));
  const rows = await orm
    .select({ belt: rounds.partnerBelt, ...TAP_RECORD_COLUMNS })
    .from(rounds)
    .where(inArray(rounds.sessionId, sessionIds))
    .groupBy(rounds.partnerBelt);
  return rows.sort((left, right) => BELTS.indexOf(left.belt) - BELTS.indexOf(right.belt));
}

type PartnerScope = { profileId: string; partnerId: string };

/** Returns the record against one partner for each day with rounds, oldest first. */
export function listDailyTapRecords(
  { orm }: Reader,
  { profileId, partnerId }: PartnerScope,
): Promise<DailyTapRecord[]> {
  return orm
    .select({ date: sessions.date, ...TAP_RECORD_COLUMNS })
    .from(rounds)
    .crossJoin(sessions)
    .where(and(eq(rounds.partnerId, partnerId), buildSessionJoin(profileId)))
    .groupBy(sessions.date)
    .orderBy(asc(sessions.date));
}

export type PartnerRound = Pick<Round, 'id' | 'sessionId' | 'tapsGiven' | 'tapsReceived'> &
  Pick<Session, 'date' | 'kind' | 'format'>;

/** Returns one page of the rounds with a partner, newest first. */
export async function getPartnerRoundPage(
  { orm }: Reader,
  { profileId, partnerId, offset }: PartnerScope & { offset: number },
): Promise<OffsetPage<PartnerRound>> {
  const rows = await orm
    .select({
      id: rounds.id,
      sessionId: rounds.sessionId,
      tapsGiven: rounds.tapsGiven,
      tapsReceived: rounds.tapsReceived,
      date: sessions.date,
      kind: sessions.kind,
      format: sessions.format,
    })
    .from(rounds)
    .crossJoin(sessions)
    .where(and(eq(rounds.partnerId, partnerId), buildSessionJoin(profileId)))
    .orderBy(...NEWEST_SESSION_FIRST, desc(rounds.order))
    .limit(PAGE_SIZE)
    .offset(offset);
  return createPage(rows, offset);
}

/**
 * Moves every round with `duplicate` to `partner`, for all profiles and the running timer, and
 * deletes `duplicate`. `partner` keeps its name and takes the higher rank.
 */
export async function mergePartners(
  transaction: Transaction,
  partner: Partner,
  duplicate: Partner,
): Promise<void> {
  function reassignPartner<Result extends { partnerId: string }>(result: Result): Result {
    return result.partnerId === duplicate.id ? { ...result, partnerId: partner.id } : result;
  }
  const duplicateRounds = await transaction.orm
    .select()
    .from(rounds)
    .where(eq(rounds.partnerId, duplicate.id));
  await saveRecords(transaction, 'rounds', duplicateRounds.map(reassignPartner));
  await updateTimer(transaction, (timer) => ({
    ...timer,
    rounds: timer.rounds.map((round) => ({ ...round, result: reassignPartner(round.result) })),
  }));

  const { belt, stripes } = compareRanks(partner, duplicate) < 0 ? duplicate : partner;
  await saveRecord(transaction, 'partners', { ...partner, belt, stripes });
  await deleteRecords(transaction, 'partners', [duplicate.id]);
}
