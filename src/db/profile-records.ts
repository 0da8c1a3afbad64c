import { and, eq } from 'drizzle-orm';

import type { Profile } from '@/domain/records/profile';
import {
  parseRecord,
  RECORD_TYPES,
  type RecordOf,
  type RecordType,
} from '@/domain/records/record-types';

import type { Reader } from './database';
import { getRecordTable } from './record-versions';
import { promotions, weeklyGoalChanges } from './schema/records';

// The queries for merging one profile into another, which sync and restore both do.

const SETUP_TABLES = { promotions, weeklyGoalChanges };

export type SetupRecordKey = { type: keyof typeof SETUP_TABLES; id: string };

/** Returns the promotion and the goal that were created with `profile` and never edited. */
export async function listSetupRecords(
  { orm }: Reader,
  profile: Profile,
): Promise<SetupRecordKey[]> {
  const keys: SetupRecordKey[] = [];
  for (const type of ['promotions', 'weeklyGoalChanges'] as const) {
    const table = SETUP_TABLES[type];
    const [row, ...otherRows] = await orm
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.profileId, profile.id), eq(table.updatedAt, profile.createdAt)));
    // Several rows of that instant are an imported history, not the answers to onboarding.
    if (row && otherRows.length === 0) {
      keys.push({ type, id: row.id });
    }
  }
  return keys;
}

export type RecordGroup = { type: RecordType; records: RecordOf<RecordType>[] };

/** Returns the records of the profile `sourceId`, each with `profileId` set to `targetId`. */
export async function listReassignedRecords(
  { orm }: Reader,
  sourceId: string,
  targetId: string,
): Promise<RecordGroup[]> {
  const groups: RecordGroup[] = [];
  for (const type of RECORD_TYPES) {
    const table = getRecordTable(type);
    if ('profileId' in table) {
      const rows = await orm.select().from(table).where(eq(table.profileId, sourceId));
      const records = rows.map((row) => parseRecord(type, { ...row, profileId: targetId }));
      groups.push({ type, records });
    }
  }
  return groups.filter(({ records }) => records.length > 0);
}
