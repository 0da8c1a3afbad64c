import { z } from 'zod';

import { formatCount, formatDate } from './format';
import { addLocalDays, countDaysBetween, type LocalDate } from './local-date';
import { type BodyRegion, type Injury, type InjuryCheckIn, injurySchema } from './records/injury';

const SEVERITY_LABELS = ['Slight', 'Mild', 'Moderate', 'Severe', 'Very severe'];

export function formatSeverity(severity: number): string {
  return SEVERITY_LABELS[severity - 1] ?? '';
}

/** Returns "Left upper arm", for example. */
export function formatBodyRegion(region: BodyRegion): string {
  return region.charAt(0).toUpperCase() + region.slice(1).replaceAll('-', ' ');
}

type HealingPeriod = Pick<Injury, 'startDate' | 'healDays'>;

export function getExpectedHealDate({ startDate, healDays }: HealingPeriod): LocalDate {
  return addLocalDays(startDate, healDays);
}

/** Negative once the expected heal date has passed. */
export function countDaysLeft(injury: HealingPeriod, today: LocalDate): number {
  return countDaysBetween(today, getExpectedHealDate(injury));
}

/** Returns the elapsed share of the healing days, from 0 to 1. */
export function getHealingProgress(injury: HealingPeriod, today: LocalDate): number {
  return Math.min(1, Math.max(0, countDaysBetween(injury.startDate, today) / injury.healDays));
}

/** The figure that sums up an injury: a number of days and what they count. */
export function getHealingFigure(
  injury: Injury,
  today: LocalDate,
): { dayCount: number; suffix: 'left' | 'overdue' | 'injured' } {
  if (injury.healedDate) {
    return { dayCount: countDaysBetween(injury.startDate, injury.healedDate), suffix: 'injured' };
  }
  const daysLeft = countDaysLeft(injury, today);
  return { dayCount: Math.abs(daysLeft), suffix: daysLeft < 0 ? 'overdue' : 'left' };
}

/** Returns "9 days left", "2 days overdue" or "21 days injured". */
export function formatHealingStatus(injury: Injury, today: LocalDate): string {
  const { dayCount, suffix } = getHealingFigure(injury, today);
  return `${formatCount(dayCount, 'day')} ${suffix}`;
}

export function getCurrentSeverity({ severity, checkIns }: Injury): number {
  return checkIns.at(-1)?.severity ?? severity;
}

export function findCheckIn({ checkIns }: Injury, date: LocalDate): InjuryCheckIn | undefined {
  return checkIns.find((checkIn) => checkIn.date === date);
}

function replaceCheckIn(
  checkIns: readonly InjuryCheckIn[],
  checkIn: InjuryCheckIn,
): InjuryCheckIn[] {
  return [...checkIns.filter(({ date }) => date !== checkIn.date), checkIn].sort((left, right) =>
    left.date.localeCompare(right.date),
  );
}

/** A date has one check-in: a second replaces the first. */
export function addCheckIn(injury: Injury, checkIn: InjuryCheckIn): Injury {
  return { ...injury, checkIns: replaceCheckIn(injury.checkIns, checkIn) };
}

/** Returns the starting severity and every check-in, in date order with one value a date. */
export function listSeverityHistory(injury: Injury): InjuryCheckIn[] {
  return findCheckIn(injury, injury.startDate)
    ? injury.checkIns
    : replaceCheckIn(injury.checkIns, { date: injury.startDate, severity: injury.severity });
}

/** Today precedes an injury's `startDate` when a device in a later time zone set it. */
function getLaterDate(left: LocalDate, right: LocalDate): LocalDate {
  return left > right ? left : right;
}

export function markHealed(injury: Injury, today: LocalDate): Injury {
  return { ...injury, status: 'healed', healedDate: getLaterDate(today, injury.startDate) };
}

export function markActive(injury: Injury): Injury {
  return { ...injury, status: 'active', healedDate: null };
}

/** An injury cannot start in the future, after its first check-in, or after it healed. */
export function getLatestStartDate(injury: Injury | null, today: LocalDate): LocalDate {
  if (!injury) {
    return today;
  }
  return injury.checkIns[0]?.date ?? injury.healedDate ?? getLaterDate(today, injury.startDate);
}

export type InjuryFormValues = Omit<Injury, 'status' | 'healedDate' | 'checkIns'>;

export function createInjuryFormSchema(
  latestStartDate: LocalDate,
): z.ZodType<InjuryFormValues, InjuryFormValues> {
  return injurySchema
    .omit({ status: true, healedDate: true, checkIns: true })
    .refine(({ startDate }) => startDate <= latestStartDate, {
      path: ['startDate'],
      error: `Pick ${formatDate(latestStartDate)} or earlier.`,
    });
}

export const injuryReminderSchema = z.object({
  isEnabled: z.boolean(),
  minuteOfDay: z.int().min(0).max(1439),
});
export type InjuryReminder = z.infer<typeof injuryReminderSchema>;

export const DEFAULT_INJURY_REMINDER: InjuryReminder = { isEnabled: true, minuteOfDay: 9 * 60 };
