import { z } from 'zod';

import { timestampSchema } from './records/fields';
import type { RecordOf, RecordType } from './records/record-types';

export const BILLING_PERIODS = ['month', 'year'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'pro']),
  period: z.enum(BILLING_PERIODS).nullable(),
  expiresAt: timestampSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free', period: null, expiresAt: null };

/** Pro access ends at `expiresAt` exactly. */
export function hasProAccess({ tier, expiresAt }: Entitlement, now: number): boolean {
  return tier === 'pro' && expiresAt !== null && now < expiresAt;
}

const PRO_RECORD_TYPES: readonly RecordType[] = [
  'tournaments',
  'matches',
  'injuries',
  'gamePlans',
  'videoLinks',
  'issues',
];

/** Returns whether `next` only marks the injury `previous` as healed, which never needs Pro. */
export function isHealingWrite(
  previous: RecordOf<RecordType> | null,
  next: RecordOf<RecordType>,
): boolean {
  if (!previous || !('healedDate' in next) || next.status !== 'healed') {
    return false;
  }
  const healedPrevious = { ...previous, status: next.status, healedDate: next.healedDate };
  return JSON.stringify(healedPrevious) === JSON.stringify(next);
}

/** Returns whether saving `next` over `previous` needs Pro access. Deleting never does. */
export function isProWrite(
  type: RecordType,
  previous: RecordOf<RecordType> | null,
  next: RecordOf<RecordType>,
): boolean {
  if ('photoKeys' in next) {
    const previousKeys = previous && 'photoKeys' in previous ? previous.photoKeys : [];
    return next.photoKeys.some((key) => !previousKeys.includes(key));
  }
  return PRO_RECORD_TYPES.includes(type) && !isHealingWrite(previous, next);
}
