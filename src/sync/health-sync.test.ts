import { getLocalValue } from '@/db/local-values';
import { storeRecordVersions } from '@/db/record-versions';
import { deleteRecords, getRecord, restoreRecords, saveRecord } from '@/db/records';
import {
  getWorkoutSessionValues,
  HEALTH_LINK,
  listWorkoutOffers,
  saveWorkoutSession,
  updateSessionHealth,
} from '@/db/repositories/health';
import type { Session } from '@/domain/records/session';
import { getWorkoutSessionId, type MeasuredWorkout } from '@/domain/workout';
import {
  addProfile,
  addSession,
  createTestDatabase,
  grantPro,
  type TestDatabase,
} from '@test/test-database';

import { syncHealthStore } from './health-sync';
import { createFakeHealthStore, type FakeHealthStore } from '../../dev/stand-ins/fake-health-store';

function getTime(day: number, hour: number, minute = 0): number {
  return new Date(2027, 0, day, hour, minute).getTime();
}

const WORKOUT: MeasuredWorkout = {
  id: 'W1',
  activity: 'martialArts',
  startsAt: getTime(10, 18, 33),
  endsAt: getTime(10, 19, 41),
  heartRate: { heartRateAvg: 142, heartRateMax: 181 },
};

let context: TestDatabase;
let store: FakeHealthStore;
let profileId: string;

beforeEach(async () => {
  context = await createTestDatabase();
  store = createFakeHealthStore({ access: 'granted' });
  profileId = await addProfile(context.database);
  await grantPro(context.database);
});

function runSync(): Promise<void> {
  return syncHealthStore({ database: context.database, store, profileId, now: context.clock.now });
}

function getSession(id: string): Promise<Session | null> {
  return context.database.read((reader) => getRecord(reader, 'sessions', id));
}

async function editSession(id: string, changes: Partial<Session>): Promise<void> {
  const session = { ...(await getSession(id))!, ...changes };
  await context.database.write((transaction) => saveRecord(transaction, 'sessions', session));
}

function deleteSession(id: string): Promise<void> {
  return context.database.write((transaction) => deleteRecords(transaction, 'sessions', [id]));
}

function attachWorkout(sessionId: string): Promise<void> {
  return context.database.write((transaction) =>
    updateSessionHealth(transaction, sessionId, { healthWorkoutId: WORKOUT.id }),
  );
}

function logWorkout(workout = WORKOUT): Promise<string> {
  return context.database.write(async (transaction) => {
    const values = await getWorkoutSessionValues(transaction, profileId, workout);
    await saveWorkoutSession(transaction, values);
    return values.id;
  });
}

function listOffers(workout = WORKOUT): ReturnType<typeof listWorkoutOffers> {
  return context.database.read((reader) => listWorkoutOffers(reader, profileId, [workout]));
}

describe('writing sessions', () => {
  test('a session is saved as a workout of its start and duration', async () => {
    const sessionId = await addSession(context.database, profileId);
    await runSync();
    expect(store.listSavedWorkouts()).toEqual([
      { sessionId, startsAt: getTime(10, 18, 30), endsAt: getTime(10, 19, 30) },
    ]);
  });

  test("a child's session is never written", async () => {
    await addSession(context.database, await addProfile(context.database, { isChild: true }));
    await runSync();
    expect(store.listSavedWorkouts()).toEqual([]);
  });

  test('a session from more than 30 days ago is not written', async () => {
    await addSession(context.database, profileId, { date: '2026-12-10' });
    await runSync();
    expect(store.listSavedWorkouts()).toEqual([]);
  });

  test('a session is written only once it has ended', async () => {
    await addSession(context.database, profileId, { durationMin: 120 });
    await runSync();
    expect(store.listSavedWorkouts()).toHaveLength(0);
    context.clock.now = getTime(10, 20, 30);
    await runSync();
    expect(store.listSavedWorkouts()).toHaveLength(1);
  });

  test('editing the duration updates the workout, however old the session is', async () => {
    const sessionId = await addSession(context.database, profileId);
    await runSync();
    context.clock.now = getTime(100, 12);
    await editSession(sessionId, { durationMin: 45 });
    await runSync();
    expect(store.listSavedWorkouts()).toMatchObject([{ endsAt: getTime(10, 19, 15) }]);
  });

  test('an edit that is saved while the workout is being written is not missed', async () => {
    const id = await addSession(context.database, profileId, { date: '2027-01-09' });
    const saveWorkout = jest.spyOn(store, 'saveWorkout');
    saveWorkout.mockImplementationOnce(() => editSession(id, { date: '2026-01-09' }));
    await runSync();
    await runSync();
    expect(saveWorkout.mock.lastCall?.[0].startsAt).toBe(new Date(2026, 0, 9, 18, 30).getTime());
  });

  test('editing the notes writes nothing', async () => {
    const sessionId = await addSession(context.database, profileId);
    await runSync();
    const saveWorkout = jest.spyOn(store, 'saveWorkout');
    await editSession(sessionId, { notes: 'Grips' });
    await runSync();
    expect(saveWorkout).not.toHaveBeenCalled();
  });

  test('deleting a session deletes its workout, and Undo writes it again', async () => {
    const sessionId = await addSession(context.database, profileId);
    await runSync();
    context.clock.now = getTime(100, 12);
    await deleteSession(sessionId);
    await runSync();
    expect(store.listSavedWorkouts()).toHaveLength(0);
    await context.database.write((transaction) =>
      restoreRecords(transaction, 'sessions', [sessionId]),
    );
    await runSync();
    expect(store.listSavedWorkouts()).toHaveLength(1);
  });

  test('an imported workout is never written, updated or deleted', async () => {
    const spies = [jest.spyOn(store, 'saveWorkout'), jest.spyOn(store, 'deleteWorkout')];
    const sessionId = await logWorkout();
    await editSession(sessionId, { durationMin: 45 });
    await runSync();
    await deleteSession(sessionId);
    await runSync();
    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  test("attaching a watch workout deletes the app's own copy", async () => {
    const sessionId = await addSession(context.database, profileId);
    await runSync();
    await attachWorkout(sessionId);
    await runSync();
    expect(store.listSavedWorkouts()).toEqual([]);
  });

  test('a failed write is repeated by the next run', async () => {
    await addSession(context.database, profileId);
    store.setState({ isFailing: true });
    await expect(runSync()).rejects.toThrow();
    store.setState({ isFailing: false });
    await runSync();
    expect(store.listSavedWorkouts()).toHaveLength(1);
  });

  test('withdrawn access turns the link off', async () => {
    store.setState({ access: 'notGranted' });
    await runSync();
    expect(await context.database.read((reader) => getLocalValue(reader, HEALTH_LINK))).toBe(
      'refused',
    );
  });

  test('a heart rate that the watch delivers late is attached', async () => {
    const sessionId = await addSession(context.database, profileId);
    await runSync();
    store.setState({ workouts: [WORKOUT] });
    await runSync();
    expect(await getSession(sessionId)).toMatchObject({ heartRateAvg: 142, heartRateMax: 181 });
  });
});

describe('watch workouts', () => {
  test('a logged workout has its start floored to 5 minutes, its duration and its heart rate', async () => {
    expect(await getSession(await logWorkout())).toMatchObject({
      date: '2027-01-10',
      startMinute: 18 * 60 + 30,
      durationMin: 68,
      source: 'watch',
      healthWorkoutId: 'W1',
      heartRateAvg: 142,
      heartRateMax: 181,
    });
  });

  test('wrestling is logged as no-gi', async () => {
    const sessionId = await logWorkout({ ...WORKOUT, activity: 'wrestling' });
    expect(await getSession(sessionId)).toMatchObject({ kind: 'nogi' });
  });

  test('logging needs Pro access', async () => {
    await grantPro(context.database, context.clock.now);
    await expect(logWorkout()).rejects.toThrow('Matside Pro');
  });

  test('a logged workout is not offered again, even after its session moves', async () => {
    await editSession(await logWorkout(), { date: '2025-05-05' });
    expect(await listOffers()).toEqual([]);
  });

  test('a workout whose session was deleted is not offered', async () => {
    const sessionId = await addSession(context.database, profileId);
    await attachWorkout(sessionId);
    await deleteSession(sessionId);
    expect(await listOffers()).toEqual([]);
  });

  test('a workout that another device logged and deleted is not offered', async () => {
    const tombstone = {
      id: getWorkoutSessionId('W1'),
      updatedAt: 1,
      updatedBy: 'B',
      content: null,
    };
    await context.database.write((transaction) =>
      storeRecordVersions(transaction, 'sessions', [tombstone]),
    );
    expect(await listOffers()).toEqual([]);
  });

  test('a workout is offered as an attachment to the session that it overlaps most', async () => {
    await addSession(context.database, profileId, { startMinute: 17 * 60 + 40 });
    const id = await addSession(context.database, profileId, { startMinute: 18 * 60 + 40 });
    expect(await listOffers()).toMatchObject([{ session: { id } }]);
  });

  test('a session that began the day before can overlap', async () => {
    const schedule = { date: '2027-01-09', startMinute: 23 * 60 + 30, durationMin: 120 };
    const id = await addSession(context.database, profileId, schedule);
    const workout = { ...WORKOUT, startsAt: getTime(10, 0, 5), endsAt: getTime(10, 1) };
    expect(await listOffers(workout)).toMatchObject([{ session: { id } }]);
  });

  test("a child's session at the same time is no overlap", async () => {
    await addSession(context.database, await addProfile(context.database, { isChild: true }));
    expect(await listOffers()).toEqual([{ workout: WORKOUT, session: null }]);
  });

  test("a second app's recording of a logged workout is not offered", async () => {
    await logWorkout();
    expect(await listOffers({ ...WORKOUT, id: 'W2' })).toEqual([]);
  });
});
