import { and, eq, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import {
  parseRecord,
  type RecordOf,
  type RecordType,
  type RecordVersion,
} from '@/domain/records/record-types';
import { normalizeSearchText } from '@/domain/search';

import { buildInCondition, insertRows } from './bulk-sql';
import type { Reader, Transaction } from './database';
import { outbox, tombstones } from './schema/changes';
import * as recordTables from './schema/records';

// The storage layer under `records.ts`. Sync and restore use it directly, because they keep the
// `updatedAt` that a version arrives with.

export type RecordTable = (typeof recordTables)[RecordType];

export function getRecordTable(type: RecordType): RecordTable {
  return recordTables[type];
}

export function buildTombstoneCondition(type: RecordType, ids: readonly string[]): SQL | undefined {
  return and(eq(tombstones.recordType, type), buildInCondition(tombstones.recordId, ids));
}

/** Returns the stored version, live or deleted, of each of `ids` that has one. */
export async function getRecordVersions<Type extends RecordType>(
  { orm }: Reader,
  type: Type,
  ids: readonly string[],
): Promise<Map<string, RecordVersion<Type>>> {
  const table = getRecordTable(type);
  const versions = new Map<string, RecordVersion<Type>>();
  for (const row of await orm.select().from(table).where(buildInCondition(table.id, ids))) {
    const { id, updatedAt, updatedBy } = row;
    versions.set(id, { id, updatedAt, updatedBy, content: parseRecord(type, row) });
  }
  const missingIds = ids.filter((id) => !versions.has(id));
  if (missingIds.length > 0) {
    const rows = await orm
      .select()
      .from(tombstones)
      .where(buildTombstoneCondition(type, missingIds));
    for (const { recordId, updatedAt, updatedBy } of rows) {
      versions.set(recordId, { id: recordId, updatedAt, updatedBy, content: null });
    }
  }
  return versions;
}

function getSearchColumn(record: RecordOf<RecordType>): { searchText?: string } {
  if ('notes' in record) {
    return { searchText: normalizeSearchText(record.notes) };
  }
  if ('body' in record) {
    return {
      searchText: normalizeSearchText([record.title, ...record.tags, record.body].join(' ')),
    };
  }
  return {};
}

/** Replaces the stored versions of records. It does not touch the outbox. */
export async function storeRecordVersions<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  versions: readonly RecordVersion<Type>[],
): Promise<void> {
  const { orm } = transaction;
  const table = getRecordTable(type);

  const liveRows = versions.flatMap(({ content, updatedAt, updatedBy }) =>
    content ? [{ ...content, ...getSearchColumn(content), updatedAt, updatedBy }] : [],
  );
  if (liveRows.length > 0) {
    await insertRows<SQLiteTable>(transaction, table, liveRows, 'replace');
    await orm.delete(tombstones).where(
      buildTombstoneCondition(
        type,
        liveRows.map((row) => row.id),
      ),
    );
  }

  const deletions = versions.filter((version) => version.content === null);
  if (deletions.length > 0) {
    const deletedIds = deletions.map((version) => version.id);
    const previousVersions = await getRecordVersions(transaction, type, deletedIds);
    const previousTombstones = await orm
      .select()
      .from(tombstones)
      .where(buildTombstoneCondition(type, deletedIds));
    // Sync gives a tombstone a new `updatedAt`, and Undo must still find its content.
    const lastContentById = new Map(
      previousTombstones.map((row) => [row.recordId, row.lastContent]),
    );
    const tombstoneRows = deletions.map(({ id, updatedAt, updatedBy }) => ({
      recordType: type,
      recordId: id,
      updatedAt,
      updatedBy,
      lastContent: previousVersions.get(id)?.content ?? lastContentById.get(id) ?? null,
    }));
    await insertRows(transaction, tombstones, tombstoneRows, 'replace');
    await orm.delete(table).where(buildInCondition(table.id, deletedIds));
  }
}

export type RecordChange<Type extends RecordType> = {
  previous: RecordVersion<Type> | null;
  next: RecordVersion<Type>;
};

/** Stores each `next` version and queues it for upload. An existing entry keeps its `base`. */
export async function applyLocalChanges<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  changes: readonly RecordChange<Type>[],
): Promise<void> {
  await storeRecordVersions(
    transaction,
    type,
    changes.map((change) => change.next),
  );
  const entries = changes.map(({ previous, next }) => ({
    recordType: type,
    recordId: next.id,
    base: previous,
    status: 'pending' as const,
  }));
  await insertRows(transaction, outbox, entries, 'ignore');
}
