import { z } from 'zod';

import { MS_PER_MINUTE } from './countdown';
import { addLocalDays, type LocalDate, toLocalDate, toStartMinute } from './local-date';
import { roundResultSchema } from './records/round';
import { type Session, sessionSchema, tagSelectionSchema } from './records/session';

const sessionFormSchema = sessionSchema.extend({
  tags: z.array(tagSelectionSchema),
  /** Rounds recorded before the session exists; the save appends them. */
  pendingRounds: z.array(roundResultSchema),
  shouldAddRounds: z.boolean(),
});
export type SessionFormValues = z.infer<typeof sessionFormSchema>;

export function getLatestSessionDate(today: LocalDate): LocalDate {
  return addLocalDays(today, 1);
}

/** The future-date limit applies only to a date that differs from `storedDate`. */
export function createSessionFormSchema(
  today: LocalDate,
  storedDate: LocalDate | null,
): typeof sessionFormSchema {
  return sessionFormSchema.refine(
    ({ date }) => date === storedDate || date <= getLatestSessionDate(today),
    {
      path: ['date'],
      message: 'Pick tomorrow or an earlier date.',
    },
  );
}

const FIRST_SESSION_DURATION_MIN = 60;
const FIRST_SESSION_EFFORT = 3;

type NewSessionOptions = {
  id: string;
  profileId: string;
  now: number;
  /** The session whose schedule and effort are the defaults. */
  template: Session | null;
};

/** Without a template the defaults describe a one-hour gi class that has just ended. */
export function createSessionFormValues({
  id,
  profileId,
  now,
  template,
}: NewSessionOptions): SessionFormValues {
  const today = toLocalDate(now);
  const assumedStart = now - FIRST_SESSION_DURATION_MIN * MS_PER_MINUTE;
  const assumedStartMinute = toLocalDate(assumedStart) === today ? toStartMinute(assumedStart) : 0;
  return {
    id,
    profileId,
    date: today,
    startMinute: template?.startMinute ?? assumedStartMinute,
    durationMin: template?.durationMin ?? FIRST_SESSION_DURATION_MIN,
    kind: template?.kind ?? 'gi',
    format: template?.format ?? 'class',
    effort: template?.effort ?? FIRST_SESSION_EFFORT,
    notes: '',
    source: 'manual',
    clubClassId: null,
    heartRateAvg: null,
    heartRateMax: null,
    healthWorkoutId: null,
    tags: [],
    pendingRounds: [],
    shouldAddRounds: false,
  };
}

/** The draft key of a stored session's form. */
export function getSessionDraftKey(sessionId: string): string {
  return `session:${sessionId}`;
}
