import { type Auth, signInWithCustomToken, signOut, type User } from 'firebase/auth';
import { doc, type Firestore, getDoc } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

import { type Account, rolesSchema } from '@/domain/account';

import { type AccountApi, BackendError } from '../backend';
import { toEntitlement } from './documents';
import type { Listeners } from './listeners';
import { awaitRequest, callFunction } from './requests';

function toAccount({ uid, email }: User): Account {
  return { uid, email: email ?? '' };
}

export function createAccountApi(
  auth: Auth,
  firestore: Firestore,
  functions: Functions,
  { watchEntitlement }: Listeners,
): AccountApi {
  async function getUser(): Promise<User | null> {
    await awaitRequest(auth.authStateReady());
    return auth.currentUser;
  }

  return {
    requestSignInCode: (request) => callFunction(functions, 'requestSignInCode', request),
    async verifySignInCode(verification) {
      const { token } = await callFunction<{ token: string }>(
        functions,
        'verifySignInCode',
        verification,
      );
      return token;
    },
    async signIn(customToken) {
      const { user } = await awaitRequest(signInWithCustomToken(auth, customToken));
      return toAccount(user);
    },
    signOut: () => awaitRequest(signOut(auth)),
    async getAccount() {
      const user = await getUser();
      return user && toAccount(user);
    },
    async refreshToken() {
      const user = await getUser();
      if (!user) {
        throw new BackendError('signed-out');
      }
      await awaitRequest(user.getIdToken(true));
    },
    async getEntitlement(uid) {
      const snapshot = await awaitRequest(getDoc(doc(firestore, 'entitlements', uid)));
      return toEntitlement(snapshot.data());
    },
    watchEntitlement,
    verifyEntitlement: (receipt) => callFunction(functions, 'verifyEntitlement', { receipt }),
    async getRoles(uid) {
      const snapshot = await awaitRequest(getDoc(doc(firestore, 'roles', uid)));
      return rolesSchema.safeParse(snapshot.data()).data ?? { isInstructor: false };
    },
    deleteAccount: () => callFunction(functions, 'deleteAccount'),
  };
}
