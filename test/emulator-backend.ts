import { randomUUID } from 'node:crypto';

import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';

import type { Account } from '@/domain/account';
import { createFirebaseBackend, type FirebaseBackend } from '@/services/firebase/firebase-backend';

import { createEmulatorConfig } from '../dev/emulators/config';
import { createEmulatorToken } from '../dev/emulators/test-logins';

// The SDK logs every refusal that a test provokes.
setLogLevel('error');

const openBackends: FirebaseBackend[] = [];

/** Returns the real Firebase client on the emulators, signed in when `account` is given. */
export async function connectBackend(account?: Account): Promise<FirebaseBackend> {
  const backend = createFirebaseBackend(createEmulatorConfig(), {
    appName: randomUUID(),
    persistence: inMemoryPersistence,
  });
  openBackends.push(backend);
  if (account) {
    await backend.accounts.signIn(createEmulatorToken(account.uid));
  }
  return backend;
}

export async function closeBackends(): Promise<void> {
  await Promise.all(openBackends.splice(0).map((backend) => backend.close()));
}
