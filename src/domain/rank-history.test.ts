import type { Belt } from './belt';
import {
  findConflictingPromotion,
  formatElapsedTime,
  getNextRank,
  isRankIncrease,
} from './rank-history';
import type { Promotion } from './records/profile';

function createPromotion(belt: Belt, stripes: number, date: string): Promotion {
  return { id: `${belt}-${stripes}`, profileId: 'profile', belt, stripes, date };
}

const BLUE = createPromotion('blue', 0, '2026-06-01');

it.each([
  ['blue', 2, false, { belt: 'blue', stripes: 3 }],
  ['white', 4, false, { belt: 'blue', stripes: 0 }],
  ['white', 4, true, { belt: 'grey-white', stripes: 0 }],
  ['green-black', 4, true, { belt: 'blue', stripes: 0 }],
  ['black', 4, false, { belt: 'black', stripes: 4 }],
] as const)('follows %s with %i stripes (child: %s) by %j', (belt, stripes, isChild, expected) => {
  expect(getNextRank({ belt, stripes }, isChild)).toEqual(expected);
});

it.each([
  ['a later stripe', createPromotion('blue', 1, '2026-12-01'), true],
  ['a stripe on the same day', createPromotion('blue', 1, '2026-06-01'), true],
  ['an earlier promotion', createPromotion('white', 4, '2026-01-01'), false],
  ['a later, lower rank', createPromotion('white', 4, '2026-12-01'), false],
])('decides whether %s raises the rank', (_name, promotion, expected) => {
  expect(isRankIncrease(promotion, [BLUE])).toBe(expected);
});

it.each([
  ['the same rank', createPromotion('blue', 0, '2026-07-01'), BLUE],
  ['a lower rank with a later date', createPromotion('white', 4, '2026-07-01'), BLUE],
  ['a higher rank with an earlier date', createPromotion('blue', 1, '2026-05-01'), BLUE],
  ['a lower rank with an earlier date', createPromotion('white', 4, '2026-05-01'), undefined],
])('finds the conflict of %s', (_name, promotion, expected) => {
  expect(findConflictingPromotion(promotion, [BLUE])).toBe(expected);
});

it.each([
  ['2027-01-09', '1 day'],
  ['2025-11-01', '14 mo'],
  ['2023-07-10', '3.5 yr'],
])('formats the time from %s to 2027-01-10 as %s', (startDate, expected) => {
  expect(formatElapsedTime(startDate, '2027-01-10')).toBe(expected);
});
