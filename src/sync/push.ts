import { saveServerEntitlement } from '@/db/account';
import type { Transaction } from '@/db/database';
import { getRecordVersions, storeRecordVersions } from '@/db/record-versions';
import { outbox } from '@/db/schema/changes';
import { groupItems, splitIntoChunks } from '@/domain/collections';
import { hasProAccess } from '@/domain/entitlement';
import { parseRecordDocument, toRecordDocument } from '@/domain/record-document';
import { isNewerVersion, type RecordType, type RecordVersion } from '@/domain/records/record-types';
import { clampUpdatedAt } from '@/domain/sync-conflict';
import { isBackendFailure, type RecordWrite } from '@/services/backend';

import { applyRemoteDocuments } from './apply-remote';
import {
  buildOutboxCondition,
  countPendingEntries,
  listPendingEntries,
  markEntriesFailed,
} from './outbox';
import type { SyncContext } from './sync-context';

/** The security rules may read 20 documents per transaction, and each write reads one. */
const WRITES_PER_TRANSACTION = 20;
const CONCURRENT_TRANSACTION_COUNT = 5;

/** The server refuses writes because the subscription has ended. Queued changes stay pending. */
export class SubscriptionLapsedError extends Error {
  override name = 'SubscriptionLapsedError';
}

/**
 * The write replaces only a document that the edit started from. Any other comes back as a
 * conflict, so the loser's text is safe on this device before the server forgets it.
 */
function createWrite(
  type: RecordType,
  base: RecordVersion | null,
  local: RecordVersion,
): RecordWrite {
  return {
    type,
    id: local.id,
    document: toRecordDocument(local),
    canReplace({ id, data }) {
      const stored = parseRecordDocument(type, id, data);
      return stored !== null && base !== null && !isNewerVersion(stored, base);
    },
  };
}

/** Returns writes for the oldest pending entries, after storing their clamped `updatedAt`. */
async function prepareWrites(transaction: Transaction, serverNow: number): Promise<RecordWrite[]> {
  const maxCount = WRITES_PER_TRANSACTION * CONCURRENT_TRANSACTION_COUNT;
  const entries = await listPendingEntries(transaction, maxCount);
  const writes: RecordWrite[] = [];
  for (const [type, typeEntries] of groupItems(entries, (entry) => entry.recordType)) {
    const ids = typeEntries.map(({ recordId }) => recordId);
    const versions = await getRecordVersions(transaction, type, ids);
    const clampedVersions: RecordVersion[] = [];
    for (const { recordId, base } of typeEntries) {
      const version = versions.get(recordId);
      if (!version) {
        await transaction.orm.delete(outbox).where(buildOutboxCondition(type, [recordId]));
        continue;
      }
      const clamped = { ...version, updatedAt: clampUpdatedAt(base, version, serverNow) };
      if (clamped.updatedAt !== version.updatedAt) {
        clampedVersions.push(clamped);
      }
      writes.push(createWrite(type, base, clamped));
    }
    await storeRecordVersions(transaction, type, clampedVersions);
  }
  return writes;
}

/** Sends `writes` in concurrent transactions, and returns the writes that the rules denied. */
async function sendWrites(
  { uid, database, backend }: SyncContext,
  writes: readonly RecordWrite[],
  writesPerTransaction: number,
): Promise<RecordWrite[]> {
  const serverDocuments: { type: RecordType; id: string; data: unknown }[] = [];
  const deniedWrites: RecordWrite[] = [];
  await Promise.all(
    splitIntoChunks(writes, writesPerTransaction).map(async (chunk) => {
      try {
        const keptDocuments = await backend.records.writeRecords(uid, chunk);
        chunk.forEach(({ type, id, document }, index) =>
          serverDocuments.push({ type, id, data: keptDocuments[index]?.data ?? document }),
        );
      } catch (error) {
        if (!isBackendFailure(error, 'denied')) {
          throw error;
        }
        deniedWrites.push(...chunk);
      }
    }),
  );
  await database.write(async (transaction) => {
    for (const [type, documents] of groupItems(serverDocuments, (document) => document.type)) {
      await applyRemoteDocuments(transaction, type, documents);
    }
  });
  return deniedWrites;
}

/** Renews what a denial can stem from: the ID token, the server's time and the entitlement. */
async function refreshAccess({ uid, database, backend, serverClock }: SyncContext): Promise<void> {
  await backend.accounts.refreshToken();
  await serverClock.calibrate();
  const entitlement = await backend.accounts.getEntitlement(uid);
  await saveServerEntitlement(database, uid, entitlement);
  if (!hasProAccess(entitlement, serverClock.getNow())) {
    throw new SubscriptionLapsedError(`uid ${uid} has no unexpired entitlement.`);
  }
}

/** Uploads the next pending entries, and returns those of the writes that the rules denied. */
async function pushNextEntries(
  context: SyncContext,
  writesPerTransaction: number,
): Promise<RecordWrite[]> {
  const writes = await context.database.write(
    (transaction) => prepareWrites(transaction, context.serverClock.getNow()),
    { isSilent: true },
  );
  return sendWrites(context, writes, writesPerTransaction);
}

/** Uploads until no entry is pending. An entry that the rules deny on its own is marked failed. */
export async function pushChanges(context: SyncContext): Promise<void> {
  const { database, reportStatus } = context;
  let totalCount = 0;
  let pendingCount = await database.read(countPendingEntries);
  while (pendingCount > 0) {
    totalCount = Math.max(totalCount, pendingCount);
    reportStatus({ phase: 'uploading', completedCount: totalCount - pendingCount, totalCount });

    if ((await pushNextEntries(context, WRITES_PER_TRANSACTION)).length > 0) {
      await refreshAccess(context);
      const deniedWrites = await pushNextEntries(context, 1);
      await database.write(async (transaction) => {
        for (const { type, id } of deniedWrites) {
          await markEntriesFailed(transaction, type, [id]);
        }
      });
    }
    pendingCount = await database.read(countPendingEntries);
  }
}
