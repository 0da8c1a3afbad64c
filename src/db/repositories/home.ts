import { addLocalDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '@/domain/local-date';

import type { Reader } from '../database';
import { listSessionSummaries, type SessionSummary } from './session-list';
import { type DailyTotal, getCurrentStreak, listDailyTotals } from './training-totals';

export type HomeSummary = {
  streak: number;
  sessionCount: number;
  minutes: number;
  /** The days of the current week that have a session. */
  dailyTotals: DailyTotal[];
  lastSession: SessionSummary | null;
};

export async function getHomeSummary(
  reader: Reader,
  profileId: string,
  today: LocalDate,
): Promise<HomeSummary> {
  const startDate = getWeekStart(today);
  const endDate = addLocalDays(startDate, DAYS_PER_WEEK - 1);
  const dailyTotals = await listDailyTotals(reader, profileId, { startDate, endDate });
  const [lastSession = null] = await listSessionSummaries(reader, { profileId, limit: 1 });
  return {
    streak: await getCurrentStreak(reader, profileId, today),
    sessionCount: dailyTotals.reduce((total, day) => total + day.sessionCount, 0),
    minutes: dailyTotals.reduce((total, day) => total + day.minutes, 0),
    dailyTotals,
    lastSession,
  };
}
