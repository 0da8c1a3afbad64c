import { and, count, eq, gte, lt, sql } from 'drizzle-orm';

import type { RankHistory, TrainingTotal } from '@/domain/rank-history';

import type { Reader } from '../database';
import { listPromotions } from './profiles';
import { sessions } from '../schema/records';

/** Sort before and after every date. */
export const MIN_DATE = '0000-01-01';
const MAX_DATE = '9999-12-31~';

/** Splits the profile's training at each promotion. The promotion day counts toward the new rank. */
export async function getRankHistory(reader: Reader, profileId: string): Promise<RankHistory> {
  const promotions = await listPromotions(reader, profileId);
  const dates = [MIN_DATE, ...promotions.map(({ date }) => date)];
  const bounds = dates.map((date, index) => [date, dates[index + 1] ?? MAX_DATE]);

  const periodIndex = sql<number>`period.key`;
  const rows = await reader.orm
    .select({
      periodIndex,
      sessionCount: count(),
      minutes: sql<number>`sum(${sessions.durationMin})`,
    })
    .from(sql`json_each(${JSON.stringify(bounds)}) as period`)
    .crossJoin(sessions)
    .where(
      and(
        eq(sessions.profileId, profileId),
        gte(sessions.date, sql`period.value ->> 0`),
        lt(sessions.date, sql`period.value ->> 1`),
      ),
    )
    .groupBy(periodIndex);

  function getTotal(index: number): TrainingTotal {
    const { sessionCount = 0, minutes = 0 } = rows.find((row) => row.periodIndex === index) ?? {};
    return { sessionCount, minutes };
  }
  return {
    unranked: getTotal(0),
    periods: promotions.map((promotion, index) => ({ promotion, ...getTotal(index + 1) })),
  };
}
