import { screen } from '@testing-library/react-native';

import { advanceTime, press, renderApp, typeText } from '@test/render-app';
import { addProfile, addSession, createTestDatabase } from '@test/test-database';

async function renderHome(dates, now) {
  const testDatabase = await createTestDatabase(now);
  const profileId = await addProfile(testDatabase.database, { weeklyGoal: 2 });
  for (const date of dates) {
    await addSession(testDatabase.database, profileId, { date });
  }
  await renderApp(testDatabase);
}

it('acceptance check 6: two sessions this week and two last week make a streak of 2', async () => {
  await renderHome(['2026-12-29', '2026-12-31', '2027-01-05', '2027-01-07']);
  expect(await screen.findByText('Streak 2')).toBeVisible();
});

it('adds nothing to this week for a session dated next week', async () => {
  await renderHome(['2027-01-11']);
  expect(await screen.findByLabelText(/^0 sessions and 0 minutes this week/)).toBeVisible();
});

it('starts the new week at midnight while it is open', async () => {
  await renderHome(['2027-01-07'], new Date(2027, 0, 10, 23, 59, 45).getTime());
  await screen.findByText('1 of 2 this week');
  await advanceTime(60_000);
  expect(await screen.findByText('Week 2')).toBeVisible();
  expect(screen.getByText('0 of 2 this week')).toBeVisible();
});

it('keeps the streak when the goal is raised in Settings', async () => {
  await renderHome(['2026-12-29', '2026-12-31', '2027-01-05', '2027-01-07']);
  await press('Menu');
  await press('Settings');
  await press('Weekly goal 4');
  await press('Close');
  expect(await screen.findByText('2 of 4 this week')).toBeVisible();
  expect(screen.getByText('Streak 2')).toBeVisible();
});

it('shows a name changed in Settings on the menu', async () => {
  await renderHome([]);
  await press('Menu');
  await press('Settings');
  await typeText('Name', 'Alexandra');
  await press('Back');
  expect(await screen.findByText('Alexandra')).toBeVisible();
});
