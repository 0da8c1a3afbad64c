import { ACCOUNT } from '@/db/account';
import type { Database } from '@/db/database';
import { getLocalValue } from '@/db/local-values';
import {
  deleteMediaState,
  listMediaUnusedSince,
  listUnsentMediaKeys,
  markMediaUploaded,
  trackMediaKeys,
  updateMediaUsage,
} from '@/db/repositories/media';
import type { ReportProgress } from '@/domain/task-progress';
import { copyMediaFile, deleteMediaFile, getMediaUri, listMediaKeys } from '@/services/media-files';
import { getRemoteKey, type MediaStore } from '@/services/media-store';
import { processEach } from '@/services/process-each';

/** How long an unused file stays, for Undo, an unsaved edit or a restore that is under way. */
export const MEDIA_GRACE_PERIOD_MS = 24 * 60 * 60_000;

/** The store, and the account whose files in it are read and written. */
export type RemoteMedia = { store: MediaStore; uid: string };

/** Uploads each file that a record refers to, that is on this device and that it has not sent. */
export async function uploadPendingMedia(
  database: Database,
  { store, uid }: RemoteMedia,
): Promise<void> {
  const unsentKeys = await database.read((reader) => listUnsentMediaKeys(reader, uid));
  const localKeys = new Set(unsentKeys.length > 0 ? await listMediaKeys() : []);
  await processEach(
    unsentKeys.filter((key) => localKeys.has(key)),
    async (key) => {
      // A long queue can outlast the sign-in or the file.
      const account = await database.read((reader) => getLocalValue(reader, ACCOUNT));
      const fileUri = await getMediaUri(key);
      if (account?.uid === uid && fileUri !== null) {
        await store.put(getRemoteKey(uid, key), fileUri);
        await database.write((transaction) => markMediaUploaded(transaction, key, uid));
      }
    },
  );
}

/** Returns those of `keys` that this device has no file for, each once. */
export async function listAbsentMediaKeys(keys: readonly string[]): Promise<string[]> {
  const localKeys = new Set(keys.length > 0 ? await listMediaKeys() : []);
  return [...new Set(keys)].filter((key) => !localKeys.has(key));
}

/**
 * Copies the files `keys` from the store to this device. A file that the store lacks or fails to
 * deliver stays absent: only a rejection of `reportProgress` rejects.
 */
export async function downloadMedia(
  database: Database,
  { store, uid }: RemoteMedia,
  keys: readonly string[],
  reportProgress: ReportProgress,
): Promise<void> {
  await processEach([...keys.entries()], async ([index, key]) => {
    await reportProgress(index / keys.length);
    const uri = await store.get(getRemoteKey(uid, key));
    if (uri !== null) {
      // Marked first, so that the upload pass does not send the file back.
      await database.write((transaction) => markMediaUploaded(transaction, key, uid));
      await copyMediaFile(key, uri);
    }
  }).catch(() => undefined);
  await reportProgress(1);
}

/** Tracks the files that no record ever referred to, such as a copy that a kill interrupted. */
export async function trackLocalMedia(database: Database): Promise<void> {
  const keys = await listMediaKeys();
  await database.write((transaction) => trackMediaKeys(transaction, keys), { isSilent: true });
}

/**
 * Deletes the files that have been unused for the grace period. With no `remote`, an uploaded
 * file keeps its state, so that a later run deletes it from the store.
 */
export async function deleteUnusedMedia(
  database: Database,
  remote: RemoteMedia | null,
): Promise<void> {
  const expiredStates = await database.write(
    async (transaction) => {
      await updateMediaUsage(transaction);
      return listMediaUnusedSince(transaction, transaction.now - MEDIA_GRACE_PERIOD_MS);
    },
    { isSilent: true },
  );
  await processEach(expiredStates, async ({ key, uploadedUid }) => {
    await deleteMediaFile(key);
    await remote?.store.delete(getRemoteKey(remote.uid, key));
    if (remote || uploadedUid === null) {
      await database.write((transaction) => deleteMediaState(transaction, key), { isSilent: true });
    }
  });
}

/** Deletes every photo and clip from this device, with no grace period. The store keeps its own. */
export async function eraseLocalMedia(): Promise<void> {
  await processEach(await listMediaKeys(), deleteMediaFile);
}
