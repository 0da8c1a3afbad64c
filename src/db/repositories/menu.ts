import { and, count, eq, exists, sql } from 'drizzle-orm';

import { CORE_TECHNIQUES } from '@/content/core-techniques';

import type { Reader } from '../database';
import { notes, partners, sessions, techniqueTags } from '../schema/records';

export type MenuSummary = {
  totalMinutes: number;
  partnerCount: number;
  drilledCount: number;
  noteCount: number;
};

/** Returns the keys of the guide's techniques that the profile has drilled at least once. */
export async function listDrilledCoreKeys({ orm }: Reader, profileId: string): Promise<string[]> {
  const coreKeys = JSON.stringify(CORE_TECHNIQUES.map(({ key }) => key));
  const drilledTags = orm
    .select({ sessionId: techniqueTags.sessionId })
    .from(techniqueTags)
    .crossJoin(sessions)
    .where(
      and(
        eq(techniqueTags.techniqueKey, sql`core.value`),
        eq(techniqueTags.role, 'drilled'),
        eq(sessions.id, techniqueTags.sessionId),
        eq(sessions.profileId, profileId),
      ),
    );
  const rows = await orm
    .select({ key: sql<string>`core.value` })
    .from(sql`json_each(${coreKeys}) as core`)
    .where(exists(drilledTags));
  return rows.map((row) => row.key);
}

export async function getMenuSummary(reader: Reader, profileId: string): Promise<MenuSummary> {
  const { orm } = reader;
  const [sessionRow] = await orm
    .select({ minutes: sql<number>`total(${sessions.durationMin})` })
    .from(sessions)
    .where(eq(sessions.profileId, profileId));
  const [partnerRow] = await orm.select({ count: count() }).from(partners);
  const [noteRow] = await orm
    .select({ count: count() })
    .from(notes)
    .where(eq(notes.profileId, profileId));
  return {
    totalMinutes: sessionRow?.minutes ?? 0,
    partnerCount: partnerRow?.count ?? 0,
    drilledCount: (await listDrilledCoreKeys(reader, profileId)).length,
    noteCount: noteRow?.count ?? 0,
  };
}
