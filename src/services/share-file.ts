import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ByteProducer } from '@/domain/bytes';

import { writeFile } from './file-access';

export type SharedFileOptions = { fileName: string; mimeType: string };

/** On Android the receiving app can still be reading a file after `shareAsync` has resolved. */
const SHARED_FILE_LIFETIME_MS = 60 * 60_000;

/** Returns a path in the cache, and removes the files of earlier shares that have expired. */
function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ idempotent: true });
  for (const entry of directory.list()) {
    if (Date.now() - (entry.info().modificationTime ?? 0) > SHARED_FILE_LIFETIME_MS) {
      entry.delete();
    }
  }
  return new File(directory, fileName);
}

/** Opens the share sheet with a copy of the local file at `uri`. On web it is a download. */
export async function shareFile(
  uri: string,
  { fileName, mimeType }: SharedFileOptions,
): Promise<void> {
  const file = prepareSharedFile(fileName);
  await new File(uri).copy(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType });
}

/** Streams the output of `produce` to a file and shares it. Nothing is shared if it throws. */
export async function shareBytes(
  produce: ByteProducer,
  { fileName, mimeType }: SharedFileOptions,
): Promise<void> {
  const file = prepareSharedFile(fileName);
  await writeFile(file, produce);
  await shareAsync(file.uri, { mimeType });
}
