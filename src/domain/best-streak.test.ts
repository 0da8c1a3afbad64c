import fc from 'fast-check';

import { calculateBestStreak } from './best-streak';
import { addLocalDays } from './local-date';
import { calculateStreak, type WeeklySessionCounts } from './streak';

const GOAL_OF_TWO = [{ effectiveDate: '2026-01-01', weeklyGoal: 2 }];

function createCounts(counts: readonly number[]): WeeklySessionCounts {
  return new Map(counts.map((count, index) => [addLocalDays('2026-03-02', 7 * index), count]));
}

it('returns the longest run, not the latest', () => {
  expect(calculateBestStreak(createCounts([2, 3, 2, 1, 2, 2]), GOAL_OF_TWO)).toBe(3);
});

it('keeps a past run after the goal is raised', () => {
  const goals = [...GOAL_OF_TWO, { effectiveDate: '2026-06-01', weeklyGoal: 5 }];
  expect(calculateBestStreak(createCounts([2, 2]), goals)).toBe(2);
});

it('equals the highest streak of any week', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(4), { maxLength: 60, size: 'max' }), (values) => {
      const counts = createCounts(values);
      const streaks = [...counts.keys()].map((week) => calculateStreak(counts, GOAL_OF_TWO, week));
      expect(calculateBestStreak(counts, GOAL_OF_TWO)).toBe(Math.max(0, ...streaks));
    }),
    { seed: 1 },
  );
});
