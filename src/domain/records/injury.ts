import { z } from 'zod';

import { idSchema, localDateSchema } from './fields';

export const BODY_REGIONS = [
  'head',
  'neck',
  'chest',
  'abdomen',
  'groin',
  'upper-back',
  'lower-back',
  'left-ribs',
  'right-ribs',
  'left-shoulder',
  'right-shoulder',
  'left-upper-arm',
  'right-upper-arm',
  'left-elbow',
  'right-elbow',
  'left-forearm',
  'right-forearm',
  'left-wrist',
  'right-wrist',
  'left-hand',
  'right-hand',
  'left-hip',
  'right-hip',
  'left-thigh',
  'right-thigh',
  'left-hamstring',
  'right-hamstring',
  'left-knee',
  'right-knee',
  'left-shin',
  'right-shin',
  'left-calf',
  'right-calf',
  'left-ankle',
  'right-ankle',
  'left-foot',
  'right-foot',
] as const;
export type BodyRegion = (typeof BODY_REGIONS)[number];

export const INJURY_STATUSES = ['active', 'healed'] as const;
export const MAX_SEVERITY = 5;
export const MAX_HEAL_DAYS = 730;

const severitySchema = z.int().min(1).max(MAX_SEVERITY);

const injuryCheckInSchema = z.object({ date: localDateSchema, severity: severitySchema });
export type InjuryCheckIn = z.infer<typeof injuryCheckInSchema>;

export const injurySchema = z.object({
  id: idSchema,
  profileId: idSchema,
  region: z.enum(BODY_REGIONS),
  /** The severity on `startDate`. Later values are in `checkIns`. */
  severity: severitySchema,
  startDate: localDateSchema,
  healDays: z.int().min(1).max(MAX_HEAL_DAYS),
  status: z.enum(INJURY_STATUSES),
  healedDate: localDateSchema.nullable(),
  /** In date order; the last entry is the last check-in. */
  checkIns: z.array(injuryCheckInSchema),
});
export type Injury = z.infer<typeof injurySchema>;
