import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';

import { type LocalDate, parseLocalDate, toLocalDate } from './local-date';

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date: LocalDate): LocalDate {
  return toLocalDate(endOfMonth(parseLocalDate(date)));
}

export function addLocalMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthCount));
}

/** Returns the first of each month from that of `startDate` to that of `endDate`. */
export function listMonthStarts(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const monthStarts: LocalDate[] = [];
  for (let date = getMonthStart(startDate); date <= endDate; date = addLocalMonths(date, 1)) {
    monthStarts.push(date);
  }
  return monthStarts;
}
