import { FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';

import type { FirebaseServices } from './services';

/** Resolves to null when `operation` fails because the user does not exist. */
export async function ignoreMissingUser<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') {
      return null;
    }
    throw error;
  }
}

/** Returns the user of `email`. An address whose account awaits its purge gets a new user. */
export async function getOrCreateUser(
  { auth, firestore }: FirebaseServices,
  email: string,
): Promise<UserRecord> {
  const user = await ignoreMissingUser(auth.getUserByEmail(email));
  if (user) {
    const deletion = await firestore.doc(`accountDeletions/${user.uid}`).get();
    if (!deletion.exists) {
      return user;
    }
    await ignoreMissingUser(auth.deleteUser(user.uid));
  }
  return auth.createUser({ email, emailVerified: true });
}
