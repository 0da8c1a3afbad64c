import { screen } from '@testing-library/react-native';

import { press, renderApp, typeText } from '@test/render-app';
import { addPartner, addProfile, addSession, createTestDatabase } from '@test/test-database';

const GI_CLASS = /^Gi class, Friday 8 January/;
const NO_GI_CLASS = /^No-gi class, Monday 28 December/;

beforeEach(async () => {
  const testDatabase = await createTestDatabase();
  const { database } = testDatabase;
  const profileId = await addProfile(database);
  const partnerId = await addPartner(database, { name: 'Inês' });
  await addSession(database, profileId, { date: '2027-01-08' });
  await addSession(database, profileId, {
    date: '2026-12-28',
    kind: 'nogi',
    notes: 'Élan in the scramble, 100% effort',
    tags: [{ techniqueKey: 'knee-cut-pass', role: 'drilled', occurrenceCount: 1 }],
    pendingRounds: [{ partnerId, partnerBelt: 'blue', tapsGiven: 2, tapsReceived: 1 }],
  });
  await renderApp(testDatabase);
  await press('History');
});

it('groups sessions by week', async () => {
  expect(await screen.findByText('This week')).toBeVisible();
  expect(screen.getByText('28 Dec to 3 Jan')).toBeVisible();
});

it.each(['elan', '%', 'knee slice', 'ines'])(
  'finds only the matching session for %j',
  async (query) => {
    await press('Search');
    await typeText('Notes, techniques, partners', query);
    expect(screen.getByLabelText(NO_GI_CLASS)).toBeVisible();
    expect(screen.queryByLabelText(GI_CLASS)).toBeNull();
  },
);

it('shows an edit after going back to the list', async () => {
  await press(GI_CLASS);
  await press('Edit');
  await press('2 h');
  await press('Save');
  await press('Back');
  expect(
    await screen.findByLabelText(/^Gi class, Friday 8 January 2027, 120 minutes/),
  ).toBeVisible();
});

it('removes a deleted session from the list', async () => {
  await press(NO_GI_CLASS);
  await press('Delete session');
  expect(await screen.findByText('Session deleted')).toBeVisible();
  expect(screen.queryByLabelText(NO_GI_CLASS)).toBeNull();
});

it('restores a deleted session with its rounds on Undo', async () => {
  await press(NO_GI_CLASS);
  await press('Delete session');
  await press('Undo');
  expect(await screen.findByText('1 round, 2–1')).toBeVisible();
});
