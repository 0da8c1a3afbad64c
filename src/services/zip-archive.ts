import { Inflate, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { type ByteProducer, type ByteSource, copyBytes, type WriteBytes } from '@/domain/bytes';

// Entries are located through the central directory. fflate's streaming `Unzip` finds the end of a
// streamed entry by searching for a signature, which a video can contain, and checks no CRC.

const END_RECORD = { signature: 0x06054b50, byteCount: 22, maxCommentBytes: 0xffff };
const DIRECTORY_RECORD = { signature: 0x02014b50, byteCount: 46 };
const LOCAL_HEADER_BYTES = 30;
const STORED_METHOD = 0;
const DEFLATE_LEVEL = 1;
const NO_BYTES = new Uint8Array(0);

export type AddZipEntry = (
  path: string,
  produce: ByteProducer,
  options: { shouldCompress: boolean },
) => Promise<void>;

/** Streams an archive to `write`. It has no Zip64 records: at most 4 GiB and 65,535 entries. */
export async function writeZip(
  write: WriteBytes,
  addEntries: (addEntry: AddZipEntry) => Promise<void>,
): Promise<void> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  await addEntries(async (path, produce, { shouldCompress }) => {
    const entry = shouldCompress
      ? new ZipDeflate(path, { level: DEFLATE_LEVEL })
      : new ZipPassThrough(path);
    zip.add(entry);
    await produce((bytes) => {
      entry.push(bytes);
      return flushChunks(pendingChunks, write);
    });
    entry.push(NO_BYTES, true);
  });
  zip.end();
  await flushChunks(pendingChunks, write);
}

async function flushChunks(chunks: Uint8Array[], write: WriteBytes): Promise<void> {
  for (const chunk of chunks.splice(0)) {
    if (chunk.length > 0) {
      await write(chunk);
    }
  }
}

export class ZipFormatError extends Error {
  override name = 'ZipFormatError';
}

export type ZipEntry = {
  size: number;
  /** Rejects with a `ZipFormatError`, possibly after the last write, when the data is damaged. */
  extract: ByteProducer;
};

type DirectoryRecord = {
  path: string;
  method: number;
  crc: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
};

async function readView(source: ByteSource, offset: number, length: number): Promise<DataView> {
  if (offset + length > source.size) {
    throw new ZipFormatError(`Range ${offset}+${length} exceeds the archive size ${source.size}`);
  }
  const bytes = await source.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

async function readCentralDirectory(source: ByteSource): Promise<DataView> {
  const tailLength = Math.min(source.size, END_RECORD.byteCount + END_RECORD.maxCommentBytes);
  const tail = await readView(source, source.size - tailLength, tailLength);
  for (let offset = tailLength - END_RECORD.byteCount; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) {
      return readView(source, tail.getUint32(offset + 16, true), tail.getUint32(offset + 12, true));
    }
  }
  throw new ZipFormatError('The archive has no end of central directory record');
}

function parseCentralDirectory(view: DataView): DirectoryRecord[] {
  const records: DirectoryRecord[] = [];
  let offset = 0;
  while (offset + DIRECTORY_RECORD.byteCount <= view.byteLength) {
    const pathOffset = offset + DIRECTORY_RECORD.byteCount;
    const pathLength = view.getUint16(offset + 28, true);
    const isValid = view.getUint32(offset, true) === DIRECTORY_RECORD.signature;
    if (!isValid || pathOffset + pathLength > view.byteLength) {
      throw new ZipFormatError(`The central directory has no valid record at offset ${offset}`);
    }
    const pathBytes = new Uint8Array(view.buffer, view.byteOffset + pathOffset, pathLength);
    records.push({
      path: new TextDecoder().decode(pathBytes),
      method: view.getUint16(offset + 10, true),
      crc: view.getInt32(offset + 16, true),
      compressedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    const extraLength = view.getUint16(offset + 30, true);
    const commentLength = view.getUint16(offset + 32, true);
    offset = pathOffset + pathLength + extraLength + commentLength;
  }
  return records;
}

async function openEntryData(source: ByteSource, record: DirectoryRecord): Promise<ByteSource> {
  const header = await readView(source, record.headerOffset, LOCAL_HEADER_BYTES);
  const pathAndExtraLength = header.getUint16(26, true) + header.getUint16(28, true);
  const dataOffset = record.headerOffset + LOCAL_HEADER_BYTES + pathAndExtraLength;
  if (dataOffset + record.compressedSize > source.size) {
    throw new ZipFormatError(`The data of ${record.path} exceeds the archive size`);
  }
  return {
    size: record.compressedSize,
    read: (offset, length) => source.read(dataOffset + offset, length),
  };
}

async function inflateBytes(source: ByteSource, write: WriteBytes): Promise<void> {
  const pendingChunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => pendingChunks.push(chunk));
  await copyBytes(source, (bytes) => {
    try {
      inflater.push(bytes);
    } catch (cause) {
      throw new ZipFormatError('The DEFLATE stream is invalid', { cause });
    }
    return flushChunks(pendingChunks, write);
  });
}

async function extractEntry(
  source: ByteSource,
  record: DirectoryRecord,
  write: WriteBytes,
): Promise<void> {
  // fflate exposes its CRC-32 only through the entries that it writes.
  const checksum = new ZipPassThrough(record.path);
  checksum.ondata = () => undefined;
  const decodeBytes = record.method === STORED_METHOD ? copyBytes : inflateBytes;
  await decodeBytes(await openEntryData(source, record), (bytes) => {
    checksum.push(bytes);
    if (checksum.size > record.size) {
      throw new ZipFormatError(`${record.path} exceeds its declared size ${record.size}`);
    }
    return write(bytes);
  });
  checksum.push(NO_BYTES, true);
  if (checksum.size !== record.size || checksum.crc !== record.crc) {
    throw new ZipFormatError(`${record.path} does not match its declared size and CRC-32`);
  }
}

/** Returns the archive's entries by path. Rejects with a `ZipFormatError` if it is no archive. */
export async function readZip(source: ByteSource): Promise<Map<string, ZipEntry>> {
  const records = parseCentralDirectory(await readCentralDirectory(source));
  return new Map(
    records.map((record) => [
      record.path,
      { size: record.size, extract: (write) => extractEntry(source, record, write) },
    ]),
  );
}
