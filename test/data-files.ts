import type { Database } from '@/db/database';
import { listDeletedVersions, listLiveVersions } from '@/db/repositories/backup';
import { ALL_DATES } from '@/db/repositories/export';
import {
  type ImportPreview,
  importSessions,
  previewImport,
} from '@/db/repositories/session-import';
import { type ByteProducer, createByteSource } from '@/domain/bytes';
import { readCsvTable } from '@/domain/csv/csv-file';
import { areSettingsComplete, inferImportSettings } from '@/domain/csv/import-settings';
import { RECORD_TYPES, type RecordVersion } from '@/domain/records/record-types';
import { ignoreProgress, type ReportProgress } from '@/domain/task-progress';
import type { MediaFiles } from '@/services/backup/backup-format';
import { openBackup } from '@/services/backup/open-backup';
import { previewRestore } from '@/services/backup/preview-restore';
import { restoreBackup, type RestoreOptions } from '@/services/backup/restore-backup';
import { openMediaFiles, writeBackup } from '@/services/backup/write-backup';
import type { DocumentExport } from '@/services/export/export-plan';
import { writeSessionsCsv } from '@/services/export/write-csv';
import { paperSizes } from '@/theme/document';

import { TEST_NOW } from './test-database';

// Export, import, backup and restore as the screens run them, on bytes in memory.

export async function collectBytes(produce: ByteProducer): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  await produce(async (bytes) => {
    chunks.push(bytes);
  });
  return Buffer.concat(chunks);
}

export type MemoryMedia = MediaFiles & { files: Map<string, Buffer> };

export function createMemoryMedia(initialFiles: Record<string, Buffer> = {}): MemoryMedia {
  const files = new Map(Object.entries(initialFiles));
  return {
    files,
    async openMediaFile(key) {
      const bytes = files.get(key);
      return bytes ? createByteSource(bytes) : null;
    },
    async writeMediaFile(key, produce) {
      files.set(key, await collectBytes(produce));
    },
    async deleteMediaFile(key) {
      files.delete(key);
    },
  };
}

export async function createBackupBytes(
  database: Database,
  media = createMemoryMedia(),
  reportProgress = ignoreProgress,
): Promise<Buffer> {
  const mediaFiles = await openMediaFiles(media, [...media.files.keys()]);
  return collectBytes((write) =>
    writeBackup(write, { database, mediaFiles, now: TEST_NOW, reportProgress }),
  );
}

type PreviewProgress = { reportPreviewProgress?: ReportProgress };

/** Restores with the choices that the preview proposes, unless `overrides` has others. */
export async function restoreBytes(
  database: Database,
  bytes: Uint8Array,
  {
    reportPreviewProgress = ignoreProgress,
    ...overrides
  }: Partial<RestoreOptions> & PreviewProgress = {},
): Promise<void> {
  const backup = await openBackup(createByteSource(bytes));
  const options = { database, reportProgress: ignoreProgress };
  const { merges } = await previewRestore(backup, {
    database,
    localMediaKeys: [],
    reportProgress: reportPreviewProgress,
  });
  await restoreBackup(backup, {
    ...options,
    merges,
    shouldUndelete: false,
    isLogSynced: false,
    media: createMemoryMedia(),
    ...overrides,
  });
}

export function exportCsvBytes(
  database: Database,
  profileId: string,
  reportProgress = ignoreProgress,
): Promise<Buffer> {
  const range = { profileId, ...ALL_DATES };
  return collectBytes((write) => writeSessionsCsv(write, { database, range, reportProgress }));
}

/** Returns a request for the profile's whole log, on a device with no photos. */
export function createDocumentExport(database: Database, profileId: string): DocumentExport {
  return {
    database,
    range: { profileId, ...ALL_DATES },
    hasSessions: true,
    hasNotes: true,
    profileName: 'Alex',
    baseName: 'log',
    paperSize: paperSizes.a4,
    uses24HourClock: true,
    loadPhoto: async () => null,
    reportProgress: ignoreProgress,
  };
}

type CsvOptions = PreviewProgress & {
  profileId: string;
  today?: string;
  reportProgress?: ReportProgress;
};

export async function previewCsv(
  database: Database,
  content: string | Buffer,
  { profileId, today = '2027-01-10', reportPreviewProgress = ignoreProgress }: CsvOptions,
): Promise<ImportPreview> {
  const table = await readCsvTable(createByteSource(Buffer.from(content)));
  const settings = inferImportSettings(table);
  if (!areSettingsComplete(settings)) {
    throw new Error(`The file leaves settings open: ${JSON.stringify(settings)}`);
  }
  return previewImport(database, {
    table,
    settings,
    profileId,
    today,
    reportProgress: reportPreviewProgress,
  });
}

/** Returns the number of sessions added. `reportProgress` covers the transaction only. */
export async function importCsv(
  database: Database,
  content: string | Buffer,
  { reportProgress = ignoreProgress, ...options }: CsvOptions,
): Promise<number> {
  const { rows } = await previewCsv(database, content, options);
  return database.write((transaction) =>
    importSessions(transaction, rows, { fileName: 'log.csv', reportProgress }),
  );
}

/** Returns every live version and tombstone by record type. */
export function listAllVersions(database: Database): Promise<Record<string, RecordVersion[]>> {
  return database.read(async (reader) => {
    const versionsByType: Record<string, RecordVersion[]> = {};
    for (const type of RECORD_TYPES) {
      const page = { type, afterId: '', limit: Number.MAX_SAFE_INTEGER };
      versionsByType[type] = [
        ...(await listLiveVersions(reader, page)),
        ...(await listDeletedVersions(reader, page)),
      ];
    }
    return versionsByType;
  });
}
