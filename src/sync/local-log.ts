import { sql } from 'drizzle-orm';

import type { Transaction } from '@/db/database';
import { setLocalValue } from '@/db/local-values';
import { getRecordTable } from '@/db/record-versions';
import { outbox, tombstones } from '@/db/schema/changes';
import { unreadableRecords } from '@/db/schema/sync';
import type { Account } from '@/domain/account';
import { RECORD_TYPES } from '@/domain/records/record-types';

import { queueAllRecords } from './outbox';
import { SYNC_STATE, updateSyncState } from './sync-state';

// Which account the local log belongs to, and the user's choices about it.

/** Makes `account` the one that the local log syncs with, starting from an empty download. */
export async function linkLog(transaction: Transaction, account: Account): Promise<void> {
  await transaction.orm.delete(unreadableRecords);
  await setLocalValue(transaction, SYNC_STATE, {
    ...account,
    cursors: {},
    areProfilesMatched: false,
    isFirstDownloadDone: false,
    sameNameAnswers: {},
    mergedProfileIds: {},
  });
}

/** Removes every record from this device, with no tombstones, so that no other device changes. */
async function eraseLog(transaction: Transaction): Promise<void> {
  for (const table of [
    ...RECORD_TYPES.map(getRecordTable),
    tombstones,
    outbox,
    unreadableRecords,
  ]) {
    await transaction.orm.delete(table);
  }
  await setLocalValue(transaction, SYNC_STATE, null);
}

/** Empties every table, and overwrites the freed pages so that the file keeps no trace. */
export async function eraseDevice({ orm }: Transaction): Promise<void> {
  await orm.run(sql`pragma secure_delete = on`);
  const tables = await orm.values<[string]>(
    sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'`,
  );
  for (const [name] of tables) {
    await orm.run(sql`delete from ${sql.identifier(name)}`);
  }
}

export async function mergeLogIntoAccount(
  transaction: Transaction,
  account: Account,
): Promise<void> {
  await queueAllRecords(transaction);
  await linkLog(transaction, account);
}

export async function replaceLogWithAccount(
  transaction: Transaction,
  account: Account,
): Promise<void> {
  await eraseLog(transaction);
  await linkLog(transaction, account);
}

export function answerSameName(
  transaction: Transaction,
  profileId: string,
  isSamePerson: boolean,
): Promise<void> {
  return updateSyncState(transaction, ({ sameNameAnswers }) => ({
    sameNameAnswers: { ...sameNameAnswers, [profileId]: isSamePerson },
  }));
}
