import { millisecondsInWeek } from 'date-fns/constants';

import { type GoalHistory, isWeekGoalMet, type WeeklySessionCounts } from './streak';

/** Returns the longest run of consecutive weeks that meet their goal. */
export function calculateBestStreak(
  sessionCounts: WeeklySessionCounts,
  goalHistory: GoalHistory,
): number {
  // `Date.parse` reads a date without a time as UTC, where every week has the same length.
  const weekTimes = [...sessionCounts.keys()]
    .filter((weekStart) => isWeekGoalMet(sessionCounts, goalHistory, weekStart))
    .sort()
    .map((weekStart) => Date.parse(weekStart));
  let bestStreak = 0;
  let streak = 0;
  for (const [index, weekTime] of weekTimes.entries()) {
    streak = weekTimes[index - 1] === weekTime - millisecondsInWeek ? streak + 1 : 1;
    bestStreak = Math.max(bestStreak, streak);
  }
  return bestStreak;
}
