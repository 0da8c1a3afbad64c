import { count, desc, eq, ne, and } from 'drizzle-orm';
import { z } from 'zod';

import { getReachedMilestone, LAST_MILESTONE } from '@/domain/milestone';

import type { Reader, Transaction } from '../database';
import { defineLocalValue, getLocalValue, setLocalValue } from '../local-values';
import { sessions } from '../schema/records';

/** The highest milestone that this device has shown or skipped, by profile id. */
const CLAIMED_MILESTONES = defineLocalValue('claimedMilestones', z.record(z.string(), z.int()));

/** Returns the highest milestone that the profile has reached, or null if it is claimed. */
export async function getUnclaimedMilestone(
  reader: Reader,
  profileId: string,
): Promise<number | null> {
  // The limit keeps this query, which runs after every write, independent of the log's size.
  const firstSessions = reader.orm
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.profileId, profileId))
    .limit(LAST_MILESTONE)
    .as('firstSessions');
  const [row] = await reader.orm.select({ count: count() }).from(firstSessions);
  const milestone = getReachedMilestone(row?.count ?? 0);
  const claimed = await getLocalValue(reader, CLAIMED_MILESTONES);
  return milestone > (claimed?.[profileId] ?? 0) ? milestone : null;
}

/** True when this device wrote the latest change, and other devices' sessions alone fall short. */
async function isReachedOnDevice(
  { orm, deviceId }: Transaction,
  profileId: string,
  milestone: number,
): Promise<boolean> {
  const isProfileSession = eq(sessions.profileId, profileId);
  const [latest] = await orm
    .select({ updatedBy: sessions.updatedBy })
    .from(sessions)
    .where(isProfileSession)
    .orderBy(desc(sessions.updatedAt))
    .limit(1);
  const [remote] = await orm
    .select({ count: count() })
    .from(sessions)
    .where(and(isProfileSession, ne(sessions.updatedBy, deviceId)));
  return latest?.updatedBy === deviceId && (remote?.count ?? 0) < milestone;
}

/**
 * Claims the profile's highest milestone, so that neither it nor a lower one is offered again.
 * Returns it if a save on this device reached it, and null if a sync or a restore did.
 */
export async function claimMilestone(
  transaction: Transaction,
  profileId: string,
): Promise<number | null> {
  const milestone = await getUnclaimedMilestone(transaction, profileId);
  if (milestone === null) {
    return null;
  }
  const claimed = await getLocalValue(transaction, CLAIMED_MILESTONES);
  await setLocalValue(transaction, CLAIMED_MILESTONES, { ...claimed, [profileId]: milestone });
  return (await isReachedOnDevice(transaction, profileId, milestone)) ? milestone : null;
}
