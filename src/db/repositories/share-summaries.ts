import { and, between, count, eq, sql } from 'drizzle-orm';

import { BUILT_IN_TECHNIQUES } from '@/content/technique-catalog';
import { FIRST_RANK, type Rank } from '@/domain/belt';
import type { LocalDate } from '@/domain/local-date';
import { getMonthEnd } from '@/domain/local-month';
import type { TrainingTotal } from '@/domain/rank-history';
import type { TagRole } from '@/domain/records/session';

import type { Reader } from '../database';
import { listPromotions } from './profiles';
import { getBestStreak } from './progress';
import { MIN_DATE } from './rank-history';
import { listTopTechniques } from './top-techniques';
import { type DailyTotal, type DateRange, listDailyTotals } from './training-totals';
import { rounds, sessions } from '../schema/records';

// Share images are public, so these summaries hold no text that the user typed.

export type PeriodSummary = TrainingTotal & {
  roundCount: number;
  /** The rank on the period's last day, or the first recorded rank for an earlier period. */
  rank: Rank;
  mostLandedName: string | null;
};

export type MonthSummary = PeriodSummary & {
  monthStart: LocalDate;
  dailyTotals: DailyTotal[];
  mostDrilledName: string | null;
};

/** The figures run to the end of `date`, the day of the milestone's session. */
export type MilestoneSummary = PeriodSummary & {
  milestone: number;
  date: LocalDate;
  bestStreak: number;
};

/** Returns null for a custom technique, whose name can contain a partner's. */
async function getTopTechniqueName(
  reader: Reader,
  profileId: string,
  role: TagRole,
  range: DateRange,
): Promise<string | null> {
  const [top] = await listTopTechniques(reader, { profileId, role, range, limit: 1 });
  return BUILT_IN_TECHNIQUES.find(({ key }) => key === top?.techniqueKey)?.name ?? null;
}

async function getPeriodSummary(
  reader: Reader,
  profileId: string,
  range: DateRange,
): Promise<PeriodSummary> {
  const isInPeriod = and(
    eq(sessions.profileId, profileId),
    between(sessions.date, range.startDate, range.endDate),
  );
  const [total = { sessionCount: 0, minutes: 0 }] = await reader.orm
    .select({ sessionCount: count(), minutes: sql<number>`total(${sessions.durationMin})` })
    .from(sessions)
    .where(isInPeriod);
  const [roundRow] = await reader.orm
    .select({ count: count() })
    .from(sessions)
    .innerJoin(rounds, eq(rounds.sessionId, sessions.id))
    .where(isInPeriod);
  const promotions = await listPromotions(reader, profileId);
  const { belt, stripes } =
    promotions.findLast(({ date }) => date <= range.endDate) ?? promotions[0] ?? FIRST_RANK;
  return {
    ...total,
    roundCount: roundRow?.count ?? 0,
    rank: { belt, stripes },
    mostLandedName: await getTopTechniqueName(reader, profileId, 'subLanded', range),
  };
}

export async function getMonthSummary(
  reader: Reader,
  profileId: string,
  monthStart: LocalDate,
): Promise<MonthSummary> {
  const range = { startDate: monthStart, endDate: getMonthEnd(monthStart) };
  return {
    ...(await getPeriodSummary(reader, profileId, range)),
    monthStart,
    dailyTotals: await listDailyTotals(reader, profileId, range),
    mostDrilledName: await getTopTechniqueName(reader, profileId, 'drilled', range),
  };
}

/** Returns null when the profile has fewer than `milestone` sessions. */
export async function getMilestoneSummary(
  reader: Reader,
  profileId: string,
  milestone: number,
): Promise<MilestoneSummary | null> {
  const [session] = await reader.orm
    .select({ date: sessions.date })
    .from(sessions)
    .where(eq(sessions.profileId, profileId))
    .orderBy(sessions.date)
    .limit(1)
    .offset(milestone - 1);
  if (!session) {
    return null;
  }
  const { date } = session;
  return {
    ...(await getPeriodSummary(reader, profileId, { startDate: MIN_DATE, endDate: date })),
    milestone,
    date,
    bestStreak: await getBestStreak(reader, profileId, date),
  };
}
