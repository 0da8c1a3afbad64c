import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { BillingPeriod } from '@/domain/entitlement';

export type Mail = { to: string; subject: string; text: string };

export type VerifiedPurchase = {
  /** The store's id of the subscription. It stays the same across renewals. */
  purchaseId: string;
  period: BillingPeriod;
  expiresAt: number;
};

export type ReceiptVerifier = {
  /** Returns null for a receipt that the store does not accept. Rejects when it is unreachable. */
  verify: (receipt: string) => Promise<VerifiedPurchase | null>;
};

/** The outside dependencies that an entry point hands to the functions. */
export type FunctionServices = {
  auth: Auth;
  firestore: Firestore;
  getNow: () => number;
  sendMail: (mail: Mail) => Promise<void>;
  /** With null, only the admin command grants Pro. */
  receiptVerifier: ReceiptVerifier | null;
  /** Removes every stored file whose key starts with `<uid>/`. Null when there is no media store. */
  deleteUserMedia: ((uid: string) => Promise<void>) | null;
};

export type FirebaseServices = Pick<FunctionServices, 'auth' | 'firestore'>;
