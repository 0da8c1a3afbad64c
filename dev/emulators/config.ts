import type { BackendConfig } from '@/services/backend-config';

import firebaseConfig from '../../firebase.dev.json';

/** The `demo-` prefix keeps the emulators from contacting any real project. */
export const EMULATOR_PROJECT_ID = 'demo-matside';
export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  authPort: firebaseConfig.emulators.auth.port,
  firestorePort: firebaseConfig.emulators.firestore.port,
  functionsPort: firebaseConfig.emulators.functions.port,
};

/** Returns the configuration of the emulator suite that runs on `host`. */
export function createEmulatorConfig(host: string = LOOPBACK_HOST): BackendConfig {
  return {
    apiKey: 'emulator',
    projectId: EMULATOR_PROJECT_ID,
    functionsRegion: 'us-central1',
    emulators: { host, ...EMULATOR_PORTS },
  };
}
