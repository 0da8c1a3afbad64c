import type { Account } from '@/domain/account';
import { RECORD_TYPES } from '@/domain/records/record-types';
import { closeBackends, connectBackend } from '@test/emulator-backend';
import {
  createSyncDevice,
  dumpLog,
  editRecord,
  listRecords,
  readSyncCounts,
  startSync,
  stopRunners,
  type SyncDevice,
  syncDevices,
} from '@test/sync-devices';
import { addProfile, addSession, createTestDatabase } from '@test/test-database';
import { waitUntil } from '@test/wait-until';

import { loadDemoLog } from '../../dev/demo/demo-log';
import { createTestAccount, getEmulatorAdmin } from '../../dev/emulators/admin';
import { grantPro } from '../../functions/admin/commands';

const HOUR_MS = 60 * 60_000;
const admin = getEmulatorAdmin();

let account: Account;
let phone: SyncDevice;
let tablet: SyncDevice;
let profileId: string;

async function createDevice(): Promise<SyncDevice> {
  const testDatabase = await createTestDatabase(Date.now() - HOUR_MS);
  return createSyncDevice(await connectBackend(account), account, testDatabase);
}

async function countRemoteRecords(): Promise<number> {
  const snapshots = await Promise.all(
    RECORD_TYPES.map((type) => admin.firestore.collection(`users/${account.uid}/${type}`).get()),
  );
  return snapshots.reduce((total, { size }) => total + size, 0);
}

beforeEach(async () => {
  account = await createTestAccount({ proDayCount: 30 });
  [phone, tablet] = await Promise.all([createDevice(), createDevice()]);
  profileId = await addProfile(phone.database);
});

// With concurrent listeners the Firestore emulator sometimes corrupts a gRPC frame ("Received
// message larger than max"), and the SDK then backs off for longer than a test's timeout.
jest.retryTimes(2, { logErrorsBeforeRetry: true });

afterEach(async () => {
  stopRunners();
  await closeBackends();
});

it('copies a log of several pages to a second device', async () => {
  await loadDemoLog(phone.database, 'small');
  await startSync(phone, 120_000);
  await syncDevices(tablet);
  expect((await listRecords(tablet.database, 'rounds')).length).toBeGreaterThan(500);
  expect(await dumpLog(tablet.database)).toEqual(await dumpLog(phone.database));
}, 180_000);

it('delivers a change through the listener', async () => {
  await startSync(phone);
  await startSync(tablet);
  await addSession(phone.database, profileId);
  await waitUntil(async () => (await listRecords(tablet.database, 'sessions')).length > 0);
  expect(await dumpLog(tablet.database)).toEqual(await dumpLog(phone.database));
});

it('keeps the losing notes when two devices push at once', async () => {
  const sessionId = await addSession(phone.database, profileId);
  await startSync(phone);
  await startSync(tablet);
  phone.clock.now += 1000;
  tablet.clock.now += 2000;
  await Promise.all([
    editRecord(phone.database, 'sessions', sessionId, { notes: 'Knee slice' }),
    editRecord(tablet.database, 'sessions', sessionId, { effort: 5 }),
  ]);
  await syncDevices(phone, tablet, phone, tablet);

  expect(await listRecords(phone.database, 'sessions')).toMatchObject([{ effort: 5 }]);
  expect(await listRecords(phone.database, 'notes')).toMatchObject([{ body: 'Knee slice' }]);
  expect(await dumpLog(tablet.database)).toEqual(await dumpLog(phone.database));
});

it('uploads after the device clock jumps ahead while connected', async () => {
  await startSync(phone);
  phone.clock.now += 24 * HOUR_MS;
  await addSession(phone.database, profileId);
  await waitUntil(async () => (await readSyncCounts(phone)).pendingCount === 0);
  expect(await readSyncCounts(phone)).toMatchObject({ failedCount: 0 });
});

it('resumes after a lapse when the server verifies a purchase', async () => {
  await grantPro(admin, account.uid, Date.now() - HOUR_MS);
  expect(await startSync(phone)).toEqual({ phase: 'paused' });
  await phone.billing.purchase('month');
  await syncDevices(phone);
  expect(await countRemoteRecords()).toBe(3);
});

describe('after the account is deleted', () => {
  beforeEach(async () => {
    await syncDevices(phone, tablet);
    await phone.backend.accounts.deleteAccount();
    const marker = admin.firestore.doc(`accountDeletions/${account.uid}`);
    await waitUntil(async () => (await marker.get()).get('purgedAt') !== null);
  });

  it('the trigger has removed the records and the user', async () => {
    expect(await countRemoteRecords()).toBe(0);
    await expect(admin.auth.getUser(account.uid)).rejects.toThrow('no user record');
  });

  it('the other device cannot upload with its unexpired token', async () => {
    const document = {
      schemaVersion: 1,
      updatedAt: 1,
      updatedBy: 'a',
      deleted: true,
      content: null,
    };
    const write = { type: 'sessions', id: 'one', document, canReplace: () => true } as const;
    await expect(tablet.backend.records.writeRecords(account.uid, [write])).rejects.toMatchObject({
      failure: 'denied',
    });
  });

  it('the other device is signed out, even with a purchase, and keeps its log', async () => {
    await tablet.billing.purchase('year');
    await addSession(tablet.database, profileId);
    expect(await startSync(tablet)).toEqual({ phase: 'signed-out' });
    expect(await countRemoteRecords()).toBe(0);
    expect(await listRecords(tablet.database, 'sessions')).toHaveLength(1);
  });
});
