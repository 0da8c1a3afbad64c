import { createRange } from '@/domain/collections';
import { addLocalDays } from '@/domain/local-date';
import { addProfile, addSession, createTestDatabase } from '@test/test-database';

import { getHistoryPage } from './history';
import { getCurrentStreak, listDailyTotals } from './training-totals';

const TODAY = '2027-01-10';

let database, profileId;

beforeEach(async () => {
  ({ database } = await createTestDatabase());
  profileId = await addProfile(database, { weeklyGoal: 1 });
});

it.each([25, 26, 27, 110])(
  'counts a streak of %i weeks that began before the profile was created',
  async (weekCount) => {
    for (const weeksAgo of createRange(0, weekCount - 1)) {
      await addSession(database, profileId, { date: addLocalDays(TODAY, -7 * weeksAgo) });
    }
    expect(await database.read((reader) => getCurrentStreak(reader, profileId, TODAY))).toBe(
      weekCount,
    );
  },
);

it('gives all the minutes of a session that passes midnight to its start date', async () => {
  await addSession(database, profileId, {
    date: '2027-01-08',
    startMinute: 1435,
    durationMin: 480,
  });
  const totals = await database.read((reader) =>
    listDailyTotals(reader, profileId, { startDate: '2027-01-04', endDate: TODAY }),
  );
  expect(totals).toEqual([{ date: '2027-01-08', sessionCount: 1, minutes: 480 }]);
});

it('pages through sessions that share a start time without a gap or a repeat', async () => {
  const sessionIds = await Promise.all(
    createRange(1, 70).map(() => addSession(database, profileId)),
  );
  const listedIds = [];
  let after = null;
  do {
    const page = await database.read((reader) =>
      getHistoryPage(reader, { profileId, today: TODAY, searchQuery: '', after }),
    );
    listedIds.push(...page.items.map(({ id }) => id));
    after = page.nextCursor;
  } while (after);
  expect(listedIds.sort()).toEqual(sessionIds.sort());
});
