import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/db/sqlite-connection';

export const DATABASE_FILE_NAME = 'matside.db';

export async function openExpoConnection(): Promise<SqliteConnection> {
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
