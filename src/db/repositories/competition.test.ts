import { listMethodRecords, sumMatchRecord } from '@/domain/competition';
import { createScoreboard } from '@/domain/scoreboard';
import { addProfile, createTestDatabase, grantPro } from '@test/test-database';

import { createDemoCompetition } from '../../../dev/demo/competition';
import type { Database } from '../database';
import { deleteRecords, saveRecords } from '../records';
import {
  getMatchDetail,
  getTournamentPage,
  listOutcomeCounts,
  listTournamentChoices,
} from './competition';
import { saveScoreboardMatch } from './scoreboard';

const TODAY = '2027-01-10';

let database: Database;
let profileId: string;

async function addCompetition(yearCount = 1) {
  const { tournaments, matches } = createDemoCompetition(profileId, TODAY, yearCount);
  await database.write(async (transaction) => {
    await saveRecords(transaction, 'tournaments', tournaments);
    await saveRecords(transaction, 'matches', matches);
  });
}

function readCounts(id = profileId) {
  return database.read((reader) => listOutcomeCounts(reader, id));
}

async function readChoiceIds(preferredId?: string) {
  const choices = await database.read((reader) =>
    listTournamentChoices(reader, { profileId, today: TODAY, preferredId }),
  );
  return choices.map(({ id }) => id);
}

function deleteTournament(id: string) {
  return database.write((transaction) => deleteRecords(transaction, 'tournaments', [id]));
}

beforeEach(async () => {
  ({ database } = await createTestDatabase());
  profileId = await addProfile(database);
  await grantPro(database);
  await addCompetition();
});

it('sums the record over every tournament', async () => {
  expect(sumMatchRecord(await readCounts())).toEqual({ win: 6, loss: 3, draw: 0 });
});

it('counts named submissions as one method', async () => {
  expect(listMethodRecords(await readCounts())).toMatchObject([
    { method: 'submission', record: { win: 3, loss: 1 } },
    { method: 'points', record: { win: 2, loss: 1 } },
    { method: 'advantages', record: { win: 0, loss: 1 } },
    { method: 'decision', record: { win: 1, loss: 0 } },
  ]);
});

it('leaves out the matches of another profile', async () => {
  expect(await readCounts(await addProfile(database, { name: 'Mia' }))).toEqual([]);
});

it('leaves the matches of a deleted tournament out of the record', async () => {
  await deleteTournament('demo-tournament-1');
  expect(sumMatchRecord(await readCounts())).toEqual({ win: 3, loss: 2, draw: 0 });
});

it('hides a match of a deleted tournament', async () => {
  await deleteTournament('demo-tournament-1');
  expect(await database.read((reader) => getMatchDetail(reader, 'demo-match-0'))).toBeNull();
});

it('lists each tournament once across pages', async () => {
  await addCompetition(10);
  const first = await database.read((reader) => getTournamentPage(reader, profileId, null));
  const second = await database.read((reader) =>
    getTournamentPage(reader, profileId, first.nextCursor),
  );
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, second.nextCursor]).toEqual([40, 40, null]);
});

it('offers the latest tournaments held for a new match', async () => {
  expect(await readChoiceIds()).toEqual(['demo-tournament-1', 'demo-tournament-2']);
});

it('offers the preferred tournament first', async () => {
  expect(await readChoiceIds('demo-tournament-3')).toEqual([
    'demo-tournament-3',
    'demo-tournament-1',
  ]);
});

it('refuses to save a scoreboard result into a deleted tournament', async () => {
  await deleteTournament('demo-tournament-1');
  const result = database.write((transaction) =>
    saveScoreboardMatch(transaction, createScoreboard(profileId, 5), {
      matchId: 'final',
      opponent: 'R. Costa',
      submission: '',
      tournamentId: 'demo-tournament-1',
      tournamentName: '',
    }),
  );
  await expect(result).rejects.toThrow('that tournament was deleted');
});
