import { and, count, eq, type SQL, sql } from 'drizzle-orm';

import { buildInCondition } from '@/db/bulk-sql';
import type { Reader, Transaction } from '@/db/database';
import { getRecordTable } from '@/db/record-versions';
import { outbox, tombstones } from '@/db/schema/changes';
import { unreadableRecords } from '@/db/schema/sync';
import { RECORD_TYPES, type RecordType } from '@/domain/records/record-types';

export type OutboxEntry = typeof outbox.$inferSelect;

export type SyncCounts = { pendingCount: number; failedCount: number; unreadableCount: number };

export function buildOutboxCondition(type: RecordType, ids: readonly string[]): SQL | undefined {
  return and(eq(outbox.recordType, type), buildInCondition(outbox.recordId, ids));
}

export function countPendingEntries({ orm }: Reader): Promise<number> {
  return orm.$count(outbox, eq(outbox.status, 'pending'));
}

export async function getSyncCounts({ orm }: Reader): Promise<SyncCounts> {
  const groups = await orm
    .select({ status: outbox.status, entryCount: count() })
    .from(outbox)
    .groupBy(outbox.status);
  return {
    pendingCount: groups.find(({ status }) => status === 'pending')?.entryCount ?? 0,
    failedCount: groups.find(({ status }) => status === 'failed')?.entryCount ?? 0,
    unreadableCount: await orm.$count(unreadableRecords),
  };
}

/** Returns the oldest pending entries. */
export async function listPendingEntries(
  { orm }: Reader,
  maxCount: number,
): Promise<OutboxEntry[]> {
  return orm
    .select()
    .from(outbox)
    .where(eq(outbox.status, 'pending'))
    .orderBy(sql`rowid`)
    .limit(maxCount);
}

export async function markEntriesFailed(
  { orm }: Transaction,
  type: RecordType,
  ids: readonly string[],
): Promise<void> {
  await orm.update(outbox).set({ status: 'failed' }).where(buildOutboxCondition(type, ids));
}

export async function requeueFailedEntries({ orm }: Transaction): Promise<void> {
  await orm.update(outbox).set({ status: 'pending' }).where(eq(outbox.status, 'failed'));
}

/** Queues every record and tombstone as new, for an account that has none of them. */
export async function queueAllRecords({ orm }: Transaction): Promise<void> {
  await orm.delete(outbox);
  const insertion = sql`insert into ${outbox} ("recordType", "recordId", "status")`;
  for (const type of RECORD_TYPES) {
    await orm.run(sql`${insertion} select ${type}, "id", 'pending' from ${getRecordTable(type)}`);
  }
  await orm.run(sql`${insertion} select "recordType", "recordId", 'pending' from ${tombstones}`);
}
