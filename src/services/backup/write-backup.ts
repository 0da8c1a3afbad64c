import type { Database } from '@/db/database';
import { countVersions, listDeletedVersions, listLiveVersions } from '@/db/repositories/backup';
import { type ByteSource, copyBytes, type WriteBytes } from '@/domain/bytes';
import { formatNumber } from '@/domain/format';
import { formatMegabytes } from '@/domain/media';
import { SCHEMA_VERSION, toRecordDocument } from '@/domain/record-document';
import { RECORD_TYPES } from '@/domain/records/record-types';
import { type ReportProgress, scaleProgress } from '@/domain/task-progress';
import { UserError } from '@/domain/user-error';

import type { AddZipEntry } from '../zip-archive';
import {
  BACKUP_FORMAT_VERSION,
  getMediaPath,
  type Manifest,
  MANIFEST_PATH,
  type MediaFiles,
  RECORDS_PER_FILE,
} from './backup-format';

// Both leave room for the records below the zip format's 4 GiB and 65,535 entries.
const MAX_TOTAL_MEDIA_BYTES = 4e9;
const MAX_MEDIA_FILE_COUNT = 50_000;
/** The media bytes that take about as long to write as one record, for the progress fraction. */
const BYTES_PER_RECORD = 5000;

export type MediaFile = { key: string; source: ByteSource };

/** Opens those of `keys` that this device holds. */
export async function openMediaFiles(
  media: Pick<MediaFiles, 'openMediaFile'>,
  keys: readonly string[],
): Promise<MediaFile[]> {
  const files: MediaFile[] = [];
  for (const key of keys) {
    const source = await media.openMediaFile(key);
    files.push(...(source ? [{ key, source }] : []));
  }
  return files;
}

export function sumFileSizes(files: readonly MediaFile[]): number {
  return files.reduce((total, { source }) => total + source.size, 0);
}

function addJsonEntry(addEntry: AddZipEntry, path: string, value: unknown): Promise<void> {
  const bytes = new TextEncoder().encode(JSON.stringify(value));
  return addEntry(path, (write) => write(bytes), { shouldCompress: true });
}

/** Releases the database between pages, so that other screens keep reading and saving. */
async function addRecordFiles(
  addEntry: AddZipEntry,
  database: Database,
  reportRecordCount: (recordCount: number) => Promise<void>,
): Promise<Manifest['recordFiles']> {
  const recordFiles: Manifest['recordFiles'] = [];
  let recordCount = 0;
  for (const type of RECORD_TYPES) {
    let fileNumber = 0;
    for (const listVersions of [listLiveVersions, listDeletedVersions]) {
      let afterId = '';
      while (true) {
        const page = { type, afterId, limit: RECORDS_PER_FILE };
        const versions = await database.read((reader) => listVersions(reader, page));
        const lastVersion = versions.at(-1);
        if (!lastVersion) {
          break;
        }
        afterId = lastVersion.id;
        fileNumber += 1;
        const path = `records/${type}-${fileNumber}.json`;
        const documents = versions.map((version) => [version.id, toRecordDocument(version)]);
        await addJsonEntry(addEntry, path, Object.fromEntries(documents));
        recordFiles.push({ type, path });
        recordCount += versions.length;
        await reportRecordCount(recordCount);
      }
    }
  }
  return recordFiles;
}

async function addMediaFiles(
  addEntry: AddZipEntry,
  files: readonly MediaFile[],
  reportProgress: ReportProgress,
): Promise<void> {
  const totalBytes = sumFileSizes(files);
  let writtenBytes = 0;
  for (const { key, source } of files) {
    const copyFile = (write: WriteBytes): Promise<void> =>
      copyBytes(source, async (bytes) => {
        await write(bytes);
        writtenBytes += bytes.length;
        await reportProgress(writtenBytes / totalBytes);
      });
    await addEntry(getMediaPath(key), copyFile, { shouldCompress: false });
  }
}

export type BackupOptions = {
  database: Database;
  mediaFiles: readonly MediaFile[];
  now: number;
  reportProgress: ReportProgress;
};

/** Streams every record of every profile, and `mediaFiles`, to `write` as a zip archive. */
export async function writeBackup(
  write: WriteBytes,
  { database, mediaFiles, now, reportProgress }: BackupOptions,
): Promise<void> {
  const mediaBytes = sumFileSizes(mediaFiles);
  if (mediaBytes > MAX_TOTAL_MEDIA_BYTES || mediaFiles.length > MAX_MEDIA_FILE_COUNT) {
    throw new UserError(
      `A backup holds up to ${formatMegabytes(MAX_TOTAL_MEDIA_BYTES)} of photos and clips, in ${formatNumber(MAX_MEDIA_FILE_COUNT)} files. Turn off clips or photos and try again.`,
    );
  }
  const versionCount = Math.max(1, await database.read(countVersions));
  const recordShare = versionCount / (versionCount + mediaBytes / BYTES_PER_RECORD);

  const { writeZip } = await import('../zip-archive');
  await writeZip(write, async (addEntry) => {
    const recordFiles = await addRecordFiles(addEntry, database, (recordCount) =>
      reportProgress(recordShare * Math.min(1, recordCount / versionCount)),
    );
    await addMediaFiles(addEntry, mediaFiles, scaleProgress(reportProgress, recordShare, 1));
    const manifest: Manifest = {
      format: 'matside-backup',
      formatVersion: BACKUP_FORMAT_VERSION,
      schemaVersion: SCHEMA_VERSION,
      createdAt: now,
      recordFiles,
      mediaKeys: mediaFiles.map(({ key }) => key),
    };
    await addJsonEntry(addEntry, MANIFEST_PATH, manifest);
  });
}
