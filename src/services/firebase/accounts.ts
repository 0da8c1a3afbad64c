import { type Auth, signInWithCustomToken, signOut, type User } from 'firebase/auth';
import { doc, type Firestore, onSnapshot } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import { type Account, rolesSchema } from '@/domain/account';
import { type Entitlement, entitlementSchema, FREE_ENTITLEMENT } from '@/domain/entitlement';

import { type AccountApi, BackendError } from '../backend';
import { awaitRequest, callFunction, readDocument } from './requests';

function toAccount({ uid, email }: User): Account {
  return { uid, email: email ?? '' };
}

function toEntitlement(data: unknown): Entitlement {
  return entitlementSchema.safeParse(data).data ?? FREE_ENTITLEMENT;
}

export function createAccountApi(
  auth: Auth,
  firestore: Firestore,
  functions: Functions,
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
      return toEntitlement(await readDocument(doc(firestore, 'entitlements', uid)));
    },
    watchEntitlement: (uid, listener) =>
      onSnapshot(
        doc(firestore, 'entitlements', uid),
        { includeMetadataChanges: true },
        (snapshot) => {
          // Offline, the empty cache reports the document as missing.
          if (!snapshot.metadata.fromCache) {
            listener(toEntitlement(snapshot.data()));
          }
        },
        // The rules end this listener only at sign-out, when it is no longer needed.
        () => undefined,
      ),
    verifyEntitlement: (receipt) => callFunction(functions, 'verifyEntitlement', { receipt }),
    async getRoles(uid) {
      const data = await readDocument(doc(firestore, 'roles', uid));
      return rolesSchema.safeParse(data).data ?? { isInstructor: false };
    },
    deleteAccount: () => callFunction(functions, 'deleteAccount'),
  };
}
