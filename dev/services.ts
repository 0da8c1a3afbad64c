import Constants from 'expo-constants';
import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';

import { DEVICE_SERVICES } from '@/services/device-services';
import type { Services } from '@/services/services';

import { createEmulatorConfig } from './emulators/config';
import { createFakeBilling } from './stand-ins/fake-billing';

const isWeb = Platform.OS === 'web';

/** The emulators run on the computer that serves the bundle. */
const emulatorHost = isWeb ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

export const fakeBilling = createFakeBilling({ storage: isWeb ? localStorage : Storage });

export const devServices: Services = {
  ...DEVICE_SERVICES,
  billing: fakeBilling,
  mediaStore: null,
  backendConfig: createEmulatorConfig(emulatorHost),
};
