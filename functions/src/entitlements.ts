import { type Entitlement, entitlementSchema } from '@/domain/entitlement';

import { createRefusal } from './requests';
import type { FunctionServices } from './services';

/** `purchaseId` is null for a grant by the operator. */
export type StoredEntitlement = Entitlement & { expiresAt: number; purchaseId: string | null };

/**
 * Verifies `receipt` and returns the account's resulting entitlement. A purchase unlocks one
 * account, the last to present it, and never shortens Pro access that has another source.
 */
export async function applyReceipt(
  { firestore, receiptVerifier }: FunctionServices,
  uid: string,
  receipt: string,
): Promise<Entitlement> {
  const purchase = await receiptVerifier?.verify(receipt);
  if (!purchase) {
    throw createRefusal('invalid-receipt');
  }
  const { purchaseId, period, expiresAt } = purchase;
  const entitlements = firestore.collection('entitlements');

  return firestore.runTransaction(async (transaction) => {
    // An ID token stays valid for up to an hour after its account is deleted.
    if ((await transaction.get(firestore.doc(`accountDeletions/${uid}`))).exists) {
      throw createRefusal('account-deleted');
    }
    const snapshot = await transaction.get(entitlements.doc(uid));
    const stored = snapshot.data() as StoredEntitlement | undefined;
    if (stored && stored.purchaseId !== purchaseId && stored.expiresAt >= expiresAt) {
      return entitlementSchema.parse(stored);
    }

    const holders = await transaction.get(entitlements.where('purchaseId', '==', purchaseId));
    for (const holder of holders.docs.filter(({ id }) => id !== uid)) {
      transaction.delete(holder.ref);
    }
    const entitlement: StoredEntitlement = { tier: 'pro', period, expiresAt, purchaseId };
    transaction.set(snapshot.ref, entitlement);
    return entitlementSchema.parse(entitlement);
  });
}
