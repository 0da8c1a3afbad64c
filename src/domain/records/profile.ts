import { z } from 'zod';

import {
  beltSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  stripesSchema,
  timestampSchema,
} from './fields';

export const DEFAULT_WEEKLY_GOAL = 3;
export const MAX_WEEKLY_GOAL = 7;

export const weeklyGoalSchema = z.int().min(1).max(MAX_WEEKLY_GOAL);

/** Rank and weekly goal are not stored here: they derive from promotions and goal changes. */
export const profileSchema = z.object({
  id: idSchema,
  name: nameSchema,
  isChild: z.boolean(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const promotionSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  belt: beltSchema,
  stripes: stripesSchema,
  date: localDateSchema,
});
export type Promotion = z.infer<typeof promotionSchema>;

export const weeklyGoalChangeSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  effectiveDate: localDateSchema,
  weeklyGoal: weeklyGoalSchema,
  /** Orders the changes of a profile, several of which can share an `effectiveDate`. */
  createdAt: timestampSchema,
});
export type WeeklyGoalChange = z.infer<typeof weeklyGoalChangeSchema>;

/** The answers that create a profile with its first promotion and weekly goal. */
export const profileSetupSchema = z.object({
  name: nameSchema,
  belt: beltSchema,
  stripes: stripesSchema,
  promotionDate: localDateSchema,
  weeklyGoal: weeklyGoalSchema,
});
export type ProfileSetup = z.infer<typeof profileSetupSchema>;
