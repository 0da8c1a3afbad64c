import { Directory, File, Paths } from 'expo-file-system';

import type { ByteProducer, ByteSource } from '@/domain/bytes';
import { mediaKeySchema } from '@/domain/records/video-link';

import { openFile, writeFile } from './file-access';

// The app's own copies of photos and clips. Store keys, never URIs: the directory's absolute path
// changes between installs. A file appears under its key only once it is complete.

function getMediaDirectory(): Directory {
  return new Directory(Paths.document, 'media');
}

function getMediaFile(key: string): File {
  return new File(getMediaDirectory(), mediaKeySchema.parse(key));
}

function deleteFile(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

/** Fills a file in the cache, which the system clears after a kill, and moves it into place. */
async function createMediaFile(key: string, fill: (file: File) => Promise<unknown>): Promise<void> {
  const destination = getMediaFile(key);
  const partialFile = new File(Paths.cache, `${key}.partial`);
  try {
    await fill(partialFile);
  } catch (error) {
    deleteFile(partialFile);
    throw error;
  }
  getMediaDirectory().create({ idempotent: true });
  await partialFile.move(destination, { overwrite: true });
}

/** Copies or downloads the file at `sourceUri` natively, without reading it into memory. */
export function copyMediaFile(key: string, sourceUri: string): Promise<void> {
  return createMediaFile(key, (file) =>
    /^https?:/.test(sourceUri)
      ? File.downloadFileAsync(sourceUri, file, { idempotent: true })
      : new File(sourceUri).copy(file, { overwrite: true }),
  );
}

export function writeMediaFile(key: string, produce: ByteProducer): Promise<void> {
  return createMediaFile(key, (file) => writeFile(file, produce));
}

export async function hasMediaFile(key: string): Promise<boolean> {
  return getMediaFile(key).exists;
}

/** Returns a URI for an image or video view, or null when this device lacks the file. */
export async function getMediaUri(key: string): Promise<string | null> {
  const file = getMediaFile(key);
  return file.exists ? file.uri : null;
}

/** Returns the file's size and range reader, or null when this device lacks the file. */
export async function openMediaFile(key: string): Promise<ByteSource | null> {
  const uri = await getMediaUri(key);
  return uri === null ? null : openFile(uri);
}

/** Does nothing when the file is absent. */
export async function deleteMediaFile(key: string): Promise<void> {
  deleteFile(getMediaFile(key));
}

export async function listMediaKeys(): Promise<string[]> {
  const directory = getMediaDirectory();
  const names = directory.exists ? directory.list().map(({ name }) => name) : [];
  return names.filter((name) => mediaKeySchema.safeParse(name).success);
}
