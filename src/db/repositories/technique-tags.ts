import { eq } from 'drizzle-orm';

import {
  createTechniqueTag,
  type CustomTechnique,
  type TagSelection,
} from '@/domain/records/session';

import { buildInCondition } from '../bulk-sql';
import type { Reader, Transaction } from '../database';
import { deleteRecords, saveRecords } from '../records';
import { listRecentSessionIds, NEWEST_SESSION_FIRST } from './recent-sessions';
import { customTechniques, sessions, techniqueTags } from '../schema/records';

export async function listSessionTags({ orm }: Reader, sessionId: string): Promise<TagSelection[]> {
  const { techniqueKey, role, occurrenceCount } = techniqueTags;
  return orm
    .select({ techniqueKey, role, occurrenceCount })
    .from(techniqueTags)
    .where(eq(techniqueTags.sessionId, sessionId));
}

export async function replaceSessionTags(
  transaction: Transaction,
  sessionId: string,
  selections: readonly TagSelection[],
): Promise<void> {
  const tags = selections.map((selection) => createTechniqueTag(sessionId, selection));
  const storedSelections = await listSessionTags(transaction, sessionId);
  const removedIds = storedSelections
    .map((selection) => createTechniqueTag(sessionId, selection).id)
    .filter((id) => !tags.some((tag) => tag.id === id));
  await deleteRecords(transaction, 'techniqueTags', removedIds);
  await saveRecords(transaction, 'techniqueTags', tags);
}

/** Returns the distinct technique keys of the profile's recent sessions, newest first. */
export async function listRecentTechniqueKeys(
  reader: Reader,
  profileId: string,
): Promise<string[]> {
  const rows = await reader.orm
    .select({ techniqueKey: techniqueTags.techniqueKey })
    .from(sessions)
    .innerJoin(techniqueTags, eq(techniqueTags.sessionId, sessions.id))
    .where(buildInCondition(sessions.id, await listRecentSessionIds(reader, profileId)))
    .orderBy(...NEWEST_SESSION_FIRST);
  return [...new Set(rows.map((row) => row.techniqueKey))];
}

export async function listCustomTechniques({ orm }: Reader): Promise<CustomTechnique[]> {
  return orm.select().from(customTechniques).orderBy(customTechniques.name);
}
