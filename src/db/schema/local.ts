import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Settings and state of this device. They are neither synced nor backed up. */
export const localValues = sqliteTable('localValues', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});

/** The values of forms that were changed and not saved. */
export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  values: text({ mode: 'json' }).$type<object>().notNull(),
});
