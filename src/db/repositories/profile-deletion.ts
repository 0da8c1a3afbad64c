import { and, count, eq, sql } from 'drizzle-orm';

import { RECORD_TYPES, type RecordType } from '@/domain/records/record-types';

import { buildInCondition } from '../bulk-sql';
import type { Reader, Transaction } from '../database';
import { getRecordTable } from '../record-versions';
import { deleteRecords } from '../records';
import { tombstones } from '../schema/changes';
import { matches, rounds, techniqueTags } from '../schema/records';

/** The record types that belong to a profile through a parent record. */
const CHILD_RELATIONS = [
  { type: 'rounds', parentType: 'sessions', parentColumn: rounds.sessionId },
  { type: 'techniqueTags', parentType: 'sessions', parentColumn: techniqueTags.sessionId },
  { type: 'matches', parentType: 'tournaments', parentColumn: matches.tournamentId },
] as const;

export type RecordCounts = Partial<Record<RecordType, number>>;

/** Counts the records of each type that has a `profileId`. */
export async function countProfileRecords(
  { orm }: Reader,
  profileId: string,
): Promise<RecordCounts> {
  const counts: RecordCounts = {};
  for (const type of RECORD_TYPES) {
    const table = getRecordTable(type);
    if ('profileId' in table) {
      const [row] = await orm
        .select({ count: count() })
        .from(table)
        .where(eq(table.profileId, profileId));
      counts[type] = row?.count;
    }
  }
  return counts;
}

/** Tombstones the profile and all of its records. Partners and custom techniques are shared. */
export async function deleteProfile(transaction: Transaction, profileId: string): Promise<void> {
  const { orm } = transaction;

  async function deleteRows(type: RecordType, rows: readonly { id: string }[]): Promise<void> {
    const ids = rows.map(({ id }) => id);
    await deleteRecords(transaction, type, ids);
  }

  for (const type of RECORD_TYPES) {
    const table = getRecordTable(type);
    if ('profileId' in table) {
      await deleteRows(
        type,
        await orm.select({ id: table.id }).from(table).where(eq(table.profileId, profileId)),
      );
    }
  }

  // Parents are found by their tombstones, which covers the hidden children of earlier deletions.
  for (const { type, parentType, parentColumn } of CHILD_RELATIONS) {
    const parents = await orm
      .select({ id: tombstones.recordId })
      .from(tombstones)
      .where(
        and(
          eq(tombstones.recordType, parentType),
          sql`${tombstones.lastContent} ->> 'profileId' = ${profileId}`,
        ),
      );
    const parentIds = parents.map(({ id }) => id);
    const table = getRecordTable(type);
    await deleteRows(
      type,
      await orm
        .select({ id: table.id })
        .from(table)
        .where(buildInCondition(parentColumn, parentIds)),
    );
  }
  await deleteRecords(transaction, 'profiles', [profileId]);
}
