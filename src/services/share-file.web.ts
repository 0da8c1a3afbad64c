import type { ByteProducer } from '@/domain/bytes';

import type { SharedFileOptions } from './share-file';

/** The browser reads an object URL after the click, and reports no end of the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Downloads the `blob:` or `data:` URI `uri`. */
export async function shareFile(uri: string, { fileName }: SharedFileOptions): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

/** Downloads the output of `produce`. Nothing is downloaded if it throws. */
export async function shareBytes(produce: ByteProducer, options: SharedFileOptions): Promise<void> {
  // A browser can move a Blob's bytes to disk, which it cannot do with an array's.
  const parts: Blob[] = [];
  await produce(async (bytes) => {
    parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  });
  const uri = URL.createObjectURL(new Blob(parts, { type: options.mimeType }));
  await shareFile(uri, options);
  setTimeout(() => URL.revokeObjectURL(uri), OBJECT_URL_LIFETIME_MS);
}
