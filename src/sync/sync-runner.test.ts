import { ACCOUNT } from '@/db/account';
import { insertRows } from '@/db/bulk-sql';
import { getEntitlement } from '@/db/entitlement';
import { getLocalValue } from '@/db/local-values';
import { unreadableRecords } from '@/db/schema/sync';
import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import { SCHEMA_VERSION } from '@/domain/record-document';
import { BackendError } from '@/services/backend';
import type { FakeConnection } from '@test/fake-backend';
import {
  ALEX,
  createFakeDevice,
  createProServer,
  dumpLog,
  editRecord,
  listRecords,
  PRO_ENTITLEMENT,
  readSyncCounts,
  startSync,
  stopRunners,
  type SyncDevice,
  syncDevices,
} from '@test/sync-devices';
import { addProfile, addSession } from '@test/test-database';
import { waitUntil } from '@test/wait-until';

import type { SyncStatus } from './sync-status';
import { loadDemoLog } from '../../dev/demo/demo-log';

let server: ReturnType<typeof createProServer>;
let phone: SyncDevice<FakeConnection>;
let tablet: SyncDevice<FakeConnection>;
let profileId: string;

beforeEach(async () => {
  server = createProServer();
  phone = await createFakeDevice(server);
  tablet = await createFakeDevice(server);
  profileId = await addProfile(phone.database);
});
afterEach(stopRunners);

function waitForPhase({ runner }: SyncDevice, phase: SyncStatus['phase']): Promise<void> {
  return waitUntil(() => runner.getStatus().phase === phase);
}

async function countSessions({ database }: SyncDevice): Promise<number> {
  return (await listRecords(database, 'sessions')).length;
}

function expireSubscription(): void {
  server.setEntitlement(ALEX.uid, { ...PRO_ENTITLEMENT, expiresAt: server.clock.now });
}

describe('transfer', () => {
  it('delivers a change to a listening device', async () => {
    await startSync(phone);
    await startSync(tablet);
    await addSession(phone.database, profileId);
    await waitUntil(async () => (await countSessions(tablet)) > 0);
    expect(await dumpLog(tablet.database)).toEqual(await dumpLog(phone.database));
  });

  it('uploads an import that is made while listening', async () => {
    await startSync(phone);
    await loadDemoLog(phone.database, 'small');
    await waitUntil(async () => (await readSyncCounts(phone)).pendingCount === 0);
    await syncDevices(tablet);
    expect(await dumpLog(tablet.database)).toEqual(await dumpLog(phone.database));
  });

  it('accepts a session dated two days ahead of this device, and edits it', async () => {
    const sessionId = await addSession(phone.database, profileId);
    await editRecord(phone.database, 'sessions', sessionId, { date: '2027-01-12' });
    await syncDevices(phone, tablet);
    await editRecord(tablet.database, 'sessions', sessionId, { effort: 5 });
    await syncDevices(tablet, phone);
    expect(await listRecords(phone.database, 'sessions')).toMatchObject([
      { date: '2027-01-12', effort: 5 },
    ]);
  });

  it('gets a write that became visible after a later one', async () => {
    await syncDevices(phone, tablet);
    server.clock.now -= 30_000;
    await addSession(phone.database, profileId);
    await syncDevices(phone, tablet);
    expect(await countSessions(tablet)).toBe(1);
  });

  it('reports the progress of a first download', async () => {
    server.pageSize = 2;
    for (let count = 0; count < 3; count++) {
      await addSession(phone.database, profileId);
    }
    await syncDevices(phone);
    const statuses: SyncStatus[] = [];
    tablet.runner.subscribe(() => statuses.push(tablet.runner.getStatus()));
    await syncDevices(tablet);
    expect(statuses).toContainEqual({ phase: 'downloading', completedCount: 5, totalCount: 6 });
  });

  it('resumes an interrupted download from its cursor', async () => {
    server.pageSize = 2;
    for (let count = 0; count < 6; count++) {
      server.clock.now += 10 * 60_000;
      await addSession(phone.database, profileId);
      await syncDevices(phone);
    }
    const stopAfterFourSessions = tablet.database.subscribe(async () => {
      if ((await countSessions(tablet)) === 4) {
        tablet.runner.stop();
      }
    });
    await startSync(tablet);
    stopAfterFourSessions();

    const listRequest = jest.spyOn(tablet.backend.records, 'listRecords');
    await syncDevices(tablet);
    const query = listRequest.mock.calls.find(([{ type }]) => type === 'sessions')![0];
    expect(server.listDocuments(query)).toHaveLength(3);
    expect(await countSessions(tablet)).toBe(6);
  });
});

describe('failures', () => {
  it('keeps changes pending while offline, and uploads them on reconnection', async () => {
    phone.backend.isOnline = false;
    expect(await startSync(phone)).toEqual({ phase: 'unreachable' });
    expect(await readSyncCounts(phone)).toMatchObject({ pendingCount: 3, failedCount: 0 });

    phone.backend.isOnline = true;
    phone.runner.reconnect();
    await waitForPhase(phone, 'idle');
    expect(await readSyncCounts(phone)).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });

  it('retries by itself after a failure', async () => {
    phone.backend.beforeResponse = jest.fn().mockRejectedValueOnce(new BackendError('unreachable'));
    await startSync(phone);
    await waitForPhase(phone, 'idle');
    expect(await readSyncCounts(phone)).toMatchObject({ pendingCount: 0 });
  });

  it('uploads a denied change after refreshing the token', async () => {
    await startSync(phone);
    server.deniedIds.add('denied');
    phone.backend.beforeResponse = (method) => {
      if (method === 'refreshToken') {
        server.deniedIds.clear();
      }
    };
    await addSession(phone.database, profileId, { id: 'denied' });
    await waitUntil(async () => (await readSyncCounts(phone)).pendingCount === 0);
    expect(server.getCollection(ALEX.uid, 'sessions').size).toBe(1);
  });

  it('marks only the denied change as failed, and uploads it on retry', async () => {
    server.deniedIds.add(await addSession(phone.database, profileId));
    await syncDevices(phone);
    expect(await readSyncCounts(phone)).toMatchObject({ pendingCount: 0, failedCount: 1 });

    server.deniedIds.clear();
    await syncDevices(phone, tablet);
    expect(await countSessions(tablet)).toBe(1);
  });

  it('signs out and keeps the log when the account is deleted on another device', async () => {
    await startSync(phone);
    await tablet.backend.accounts.deleteAccount();
    await waitForPhase(phone, 'signed-out');
    expect(await phone.database.read((reader) => getLocalValue(reader, ACCOUNT))).toBeNull();
    expect(await listRecords(phone.database, 'profiles')).toHaveLength(1);
  });
});

describe('unreadable records', () => {
  const stamp = { updatedAt: 1, updatedBy: 'other', deleted: false };
  const newerDocument = { ...stamp, schemaVersion: SCHEMA_VERSION + 1, content: { id: 'odd' } };

  it.each([
    ['a newer format', newerDocument],
    ['invalid content', { ...newerDocument, schemaVersion: SCHEMA_VERSION }],
    ['no fields', {}],
  ])('sets aside a record with %s, and applies the rest', async (_name, data) => {
    server.putDocument(ALEX.uid, 'sessions', 'odd', data);
    await addSession(phone.database, profileId);
    await syncDevices(phone, tablet);
    expect(await countSessions(tablet)).toBe(1);
    expect(await readSyncCounts(tablet)).toMatchObject({ unreadableCount: 1 });
  });

  it('never overwrites one', async () => {
    server.putDocument(ALEX.uid, 'sessions', 'odd', newerDocument);
    await syncDevices(phone);
    await addSession(phone.database, profileId, { id: 'odd' });
    await syncDevices(phone);
    expect(server.getCollection(ALEX.uid, 'sessions').get('odd')?.data).toBe(newerDocument);
  });

  it('applies one that an upgrade has made readable', async () => {
    const content = { id: 'wrist-lock', name: 'Wrist lock', category: 'submission' };
    const data = { ...stamp, schemaVersion: SCHEMA_VERSION, content };
    const row = { recordType: 'customTechniques', recordId: content.id, data } as const;
    await phone.database.write((writer) => insertRows(writer, unreadableRecords, [row], 'replace'));
    await syncDevices(phone);
    expect(await listRecords(phone.database, 'customTechniques')).toEqual([content]);
    expect(await readSyncCounts(phone)).toMatchObject({ unreadableCount: 0 });
  });
});

describe('subscription', () => {
  it('uploads nothing for an account without Pro', async () => {
    server.setEntitlement(ALEX.uid, FREE_ENTITLEMENT);
    expect(await startSync(phone)).toEqual({ phase: 'paused' });
    expect(server.getCollection(ALEX.uid, 'profiles').size).toBe(0);
  });

  it('has the server verify a purchase that was made before signing in', async () => {
    server.setEntitlement(ALEX.uid, FREE_ENTITLEMENT);
    await phone.billing.purchase('month');
    await syncDevices(phone);
    expect(server.getEntitlement(ALEX.uid)).toMatchObject({ tier: 'pro', period: 'month' });
  });

  it('unlocks a new device with the entitlement of the account', async () => {
    await syncDevices(tablet);
    expect(await tablet.database.read(getEntitlement)).toEqual(PRO_ENTITLEMENT);
  });

  it('keeps changes pending through a lapse, and uploads them on renewal', async () => {
    await startSync(phone);
    // Only the server's clock passes the expiry, so the device learns of it from a denied write.
    server.clock.now = PRO_ENTITLEMENT.expiresAt!;
    await addSession(phone.database, profileId);
    await waitForPhase(phone, 'paused');
    expect(await readSyncCounts(phone)).toMatchObject({ pendingCount: 1, failedCount: 0 });

    server.setEntitlement(ALEX.uid, { ...PRO_ENTITLEMENT, expiresAt: server.clock.now + 1 });
    await waitForPhase(phone, 'idle');
    expect(server.getCollection(ALEX.uid, 'sessions').size).toBe(1);
  });

  it('stops downloading after a lapse', async () => {
    await syncDevices(phone, tablet);
    await addSession(phone.database, profileId);
    await syncDevices(phone);
    expireSubscription();
    await startSync(tablet);
    expect(await countSessions(tablet)).toBe(0);
  });

  it('still gives an empty device the log after a lapse', async () => {
    await addSession(phone.database, profileId);
    await syncDevices(phone);
    expireSubscription();
    expect(await startSync(tablet)).toEqual({ phase: 'paused' });
    expect(await countSessions(tablet)).toBe(1);
  });
});
