import { act, screen } from '@testing-library/react-native';

import { getRecord, saveRecord } from '@/db/records';
import type { Injury } from '@/domain/records/injury';
import { fakeNotifications } from '@test/fake-notifications';
import { advanceTime, press, renderApp } from '@test/render-app';
import {
  addProfile,
  createTestDatabase,
  grantPro,
  TEST_NOW,
  type TestDatabase,
} from '@test/test-database';

let testDatabase: TestDatabase;
let profileId: string;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  profileId = await addProfile(testDatabase.database);
});

async function addInjury(overrides: Partial<Injury> = {}) {
  await grantPro(testDatabase.database);
  await testDatabase.database.write((transaction) =>
    saveRecord(transaction, 'injuries', {
      id: 'knee',
      profileId,
      region: 'left-knee',
      severity: 4,
      startDate: '2027-01-05',
      healDays: 14,
      status: 'active',
      healedDate: null,
      checkIns: [{ date: '2027-01-07', severity: 3 }],
      ...overrides,
    }),
  );
}

function readInjury() {
  return testDatabase.database.read((reader) => getRecord(reader, 'injuries', 'knee'));
}

function listReminderTriggers() {
  return [...fakeNotifications.pending.values()].map(({ trigger }) => trigger);
}

function findPaywall() {
  return screen.findByRole('button', { name: /^Restore/ });
}

it('acceptance check 8: a free user who opens Injuries sees the paywall', async () => {
  await renderApp(testDatabase);
  await press('Menu');
  await press(/^Injuries/);
  expect(await findPaywall()).toBeOnTheScreen();
});

describe('adding an injury', () => {
  beforeEach(async () => {
    await grantPro(testDatabase.database);
    await renderApp(testDatabase, { url: '/injuries' });
  });

  it('starts from a region of the body map', async () => {
    await press('Right calf');
    await press('4 wk');
    await press('Save');
    expect(await screen.findByLabelText(/^28 days left.*Expected 7 Feb 2027$/)).toBeOnTheScreen();
    expect(screen.getByText('Right calf')).toBeOnTheScreen();
  });

  it('starts from the list of regions', async () => {
    await press('Add injury');
    await press('List of regions');
    await press('Lower back');
    expect(await screen.findByLabelText('Region: Lower back')).toBeOnTheScreen();
  });

  it('asks for notifications and schedules the reminder', async () => {
    await press('Groin');
    await press('Save');
    await advanceTime(0);
    expect(listReminderTriggers()).toMatchObject([{ type: 'daily', hour: 9, minute: 0 }]);
  });

  it('explains refused notifications', async () => {
    fakeNotifications.promptAnswer = 'denied';
    await press('Groin');
    await press('Save');
    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
  });
});

describe('an active injury', () => {
  beforeEach(async () => {
    fakeNotifications.permission = 'granted';
    await addInjury();
    await renderApp(testDatabase, { url: '/injuries' });
  });

  it('opens from its region of the body map', async () => {
    await press('Left knee');
    expect(await screen.findByLabelText(/^9 days left/)).toBeOnTheScreen();
  });

  it('adds a check-in to the chart', async () => {
    await press('Left knee');
    await press('Left knee today, severity 2');
    expect(screen.getByLabelText('Severity from 4 to 2 over 2 check-ins')).toBeOnTheScreen();
  });

  it('keeps its check-ins through an edit', async () => {
    await press('Left knee');
    await press('Edit');
    await press('6 wk');
    await press('Save');
    expect(await readInjury()).toMatchObject({ healDays: 42, checkIns: [{ severity: 3 }] });
  });

  it('shares one reminder with a second injury', async () => {
    await press('Groin');
    await press('Save');
    expect(listReminderTriggers()).toHaveLength(1);
  });

  it('moves the reminder to the picked time', async () => {
    await press(/^Time hour/);
    await press('20');
    expect(listReminderTriggers()).toMatchObject([{ hour: 20, minute: 0 }]);
  });

  it('opens the check-in from the reminder', async () => {
    act(() => fakeNotifications.pending.forEach((request) => fakeNotifications.tap(request)));
    expect(await screen.findByText('Injury check-in')).toBeOnTheScreen();
  });

  it.each(['Mark healed', 'Delete injury'])('stops the reminder on %s', async (action) => {
    await press('Left knee');
    await press(action);
    expect(listReminderTriggers()).toEqual([]);
  });

  it('restarts the reminder when a healed injury is marked active', async () => {
    await press('Left knee');
    await press('Mark healed');
    await press('Mark active');
    expect(listReminderTriggers()).toHaveLength(1);
  });

  it('stops the reminder when it is switched off', async () => {
    await press('Daily reminder');
    expect(listReminderTriggers()).toEqual([]);
  });
});

describe('after expiry', () => {
  beforeEach(async () => {
    await addInjury();
    await grantPro(testDatabase.database, TEST_NOW);
    await renderApp(testDatabase, { url: '/injuries' });
  });

  it('lists the injuries as read-only', async () => {
    expect(await screen.findByLabelText('Left knee, Moderate, 9 days left')).toBeOnTheScreen();
    expect(screen.getByText('Read-only without Matside Pro')).toBeOnTheScreen();
  });

  it('opens the paywall in place of a check-in', async () => {
    await press('Check in');
    await press('Left knee today, severity 2');
    expect(await findPaywall()).toBeOnTheScreen();
  });

  it('marks an injury healed', async () => {
    await press('Left knee');
    await press('Mark healed');
    expect(await readInjury()).toMatchObject({ status: 'healed', healedDate: '2027-01-10' });
  });
});
