import { z } from 'zod';

import { emailSchema, type Roles } from '@/domain/account';

import type { StoredEntitlement } from '../src/entitlements';
import type { FirebaseServices } from '../src/services';
import { ignoreMissingUser } from '../src/users';

export const USAGE = `Usage: npm run admin -- --project <id> <command>
  grant-pro <email> <yyyy-mm-dd>   Pro until the start of that day, UTC
  revoke-pro <email>
  grant-instructor <email>
  revoke-instructor <email>`;

export async function grantPro(
  { firestore }: FirebaseServices,
  uid: string,
  expiresAt: number,
): Promise<void> {
  const entitlement: StoredEntitlement = { tier: 'pro', period: null, expiresAt, purchaseId: null };
  await firestore.doc(`entitlements/${uid}`).set(entitlement);
}

export async function grantInstructorRole(
  { firestore }: FirebaseServices,
  uid: string,
): Promise<void> {
  await firestore.doc(`roles/${uid}`).set({ isInstructor: true } satisfies Roles);
}

async function findUid({ auth, firestore }: FirebaseServices, email: unknown): Promise<string> {
  const address = emailSchema.safeParse(email).data;
  if (!address) {
    throw new Error(`<email> must be an email address; got "${email ?? ''}".`);
  }
  const user = await ignoreMissingUser(auth.getUserByEmail(address));
  if (!user || (await firestore.doc(`accountDeletions/${user.uid}`).get()).exists) {
    throw new Error(`No account has the email ${address}. The user must sign in once first.`);
  }
  return user.uid;
}

function parseExpiry(date: string | undefined, now: number): number {
  const expiresAt = Date.parse(z.iso.date().safeParse(date).data ?? '');
  if (Number.isNaN(expiresAt) || expiresAt <= now) {
    throw new Error(`<yyyy-mm-dd> must be a future date; got "${date ?? ''}".`);
  }
  return expiresAt;
}

/** Runs one command of `USAGE` and returns a line that describes the result. */
export async function runAdminCommand(
  services: FirebaseServices,
  [command, email, date]: readonly string[],
  now: number,
): Promise<string> {
  switch (command) {
    case 'grant-pro': {
      const expiresAt = parseExpiry(date, now);
      await grantPro(services, await findUid(services, email), expiresAt);
      return `${email} has Pro until ${new Date(expiresAt).toISOString()}.`;
    }
    case 'revoke-pro':
      // An entitlement that has ended, unlike a missing one, keeps the web app readable.
      await grantPro(services, await findUid(services, email), now);
      return `${email} no longer has Pro.`;
    case 'grant-instructor':
      await grantInstructorRole(services, await findUid(services, email));
      return `${email} is an instructor.`;
    case 'revoke-instructor':
      await services.firestore.doc(`roles/${await findUid(services, email)}`).delete();
      return `${email} is no longer an instructor.`;
    default:
      throw new Error(USAGE);
  }
}
