import { z } from 'zod';

import type { ByteSource } from '@/domain/bytes';
import { parseRecordDocument, SCHEMA_VERSION } from '@/domain/record-document';
import { idSchema } from '@/domain/records/fields';
import type { RecordType, RecordVersion } from '@/domain/records/record-types';
import { UserError } from '@/domain/user-error';

import type { ZipEntry } from '../zip-archive';
import {
  BACKUP_FORMAT_VERSION,
  getMediaPath,
  type Manifest,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
} from './backup-format';

/** Above the size of a record file that is full of the longest notes. */
const MAX_JSON_BYTES = 200e6;
const NOT_A_BACKUP_MESSAGE =
  'This is not a Matside backup. Choose the file whose name starts with matside-backup.';

const recordFileSchema = z.record(idSchema, z.unknown());

export type RecordFile = { type: RecordType; readVersions: () => Promise<RecordVersion[]> };

/** An archive whose entries are all present. Each is verified when it is read. */
export type Backup = {
  createdAt: number;
  recordFiles: RecordFile[];
  mediaEntries: (ZipEntry & { key: string })[];
};

function createDamageError(cause: string): UserError {
  return new UserError(`This backup is damaged: ${cause}. Nothing changed. Try another copy.`);
}

type GetEntry = (path: string) => ZipEntry;

/** Returns a lookup whose failures, and whose entries' failures, are written for the user. */
async function openArchive(source: ByteSource): Promise<GetEntry> {
  const { readZip, ZipFormatError } = await import('../zip-archive');
  const entries = await readZip(source).catch(async (error: unknown) => {
    if (!(error instanceof ZipFormatError)) {
      throw error;
    }
    const startsAsZip = new TextDecoder().decode(await source.read(0, 2)) === 'PK';
    throw startsAsZip
      ? createDamageError('the file is incomplete')
      : new UserError(NOT_A_BACKUP_MESSAGE);
  });

  // Safari unpacks a downloaded archive, and compressing it again adds a top-level directory.
  const manifestPath = [...entries.keys()].find((path) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (manifestPath === undefined) {
    throw new UserError(NOT_A_BACKUP_MESSAGE);
  }
  const rootPath = manifestPath.slice(0, -MANIFEST_PATH.length);

  return (path) => {
    const entry = entries.get(rootPath + path);
    if (!entry) {
      throw createDamageError(`${path} is missing`);
    }
    return {
      size: entry.size,
      extract: (write) =>
        entry.extract(write).catch((error: unknown) => {
          throw error instanceof ZipFormatError ? createDamageError(`${path} is corrupt`) : error;
        }),
    };
  };
}

/** Returns undefined when the entry is not JSON. */
async function readJson(entry: ZipEntry): Promise<unknown> {
  if (entry.size > MAX_JSON_BYTES) {
    return undefined;
  }
  const content = new Uint8Array(entry.size);
  let offset = 0;
  await entry.extract(async (bytes) => {
    content.set(bytes, offset);
    offset += bytes.length;
  });
  try {
    return JSON.parse(new TextDecoder().decode(content));
  } catch {
    return undefined;
  }
}

function parseManifest(value: unknown): Manifest {
  const header = manifestHeaderSchema.safeParse(value).data;
  if (!header) {
    throw new UserError(NOT_A_BACKUP_MESSAGE);
  }
  if (header.formatVersion > BACKUP_FORMAT_VERSION || header.schemaVersion > SCHEMA_VERSION) {
    throw new UserError(
      'This backup was made by a newer version of Matside. Update the app, then restore it.',
    );
  }
  const manifest = manifestSchema.safeParse(value).data;
  if (!manifest) {
    throw createDamageError(`${MANIFEST_PATH} cannot be read`);
  }
  return manifest;
}

function parseRecordFile(type: RecordType, path: string, value: unknown): RecordVersion[] {
  const documents = recordFileSchema.safeParse(value).data;
  if (!documents) {
    throw createDamageError(`${path} cannot be read`);
  }
  return Object.entries(documents).map(([id, document]) => {
    const version = parseRecordDocument(type, id, document);
    if (!version) {
      throw createDamageError(`a record in ${path} cannot be read`);
    }
    return version;
  });
}

/** Rejects with a `UserError` for a file that is no backup, is incomplete or is too new. */
export async function openBackup(source: ByteSource): Promise<Backup> {
  const getEntry = await openArchive(source);
  const manifest = parseManifest(await readJson(getEntry(MANIFEST_PATH)));
  return {
    createdAt: manifest.createdAt,
    recordFiles: manifest.recordFiles.map(({ type, path }) => {
      const entry = getEntry(path);
      return { type, readVersions: async () => parseRecordFile(type, path, await readJson(entry)) };
    }),
    mediaEntries: manifest.mediaKeys.map((key) => ({ key, ...getEntry(getMediaPath(key)) })),
  };
}
