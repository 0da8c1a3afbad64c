import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ByteProducer } from '@/domain/bytes';

import { writeFile } from './file-access';

export type SharedFileOptions = { fileName: string; mimeType: string };

/**
 * Returns a path in an emptied cache directory. A shared file stays until the next share, because
 * on Android the receiving app can read it after `shareAsync` has resolved.
 */
function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return new File(directory, fileName);
}

/** Opens the share sheet with a copy of the local file at `uri`. On web it is a download. */
export async function shareFile(
  uri: string,
  { fileName, mimeType }: SharedFileOptions,
): Promise<void> {
  const file = prepareSharedFile(fileName);
  await new File(uri).copy(file);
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
