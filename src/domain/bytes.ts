/** A file that is read in ranges, so that it never has to fit in memory. */
export type ByteSource = {
  size: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
};

export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/** Produces a file's content by calling `write` with each chunk in order. */
export type ByteProducer = (write: WriteBytes) => Promise<void>;

/** Small enough that processing one chunk in JavaScript does not hold up a touch. */
export const CHUNK_BYTES = 256 * 1024;

export async function copyBytes(source: ByteSource, write: WriteBytes): Promise<void> {
  for (let offset = 0; offset < source.size; offset += CHUNK_BYTES) {
    await write(await source.read(offset, Math.min(CHUNK_BYTES, source.size - offset)));
  }
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
