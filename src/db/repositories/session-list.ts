import { and, count, eq, exists, or, type SQL, sql } from 'drizzle-orm';

import { createTechniqueCatalog, searchTechniques } from '@/content/technique-catalog';
import { groupItems } from '@/domain/collections';
import type { LocalDate } from '@/domain/local-date';
import type { TapRecord } from '@/domain/records/round';
import type { Session } from '@/domain/records/session';
import { normalizeSearchText, searchItems } from '@/domain/search';

import { buildInCondition } from '../bulk-sql';
import type { Reader } from '../database';
import { NEWEST_SESSION_FIRST } from './recent-sessions';
import { listCustomTechniques } from './technique-tags';
import { partners, rounds, sessions, techniqueTags } from '../schema/records';

export type SessionCursor = Pick<Session, 'date' | 'startMinute' | 'id'>;

export type SessionSummary = SessionCursor &
  Pick<Session, 'durationMin' | 'kind' | 'format'> &
  TapRecord & { notesPreview: string; techniqueKeys: string[] };

export type SessionListOptions = {
  profileId: string;
  limit: number;
  /** Returns only the sessions older than this one. */
  after?: SessionCursor | null;
  date?: LocalDate;
  /** Matches notes, technique names and aliases, and partner names. */
  searchQuery?: string;
};

const NOTES_PREVIEW_LENGTH = 80;

async function buildSearchCondition(reader: Reader, searchQuery: string): Promise<SQL | undefined> {
  const { orm } = reader;
  const catalog = createTechniqueCatalog(await listCustomTechniques(reader));
  const techniqueKeys = searchTechniques([...catalog.values()], searchQuery).map(({ key }) => key);
  const partnerNames = await orm.select({ id: partners.id, name: partners.name }).from(partners);
  const partnerIds = searchItems(partnerNames, searchQuery, ({ name }) => [name]).map(
    ({ id }) => id,
  );

  // Each session is tested in date order, so a common term stops at the end of the page. The unary
  // plus keeps SQLite from probing an index once for every listed key.
  const matchingTags = orm
    .select({ id: techniqueTags.sessionId })
    .from(techniqueTags)
    .where(
      and(
        eq(techniqueTags.sessionId, sessions.id),
        buildInCondition(sql`+${techniqueTags.techniqueKey}`, techniqueKeys),
      ),
    );
  const matchingRounds = orm
    .select({ id: rounds.sessionId })
    .from(rounds)
    .where(
      and(
        eq(rounds.sessionId, sessions.id),
        buildInCondition(sql`+${rounds.partnerId}`, partnerIds),
      ),
    );
  return or(
    sql`instr(${sessions.searchText}, ${normalizeSearchText(searchQuery)}) > 0`,
    techniqueKeys.length > 0 ? exists(matchingTags) : undefined,
    partnerIds.length > 0 ? exists(matchingRounds) : undefined,
  );
}

/** Returns one page of the profile's sessions, newest first. */
export async function listSessionSummaries(
  reader: Reader,
  { profileId, limit, after, date, searchQuery }: SessionListOptions,
): Promise<SessionSummary[]> {
  const { orm } = reader;
  const rows = await orm
    .select({
      id: sessions.id,
      date: sessions.date,
      startMinute: sessions.startMinute,
      durationMin: sessions.durationMin,
      kind: sessions.kind,
      format: sessions.format,
      notesPreview: sql<string>`substr(${sessions.notes}, 1, ${NOTES_PREVIEW_LENGTH})`,
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.profileId, profileId),
        date ? eq(sessions.date, date) : undefined,
        after
          ? sql`(${sessions.date}, ${sessions.startMinute}, ${sessions.id}) < (${after.date}, ${after.startMinute}, ${after.id})`
          : undefined,
        searchQuery ? await buildSearchCondition(reader, searchQuery) : undefined,
      ),
    )
    .orderBy(...NEWEST_SESSION_FIRST)
    .limit(limit);

  const sessionIds = rows.map((row) => row.id);
  const tapRecords = await orm
    .select({
      sessionId: rounds.sessionId,
      roundCount: count(),
      tapsGiven: sql<number>`sum(${rounds.tapsGiven})`,
      tapsReceived: sql<number>`sum(${rounds.tapsReceived})`,
    })
    .from(rounds)
    .where(buildInCondition(rounds.sessionId, sessionIds))
    .groupBy(rounds.sessionId);
  const tags = await orm
    .select({ sessionId: techniqueTags.sessionId, techniqueKey: techniqueTags.techniqueKey })
    .from(techniqueTags)
    .where(buildInCondition(techniqueTags.sessionId, sessionIds));

  const tapRecordsBySession = new Map(tapRecords.map((record) => [record.sessionId, record]));
  const tagsBySession = groupItems(tags, (tag) => tag.sessionId);
  return rows.map((row) => {
    const {
      roundCount = 0,
      tapsGiven = 0,
      tapsReceived = 0,
    } = tapRecordsBySession.get(row.id) ?? {};
    const techniqueKeys = new Set(tagsBySession.get(row.id)?.map((tag) => tag.techniqueKey));
    return { ...row, roundCount, tapsGiven, tapsReceived, techniqueKeys: [...techniqueKeys] };
  });
}
