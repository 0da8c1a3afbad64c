import { addMonths } from 'date-fns/addMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { startOfMonth } from 'date-fns/startOfMonth';

import { type Belt, BELTS } from './belt';
import { createRange, groupItems } from './collections';
import { type LocalDate, parseLocalDate, toLocalDate } from './local-date';
import { sumTapRecords, type TrendRange } from './partner-trend';
import { sumTraining } from './rank-history';
import type { TapRecord } from './records/round';
import { MAX_EFFORT } from './records/session';

/** Calendar months, including the current one. */
const PERIOD_MONTH_COUNTS = { '3 months': 3, '1 year': 12 };

/** A longer span is charted by year. */
const MAX_MONTH_BUCKET_COUNT = 24;

/** `yyyy-MM`. */
type Month = string;

export type SessionTotal = { month: Month; effort: number; sessionCount: number; minutes: number };
export type RoundTotal = TapRecord & { month: Month; belt: Belt };

export type TrainingSummary = TapRecord & {
  sessionCount: number;
  minutes: number;
  /** Null without sessions. */
  averageEffort: number | null;
};

export type Bucket = TrainingSummary & { startDate: LocalDate };

export type TrainingStatistics = {
  summary: TrainingSummary;
  bucketUnit: 'month' | 'year';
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
    : toLocalDate(addMonths(startOfMonth(parseLocalDate(today)), 1 - PERIOD_MONTH_COUNTS[period]));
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

type StatisticsInput = {
  sessionTotals: readonly SessionTotal[];
  roundTotals: readonly RoundTotal[];
  /** Null starts at the first month that has a session. */
  startDate: LocalDate | null;
  today: LocalDate;
};

export function calculateStatistics({
  sessionTotals,
  roundTotals,
  startDate,
  today,
}: StatisticsInput): TrainingStatistics {
  const [firstMonth] = sessionTotals.map(({ month }) => month).sort();
  const monthStarts = eachMonthOfInterval({
    start: parseLocalDate(startDate ?? firstMonth ?? today),
    end: parseLocalDate(today),
  }).map(toLocalDate);
  const bucketUnit = monthStarts.length > MAX_MONTH_BUCKET_COUNT ? 'year' : 'month';
  const getBucketStart = (dateOrMonth: string): LocalDate =>
    bucketUnit === 'year' ? `${dateOrMonth.slice(0, 4)}-01-01` : `${dateOrMonth.slice(0, 7)}-01`;

  const sessionsByBucket = groupItems(sessionTotals, ({ month }) => getBucketStart(month));
  const roundsByBucket = groupItems(roundTotals, ({ month }) => getBucketStart(month));
  const sessionsByEffort = groupItems(sessionTotals, ({ effort }) => effort);
  const roundsByBelt = groupItems(roundTotals, ({ belt }) => belt);

  return {
    summary: summarizeTotals(sessionTotals, roundTotals),
    bucketUnit,
    buckets: [...new Set(monthStarts.map(getBucketStart))].map((start) => ({
      startDate: start,
      ...summarizeTotals(sessionsByBucket.get(start) ?? [], roundsByBucket.get(start) ?? []),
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
