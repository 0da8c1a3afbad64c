import { setMinutes } from 'date-fns/setMinutes';
import type { z } from 'zod';

import { getClassSchedule } from './check-in';
import { type ClubClass, type ClubClassDetails, clubClassDetailsSchema } from './club-class';
import { getWeekdayIndex, type LocalDate, MINUTES_PER_HOUR, parseLocalDate } from './local-date';
import { sessionSchema } from './records/session';

export const classFormSchema = clubClassDetailsSchema
  .omit({ startsAt: true, timeZone: true })
  .extend({ date: sessionSchema.shape.date, startMinute: sessionSchema.shape.startMinute });
export type ClassFormValues = z.infer<typeof classFormSchema>;

const FIRST_CLASS = {
  clubName: '',
  startMinute: 19 * MINUTES_PER_HOUR,
  durationMin: 60,
  kind: 'gi',
  format: 'class',
} as const;

export function toClassFormValues(clubClass: ClubClass): ClassFormValues {
  const { clubName, instructorNotes, techniqueKeys } = clubClass;
  return { clubName, instructorNotes, techniqueKeys, ...getClassSchedule(clubClass) };
}

/**
 * Returns a class for `today` with the club and schedule of the last one on that weekday, or else
 * of the last one. `classes` is sorted latest first.
 */
export function createClassFormValues(
  classes: readonly ClubClass[],
  today: LocalDate,
): ClassFormValues {
  const templates = classes.map(toClassFormValues);
  const template =
    templates.find(({ date }) => getWeekdayIndex(date) === getWeekdayIndex(today)) ?? templates[0];
  return { ...(template ?? FIRST_CLASS), date: today, instructorNotes: '', techniqueKeys: [] };
}

/** Stores the entered time in the device's time zone, from which `getClassSchedule` recovers it. */
export function toClassDetails({
  date,
  startMinute,
  ...values
}: ClassFormValues): ClubClassDetails {
  return {
    ...values,
    // Setting the minutes moves the wall clock; adding them would be wrong on a clock-change day.
    startsAt: setMinutes(parseLocalDate(date), startMinute).getTime(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
