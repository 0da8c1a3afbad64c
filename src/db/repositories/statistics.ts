import { and, count, eq, gte, lte, not, type SQL, sql } from 'drizzle-orm';

import type { LocalDate } from '@/domain/local-date';
import type { TrendRange } from '@/domain/partner-trend';
import type { SessionKind } from '@/domain/records/session';
import {
  BUCKET_KEY_LENGTHS,
  calculateStatistics,
  createTimeline,
  getPeriodStart,
  type RoundTotal,
  type SessionTotal,
  type Timeline,
  type TrainingStatistics,
} from '@/domain/statistics';

import { buildInCondition } from '../bulk-sql';
import type { Reader } from '../database';
import { getFirstSessionDate } from './progress';
import { rounds, sessions, techniqueTags } from '../schema/records';

const RANKED_TECHNIQUE_COUNT = 5;

export type StatisticsFilter = {
  profileId: string;
  today: LocalDate;
  period: TrendRange;
  /** Null for both kinds. */
  kind: SessionKind | null;
};

export type DrillTotal = { techniqueKey: string; periodCount: number; lastDate: LocalDate };

export type Statistics = TrainingStatistics & {
  mostDrilled: DrillTotal[];
  /** From the whole log, since what was last drilled before the period matters most. */
  leastRecentlyDrilled: DrillTotal[];
};

function buildSessionCondition(
  { profileId, kind }: StatisticsFilter,
  startDate: LocalDate | SQL | null,
  endDate: LocalDate | SQL,
): SQL | undefined {
  return and(
    eq(sessions.profileId, profileId),
    startDate ? gte(sessions.date, startDate) : undefined,
    lte(sessions.date, endDate),
    kind ? eq(sessions.kind, kind) : undefined,
  );
}

// A cross join fixes SQLite's loop order, so that each query reads covering indexes.

const LAST_DRILL_DATE = sql<LocalDate>`max(${sessions.date})`;
const IS_DRILL_OF_SESSION = and(
  eq(techniqueTags.sessionId, sessions.id),
  eq(techniqueTags.role, 'drilled'),
);

/** Returns the techniques drilled since `startDate`, the least recently drilled first. */
function listDrillTotals(
  { orm }: Reader,
  filter: StatisticsFilter,
  startDate: LocalDate,
): Promise<DrillTotal[]> {
  return orm
    .select({
      techniqueKey: techniqueTags.techniqueKey,
      periodCount: sql<number>`sum(${techniqueTags.occurrenceCount})`,
      lastDate: LAST_DRILL_DATE,
    })
    .from(sessions)
    .crossJoin(techniqueTags)
    .where(and(buildSessionCondition(filter, startDate, filter.today), IS_DRILL_OF_SESSION))
    .groupBy(techniqueTags.techniqueKey)
    .orderBy(LAST_DRILL_DATE, techniqueTags.techniqueKey);
}

/**
 * Returns the drilled techniques that `periodTotals` lacks, the least recently drilled first. Tags
 * are the outer loop here, so only the sessions of those techniques are read.
 */
function listEarlierDrillTotals(
  { orm }: Reader,
  filter: StatisticsFilter,
  periodTotals: readonly DrillTotal[],
): Promise<DrillTotal[]> {
  const periodKeys = periodTotals.map(({ techniqueKey }) => techniqueKey);
  return orm
    .select({
      techniqueKey: techniqueTags.techniqueKey,
      periodCount: sql<number>`0`,
      lastDate: LAST_DRILL_DATE,
    })
    .from(techniqueTags)
    .crossJoin(sessions)
    .where(
      and(
        not(buildInCondition(techniqueTags.techniqueKey, periodKeys)),
        buildSessionCondition(filter, null, filter.today),
        IS_DRILL_OF_SESSION,
      ),
    )
    .groupBy(techniqueTags.techniqueKey)
    .orderBy(LAST_DRILL_DATE, techniqueTags.techniqueKey);
}

function listSessionTotals(
  { orm }: Reader,
  filter: StatisticsFilter,
  startDate: LocalDate,
  { bucketUnit }: Timeline,
): Promise<SessionTotal[]> {
  const keyLength = sql.raw(String(BUCKET_KEY_LENGTHS[bucketUnit]));
  const bucketKey = sql<string>`substr(${sessions.date}, 1, ${keyLength})`;
  return orm
    .select({
      bucketKey,
      effort: sessions.effort,
      sessionCount: count(),
      minutes: sql<number>`sum(${sessions.durationMin})`,
    })
    .from(sessions)
    .where(buildSessionCondition(filter, startDate, filter.today))
    .groupBy(bucketKey, sessions.effort);
}

/** Groups by belt in one subquery per bucket, which is faster than one sort of all the rounds. */
async function listRoundTotals(
  { orm }: Reader,
  filter: StatisticsFilter,
  { bucketKeys }: Timeline,
): Promise<RoundTotal[]> {
  const bucketKey = sql<string>`bucket.value`;
  // Every date that starts with a bucket's key sorts between the key and the key followed by "-99".
  const bucketEnd = sql`min(${bucketKey} || '-99', ${filter.today})`;
  const beltTotals = orm
    .select({
      total: sql`json_object(
        'bucketKey', ${bucketKey},
        'belt', ${rounds.partnerBelt},
        'roundCount', count(*),
        'tapsGiven', sum(${rounds.tapsGiven}),
        'tapsReceived', sum(${rounds.tapsReceived})
      )`.as('total'),
    })
    .from(sessions)
    .crossJoin(rounds)
    .where(
      and(buildSessionCondition(filter, bucketKey, bucketEnd), eq(rounds.sessionId, sessions.id)),
    )
    .groupBy(rounds.partnerBelt);
  const rows = await orm
    .select({ json: sql<string>`(select json_group_array(json(total)) from ${beltTotals})` })
    .from(sql`json_each(${JSON.stringify(bucketKeys)}) as bucket`);
  return rows.flatMap(({ json }) => JSON.parse(json) as RoundTotal[]);
}

export async function getStatistics(reader: Reader, filter: StatisticsFilter): Promise<Statistics> {
  const { profileId, period, today } = filter;
  const startDate =
    getPeriodStart(period, today) ?? (await getFirstSessionDate(reader, profileId)) ?? today;
  const timeline = createTimeline(startDate, today);
  const sessionTotals = await listSessionTotals(reader, filter, startDate, timeline);
  const roundTotals = await listRoundTotals(reader, filter, timeline);
  const drillTotals = await listDrillTotals(reader, filter, startDate);
  const earlierTotals =
    period === 'All' ? [] : await listEarlierDrillTotals(reader, filter, drillTotals);

  return {
    ...calculateStatistics(timeline, sessionTotals, roundTotals),
    mostDrilled: [...drillTotals]
      .sort((left, right) => right.periodCount - left.periodCount)
      .slice(0, RANKED_TECHNIQUE_COUNT),
    leastRecentlyDrilled: [...earlierTotals, ...drillTotals].slice(0, RANKED_TECHNIQUE_COUNT),
  };
}
