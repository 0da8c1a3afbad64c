import { setAccount } from '@/db/account';
import type { Database } from '@/db/database';
import { getRecordTable } from '@/db/record-versions';
import { getRecord, saveRecord } from '@/db/records';
import { tombstones } from '@/db/schema/changes';
import type { Account } from '@/domain/account';
import type { Entitlement } from '@/domain/entitlement';
import {
  parseRecord,
  RECORD_TYPES,
  type RecordOf,
  type RecordType,
} from '@/domain/records/record-types';
import type { Backend } from '@/services/backend';
import { getSyncCounts, type SyncCounts } from '@/sync/outbox';
import { createSyncRunner, type SyncRunner } from '@/sync/sync-runner';
import type { SyncStatus } from '@/sync/sync-status';

import { connectFakeBackend, type FakeConnection, FakeServer } from './fake-backend';
import { createTestDatabase, TEST_NOW, type TestDatabase } from './test-database';
import { waitUntil } from './wait-until';
import { createFakeBilling, type FakeBilling } from '../dev/stand-ins/fake-billing';

export const ALEX: Account = { uid: 'alex@matside.test', email: 'alex@matside.test' };
export const PRO_ENTITLEMENT: Entitlement = {
  tier: 'pro',
  period: 'year',
  expiresAt: new Date(2028, 0, 1).getTime(),
};

export type SyncDevice<Connection extends Backend = Backend> = TestDatabase & {
  account: Account;
  backend: Connection;
  billing: FakeBilling;
  runner: SyncRunner;
};

const runners: SyncRunner[] = [];

/** Returns a device that is signed in to `account` and has not started to sync. */
export async function createSyncDevice<Connection extends Backend>(
  backend: Connection,
  account: Account,
  existingDatabase?: TestDatabase,
): Promise<SyncDevice<Connection>> {
  const testDatabase = existingDatabase ?? (await createTestDatabase());
  const { database, clock } = testDatabase;
  const getNow = () => clock.now;
  const billing = createFakeBilling({ getNow });
  const runner = createSyncRunner({ database, billing, getNow, loadBackend: async () => backend });
  runners.push(runner);
  await database.write((transaction) => setAccount(transaction, account));
  return { ...testDatabase, account, backend, billing, runner };
}

export function stopRunners(): void {
  runners.splice(0).forEach((runner) => runner.stop());
}

/** Returns a fake server on which `ALEX` has Pro. Its clock starts an hour after `TEST_NOW`. */
export function createProServer(): FakeServer & { clock: { now: number } } {
  const clock = { now: TEST_NOW + 60 * 60_000 };
  const server = new FakeServer(() => clock.now);
  server.setEntitlement(ALEX.uid, PRO_ENTITLEMENT);
  return Object.assign(server, { clock });
}

export function createFakeDevice(
  server: FakeServer,
  account = ALEX,
  existingDatabase?: TestDatabase,
): Promise<SyncDevice<FakeConnection>> {
  return createSyncDevice(connectFakeBackend(server, account), account, existingDatabase);
}

const BUSY_PHASES: readonly SyncStatus['phase'][] = ['connecting', 'downloading', 'uploading'];

/** Starts the runner and returns the first status in which it rests. */
export async function startSync(device: SyncDevice, timeoutMs?: number): Promise<SyncStatus> {
  device.runner.start(device.account);
  await waitUntil(() => !BUSY_PHASES.includes(device.runner.getStatus().phase), timeoutMs);
  return device.runner.getStatus();
}

/** Syncs each device in turn and disconnects it again. Throws if one does not catch up. */
export async function syncDevices(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) {
    const status = await startSync(device);
    device.runner.stop();
    if (status.phase !== 'idle') {
      throw new Error(`Expected the phase idle; got ${JSON.stringify(status)}.`);
    }
  }
}

export function readSyncCounts({ database }: TestDatabase): Promise<SyncCounts> {
  return database.read(getSyncCounts);
}

export async function listRecords<Type extends RecordType>(
  database: Database,
  type: Type,
): Promise<RecordOf<Type>[]> {
  const table = getRecordTable(type);
  const rows = await database.read(({ orm }) => orm.select().from(table).orderBy(table.id));
  return rows.map((row) => parseRecord(type, row));
}

export function editRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  id: string,
  changes: Partial<RecordOf<Type>>,
): Promise<void> {
  return database.write(async (transaction) => {
    const record = await getRecord(transaction, type, id);
    await saveRecord(transaction, type, parseRecord(type, { ...record, ...changes }));
  });
}

/** Returns every record and tombstone with its version, for comparing two devices. */
export function dumpLog(database: Database): Promise<Record<string, unknown[]>> {
  return database.read(async ({ orm }) => {
    const { recordType, recordId, updatedAt, updatedBy } = tombstones;
    const dump: Record<string, unknown[]> = {
      tombstones: await orm
        .select({ recordType, recordId, updatedAt, updatedBy })
        .from(tombstones)
        .orderBy(recordType, recordId),
    };
    for (const type of RECORD_TYPES) {
      const table = getRecordTable(type);
      dump[type] = await orm.select().from(table).orderBy(table.id);
    }
    return dump;
  });
}
