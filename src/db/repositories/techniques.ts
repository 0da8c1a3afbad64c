import { and, count, eq, sql } from 'drizzle-orm';

import type { LocalDate } from '@/domain/local-date';
import type { TagRole } from '@/domain/records/session';

import type { Reader, Transaction } from '../database';
import { deleteRecords, restoreRecords } from '../records';
import { notes, sessions, techniqueTags } from '../schema/records';

export type TechniqueActivity = {
  counts: Record<TagRole, number>;
  lastDrilledDate: LocalDate | null;
  noteCount: number;
};

export async function getTechniqueActivity(
  { orm }: Reader,
  profileId: string,
  techniqueKey: string,
): Promise<TechniqueActivity> {
  // A cross join fixes the join order, so only this technique's tags are read.
  const totals = await orm
    .select({
      role: techniqueTags.role,
      occurrenceCount: sql<number>`sum(${techniqueTags.occurrenceCount})`,
      lastDate: sql<LocalDate>`max(${sessions.date})`,
    })
    .from(techniqueTags)
    .crossJoin(sessions)
    .where(
      and(
        eq(techniqueTags.techniqueKey, techniqueKey),
        eq(sessions.id, techniqueTags.sessionId),
        eq(sessions.profileId, profileId),
      ),
    )
    .groupBy(techniqueTags.role);
  const [noteRow] = await orm
    .select({ count: count() })
    .from(notes)
    .where(and(eq(notes.profileId, profileId), eq(notes.techniqueKey, techniqueKey)));

  const counts = { drilled: 0, subLanded: 0, subSuffered: 0 };
  for (const { role, occurrenceCount } of totals) {
    counts[role] = occurrenceCount;
  }
  return {
    counts,
    lastDrilledDate: totals.find(({ role }) => role === 'drilled')?.lastDate ?? null,
    noteCount: noteRow?.count ?? 0,
  };
}

export type DeletedTechnique = { techniqueKey: string; tagIds: string[] };

/** Also removes the technique from every session, where it would otherwise have no name. */
export async function deleteCustomTechnique(
  transaction: Transaction,
  techniqueKey: string,
): Promise<DeletedTechnique> {
  const tags = await transaction.orm
    .select({ id: techniqueTags.id })
    .from(techniqueTags)
    .where(eq(techniqueTags.techniqueKey, techniqueKey));
  const tagIds = tags.map(({ id }) => id);
  await deleteRecords(transaction, 'techniqueTags', tagIds);
  await deleteRecords(transaction, 'customTechniques', [techniqueKey]);
  return { techniqueKey, tagIds };
}

export async function restoreCustomTechnique(
  transaction: Transaction,
  { techniqueKey, tagIds }: DeletedTechnique,
): Promise<void> {
  await restoreRecords(transaction, 'customTechniques', [techniqueKey]);
  await restoreRecords(transaction, 'techniqueTags', tagIds);
}
