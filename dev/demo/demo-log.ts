import type { Database } from '@/db/database';
import { setLocalValue } from '@/db/local-values';
import { saveRecord, saveRecords } from '@/db/records';
import { claimMilestone } from '@/db/repositories/milestones';
import { ACTIVE_PROFILE_ID, getProfileState, setWeeklyGoal } from '@/db/repositories/profiles';
import { ADULT_BELTS, type Rank } from '@/domain/belt';
import { createRange, splitIntoChunks } from '@/domain/collections';
import { toLocalDate } from '@/domain/local-date';

import {
  createDemoNote,
  createDemoPartners,
  createDemoPromotions,
  createDemoRounds,
  createDemoSessions,
  createDemoTags,
  type DemoContext,
} from './demo-records';
import { createSeededRandom } from './seeded-random';

const EARLY_RANKS: Rank[] = [
  { belt: 'white', stripes: 4 },
  ...createRange(0, 2).map((stripes) => ({ belt: 'blue' as const, stripes })),
];
const ALL_RANKS: Rank[] = ADULT_BELTS.flatMap((belt) =>
  createRange(0, 4).map((stripes) => ({ belt, stripes })),
);

export const DEMO_LOG_SIZES = {
  small: {
    sessionCount: 100,
    sessionsPerWeek: 3,
    partnerCount: 20,
    noteCount: 12,
    ranks: EARLY_RANKS,
  },
  /** Twenty years. */
  large: {
    sessionCount: 5220,
    sessionsPerWeek: 5,
    partnerCount: 300,
    noteCount: 2000,
    ranks: ALL_RANKS,
  },
  /** Ten times `large`, in the same twenty years. */
  huge: {
    sessionCount: 52_200,
    sessionsPerWeek: 55,
    partnerCount: 3000,
    noteCount: 20_000,
    ranks: ALL_RANKS,
  },
};
export type DemoLogSize = keyof typeof DEMO_LOG_SIZES;

const SESSIONS_PER_BATCH = 500;

/** Adds a demo log to the active profile, or to a new one, and returns the profile's id. */
export function loadDemoLog(
  database: Database,
  size: DemoLogSize,
  seed = 20_270_110,
): Promise<string> {
  const { sessionCount, sessionsPerWeek, partnerCount, noteCount, ranks } = DEMO_LOG_SIZES[size];
  return database.write(async (transaction) => {
    const { now, createId } = transaction;
    const { activeProfile } = await getProfileState(transaction);
    const profileId = activeProfile?.id ?? createId();
    if (!activeProfile) {
      await saveRecord(transaction, 'profiles', {
        id: profileId,
        name: 'Alex',
        isChild: false,
        createdAt: now,
      });
      await setWeeklyGoal(transaction, profileId, 3);
      await setLocalValue(transaction, ACTIVE_PROFILE_ID, profileId);
    }

    const context: DemoContext = {
      profileId,
      today: toLocalDate(now),
      random: createSeededRandom(seed),
      createId,
    };
    const partners = createDemoPartners(context, partnerCount);
    const sessions = createDemoSessions(context, sessionCount, sessionsPerWeek);
    const firstDate = sessions.at(-1)?.date ?? context.today;
    const notes = createRange(1, noteCount).map(() =>
      createDemoNote(context, context.random.pickItem(sessions).date),
    );

    await saveRecords(transaction, 'promotions', createDemoPromotions(context, ranks, firstDate));
    await saveRecords(transaction, 'partners', partners);
    await saveRecords(transaction, 'notes', notes);
    for (const batch of splitIntoChunks(sessions, SESSIONS_PER_BATCH)) {
      await saveRecords(transaction, 'sessions', batch);
      await saveRecords(
        transaction,
        'rounds',
        batch.flatMap((session) => createDemoRounds(context, session, partners)),
      );
      await saveRecords(
        transaction,
        'techniqueTags',
        batch.flatMap((session) => createDemoTags(context, session)),
      );
    }
    // A demo log's milestones lie in its past.
    await claimMilestone(transaction, profileId);
    return profileId;
  });
}
