import { randomUUID } from 'expo-crypto';

import { openExpoConnection } from './expo-sqlite-connection';
import { deviceHealthStore } from './health/device-health-store';
import type { Services } from './services';

/** The services that every entry point takes from the device. */
export const DEVICE_SERVICES: Pick<
  Services,
  'getNow' | 'createId' | 'openConnection' | 'healthStore'
> = {
  getNow: () => Date.now(),
  createId: () => randomUUID(),
  openConnection: openExpoConnection,
  healthStore: deviceHealthStore,
};
