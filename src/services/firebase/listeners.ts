import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  disableNetwork,
  doc,
  enableNetwork,
  getFirestore,
  onSnapshot,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';

import type { AccountApi, RecordApi, RemoteDocument } from '../backend';
import type { BackendConfig } from '../backend-config';
import { toEntitlement, toRemoteDocument } from './documents';
import { awaitRequest, toBackendError } from './requests';

export type Listeners = Pick<AccountApi, 'watchEntitlement'> &
  Pick<RecordApi, 'watchRecords' | 'resetConnection'>;

/**
 * The only use of the full Firestore SDK. Single requests use the lite SDK, which has no cache and
 * rejects offline, where the full one waits.
 */
export function createListeners(
  app: FirebaseApp,
  emulators: BackendConfig['emulators'],
): Listeners {
  const firestore = getFirestore(app);
  if (emulators) {
    connectFirestoreEmulator(firestore, emulators.host, emulators.firestorePort);
  }

  return {
    async resetConnection() {
      await awaitRequest(disableNetwork(firestore).then(() => enableNetwork(firestore)));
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
    watchRecords({ uid, type, since }, onDocuments, onError) {
      // A snapshot from the cache can lack documents, so changes wait for the server's snapshot.
      const unconfirmed = new Map<string, RemoteDocument>();
      return onSnapshot(
        query(
          collection(firestore, 'users', uid, type),
          where('syncedAt', '>=', Timestamp.fromMillis(since)),
        ),
        { includeMetadataChanges: true },
        (snapshot) => {
          for (const change of snapshot.docChanges()) {
            if (change.type !== 'removed') {
              unconfirmed.set(change.doc.id, toRemoteDocument(change.doc));
            }
          }
          if (!snapshot.metadata.fromCache && unconfirmed.size > 0) {
            onDocuments([...unconfirmed.values()]);
            unconfirmed.clear();
          }
        },
        (error) => onError(toBackendError(error)),
      );
    },
  };
}
