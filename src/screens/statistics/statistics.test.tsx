import { screen } from '@testing-library/react-native';

import { press, renderApp } from '@test/render-app';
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
  await addSession(database, await addProfile(database), {
    durationMin: 90,
    kind: 'gi',
    pendingRounds: [
      { partnerId: 'sam', partnerBelt: 'blue', tapsGiven: 2, tapsReceived: 1 },
      { partnerId: 'sam', partnerBelt: 'blue', tapsGiven: 1, tapsReceived: 0 },
    ],
  });
});

it('shows a free user the paywall', async () => {
  await renderApp(testDatabase, { url: '/statistics' });
  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeVisible();
});

it('shows the paywall once the subscription has expired', async () => {
  await grantPro(testDatabase.database, TEST_NOW);
  await renderApp(testDatabase, { url: '/statistics' });
  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeVisible();
});

describe('a Pro user', () => {
  beforeEach(async () => {
    await grantPro(testDatabase.database);
    await renderApp(testDatabase, { url: '/statistics' });
  });

  it('sees the hours of each month in the chosen period', async () => {
    await press('3 months');
    const summary = 'Hours per month. Nov 2026: 0. Dec 2026: 0. Jan 2027: 1.5';
    expect(await screen.findByLabelText(summary)).toBeVisible();
  });

  it('sees taps per round', async () => {
    expect(await screen.findByLabelText('Given: 1.50')).toBeVisible();
    expect(screen.getByLabelText('Received: 0.50')).toBeVisible();
  });

  it('is told when a filter leaves no sessions', async () => {
    await press('No-gi');
    expect(await screen.findByText('No sessions in this period')).toBeVisible();
  });
});
