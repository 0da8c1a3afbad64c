import { differenceInMonths } from 'date-fns/differenceInMonths';

import {
  ADULT_BELTS,
  type Belt,
  BELTS,
  comparePromotions,
  compareRanks,
  isKidsBelt,
  MAX_STRIPE_COUNT,
  type Rank,
} from './belt';
import { groupItems } from './collections';
import { formatCount, formatNumber } from './format';
import { countDaysBetween, type LocalDate, parseLocalDate } from './local-date';
import type { Promotion } from './records/profile';

export type TrainingTotal = { sessionCount: number; minutes: number };

/** The training from a promotion's date up to, and not including, the date of the next. */
export type RankPeriod = TrainingTotal & { promotion: Promotion };

export type RankHistory = {
  /** The training before the first recorded promotion. */
  unranked: TrainingTotal;
  /** Oldest first, so the last is the current rank. */
  periods: RankPeriod[];
};

/** `stripes` is the last count held at the belt, and `startDate` the belt's first promotion. */
export type BeltTotal = Rank & TrainingTotal & { startDate: LocalDate };

export function sumTraining(totals: readonly TrainingTotal[]): TrainingTotal {
  return {
    sessionCount: totals.reduce((sum, total) => sum + total.sessionCount, 0),
    minutes: totals.reduce((sum, total) => sum + total.minutes, 0),
  };
}

/** Returns one total per belt, the most recently held first. */
export function listBeltTotals(periods: readonly RankPeriod[]): BeltTotal[] {
  const periodsByBelt = groupItems([...periods].reverse(), ({ promotion }) => promotion.belt);
  return [...periodsByBelt].map(([belt, beltPeriods]) => ({
    belt,
    stripes: beltPeriods[0]?.promotion.stripes ?? 0,
    startDate: beltPeriods.at(-1)?.promotion.date ?? '',
    ...sumTraining(beltPeriods),
  }));
}

/** Returns the rank that usually follows: the next stripe, or the next belt after the fourth. */
export function getNextRank({ belt, stripes }: Rank, isChild: boolean): Rank {
  if (stripes < MAX_STRIPE_COUNT) {
    return { belt, stripes: stripes + 1 };
  }
  const belts: readonly Belt[] = isChild || isKidsBelt(belt) ? BELTS : ADULT_BELTS;
  const nextBelt = belts[belts.indexOf(belt) + 1];
  return nextBelt ? { belt: nextBelt, stripes: 0 } : { belt, stripes };
}

/** Returns whether `promotion` raises the current rank. `others` are oldest first. */
export function isRankIncrease(promotion: Promotion, others: readonly Promotion[]): boolean {
  const current = others.at(-1);
  return (
    !current || (comparePromotions(promotion, current) > 0 && compareRanks(promotion, current) > 0)
  );
}

/** Returns the latest of `others` that repeats the rank of `promotion` or contradicts its date. */
export function findConflictingPromotion(
  promotion: Promotion,
  others: readonly Promotion[],
): Promotion | undefined {
  return others.findLast((other) => {
    const rankOrder = compareRanks(promotion, other);
    return rankOrder === 0 || rankOrder * comparePromotions(promotion, other) < 0;
  });
}

const MONTHS_PER_YEAR = 12;
const MAX_MONTHS_SHOWN = 23;

/** Returns "12 days", "14 mo" or "3.5 yr". */
export function formatElapsedTime(startDate: LocalDate, endDate: LocalDate): string {
  const monthCount = differenceInMonths(parseLocalDate(endDate), parseLocalDate(startDate));
  if (monthCount < 2) {
    return formatCount(Math.max(0, countDaysBetween(startDate, endDate)), 'day');
  }
  return monthCount <= MAX_MONTHS_SHOWN
    ? `${monthCount} mo`
    : `${formatNumber(Math.floor((10 * monthCount) / MONTHS_PER_YEAR) / 10)} yr`;
}
