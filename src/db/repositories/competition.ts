import { and, asc, count, desc, eq, inArray, lte, or, sql } from 'drizzle-orm';

import { groupItems } from '@/domain/collections';
import { type MatchRecord, type OutcomeCount, sumMatchRecord } from '@/domain/competition';
import type { LocalDate } from '@/domain/local-date';
import { type Match, matchSchema, type Tournament } from '@/domain/records/competition';

import type { Reader } from '../database';
import { getRecord } from '../records';
import { matches, tournaments } from '../schema/records';

const PAGE_SIZE = 30;
const CHOICE_COUNT = 2;

const TOURNAMENT_COLUMNS = {
  id: tournaments.id,
  profileId: tournaments.profileId,
  name: tournaments.name,
  date: tournaments.date,
};
const NEWEST_FIRST = [desc(tournaments.date), desc(tournaments.id)];

export type TournamentSummary = Tournament & { record: MatchRecord };
export type TournamentCursor = Pick<Tournament, 'date' | 'id'>;

export async function getTournamentPage(
  { orm }: Reader,
  profileId: string,
  after: TournamentCursor | null,
): Promise<{ items: TournamentSummary[]; nextCursor: TournamentCursor | null }> {
  const isAfterCursor = after
    ? sql`(${tournaments.date}, ${tournaments.id}) < (${after.date}, ${after.id})`
    : undefined;
  const rows = await orm
    .select(TOURNAMENT_COLUMNS)
    .from(tournaments)
    .where(and(eq(tournaments.profileId, profileId), isAfterCursor))
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE);
  const tournamentIds = rows.map(({ id }) => id);
  const counts = await orm
    .select({ tournamentId: matches.tournamentId, result: matches.result, matchCount: count() })
    .from(matches)
    .where(inArray(matches.tournamentId, tournamentIds))
    .groupBy(matches.tournamentId, matches.result);
  const countsByTournament = groupItems(counts, ({ tournamentId }) => tournamentId);
  return {
    items: rows.map((row) => ({
      ...row,
      record: sumMatchRecord(countsByTournament.get(row.id) ?? []),
    })),
    nextCursor: rows[PAGE_SIZE - 1] ?? null,
  };
}

type ChoiceOptions = { profileId: string; today: LocalDate; preferredId: string | undefined };

/** Returns the tournaments that a new match may belong to: `preferredId`, then the latest held. */
export function listTournamentChoices(
  { orm }: Reader,
  { profileId, today, preferredId = '' }: ChoiceOptions,
): Promise<Tournament[]> {
  const isPreferred = eq(tournaments.id, preferredId);
  return orm
    .select(TOURNAMENT_COLUMNS)
    .from(tournaments)
    .where(and(eq(tournaments.profileId, profileId), or(isPreferred, lte(tournaments.date, today))))
    .orderBy(desc(isPreferred), ...NEWEST_FIRST)
    .limit(CHOICE_COUNT);
}

export function listOutcomeCounts({ orm }: Reader, profileId: string): Promise<OutcomeCount[]> {
  return orm
    .select({ result: matches.result, method: matches.method, matchCount: count() })
    .from(tournaments)
    .innerJoin(matches, eq(matches.tournamentId, tournaments.id))
    .where(eq(tournaments.profileId, profileId))
    .groupBy(matches.result, matches.method);
}

export type TournamentDetail = { tournament: Tournament; matches: Match[] };

export async function getTournamentDetail(
  reader: Reader,
  tournamentId: string,
): Promise<TournamentDetail | null> {
  const tournament = await getRecord(reader, 'tournaments', tournamentId);
  if (!tournament) {
    return null;
  }
  const rows = await reader.orm
    .select()
    .from(matches)
    .where(eq(matches.tournamentId, tournamentId))
    .orderBy(asc(matches.createdAt), asc(matches.id));
  return { tournament, matches: rows.map((row) => matchSchema.parse(row)) };
}

export type MatchDetail = { match: Match; tournament: Tournament };

/** Returns null when the match or its tournament is deleted. */
export async function getMatchDetail(reader: Reader, matchId: string): Promise<MatchDetail | null> {
  const match = await getRecord(reader, 'matches', matchId);
  const tournament = match && (await getRecord(reader, 'tournaments', match.tournamentId));
  return match && tournament && { match, tournament };
}
