import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { saveRecords } from '@/db/records';
import { getTournamentDetail, getTournamentPage } from '@/db/repositories/competition';
import { MS_PER_MINUTE } from '@/domain/countdown';
import { playBeep } from '@/services/beeps';
import { fakeNotifications } from '@test/fake-notifications';
import { advanceTime, press, renderApp, typeText } from '@test/render-app';
import {
  addProfile,
  createTestDatabase,
  grantPro,
  TEST_NOW,
  type TestDatabase,
} from '@test/test-database';

import { createDemoCompetition } from '../../../dev/demo/competition';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('@/services/beeps');

let testDatabase: TestDatabase;
let profileId: string;

beforeEach(async () => {
  jest.clearAllMocks();
  testDatabase = await createTestDatabase();
  profileId = await addProfile(testDatabase.database);
});

async function addCompetition() {
  const { tournaments, matches } = createDemoCompetition(profileId, '2027-01-10');
  await grantPro(testDatabase.database);
  await testDatabase.database.write(async (transaction) => {
    await saveRecords(transaction, 'tournaments', tournaments);
    await saveRecords(transaction, 'matches', matches);
  });
}

async function pressEach(...names: (string | RegExp)[]) {
  for (const name of names) {
    await press(name);
  }
}

async function relaunchApp(elapsedMs: number, url = '/') {
  screen.unmount();
  testDatabase.clock.now += elapsedMs;
  await renderApp(testDatabase, { url });
}

function findPaywall() {
  return screen.findByRole('button', { name: /^Restore/ });
}

it.each(['/competition', '/scoreboard'])('shows a free user the paywall at %s', async (url) => {
  await renderApp(testDatabase, { url });
  expect(await findPaywall()).toBeOnTheScreen();
});

describe('competition with Pro', () => {
  beforeEach(addCompetition);

  it('adds a tournament and opens it', async () => {
    await renderApp(testDatabase, { url: '/competition' });
    await press('Add tournament');
    await typeText('Name', 'Leeds Open');
    await press('Save');
    expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
    expect(screen.getByText('Leeds Open')).toBeOnTheScreen();
  });

  it('adds a match with its submission', async () => {
    await renderApp(testDatabase, { url: '/tournaments/demo-tournament-0' });
    await press('Add match');
    await typeText('Opponent', 'Sam');
    await pressEach('Loss', 'Submission', /^Technique/);
    await typeText('Search or add your own', 'kimura');
    await pressEach('Kimura', 'Increase points of Alex', 'Save');
    expect(await screen.findByLabelText('Sam, Lost by Kimura, 1–0')).toBeOnTheScreen();
  });

  describe('a win on points with fewer points', () => {
    beforeEach(async () => {
      await renderApp(testDatabase, { url: '/tournaments/demo-tournament-0/add-match' });
      await typeText('Opponent', 'Sam');
      await pressEach('Increase points of Sam', 'Save');
    });

    it('is refused', () => {
      expect(screen.getByText(/^The winner needs more points/)).toBeOnTheScreen();
    });

    it('loses its error when the result is corrected', async () => {
      await press('Loss');
      expect(screen.queryByText(/^The winner needs more points/)).toBeNull();
    });
  });

  it('keeps a synced date when only the name of a tournament is edited', async () => {
    const { database } = testDatabase;
    const id = 'demo-tournament-0';
    await renderApp(testDatabase, { url: `/tournaments/${id}/edit` });
    await typeText('Name', 'Leeds Open');
    const synced = { id, profileId, name: 'London', date: '2027-03-01' };
    await database.write((transaction) => saveRecords(transaction, 'tournaments', [synced]));
    await relaunchApp(0, `/tournaments/${id}/edit`);
    await press('Save');
    const detail = await database.read((reader) => getTournamentDetail(reader, id));
    expect(detail?.tournament).toMatchObject({ name: 'Leeds Open', date: '2027-03-01' });
  });

  it('restores a deleted tournament with its matches', async () => {
    await renderApp(testDatabase, { url: '/competition' });
    await pressEach(/^Northern/, 'More', 'Delete tournament');
    expect(await screen.findByLabelText(/^Record: 3 wins, 2 losses/)).toBeOnTheScreen();
    await press('Undo');
    expect(await screen.findByLabelText(/^Record: 6 wins, 3 losses/)).toBeOnTheScreen();
  });
});

describe('competition after expiry', () => {
  beforeEach(async () => {
    await addCompetition();
    await grantPro(testDatabase.database, TEST_NOW);
    await renderApp(testDatabase, { url: '/competition' });
  });

  it('shows the record as read-only', async () => {
    expect(await screen.findByLabelText(/^Record: 6 wins, 3 losses/)).toBeOnTheScreen();
    expect(screen.getByText('Read-only without Matside Pro')).toBeOnTheScreen();
  });

  it('opens the paywall in place of the match form', async () => {
    await pressEach(/^Northern/, /^R. Costa/, 'Edit');
    expect(await findPaywall()).toBeOnTheScreen();
  });

  it('deletes a match', async () => {
    await pressEach(/^Northern/, /^R. Costa/, 'Delete match');
    expect(await screen.findByLabelText(/^Record: 2 wins, 1 loss/)).toBeOnTheScreen();
  });
});

describe('the scoreboard', () => {
  beforeEach(async () => {
    fakeNotifications.permission = 'granted';
    await addCompetition();
    await renderApp(testDatabase, { url: '/scoreboard?tournamentId=demo-tournament-0' });
  });

  async function readMatches(tournamentId = 'demo-tournament-0') {
    const { database } = testDatabase;
    return (await database.read((reader) => getTournamentDetail(reader, tournamentId)))?.matches;
  }

  it('starts a blue belt at 6:00', () => {
    expect(screen.getByLabelText('6:00 left')).toBeOnTheScreen();
  });

  it('keeps the screen awake', () => {
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('counts both of two quick presses', async () => {
    const button = screen.getByRole('button', { name: '2 points for Alex' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);
    expect(await screen.findByLabelText(/^Alex: 4 points/)).toBeOnTheScreen();
  });

  it('shows a score without waiting for the database', async () => {
    jest.spyOn(testDatabase.connection, 'query').mockReturnValue(new Promise(() => undefined));
    await press('2 points for Alex');
    expect(screen.getByLabelText(/^Alex: 2 points/)).toBeOnTheScreen();
  });

  it('withdraws a score that cannot be stored, and says why', async () => {
    jest.spyOn(testDatabase.connection, 'query').mockRejectedValueOnce(new Error('disk is full'));
    await press('2 points for Alex');
    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Alex: 0 points/)).toBeOnTheScreen();
  });

  it('undoes the last score', async () => {
    await pressEach('2 points for Alex', '3 points for Alex', 'Undo last score');
    expect(screen.getByLabelText(/^Alex: 2 points/)).toBeOnTheScreen();
  });

  it('sounds the buzzer once when the clock reaches zero', async () => {
    await press('Start');
    await advanceTime(6 * MS_PER_MINUTE - 1000);
    expect(playBeep).not.toHaveBeenCalled();
    await advanceTime(2000);
    expect(playBeep).toHaveBeenCalledTimes(1);
  });

  it('schedules the buzzer for a locked phone only while the clock runs', async () => {
    await press('Start');
    expect([...fakeNotifications.pending.keys()]).toEqual(['scoreboard:end']);
    await press('Pause');
    expect(fakeNotifications.pending.size).toBe(0);
  });

  it('keeps the time left when the device clock is set back', async () => {
    await press('Start');
    await advanceTime(2 * MS_PER_MINUTE);
    jest.setSystemTime(Date.now() - 60 * MS_PER_MINUTE);
    await advanceTime(10_500);
    expect(screen.getByLabelText('3:51 left')).toBeOnTheScreen();
  });

  it('reopens a running match after a kill', async () => {
    await pressEach('Start', '4 points for Alex');
    await relaunchApp(2 * MS_PER_MINUTE + 500);
    expect(await screen.findByLabelText('4:00 left')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Alex: 4 points/)).toBeOnTheScreen();
  });

  it('shows the result, without a buzzer, of a match that ended during a kill', async () => {
    await pressEach('Start', '4 points for Alex');
    await relaunchApp(60 * MS_PER_MINUTE, '/competition');
    await press('Resume match');
    expect(await screen.findByText('Wins by points')).toBeOnTheScreen();
    expect(playBeep).not.toHaveBeenCalled();
  });

  it('saves the referee’s decision into the tournament that opened it', async () => {
    await pressEach('Advantage for Alex', 'Advantage for Opponent', /options$/);
    await pressEach('End on this score', 'Referee’s decision', 'Alex wins', 'Save match');
    await typeText('Opponent', 'Sam');
    await press('Save');
    expect(await readMatches()).toMatchObject([
      { opponent: 'Sam', result: 'win', method: 'Decision', advantagesFor: 1 },
    ]);
  });

  it('saves into a new tournament dated today', async () => {
    await pressEach('Submission by Opponent', 'Save match', 'New tournament');
    await typeText('Opponent', 'Sam');
    await typeText('Tournament name', 'Leeds Open');
    await press('Save');
    const { items } = await testDatabase.database.read((reader) =>
      getTournamentPage(reader, profileId, null),
    );
    expect(items[1]).toMatchObject({ name: 'Leeds Open', date: '2027-01-10', record: { loss: 1 } });
  });

  it('keeps a chosen clock for the next match', async () => {
    await pressEach('2 points for Alex', /options$/, 'Match minutes 10', 'Discard match');
    expect(screen.getByLabelText('10:00 left')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Alex: 0 points/)).toBeOnTheScreen();
  });

  it('restores a discarded match', async () => {
    await pressEach('2 points for Alex', /options$/, 'Discard match', 'Undo');
    expect(screen.getByLabelText(/^Alex: 2 points/)).toBeOnTheScreen();
  });

  it('is read-only after expiry', async () => {
    await press('2 points for Alex');
    await grantPro(testDatabase.database, TEST_NOW);
    await relaunchApp(0, '/scoreboard');
    expect(screen.getByLabelText(/^Alex: 2 points/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '2 points for Alex' })).toBeDisabled();
  });
});
