import { and, between, eq, exists, gte, isNotNull, isNull, lt, or, sql } from 'drizzle-orm';
import { z } from 'zod';

import { addLocalDays, type LocalDate, toLocalDate } from '@/domain/local-date';
import type { Session } from '@/domain/records/session';
import type { SessionFormValues } from '@/domain/session-form';
import {
  createWorkoutOffers,
  createWorkoutSessionValues,
  getWorkoutSessionId,
  type MeasuredWorkout,
  type SessionSchedule,
  type WorkoutOffer,
} from '@/domain/workout';

import { buildInCondition, insertRows } from '../bulk-sql';
import type { Reader, Transaction } from '../database';
import { assertProAccess } from '../entitlement';
import { defineLocalValue } from '../local-values';
import { getRecord, saveRecord } from '../records';
import { getTemplateSession, saveSessionForm } from './sessions';
import { tombstones } from '../schema/changes';
import { writtenWorkouts } from '../schema/health';
import { sessions } from '../schema/records';

/** Absent while the user has the link off. `refused` is off, with an explanation. */
export const HEALTH_LINK = defineLocalValue('healthLink', z.enum(['on', 'refused']));

export type WrittenWorkout = Omit<typeof writtenWorkouts.$inferSelect, 'isDirty'>;

const SESSION_COLUMNS = {
  id: sessions.id,
  date: sessions.date,
  startMinute: sessions.startMinute,
  durationMin: sessions.durationMin,
  kind: sessions.kind,
  format: sessions.format,
};

/** Wall-clock values, so that neither a new time zone nor an edit to the notes moves a workout. */
const SESSION_FINGERPRINT = sql<string>`printf('%s %d %d %s %s', ${sessions.date}, ${sessions.startMinute}, ${sessions.durationMin}, ${sessions.kind}, ${sessions.format})`;

export type UnwrittenSession = Pick<Session, keyof typeof SESSION_COLUMNS> & {
  fingerprint: string;
};

const IS_DIRTY = eq(writtenWorkouts.isDirty, true);
const IS_WORKOUT_OF_SESSION = eq(writtenWorkouts.sessionId, sessions.id);

/** Returns the sessions from `firstDate` on that have no workout, and any whose workout is stale. */
export async function listUnwrittenSessions(
  { orm }: Reader,
  profileId: string,
  firstDate: LocalDate,
): Promise<UnwrittenSession[]> {
  const columns = { ...SESSION_COLUMNS, fingerprint: SESSION_FINGERPRINT };
  const isUnwritten = and(
    eq(sessions.profileId, profileId),
    isNull(sessions.healthWorkoutId),
    sql`${writtenWorkouts.fingerprint} is not ${SESSION_FINGERPRINT}`,
  );
  // `cross join` makes SQLite start from the dirty rows and not from the profile's sessions.
  const olderSessions = await orm
    .select(columns)
    .from(writtenWorkouts)
    .crossJoin(sessions)
    .where(and(IS_DIRTY, IS_WORKOUT_OF_SESSION, lt(sessions.date, firstDate), isUnwritten));
  const recentSessions = await orm
    .select(columns)
    .from(sessions)
    .leftJoin(writtenWorkouts, IS_WORKOUT_OF_SESSION)
    .where(and(gte(sessions.date, firstDate), isUnwritten));
  return [...olderSessions, ...recentSessions];
}

/**
 * Returns the written workouts whose session was deleted or now has a watch workout. A session
 * that left with no tombstone, as when an account's log replaces this one, keeps its workout.
 */
export function listObsoleteWorkouts({ orm }: Reader): Promise<WrittenWorkout[]> {
  const tombstone = orm
    .select()
    .from(tombstones)
    .where(
      and(
        eq(tombstones.recordType, 'sessions'),
        eq(tombstones.recordId, writtenWorkouts.sessionId),
      ),
    );
  const attachedSession = orm
    .select()
    .from(sessions)
    .where(and(IS_WORKOUT_OF_SESSION, isNotNull(sessions.healthWorkoutId)));
  return orm
    .select()
    .from(writtenWorkouts)
    .where(
      and(
        IS_DIRTY,
        isNotNull(writtenWorkouts.fingerprint),
        or(exists(tombstone), exists(attachedSession)),
      ),
    );
}

/** Stores the row as dirty, because its session can change while the health store is written. */
export function storeWrittenWorkout(
  transaction: Transaction,
  workout: WrittenWorkout,
): Promise<void> {
  return insertRows(transaction, writtenWorkouts, [{ ...workout, isDirty: true }], 'replace');
}

/** Clears `isDirty` on each workout that matches its session, or that is deleted and not needed. */
export async function clearDirtyFlags({ orm }: Transaction): Promise<void> {
  const expectedFingerprint = orm
    .select({ fingerprint: SESSION_FINGERPRINT })
    .from(sessions)
    .where(and(IS_WORKOUT_OF_SESSION, isNull(sessions.healthWorkoutId)));
  await orm
    .update(writtenWorkouts)
    .set({ isDirty: false })
    .where(and(IS_DIRTY, sql`${writtenWorkouts.fingerprint} is ${expectedFingerprint}`));
}

export function listSessionsWithoutHeartRate(
  { orm }: Reader,
  profileId: string,
  firstDate: LocalDate,
): Promise<(SessionSchedule & { id: string })[]> {
  return orm
    .select(SESSION_COLUMNS)
    .from(sessions)
    .where(
      and(
        eq(sessions.profileId, profileId),
        gte(sessions.date, firstDate),
        isNull(sessions.heartRateAvg),
      ),
    );
}

type HealthFields = Pick<Session, 'heartRateAvg' | 'heartRateMax' | 'healthWorkoutId'>;

/** Does nothing when the session has been deleted. */
export async function updateSessionHealth(
  transaction: Transaction,
  sessionId: string,
  changes: Partial<HealthFields>,
): Promise<void> {
  await assertProAccess(transaction);
  const session = await getRecord(transaction, 'sessions', sessionId);
  if (session) {
    await saveRecord(transaction, 'sessions', { ...session, ...changes });
  }
}

/** Returns those of `workouts` that no session has, and that no deleted session had. */
async function filterNewWorkouts(
  { orm }: Reader,
  workouts: readonly MeasuredWorkout[],
): Promise<MeasuredWorkout[]> {
  const workoutIds = workouts.map(({ id }) => id);
  const liveRows = await orm
    .select({ workoutId: sessions.healthWorkoutId })
    .from(sessions)
    .where(buildInCondition(sessions.healthWorkoutId, workoutIds));
  const deletedRows = await orm
    .select({
      sessionId: tombstones.recordId,
      workoutId: sql<string | null>`${tombstones.lastContent} ->> 'healthWorkoutId'`,
    })
    .from(tombstones)
    .where(eq(tombstones.recordType, 'sessions'));
  const usedWorkoutIds = new Set([...liveRows, ...deletedRows].map((row) => row.workoutId));
  // A tombstone from another device has an id and no content.
  const deletedSessionIds = new Set(deletedRows.map((row) => row.sessionId));
  return workouts.filter(
    ({ id }) => !usedWorkoutIds.has(id) && !deletedSessionIds.has(getWorkoutSessionId(id)),
  );
}

export async function listWorkoutOffers(
  reader: Reader,
  profileId: string,
  workouts: readonly MeasuredWorkout[],
): Promise<WorkoutOffer[]> {
  if (workouts.length === 0) {
    return [];
  }
  // A session that started on the day before can run past midnight.
  const firstDate = addLocalDays(
    toLocalDate(Math.min(...workouts.map(({ startsAt }) => startsAt))),
    -1,
  );
  const lastDate = toLocalDate(Math.max(...workouts.map(({ endsAt }) => endsAt)));
  const candidates = await reader.orm
    .select({ ...SESSION_COLUMNS, healthWorkoutId: sessions.healthWorkoutId })
    .from(sessions)
    .where(and(eq(sessions.profileId, profileId), between(sessions.date, firstDate, lastDate)));
  return createWorkoutOffers(await filterNewWorkouts(reader, workouts), candidates);
}

/** Fills a session from `workout` and from the profile's usual session on that weekday. */
export async function getWorkoutSessionValues(
  reader: Reader,
  profileId: string,
  workout: MeasuredWorkout,
): Promise<SessionFormValues> {
  const template = await getTemplateSession(reader, profileId, toLocalDate(workout.startsAt));
  return createWorkoutSessionValues(workout, profileId, template);
}

export async function saveWorkoutSession(
  transaction: Transaction,
  values: SessionFormValues,
): Promise<void> {
  await assertProAccess(transaction);
  await saveSessionForm(transaction, values);
}
