import { isHealingWrite, isProWrite } from '@/domain/entitlement';
import { parseRecord, type RecordOf, type RecordType } from '@/domain/records/record-types';

import type { Reader, Transaction } from './database';
import { assertProAccess } from './entitlement';
import {
  applyLocalChanges,
  buildTombstoneCondition,
  getRecordVersions,
  type RecordChange,
} from './record-versions';
import { tombstones } from './schema/changes';

// The write path for every record type: validation, the Pro check, the version stamp and the outbox.

type ContentById<Type extends RecordType> = Map<string, RecordOf<Type> | null>;

/** Stamps a new version for each record whose content differs from the stored one. */
export async function createChanges<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  contentById: ContentById<Type>,
): Promise<RecordChange<Type>[]> {
  if (contentById.size === 0) {
    return [];
  }
  const previousVersions = await getRecordVersions(transaction, type, [...contentById.keys()]);
  return [...contentById].flatMap(([id, content]) => {
    const previous = previousVersions.get(id) ?? null;
    if (JSON.stringify(previous?.content ?? null) === JSON.stringify(content)) {
      return [];
    }
    const updatedAt = Math.max(transaction.now, (previous?.updatedAt ?? 0) + 1);
    return [{ previous, next: { id, updatedAt, updatedBy: transaction.deviceId, content } }];
  });
}

export async function getRecord<Type extends RecordType>(
  reader: Reader,
  type: Type,
  id: string,
): Promise<RecordOf<Type> | null> {
  const versions = await getRecordVersions(reader, type, [id]);
  return versions.get(id)?.content ?? null;
}

/** Creates or replaces `records`. Throws when one is invalid or needs Pro access that is absent. */
export async function saveRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: readonly RecordOf<Type>[],
): Promise<void> {
  const contentById = new Map(records.map((record) => [record.id, parseRecord(type, record)]));
  const changes = await createChanges(transaction, type, contentById);
  const needsProAccess = changes.some(({ previous, next: { content } }) => {
    const previousContent = previous?.content ?? null;
    return (
      content &&
      (transaction.isSubscriptionRequired
        ? !isHealingWrite(previousContent, content)
        : isProWrite(type, previousContent, content))
    );
  });
  if (needsProAccess) {
    await assertProAccess(transaction);
  }
  await applyLocalChanges(transaction, type, changes);
}

export async function saveRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  record: RecordOf<Type>,
): Promise<void> {
  await saveRecords(transaction, type, [record]);
}

export async function deleteRecords(
  transaction: Transaction,
  type: RecordType,
  ids: readonly string[],
): Promise<void> {
  const changes = await createChanges(transaction, type, new Map(ids.map((id) => [id, null])));
  await applyLocalChanges(transaction, type, changes);
}

/** Reverses `deleteRecords` for those of `ids` whose content this device still holds. */
export async function restoreRecords(
  transaction: Transaction,
  type: RecordType,
  ids: readonly string[],
): Promise<void> {
  const rows = await transaction.orm
    .select()
    .from(tombstones)
    .where(buildTombstoneCondition(type, ids));
  const contentById = new Map(rows.map((row) => [row.recordId, row.lastContent]));
  await applyLocalChanges(transaction, type, await createChanges(transaction, type, contentById));
}
