import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, type DocumentData, type Firestore, setDoc, setLogLevel } from 'firebase/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulators/config';

export type RulesEnvironment = {
  /** Returns the client of the user `uid`, or of a signed-out user for null. */
  getClient: (uid: string | null) => Firestore;
  writeAsServer: (path: string, data: DocumentData) => Promise<void>;
};

/** Loads firestore.rules into a project of the test file's own, emptied before each test. */
export function setUpRulesEnvironment(): RulesEnvironment {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: EMULATOR_PORTS.firestorePort,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return {
    getClient(uid) {
      const context = uid
        ? environment.authenticatedContext(uid)
        : environment.unauthenticatedContext();
      return context.firestore() as unknown as Firestore;
    },
    writeAsServer: (path, data) =>
      environment.withSecurityRulesDisabled((context) =>
        setDoc(doc(context.firestore(), path), data),
      ),
  };
}

export async function expectAllowed(request: Promise<unknown>): Promise<void> {
  await expect(request.then(() => 'allowed')).resolves.toBe('allowed');
}

export async function expectDenied(request: Promise<unknown>): Promise<void> {
  await expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}
