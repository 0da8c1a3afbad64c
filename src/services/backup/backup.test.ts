import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { Database } from '@/db/database';
import { deleteRecords, getRecord, saveRecord, saveRecords } from '@/db/records';
import { getProfileState, listPromotions } from '@/db/repositories/profiles';
import { outbox } from '@/db/schema/changes';
import { createByteSource } from '@/domain/bytes';
import { ignoreProgress } from '@/domain/task-progress';
import {
  createBackupBytes,
  createMemoryMedia,
  listAllVersions,
  restoreBytes,
} from '@test/data-files';
import { sessionsArbitrary, textArbitrary } from '@test/record-arbitraries';
import {
  addPartner,
  addProfile,
  addSession,
  createTestDatabase,
  grantPro,
  TEST_NOW,
  type TestDatabase,
} from '@test/test-database';

import { openBackup } from './open-backup';
import { previewRestore } from './preview-restore';
import { writeBackup } from './write-backup';

/** The signatures of a data descriptor and a local header, which any video can contain. */
const ZIP_SIGNATURES = Buffer.from('PK\x07\x08PK\x03\x04', 'latin1');

let source: TestDatabase;
let target: TestDatabase;
let profileId: string;

beforeEach(async () => {
  source = await createTestDatabase();
  target = await createTestDatabase(TEST_NOW + 60_000);
  profileId = await addProfile(source.database);
});

/** Adds one record of each type that a profile and its sessions do not bring along. */
async function addOtherRecords(database: Database, text: string): Promise<void> {
  await grantPro(database);
  const partnerId = await addPartner(database);
  await addSession(database, profileId, {
    tags: [{ techniqueKey: 'custom', role: 'drilled', occurrenceCount: 1 }],
    pendingRounds: [{ partnerId, partnerBelt: 'blue', tapsGiven: 2, tapsReceived: 1 }],
  });
  const common = {
    id: 'record',
    profileId,
    date: '2026-05-01',
    name: 'Name',
    title: 'Title',
    createdAt: 1,
    techniqueKey: 'custom',
  };
  const scores = {
    pointsFor: 2,
    pointsAgainst: 0,
    advantagesFor: 1,
    advantagesAgainst: 0,
    penaltiesFor: 0,
    penaltiesAgainst: 0,
  };
  const fieldsByType = {
    customTechniques: { id: 'custom', category: 'sweep' },
    notes: { body: text, tags: ['guard'], photoKeys: ['photo.jpg'], isConflictedCopy: true },
    tournaments: {},
    matches: { ...scores, tournamentId: 'record', opponent: 'Leo', result: 'win', method: '' },
    injuries: {
      region: 'neck',
      severity: 2,
      startDate: '2026-05-01',
      healDays: 9,
      status: 'active',
      healedDate: null,
      checkIns: [{ date: '2026-05-02', severity: 1 }],
    },
    gamePlans: {
      nodes: [{ id: 'a', label: 'Pull', techniqueKey: null, x: 0.1, y: -2 }],
      edges: [],
    },
    videoLinks: { kind: 'clip', url: '', mediaKey: 'clip.mp4' },
    issues: { text: 'Posture', status: 'open' },
  };
  await database.write(async (transaction) => {
    for (const [type, fields] of Object.entries(fieldsByType)) {
      await saveRecord(transaction, type, { ...common, ...fields });
    }
  });
}

const readSession = (database: Database, id: string) =>
  database.read((reader) => getRecord(reader, 'sessions', id));

async function editNotes(database: Database, id: string, notes: string): Promise<void> {
  const session = await readSession(database, id);
  await database.write((transaction) => saveRecord(transaction, 'sessions', { ...session, notes }));
}

it('gives back every record, tombstone and media file, without Pro', async () => {
  const mediaArbitrary = fc
    .uint8Array()
    .map((bytes) => Buffer.concat([bytes, ZIP_SIGNATURES, bytes]));
  const property = fc.asyncProperty(
    sessionsArbitrary,
    textArbitrary,
    mediaArbitrary,
    async (sessionFields, text, clip) => {
      const [{ database }, restored] = [await createTestDatabase(), await createTestDatabase()];
      profileId = await addProfile(database);
      await addOtherRecords(database, text);
      await database.write(async (transaction) => {
        await saveRecords(
          transaction,
          'sessions',
          sessionFields.map((fields) => ({ ...fields, profileId })),
        );
        await deleteRecords(transaction, 'sessions', [sessionFields[0].id]);
      });
      const media = createMemoryMedia({
        'clip.mp4': clip,
        'photo.jpg': Buffer.alloc(300_000, clip),
      });
      const restoredMedia = createMemoryMedia();

      await restoreBytes(restored.database, await createBackupBytes(database, media), {
        media: restoredMedia,
      });

      const versionsByType = await listAllVersions(database);
      expect(Object.values(versionsByType)).not.toContainEqual([]);
      expect(await listAllVersions(restored.database)).toEqual(versionsByType);
      expect(
        [...media.files].every(([key, bytes]) => restoredMedia.files.get(key)?.equals(bytes)),
      ).toBe(true);
    },
  );
  await fc.assert(property, { seed: 9, numRuns: 30 });
});

it('queues restored records for sync', async () => {
  const id = await addSession(source.database, profileId);
  await restoreBytes(target.database, await createBackupBytes(source.database));
  const entries = await target.database.read(({ orm }) => orm.select().from(outbox));
  expect(entries).toContainEqual(expect.objectContaining({ recordId: id, status: 'pending' }));
});

it('refuses more than 4,000 MB of media before it writes', async () => {
  const write = jest.fn();
  const mediaFiles = [{ key: 'clip.mp4', source: { size: 4e9 + 1, read: jest.fn() } }];
  const options = {
    database: source.database,
    mediaFiles,
    now: TEST_NOW,
    reportProgress: ignoreProgress,
  };
  await expect(writeBackup(write, options)).rejects.toThrow('up to 4,000 MB');
  expect(write).not.toHaveBeenCalled();
});

describe('onto a device that has the same session', () => {
  let sessionId: string;

  beforeEach(async () => {
    sessionId = await addSession(source.database, profileId, { notes: 'First' });
    await restoreBytes(target.database, await createBackupBytes(source.database));
  });

  const restoreAgain = async (overrides = {}) =>
    restoreBytes(target.database, await createBackupBytes(source.database), overrides);
  const deleteSession = (database: Database) =>
    database.write((transaction) => deleteRecords(transaction, 'sessions', [sessionId]));

  it('takes the backup’s version when it is newer', async () => {
    await editNotes(source.database, sessionId, 'Backup');
    await restoreAgain();
    expect(await readSession(target.database, sessionId)).toMatchObject({ notes: 'Backup' });
  });

  it('keeps the device’s version when it is newer', async () => {
    await editNotes(source.database, sessionId, 'Backup');
    await editNotes(target.database, sessionId, 'Device');
    await restoreAgain();
    expect(await readSession(target.database, sessionId)).toMatchObject({ notes: 'Device' });
  });

  it('keeps a later deletion', async () => {
    await deleteSession(target.database);
    await restoreAgain();
    expect(await readSession(target.database, sessionId)).toBeNull();
  });

  it('reverses a later deletion on request', async () => {
    await deleteSession(target.database);
    await restoreAgain({ shouldUndelete: true });
    expect(await readSession(target.database, sessionId)).toMatchObject({ notes: 'First' });
  });

  it('previews additions and removals', async () => {
    await deleteSession(source.database);
    await addPartner(source.database);
    const backup = await openBackup(createByteSource(await createBackupBytes(source.database)));
    const options = {
      database: target.database,
      localMediaKeys: [],
      reportProgress: ignoreProgress,
    };
    expect(await previewRestore(backup, options)).toMatchObject({
      addedCount: 1,
      updatedCount: 0,
      removedCount: 1,
    });
  });
});

describe('onto a device that went through onboarding', () => {
  const restore = async () =>
    restoreBytes(target.database, await createBackupBytes(source.database));
  const listRanks = () => target.database.read((reader) => listPromotions(reader, profileId));

  it('moves its sessions to the backup’s profile of the same name', async () => {
    const sessionId = await addSession(
      target.database,
      await addProfile(target.database, { name: 'alex' }),
    );
    await restore();
    expect((await target.database.read(getProfileState)).profiles).toMatchObject([
      { id: profileId },
    ]);
    expect(await readSession(target.database, sessionId)).toMatchObject({ profileId });
  });

  it('keeps the id of a profile that an account holds', async () => {
    const sessionId = await addSession(source.database, profileId);
    const syncedId = await addProfile(target.database);
    await restoreBytes(target.database, await createBackupBytes(source.database), {
      isLogSynced: true,
    });
    expect((await target.database.read(getProfileState)).profiles).toMatchObject([
      { id: syncedId },
    ]);
    expect(await readSession(target.database, sessionId)).toMatchObject({ profileId: syncedId });
  });

  it('drops the rank that onboarding repeated', async () => {
    await addProfile(target.database, { promotionDate: '2027-01-10' });
    await restore();
    expect(await listRanks()).toMatchObject([{ date: '2026-06-01' }]);
  });

  it('keeps a rank that is above the backup’s', async () => {
    await addProfile(target.database, { belt: 'purple', promotionDate: '2027-01-10' });
    await restore();
    expect(await listRanks()).toMatchObject([{ belt: 'blue' }, { belt: 'purple' }]);
  });

  it('keeps a profile apart that has another name and sessions of its own', async () => {
    await addSession(target.database, await addProfile(target.database, { name: 'Robin' }));
    await restore();
    expect((await target.database.read(getProfileState)).profiles).toHaveLength(2);
  });
});

describe('a changed file', () => {
  const CLIP = Buffer.from('the bytes of a clip');
  let bytes: Buffer;

  beforeEach(async () => {
    await addSession(source.database, profileId);
    bytes = await createBackupBytes(
      source.database,
      createMemoryMedia({ 'a.jpg': Buffer.from('photo'), 'b.mp4': CLIP }),
    );
  });

  function replaceText(path: string, oldText: string, newText: string): Uint8Array {
    const files = unzipSync(bytes);
    return zipSync({ ...files, [path]: strToU8(strFromU8(files[path]).replace(oldText, newText)) });
  }

  function removeFile(path: string): Uint8Array {
    const { [path]: _removed, ...files } = unzipSync(bytes);
    return zipSync(files);
  }

  function flipByte(offset: number): Uint8Array {
    return Uint8Array.from(bytes, (byte, index) => (index === offset ? ~byte : byte));
  }

  it('restores after being unpacked and compressed again', async () => {
    await restoreBytes(target.database, zipSync({ 'matside-backup': unzipSync(bytes) }));
    expect(await listAllVersions(target.database)).toEqual(await listAllVersions(source.database));
  });

  it.each([
    ['no archive', () => Buffer.from('Date,Hours'), 'not a Matside backup'],
    ['another archive', () => zipSync({ 'manifest.json': strToU8('{}') }), 'not a Matside backup'],
    ['truncated', () => bytes.subarray(0, bytes.length - 40), 'the file is incomplete'],
    [
      'of a newer format',
      () => replaceText('manifest.json', '"formatVersion":1', '"formatVersion":2'),
      'newer version',
    ],
    [
      'of a newer schema',
      () => replaceText('manifest.json', '"schemaVersion":1', '"schemaVersion":99'),
      'newer version',
    ],
    [
      'missing an entry',
      () => removeFile('records/sessions-1.json'),
      'records/sessions-1.json is missing',
    ],
    [
      'invalid in one record',
      () => replaceText('records/sessions-1.json', '"effort":3', '"effort":9'),
      'a record in records/sessions-1.json',
    ],
    ['corrupt in a clip', () => flipByte(bytes.indexOf(CLIP)), 'media/b.mp4 is corrupt'],
    [
      'naming a path outside the media directory',
      () => replaceText('manifest.json', 'a.jpg', '../a.jpg'),
      'manifest.json cannot be read',
    ],
  ])('is refused, and changes nothing, when it is %s', async (_name, createFile, message) => {
    const media = createMemoryMedia();
    await expect(restoreBytes(target.database, createFile(), { media })).rejects.toThrow(message);
    expect(Object.values(await listAllVersions(target.database)).flat()).toEqual([]);
    expect(media.files.size).toBe(0);
  });

  it('is refused with a cause, or restores exactly, whichever byte is wrong', async () => {
    const expected = await listAllVersions(source.database);
    const property = fc.asyncProperty(fc.nat(bytes.length - 1), async (offset) => {
      const { database } = await createTestDatabase();
      const outcome = await restoreBytes(database, flipByte(offset)).then(
        () => listAllVersions(database),
        (error: Error) => error.name,
      );
      expect([expected, 'UserError']).toContainEqual(outcome);
    });
    await fc.assert(property, { seed: 3, numRuns: 200 });
  });
});
