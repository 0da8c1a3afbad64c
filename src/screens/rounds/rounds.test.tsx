import { fireEvent, screen } from '@testing-library/react-native';

import { listSessionRounds } from '@/db/repositories/rounds';
import { advanceTime, press, renderApp, typeText } from '@test/render-app';
import {
  addPartner,
  addProfile,
  addSession,
  createTestDatabase,
  type TestDatabase,
} from '@test/test-database';

let testDatabase: TestDatabase;
let sessionId: string;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  const { database } = testDatabase;
  const samId = await addPartner(database, { name: 'Sam' });
  const leoId = await addPartner(database, { name: 'Leo' });
  sessionId = await addSession(database, await addProfile(database), {
    pendingRounds: [
      { partnerId: samId, partnerBelt: 'blue', tapsGiven: 2, tapsReceived: 1 },
      { partnerId: leoId, partnerBelt: 'blue', tapsGiven: 0, tapsReceived: 1 },
    ],
  });
  await renderApp(testDatabase, { url: `/sessions/${sessionId}/rounds` });
});

function listRoundLabels() {
  return screen.getAllByLabelText(/^Round \d/).map((row) => row.props.accessibilityLabel);
}

it('adds a round with a recent partner in two presses', async () => {
  await press('Sam');
  await press('Add round');
  expect(listRoundLabels().at(-1)).toBe('Round 3, Sam, 0–0');
});

it('adds one round on a double tap', async () => {
  await press('Sam');
  const addButton = screen.getByRole('button', { name: 'Add round' });
  fireEvent.press(addButton);
  fireEvent.press(addButton);
  await advanceTime(0);
  expect(listRoundLabels()).toHaveLength(3);
});

it('adds a round with a new partner', async () => {
  await press('Find or add');
  await typeText('Partner’s name', 'Marta');
  await press('Add “Marta”');
  await press('Brown belt');
  await press('Increase taps received');
  await press('Add round');
  expect(listRoundLabels().at(-1)).toBe('Round 3, Marta, 0–1');
});

it('adds the round being entered on Done', async () => {
  await press('Sam');
  await press('Increase taps given');
  await press('Done');
  const rounds = await testDatabase.database.read((reader) => listSessionRounds(reader, sessionId));
  expect(rounds[2]).toMatchObject({ partner: { name: 'Sam' }, tapsGiven: 1 });
});

it('edits a round', async () => {
  await press(/^Round 1/);
  await press('Decrease taps given');
  await press('Save round');
  expect(listRoundLabels()).toEqual(['Round 1, Sam, 1–1', 'Round 2, Leo, 0–1']);
});

it('reorders rounds', async () => {
  await press(/^Round 2/);
  await press('Move earlier');
  expect(listRoundLabels()).toEqual(['Round 1, Leo, 0–1', 'Round 2, Sam, 2–1']);
});

it('deletes a round', async () => {
  await press(/^Round 1/);
  await press('Delete round');
  expect(listRoundLabels()).toEqual(['Round 1, Leo, 0–1']);
});
