import { createTestFunctionServices, type TestFunctionServices } from '@test/function-services';

import { markAccountDeleted } from './account-deletion';
import { applyReceipt } from './entitlements';
import { grantPro } from '../admin/commands';

let services: TestFunctionServices;

beforeEach(() => {
  services = createTestFunctionServices();
});

function createReceipt(expiresAt: number): string {
  return JSON.stringify({ purchaseId: 'purchase', period: 'month', expiresAt });
}

async function getStoredExpiry(uid: string): Promise<number | undefined> {
  return (await services.firestore.doc(`entitlements/${uid}`).get()).get('expiresAt');
}

it('stores and returns the entitlement of a verified receipt', async () => {
  const entitlement = await applyReceipt(services, 'alex', createReceipt(2000));
  expect(entitlement).toEqual({ tier: 'pro', period: 'month', expiresAt: 2000 });
  expect(await getStoredExpiry('alex')).toBe(2000);
});

it('refuses a receipt that the store does not accept', async () => {
  await expect(applyReceipt(services, 'alex', 'forged')).rejects.toMatchObject({
    details: { reason: 'invalid-receipt' },
  });
});

it('refuses every receipt when there is no verifier', async () => {
  services.receiptVerifier = null;
  await expect(applyReceipt(services, 'alex', createReceipt(2000))).rejects.toMatchObject({
    details: { reason: 'invalid-receipt' },
  });
});

it('shortens the entitlement when its own purchase is refunded', async () => {
  await applyReceipt(services, 'alex', createReceipt(2000));
  await applyReceipt(services, 'alex', createReceipt(1000));
  expect(await getStoredExpiry('alex')).toBe(1000);
});

it('keeps a longer grant by the operator', async () => {
  await grantPro(services, 'alex', 3000);
  await applyReceipt(services, 'alex', createReceipt(2000));
  expect(await getStoredExpiry('alex')).toBe(3000);
});

it('moves a purchase to the last account that presents it', async () => {
  await applyReceipt(services, 'alex', createReceipt(2000));
  await applyReceipt(services, 'sam', createReceipt(2000));
  expect([await getStoredExpiry('alex'), await getStoredExpiry('sam')]).toEqual([undefined, 2000]);
});

it('refuses a deleted account', async () => {
  await markAccountDeleted(services, 'alex');
  await expect(applyReceipt(services, 'alex', createReceipt(2000))).rejects.toMatchObject({
    details: { reason: 'account-deleted' },
  });
  expect(await getStoredExpiry('alex')).toBeUndefined();
});
