import fc from 'fast-check';

import { groupItems } from './collections';
import { addLocalDays, getWeekStart } from './local-date';
import { calculateStreak } from './streak';

const SESSION_DATES = [
  '2026-12-21',
  '2026-12-27',
  '2026-12-31',
  '2027-01-03',
  '2027-01-04',
  '2027-01-10',
];
const GOAL_OF_TWO = [{ effectiveDate: '2026-12-01', weeklyGoal: 2 }];
const RAISED_GOAL = [...GOAL_OF_TWO, { effectiveDate: '2027-01-10', weeklyGoal: 3 }];

function countByWeek(dates) {
  return new Map(
    [...groupItems(dates, getWeekStart)].map(([weekStart, group]) => [weekStart, group.length]),
  );
}

it.each([
  ['2027-01-10', 3],
  ['2027-01-11', 3],
  ['2027-01-17', 3],
  ['2027-01-18', 0],
])('on %s the streak is %i', (today, expectedStreak) => {
  expect(calculateStreak(countByWeek(SESSION_DATES), GOAL_OF_TWO, today)).toBe(expectedStreak);
});

it('keeps the streak when the goal is raised', () => {
  expect(calculateStreak(countByWeek(SESSION_DATES), RAISED_GOAL, '2027-01-10')).toBe(3);
});

it.each([
  [['2027-01-11', '2027-01-12'], 3],
  [['2027-01-11', '2027-01-12', '2027-01-13'], 4],
])(
  'judges the week after a raise, with sessions %j, against the raised goal',
  (laterDates, expectedStreak) => {
    expect(
      calculateStreak(countByWeek([...SESSION_DATES, ...laterDates]), RAISED_GOAL, '2027-01-17'),
    ).toBe(expectedStreak);
  },
);

it('judges past weeks against a lowered goal', () => {
  const loweredGoal = [
    { effectiveDate: '2026-12-01', weeklyGoal: 5 },
    { effectiveDate: '2027-01-10', weeklyGoal: 2 },
  ];
  expect(calculateStreak(countByWeek(SESSION_DATES), loweredGoal, '2027-01-10')).toBe(3);
});

it('judges weeks before the first goal against the first goal', () => {
  expect(
    calculateStreak(
      countByWeek(SESSION_DATES),
      [{ effectiveDate: '2027-01-10', weeklyGoal: 2 }],
      '2027-01-10',
    ),
  ).toBe(3);
});

it('never changes the streak by raising the goal, on any weekday', () => {
  const daysAgoArbitrary = fc.array(fc.integer({ min: 0, max: 40 }), { maxLength: 40 });
  fc.assert(
    fc.property(
      daysAgoArbitrary,
      fc.integer({ min: 0, max: 6 }),
      fc.integer({ min: 3, max: 7 }),
      (daysAgo, weekdayIndex, weeklyGoal) => {
        const today = addLocalDays('2027-01-04', weekdayIndex);
        const counts = countByWeek(daysAgo.map((dayCount) => addLocalDays(today, -dayCount)));
        const raisedGoal = [...GOAL_OF_TWO, { effectiveDate: today, weeklyGoal }];
        expect(calculateStreak(counts, raisedGoal, today)).toBe(
          calculateStreak(counts, GOAL_OF_TWO, today),
        );
      },
    ),
    { seed: 1 },
  );
});
