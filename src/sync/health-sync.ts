import type { Database, Reader } from '@/db/database';
import { setLocalValue } from '@/db/local-values';
import {
  clearDirtyFlags,
  HEALTH_LINK,
  listObsoleteWorkouts,
  listSessionsWithoutHeartRate,
  listUnwrittenSessions,
  storeWrittenWorkout,
  type UnwrittenSession,
  updateSessionHealth,
} from '@/db/repositories/health';
import { formatSessionTitle } from '@/domain/format';
import { addLocalDays, toLocalDate } from '@/domain/local-date';
import {
  getHealthWindow,
  getSessionRange,
  type MeasuredWorkout,
  type SessionSchedule,
} from '@/domain/workout';
import type { HealthStore } from '@/services/health/health-store';
import { processEach } from '@/services/process-each';

/** A watch can deliver its samples late, so a session is checked again for this many days. */
const HEART_RATE_RECHECK_DAYS = 2;

export type HealthContext = {
  database: Database;
  store: HealthStore;
  /** The adult whose health store this is. */
  profileId: string;
  now: number;
};

function hasEnded(session: SessionSchedule, now: number): boolean {
  return getSessionRange(session).endsAt <= now;
}

/** Returns the sessions whose workout is to be written. One that has not ended waits. */
export async function listPendingSessions(
  reader: Reader,
  profileId: string,
  now: number,
): Promise<UnwrittenSession[]> {
  const firstDate = toLocalDate(getHealthWindow(now).startsAt);
  const sessions = await listUnwrittenSessions(reader, profileId, firstDate);
  return sessions.filter((session) => hasEnded(session, now));
}

async function attachHeartRate(
  { database, store, now }: HealthContext,
  session: SessionSchedule & { id: string },
): Promise<void> {
  const range = getSessionRange(session);
  const isReadable = range.startsAt >= getHealthWindow(now).startsAt;
  const heartRate = isReadable ? await store.getHeartRate(range) : null;
  if (heartRate) {
    await database.write((transaction) => updateSessionHealth(transaction, session.id, heartRate));
  }
}

async function writeWorkouts(context: HealthContext): Promise<void> {
  const { database, store, profileId, now } = context;
  const sessions = await database.read((reader) => listPendingSessions(reader, profileId, now));
  await processEach(sessions, async (session) => {
    const workout = { sessionId: session.id, ...getSessionRange(session) };
    await store.saveWorkout(workout, formatSessionTitle(session));
    await database.write((transaction) =>
      storeWrittenWorkout(transaction, { ...workout, fingerprint: session.fingerprint }),
    );
    await attachHeartRate(context, session);
  });
}

async function deleteWorkouts({ database, store }: HealthContext): Promise<void> {
  await processEach(await database.read(listObsoleteWorkouts), async (workout) => {
    await store.deleteWorkout(workout);
    // The row stays, so that Undo writes the workout again however old the session is.
    await database.write(
      (transaction) => storeWrittenWorkout(transaction, { ...workout, fingerprint: null }),
      { isSilent: true },
    );
  });
}

async function attachLateHeartRates(context: HealthContext): Promise<void> {
  const { database, profileId, now } = context;
  const firstDate = addLocalDays(toLocalDate(now), -HEART_RATE_RECHECK_DAYS);
  const sessions = await database.read((reader) =>
    listSessionsWithoutHeartRate(reader, profileId, firstDate),
  );
  await processEach(
    sessions.filter((session) => hasEnded(session, now)),
    (session) => attachHeartRate(context, session),
  );
}

/** Makes the store's workouts match the log, and turns the link off if access was withdrawn. */
export async function syncHealthStore(context: HealthContext): Promise<void> {
  const access = await context.store.getAccess();
  if (access === 'notGranted') {
    await context.database.write((transaction) =>
      setLocalValue(transaction, HEALTH_LINK, 'refused'),
    );
  } else if (access === 'granted') {
    await processEach([deleteWorkouts, writeWorkouts, attachLateHeartRates], (runStep) =>
      runStep(context),
    );
    await context.database.write(clearDirtyFlags, { isSilent: true });
  }
}

/** Returns other apps' recent workouts with their heart rates, or none without access. */
export async function readRecentWorkouts(
  store: HealthStore,
  now: number,
): Promise<MeasuredWorkout[]> {
  if ((await store.getAccess()) !== 'granted') {
    return [];
  }
  const workouts = await store.listWorkouts(getHealthWindow(now));
  return Promise.all(
    workouts.map(async (workout) => ({ ...workout, heartRate: await store.getHeartRate(workout) })),
  );
}
