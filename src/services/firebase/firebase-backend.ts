import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { Backend } from '../backend';
import type { BackendConfig } from '../backend-config';
import { createAccountApi } from './accounts';
import { createClubClassApi } from './club-classes';
import { createListeners } from './listeners';
import { createRecordApi } from './records';

export type FirebaseBackend = Backend & { close: () => Promise<void> };

export function createFirebaseBackend(
  { apiKey, projectId, functionsRegion, emulators }: BackendConfig,
  { appName, persistence }: { appName: string; persistence: Persistence },
): FirebaseBackend {
  const app = initializeApp({ apiKey, projectId }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, functionsRegion);

  if (emulators) {
    const { host, authPort, firestorePort, functionsPort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, firestorePort);
    connectFunctionsEmulator(functions, host, functionsPort);
  }

  const listeners = createListeners(app, emulators);
  return {
    accounts: createAccountApi(auth, firestore, functions, listeners),
    classes: createClubClassApi(firestore),
    records: createRecordApi(firestore, functions, listeners),
    close: () => deleteApp(app),
  };
}
