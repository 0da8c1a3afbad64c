import { and, eq, isNotNull, isNull, lte, not, sql } from 'drizzle-orm';

import { buildInCondition, insertRows } from '../bulk-sql';
import type { Reader, Transaction } from '../database';
import { listReferencedMediaKeys } from './backup';
import { drafts } from '../schema/local';
import { mediaStates } from '../schema/media';

export type MediaState = typeof mediaStates.$inferSelect;

async function listRecordMediaKeys(reader: Reader): Promise<string[]> {
  const { photoKeys, clipKeys } = await listReferencedMediaKeys(reader);
  return [...photoKeys, ...clipKeys];
}

/** Starts tracking each of `keys` that is not tracked yet. */
export function trackMediaKeys(transaction: Transaction, keys: readonly string[]): Promise<void> {
  const rows = keys.map((key) => ({ key, uploadedUid: null, unusedSince: null }));
  return insertRows(transaction, mediaStates, rows, 'ignore');
}

/** Sets `unusedSince` on the files that no record or draft refers to, and clears it on the rest. */
export async function updateMediaUsage(transaction: Transaction): Promise<void> {
  const { orm, now } = transaction;
  const recordKeys = await listRecordMediaKeys(transaction);
  await trackMediaKeys(transaction, recordKeys);
  const isInDraft = sql`exists (select 1 from ${drafts} where instr(${drafts.values}, ${mediaStates.key}) > 0)`;
  const isUsed = sql`(${buildInCondition(mediaStates.key, recordKeys)} or ${isInDraft})`;
  await orm
    .update(mediaStates)
    .set({ unusedSince: null })
    .where(and(isNotNull(mediaStates.unusedSince), isUsed));
  await orm
    .update(mediaStates)
    .set({ unusedSince: now })
    .where(and(isNull(mediaStates.unusedSince), not(isUsed)));
}

export function listMediaUnusedSince({ orm }: Reader, latestTime: number): Promise<MediaState[]> {
  return orm.select().from(mediaStates).where(lte(mediaStates.unusedSince, latestTime));
}

export async function deleteMediaState({ orm }: Transaction, key: string): Promise<void> {
  await orm.delete(mediaStates).where(eq(mediaStates.key, key));
}

/** Returns the keys in records that this device has not uploaded for `uid`, photos first. */
export async function listUnsentMediaKeys(reader: Reader, uid: string): Promise<string[]> {
  const rows = await reader.orm
    .select({ key: mediaStates.key })
    .from(mediaStates)
    .where(eq(mediaStates.uploadedUid, uid));
  const uploadedKeys = new Set(rows.map(({ key }) => key));
  return (await listRecordMediaKeys(reader)).filter((key) => !uploadedKeys.has(key));
}

export function markMediaUploaded(
  transaction: Transaction,
  key: string,
  uploadedUid: string,
): Promise<void> {
  return insertRows(transaction, mediaStates, [{ key, uploadedUid, unusedSince: null }], 'replace');
}
