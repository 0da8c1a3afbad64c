import { loadDraftStore } from '@/db/draft-store';
import { deleteRecords, restoreRecords } from '@/db/records';
import { listPendingCheckIns } from '@/db/repositories/check-ins';
import { getSessionDetail } from '@/db/repositories/sessions';
import type { ClubClass } from '@/domain/club-class';
import type { Session } from '@/domain/records/session';
import { getSessionDraftKey } from '@/domain/session-form';
import { BackendError } from '@/services/backend';
import { createClubClass } from '@test/club-class';
import {
  createFakeDevice,
  createProServer,
  editRecord,
  listRecords,
  stopRunners,
  syncDevices,
} from '@test/sync-devices';
import { addProfile, addSession, createTestDatabase } from '@test/test-database';

import { type CheckInStores, lookUpQueuedCheckIns, submitCheckIn } from './check-in-queue';

const CLASS = createClubClass({ startsAt: Date.parse('2027-01-08T18:30:00Z') });
const ONLINE_SCAN = { code: CLASS.id, clubClass: CLASS };
const OFFLINE_SCAN = { code: CLASS.id, clubClass: null };

let device;
let stores: CheckInStores;
let profileId: string;

beforeEach(async () => {
  device = await createTestDatabase(new Date(2027, 0, 8, 18, 23).getTime());
  stores = { database: device.database, drafts: await loadDraftStore(device.database) };
  profileId = await addProfile(device.database);
});

afterEach(stopRunners);

function listSessions(): Promise<Session[]> {
  return listRecords(device.database, 'sessions');
}

function editSession(sessionId: string, changes: Partial<Session>): Promise<void> {
  return editRecord(stores.database, 'sessions', sessionId, changes);
}

function reconnect(clubClass: ClubClass | null, editedSessionId?: string): Promise<void> {
  return lookUpQueuedCheckIns(stores, {
    getClass: async () => clubClass,
    isBeingEdited: (sessionId) => sessionId === editedSessionId,
  });
}

async function listStatuses(): Promise<string[]> {
  return (await stores.database.read(listPendingCheckIns)).map(({ lookup }) => lookup.status);
}

describe('online', () => {
  it('creates a session with the class’s schedule, notes and techniques', async () => {
    const [sessionId] = await submitCheckIn(stores, [profileId], ONLINE_SCAN);
    expect(await stores.database.read((reader) => getSessionDetail(reader, sessionId))).toEqual({
      session: expect.objectContaining({
        date: '2027-01-08',
        startMinute: 18 * 60 + 30,
        durationMin: 90,
        kind: 'nogi',
        notes: CLASS.instructorNotes,
        source: 'checkin',
        clubClassId: CLASS.id,
      }),
      tags: CLASS.techniqueKeys.map((techniqueKey) =>
        expect.objectContaining({ techniqueKey, role: 'drilled' }),
      ),
      rounds: [],
    });
  });

  it('keeps the user’s edits on a second scan', async () => {
    const [sessionId] = await submitCheckIn(stores, [profileId], ONLINE_SCAN);
    await editSession(sessionId, { notes: 'Mine', durationMin: 45 });
    await submitCheckIn(stores, [profileId], ONLINE_SCAN);
    expect(await listSessions()).toMatchObject([{ notes: 'Mine', durationMin: 45 }]);
  });

  it('restores a deleted session on a second scan', async () => {
    const [sessionId] = await submitCheckIn(stores, [profileId], ONLINE_SCAN);
    await editSession(sessionId, { effort: 5 });
    await stores.database.write((transaction) =>
      deleteRecords(transaction, 'sessions', [sessionId]),
    );
    await submitCheckIn(stores, [profileId], ONLINE_SCAN);
    expect(await listSessions()).toMatchObject([{ id: sessionId, effort: 5 }]);
  });

  it('reuses a session of the class that has another id', async () => {
    const sessionId = await addSession(stores.database, profileId, { clubClassId: CLASS.id });
    expect(await submitCheckIn(stores, [profileId], ONLINE_SCAN)).toEqual([sessionId]);
  });

  it('gives one session when two devices scan before they sync', async () => {
    const server = createProServer();
    const devices = [await createFakeDevice(server), await createFakeDevice(server)];
    const sharedProfileId = await addProfile(devices[0].database);
    await syncDevices(...devices);

    for (const { database } of devices) {
      const drafts = await loadDraftStore(database);
      await submitCheckIn({ database, drafts }, [sharedProfileId], ONLINE_SCAN);
    }
    await syncDevices(...devices);

    expect(await listRecords(devices[1].database, 'sessions')).toHaveLength(1);
  });
});

describe('offline', () => {
  it('creates the session at once from the scan time', async () => {
    await submitCheckIn(stores, [profileId], OFFLINE_SCAN);
    expect(await listSessions()).toMatchObject([{ date: '2027-01-08', startMinute: 18 * 60 + 20 }]);
  });

  it('gives three profiles that scan twice one filled session each, and keeps an edit', async () => {
    const profileIds = [profileId];
    for (const name of ['Mia', 'Leo']) {
      profileIds.push(await addProfile(stores.database, { name, isChild: true }));
    }
    const [parentSessionId] = await submitCheckIn(stores, profileIds, OFFLINE_SCAN);
    await submitCheckIn(stores, profileIds, OFFLINE_SCAN);
    await editSession(parentSessionId, { effort: 5 });

    device.clock.now = new Date(2027, 0, 10, 9, 0).getTime();
    await reconnect(CLASS);

    const sessions = await listSessions();
    const filled = { date: '2027-01-08', notes: CLASS.instructorNotes };
    expect(sessions).toMatchObject([filled, filled, filled]);
    expect(sessions.find(({ id }) => id === parentSessionId).effort).toBe(5);
  });

  it('completes a queued check-in on a scan that is online', async () => {
    await submitCheckIn(stores, [profileId], OFFLINE_SCAN);
    await submitCheckIn(stores, [profileId], ONLINE_SCAN);
    expect(await listSessions()).toMatchObject([{ notes: CLASS.instructorNotes }]);
    expect(await listStatuses()).toEqual([]);
  });

  it('stays queued when the lookup fails', async () => {
    await submitCheckIn(stores, [profileId], OFFLINE_SCAN);
    const getClass = jest.fn().mockRejectedValue(new BackendError('unreachable'));
    await expect(
      lookUpQueuedCheckIns(stores, { getClass, isBeingEdited: () => false }),
    ).rejects.toThrow(BackendError);
    expect(await listStatuses()).toEqual(['queued']);
  });

  it('keeps the session of a code that proves unknown', async () => {
    await submitCheckIn(stores, [profileId], OFFLINE_SCAN);
    await reconnect(null);
    expect(await listSessions()).toHaveLength(1);
    expect(await listStatuses()).toEqual(['unknown']);
  });

  it('does not apply a class from another day unconfirmed', async () => {
    await submitCheckIn(stores, [profileId], OFFLINE_SCAN);
    await reconnect(createClubClass());
    expect(await listSessions()).toMatchObject([{ date: '2027-01-08', notes: '' }]);
    expect(await listStatuses()).toEqual(['other-day']);
  });

  it('leaves a session queued while its form is open', async () => {
    const [sessionId] = await submitCheckIn(stores, [profileId], OFFLINE_SCAN);
    await reconnect(CLASS, sessionId);
    expect(await listStatuses()).toEqual(['queued']);
  });

  it('fills in the session’s draft too', async () => {
    const [sessionId] = await submitCheckIn(stores, [profileId], OFFLINE_SCAN);
    const [session] = await listSessions();
    const draftKey = getSessionDraftKey(sessionId);
    await stores.drafts.saveDraft(draftKey, { ...session, tags: [], notes: 'Unsaved' });
    await reconnect(CLASS);
    expect(stores.drafts.getDraft(draftKey)).toMatchObject({
      kind: 'nogi',
      notes: `Unsaved\n\n${CLASS.instructorNotes}`,
    });
  });

  it('leaves a deleted session deleted, and queues it again on Undo', async () => {
    const ids = await submitCheckIn(stores, [profileId], OFFLINE_SCAN);
    await stores.database.write((transaction) => deleteRecords(transaction, 'sessions', ids));
    await reconnect(CLASS);
    expect(await listSessions()).toEqual([]);

    await stores.database.write((transaction) => restoreRecords(transaction, 'sessions', ids));
    expect(await listStatuses()).toEqual(['queued']);
  });
});
