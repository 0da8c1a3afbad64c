import { isExists } from 'date-fns/isExists';

import { padTwoDigits } from '../format';
import { addLocalDays, type LocalDate } from '../local-date';
import { MAX_VALUE_LENGTH } from './columns';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TRAILING_TIME =
  /(?:t|,?\s+(?:at\s+)?)(\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?\s*(?:[ap]\.?m\.?)?)\s*(?:z|utc|[+-]\d{2}:?\d{2})?$/;
/** A spreadsheet's day number, from 1982 to 2064. */
const SERIAL_DATE = /^[345]\d{4}$/;
const SERIAL_DATE_EPOCH = '1899-12-30';
const MIN_YEAR = 1950;

export type DateCell = {
  /** The valid date under each order. A spelling with one meaning has it under every order. */
  dateByOrder: Partial<Record<DateOrder, LocalDate>>;
  dependsOnOrder: boolean;
  /** The time of day that follows the date, or the empty string. */
  timeText: string;
};

function createDate(yearText: string, monthText: string, dayText: string): LocalDate | undefined {
  const [month, day] = [Number(monthText), Number(dayText)];
  const shortYear = yearText.length === 2 ? Number(yearText) : null;
  const year = shortYear === null ? Number(yearText) : MIN_YEAR + ((shortYear + 50) % 100);
  const isValid = year >= MIN_YEAR && year <= 9999 && isExists(year, month - 1, day);
  return isValid ? `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}` : undefined;
}

function parseNamedMonth(parts: string[]): LocalDate | undefined {
  const monthName = parts.find((part) => /^[a-z]{3,}$/.test(part)) ?? '?';
  const month = String(MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1);
  const [first = '', last = ''] = parts.filter((part) => part !== monthName);
  return first.length === 4 ? createDate(first, month, last) : createDate(last, month, first);
}

/** Returns the date of a spelling that has one meaning, or null when it depends on the order. */
function parseUnambiguousDate(text: string, parts: string[]): LocalDate | undefined | null {
  const [first = '', second = '', third = ''] = parts;
  if (SERIAL_DATE.test(text)) {
    return addLocalDays(SERIAL_DATE_EPOCH, Number(text));
  }
  if (/^\d{8}$/.test(text)) {
    return createDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  }
  if (parts.length !== 3) {
    return undefined;
  }
  if (parts.some((part) => /\D/.test(part))) {
    return parseNamedMonth(parts);
  }
  return first.length === 4 ? createDate(first, second, third) : null;
}

export function parseDateCell(cell: string): DateCell {
  const lowerCaseCell = cell.trim().slice(0, MAX_VALUE_LENGTH).toLowerCase();
  const timeText = TRAILING_TIME.exec(lowerCaseCell)?.[1] ?? '';
  const text = lowerCaseCell
    .replace(TRAILING_TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(\d)(st|nd|rd|th)\b( of\b)?/, '$1');
  const parts = text.split(/[\s,./'()–-]+/).filter((part) => part !== '');

  const date = parseUnambiguousDate(text, parts);
  if (date !== null) {
    return { dateByOrder: { dmy: date, mdy: date, ymd: date }, dependsOnOrder: false, timeText };
  }
  const [first = '', second = '', third = ''] = parts;
  const dateByOrder = {
    dmy: createDate(third, second, first),
    mdy: createDate(third, first, second),
    ymd: /^\d\d-\d\d-\d\d$/.test(text) ? createDate(first, second, third) : undefined,
  };
  return { dateByOrder, dependsOnOrder: true, timeText };
}

/** Whether `cell` is a valid date under any order. */
export function isDateCell(cell: string): boolean {
  return Object.values(parseDateCell(cell).dateByOrder).some(Boolean);
}

export type DateOrderAnalysis = {
  /** Null when the cells allow several orders, or contradict each other. */
  order: DateOrder | null;
  /** The cell with the most readings, or null when no cell depends on the order. */
  example: { text: string; dateByOrder: DateCell['dateByOrder'] } | null;
};

function countReadings({ dateByOrder }: Pick<DateCell, 'dateByOrder'>): number {
  return new Set(Object.values(dateByOrder).filter(Boolean)).size;
}

/** Infers the order of day, month and year from all the cells of a date column. */
export function analyzeDateOrder(cells: readonly string[]): DateOrderAnalysis {
  let possibleOrders: readonly DateOrder[] = DATE_ORDERS;
  let example: DateOrderAnalysis['example'] = null;
  for (const text of new Set(cells)) {
    const { dateByOrder, dependsOnOrder } = parseDateCell(text);
    const readingCount = countReadings({ dateByOrder });
    if (dependsOnOrder && readingCount > 0) {
      possibleOrders = possibleOrders.filter((order) => dateByOrder[order]);
      if (!example || readingCount > countReadings(example)) {
        example = { text: text.trim(), dateByOrder };
      }
    }
  }
  const isDecided = possibleOrders.length === 1 || !example || countReadings(example) === 1;
  return { order: isDecided ? (possibleOrders[0] ?? null) : null, example };
}
