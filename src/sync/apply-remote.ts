import { and, eq } from 'drizzle-orm';

import { buildInCondition, insertRows } from '@/db/bulk-sql';
import type { Transaction } from '@/db/database';
import { applyLocalChanges, getRecordVersions, storeRecordVersions } from '@/db/record-versions';
import { outbox } from '@/db/schema/changes';
import { unreadableRecords } from '@/db/schema/sync';
import { groupItems } from '@/domain/collections';
import { parseRecordDocument } from '@/domain/record-document';
import { isNewerVersion, type RecordType, type RecordVersion } from '@/domain/records/record-types';
import { resolveConflict } from '@/domain/sync-conflict';
import type { RemoteDocument } from '@/services/backend';

import { buildOutboxCondition, markEntriesFailed } from './outbox';

// Everything that the server holds enters the log here: pulled records, records that refused a
// push, and the acknowledgement of a push.

async function addConflictedCopies(
  transaction: Transaction,
  copies: readonly RecordVersion<'notes'>[],
): Promise<void> {
  if (copies.length === 0) {
    return;
  }
  const ids = copies.map(({ id }) => id);
  const existingCopies = await getRecordVersions(transaction, 'notes', ids);
  const newCopies = copies.filter(({ id }) => !existingCopies.has(id));
  await applyLocalChanges(
    transaction,
    'notes',
    newCopies.map((next) => ({ previous: null, next })),
  );
}

async function applyRemoteVersions(
  transaction: Transaction,
  type: RecordType,
  remoteVersions: readonly RecordVersion[],
): Promise<void> {
  const { orm } = transaction;
  const ids = remoteVersions.map(({ id }) => id);
  const localVersions = await getRecordVersions(transaction, type, ids);
  const entries = await orm.select().from(outbox).where(buildOutboxCondition(type, ids));
  const entryById = new Map(entries.map((entry) => [entry.recordId, entry]));

  const winningVersions: RecordVersion[] = [];
  const conflictedCopies: RecordVersion<'notes'>[] = [];
  for (const remote of remoteVersions) {
    const local = localVersions.get(remote.id);
    const entry = entryById.get(remote.id);
    if (!local || !entry) {
      if (!local || isNewerVersion(remote, local)) {
        winningVersions.push(remote);
      }
    } else if (!entry.base || isNewerVersion(remote, entry.base)) {
      const { winner, conflictedCopy } = resolveConflict(entry.base, local, remote);
      conflictedCopies.push(...(conflictedCopy ? [conflictedCopy] : []));
      if (winner === 'remote') {
        winningVersions.push(remote);
      } else {
        await orm
          .update(outbox)
          .set({ base: remote })
          .where(buildOutboxCondition(type, [remote.id]));
      }
    }
  }

  // An acknowledged version is stored already.
  const changedVersions = winningVersions.filter((remote) => {
    const local = localVersions.get(remote.id);
    return !local || isNewerVersion(remote, local);
  });
  await storeRecordVersions(transaction, type, changedVersions);
  const settledIds = winningVersions.map(({ id }) => id);
  await orm.delete(outbox).where(buildOutboxCondition(type, settledIds));
  await addConflictedCopies(transaction, conflictedCopies);
}

/** Merges `documents` into the log, and sets aside those that this version cannot read. */
export async function applyRemoteDocuments(
  transaction: Transaction,
  recordType: RecordType,
  documents: readonly Pick<RemoteDocument, 'id' | 'data'>[],
): Promise<void> {
  const versions: RecordVersion[] = [];
  const unreadableRows: (typeof unreadableRecords.$inferSelect)[] = [];
  for (const { id, data } of documents) {
    const version = parseRecordDocument(recordType, id, data);
    if (version) {
      versions.push(version);
    } else {
      unreadableRows.push({ recordType, recordId: id, data });
    }
  }

  await applyRemoteVersions(transaction, recordType, versions);
  await transaction.orm.delete(unreadableRecords).where(
    and(
      eq(unreadableRecords.recordType, recordType),
      buildInCondition(
        unreadableRecords.recordId,
        versions.map(({ id }) => id),
      ),
    ),
  );

  if (unreadableRows.length > 0) {
    await insertRows(transaction, unreadableRecords, unreadableRows, 'replace');
    // A local edit of such a record cannot upload, because it would overwrite unread content.
    const unreadableIds = unreadableRows.map(({ recordId }) => recordId);
    await markEntriesFailed(transaction, recordType, unreadableIds);
  }
}

export async function retryUnreadableRecords(transaction: Transaction): Promise<void> {
  const rows = await transaction.orm.select().from(unreadableRecords);
  for (const [type, typeRows] of groupItems(rows, (row) => row.recordType)) {
    const documents = typeRows.map(({ recordId, data }) => ({ id: recordId, data }));
    await applyRemoteDocuments(transaction, type, documents);
  }
}
