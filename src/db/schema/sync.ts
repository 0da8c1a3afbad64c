import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/domain/records/record-types';

/** Remote records that this version of the app cannot read. Each launch tries them again. */
export const unreadableRecords = sqliteTable(
  'unreadableRecords',
  {
    recordType: text().$type<RecordType>().notNull(),
    recordId: text().notNull(),
    data: text({ mode: 'json' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordType, table.recordId] })],
);
