import type { Database, Transaction } from '@/db/database';
import { assertProAccess } from '@/db/entitlement';
import { getLocalValue, setLocalValue } from '@/db/local-values';
import { listReassignedRecords, listSetupRecords } from '@/db/profile-records';
import { applyLocalChanges } from '@/db/record-versions';
import { createChanges, deleteRecords, getRecord } from '@/db/records';
import { ACTIVE_PROFILE_ID, listPromotions } from '@/db/repositories/profiles';
import { compareRanks } from '@/domain/belt';
import type { RecordOf, RecordType } from '@/domain/records/record-types';
import { type ReportProgress, scaleProgress } from '@/domain/task-progress';

import type { MediaFiles } from './backup-format';
import { compareVersions } from './compare-versions';
import type { Backup } from './open-backup';
import type { ProfileMerge } from './preview-restore';

/** The media bytes that take about as long to restore as one record file, for the progress fraction. */
const BYTES_PER_RECORD_FILE = 4e6;

export type RestoreChoices = {
  merges: readonly ProfileMerge[];
  /** Brings back the backup's records that this device deleted after the backup was made. */
  shouldUndelete: boolean;
};

export type RestoreOptions = RestoreChoices & {
  database: Database;
  media: MediaFiles;
  /** Whether the log is linked to an account. */
  isLogSynced: boolean;
  reportProgress: ReportProgress;
};

/** `saveRecords` without the Pro check: a restore returns paid records to a free user too. */
async function saveAsNewVersions(
  transaction: Transaction,
  type: RecordType,
  records: readonly RecordOf<RecordType>[],
): Promise<void> {
  const contentById = new Map(records.map((record) => [record.id, record]));
  await applyLocalChanges(transaction, type, await createChanges(transaction, type, contentById));
}

/** Whether the promotion `id` is above every rank of the profile `profileId`. */
async function isNewRank(
  transaction: Transaction,
  id: string,
  profileId: string,
): Promise<boolean> {
  const promotion = await getRecord(transaction, 'promotions', id);
  const promotions = await listPromotions(transaction, profileId);
  return promotion !== null && promotions.every((other) => compareRanks(promotion, other) > 0);
}

/** Leaves a tombstone, because an account may already hold the profile that disappears. */
async function replaceProfile(
  transaction: Transaction,
  oldId: string,
  newId: string,
): Promise<void> {
  for (const { type, records } of await listReassignedRecords(transaction, oldId, newId)) {
    await saveAsNewVersions(transaction, type, records);
  }
  await deleteRecords(transaction, 'profiles', [oldId]);
  if ((await getLocalValue(transaction, ACTIVE_PROFILE_ID)) === oldId) {
    await setLocalValue(transaction, ACTIVE_PROFILE_ID, newId);
  }
}

/** A synced log keeps its own profile, to which the account's other devices are still saving. */
async function mergeProfile(
  transaction: Transaction,
  { local, incoming }: ProfileMerge,
  isLogSynced: boolean,
): Promise<void> {
  if (isLogSynced) {
    await replaceProfile(transaction, incoming.id, local.id);
    return;
  }
  for (const { type, id } of await listSetupRecords(transaction, local)) {
    const shouldKeep = type === 'promotions' && (await isNewRank(transaction, id, incoming.id));
    await deleteRecords(transaction, type, shouldKeep ? [] : [id]);
  }
  await replaceProfile(transaction, local.id, incoming.id);
}

async function restoreRecordFiles(
  transaction: Transaction,
  { recordFiles }: Backup,
  { merges, shouldUndelete, isLogSynced, reportProgress }: RestoreOptions,
): Promise<void> {
  if (transaction.isSubscriptionRequired) {
    await assertProAccess(transaction);
  }
  for (const [index, { type, readVersions }] of recordFiles.entries()) {
    const { changes, deletedLater } = await compareVersions(
      transaction,
      type,
      await readVersions(),
    );
    await applyLocalChanges(transaction, type, changes);
    if (shouldUndelete) {
      const records = deletedLater.flatMap(({ content }) => content ?? []);
      await saveAsNewVersions(transaction, type, records);
    }
    await reportProgress((index + 1) / recordFiles.length);
  }
  for (const merge of merges.filter(({ isSelected }) => isSelected)) {
    await mergeProfile(transaction, merge, isLogSynced);
  }
}

/**
 * Merges `backup` into the log, all or nothing. Media is extracted first and never replaces a
 * file, and the records follow in one transaction, so no record precedes its file.
 */
export async function restoreBackup(backup: Backup, options: RestoreOptions): Promise<void> {
  const { database, media, reportProgress } = options;
  const missingEntries: Backup['mediaEntries'] = [];
  for (const entry of backup.mediaEntries) {
    missingEntries.push(...((await media.openMediaFile(entry.key)) ? [] : [entry]));
  }
  const mediaBytes = missingEntries.reduce((total, { size }) => total + size, 0);
  const totalBytes = Math.max(1, mediaBytes + backup.recordFiles.length * BYTES_PER_RECORD_FILE);

  try {
    let extractedBytes = 0;
    for (const { key, extract } of missingEntries) {
      await media.writeMediaFile(key, (write) =>
        extract(async (bytes) => {
          await write(bytes);
          extractedBytes += bytes.length;
          await reportProgress(extractedBytes / totalBytes);
        }),
      );
    }
    await database.write((transaction) =>
      restoreRecordFiles(transaction, backup, {
        ...options,
        reportProgress: scaleProgress(reportProgress, mediaBytes / totalBytes, 1),
      }),
    );
  } catch (error) {
    await Promise.allSettled(missingEntries.map(({ key }) => media.deleteMediaFile(key)));
    throw error;
  }
}
