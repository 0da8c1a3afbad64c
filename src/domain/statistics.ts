import { type Belt, BELTS } from './belt';
import { createRange, groupItems } from './collections';
import { type LocalDate, parseLocalDate, toLocalDate } from './local-date';
import { addLocalMonths, getMonthStart, listMonthStarts } from './local-month';
import { sumTapRecords, type TrendRange } from './partner-trend';
import { sumTraining } from './rank-history';
import type { TapRecord } from './records/round';
import { MAX_EFFORT } from './records/session';

/** Calendar months, including the current one. */
const PERIOD_MONTH_COUNTS = { '3 months': 3, '1 year': 12 };

/** A longer span is charted by year. */
const MAX_MONTH_BUCKET_COUNT = 24;

export type BucketUnit = 'month' | 'year';

/** The length of the date prefix, `yyyy-MM` or `yyyy`, that is the key of a bucket. */
export const BUCKET_KEY_LENGTHS: Record<BucketUnit, number> = { month: 7, year: 4 };

/** The columns of a chart, in date order. */
export type Timeline = { bucketUnit: BucketUnit; bucketKeys: string[] };

export type SessionTotal = {
  bucketKey: string;
  effort: number;
  sessionCount: number;
  minutes: number;
};
export type RoundTotal = TapRecord & { bucketKey: string; belt: Belt };

export type TrainingSummary = TapRecord & {
  sessionCount: number;
  minutes: number;
  /** Null without sessions. */
  averageEffort: number | null;
};

export type Bucket = TrainingSummary & { startDate: LocalDate };

export type TrainingStatistics = {
  summary: TrainingSummary;
  bucketUnit: BucketUnit;
  /** In date order, including those without training. */
  buckets: Bucket[];
  /** For each effort from 1 up. */
  effortCounts: { effort: number; sessionCount: number }[];
  /** In rank order, for the belts that were rolled with. */
  beltRecords: (TapRecord & { belt: Belt })[];
};

/** Returns the first date of `period`, or null for the whole log. */
export function getPeriodStart(period: TrendRange, today: LocalDate): LocalDate | null {
  return period === 'All'
    ? null
    : addLocalMonths(getMonthStart(today), 1 - PERIOD_MONTH_COUNTS[period]);
}

export function createTimeline(startDate: LocalDate, endDate: LocalDate): Timeline {
  if (addLocalMonths(getMonthStart(startDate), MAX_MONTH_BUCKET_COUNT) > endDate) {
    const monthStarts = listMonthStarts(startDate, endDate);
    return {
      bucketUnit: 'month',
      bucketKeys: monthStarts.map((date) => date.slice(0, BUCKET_KEY_LENGTHS.month)),
    };
  }
  const years = createRange(
    parseLocalDate(startDate).getFullYear(),
    parseLocalDate(endDate).getFullYear(),
  );
  return {
    bucketUnit: 'year',
    bucketKeys: years.map((year) => String(year).padStart(BUCKET_KEY_LENGTHS.year, '0')),
  };
}

export function getTapsPerRound(tapCount: number, roundCount: number): number {
  return roundCount === 0 ? 0 : tapCount / roundCount;
}

function summarizeTotals(
  sessionTotals: readonly SessionTotal[],
  roundTotals: readonly RoundTotal[],
): TrainingSummary {
  const { sessionCount, minutes } = sumTraining(sessionTotals);
  const effortSum = sessionTotals.reduce(
    (sum, total) => sum + total.effort * total.sessionCount,
    0,
  );
  return {
    sessionCount,
    minutes,
    averageEffort: sessionCount === 0 ? null : effortSum / sessionCount,
    ...sumTapRecords(roundTotals),
  };
}

export function calculateStatistics(
  { bucketUnit, bucketKeys }: Timeline,
  sessionTotals: readonly SessionTotal[],
  roundTotals: readonly RoundTotal[],
): TrainingStatistics {
  const sessionsByBucket = groupItems(sessionTotals, ({ bucketKey }) => bucketKey);
  const roundsByBucket = groupItems(roundTotals, ({ bucketKey }) => bucketKey);
  const sessionsByEffort = groupItems(sessionTotals, ({ effort }) => effort);
  const roundsByBelt = groupItems(roundTotals, ({ belt }) => belt);

  return {
    summary: summarizeTotals(sessionTotals, roundTotals),
    bucketUnit,
    buckets: bucketKeys.map((key) => ({
      startDate: toLocalDate(parseLocalDate(key)),
      ...summarizeTotals(sessionsByBucket.get(key) ?? [], roundsByBucket.get(key) ?? []),
    })),
    effortCounts: createRange(1, MAX_EFFORT).map((effort) => ({
      effort,
      sessionCount: sumTraining(sessionsByEffort.get(effort) ?? []).sessionCount,
    })),
    beltRecords: BELTS.filter((belt) => roundsByBelt.has(belt)).map((belt) => ({
      belt,
      ...sumTapRecords(roundsByBelt.get(belt) ?? []),
    })),
  };
}
