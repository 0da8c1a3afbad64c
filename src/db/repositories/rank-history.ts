import { and, eq, gte, lt, sql } from 'drizzle-orm';

import type { RankHistory, TrainingTotal } from '@/domain/rank-history';

import type { Reader } from '../database';
import { listPromotions } from './profiles';
import { sessions } from '../schema/records';

/** Sort before and after every date. */
export const MIN_DATE = '0000-01-01';
const MAX_DATE = '9999-99-99';

const NO_TRAINING: TrainingTotal = { sessionCount: 0, minutes: 0 };

/** Splits the profile's training at each promotion. The promotion day counts toward the new rank. */
export async function getRankHistory(reader: Reader, profileId: string): Promise<RankHistory> {
  const promotions = await listPromotions(reader, profileId);
  const dates = [MIN_DATE, ...promotions.map(({ date }) => date)];
  const bounds = dates.map((date, index) => [date, dates[index + 1] ?? MAX_DATE]);

  // Subqueries read each period as one index range, where a grouped join would sort every session.
  const isInPeriod = and(
    eq(sessions.profileId, profileId),
    gte(sessions.date, sql`period.value ->> 0`),
    lt(sessions.date, sql`period.value ->> 1`),
  );
  const [unranked = NO_TRAINING, ...totals] = await reader.orm
    .select({
      sessionCount: sql<number>`(select count(*) from ${sessions} where ${isInPeriod})`,
      minutes: sql<number>`(select total(${sessions.durationMin}) from ${sessions} where ${isInPeriod})`,
    })
    .from(sql`json_each(${JSON.stringify(bounds)}) as period`)
    .orderBy(sql`period.key`);
  return {
    unranked,
    periods: promotions.map((promotion, index) => ({
      promotion,
      ...(totals[index] ?? NO_TRAINING),
    })),
  };
}
