import fc from 'fast-check';

import { type Belt, BELTS } from '@/domain/belt';
import { addLocalDays } from '@/domain/local-date';
import { listBeltTotals, sumTraining } from '@/domain/rank-history';
import type { TagRole, TagSelection } from '@/domain/records/session';
import { addPartner, addProfile, addSession, createTestDatabase } from '@test/test-database';

import type { Database } from '../database';
import { deleteRecords, saveRecord } from '../records';
import { getProgress, getTopSubmissions, getTrainingDay, type Progress } from './progress';
import { getMilestoneSummary, getMonthSummary } from './share-summaries';

const TODAY = '2027-01-10';

let database: Database;
let profileId: string;

beforeEach(async () => {
  ({ database } = await createTestDatabase());
  profileId = await addProfile(database, { belt: 'blue', stripes: 0, promotionDate: '2026-06-01' });
});

function readProgress(id = profileId): Promise<Progress> {
  return database.read((reader) => getProgress(reader, id, TODAY));
}

function addPromotion(id: string, belt: Belt, stripes: number, date: string): Promise<void> {
  return database.write((transaction) =>
    saveRecord(transaction, 'promotions', {
      id: transaction.createId(),
      profileId: id,
      belt,
      stripes,
      date,
    }),
  );
}

function createTag(techniqueKey: string, role: TagRole, occurrenceCount = 1): TagSelection {
  return { techniqueKey, role, occurrenceCount };
}

describe('hours by rank', () => {
  it('counts the promotion day toward the new rank', async () => {
    await addPromotion(profileId, 'blue', 1, '2026-12-01');
    await addSession(database, profileId, { date: '2026-05-31', durationMin: 60 });
    await addSession(database, profileId, { date: '2026-06-01', durationMin: 90 });
    await addSession(database, profileId, { date: '2026-11-30', durationMin: 60 });
    await addSession(database, profileId, { date: '2026-12-01', durationMin: 120 });

    const { unranked, periods } = (await readProgress()).rankHistory;

    expect([unranked, ...periods].map(({ minutes }) => minutes)).toEqual([60, 150, 120]);
  });

  it('orders promotions by date, whatever the order of entry', async () => {
    await addPromotion(profileId, 'blue', 2, '2026-12-01');
    await addPromotion(profileId, 'white', 4, '2025-01-01');

    const { periods } = (await readProgress()).rankHistory;

    expect(listBeltTotals(periods)).toMatchObject([
      { belt: 'blue', stripes: 2, startDate: '2026-06-01' },
      { belt: 'white', stripes: 4, startDate: '2025-01-01' },
    ]);
  });

  it('always adds up to the total hours', async () => {
    // A narrow range of dates makes sessions and promotions share days.
    const date = fc.nat(12).map((dayCount) => addLocalDays('2026-05-26', dayCount));
    const promotions = fc.array(fc.tuple(fc.constantFrom(...BELTS), fc.nat(4), date));
    const sessions = fc.array(fc.record({ date, durationMin: fc.integer({ min: 5, max: 480 }) }));

    await fc.assert(
      fc.asyncProperty(promotions, sessions, async (promotionValues, sessionValues) => {
        const id = await addProfile(database);
        for (const values of promotionValues) {
          await addPromotion(id, ...values);
        }
        for (const values of sessionValues) {
          await addSession(database, id, values);
        }
        const { minutes, rankHistory } = await readProgress(id);
        const { unranked, periods } = rankHistory;

        expect(minutes).toBe(sessionValues.reduce((sum, { durationMin }) => sum + durationMin, 0));
        expect(sumTraining([unranked, ...periods]).minutes).toBe(minutes);
        expect(sumTraining([unranked, ...listBeltTotals(periods)]).minutes).toBe(minutes);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

it('gives the heatmap the daily totals of its 52 weeks only', async () => {
  for (const date of ['2026-01-11', '2026-01-12', '2026-01-12', '2027-01-11']) {
    await addSession(database, profileId, { date });
  }
  expect((await readProgress()).dailyTotals).toEqual([
    { date: '2026-01-12', sessionCount: 2, minutes: 120 },
  ]);
});

it('ranks submissions by their occurrences in one role', async () => {
  await addSession(database, profileId, {
    tags: [createTag('armbar', 'subSuffered'), createTag('kimura', 'subSuffered', 3)],
  });
  await addSession(database, profileId, {
    tags: [createTag('armbar', 'subSuffered'), createTag('armbar', 'subLanded', 9)],
  });
  expect(
    (await database.read((reader) => getTopSubmissions(reader, profileId))).topSuffered,
  ).toEqual([
    { techniqueKey: 'kimura', occurrenceCount: 3 },
    { techniqueKey: 'armbar', occurrenceCount: 2 },
  ]);
});

it('leaves out the submissions of a deleted session', async () => {
  const id = await addSession(database, profileId, { tags: [createTag('armbar', 'subLanded')] });
  await database.write((transaction) => deleteRecords(transaction, 'sessions', [id]));
  expect((await database.read((reader) => getTopSubmissions(reader, profileId))).topLanded).toEqual(
    [],
  );
});

it("never shows one profile's data in another's figures", async () => {
  const readFigures = (): Promise<unknown> =>
    database.read(async (reader) => [
      await getProgress(reader, profileId, TODAY),
      await getTopSubmissions(reader, profileId),
      await getTrainingDay(reader, profileId, TODAY),
      await getMonthSummary(reader, profileId, '2027-01-01'),
      await getMilestoneSummary(reader, profileId, 1),
      await getMilestoneSummary(reader, profileId, 2),
    ]);
  await addSession(database, profileId, { tags: [createTag('armbar', 'subLanded')] });
  const expectedFigures = await readFigures();

  const partnerId = await addPartner(database);
  const childId = await addProfile(database, { name: 'Mia', isChild: true, weeklyGoal: 1 });
  await addPromotion(childId, 'grey', 1, '2027-01-02');
  for (const date of ['2026-12-28', '2027-01-04', '2027-01-05', TODAY]) {
    await addSession(database, childId, {
      date,
      tags: [createTag('kimura', 'subLanded', 5), createTag('americana', 'subSuffered')],
      pendingRounds: [{ partnerId, partnerBelt: 'blue', tapsGiven: 1, tapsReceived: 0 }],
    });
  }

  expect(await readFigures()).toEqual(expectedFigures);
});

describe('share summaries', () => {
  it('covers the whole month and no other', async () => {
    for (const date of ['2026-10-31', '2026-11-01', '2026-11-30', '2026-12-01']) {
      await addSession(database, profileId, { date });
    }
    const summary = await database.read((reader) =>
      getMonthSummary(reader, profileId, '2026-11-01'),
    );
    expect(summary).toMatchObject({ sessionCount: 2, minutes: 120 });
  });

  it('shows a milestone with the figures and rank of its day', async () => {
    await addPromotion(profileId, 'blue', 1, '2026-12-01');
    for (const date of ['2026-12-05', '2026-07-01', '2026-08-01']) {
      await addSession(database, profileId, { date });
    }
    expect(
      await database.read((reader) => getMilestoneSummary(reader, profileId, 2)),
    ).toMatchObject({ date: '2026-08-01', minutes: 120, rank: { belt: 'blue', stripes: 0 } });
  });

  it("holds no partner's name, even one in a custom technique", async () => {
    const partnerId = await addPartner(database, { name: 'Priya' });
    await database.write((transaction) =>
      saveRecord(transaction, 'customTechniques', {
        id: 'custom',
        name: 'Priya’s choke',
        category: 'submission',
      }),
    );
    await addSession(database, profileId, {
      notes: 'Rolled with Priya',
      tags: [createTag('custom', 'subLanded'), createTag('custom', 'drilled')],
      pendingRounds: [{ partnerId, partnerBelt: 'blue', tapsGiven: 1, tapsReceived: 0 }],
    });
    const summary = await database.read((reader) =>
      getMonthSummary(reader, profileId, '2027-01-01'),
    );
    expect(summary.roundCount).toBe(1);
    expect(JSON.stringify(summary)).not.toContain('Priya');
  });
});
