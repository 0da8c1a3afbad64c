import { and, between, count, eq, sql } from 'drizzle-orm';

import { addLocalDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '@/domain/local-date';
import { calculateStreak, type WeeklySessionCounts } from '@/domain/streak';

import type { Reader } from '../database';
import { listGoalChanges } from './profiles';
import { sessions } from '../schema/records';

/** Both ends are inclusive. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };

export type DailyTotal = { date: LocalDate; sessionCount: number; minutes: number };

/** Returns one total for each date in the range that has a session, in date order. */
export async function listDailyTotals(
  { orm }: Reader,
  profileId: string,
  { startDate, endDate }: DateRange,
): Promise<DailyTotal[]> {
  return orm
    .select({
      date: sessions.date,
      sessionCount: count(),
      minutes: sql<number>`sum(${sessions.durationMin})`,
    })
    .from(sessions)
    .where(and(eq(sessions.profileId, profileId), between(sessions.date, startDate, endDate)))
    .groupBy(sessions.date)
    .orderBy(sessions.date);
}

/** Counts the sessions of every ISO week that overlaps the range. */
export async function getWeeklySessionCounts(
  { orm }: Reader,
  profileId: string,
  { startDate, endDate }: DateRange,
): Promise<WeeklySessionCounts> {
  const weekStart = sql<LocalDate>`date(${sessions.date}, '-6 days', 'weekday 1')`;
  const lastSunday = addLocalDays(getWeekStart(endDate), DAYS_PER_WEEK - 1);
  const rows = await orm
    .select({ weekStart, sessionCount: count() })
    .from(sessions)
    .where(
      and(
        eq(sessions.profileId, profileId),
        between(sessions.date, getWeekStart(startDate), lastSunday),
      ),
    )
    .groupBy(weekStart);
  return new Map(rows.map((row) => [row.weekStart, row.sessionCount]));
}

const INITIAL_STREAK_WINDOW_WEEKS = 26;

/** Widens the queried window until the streak ends inside it, so the cost follows the streak. */
export async function getCurrentStreak(
  reader: Reader,
  profileId: string,
  today: LocalDate,
): Promise<number> {
  const goalHistory = await listGoalChanges(reader, profileId);
  for (let windowWeeks = INITIAL_STREAK_WINDOW_WEEKS; ; windowWeeks *= 4) {
    const startDate = addLocalDays(today, -windowWeeks * DAYS_PER_WEEK);
    const sessionCounts = await getWeeklySessionCounts(reader, profileId, {
      startDate,
      endDate: today,
    });
    const streak = calculateStreak(sessionCounts, goalHistory, today);
    if (streak < windowWeeks) {
      return streak;
    }
  }
}
