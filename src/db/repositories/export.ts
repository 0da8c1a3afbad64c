import { and, between, count, eq, getTableColumns, sql } from 'drizzle-orm';

import { groupItems } from '@/domain/collections';
import type { LocalDate } from '@/domain/local-date';
import type { Note } from '@/domain/records/note';
import type { Round } from '@/domain/records/round';
import type { Session, TagSelection } from '@/domain/records/session';

import { buildInCondition } from '../bulk-sql';
import type { Reader } from '../database';
import { notes, partners, rounds, sessions, techniqueTags } from '../schema/records';

/** One profile's records from `startDate` to `endDate`, both included. */
export type ExportRange = { profileId: string; startDate: LocalDate; endDate: LocalDate };

export const ALL_DATES = { startDate: '0000-01-01', endDate: '9999-12-31' };

function buildRangeCondition(
  table: typeof sessions | typeof notes,
  { profileId, startDate, endDate }: ExportRange,
): ReturnType<typeof and> {
  return and(eq(table.profileId, profileId), between(table.date, startDate, endDate));
}

export type YearCount = { year: string; recordCount: number };
export type ExportCounts = Record<'sessions' | 'notes', YearCount[]>;

/** Counts the sessions and the notes in `range` by calendar year, oldest first. */
export async function countExportRecords(
  { orm }: Reader,
  range: ExportRange,
): Promise<ExportCounts> {
  function countByYear(table: typeof sessions | typeof notes): Promise<YearCount[]> {
    const year = sql<string>`substr(${table.date}, 1, 4)`;
    return orm
      .select({ year, recordCount: count() })
      .from(table)
      .where(buildRangeCondition(table, range))
      .groupBy(year)
      .orderBy(year);
  }
  return { sessions: await countByYear(sessions), notes: await countByYear(notes) };
}

export function sumYearCounts(counts: readonly YearCount[]): number {
  return counts.reduce((total, { recordCount }) => total + recordCount, 0);
}

/** Returns the part of `range` that lies in `year`. */
export function limitToYear(range: ExportRange, year: string): ExportRange {
  const [yearStart, yearEnd] = [`${year}-01-01`, `${year}-12-31`];
  return {
    ...range,
    startDate: range.startDate > yearStart ? range.startDate : yearStart,
    endDate: range.endDate < yearEnd ? range.endDate : yearEnd,
  };
}

export function listSessionsInRange(
  { orm }: Reader,
  range: ExportRange,
): Promise<(Session & { updatedAt: number })[]> {
  const { searchText: _searchText, ...columns } = getTableColumns(sessions);
  return orm
    .select(columns)
    .from(sessions)
    .where(buildRangeCondition(sessions, range))
    .orderBy(sessions.date, sessions.startMinute, sessions.id);
}

export function listNotesInRange({ orm }: Reader, range: ExportRange): Promise<Note[]> {
  const { searchText: _searchText, ...columns } = getTableColumns(notes);
  return orm
    .select(columns)
    .from(notes)
    .where(buildRangeCondition(notes, range))
    .orderBy(notes.date, notes.updatedAt, notes.id);
}

export type ExportedSession = Session & {
  tags: TagSelection[];
  /** `partnerName` is null when the partner was deleted. */
  rounds: (Pick<Round, 'partnerBelt' | 'tapsGiven' | 'tapsReceived'> & {
    partnerName: string | null;
  })[];
};

export async function listSessionDetailsInRange(
  reader: Reader,
  range: ExportRange,
): Promise<ExportedSession[]> {
  const sessionRows = await listSessionsInRange(reader, range);
  const sessionIds = sessionRows.map(({ id }) => id);
  const { sessionId, partnerBelt, tapsGiven, tapsReceived } = rounds;
  const roundRows = await reader.orm
    .select({ sessionId, partnerBelt, tapsGiven, tapsReceived, partnerName: partners.name })
    .from(rounds)
    .leftJoin(partners, eq(partners.id, rounds.partnerId))
    .where(buildInCondition(sessionId, sessionIds))
    .orderBy(rounds.order, rounds.id);
  const tagRows = await reader.orm
    .select()
    .from(techniqueTags)
    .where(buildInCondition(techniqueTags.sessionId, sessionIds));
  const roundsBySession = groupItems(roundRows, (row) => row.sessionId);
  const tagsBySession = groupItems(tagRows, (row) => row.sessionId);
  return sessionRows.map((session) => ({
    ...session,
    rounds: roundsBySession.get(session.id) ?? [],
    tags: tagsBySession.get(session.id) ?? [],
  }));
}
