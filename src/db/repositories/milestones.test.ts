import { createRange } from '@/domain/collections';
import { createSessionFormValues } from '@/domain/session-form';
import { addProfile, createTestDatabase, type TestDatabase } from '@test/test-database';

import { deleteRecords, saveRecords } from '../records';
import { claimMilestone } from './milestones';

let testDatabase: TestDatabase;
let profileId: string;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  profileId = await addProfile(testDatabase.database);
});

/** Returns the new ids. With `deviceId`, the sessions carry that device's stamp, as synced ones do. */
function addSessions(sessionCount: number, deviceId?: string): Promise<string[]> {
  testDatabase.clock.now += 1000;
  return testDatabase.database.write(async (transaction) => {
    const { now, createId } = transaction;
    const sessions = createRange(1, sessionCount).map(() =>
      createSessionFormValues({ id: createId(), profileId, now, template: null }),
    );
    await saveRecords(deviceId ? { ...transaction, deviceId } : transaction, 'sessions', sessions);
    return sessions.map(({ id }) => id);
  });
}

function claim(id = profileId): Promise<number | null> {
  return testDatabase.database.write((transaction) => claimMilestone(transaction, id));
}

it.each([50, 100, 250, 500])('offers %i after the save that reaches it', async (milestone) => {
  await addSessions(milestone - 1);
  expect(await claim()).not.toBe(milestone);
  await addSessions(1);
  expect(await claim()).toBe(milestone);
});

it('offers a milestone once, even after a delete and another save', async () => {
  const ids = await addSessions(50);
  await claim();
  await testDatabase.database.write((transaction) =>
    deleteRecords(transaction, 'sessions', ids.slice(-1)),
  );
  await addSessions(1);
  expect(await claim()).toBeNull();
});

it('offers only the highest after an import that passes several', async () => {
  await addSessions(260);
  expect([await claim(), await claim()]).toEqual([250, null]);
});

it('offers none for a log that came from another device, even after a local save', async () => {
  await addSessions(120, 'other-device');
  await addSessions(1);
  expect(await claim()).toBeNull();
});

it('offers none when another device logged the session that reached it', async () => {
  await addSessions(49);
  await addSessions(1, 'other-device');
  expect(await claim()).toBeNull();
});

it('offers the milestone that a local save adds to a synced log', async () => {
  await addSessions(99, 'other-device');
  await claim();
  await addSessions(1);
  expect(await claim()).toBe(100);
});

it("does not count another profile's sessions", async () => {
  await addSessions(50);
  expect(await claim(await addProfile(testDatabase.database, { name: 'Mia' }))).toBeNull();
});
