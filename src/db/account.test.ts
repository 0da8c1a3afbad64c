import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';
import { createTestDatabase } from '@test/test-database';

import { saveServerEntitlement, saveStoreEntitlement, setAccount } from './account';
import type { Database } from './database';
import { getEntitlement } from './entitlement';

const MONTHLY: Entitlement = { tier: 'pro', period: 'month', expiresAt: 1000 };
const YEARLY: Entitlement = { tier: 'pro', period: 'year', expiresAt: 2000 };

let database: Database;

function signIn(uid: string | null): Promise<void> {
  const account = uid ? { uid, email: `${uid}@matside.test` } : null;
  return database.write((transaction) => setAccount(transaction, account));
}

beforeEach(async () => {
  ({ database } = await createTestDatabase());
  await signIn('alex');
});

it.each([
  ['store', YEARLY, MONTHLY],
  ['server', MONTHLY, YEARLY],
])('uses the entitlement of the %s when that ends later', async (_source, store, server) => {
  await saveStoreEntitlement(database, store);
  await saveServerEntitlement(database, 'alex', server);
  expect(await database.read(getEntitlement)).toEqual(YEARLY);
});

it('keeps a purchase after signing out', async () => {
  await saveStoreEntitlement(database, MONTHLY);
  await saveServerEntitlement(database, 'alex', YEARLY);
  await signIn(null);
  expect(await database.read(getEntitlement)).toEqual(MONTHLY);
});

it('does not give one account the entitlement of another', async () => {
  await saveServerEntitlement(database, 'alex', YEARLY);
  await signIn('sam');
  expect(await database.read(getEntitlement)).toEqual(FREE_ENTITLEMENT);
});
