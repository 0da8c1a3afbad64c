import { screen } from '@testing-library/react-native';

import { listPromotions, listProfiles } from '@/db/repositories/profiles';
import { press, renderApp, typeText } from '@test/render-app';
import { createTestDatabase } from '@test/test-database';

let testDatabase;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  await renderApp(testDatabase);
});

async function enterName() {
  await typeText('Name', 'Alex');
  await press('Continue');
}

it('opens an empty Home with the default goal of 3', async () => {
  await enterName();
  await press('Continue');
  await press('Continue');
  await press('Start my log');

  expect(await screen.findByText('No sessions yet')).toBeVisible();
  expect(screen.getByText('0 of 3 this week')).toBeVisible();
});

it('stores the belt, stripes and date as the first promotion', async () => {
  await enterName();
  await press('Blue belt');
  await press('Stripes 2');
  await press('Continue');
  await press('Previous month');
  await press('Tuesday 1 December 2026');
  await press('Continue');
  await press('Start my log');

  const [profile] = await testDatabase.database.read(listProfiles);
  const promotions = await testDatabase.database.read((reader) =>
    listPromotions(reader, profile.id),
  );
  expect(promotions).toMatchObject([{ belt: 'blue', stripes: 2, date: '2026-12-01' }]);
});

it('asks for a name before it continues', async () => {
  await typeText('Name', '   ');
  await press('Continue');
  expect(await screen.findByText('Enter a name.')).toBeVisible();
});

it('offers the kids’ belts on request', async () => {
  await enterName();
  await press('Kids’ belts');
  expect(screen.getByRole('radio', { name: 'Grey and white belt' })).toBeVisible();
});
