import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What this device knows about each photo and clip. Pending work derives from it and the records. */
export const mediaStates = sqliteTable('mediaStates', {
  key: text().primaryKey(),
  /** The account whose media store is known to hold the file. */
  uploadedUid: text(),
  /** When the file was first found with no record or draft that refers to it. */
  unusedSince: integer(),
});
