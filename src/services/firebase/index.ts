import type { Backend } from '../backend';
import type { BackendConfig } from '../backend-config';
import { AUTH_PERSISTENCE } from './auth-persistence';
import { createFirebaseBackend } from './firebase-backend';

export function createAppBackend(config: BackendConfig): Backend {
  return createFirebaseBackend(config, { appName: 'matside', persistence: AUTH_PERSISTENCE });
}
