import { randomUUID } from 'node:crypto';

import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Account } from '@/domain/account';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './config';
import { TEST_LOGINS } from './test-logins';
import { grantInstructorRole, grantPro } from '../../functions/admin/commands';
import type { FirebaseServices } from '../../functions/src/services';
import { ignoreMissingUser } from '../../functions/src/users';
import { getMailboxReference } from '../functions/mailbox';

const DAY_MS = 24 * 60 * 60_000;

/** Returns the Admin SDK, connected to the emulators. */
export function getEmulatorAdmin(projectId = EMULATOR_PROJECT_ID): FirebaseServices {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.authPort}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestorePort}`;
  const app =
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return { auth: getAuth(app), firestore: getFirestore(app) };
}

export type AccountGrants = {
  /** Days of Pro from now. A negative count gives an expired subscription. */
  proDayCount?: number;
  isInstructor?: boolean;
};

async function seedAccount(account: Account, grants: AccountGrants): Promise<void> {
  const admin = getEmulatorAdmin();
  const deletion = await admin.firestore.doc(`accountDeletions/${account.uid}`).get();
  if (deletion.exists) {
    await deletion.ref.delete();
  }
  const user = await ignoreMissingUser(admin.auth.getUserByEmail(account.email));
  if (user?.uid !== account.uid) {
    // A test login that was deleted and then signed in by code has another uid.
    if (user) {
      await admin.auth.deleteUser(user.uid);
    }
    await admin.auth.createUser({ ...account, emailVerified: true });
  }
  if (grants.proDayCount !== undefined) {
    await grantPro(admin, account.uid, Date.now() + grants.proDayCount * DAY_MS);
  }
  if (grants.isInstructor) {
    await grantInstructorRole(admin, account.uid);
  }
}

export async function seedTestLogins(): Promise<void> {
  await seedAccount(TEST_LOGINS.free, {});
  await seedAccount(TEST_LOGINS.pro, { proDayCount: 365 });
  await seedAccount(TEST_LOGINS.expired, { proDayCount: -30 });
  await seedAccount(TEST_LOGINS.instructor, { isInstructor: true });
}

/** Creates an account with a unique uid and address, for a test that needs its own. */
export async function createTestAccount(grants: AccountGrants = {}): Promise<Account> {
  const uid = randomUUID();
  const account = { uid, email: `alex.${uid.slice(0, 8)}@matside.test` };
  await seedAccount(account, grants);
  return account;
}

/** Returns the code in the last mail that the dev functions sent to `email`. */
export async function readSignInCode(email: string): Promise<string> {
  const mail = await getMailboxReference(getEmulatorAdmin().firestore, email).get();
  const code = /\d+/.exec(mail.get('subject') ?? '')?.[0];
  if (!code) {
    throw new Error(`No sign-in code was mailed to ${email}.`);
  }
  return code;
}
