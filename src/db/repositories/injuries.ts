import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import { type InjuryFormValues, injuryReminderSchema } from '@/domain/injury';
import type { Injury } from '@/domain/records/injury';
import { UserError } from '@/domain/user-error';

import type { Reader, Transaction } from '../database';
import { defineLocalValue } from '../local-values';
import { getRecord, saveRecord } from '../records';
import { injuries, profiles } from '../schema/records';

const PAGE_SIZE = 20;
const NEWEST_FIRST = [desc(injuries.startDate), desc(injuries.id)];

export const INJURY_REMINDER = defineLocalValue('injuryReminder', injuryReminderSchema);

/** Returns the active injuries of every profile, because one reminder covers the whole device. */
export function listActiveInjuries({ orm }: Reader): Promise<Injury[]> {
  return orm
    .select(getTableColumns(injuries))
    .from(injuries)
    .innerJoin(profiles, eq(profiles.id, injuries.profileId))
    .where(eq(injuries.status, 'active'))
    .orderBy(...NEWEST_FIRST);
}

export type InjuryCursor = Pick<Injury, 'startDate' | 'id'>;

export async function getHealedInjuryPage(
  { orm }: Reader,
  profileId: string,
  after: InjuryCursor | null,
): Promise<{ items: Injury[]; nextCursor: InjuryCursor | null }> {
  const isAfterCursor = after
    ? sql`(${injuries.startDate}, ${injuries.id}) < (${after.startDate}, ${after.id})`
    : undefined;
  const items = await orm
    .select()
    .from(injuries)
    .where(and(eq(injuries.profileId, profileId), eq(injuries.status, 'healed'), isAfterCursor))
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE);
  return { items, nextCursor: items[PAGE_SIZE - 1] ?? null };
}

/** Saves the form's fields, and keeps the status and check-ins of the stored injury. */
export async function saveInjuryForm(
  transaction: Transaction,
  values: InjuryFormValues,
): Promise<void> {
  const stored = await getRecord(transaction, 'injuries', values.id);
  await saveRecord(transaction, 'injuries', {
    status: 'active',
    healedDate: null,
    checkIns: [],
    ...stored,
    ...values,
  });
}

export async function updateInjury(
  transaction: Transaction,
  injuryId: string,
  update: (injury: Injury) => Injury,
): Promise<void> {
  const injury = await getRecord(transaction, 'injuries', injuryId);
  if (!injury) {
    throw new UserError('Not saved: this injury is no longer in your log.');
  }
  await saveRecord(transaction, 'injuries', update(injury));
}
