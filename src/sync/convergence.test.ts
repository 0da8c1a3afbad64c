import fc from 'fast-check';

import { openDatabase } from '@/db/database';
import { deleteRecords, getRecord, restoreRecords } from '@/db/records';
import { BackendError, isBackendFailure } from '@/services/backend';
import type { FakeConnection } from '@test/fake-backend';
import { openNodeConnection } from '@test/node-sqlite';
import {
  ALEX,
  createFakeDevice,
  createProServer,
  dumpLog,
  editRecord,
  listRecords,
  readSyncCounts,
  stopRunners,
  type SyncDevice,
  syncDevices,
} from '@test/sync-devices';
import { addProfile, addSession, TEST_NOW, type TestDatabase } from '@test/test-database';

import { pullChanges } from './pull';
import { pushChanges } from './push';
import {
  createServerClock,
  guardDatabase,
  SyncAbortedError,
  type SyncContext,
} from './sync-context';

const SEED = 20_270_110;
const RUN_COUNT = 60;
const DAY_MS = 24 * 60 * 60_000;
const SESSION_IDS = ['first', 'second', 'third'];

const editArbitrary = fc.record({
  kind: fc.constantFrom('type', 'type', 'effort', 'delete', 'undo'),
  sessionId: fc.constantFrom(...SESSION_IDS),
});
type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const transferArbitrary = fc.record({
  kind: fc.constantFrom('push', 'push', 'pull'),
  /** What happens between the server's handling of one request and its response. */
  interruption: fc.oneof(fc.constantFrom(null, null, 'drop', 'kill'), editArbitrary),
  requestNumber: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 18 })),
});
type Transfer = typeof transferArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  elapsedMs: fc.constantFrom(0, 0, 1, 1000, 120_000),
  clockSkewMs: fc.constantFrom(0, 0, 0, -1000, 1000, -DAY_MS, DAY_MS),
  action: fc.oneof(editArbitrary, transferArbitrary),
});

type Device = SyncDevice<FakeConnection>;

/** The words that were typed and that no device saw and then deleted. */
type ExpectedWords = { words: Set<string>; typedCount: number };

/** Ids count up, because the device id breaks ties and a run must repeat exactly. */
async function createDatabaseWithDeviceId(deviceId: string): Promise<TestDatabase> {
  const clock = { now: TEST_NOW };
  const connection = openNodeConnection();
  let idCount = 0;
  const createId = () => `${deviceId}-${++idCount}`;
  const database = await openDatabase({ connection, getNow: () => clock.now, createId });
  return { database, connection, clock };
}

async function applyEdit({ database }: Device, edit: Edit, expected: ExpectedWords): Promise<void> {
  const { kind, sessionId } = edit;
  const session = await database.read((reader) => getRecord(reader, 'sessions', sessionId));
  if (!session) {
    if (kind === 'undo') {
      await database.write((transaction) => restoreRecords(transaction, 'sessions', [sessionId]));
    }
  } else if (kind === 'type') {
    const word = `<${++expected.typedCount}>`;
    expected.words.add(word);
    await editRecord(database, 'sessions', sessionId, { notes: `${session.notes} ${word}` });
  } else if (kind === 'effort') {
    await editRecord(database, 'sessions', sessionId, { effort: (session.effort % 5) + 1 });
  } else if (kind === 'delete') {
    session.notes.split(' ').forEach((word) => expected.words.delete(word));
    await database.write((transaction) => deleteRecords(transaction, 'sessions', [sessionId]));
  }
}

async function runTransfer(
  device: Device,
  { kind, interruption, requestNumber }: Transfer,
  expected: ExpectedWords,
): Promise<void> {
  const { account, backend, clock } = device;
  const controller = new AbortController();
  const context: SyncContext = {
    uid: account.uid,
    database: guardDatabase(device.database, account.uid, controller.signal),
    backend,
    serverClock: await createServerClock(backend, () => clock.now),
    signal: controller.signal,
    reportStatus: () => undefined,
  };
  let requestCount = 0;
  backend.beforeResponse = async () => {
    if (++requestCount !== requestNumber || interruption === null) {
      return;
    }
    if (interruption === 'drop') {
      throw new BackendError('unreachable');
    }
    return interruption === 'kill' ? controller.abort() : applyEdit(device, interruption, expected);
  };
  try {
    await (kind === 'push' ? pushChanges(context) : pullChanges(context));
  } catch (error) {
    if (!(error instanceof SyncAbortedError) && !isBackendFailure(error, 'unreachable')) {
      throw error;
    }
  } finally {
    backend.beforeResponse = () => undefined;
  }
}

afterEach(stopRunners);

it('makes three devices equal and loses no typed text, whatever interrupts them', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const server = createProServer();
      server.pageSize = 2;
      const devices = await Promise.all(
        ['a', 'b', 'c'].map(async (deviceId) =>
          createFakeDevice(server, ALEX, await createDatabaseWithDeviceId(deviceId)),
        ),
      );
      const { database } = devices[0]!;
      const profileId = await addProfile(database);
      for (const id of SESSION_IDS) {
        await addSession(database, profileId, { id });
      }
      await syncDevices(...devices);

      const expected: ExpectedWords = { words: new Set(), typedCount: 0 };
      for (const { deviceIndex, elapsedMs, clockSkewMs, action } of steps) {
        const device = devices[deviceIndex]!;
        server.clock.now += elapsedMs;
        device.clock.now = server.clock.now + clockSkewMs;
        await ('interruption' in action
          ? runTransfer(device, action, expected)
          : applyEdit(device, action, expected));
      }
      await syncDevices(...devices, ...devices);

      for (const device of devices) {
        expect(await dumpLog(device.database)).toEqual(await dumpLog(database));
        expect(await readSyncCounts(device)).toMatchObject({ pendingCount: 0, failedCount: 0 });
      }
      const storedText = JSON.stringify([
        await listRecords(database, 'sessions'),
        await listRecords(database, 'notes'),
      ]);
      expect([...expected.words].filter((word) => !storedText.includes(word))).toEqual([]);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}, 300_000);
