import type { Belt } from '@/domain/belt';
import type { RoundResult } from '@/domain/records/round';
import type { TagSelection } from '@/domain/records/session';
import { addProfile, addSession, createTestDatabase } from '@test/test-database';

import type { Database } from '../database';
import { deleteRecords } from '../records';
import { getStatistics, type Statistics, type StatisticsFilter } from './statistics';

let database: Database;
let profileId: string;

beforeEach(async () => {
  ({ database } = await createTestDatabase());
  profileId = await addProfile(database);
});

function readStatistics(overrides: Partial<StatisticsFilter> = {}): Promise<Statistics> {
  return database.read((reader) =>
    getStatistics(reader, {
      profileId,
      today: '2027-01-10',
      period: '3 months',
      kind: null,
      ...overrides,
    }),
  );
}

function createRound(partnerBelt: Belt, tapsGiven: number, tapsReceived: number): RoundResult {
  return { partnerId: 'partner', partnerBelt, tapsGiven, tapsReceived };
}

function createDrills(...techniqueKeys: string[]): TagSelection[] {
  return techniqueKeys.map((techniqueKey) => ({
    techniqueKey,
    role: 'drilled',
    occurrenceCount: 1,
  }));
}

it('totals each calendar month of the period, including an empty one', async () => {
  await addSession(database, profileId, { date: '2026-10-31', durationMin: 45 });
  await addSession(database, profileId, { date: '2026-11-01', durationMin: 90 });
  await addSession(database, profileId, { date: '2027-01-04', durationMin: 60 });
  await addSession(database, profileId, { date: '2027-01-10', durationMin: 60 });
  expect((await readStatistics()).buckets).toMatchObject([
    { startDate: '2026-11-01', sessionCount: 1, minutes: 90 },
    { startDate: '2026-12-01', sessionCount: 0, minutes: 0 },
    { startDate: '2027-01-01', sessionCount: 2, minutes: 120 },
  ]);
});

it('totals a log of more than two years by year', async () => {
  await addSession(database, profileId, { date: '2025-01-15' });
  await addSession(database, profileId, { date: '2025-12-15' });
  expect((await readStatistics({ period: 'All' })).buckets).toMatchObject([
    { startDate: '2025-01-01', sessionCount: 2 },
    { startDate: '2026-01-01', sessionCount: 0 },
    { startDate: '2027-01-01', sessionCount: 0 },
  ]);
});

it('counts only the sessions and rounds of the chosen kind', async () => {
  await addSession(database, profileId, { kind: 'gi', pendingRounds: [createRound('blue', 3, 0)] });
  await addSession(database, profileId, {
    kind: 'nogi',
    pendingRounds: [createRound('blue', 1, 2)],
  });
  expect((await readStatistics({ kind: 'nogi' })).summary).toMatchObject({
    sessionCount: 1,
    tapsGiven: 1,
    tapsReceived: 2,
  });
});

it('averages effort over sessions, not over months', async () => {
  await addSession(database, profileId, { date: '2026-12-01', effort: 1 });
  await addSession(database, profileId, { effort: 4 });
  await addSession(database, profileId, { effort: 4 });
  expect((await readStatistics()).summary.averageEffort).toBe(3);
});

it('groups rounds by the partner’s belt, in rank order', async () => {
  const pendingRounds = [
    createRound('black', 0, 4),
    createRound('blue', 2, 1),
    createRound('blue', 0, 1),
  ];
  await addSession(database, profileId, { pendingRounds });
  expect((await readStatistics()).beltRecords).toEqual([
    { belt: 'blue', roundCount: 2, tapsGiven: 2, tapsReceived: 2 },
    { belt: 'black', roundCount: 1, tapsGiven: 0, tapsReceived: 4 },
  ]);
});

it('totals rounds in their own month, up to today', async () => {
  for (const date of ['2026-10-31', '2026-11-30', '2027-01-10', '2027-01-11']) {
    await addSession(database, profileId, { date, pendingRounds: [createRound('blue', 1, 0)] });
  }
  expect((await readStatistics()).buckets.map(({ roundCount }) => roundCount)).toEqual([1, 0, 1]);
});

it('totals rounds in their own year', async () => {
  for (const date of ['2024-12-31', '2025-01-01', '2025-12-31']) {
    await addSession(database, profileId, { date, pendingRounds: [createRound('blue', 1, 0)] });
  }
  const { buckets } = await readStatistics({ period: 'All' });
  expect(buckets.map(({ roundCount }) => roundCount)).toEqual([1, 2, 0, 0]);
});

it('leaves out the rounds of a deleted session', async () => {
  const id = await addSession(database, profileId, { pendingRounds: [createRound('blue', 1, 0)] });
  await database.write((transaction) => deleteRecords(transaction, 'sessions', [id]));
  expect((await readStatistics()).summary.roundCount).toBe(0);
});

it('leaves out another profile’s sessions', async () => {
  await addSession(database, await addProfile(database, { name: 'Mia' }));
  expect((await readStatistics()).summary.sessionCount).toBe(0);
});

describe('drilled techniques', () => {
  beforeEach(async () => {
    await addSession(database, profileId, {
      date: '2025-03-01',
      tags: createDrills('kimura', 'armbar'),
    });
    await addSession(database, profileId, {
      date: '2026-12-01',
      tags: createDrills('bridge', 'armbar'),
    });
    await addSession(database, profileId, { date: '2027-01-05', tags: createDrills('armbar') });
  });

  it('ranks the most drilled within the period', async () => {
    expect((await readStatistics()).mostDrilled).toMatchObject([
      { techniqueKey: 'armbar', periodCount: 2 },
      { techniqueKey: 'bridge', periodCount: 1 },
    ]);
  });

  it('ranks those not drilled for longest across the whole log', async () => {
    expect((await readStatistics()).leastRecentlyDrilled).toMatchObject([
      { techniqueKey: 'kimura', lastDate: '2025-03-01' },
      { techniqueKey: 'bridge', lastDate: '2026-12-01' },
      { techniqueKey: 'armbar', lastDate: '2027-01-05' },
    ]);
  });
});
