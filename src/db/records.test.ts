import {
  addPartner,
  addProfile,
  addSession,
  createTestDatabase,
  grantPro,
  TEST_NOW,
} from '@test/test-database';

import { getRecordVersions } from './record-versions';
import { deleteRecords, getRecord, restoreRecords, saveRecord } from './records';
import { outbox } from './schema/changes';

const PARTNER = { id: 'sam', name: 'Sam', belt: 'blue', stripes: 2, scannedCode: null };
const INJURY = {
  id: 'knee',
  profileId: 'alex',
  region: 'left-knee',
  severity: 3,
  startDate: '2027-01-01',
  healDays: 14,
  status: 'active',
  healedDate: null,
  checkIns: [{ date: '2027-01-02', severity: 2 }],
};
const NOTE = {
  id: 'note',
  profileId: 'alex',
  date: '2027-01-01',
  title: '',
  body: '',
  tags: [],
  techniqueKey: null,
  photoKeys: [],
  isConflictedCopy: false,
};

let database, connection, clock;

beforeEach(async () => {
  ({ database, connection, clock } = await createTestDatabase());
});

function writeRecord(type, record) {
  return database.write((transaction) => saveRecord(transaction, type, record));
}

function readRecord(type, id) {
  return database.read((reader) => getRecord(reader, type, id));
}

async function readPartnerVersion() {
  const versions = await database.read((reader) => getRecordVersions(reader, 'partners', ['sam']));
  return versions.get('sam');
}

describe('saveRecord', () => {
  it.each(['"); drop table notes; --', '[1, 2]', '007', 'null', 'line\r\nbreak 🥋 \\ é'])(
    'stores the text %j unchanged',
    async (body) => {
      await writeRecord('notes', { ...NOTE, body });
      expect(await readRecord('notes', 'note')).toEqual({ ...NOTE, body });
    },
  );

  it('rejects an invalid record', async () => {
    await expect(writeRecord('partners', { ...PARTNER, stripes: 5 })).rejects.toThrow();
    expect(await readRecord('partners', 'sam')).toBeNull();
  });

  it('advances updatedAt when the clock goes backwards', async () => {
    await writeRecord('partners', PARTNER);
    clock.now -= 60_000;
    await writeRecord('partners', { ...PARTNER, stripes: 3 });
    expect((await readPartnerVersion()).updatedAt).toBe(TEST_NOW + 1);
  });

  it('keeps updatedAt when the content is unchanged', async () => {
    await writeRecord('partners', PARTNER);
    clock.now += 60_000;
    await writeRecord('partners', PARTNER);
    expect((await readPartnerVersion()).updatedAt).toBe(TEST_NOW);
  });

  it('keeps the version that the first unsent edit started from in the outbox', async () => {
    await writeRecord('partners', PARTNER);
    await database.write(({ orm }) => orm.delete(outbox));
    await writeRecord('partners', { ...PARTNER, stripes: 3 });
    await writeRecord('partners', { ...PARTNER, stripes: 4 });
    const entries = await database.read(({ orm }) => orm.select().from(outbox));
    expect(entries).toMatchObject([{ recordId: 'sam', base: { content: PARTNER } }]);
  });
});

describe('deleteRecords', () => {
  beforeEach(async () => {
    await writeRecord('partners', PARTNER);
    await database.write((transaction) => deleteRecords(transaction, 'partners', ['sam']));
  });

  it('leaves a newer tombstone', async () => {
    expect(await readPartnerVersion()).toMatchObject({ content: null, updatedAt: TEST_NOW + 1 });
  });

  it('is reversed by restoreRecords', async () => {
    await database.write((transaction) => restoreRecords(transaction, 'partners', ['sam']));
    expect(await readPartnerVersion()).toMatchObject({ content: PARTNER, updatedAt: TEST_NOW + 2 });
  });
});

describe('Pro records', () => {
  beforeEach(async () => {
    await grantPro(database, TEST_NOW + 1000);
    await writeRecord('injuries', INJURY);
    clock.now = TEST_NOW + 1000;
  });

  it('refuses an edit from expiresAt on', async () => {
    await expect(writeRecord('injuries', { ...INJURY, severity: 1 })).rejects.toThrow(
      'Matside Pro',
    );
  });

  it('allows marking an injury healed after expiry', async () => {
    await writeRecord('injuries', { ...INJURY, status: 'healed', healedDate: '2027-01-10' });
    expect((await readRecord('injuries', 'knee')).status).toBe('healed');
  });

  it('allows deleting after expiry', async () => {
    await database.write((transaction) => deleteRecords(transaction, 'injuries', ['knee']));
    expect(await readRecord('injuries', 'knee')).toBeNull();
  });

  it('refuses a new notebook photo after expiry', async () => {
    await expect(writeRecord('notes', { ...NOTE, photoKeys: ['a.jpg'] })).rejects.toThrow(
      'Matside Pro',
    );
  });
});

describe('transactions', () => {
  it('rolls back every write of a failed transaction', async () => {
    const write = database.write(async (transaction) => {
      await saveRecord(transaction, 'partners', PARTNER);
      throw new Error('injected failure');
    });
    await expect(write).rejects.toThrow('injected failure');
    expect(await readPartnerVersion()).toBeUndefined();
  });

  it('hides uncommitted rows from a concurrent read', async () => {
    let concurrentRead;
    const write = database.write(async (transaction) => {
      await saveRecord(transaction, 'partners', PARTNER);
      concurrentRead = readRecord('partners', 'sam');
      await new Promise((resolve) => setTimeout(resolve, 10));
      throw new Error('injected failure');
    });
    await expect(write).rejects.toThrow('injected failure');
    expect(await concurrentRead).toBeNull();
  });

  it('keeps the stored data and accepts writes again after a full disk', async () => {
    const profileId = await addProfile(database);
    await connection.query('PRAGMA max_page_count = 1', []);
    await expect(
      addSession(database, profileId, { id: 'long', notes: 'x'.repeat(20_000) }),
    ).rejects.toThrow();
    await connection.query('PRAGMA max_page_count = 100000', []);
    await addPartner(database, PARTNER);

    expect(await readRecord('sessions', 'long')).toBeNull();
    expect(await readRecord('profiles', profileId)).toMatchObject({ name: 'Alex' });
    expect(await readRecord('partners', 'sam')).toEqual(PARTNER);
  });
});
