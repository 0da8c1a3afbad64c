import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { getISOWeek } from 'date-fns/getISOWeek';
import { parseISO } from 'date-fns/parseISO';

/** A wall-clock date as `yyyy-MM-dd`. It has no time zone and sorts as a string. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;
export const MINUTE_STEP = 5;

/** Returns the device's wall-clock date at `instant`. */
export function toLocalDate(instant: Date | number): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return getISODay(parseLocalDate(date)) - 1;
}

/** Returns the Monday of the ISO week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addLocalDays(date, -getWeekdayIndex(date));
}

export function getWeekNumber(date: LocalDate): number {
  return getISOWeek(parseLocalDate(date));
}

/** Returns the seven dates of the ISO week that contains `date`, Monday first. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addLocalDays(weekStart, index));
}

/** Returns the wall-clock minute of the day at `instant`, floored to `MINUTE_STEP`. */
export function toStartMinute(instant: Date | number): number {
  const time = new Date(instant);
  const minuteOfDay = time.getHours() * MINUTES_PER_HOUR + time.getMinutes();
  return minuteOfDay - (minuteOfDay % MINUTE_STEP);
}
