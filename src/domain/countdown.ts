import { padTwoDigits } from './format';

export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
export const MS_PER_MINUTE = SECONDS_PER_MINUTE * MS_PER_SECOND;

/** Returns "3:42", for example. It rounds up, so only a finished countdown reads "0:00". */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / MS_PER_SECOND);
  return `${Math.floor(seconds / SECONDS_PER_MINUTE)}:${padTwoDigits(seconds % SECONDS_PER_MINUTE)}`;
}

export function toWholeMinutes(durationMs: number): number {
  return Math.round(durationMs / MS_PER_MINUTE);
}
