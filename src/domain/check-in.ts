import { z } from 'zod';

import { classCodeSchema, type ClubClass, clubClassSchema } from './club-class';
import {
  type LocalDate,
  MINUTE_STEP,
  MINUTES_PER_HOUR,
  toLocalDate,
  toStartMinute,
} from './local-date';
import { MAX_SESSION_NOTES_LENGTH, sessionSchema } from './records/session';
import { getLatestSessionDate, type SessionFormValues } from './session-form';
import { getTagCount } from './tag-selection';

const CHECK_IN_LINK_PREFIX = 'matside://check-in?code=';

/** The content of a class's QR code. A phone's own camera opens it in the app. */
export function createCheckInLink(code: string): string {
  return CHECK_IN_LINK_PREFIX + code;
}

export function normalizeClassCode(text: string): string {
  return text.replace(/[\s\-–—]/g, '').toUpperCase();
}

/** Returns the code in a typed code or a check-in link, or null when `text` is neither. */
export function parseClassCode(text: string): string | null {
  const code = normalizeClassCode(text.replace(CHECK_IN_LINK_PREFIX, ''));
  return classCodeSchema.safeParse(code).data ?? null;
}

/** Two devices that check one profile in to one class derive the same session id. */
export function createCheckInSessionId(profileId: string, code: string): string {
  return `${profileId}-${code}`;
}

const scheduleSchema = sessionSchema.pick({
  date: true,
  startMinute: true,
  durationMin: true,
  kind: true,
  format: true,
});

/** The session fields that a class decides. */
export type Schedule = z.infer<typeof scheduleSchema>;

type WallClockTime = Pick<Schedule, 'date' | 'startMinute'>;

/** Throws a RangeError for a `timeZone` that the device does not know. */
function toWallClockTime(instant: number, timeZone: string): WallClockTime {
  const parts = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  const minuteOfDay = Number(hour) * MINUTES_PER_HOUR + Number(minute);
  return {
    date: `${year}-${month}-${day}`,
    startMinute: minuteOfDay - (minuteOfDay % MINUTE_STEP),
  };
}

/** Returns the schedule on the club's clock, or on the device's if the club's zone is unknown. */
export function getClassSchedule(clubClass: ClubClass): Schedule {
  const { startsAt, timeZone, durationMin, kind, format } = clubClass;
  let start: WallClockTime;
  try {
    start = toWallClockTime(startsAt, timeZone);
  } catch {
    start = { date: toLocalDate(startsAt), startMinute: toStartMinute(startsAt) };
  }
  return { ...start, durationMin, kind, format };
}

/** Returns whether a session may be dated at the class, which rules out one too far ahead. */
export function isOpenForCheckIn(clubClass: ClubClass, today: LocalDate): boolean {
  return getClassSchedule(clubClass).date <= getLatestSessionDate(today);
}

/** A check-in whose session exists, and has not received its class yet. */
export const pendingCheckInSchema = z.object({
  sessionId: z.string(),
  code: classCodeSchema,
  /** What the session was created with. A field that differs from it is the user's edit. */
  placeholder: scheduleSchema,
  lookup: z.discriminatedUnion('status', [
    z.object({ status: z.literal('queued') }),
    z.object({ status: z.literal('unknown') }),
    /** The class is not on the day of the scan, so the user must confirm it. */
    z.object({ status: z.literal('other-day'), clubClass: clubClassSchema }),
  ]),
});
export type PendingCheckIn = z.infer<typeof pendingCheckInSchema>;

function appendNotesOnce(notes: string, instructorNotes: string): string {
  if (notes.includes(instructorNotes)) {
    return notes;
  }
  const joinedNotes = notes.trim() === '' ? instructorNotes : `${notes}\n\n${instructorNotes}`;
  return joinedNotes.slice(0, Math.max(MAX_SESSION_NOTES_LENGTH, notes.length));
}

/**
 * Returns `values` with the class's notes and techniques, and with each field of its schedule that
 * still equals `placeholder`. Applying the same class again changes nothing.
 */
export function applyClass(
  values: SessionFormValues,
  clubClass: ClubClass,
  placeholder: Schedule,
): SessionFormValues {
  const schedule = getClassSchedule(clubClass);
  function selectField<Name extends keyof Schedule>(name: Name): Schedule[Name] {
    const current: Schedule = values;
    return current[name] === placeholder[name] ? schedule[name] : current[name];
  }
  const newTags = [...new Set(clubClass.techniqueKeys)]
    .filter((techniqueKey) => getTagCount(values.tags, techniqueKey, 'drilled') === 0)
    .map((techniqueKey) => ({ techniqueKey, role: 'drilled' as const, occurrenceCount: 1 }));
  return {
    ...values,
    date: selectField('date'),
    startMinute: selectField('startMinute'),
    durationMin: selectField('durationMin'),
    kind: selectField('kind'),
    format: selectField('format'),
    notes: appendNotesOnce(values.notes, clubClass.instructorNotes),
    tags: [...values.tags, ...newTags],
  };
}
