import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { openNodeConnection } from '@test/node-sqlite';
import { press, renderApp } from '@test/render-app';
import { addProfile, createTestDatabase } from '@test/test-database';

let testDatabase;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  await addProfile(testDatabase.database);
});

it('never overwrites a database file that does not open', async () => {
  const filePath = path.join(mkdtempSync(path.join(tmpdir(), 'matside-')), 'damaged.db');
  const damagedContent = 'not a database '.repeat(500);
  writeFileSync(filePath, damagedContent);

  await renderApp(testDatabase, {
    services: { openConnection: async () => openNodeConnection(filePath) },
  });
  await press('Try again');

  expect(screen.getByText('Your log did not open')).toBeVisible();
  expect(readFileSync(filePath, 'utf8')).toBe(damagedContent);
});

it('opens the log when a retry succeeds', async () => {
  const openConnection = jest
    .fn()
    .mockRejectedValueOnce(new Error('database is locked'))
    .mockResolvedValue(testDatabase.connection);
  await renderApp(testDatabase, { services: { openConnection } });
  await press('Try again');
  expect(await screen.findByText('0 of 3 this week')).toBeVisible();
});

it('shows the recovery screen for a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp(testDatabase);
  await testDatabase.connection.execute('drop table notes');
  await press('Menu');
  expect(await screen.findByText('This screen did not open')).toBeVisible();
});
