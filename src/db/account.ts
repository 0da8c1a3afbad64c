import { z } from 'zod';

import { type Account, accountSchema } from '@/domain/account';
import { type Entitlement, entitlementSchema, FREE_ENTITLEMENT } from '@/domain/entitlement';

import type { Database, Reader, Transaction } from './database';
import { ENTITLEMENT } from './entitlement';
import { defineLocalValue, getLocalValue, setLocalValue } from './local-values';

/** The signed-in account. It is stored here so that a launch knows it without loading Firebase. */
export const ACCOUNT = defineLocalValue('account', accountSchema);

// `ENTITLEMENT` is the later-ending of these two sources.
const STORE_ENTITLEMENT = defineLocalValue('storeEntitlement', entitlementSchema);
const SERVER_ENTITLEMENT = defineLocalValue(
  'serverEntitlement',
  z.object({ uid: z.string(), entitlement: entitlementSchema }),
);

export function isSameEntitlement(first: Entitlement, second: Entitlement): boolean {
  return (
    first.tier === second.tier &&
    first.period === second.period &&
    first.expiresAt === second.expiresAt
  );
}

export async function getStoreEntitlement(reader: Reader): Promise<Entitlement> {
  return (await getLocalValue(reader, STORE_ENTITLEMENT)) ?? FREE_ENTITLEMENT;
}

/** Returns the signed-in account's last known entitlement, or null before the server reports it. */
export async function getServerEntitlement(reader: Reader): Promise<Entitlement | null> {
  const account = await getLocalValue(reader, ACCOUNT);
  const stored = await getLocalValue(reader, SERVER_ENTITLEMENT);
  return stored && stored.uid === account?.uid ? stored.entitlement : null;
}

/** Runs `changeSources`, and updates `ENTITLEMENT` if that changed the later-ending source. */
async function updateEntitlement(
  transaction: Transaction,
  changeSources: () => Promise<void>,
): Promise<void> {
  async function combineSources(): Promise<Entitlement> {
    const store = await getStoreEntitlement(transaction);
    const server = (await getServerEntitlement(transaction)) ?? FREE_ENTITLEMENT;
    return (server.expiresAt ?? 0) > (store.expiresAt ?? 0) ? server : store;
  }
  const previous = await combineSources();
  await changeSources();
  const next = await combineSources();
  if (!isSameEntitlement(previous, next)) {
    await setLocalValue(transaction, ENTITLEMENT, next);
  }
}

export async function saveStoreEntitlement(
  database: Database,
  entitlement: Entitlement,
): Promise<void> {
  if (!isSameEntitlement(await database.read(getStoreEntitlement), entitlement)) {
    await database.write((transaction) =>
      updateEntitlement(transaction, () =>
        setLocalValue(transaction, STORE_ENTITLEMENT, entitlement),
      ),
    );
  }
}

export async function saveServerEntitlement(
  database: Database,
  uid: string,
  entitlement: Entitlement,
): Promise<void> {
  const stored = await database.read(getServerEntitlement);
  if (!stored || !isSameEntitlement(stored, entitlement)) {
    await database.write((transaction) =>
      updateEntitlement(transaction, () =>
        setLocalValue(transaction, SERVER_ENTITLEMENT, { uid, entitlement }),
      ),
    );
  }
}

/** Stores the signed-in account, or null after a sign-out. */
export function setAccount(transaction: Transaction, account: Account | null): Promise<void> {
  return updateEntitlement(transaction, () => setLocalValue(transaction, ACCOUNT, account));
}
