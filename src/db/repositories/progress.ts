import { and, asc, count, desc, eq, gt, lt, sql } from 'drizzle-orm';

import { calculateBestStreak } from '@/domain/best-streak';
import { getHeatmapRange } from '@/domain/heatmap';
import type { LocalDate } from '@/domain/local-date';
import type { RankHistory, TrainingTotal } from '@/domain/rank-history';

import type { Reader } from '../database';
import { listGoalChanges } from './profiles';
import { getRankHistory, MIN_DATE } from './rank-history';
import { listSessionSummaries, type SessionSummary } from './session-list';
import { listTopTechniques, type TechniqueCount } from './top-techniques';
import {
  type DailyTotal,
  getCurrentStreak,
  getWeeklySessionCounts,
  listDailyTotals,
} from './training-totals';
import { sessions } from '../schema/records';

const TOP_SUBMISSION_COUNT = 5;
const MAX_DAY_SESSION_COUNT = 100;

export type Progress = TrainingTotal & {
  streak: number;
  bestStreak: number;
  /** The heatmap's days that have a session. */
  dailyTotals: DailyTotal[];
  rankHistory: RankHistory;
  topSuffered: TechniqueCount[];
  topLanded: TechniqueCount[];
};

/** Returns the best streak of the weeks up to and including that of `endDate`. */
export async function getBestStreak(
  reader: Reader,
  profileId: string,
  endDate: LocalDate,
): Promise<number> {
  const startDate = await findSessionDate(reader, profileId, 'after', MIN_DATE);
  if (!startDate) {
    return 0;
  }
  return calculateBestStreak(
    await getWeeklySessionCounts(reader, profileId, { startDate, endDate }),
    await listGoalChanges(reader, profileId),
  );
}

/** Returns the nearest date before or after `date` that has a session. */
export async function findSessionDate(
  { orm }: Reader,
  profileId: string,
  direction: 'before' | 'after',
  date: LocalDate,
): Promise<LocalDate | null> {
  const isBefore = direction === 'before';
  const [row] = await orm
    .select({ date: sessions.date })
    .from(sessions)
    .where(and(eq(sessions.profileId, profileId), (isBefore ? lt : gt)(sessions.date, date)))
    .orderBy((isBefore ? desc : asc)(sessions.date))
    .limit(1);
  return row?.date ?? null;
}

export async function getProgress(
  reader: Reader,
  profileId: string,
  today: LocalDate,
): Promise<Progress> {
  const [total = { sessionCount: 0, minutes: 0 }] = await reader.orm
    .select({ sessionCount: count(), minutes: sql<number>`total(${sessions.durationMin})` })
    .from(sessions)
    .where(eq(sessions.profileId, profileId));
  const topOptions = { profileId, limit: TOP_SUBMISSION_COUNT };
  return {
    ...total,
    streak: await getCurrentStreak(reader, profileId, today),
    bestStreak: await getBestStreak(reader, profileId, today),
    dailyTotals: await listDailyTotals(reader, profileId, getHeatmapRange(today)),
    rankHistory: await getRankHistory(reader, profileId),
    topSuffered: await listTopTechniques(reader, { ...topOptions, role: 'subSuffered' }),
    topLanded: await listTopTechniques(reader, { ...topOptions, role: 'subLanded' }),
  };
}

export type TrainingDay = {
  date: LocalDate;
  sessions: SessionSummary[];
  /** The nearest dates that have a session. */
  previousDate: LocalDate | null;
  nextDate: LocalDate | null;
};

export async function getTrainingDay(
  reader: Reader,
  profileId: string,
  date: LocalDate,
): Promise<TrainingDay> {
  return {
    date,
    sessions: await listSessionSummaries(reader, { profileId, date, limit: MAX_DAY_SESSION_COUNT }),
    previousDate: await findSessionDate(reader, profileId, 'before', date),
    nextDate: await findSessionDate(reader, profileId, 'after', date),
  };
}
