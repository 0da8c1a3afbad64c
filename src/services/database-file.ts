import { defaultDatabaseDirectory } from 'expo-sqlite';

import { DATABASE_FILE_NAME } from './expo-sqlite-connection';
import { shareFile } from './share-file';

/** Offers a byte-for-byte copy of the database file, which works when SQLite cannot open it. */
export function shareDatabaseFile(): Promise<void> {
  // `defaultDatabaseDirectory` is a path without a scheme on both platforms.
  return shareFile(`file://${defaultDatabaseDirectory}/${DATABASE_FILE_NAME}`, {
    fileName: DATABASE_FILE_NAME,
    mimeType: 'application/vnd.sqlite3',
  });
}
