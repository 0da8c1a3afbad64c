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
