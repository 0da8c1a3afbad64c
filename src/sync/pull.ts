import type { Transaction } from '@/db/database';
import { RECORD_TYPES, type RecordType } from '@/domain/records/record-types';
import type { RecordPage, RecordQuery, RemoteDocument } from '@/services/backend';

import { applyRemoteDocuments } from './apply-remote';
import type { SyncContext } from './sync-context';
import { getSyncState, updateSyncState } from './sync-state';

/** A write can become visible after one with a later `syncedAt`, so each query reaches back. */
const CURSOR_OVERLAP_MS = 60_000;

/** Returns, for each record type, the query for what this device may lack. */
export async function createPullQueries({ uid, database }: SyncContext): Promise<RecordQuery[]> {
  const { cursors } = await database.read(getSyncState);
  return RECORD_TYPES.map((type) => ({
    uid,
    type,
    since: Math.max(0, (cursors[type] ?? 0) - CURSOR_OVERLAP_MS),
  }));
}

function advanceCursors(
  transaction: Transaction,
  types: readonly RecordType[],
  syncedAt: number,
): Promise<void> {
  return updateSyncState(transaction, ({ cursors }) => ({
    cursors: {
      ...cursors,
      ...Object.fromEntries(types.map((type) => [type, Math.max(cursors[type] ?? 0, syncedAt)])),
    },
  }));
}

/** Applies one page or listener batch and moves the cursor in the same transaction. */
export async function applyPulledDocuments(
  { database }: SyncContext,
  type: RecordType,
  documents: readonly RemoteDocument[],
): Promise<void> {
  if (documents.length === 0) {
    return;
  }
  const lastSyncedAt = documents.reduce((latest, { syncedAt }) => Math.max(latest, syncedAt), 0);
  await database.write(async (transaction) => {
    await applyRemoteDocuments(transaction, type, documents);
    await advanceCursors(transaction, [type], lastSyncedAt);
  });
}

/** Downloads everything that was written since the cursors. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { database, backend, serverClock, reportStatus } = context;
  const startedAt = serverClock.getNow();
  const downloads = await Promise.all(
    (await createPullQueries(context)).map(async (query) => {
      const firstPage = await backend.records.listRecords(query);
      const documentCount = firstPage.getNextPage
        ? await backend.records.countRecords(query)
        : firstPage.documents.length;
      return { type: query.type, firstPage, documentCount };
    }),
  );
  const totalCount = downloads.reduce((total, { documentCount }) => total + documentCount, 0);

  let completedCount = 0;
  for (const { type, firstPage } of downloads) {
    let page: RecordPage | undefined = firstPage;
    while (page && page.documents.length > 0) {
      reportStatus({ phase: 'downloading', completedCount, totalCount });
      completedCount = Math.min(totalCount, completedCount + page.documents.length);
      [page] = await Promise.all([
        page.getNextPage?.(),
        applyPulledDocuments(context, type, page.documents),
      ]);
    }
  }

  const { isFirstDownloadDone } = await database.read(getSyncState);
  // Without this step, every launch would download the last minute of an old bulk upload again.
  await database.write(
    async (transaction) => {
      await advanceCursors(transaction, RECORD_TYPES, startedAt);
      await updateSyncState(transaction, () => ({ isFirstDownloadDone: true }));
    },
    // The web app opens the log when the first download ends.
    { isSilent: isFirstDownloadDone },
  );
}
