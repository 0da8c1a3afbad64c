import { and, eq, gt } from 'drizzle-orm';

import {
  parseRecord,
  RECORD_TYPES,
  type RecordType,
  type RecordVersion,
} from '@/domain/records/record-types';

import type { Reader } from '../database';
import { getRecordTable } from '../record-versions';
import { tombstones } from '../schema/changes';

export type VersionPageOptions = { type: RecordType; afterId: string; limit: number };

export async function listLiveVersions(
  { orm }: Reader,
  { type, afterId, limit }: VersionPageOptions,
): Promise<RecordVersion[]> {
  const table = getRecordTable(type);
  const rows = await orm
    .select()
    .from(table)
    .where(gt(table.id, afterId))
    .orderBy(table.id)
    .limit(limit);
  return rows.map((row) => {
    const { id, updatedAt, updatedBy } = row;
    return { id, updatedAt, updatedBy, content: parseRecord(type, row) };
  });
}

export async function listDeletedVersions(
  { orm }: Reader,
  { type, afterId, limit }: VersionPageOptions,
): Promise<RecordVersion[]> {
  const { recordType, recordId, updatedAt, updatedBy } = tombstones;
  const rows = await orm
    .select({ id: recordId, updatedAt, updatedBy })
    .from(tombstones)
    .where(and(eq(recordType, type), gt(recordId, afterId)))
    .orderBy(recordId)
    .limit(limit);
  return rows.map((row) => ({ ...row, content: null }));
}

export type RecordCounts = Partial<Record<RecordType, number>>;

export async function countLiveRecords({ orm }: Reader): Promise<RecordCounts> {
  const recordCounts: RecordCounts = {};
  for (const type of RECORD_TYPES) {
    recordCounts[type] = await orm.$count(getRecordTable(type));
  }
  return recordCounts;
}

/** Counts live records and tombstones. */
export async function countVersions(reader: Reader): Promise<number> {
  const liveCounts = Object.values(await countLiveRecords(reader));
  return liveCounts.reduce((total, count) => total + count, await reader.orm.$count(tombstones));
}
