import { addMonths } from 'date-fns/addMonths';

import { type BillingPeriod, type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';
import type { Billing, BillingOffer } from '@/services/billing';

import { parseFakeReceipt } from './fake-receipt';

const OFFERS: BillingOffer[] = [
  { period: 'year', localizedPrice: '$39.99' },
  { period: 'month', localizedPrice: '$4.99' },
];

/** How the fake store answers. `unreachable` makes every request reject. */
export const STORE_MODES = ['working', 'cancelling', 'unavailable', 'unreachable'] as const;
export type StoreMode = (typeof STORE_MODES)[number];

export type FakeBilling = Billing & {
  /** Sets the expiry of the subscription, past or future. Null removes the purchase. */
  setExpiry: (expiresAt: number | null, period?: BillingPeriod) => Promise<void>;
  setMode: (mode: StoreMode) => void;
};

/** The part of `localStorage` and of `expo-sqlite/kv-store` that the fake uses. */
export type ReceiptStorage = {
  getItem: (key: string) => string | null | Promise<string | null>;
  setItem: (key: string, value: string) => void | Promise<void>;
};

type FakeBillingOptions = {
  getNow?: () => number;
  /** Keeps the purchase across restarts. Without it, the purchase lives in memory. */
  storage?: ReceiptStorage;
};

export const FAKE_RECEIPT_KEY = 'fakeBillingReceipt';

function createMemoryStorage(): ReceiptStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
  };
}

export function createFakeBilling({
  getNow = Date.now,
  storage = createMemoryStorage(),
}: FakeBillingOptions = {}): FakeBilling {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let mode: StoreMode = 'working';

  function assertReachable(): void {
    if (mode === 'unreachable') {
      throw new Error('The fake store is unreachable.');
    }
  }

  async function readReceipt(): Promise<string | null> {
    return (await storage.getItem(FAKE_RECEIPT_KEY)) || null;
  }

  async function readEntitlement(): Promise<Entitlement> {
    const purchase = parseFakeReceipt((await readReceipt()) ?? '');
    return purchase
      ? { tier: 'pro', period: purchase.period, expiresAt: purchase.expiresAt }
      : FREE_ENTITLEMENT;
  }

  async function getEntitlement(): Promise<Entitlement> {
    assertReachable();
    return readEntitlement();
  }

  async function setExpiry(expiresAt: number | null, period = 'year'): Promise<void> {
    const previous = parseFakeReceipt((await readReceipt()) ?? '');
    const purchaseId = previous?.purchaseId ?? `fake-${Math.random().toString(36).slice(2)}`;
    const receipt = expiresAt === null ? '' : JSON.stringify({ purchaseId, period, expiresAt });
    await storage.setItem(FAKE_RECEIPT_KEY, receipt);
    const entitlement = await readEntitlement();
    listeners.forEach((listener) => listener(entitlement));
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    setExpiry,
    setMode(nextMode) {
      mode = nextMode;
    },
    async listOffers() {
      assertReachable();
      return mode === 'unavailable' ? [] : OFFERS;
    },
    async purchase(period) {
      assertReachable();
      if (mode !== 'working') {
        return { status: mode === 'cancelling' ? 'cancelled' : 'unavailable' };
      }
      await setExpiry(addMonths(getNow(), period === 'year' ? 12 : 1).getTime(), period);
      return { status: 'purchased', entitlement: await readEntitlement() };
    },
    async getReceipt() {
      assertReachable();
      return readReceipt();
    },
    addEntitlementListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
