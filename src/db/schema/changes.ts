import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordOf, RecordType, RecordVersion } from '@/domain/records/record-types';

const recordKeyColumns = {
  recordType: text().$type<RecordType>().notNull(),
  recordId: text().notNull(),
};

export const tombstones = sqliteTable(
  'tombstones',
  {
    ...recordKeyColumns,
    updatedAt: integer().notNull(),
    updatedBy: text().notNull(),
    /** The record as it was when this device deleted it, for `restoreRecords`. Never uploaded. */
    lastContent: text({ mode: 'json' }).$type<RecordOf<RecordType>>(),
  },
  (table) => [primaryKey({ columns: [table.recordType, table.recordId] })],
);

/** One entry per record whose local version has not been uploaded. */
export const outbox = sqliteTable(
  'outbox',
  {
    ...recordKeyColumns,
    /** The version that the first unsent edit started from; null for a new record. */
    base: text({ mode: 'json' }).$type<RecordVersion>(),
    status: text({ enum: ['pending', 'failed'] }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recordType, table.recordId] }),
    index('outboxByStatus').on(table.status),
  ],
);
