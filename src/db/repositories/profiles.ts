import { asc, eq } from 'drizzle-orm';
import { z } from 'zod';

import { comparePromotions, FIRST_RANK, type Rank } from '@/domain/belt';
import { toLocalDate } from '@/domain/local-date';
import type { Profile, ProfileSetup, Promotion, WeeklyGoalChange } from '@/domain/records/profile';
import { getCurrentGoal } from '@/domain/streak';

import type { Reader, Transaction } from '../database';
import { defineLocalValue, getLocalValue } from '../local-values';
import { saveRecord } from '../records';
import { profiles, promotions, weeklyGoalChanges } from '../schema/records';

export const ACTIVE_PROFILE_ID = defineLocalValue('activeProfileId', z.string());

/** A profile with the rank of its latest promotion and its current weekly goal. */
export type ProfileSummary = Profile & Rank & { weeklyGoal: number };

/** Returns the profile's promotions, oldest first. */
export async function listPromotions({ orm }: Reader, profileId: string): Promise<Promotion[]> {
  const rows = await orm.select().from(promotions).where(eq(promotions.profileId, profileId));
  return rows.sort(comparePromotions);
}

/** Returns the profile's goal changes, oldest first. */
export async function listGoalChanges(
  { orm }: Reader,
  profileId: string,
): Promise<WeeklyGoalChange[]> {
  return orm
    .select()
    .from(weeklyGoalChanges)
    .where(eq(weeklyGoalChanges.profileId, profileId))
    .orderBy(asc(weeklyGoalChanges.createdAt), asc(weeklyGoalChanges.id));
}

/** Returns every profile: adults first, then in creation order. */
export async function listProfiles(reader: Reader): Promise<ProfileSummary[]> {
  const rows = await reader.orm
    .select()
    .from(profiles)
    .orderBy(asc(profiles.isChild), asc(profiles.createdAt), asc(profiles.id));
  const summaries: ProfileSummary[] = [];
  for (const { id, name, isChild, createdAt } of rows) {
    const { belt, stripes } = (await listPromotions(reader, id)).at(-1) ?? FIRST_RANK;
    const weeklyGoal = getCurrentGoal(await listGoalChanges(reader, id));
    summaries.push({ id, name, isChild, createdAt, belt, stripes, weeklyGoal });
  }
  return summaries;
}

export type ProfileState = { profiles: ProfileSummary[]; activeProfile: ProfileSummary | null };

/** The first profile is active when none is selected or the selected one was deleted. */
export async function getProfileState(reader: Reader): Promise<ProfileState> {
  const summaries = await listProfiles(reader);
  const activeProfileId = await getLocalValue(reader, ACTIVE_PROFILE_ID);
  const activeProfile = summaries.find(({ id }) => id === activeProfileId) ?? summaries[0] ?? null;
  return { profiles: summaries, activeProfile };
}

export async function setWeeklyGoal(
  transaction: Transaction,
  profileId: string,
  weeklyGoal: number,
): Promise<void> {
  const lastChange = (await listGoalChanges(transaction, profileId)).at(-1);
  if (lastChange?.weeklyGoal === weeklyGoal) {
    return;
  }
  await saveRecord(transaction, 'weeklyGoalChanges', {
    id: transaction.createId(),
    profileId,
    effectiveDate: toLocalDate(transaction.now),
    weeklyGoal,
    createdAt: Math.max(transaction.now, (lastChange?.createdAt ?? 0) + 1),
  });
}

/** Creates a profile with its first promotion and weekly goal, and returns its id. */
export async function createProfile(
  transaction: Transaction,
  { name, isChild, belt, stripes, promotionDate, weeklyGoal }: ProfileSetup & { isChild: boolean },
): Promise<string> {
  const profileId = transaction.createId();
  await saveRecord(transaction, 'profiles', {
    id: profileId,
    name,
    isChild,
    createdAt: transaction.now,
  });
  await saveRecord(transaction, 'promotions', {
    id: transaction.createId(),
    profileId,
    belt,
    stripes,
    date: promotionDate,
  });
  await setWeeklyGoal(transaction, profileId, weeklyGoal);
  return profileId;
}
