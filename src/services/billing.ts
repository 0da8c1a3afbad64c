import { type BillingPeriod, type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';

export type BillingOffer = { period: BillingPeriod; localizedPrice: string };

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' | 'unavailable' };

/** The app store's subscriptions. A method rejects when the store cannot be reached. */
export type Billing = {
  getEntitlement: () => Promise<Entitlement>;
  /** Returns no offers when buying is unavailable. */
  listOffers: () => Promise<BillingOffer[]>;
  purchase: (period: BillingPeriod) => Promise<PurchaseResult>;
  restore: () => Promise<Entitlement>;
  /** Returns the proof of purchase that the server verifies, or null without a purchase. */
  getReceipt: () => Promise<string | null>;
  /** Reports renewals and expiry, and returns the unsubscribe function. */
  addEntitlementListener: (listener: (entitlement: Entitlement) => void) => () => void;
};

/** Billing for a build with no store adapter: Pro comes only from the account's entitlement. */
export const BILLING_WITHOUT_STORE: Billing = {
  getEntitlement: async () => FREE_ENTITLEMENT,
  listOffers: async () => [],
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => FREE_ENTITLEMENT,
  getReceipt: async () => null,
  addEntitlementListener: () => () => undefined,
};
