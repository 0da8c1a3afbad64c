import { screen } from '@testing-library/react-native';

import { saveRecord } from '@/db/records';
import { press, renderApp, typeText } from '@test/render-app';
import {
  addProfile,
  addSession,
  createTestDatabase,
  grantPro,
  TEST_NOW,
  type TestDatabase,
} from '@test/test-database';

let testDatabase: TestDatabase;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  const { database } = testDatabase;
  const profileId = await addProfile(database);
  for (const [date, occurrenceCount] of [
    ['2026-09-01', 5],
    ['2027-01-04', 2],
  ] as const) {
    const tags = [{ techniqueKey: 'armbar', role: 'subSuffered' as const, occurrenceCount }];
    await addSession(database, profileId, { date, tags });
  }
  await grantPro(database);
  await database.write((transaction) =>
    saveRecord(transaction, 'issues', {
      id: 'issue',
      profileId,
      text: 'Flat in half guard',
      status: 'open',
      techniqueKey: null,
      createdAt: TEST_NOW,
    }),
  );
});

it('shows a free user the paywall', async () => {
  const freeDatabase = await createTestDatabase();
  await addProfile(freeDatabase.database);
  await renderApp(freeDatabase, { url: '/issues' });
  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeVisible();
});

describe('a Pro user', () => {
  beforeEach(() => renderApp(testDatabase, { url: '/issues' }));

  it('turns the submission suffered most into an issue with one tap', async () => {
    await press('Add issue: Armbar, 7 times in the last year');
    expect(await screen.findByText('Armbar defence')).toBeVisible();
    expect(screen.queryByLabelText(/^Add issue/)).toBeNull();
  });

  it('sees whether a submission catches them less often', async () => {
    await press(/^Add issue: Armbar/);
    expect(await screen.findByText('Caught 2 times in 90 days, down from 5')).toBeVisible();
  });

  it('writes an issue', async () => {
    await press('New issue');
    await typeText('What goes wrong', 'Holding my breath');
    await press('Save');
    expect(await screen.findByRole('radio', { name: 'Open 2' })).toBeVisible();
  });

  it('is asked for the text of an empty issue', async () => {
    await press('New issue');
    await press('Save');
    expect(await screen.findByText('Describe the issue.')).toBeVisible();
  });

  it('finds a resolved issue under Resolved', async () => {
    await press('Resolved: Flat in half guard');
    await press('Resolved 1');
    expect(await screen.findByLabelText('Resolved: Flat in half guard')).toBeChecked();
  });

  it('keeps an issue resolved when an earlier draft of its text is saved', async () => {
    await press(/^Flat in half guard/);
    await typeText('What goes wrong', 'Flat in side control');
    await press('Back');
    await press('Resolved: Flat in half guard');
    await press('Resolved 1');
    await press(/^Flat in half guard/);
    await press('Save');
    expect(await screen.findByLabelText('Resolved: Flat in side control')).toBeChecked();
  });
});

describe('a user whose subscription expired', () => {
  beforeEach(async () => {
    await grantPro(testDatabase.database, TEST_NOW);
    await renderApp(testDatabase, { url: '/issues' });
  });

  it('reads an issue without a way to save', async () => {
    await press(/^Flat in half guard/);
    expect(await screen.findByLabelText('Delete issue')).toBeVisible();
    expect(screen.queryByLabelText('Save')).toBeNull();
  });

  it('gets the paywall for resolving an issue', async () => {
    await press('Resolved: Flat in half guard');
    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeVisible();
  });
});
