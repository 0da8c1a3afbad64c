import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import { DATABASE_FILE_NAME } from './expo-sqlite-connection';

/** Offers a byte-for-byte copy of the database file, which works when SQLite cannot open it. */
export async function shareDatabaseFile(): Promise<void> {
  // `defaultDatabaseDirectory` is a path without a scheme on both platforms.
  const databaseFile = new File(`file://${defaultDatabaseDirectory}`, DATABASE_FILE_NAME);
  const copy = new File(Paths.cache, DATABASE_FILE_NAME);
  await databaseFile.copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType: 'application/vnd.sqlite3' });
}
