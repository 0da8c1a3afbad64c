import { eq, sql } from 'drizzle-orm';

import type { GamePlan, GamePlanNode } from '@/domain/records/game-plan';
import { UserError } from '@/domain/user-error';

import type { Reader, Transaction } from '../database';
import { getRecord, saveRecord } from '../records';
import { gamePlans } from '../schema/records';

export type GamePlanSummary = Pick<GamePlan, 'id' | 'name'> & {
  nodeCount: number;
  firstNode: GamePlanNode | null;
};

/** Lists the profile's plans by name, without loading their graphs. */
export async function listGamePlans(
  { orm }: Reader,
  profileId: string,
): Promise<GamePlanSummary[]> {
  const rows = await orm
    .select({
      id: gamePlans.id,
      name: gamePlans.name,
      nodeCount: sql<number>`json_array_length(${gamePlans.nodes})`,
      firstNode: sql`${gamePlans.nodes} -> 0`.mapWith(JSON.parse),
    })
    .from(gamePlans)
    .where(eq(gamePlans.profileId, profileId));
  const collator = new Intl.Collator();
  return rows.sort((left, right) => collator.compare(left.name, right.name));
}

export type GamePlanEdit = { previous: GamePlan; next: GamePlan };

/** Applies `getChanges` to the stored plan, so that it never overwrites a newer edit. */
export async function updateGamePlan(
  transaction: Transaction,
  planId: string,
  getChanges: (plan: GamePlan) => Partial<Pick<GamePlan, 'name' | 'nodes' | 'edges'>>,
): Promise<GamePlanEdit> {
  const previous = await getRecord(transaction, 'gamePlans', planId);
  if (!previous) {
    throw new UserError('Not saved: this plan was deleted.');
  }
  const next = { ...previous, ...getChanges(previous) };
  await saveRecord(transaction, 'gamePlans', next);
  return { previous, next };
}
