import { eq, min } from 'drizzle-orm';

import { calculateBestStreak } from '@/domain/best-streak';
import { getHeatmapRange } from '@/domain/heatmap';
import { addLocalDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '@/domain/local-date';
import { type RankHistory, sumTraining, type TrainingTotal } from '@/domain/rank-history';

import type { Reader } from '../database';
import { listGoalChanges } from './profiles';
import { getRankHistory } from './rank-history';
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
};

export async function getFirstSessionDate(
  { orm }: Reader,
  profileId: string,
): Promise<LocalDate | null> {
  const [row] = await orm
    .select({ date: min(sessions.date) })
    .from(sessions)
    .where(eq(sessions.profileId, profileId));
  return row?.date ?? null;
}

/** Returns the best streak of the weeks up to and including that of `endDate`. */
export async function getBestStreak(
  reader: Reader,
  profileId: string,
  endDate: LocalDate,
): Promise<number> {
  const startDate = await getFirstSessionDate(reader, profileId);
  if (!startDate) {
    return 0;
  }
  return calculateBestStreak(
    await getWeeklySessionCounts(reader, profileId, { startDate, endDate }),
    await listGoalChanges(reader, profileId),
  );
}

export async function getProgress(
  reader: Reader,
  profileId: string,
  today: LocalDate,
): Promise<Progress> {
  const rankHistory = await getRankHistory(reader, profileId);

  return {
    ...sumTraining([rankHistory.unranked, ...rankHistory.periods]),
    streak: await getCurrentStreak(reader, profileId, today),
    bestStreak: await getBestStreak(reader, profileId, today),
    dailyTotals: await listDailyTotals(reader, profileId, getHeatmapRange(today)),
    rankHistory,
  };
}

export type TopSubmissions = { topSuffered: TechniqueCount[]; topLanded: TechniqueCount[] };

export async function getTopSubmissions(
  reader: Reader,
  profileId: string,
): Promise<TopSubmissions> {
  const topOptions = { profileId, limit: TOP_SUBMISSION_COUNT };
  return {
    topSuffered: await listTopTechniques(reader, { ...topOptions, role: 'subSuffered' }),
    topLanded: await listTopTechniques(reader, { ...topOptions, role: 'subLanded' }),
  };
}

export type TrainingDay = {
  date: LocalDate;
  sessions: SessionSummary[];
  /** The days of the same ISO week that have a session. */
  weekTotals: DailyTotal[];
};

export async function getTrainingDay(
  reader: Reader,
  profileId: string,
  date: LocalDate,
): Promise<TrainingDay> {
  const startDate = getWeekStart(date);
  return {
    date,
    sessions: await listSessionSummaries(reader, { profileId, date, limit: MAX_DAY_SESSION_COUNT }),
    weekTotals: await listDailyTotals(reader, profileId, {
      startDate,
      endDate: addLocalDays(startDate, DAYS_PER_WEEK - 1),
    }),
  };
}
