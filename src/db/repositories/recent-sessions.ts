import { desc, eq } from 'drizzle-orm';

import type { Reader } from '../database';
import { sessions } from '../schema/records';

/** Sorts sessions newest first, in the order of the `sessionsByDate` index. */
export const NEWEST_SESSION_FIRST = [
  desc(sessions.date),
  desc(sessions.startMinute),
  desc(sessions.id),
];

const RECENT_SESSION_COUNT = 40;

/** Returns the ids of the sessions that suggestions are drawn from, newest first. */
export async function listRecentSessionIds({ orm }: Reader, profileId: string): Promise<string[]> {
  const rows = await orm
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.profileId, profileId))
    .orderBy(...NEWEST_SESSION_FIRST)
    .limit(RECENT_SESSION_COUNT);
  return rows.map((row) => row.id);
}
