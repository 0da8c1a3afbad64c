import { openNodeConnection } from '@test/node-sqlite';

import { applyMigrations } from './migrate';

const FIRST_MIGRATION = "create table items (name text); insert into items values ('kept');";
const SECOND_MIGRATION = 'alter table items add column size integer;';

let connection;

beforeEach(async () => {
  connection = openNodeConnection();
  await applyMigrations(connection, [FIRST_MIGRATION]);
});

it('applies only the pending migrations', async () => {
  await applyMigrations(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);
  expect(await connection.query('select * from items', [])).toEqual([['kept', null]]);
});

it('leaves the database unchanged when a migration fails', async () => {
  await expect(
    applyMigrations(connection, [
      FIRST_MIGRATION,
      SECOND_MIGRATION,
      'delete from items; invalid sql',
    ]),
  ).rejects.toBeDefined();
  expect(await connection.query('select * from items', [])).toEqual([['kept']]);
  expect(await connection.query('PRAGMA user_version', [])).toEqual([[1]]);
});

it('refuses a database from a newer release', async () => {
  await expect(applyMigrations(connection, [])).rejects.toThrow('newer version of Matside');
});
