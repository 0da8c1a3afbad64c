import { type ByteProducer, type ByteSource, copyBytes } from '@/domain/bytes';
import { mediaKeySchema } from '@/domain/records/video-link';

import { openBlob, openFile } from './file-access.web';

// The media directory in the browser's origin-private file system. A new file stays empty until
// its stream closes, so an empty file counts as absent.

const objectUrls = new Map<string, string>();

async function getMediaDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('media', { create: true });
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') {
    return null;
  }
  throw error;
}

async function getMediaFile(key: string): Promise<File | null> {
  const directory = await getMediaDirectory();
  const handle = await directory.getFileHandle(mediaKeySchema.parse(key)).catch(ignoreNotFound);
  const file = await handle?.getFile();
  return file && file.size > 0 ? file : null;
}

function revokeObjectUrl(key: string): void {
  URL.revokeObjectURL(objectUrls.get(key) ?? '');
  objectUrls.delete(key);
}

export async function writeMediaFile(key: string, produce: ByteProducer): Promise<void> {
  const directory = await getMediaDirectory();
  const handle = await directory.getFileHandle(mediaKeySchema.parse(key), { create: true });
  const stream = await handle.createWritable();
  try {
    await produce((bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>));
  } catch (error) {
    await stream.abort();
    throw error;
  }
  await stream.close();
  revokeObjectUrl(key);
}

export async function copyMediaFile(key: string, sourceUri: string): Promise<void> {
  const source = await openFile(sourceUri);
  await writeMediaFile(key, (write) => copyBytes(source, write));
}

export async function hasMediaFile(key: string): Promise<boolean> {
  return (await getMediaFile(key)) !== null;
}

export async function getMediaUri(key: string): Promise<string | null> {
  const file = await getMediaFile(key);
  if (file && !objectUrls.has(key)) {
    objectUrls.set(key, URL.createObjectURL(file));
  }
  return objectUrls.get(key) ?? null;
}

export async function openMediaFile(key: string): Promise<ByteSource | null> {
  const file = await getMediaFile(key);
  return file && openBlob(file);
}

export async function deleteMediaFile(key: string): Promise<void> {
  const directory = await getMediaDirectory();
  await directory.removeEntry(mediaKeySchema.parse(key)).catch(ignoreNotFound);
  revokeObjectUrl(key);
}

export async function listMediaKeys(): Promise<string[]> {
  const keys: string[] = [];
  for await (const name of (await getMediaDirectory()).keys()) {
    if (mediaKeySchema.safeParse(name).success && (await hasMediaFile(name))) {
      keys.push(name);
    }
  }
  return keys;
}
