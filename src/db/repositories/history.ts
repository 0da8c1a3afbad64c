import { getWeekStart, type LocalDate } from '@/domain/local-date';
import { getCurrentGoal, getWeekGoal } from '@/domain/streak';

import type { Reader } from '../database';
import { listGoalChanges } from './profiles';
import { listSessionSummaries, type SessionCursor, type SessionSummary } from './session-list';
import { getWeeklySessionCounts } from './training-totals';

const PAGE_SIZE = 30;

export type HistoryWeek = { weekStart: LocalDate; sessionCount: number; weeklyGoal: number };
export type HistoryEntry = SessionSummary & { week: HistoryWeek };

type HistoryOptions = {
  profileId: string;
  today: LocalDate;
  searchQuery: string;
  after: SessionCursor | null;
};

/** Returns one page of sessions. A week's figures cover the whole week, whatever the search. */
export async function getHistoryPage(
  reader: Reader,
  { today, ...options }: HistoryOptions,
): Promise<{ items: HistoryEntry[]; nextCursor: SessionCursor | null }> {
  const summaries = await listSessionSummaries(reader, { ...options, limit: PAGE_SIZE });
  const newest = summaries[0];
  const oldest = summaries.at(-1);
  if (!newest || !oldest) {
    return { items: [], nextCursor: null };
  }

  const goalHistory = await listGoalChanges(reader, options.profileId);
  const sessionCounts = await getWeeklySessionCounts(reader, options.profileId, {
    startDate: oldest.date,
    endDate: newest.date,
  });
  const currentWeekStart = getWeekStart(today);
  const items = summaries.map((summary) => {
    const weekStart = getWeekStart(summary.date);
    const weeklyGoal =
      weekStart < currentWeekStart
        ? getWeekGoal(goalHistory, weekStart)
        : getCurrentGoal(goalHistory);
    return {
      ...summary,
      week: { weekStart, sessionCount: sessionCounts.get(weekStart) ?? 0, weeklyGoal },
    };
  });
  return { items, nextCursor: summaries.length === PAGE_SIZE ? oldest : null };
}
