import { z } from 'zod';

import { BILLING_PERIODS } from '@/domain/entitlement';

/** A fake receipt is this object as JSON. */
export const fakePurchaseSchema = z.object({
  purchaseId: z.string(),
  period: z.enum(BILLING_PERIODS),
  expiresAt: z.int(),
});
export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

export function parseFakeReceipt(receipt: string): FakePurchase | null {
  try {
    return fakePurchaseSchema.parse(JSON.parse(receipt));
  } catch {
    return null;
  }
}
