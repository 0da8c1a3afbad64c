import { act, fireEvent, screen } from '@testing-library/react-native';

import { sessions } from '@/db/schema/records';
import { playBeep } from '@/services/beeps';
import { fakeNotifications } from '@test/fake-notifications';
import { advanceTime, press, renderApp, typeText } from '@test/render-app';
import { addPartner, addProfile, createTestDatabase, type TestDatabase } from '@test/test-database';

jest.mock('@/services/beeps');

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const START = new Date(2027, 0, 10, 18, 33).getTime();

let testDatabase: TestDatabase;

beforeEach(async () => {
  jest.mocked(playBeep).mockClear();
  testDatabase = await createTestDatabase(START);
  await addProfile(testDatabase.database);
  await addPartner(testDatabase.database);
  await renderApp(testDatabase);
  await press('Timer');
});

async function selectOption(field: string, option: string) {
  await press(new RegExp(`^${field}: `));
  fireEvent.press(screen.getByRole('radio', { name: option }));
  await advanceTime(0);
}

async function startThreeMinuteTimer() {
  await selectOption('Warm-up', '1 min');
  await selectOption('Technique', '1 min');
  await selectOption('Rounds', '1');
  await selectOption('Round length', '1 min');
  await press('Start');
}

async function relaunchAt(now: number) {
  screen.unmount();
  jest.mocked(playBeep).mockClear();
  testDatabase.clock.now = now;
  await renderApp(testDatabase);
}

function listSessions() {
  return testDatabase.database.read(({ orm }) => orm.select().from(sessions));
}

it('acceptance check 3: opens Log session with 3 minutes and source timer', async () => {
  await startThreeMinuteTimer();
  await advanceTime(3 * MINUTE);
  expect(await screen.findByLabelText('Duration minutes: 3 min')).toBeOnTheScreen();

  await press('Save');
  expect(screen.getByText('A session lasts at least 5 minutes.')).toBeOnTheScreen();
  await press('Use 5 min');
  await press('Save');
  expect(await listSessions()).toMatchObject([{ source: 'timer', durationMin: 5 }]);
});

it('beeps at each phase change and ten seconds before a round ends', async () => {
  await startThreeMinuteTimer();
  await advanceTime(3 * MINUTE);
  expect(jest.mocked(playBeep).mock.calls.flat()).toEqual([
    'roundStart',
    'roundStart',
    'roundStart',
    'warning',
    'roundEnd',
  ]);
});

it('resumes after a kill without replaying a beep', async () => {
  await press('Start');
  await relaunchAt(START + 40.5 * MINUTE + 100);
  expect(await screen.findByLabelText('0:30 left')).toBeOnTheScreen();
  expect(screen.getByText('Round 2 of 5')).toBeOnTheScreen();
  expect(playBeep).not.toHaveBeenCalled();
});

it('offers one session on the start date after a relaunch on the next day', async () => {
  await press('Start');
  await relaunchAt(START + 24 * 60 * MINUTE);
  await press('Save');
  await relaunchAt(START + 25 * 60 * MINUTE);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  expect(await listSessions()).toMatchObject([
    { date: '2027-01-10', startMinute: 18 * 60 + 30, durationMin: 59 },
  ]);
});

it('does not rewind when the clock is set back while the app is closed', async () => {
  await press('Start');
  await advanceTime(30 * SECOND);
  await relaunchAt(START - 60 * MINUTE);
  expect(await screen.findByLabelText('9:30 left')).toBeOnTheScreen();
});

it('schedules a notification for each phase change, except while paused', async () => {
  await press('Start');
  expect(fakeNotifications.pending.size).toBe(11);
  await press('Pause');
  expect(fakeNotifications.pending.size).toBe(0);
  await press('Resume');
  expect(fakeNotifications.pending.size).toBe(11);
});

it('refills the 50 notifications as phases pass', async () => {
  await selectOption('Rounds', '50');
  await press('Start');
  await press('Skip');
  expect(fakeNotifications.pending.size).toBe(50);
  expect(fakeNotifications.pending.has('timer:51')).toBe(true);
});

it('opens from a tapped notification', async () => {
  await press('Start');
  await press('Home');
  await act(async () => fakeNotifications.tap(fakeNotifications.pending.get('timer:1')!));
  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('opens Log session once when a notification is tapped after the end', async () => {
  await startThreeMinuteTimer();
  const notification = fakeNotifications.pending.get('timer:3')!;
  await advanceTime(3 * MINUTE);
  await screen.findByRole('button', { name: 'Save' });
  await act(async () => fakeNotifications.tap(notification));
  await advanceTime(0);
  await press('Close');
  expect(await screen.findByLabelText('Ready to log: Timer done')).toBeOnTheScreen();
});

it('takes back a skip with Undo', async () => {
  await press('Start');
  await press('Skip');
  expect(screen.getByLabelText('20:00 left')).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByLabelText('10:00 left')).toBeOnTheScreen();
});

it('runs with notifications refused, and says what is lost', async () => {
  fakeNotifications.promptAnswer = 'denied';
  await press('Start');
  expect(await screen.findByLabelText('10:00 left')).toBeOnTheScreen();
  expect(screen.getByText(/beeps only while Matside is on screen/)).toBeOnTheScreen();
});

it('leads back from Home', async () => {
  await press('Start');
  await press('Home');
  await press('Timer running: Warm-up');
  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('logs the round recorded during a rest', async () => {
  await press('Start');
  await relaunchAt(START + 35.5 * MINUTE);
  await press('Record round 1');
  await press('Sam');
  await press('Increase taps given');
  await press('Save round');
  await press('End timer');
  await press('End and log session');
  await press('Save');
  expect(await screen.findByLabelText(/^Last session/)).toHaveTextContent(/1 round 1–0/);
});

it('ends without logging, and cancels its notifications', async () => {
  await press('Start');
  await press('End timer');
  await press('End without logging');
  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  expect(fakeNotifications.pending.size).toBe(0);
});

it('restores a discarded timer with Undo', async () => {
  await press('Start');
  await press('End timer');
  await press('End without logging');
  await press('Undo');
  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('remembers the last plan', async () => {
  await press('Open mat');
  await press('Start');
  await press('End timer');
  await press('End without logging');
  await press('Timer');
  expect(await screen.findByRole('radio', { name: 'Open mat' })).toBeChecked();
});

it('saves a plan as a preset', async () => {
  await selectOption('Rounds', '8');
  await press('Save preset');
  await typeText('Name', 'Friday');
  await press('Save');
  await press('Class');
  await press('Friday');
  expect(screen.getByLabelText('Rounds: 8')).toBeOnTheScreen();
});
