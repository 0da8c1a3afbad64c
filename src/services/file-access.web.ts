import type { ByteSource } from '@/domain/bytes';

export function openBlob(blob: Blob): ByteSource {
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

/** Opens a URI that a picker or the media store returned. */
export async function openFile(uri: string): Promise<ByteSource> {
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`The request for a file failed with HTTP status ${response.status}`);
  }
  return openBlob(await response.blob());
}
