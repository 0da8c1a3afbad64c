import { addLocalDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from './local-date';
import { DEFAULT_WEEKLY_GOAL, type WeeklyGoalChange } from './records/profile';

/** Goal changes in chronological order. */
export type GoalHistory = readonly Pick<WeeklyGoalChange, 'effectiveDate' | 'weeklyGoal'>[];

/** Session counts keyed by the Monday of each week. */
export type WeeklySessionCounts = ReadonlyMap<LocalDate, number>;

export function getCurrentGoal(goalHistory: GoalHistory): number {
  return goalHistory.at(-1)?.weeklyGoal ?? DEFAULT_WEEKLY_GOAL;
}

/**
 * Returns the goal that a week is judged against: the lower of the goal in force when the week
 * began and the current goal. A change made on `weekStart` came after the week began.
 */
export function getWeekGoal(goalHistory: GoalHistory, weekStart: LocalDate): number {
  const changeInForce =
    goalHistory.findLast((change) => change.effectiveDate < weekStart) ?? goalHistory[0];
  return Math.min(changeInForce?.weeklyGoal ?? DEFAULT_WEEKLY_GOAL, getCurrentGoal(goalHistory));
}

export function isWeekGoalMet(
  sessionCounts: WeeklySessionCounts,
  goalHistory: GoalHistory,
  weekStart: LocalDate,
): boolean {
  return (sessionCounts.get(weekStart) ?? 0) >= getWeekGoal(goalHistory, weekStart);
}

/** Counts consecutive weeks that meet their goal. The current week counts once it is met. */
export function calculateStreak(
  sessionCounts: WeeklySessionCounts,
  goalHistory: GoalHistory,
  today: LocalDate,
): number {
  const currentWeekStart = getWeekStart(today);
  let streak = isWeekGoalMet(sessionCounts, goalHistory, currentWeekStart) ? 1 : 0;
  let weekStart = addLocalDays(currentWeekStart, -DAYS_PER_WEEK);
  while (isWeekGoalMet(sessionCounts, goalHistory, weekStart)) {
    streak += 1;
    weekStart = addLocalDays(weekStart, -DAYS_PER_WEEK);
  }
  return streak;
}
