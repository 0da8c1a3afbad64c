import type { ByteSource } from '@/domain/bytes';

export function openBlob(blob: Blob): ByteSource {
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

/** Opens a `blob:` or `data:` URI, such as one that a picker returned. */
export async function openFile(uri: string): Promise<ByteSource> {
  const response = await fetch(uri);
  return openBlob(await response.blob());
}
