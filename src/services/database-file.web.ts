import { DATABASE_FILE_NAME } from './expo-sqlite-connection';
import { shareFile } from './share-file';

const STORAGE_DIRECTORY_NAME = 'expo-sqlite';
/** expo-sqlite keeps each database in a pool file, after a header that starts with its path. */
const POOL_HEADER_BYTES = 4096;

/** Downloads a byte-for-byte copy of the database file, which works when SQLite cannot open it. */
export async function shareDatabaseFile(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(STORAGE_DIRECTORY_NAME);
  for await (const handle of directory.values()) {
    const file = await (handle as FileSystemFileHandle).getFile();
    const header = await file.slice(0, POOL_HEADER_BYTES).text();
    if (header.includes(`${DATABASE_FILE_NAME}\0`)) {
      return shareFile(URL.createObjectURL(file.slice(POOL_HEADER_BYTES)), {
        fileName: DATABASE_FILE_NAME,
        mimeType: 'application/vnd.sqlite3',
      });
    }
  }
  throw new Error(`No pool file in ${STORAGE_DIRECTORY_NAME} holds ${DATABASE_FILE_NAME}`);
}
