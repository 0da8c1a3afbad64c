import { and, count, eq, gte, lte, min, type SQL, sql } from 'drizzle-orm';

import type { LocalDate } from '@/domain/local-date';
import type { TrendRange } from '@/domain/partner-trend';
import type { SessionKind } from '@/domain/records/session';
import {
  BUCKET_KEY_LENGTHS,
  calculateStatistics,
  createTimeline,
  getPeriodStart,
  type TrainingStatistics,
} from '@/domain/statistics';

import type { Reader } from '../database';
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
  { profileId, today, kind }: StatisticsFilter,
  startDate: LocalDate | null,
): SQL | undefined {
  return and(
    eq(sessions.profileId, profileId),
    startDate ? gte(sessions.date, startDate) : undefined,
    lte(sessions.date, today),
    kind ? eq(sessions.kind, kind) : undefined,
  );
}

// Each cross join fixes the loop order: sessions by date, then a covering index of their children.

/** Returns every drilled technique, the least recently drilled first. */
function listDrillTotals(
  { orm }: Reader,
  filter: StatisticsFilter,
  startDate: LocalDate,
): Promise<DrillTotal[]> {
  const lastDate = sql<LocalDate>`max(${sessions.date})`;
  const periodCount = sql<number>`total(${techniqueTags.occurrenceCount}) filter (where ${gte(sessions.date, startDate)})`;
  return orm
    .select({ techniqueKey: techniqueTags.techniqueKey, periodCount, lastDate })
    .from(sessions)
    .crossJoin(techniqueTags)
    .where(
      and(
        buildSessionCondition(filter, null),
        eq(techniqueTags.sessionId, sessions.id),
        eq(techniqueTags.role, 'drilled'),
      ),
    )
    .groupBy(techniqueTags.techniqueKey)
    .orderBy(lastDate, techniqueTags.techniqueKey);
}

async function getFirstSessionDate(
  { orm }: Reader,
  filter: StatisticsFilter,
): Promise<LocalDate | null> {
  const [row] = await orm
    .select({ date: min(sessions.date) })
    .from(sessions)
    .where(buildSessionCondition(filter, null));
  return row?.date ?? null;
}

export async function getStatistics(reader: Reader, filter: StatisticsFilter): Promise<Statistics> {
  const { period, today } = filter;
  const startDate =
    getPeriodStart(period, today) ?? (await getFirstSessionDate(reader, filter)) ?? today;
  const timeline = createTimeline(startDate, today);
  const isInPeriod = buildSessionCondition(filter, startDate);
  const keyLength = sql.raw(String(BUCKET_KEY_LENGTHS[timeline.bucketUnit]));
  const bucketKey = sql<string>`substr(${sessions.date}, 1, ${keyLength})`;

  const sessionTotals = await reader.orm
    .select({
      bucketKey,
      effort: sessions.effort,
      sessionCount: count(),
      minutes: sql<number>`sum(${sessions.durationMin})`,
    })
    .from(sessions)
    .where(isInPeriod)
    .groupBy(bucketKey, sessions.effort);
  const roundTotals = await reader.orm
    .select({
      bucketKey,
      belt: rounds.partnerBelt,
      roundCount: count(),
      tapsGiven: sql<number>`sum(${rounds.tapsGiven})`,
      tapsReceived: sql<number>`sum(${rounds.tapsReceived})`,
    })
    .from(sessions)
    .crossJoin(rounds)
    .where(and(isInPeriod, eq(rounds.sessionId, sessions.id)))
    .groupBy(bucketKey, rounds.partnerBelt);
  const drillTotals = await listDrillTotals(reader, filter, startDate);

  return {
    ...calculateStatistics(timeline, sessionTotals, roundTotals),
    mostDrilled: drillTotals
      .filter(({ periodCount }) => periodCount > 0)
      .sort((left, right) => right.periodCount - left.periodCount)
      .slice(0, RANKED_TECHNIQUE_COUNT),
    leastRecentlyDrilled: drillTotals.slice(0, RANKED_TECHNIQUE_COUNT),
  };
}
