import { randomUUID } from 'node:crypto';
import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listAllVersions } from '@test/data-files';
import { openNodeConnection } from '@test/node-sqlite';
import { addProfile, addSession, TEST_NOW } from '@test/test-database';

import { openDatabase } from './database';
import { applyMigrations } from './migrate';
import migrations from './migrations/migrations.json';

const LONG_NOTES = 'x'.repeat(20_000);
const GROWING_MIGRATION = `update sessions set notes = '${LONG_NOTES}';`;

let directory, connection, database, profileId, originalVersions;

function connectTo(name) {
  return openNodeConnection(path.join(directory, name, 'log.db'));
}

function openLog(sqliteConnection) {
  return openDatabase({
    connection: sqliteConnection,
    getNow: () => TEST_NOW,
    createId: randomUUID,
  });
}

/** Copies the database and its journal just before each commit, which is what a kill leaves. */
function copyFilesBeforeCommit() {
  const { execute } = connection;
  jest.spyOn(connection, 'execute').mockImplementation((sql) => {
    if (sql === 'COMMIT') {
      cpSync(path.join(directory, 'live'), path.join(directory, 'killed'), { recursive: true });
    }
    return execute(sql);
  });
}

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'matside-'));
  mkdirSync(path.join(directory, 'live'));
  connection = connectTo('live');
  database = await openLog(connection);
  profileId = await addProfile(database);
  await addSession(database, profileId);
  originalVersions = await listAllVersions(database);
  // A small cache makes SQLite write uncommitted pages to the file.
  await connection.execute('PRAGMA cache_size = 1');
});

afterEach(() => rmSync(directory, { recursive: true }));

describe.each([
  ['a save', () => addSession(database, profileId, { notes: LONG_NOTES })],
  ['a migration', () => applyMigrations(connection, [...migrations, GROWING_MIGRATION])],
])('%s', (_name, run) => {
  it('leaves the log whole when the app is killed before it commits', async () => {
    copyFilesBeforeCommit();
    await run();
    expect(await listAllVersions(await openLog(connectTo('killed')))).toEqual(originalVersions);
  });

  it('leaves the log whole when the disk is full', async () => {
    await connection.query('PRAGMA max_page_count = 1', []);
    await expect(run()).rejects.toBeDefined();
    expect(await listAllVersions(await openLog(connectTo('live')))).toEqual(originalVersions);
  });
});
