import { format } from 'date-fns/format';

import type { Belt, Rank } from './belt';
import {
  addLocalDays,
  DAYS_PER_WEEK,
  getWeekStart,
  type LocalDate,
  MINUTES_PER_HOUR,
  parseLocalDate,
} from './local-date';
import type { TapRecord } from './records/round';
import type { Session, SessionFormat, SessionKind, TagRole } from './records/session';

export const KIND_LABELS: Record<SessionKind, string> = { gi: 'Gi', nogi: 'No-gi' };
export const FORMAT_LABELS: Record<SessionFormat, string> = { class: 'Class', openmat: 'Open mat' };

export const TAG_ROLE_LABELS: Record<TagRole, string> = {
  drilled: 'Drilled',
  subLanded: 'Submissions landed',
  subSuffered: 'Submissions suffered',
};

const EFFORT_LABELS = ['Very light', 'Light', 'Moderate', 'Hard', 'All out'];

export function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

/** `formatCount(2, 'round')` returns "2 rounds". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatEffort(effort: number): string {
  return EFFORT_LABELS[effort - 1] ?? '';
}

/** Returns "No-gi open mat", for example. */
export function formatSessionTitle(session: Pick<Session, 'kind' | 'format'>): string {
  return `${KIND_LABELS[session.kind]} ${FORMAT_LABELS[session.format].toLowerCase()}`;
}

export function formatTaps({ tapsGiven, tapsReceived }: Omit<TapRecord, 'roundCount'>): string {
  return `${formatNumber(tapsGiven)}–${formatNumber(tapsReceived)}`;
}

/** Returns "Blue" or "Grey and white", for example. */
export function formatBelt(belt: Belt): string {
  return belt.charAt(0).toUpperCase() + belt.slice(1).replace('-', ' and ');
}

/** Returns "Blue belt, 2 stripes", for example. */
export function formatRank({ belt, stripes }: Rank): string {
  const beltName = `${formatBelt(belt)} belt`;
  return stripes === 0 ? beltName : `${beltName}, ${formatCount(stripes, 'stripe')}`;
}

/** Returns whole hours, or minutes below one hour. */
export function formatHours(minutes: number): string {
  if (minutes > 0 && minutes < MINUTES_PER_HOUR) {
    return `${minutes} min`;
  }
  const hours = minutes / MINUTES_PER_HOUR;
  return `${formatNumber(hours < 10 ? Math.round(hours * 10) / 10 : Math.floor(hours))} h`;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatHour(hour: number, uses24HourClock: boolean): string {
  return uses24HourClock ? padTwoDigits(hour) : `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTimeOfDay(minuteOfDay: number, uses24HourClock: boolean): string {
  const time = new Date(2000, 0, 1, 0, minuteOfDay);
  return format(time, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** Formats `date` with a date-fns `pattern`. */
export function formatDate(date: LocalDate, pattern = 'd MMM yyyy'): string {
  return format(parseLocalDate(date), pattern);
}

function isSameYear(left: LocalDate, right: LocalDate): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

/** Returns "Today", "Yesterday", "Tomorrow", "Mon 11 Jan" or, in another year, "11 Jan 2025". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  switch (date) {
    case today:
      return 'Today';
    case addLocalDays(today, -1):
      return 'Yesterday';
    case addLocalDays(today, 1):
      return 'Tomorrow';
    default:
      return isSameYear(date, today) ? formatDate(date, 'EEE d MMM') : formatDate(date);
  }
}

/** Returns "This week", "4 to 10 Jan" or "29 Dec to 4 Jan 2026". */
export function formatWeek(weekStart: LocalDate, today: LocalDate): string {
  if (weekStart === getWeekStart(today)) {
    return 'This week';
  }
  const weekEnd = addLocalDays(weekStart, DAYS_PER_WEEK - 1);
  const isSameMonth = weekStart.slice(0, 7) === weekEnd.slice(0, 7);
  const start = formatDate(weekStart, isSameMonth ? 'd' : 'd MMM');
  const end = formatDate(weekEnd, isSameYear(weekEnd, today) ? 'd MMM' : 'd MMM yyyy');
  return `${start} to ${end}`;
}
