import type { SqliteConnection } from '@/db/sqlite-connection';

import type { BackendConfig } from './backend-config';
import type { Billing } from './billing';
import type { HealthStore } from './health/health-store';
import type { MediaStore } from './media-store';

/** The outside dependencies that an entry point hands to the app. */
export type Services = {
  /** Returns milliseconds since the Unix epoch. */
  getNow: () => number;
  createId: () => string;
  openConnection: () => Promise<SqliteConnection>;
  billing: Billing;
  /** Null keeps photos and clips on the device that added them. */
  mediaStore: MediaStore | null;
  /** Null where the platform has none. */
  healthStore: HealthStore | null;
  /** Null turns off accounts, sync and club check-in. */
  backendConfig: BackendConfig | null;
  /** True in the web app: the log opens only for a subscriber, and is read-only after expiry. */
  isSubscriptionRequired: boolean;
};
