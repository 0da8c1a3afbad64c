import { fireEvent, screen } from '@testing-library/react-native';

import { getSessionDetail } from '@/db/repositories/sessions';
import { sessions } from '@/db/schema/records';
import { advanceTime, press, renderApp, typeText } from '@test/render-app';
import { addProfile, addSession, createTestDatabase } from '@test/test-database';

let testDatabase, database, profileId;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  database = testDatabase.database;
  profileId = await addProfile(database);
});

async function openLogSession() {
  await renderApp(testDatabase);
  await press('Log');
  await screen.findByText('Duration');
}

function listSessions() {
  return database.read(({ orm }) => orm.select().from(sessions).orderBy(sessions.date));
}

async function getSavedTags() {
  const [session] = await listSessions();
  return (await database.read((reader) => getSessionDetail(reader, session.id))).tags;
}

it('acceptance check 1: a 1.5 h session at 18:30 shows on Home as 1 session and 90 minutes', async () => {
  await openLogSession();
  await press(/^Start hour/);
  await press('18');
  await press(/^Start minute/);
  await press('30');
  await press('1.5 h');
  await press('Save');

  expect(await screen.findByLabelText(/^1 session and 90 minutes this week/)).toBeVisible();
  expect(screen.getByText('Sun 18:30')).toBeVisible();
});

it('acceptance check 2: the minute list offers only multiples of 5', async () => {
  await openLogSession();
  await press(/^Start minute/);
  const labels = screen.getAllByText(/^\d\d$/).map((text) => text.props.children);
  expect([...new Set(labels)].filter((label) => label !== '19')).toEqual([
    '00',
    '05',
    '10',
    '15',
    '20',
    '25',
    '30',
    '35',
    '40',
    '45',
    '50',
    '55',
  ]);
});

it('takes its defaults from the last session on the same weekday', async () => {
  const usualClass = {
    startMinute: 660,
    durationMin: 120,
    kind: 'nogi',
    format: 'openmat',
    effort: 4,
  };
  await addSession(database, profileId, { ...usualClass, date: '2027-01-03' });
  await addSession(database, profileId, { date: '2027-01-08' });
  await openLogSession();
  await press('Save');
  expect((await listSessions()).at(-1)).toMatchObject({ ...usualClass, date: '2027-01-10' });
});

it('takes its defaults from the last session when the weekday has none', async () => {
  await addSession(database, profileId, { date: '2027-01-08', durationMin: 75 });
  await openLogSession();
  await press('Save');
  expect((await listSessions()).at(-1)).toMatchObject({ date: '2027-01-10', durationMin: 75 });
});

it('saves once on a double tap', async () => {
  await openLogSession();
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(0);
  expect(await listSessions()).toHaveLength(1);
});

it('restores an unsaved form after a relaunch', async () => {
  await openLogSession();
  await typeText('Notes', 'Elbow in first');
  screen.unmount();
  await openLogSession();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Elbow in first');
});

it('starts with a clean form after a save', async () => {
  await openLogSession();
  await typeText('Notes', 'Elbow in first');
  await press('Save');
  await press('Log');
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
});

it('keeps the form and names the cause when the disk is full', async () => {
  const notes = 'x'.repeat(15_000);
  await openLogSession();
  await testDatabase.connection.query('PRAGMA max_page_count = 1', []);
  await typeText('Notes', notes);
  await press('Save');

  expect(await screen.findByText(/this device is out of storage/)).toBeVisible();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(notes);
});

it('refuses a duration over 8 hours', async () => {
  await openLogSession();
  await press(/^Duration hours/);
  await press('8 h');
  await press(/^Duration minutes/);
  await press('5 min');
  await press('Save');
  expect(await screen.findByText('A session lasts at most 8 hours.')).toBeVisible();
});

it('finds a drilled technique by its alias', async () => {
  await openLogSession();
  await press('Drilled');
  await typeText('Search or add your own', 'MATA LEAO');
  await press('Rear naked choke');
  await press('Done');
  await press('Save');
  expect(await getSavedTags()).toEqual([
    { techniqueKey: 'rear-naked-choke', role: 'drilled', occurrenceCount: 1 },
  ]);
});

it('lists recent techniques first', async () => {
  await addSession(database, profileId, {
    tags: [{ techniqueKey: 'berimbolo', role: 'drilled', occurrenceCount: 1 }],
  });
  await openLogSession();
  await press('Drilled');
  expect((await screen.findAllByRole('checkbox'))[0]).toHaveAccessibleName('Berimbolo');
});

it('counts each submission suffered', async () => {
  await openLogSession();
  await press('Submissions');
  await press('Suffered');
  await press('Armbar');
  await press('Increase Armbar');
  await press('Done');
  await press('Save');
  expect(await getSavedTags()).toEqual([
    { techniqueKey: 'armbar', role: 'subSuffered', occurrenceCount: 2 },
  ]);
});

it('tags a technique that the user adds', async () => {
  await openLogSession();
  await press('Drilled');
  await typeText('Search or add your own', 'Waiter sweep');
  await press('Add “Waiter sweep”');
  await press('Add technique');
  await press('Done');
  expect(screen.getByRole('button', { name: 'Drilled' })).toHaveTextContent(/Waiter sweep/);
});

it('opens Rounds after the save when Add rounds is on', async () => {
  await openLogSession();
  await press('Add rounds');
  await press('Save');
  expect(await screen.findByText('Round 1')).toBeVisible();
});

it('keeps notes that were synced after an unsaved edit to another field', async () => {
  const sessionId = await addSession(database, profileId);
  await renderApp(testDatabase, { url: `/sessions/${sessionId}/edit` });
  await press('Effort 5');
  screen.unmount();
  await database.write(({ orm }) => orm.update(sessions).set({ notes: 'From the tablet' }));

  await renderApp(testDatabase, { url: `/sessions/${sessionId}/edit` });
  await press('Save');

  expect(await listSessions()).toMatchObject([{ effort: 5, notes: 'From the tablet' }]);
});
