import { and, between, desc, eq, sql } from 'drizzle-orm';

import type { TagRole } from '@/domain/records/session';

import type { Reader } from '../database';
import type { DateRange } from './training-totals';
import { sessions, techniqueTags } from '../schema/records';

export type TechniqueCount = { techniqueKey: string; occurrenceCount: number };

export type TopTechniqueOptions = {
  profileId: string;
  role: TagRole;
  limit: number;
  /** Defaults to the whole log. */
  range?: DateRange;
};

/** Returns the techniques most often tagged with `role`, such as the submissions suffered most. */
export async function listTopTechniques(
  { orm }: Reader,
  { profileId, role, limit, range }: TopTechniqueOptions,
): Promise<TechniqueCount[]> {
  const occurrenceCount = sql<number>`sum(${techniqueTags.occurrenceCount})`;
  return (
    orm
      .select({ techniqueKey: techniqueTags.techniqueKey, occurrenceCount })
      .from(sessions)
      // A cross join fixes the loop order, in which both indexes cover the query.
      .crossJoin(techniqueTags)
      .where(
        and(
          eq(sessions.profileId, profileId),
          range ? between(sessions.date, range.startDate, range.endDate) : undefined,
          eq(techniqueTags.sessionId, sessions.id),
          eq(techniqueTags.role, role),
        ),
      )
      .groupBy(techniqueTags.techniqueKey)
      .orderBy(desc(occurrenceCount), techniqueTags.techniqueKey)
      .limit(limit)
  );
}
