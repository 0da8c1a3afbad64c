import { createRange } from '../collections';
import { formatEffort } from '../format';
import { MINUTES_PER_HOUR } from '../local-date';
import {
  MAX_DURATION_MIN,
  MAX_EFFORT,
  MIN_DURATION_MIN,
  type SessionFormat,
  type SessionKind,
} from '../records/session';
import { normalizeSearchText } from '../search';

// Each parser takes a cell that is not empty, and returns null when it cannot read it.

/** Reads "90", "1.5" and "1,5". Three decimals are refused, because "1,500" has two meanings. */
export function parseNumber(cell: string): number | null {
  const isNumber = /^\d*[.,]?\d+$/.test(cell) && !/^[1-9]\d{0,2}[.,]\d{3}$/.test(cell);
  return isNumber ? Number(cell.replace(',', '.')) : null;
}

const TIME_OF_DAY =
  /^(\d{1,2})(?:[:.h]?(\d{2})(?::\d{2}(?:\.\d+)?)?)?\s*(?:([ap])\.?m?\.?|h|uhr)?$/;

/** Returns the minute of the day for "18:30", "6:30 PM", "6pm", "18h30" or "1830". */
export function parseTimeOfDay(cell: string): number | null {
  const match = TIME_OF_DAY.exec(cell.toLowerCase());
  if (!match) {
    return null;
  }
  const [hour, minute, period] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
  if (minute >= MINUTES_PER_HOUR || hour > (period ? 12 : 23)) {
    return null;
  }
  const hourOfDay = period ? (hour % 12) + (period === 'p' ? 12 : 0) : hour;
  return hourOfDay * MINUTES_PER_HOUR + minute;
}

export type DurationUnit = 'minutes' | 'hours';

const CLOCK_DURATION = /^(\d{1,2}):([0-5]\d)(?::[0-5]\d)?(?:h|hrs?)?$/;
const UNIT_DURATION = /^(?:([\d.,]+)(?:hours?|hrs?|h))?(?:([\d.,]+)(?:minutes?|mins?|m|')?)?$/;
/** "1.30" is typed for 1:30 as often as it is meant as 1.3 hours. */
const CLOCK_LIKE_DECIMAL = /^\d[.,](15|30|45)(hours?|hrs?|h)?$/;

function convertBareNumber(value: number, unit: DurationUnit | null): number | 'ambiguous' {
  const fitsAsHours = value * MINUTES_PER_HOUR <= MAX_DURATION_MIN;
  if (unit === null && fitsAsHours && value >= MIN_DURATION_MIN) {
    return 'ambiguous';
  }
  const isHours = unit === null ? fitsAsHours : unit === 'hours';
  return Math.round(isHours ? value * MINUTES_PER_HOUR : value);
}

/**
 * Returns the minutes of "90", "90 min", "1.5h", "1,5", "1:30" or "1h 30m". A bare number is in
 * `headerUnit`, or else in the only unit that gives a valid session.
 */
export function parseDuration(
  cell: string,
  headerUnit: DurationUnit | null,
): number | 'ambiguous' | null {
  const text = cell.toLowerCase().replace(/\s*([a-z]+)\.?\s*/g, '$1');
  if (CLOCK_LIKE_DECIMAL.test(text)) {
    return 'ambiguous';
  }
  const bareNumber = parseNumber(text);
  if (bareNumber !== null) {
    return convertBareNumber(bareNumber, headerUnit);
  }
  const match = CLOCK_DURATION.exec(text) ?? UNIT_DURATION.exec(text);
  const [hours, minutes] = [parseNumber(match?.[1] ?? '0'), parseNumber(match?.[2] ?? '0')];
  return match && hours !== null && minutes !== null
    ? Math.round(hours * MINUTES_PER_HOUR + minutes)
    : null;
}

const NO_GI = /\b(no ?gi|ng|wrestling|submission grappling)\b/;
const GI = /\b(gi|kimono|judo|sambo)\b/;

/** Finds the kind in text such as "No Gi" or "Gi class". Text that names both kinds has none. */
export function parseKind(cell: string): SessionKind | null {
  const text = normalizeSearchText(cell.replaceAll('_', ' '));
  const [isNoGi, isGi] = [NO_GI.test(text), GI.test(text.replace(NO_GI, ''))];
  if (isNoGi === isGi) {
    return null;
  }
  return isNoGi ? 'nogi' : 'gi';
}

const OPEN_MAT = /\b(open ?mats?|sparring|rolling)\b/;
const CLASS =
  /\b(class|lesson|private|seminar|drill(s|ing)?|techniques?|fundamentals|basics|beginners?|advanced|all levels)\b/;

export function parseFormat(cell: string): SessionFormat | null {
  const text = normalizeSearchText(cell.replaceAll('_', ' '));
  if (CLASS.test(text)) {
    return 'class';
  }
  return OPEN_MAT.test(text) ? 'openmat' : null;
}

export function parseBoolean(cell: string): boolean | null {
  if (/^(yes|y|true)$/i.test(cell)) {
    return true;
  }
  return /^(no|n|false)$/i.test(cell) ? false : null;
}

export const EFFORT_SCALES = [5, 10] as const;
export type EffortScale = (typeof EFFORT_SCALES)[number];

const EFFORT_BY_WORD = new Map([
  ...createRange(1, MAX_EFFORT).map(
    (effort) => [formatEffort(effort).toLowerCase(), effort] as const,
  ),
  ...Object.entries({ 'very easy': 1, easy: 2, low: 2, medium: 3, high: 4, 'very hard': 5 }),
]);

/** Returns an effort from 1 to 5 for "4", "4/5", "8 of 10" or "Hard". */
export function parseEffort(cell: string, columnScale: EffortScale): number | null {
  const text = cell.toLowerCase();
  const [, valueText = text, scaleText] = /^(.+?)\s*(?:\/|(?:out )?of)\s*(5|10)$/.exec(text) ?? [];
  const [value, scale] = [parseNumber(valueText), Number(scaleText ?? columnScale)];
  if (value === null) {
    return EFFORT_BY_WORD.get(normalizeSearchText(text)) ?? null;
  }
  return value >= 1 && value <= scale ? Math.round((value * MAX_EFFORT) / scale) : null;
}
