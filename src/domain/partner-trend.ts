import { subMonths } from 'date-fns/subMonths';

import { groupItems } from './collections';
import {
  countDaysBetween,
  getWeekStart,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from './local-date';
import { sumTaps, type TapRecord } from './records/round';

export const TREND_RANGES = ['3 months', '1 year', 'All'] as const;
export type TrendRange = (typeof TREND_RANGES)[number];

export type DailyTapRecord = TapRecord & { date: LocalDate };

type Period = 'week' | 'month' | 'year';

export type PartnerTrend = {
  period: Period;
  /** One for each period that has rounds, oldest first. */
  points: { startDate: LocalDate; netTaps: number }[];
};

/** A longer history is grouped by year. */
const MAX_MONTHLY_DAY_COUNT = 3 * 365;

const PERIOD_STARTS: Record<Period, (date: LocalDate) => LocalDate> = {
  week: getWeekStart,
  month: (date) => `${date.slice(0, 7)}-01`,
  year: (date) => `${date.slice(0, 4)}-01-01`,
};

export function sumTapRecords(records: readonly TapRecord[]): TapRecord {
  const roundCount = records.reduce((total, record) => total + record.roundCount, 0);
  return { ...sumTaps(records), roundCount };
}

export function filterByRange(
  days: readonly DailyTapRecord[],
  range: TrendRange,
  today: LocalDate,
): DailyTapRecord[] {
  if (range === 'All') {
    return [...days];
  }
  const cutoffDate = toLocalDate(subMonths(parseLocalDate(today), range === '1 year' ? 12 : 3));
  return days.filter(({ date }) => date > cutoffDate);
}

/** Returns taps given less taps received, by period. `days` is in ascending date order. */
export function calculatePartnerTrend(
  days: readonly DailyTapRecord[],
  range: TrendRange,
  today: LocalDate,
): PartnerTrend {
  const rangeDays = filterByRange(days, range, today);
  const dayCount = countDaysBetween(rangeDays[0]?.date ?? today, today);
  const longPeriod = dayCount > MAX_MONTHLY_DAY_COUNT ? 'year' : 'month';
  const period = range === '3 months' ? 'week' : longPeriod;
  const daysByPeriod = groupItems(rangeDays, ({ date }) => PERIOD_STARTS[period](date));
  const points = [...daysByPeriod].map(([startDate, periodDays]) => {
    const { tapsGiven, tapsReceived } = sumTaps(periodDays);
    return { startDate, netTaps: tapsGiven - tapsReceived };
  });
  return { period, points };
}
