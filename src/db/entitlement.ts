import {
  type Entitlement,
  entitlementSchema,
  FREE_ENTITLEMENT,
  hasProAccess,
} from '@/domain/entitlement';
import { UserError } from '@/domain/user-error';

import type { Reader, Transaction } from './database';
import { defineLocalValue, getLocalValue } from './local-values';

/** The last known entitlement. It stays in force until its `expiresAt`, online or not. */
export const ENTITLEMENT = defineLocalValue('entitlement', entitlementSchema);

export async function getEntitlement(reader: Reader): Promise<Entitlement> {
  return (await getLocalValue(reader, ENTITLEMENT)) ?? FREE_ENTITLEMENT;
}

export async function assertProAccess(transaction: Transaction): Promise<void> {
  if (!hasProAccess(await getEntitlement(transaction), transaction.now)) {
    throw new UserError('Not saved: this needs an active Matside Pro subscription.');
  }
}
