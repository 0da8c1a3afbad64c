import { randomUUID } from 'node:crypto';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type Database, openDatabase } from '@/db/database';
import { createRange } from '@/domain/collections';
import { addLocalDays } from '@/domain/local-date';
import { ignoreProgress, type ReportProgress } from '@/domain/task-progress';
import { describeWriteError } from '@/domain/user-error';
import {
  createBackupBytes,
  createMemoryMedia,
  importCsv,
  listAllVersions,
  restoreBytes,
} from '@test/data-files';
import { openNodeConnection } from '@test/node-sqlite';
import { addProfile, addSession, createTestDatabase, TEST_NOW } from '@test/test-database';

const SPREADSHEET = [
  'Date',
  ...createRange(0, 1199).map((index) => addLocalDays('2020-01-01', index)),
].join('\n');
const FILE_NAME = 'log.db';

let directory: string;
let backupBytes: Buffer;

async function openLog(name: string) {
  const connection = openNodeConnection(path.join(directory, name, FILE_NAME));
  const database = await openDatabase({ connection, getNow: () => TEST_NOW, createId: randomUUID });
  return { connection, database };
}

/** Returns a log on disk with one session, and its versions. */
async function createLog() {
  mkdirSync(path.join(directory, 'live'));
  const { connection, database } = await openLog('live');
  const profileId = await addProfile(database);
  await addSession(database, profileId);
  return { connection, database, profileId, versions: await listAllVersions(database) };
}

beforeAll(async () => {
  const { database } = await createTestDatabase();
  await importCsv(database, SPREADSHEET, { profileId: await addProfile(database) });
  backupBytes = await createBackupBytes(
    database,
    createMemoryMedia({ 'photo.jpg': Buffer.from('photo') }),
  );
});

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'matside-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

type Operation = (
  database: Database,
  profileId: string,
  reportProgress?: ReportProgress,
) => Promise<unknown>;

describe.each<[string, Operation]>([
  [
    'a restore',
    (database, _profileId, reportProgress = ignoreProgress) =>
      restoreBytes(database, backupBytes, { reportProgress }),
  ],
  [
    'an import',
    (database, profileId, reportProgress) =>
      importCsv(database, SPREADSHEET, { profileId, reportProgress }),
  ],
])('%s', (_name, run) => {
  it('changes nothing when the app is killed just before it commits', async () => {
    const { connection, database, profileId, versions } = await createLog();
    const originalBytes = readFileSync(path.join(directory, 'live', FILE_NAME));
    // A small cache makes SQLite write uncommitted pages to the file, as a large log does.
    await connection.execute('PRAGMA cache_size = 10');

    // A copy of the database and its journal is what a kill at that moment leaves on disk.
    await run(database, profileId, async () => {
      cpSync(path.join(directory, 'live'), path.join(directory, 'killed'), { recursive: true });
    });

    expect(readFileSync(path.join(directory, 'killed', FILE_NAME)).equals(originalBytes)).toBe(
      false,
    );
    expect(await listAllVersions((await openLog('killed')).database)).toEqual(versions);
  });

  it('changes nothing, and names the cause, when the disk fills up', async () => {
    const { connection, database, profileId, versions } = await createLog();
    const [[pageCount]] = await connection.query('PRAGMA page_count', []);
    await connection.query(`PRAGMA max_page_count = ${Number(pageCount) + 100}`, []);

    expect(await run(database, profileId).catch(describeWriteError)).toContain('out of storage');
    expect(await listAllVersions(database)).toEqual(versions);
  });

  it('changes nothing when it is cancelled near the end', async () => {
    const { database, profileId, versions } = await createLog();
    const cancelNearEnd: ReportProgress = async (fraction) => {
      if (fraction > 0.9) {
        throw new Error('Cancelled');
      }
    };

    await expect(run(database, profileId, cancelNearEnd)).rejects.toThrow('Cancelled');
    expect(await listAllVersions(database)).toEqual(versions);
  });
});

it('removes the media that a failed restore added, and no other', async () => {
  const { connection, database } = await createLog();
  await connection.query('PRAGMA max_page_count = 1', []);
  const media = createMemoryMedia({ 'own.jpg': Buffer.from('own') });

  await expect(restoreBytes(database, backupBytes, { media })).rejects.toThrow();
  expect([...media.files.keys()]).toEqual(['own.jpg']);
});
