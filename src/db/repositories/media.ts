import { and, eq, isNotNull, isNull, lte, not, type SQL, sql } from 'drizzle-orm';

import { insertRows } from '../bulk-sql';
import type { Reader, Transaction } from '../database';
import { drafts } from '../schema/local';
import { mediaStates } from '../schema/media';
import { notes, videoLinks } from '../schema/records';

export type MediaState = typeof mediaStates.$inferSelect;

// Subqueries with one column, `key`. They run after every write, so the keys stay inside SQLite.
const PHOTO_KEYS = sql`select photo.value as key from ${notes}, json_each(${notes.photoKeys}) as photo where ${notes.photoKeys} <> '[]'`;
const CLIP_KEYS = sql`select ${videoLinks.mediaKey} as key from ${videoLinks} where ${isNotNull(videoLinks.mediaKey)}`;
const RECORD_KEYS = sql`${PHOTO_KEYS} union all ${CLIP_KEYS}`;

async function listDistinctKeys({ orm }: Reader, keyQuery: SQL): Promise<string[]> {
  const rows = await orm.values<[string]>(sql`select distinct key from (${keyQuery})`);
  return rows.map(([key]) => key);
}

export type ReferencedMediaKeys = { photoKeys: string[]; clipKeys: string[] };

export async function listReferencedMediaKeys(reader: Reader): Promise<ReferencedMediaKeys> {
  return {
    photoKeys: await listDistinctKeys(reader, PHOTO_KEYS),
    clipKeys: await listDistinctKeys(reader, CLIP_KEYS),
  };
}

/** Starts tracking each of `keys` that is not tracked yet. */
export function trackMediaKeys(transaction: Transaction, keys: readonly string[]): Promise<void> {
  const rows = keys.map((key) => ({ key, uploadedUid: null, unusedSince: null }));
  return insertRows(transaction, mediaStates, rows, 'ignore');
}

/** Sets `unusedSince` on the files that no record or draft refers to, and clears it on the rest. */
export async function updateMediaUsage({ orm, now }: Transaction): Promise<void> {
  await orm.run(sql`insert or ignore into ${mediaStates} (key) ${RECORD_KEYS}`);
  const isInDraft = sql`exists (select 1 from ${drafts} where instr(${drafts.values}, ${mediaStates.key}) > 0)`;
  const isUsed = sql`(${mediaStates.key} in (${RECORD_KEYS}) or ${isInDraft})`;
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
export function listUnsentMediaKeys(reader: Reader, uid: string): Promise<string[]> {
  const isUploaded = sql`exists (select 1 from ${mediaStates} where ${mediaStates.key} = record.key and ${mediaStates.uploadedUid} = ${uid})`;
  return listDistinctKeys(
    reader,
    sql`select key from (${RECORD_KEYS}) as record where not ${isUploaded}`,
  );
}

export function markMediaUploaded(
  transaction: Transaction,
  key: string,
  uploadedUid: string,
): Promise<void> {
  return insertRows(transaction, mediaStates, [{ key, uploadedUid, unusedSince: null }], 'replace');
}
