import { and, desc, eq } from 'drizzle-orm';

import { addLocalDays, type LocalDate } from '@/domain/local-date';
import type { Issue } from '@/domain/records/issue';

import type { Reader, Transaction } from '../database';
import { saveRecord } from '../records';
import { listTopTechniques, type TechniqueCount } from './top-techniques';
import { issues } from '../schema/records';

export const TREND_DAY_COUNT = 90;
const SUGGESTION_DAY_COUNT = 365;
const SUGGESTION_COUNT = 3;
/** More than the number of distinct submissions in any log. */
const SUBMISSION_LIMIT = 1000;

/** How often the linked submission was suffered in the last `TREND_DAY_COUNT` days, and before. */
export type IssueTrend = { recentCount: number; previousCount: number };

export type IssueEntry = { issue: Issue; trend: IssueTrend };

export type IssueOverview = {
  /** Newest first. */
  entries: IssueEntry[];
  /** The submissions suffered most in the last year that have no issue yet. */
  suggestions: TechniqueCount[];
};

function getCount(counts: readonly TechniqueCount[], techniqueKey: string | null): number {
  return counts.find((entry) => entry.techniqueKey === techniqueKey)?.occurrenceCount ?? 0;
}

export async function getIssueOverview(
  reader: Reader,
  profileId: string,
  today: LocalDate,
): Promise<IssueOverview> {
  function listSuffered(endDate: LocalDate, dayCount: number): Promise<TechniqueCount[]> {
    const range = { startDate: addLocalDays(endDate, 1 - dayCount), endDate };
    const role = 'subSuffered';
    return listTopTechniques(reader, { profileId, role, limit: SUBMISSION_LIMIT, range });
  }

  const rows = await reader.orm
    .select()
    .from(issues)
    .where(eq(issues.profileId, profileId))
    .orderBy(desc(issues.createdAt), issues.id);
  const recentCounts = await listSuffered(today, TREND_DAY_COUNT);
  const previousCounts = await listSuffered(addLocalDays(today, -TREND_DAY_COUNT), TREND_DAY_COUNT);
  const yearCounts = await listSuffered(today, SUGGESTION_DAY_COUNT);
  const linkedKeys = new Set(rows.map(({ techniqueKey }) => techniqueKey));

  return {
    entries: rows.map((issue) => ({
      issue,
      trend: {
        recentCount: getCount(recentCounts, issue.techniqueKey),
        previousCount: getCount(previousCounts, issue.techniqueKey),
      },
    })),
    suggestions: yearCounts
      .filter(({ techniqueKey }) => !linkedKeys.has(techniqueKey))
      .slice(0, SUGGESTION_COUNT),
  };
}

/** Opens an issue about a technique unless the profile has one, so a double tap adds one. */
export async function addTechniqueIssue(
  transaction: Transaction,
  { profileId, techniqueKey, text }: { profileId: string; techniqueKey: string; text: string },
): Promise<void> {
  const existingRows = await transaction.orm
    .select({ id: issues.id })
    .from(issues)
    .where(and(eq(issues.profileId, profileId), eq(issues.techniqueKey, techniqueKey)));
  if (existingRows.length === 0) {
    const { createId, now } = transaction;
    await saveRecord(transaction, 'issues', {
      id: createId(),
      profileId,
      text,
      status: 'open',
      techniqueKey,
      createdAt: now,
    });
  }
}
