import Constants from 'expo-constants';
import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';

import { DEVICE_SERVICES } from '@/services/device-services';
import type { Services } from '@/services/services';

import { createDemoWorkouts } from './demo/workouts';
import { createEmulatorConfig } from './emulators/config';
import { createFakeBilling } from './stand-ins/fake-billing';
import { createFakeHealthStore } from './stand-ins/fake-health-store';
import { createFakeMediaStore } from './stand-ins/fake-media-store';

const WEB_APP_KEY = 'isSubscriptionRequired';

const isWeb = Platform.OS === 'web';

/** The emulators run on the computer that serves the bundle. */
const emulatorHost = isWeb ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

export const fakeBilling = createFakeBilling({ storage: isWeb ? localStorage : Storage });
export const fakeMediaStore = createFakeMediaStore();
export const fakeHealthStore = createFakeHealthStore({ workouts: createDemoWorkouts(Date.now()) });

export const devServices: Services = {
  ...DEVICE_SERVICES,
  billing: fakeBilling,
  mediaStore: fakeMediaStore,
  healthStore: DEVICE_SERVICES.healthStore ?? fakeHealthStore,
  isSubscriptionRequired: isWeb && localStorage.getItem(WEB_APP_KEY) === 'true',
  backendConfig: createEmulatorConfig(emulatorHost),
};

/** Switches a browser between the phone app and the web app, which needs a subscriber's sign-in. */
export function toggleWebApp(): void {
  localStorage.setItem(WEB_APP_KEY, String(!devServices.isSubscriptionRequired));
  location.assign('/');
}
