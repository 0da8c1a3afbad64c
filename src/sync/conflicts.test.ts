import { deleteRecords, restoreRecords, saveRecord } from '@/db/records';
import type { Note } from '@/domain/records/note';
import { BackendError } from '@/services/backend';
import type { FakeConnection } from '@test/fake-backend';
import {
  ALEX,
  createFakeDevice,
  createProServer,
  dumpLog,
  editRecord,
  listRecords,
  startSync,
  stopRunners,
  type SyncDevice,
  syncDevices,
} from '@test/sync-devices';
import { addProfile, addSession, TEST_NOW } from '@test/test-database';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

let server: ReturnType<typeof createProServer>;
let phone: SyncDevice<FakeConnection>;
let tablet: SyncDevice<FakeConnection>;
let profileId: string;
let sessionId: string;

beforeEach(async () => {
  server = createProServer();
  phone = await createFakeDevice(server);
  tablet = await createFakeDevice(server);
  profileId = await addProfile(phone.database);
  sessionId = await addSession(phone.database, profileId, { notes: 'Guard', effort: 3 });
  await syncDevices(phone, tablet);
  phone.clock.now = TEST_NOW + 10 * MINUTE_MS;
  tablet.clock.now = TEST_NOW + 15 * MINUTE_MS;
});
afterEach(stopRunners);

function editSession(device: SyncDevice, changes: { notes?: string; effort?: number }) {
  return editRecord(device.database, 'sessions', sessionId, changes);
}

function deleteSession({ database }: SyncDevice): Promise<void> {
  return database.write((transaction) => deleteRecords(transaction, 'sessions', [sessionId]));
}

function addRound({ database }: SyncDevice, id: string): Promise<void> {
  const result = { partnerId: 'sam', partnerBelt: 'blue', tapsGiven: 1, tapsReceived: 0 } as const;
  return database.write((transaction) =>
    saveRecord(transaction, 'rounds', { ...result, id, sessionId, order: 0 }),
  );
}

async function syncWithLostWriteResponse(device: SyncDevice<FakeConnection>): Promise<void> {
  device.backend.beforeResponse = (method) => {
    if (method === 'writeRecords') {
      throw new BackendError('unreachable');
    }
  };
  await startSync(device);
  device.runner.stop();
  device.backend.beforeResponse = () => undefined;
}

describe.each(['earlier', 'later'])(
  'when the device with the %s edit reconnects first',
  (order) => {
    async function reconnect(): Promise<void> {
      const [first, second] = order === 'earlier' ? [phone, tablet] : [tablet, phone];
      await syncDevices(first, second, first);
      expect(await dumpLog(phone.database)).toEqual(await dumpLog(tablet.database));
    }

    it('keeps the later session, both rounds, and the earlier notes as a conflicted copy', async () => {
      await editSession(phone, { notes: 'Knee slice' });
      await addRound(phone, 'first');
      await editSession(tablet, { effort: 5 });
      await addRound(tablet, 'second');
      await reconnect();

      const { database } = phone;
      expect(await listRecords(database, 'sessions')).toMatchObject([
        { notes: 'Guard', effort: 5 },
      ]);
      expect(await listRecords(database, 'rounds')).toMatchObject([
        { id: 'first' },
        { id: 'second' },
      ]);
      expect(await listRecords(database, 'notes')).toMatchObject([
        { profileId, body: 'Knee slice', isConflictedCopy: true },
      ]);
    });

    it('makes no copy when the loser typed nothing', async () => {
      await editSession(phone, { effort: 5 });
      await editSession(tablet, { notes: 'Knee slice' });
      await reconnect();
      expect(await listRecords(phone.database, 'notes')).toEqual([]);
    });

    it('keeps typed text that loses to a deletion', async () => {
      await editSession(phone, { notes: 'Knee slice' });
      await deleteSession(tablet);
      await reconnect();
      expect(await listRecords(phone.database, 'sessions')).toEqual([]);
      expect(await listRecords(phone.database, 'notes')).toMatchObject([{ body: 'Knee slice' }]);
    });

    it('keeps an edit that is later than a deletion', async () => {
      await deleteSession(phone);
      await editSession(tablet, { effort: 5 });
      await reconnect();
      expect(await listRecords(phone.database, 'sessions')).toMatchObject([{ effort: 5 }]);
    });

    it('resolves equal times by device id', async () => {
      tablet.clock.now = phone.clock.now;
      await editSession(phone, { effort: 1 });
      await editSession(tablet, { effort: 5 });
      await reconnect();

      const [phoneId, tabletId] = await Promise.all(
        [phone, tablet].map(({ database }) => database.write(async ({ deviceId }) => deviceId)),
      );
      const effort = phoneId! > tabletId! ? 1 : 5;
      expect(await listRecords(phone.database, 'sessions')).toMatchObject([{ effort }]);
    });

    it('keeps the body and the new photos of a losing note', async () => {
      const note: Note = {
        id: 'note',
        profileId,
        date: '2027-01-10',
        title: 'Passing',
        body: '',
        tags: [],
        techniqueKey: null,
        photoKeys: ['old.jpg'],
        isConflictedCopy: false,
      };
      await phone.database.write((transaction) => saveRecord(transaction, 'notes', note));
      await syncDevices(phone, tablet);
      const photoKeys = ['old.jpg', 'new.jpg'];
      await editRecord(phone.database, 'notes', 'note', { body: 'Underhook', photoKeys });
      await editRecord(tablet.database, 'notes', 'note', { body: 'Crossface' });
      await reconnect();

      expect(await listRecords(phone.database, 'notes')).toMatchObject([
        { title: 'Passing', body: 'Underhook', photoKeys: ['new.jpg'], isConflictedCopy: true },
        { id: 'note', body: 'Crossface' },
      ]);
    });
  },
);

it('makes no copy of text that the later device saw and replaced', async () => {
  await editSession(phone, { notes: 'Knee slice' });
  await syncDevices(phone, tablet);
  await editSession(tablet, { notes: 'Leg drag' });
  await syncDevices(tablet, phone);
  expect(await listRecords(phone.database, 'notes')).toEqual([]);
});

it('makes no copy of its own upload whose response was lost', async () => {
  await editSession(phone, { notes: 'Knee slice' });
  await syncWithLostWriteResponse(phone);
  await editSession(phone, { notes: 'Leg drag' });
  await syncDevices(phone, tablet);
  expect(await listRecords(tablet.database, 'sessions')).toMatchObject([{ notes: 'Leg drag' }]);
  expect(await listRecords(tablet.database, 'notes')).toEqual([]);
});

it('uploads an edit that is made during a push', async () => {
  await editSession(phone, { effort: 4 });
  phone.backend.beforeResponse = async (method) => {
    if (method === 'writeRecords') {
      await editSession(phone, { effort: 5 });
    }
  };
  await syncDevices(phone, tablet);
  expect(await listRecords(tablet.database, 'sessions')).toMatchObject([{ effort: 5 }]);
});

it('uploads from a device whose clock is a year ahead, and lets a later edit win', async () => {
  phone.clock.now += YEAR_MS;
  await editSession(phone, { effort: 1 });
  await syncDevices(phone);

  server.clock.now += MINUTE_MS;
  tablet.clock.now = server.clock.now;
  await editSession(tablet, { effort: 5 });
  await syncDevices(tablet, phone);
  expect(await listRecords(phone.database, 'sessions')).toMatchObject([{ effort: 5 }]);
});

it('uploads from a device whose clock is a year behind', async () => {
  tablet.clock.now -= YEAR_MS;
  await editSession(tablet, { effort: 5 });
  await syncDevices(tablet, phone);
  expect(await listRecords(phone.database, 'sessions')).toMatchObject([{ effort: 5 }]);
});

it('uploads a tombstone without content', async () => {
  await deleteSession(phone);
  await syncDevices(phone);
  const document = server.getCollection(ALEX.uid, 'sessions').get(sessionId);
  expect(document?.data).toMatchObject({ deleted: true, content: null });
});

it('undoes a deletion that was clamped and uploaded', async () => {
  phone.clock.now = server.clock.now + MINUTE_MS;
  await deleteSession(phone);
  await syncDevices(phone, tablet);
  await phone.database.write((transaction) => restoreRecords(transaction, 'sessions', [sessionId]));
  await syncDevices(phone, tablet);
  expect(await listRecords(tablet.database, 'sessions')).toMatchObject([{ notes: 'Guard' }]);
});
