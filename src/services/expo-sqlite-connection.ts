import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/db/sqlite-connection';

import { acquireDatabaseLock } from './database-lock';

export const DATABASE_FILE_NAME = 'matside.db';

/** Another browser tab has the database open. */
export class DatabaseInUseError extends Error {
  override name = 'DatabaseInUseError';
}

export async function openExpoConnection(): Promise<SqliteConnection> {
  if (!(await acquireDatabaseLock())) {
    throw new DatabaseInUseError(`${DATABASE_FILE_NAME} is locked by another tab`);
  }
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  // An upper limit of 64 MiB. With the default of 2 MiB, a bulk write keeps rewriting index pages.
  await database.execAsync('PRAGMA cache_size = -65536');
  return {
    execute: (sql) => database.execAsync(sql),
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
