import { screen } from '@testing-library/react-native';

import { setLocalValue } from '@/db/local-values';
import { HEALTH_LINK } from '@/db/repositories/health';
import { sessions } from '@/db/schema/records';
import type { MeasuredWorkout } from '@/domain/workout';
import { TASK_DEBOUNCE_MS } from '@/services/task-scheduler';
import { advanceTime, press, renderApp } from '@test/render-app';
import {
  addProfile,
  addSession,
  createTestDatabase,
  grantPro,
  type TestDatabase,
} from '@test/test-database';

import {
  createFakeHealthStore,
  type FakeHealthState,
  type FakeHealthStore,
} from '../../../dev/stand-ins/fake-health-store';

function createWorkout(durationMin: number): MeasuredWorkout {
  const startsAt = new Date(2027, 0, 10, 18, 33).getTime();
  const heartRate = { heartRateAvg: 142, heartRateMax: 181 };
  return {
    id: 'W1',
    activity: 'martialArts',
    startsAt,
    endsAt: startsAt + durationMin * 60_000,
    heartRate,
  };
}

let context: TestDatabase;
let profileId: string;

beforeEach(async () => {
  context = await createTestDatabase();
  profileId = await addProfile(context.database);
  await grantPro(context.database);
});

async function openHealth(
  state: Partial<FakeHealthState>,
  url = '/health',
): Promise<FakeHealthStore> {
  const healthStore = createFakeHealthStore(state);
  await renderApp(context, { url, services: { healthStore } });
  return healthStore;
}

async function openLinkedHealth(
  workouts: MeasuredWorkout[],
  url?: string,
): Promise<FakeHealthStore> {
  await context.database.write((transaction) => setLocalValue(transaction, HEALTH_LINK, 'on'));
  return openHealth({ access: 'granted', workouts }, url);
}

function listSessions(): Promise<unknown[]> {
  return context.database.read(({ orm }) => orm.select().from(sessions));
}

test('turning the link on saves a logged session as a workout', async () => {
  const sessionId = await addSession(context.database, profileId);
  const store = await openHealth({});
  await press('Apple Health');
  await advanceTime(TASK_DEBOUNCE_MS);
  expect(await screen.findByText('Workouts are up to date')).toBeOnTheScreen();
  expect(store.listSavedWorkouts()).toMatchObject([{ sessionId }]);
});

test('a refused permission leaves the toggle off, with an explanation', async () => {
  await openHealth({ promptAnswer: 'notGranted' });
  await press('Apple Health');
  expect(await screen.findByText(/access to workouts was refused/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a missing store disables the toggle and offers to install it', async () => {
  await openHealth({ access: 'installRequired' });
  expect(await screen.findByRole('button', { name: 'Install' })).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeDisabled();
});

test('an empty list says that HealthKit may be hiding a refused read', async () => {
  await openLinkedHealth([]);
  expect(await screen.findByText(/check that Matside may read workouts/)).toBeOnTheScreen();
});

test('one tap logs a watch workout and removes it from the list', async () => {
  await openLinkedHealth([createWorkout(68)]);
  await press(/^Log the workout/);
  expect(await screen.findByText('No new workouts')).toBeOnTheScreen();
  expect(await listSessions()).toMatchObject([{ durationMin: 68, source: 'watch' }]);
});

test('Home logs a recent watch workout in one tap', async () => {
  await openLinkedHealth([createWorkout(68)], '/');
  await press(/^Log the watch workout/);
  expect(
    await screen.findByRole('button', { name: /^Last session.*68 minutes/ }),
  ).toBeOnTheScreen();
});

test('an overlapping workout attaches to the logged session', async () => {
  const id = await addSession(context.database, profileId);
  await openLinkedHealth([createWorkout(68)]);
  await press(/^Attach the workout/);
  expect(await listSessions()).toMatchObject([{ id, healthWorkoutId: 'W1', heartRateMax: 181 }]);
});

test('a 3-minute workout opens the form, which offers the minimum', async () => {
  await openLinkedHealth([createWorkout(3)]);
  await press(/^Log the workout/);
  await press('Save');
  await press('Use 5 min');
  await press('Save');
  expect(await listSessions()).toMatchObject([{ durationMin: 5, healthWorkoutId: 'W1' }]);
});

test('an expired subscription writes no workout', async () => {
  await addSession(context.database, profileId);
  await grantPro(context.database, context.clock.now);
  const store = await openLinkedHealth([]);
  await advanceTime(TASK_DEBOUNCE_MS);
  expect(await screen.findByText('Read-only without Matside Pro')).toBeOnTheScreen();
  expect(store.listSavedWorkouts()).toEqual([]);
});
