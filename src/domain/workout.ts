import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { setMinutes } from 'date-fns/setMinutes';
import { subDays } from 'date-fns/subDays';

import { parseLocalDate, toLocalDate, toStartMinute } from './local-date';
import type { Session } from './records/session';
import { createSessionFormValues, type SessionFormValues } from './session-form';

/** Health Connect serves nothing older than 30 days before its permission was granted. */
export const HEALTH_WINDOW_DAYS = 30;

/** Milliseconds since the Unix epoch. */
export type TimeRange = { startsAt: number; endsAt: number };

export type HeartRate = { heartRateAvg: number; heartRateMax: number };

/** A workout that another app or a watch recorded. */
export type Workout = TimeRange & { id: string; activity: 'martialArts' | 'wrestling' };

export type MeasuredWorkout = Workout & { heartRate: HeartRate | null };

export type SessionSchedule = Pick<Session, 'date' | 'startMinute' | 'durationMin'>;

export type OverlapCandidate = SessionSchedule &
  Pick<Session, 'id' | 'kind' | 'format' | 'healthWorkoutId'>;

/** A workout that is not in the log, and the logged session that it overlaps, if any. */
export type WorkoutOffer = { workout: MeasuredWorkout; session: OverlapCandidate | null };

export function getHealthWindow(now: number): TimeRange {
  return { startsAt: subDays(now, HEALTH_WINDOW_DAYS).getTime(), endsAt: now };
}

/** Places a session's wall-clock schedule in the device's time zone. */
export function getSessionRange({ date, startMinute, durationMin }: SessionSchedule): TimeRange {
  const start = setMinutes(parseLocalDate(date), startMinute);
  return { startsAt: start.getTime(), endsAt: addMinutes(start, durationMin).getTime() };
}

export function getWorkoutMinutes({ startsAt, endsAt }: TimeRange): number {
  return differenceInMinutes(endsAt, startsAt, { roundingMethod: 'round' });
}

/** Returns null when the store has no sample, which it reports as 0 or as no value. */
export function createHeartRate(average = 0, maximum = 0): HeartRate | null {
  return average >= 1 && maximum >= 1
    ? { heartRateAvg: Math.round(average), heartRateMax: Math.round(maximum) }
    : null;
}

/** Derives from the workout, so that two taps or two devices create the same session. */
export function getWorkoutSessionId(workoutId: string): string {
  return `watch-${workoutId}`;
}

function getOverlapMs(workout: TimeRange, session: SessionSchedule): number {
  const { startsAt, endsAt } = getSessionRange(session);
  return Math.min(workout.endsAt, endsAt) - Math.max(workout.startsAt, startsAt);
}

/**
 * Pairs each workout with the session that it overlaps most, newest first. It drops a workout that
 * is mostly inside a session that has one already, such as a second app's recording of the class.
 */
export function createWorkoutOffers(
  workouts: readonly MeasuredWorkout[],
  sessions: readonly OverlapCandidate[],
): WorkoutOffer[] {
  const offers = workouts.flatMap((workout) => {
    const overlaps = sessions
      .map((session) => ({ session, overlapMs: getOverlapMs(workout, session) }))
      .filter(({ overlapMs }) => overlapMs > 0)
      .sort((left, right) => right.overlapMs - left.overlapMs);
    const isDuplicate = overlaps.some(
      ({ session, overlapMs }) =>
        session.healthWorkoutId !== null && overlapMs > (workout.endsAt - workout.startsAt) / 2,
    );
    const overlap = overlaps.find(({ session }) => session.healthWorkoutId === null);
    return isDuplicate ? [] : [{ workout, session: overlap?.session ?? null }];
  });
  return offers.sort((left, right) => right.workout.startsAt - left.workout.startsAt);
}

/** `template` supplies what a watch cannot know. The duration may be outside a session's limits. */
export function createWorkoutSessionValues(
  workout: MeasuredWorkout,
  profileId: string,
  template: Session | null,
): SessionFormValues {
  const id = getWorkoutSessionId(workout.id);
  const defaults = createSessionFormValues({ id, profileId, now: workout.startsAt, template });
  return {
    ...defaults,
    ...workout.heartRate,
    date: toLocalDate(workout.startsAt),
    startMinute: toStartMinute(workout.startsAt),
    durationMin: getWorkoutMinutes(workout),
    kind: workout.activity === 'wrestling' ? 'nogi' : defaults.kind,
    source: 'watch',
    healthWorkoutId: workout.id,
  };
}
