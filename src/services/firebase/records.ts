import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  type Firestore,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  type QueryDocumentSnapshot,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import type { RecordApi, RecordPage, RecordQuery, RemoteDocument } from '../backend';
import { awaitRequest, callFunction, toBackendError } from './requests';

const PAGE_SIZE = 500;
const PAGE_TIMEOUT_MS = 60_000;

function toRemoteDocument(snapshot: QueryDocumentSnapshot): RemoteDocument {
  const { syncedAt, ...data } = snapshot.data();
  const syncedAtMs = syncedAt instanceof Timestamp ? Math.floor(syncedAt.toMillis()) : 0;
  return { id: snapshot.id, syncedAt: syncedAtMs, data };
}

async function getPage(records: Query, previous?: QueryDocumentSnapshot): Promise<RecordPage> {
  // A snapshot as the cursor adds the document id to the order, so equal `syncedAt` values page.
  const remaining = previous ? query(records, startAfter(previous)) : records;
  const { docs } = await awaitRequest(
    getDocsFromServer(query(remaining, limit(PAGE_SIZE))),
    PAGE_TIMEOUT_MS,
  );
  return {
    documents: docs.map(toRemoteDocument),
    getNextPage: docs.length < PAGE_SIZE ? null : () => getPage(records, docs.at(-1)),
  };
}

export function createRecordApi(firestore: Firestore, functions: Functions): RecordApi {
  function buildQuery({ uid, type, since }: RecordQuery): Query {
    return query(
      collection(firestore, 'users', uid, type),
      where('syncedAt', '>=', Timestamp.fromMillis(since)),
      orderBy('syncedAt'),
    );
  }

  return {
    async getServerTime() {
      const { now } = await callFunction<{ now: number }>(functions, 'getServerTime');
      return now;
    },
    async resetConnection() {
      await awaitRequest(disableNetwork(firestore).then(() => enableNetwork(firestore)));
    },
    async countRecords(recordQuery) {
      const snapshot = await awaitRequest(getCountFromServer(buildQuery(recordQuery)));
      return snapshot.data().count;
    },
    listRecords: (recordQuery) => getPage(buildQuery(recordQuery)),
    watchRecords(recordQuery, onDocuments, onError) {
      // A snapshot from the cache can lack documents, so changes wait for the server's snapshot.
      const unconfirmed = new Map<string, RemoteDocument>();
      return onSnapshot(
        buildQuery(recordQuery),
        { includeMetadataChanges: true },
        (snapshot) => {
          for (const change of snapshot.docChanges().filter(({ type }) => type !== 'removed')) {
            unconfirmed.set(change.doc.id, toRemoteDocument(change.doc));
          }
          if (!snapshot.metadata.fromCache && unconfirmed.size > 0) {
            onDocuments([...unconfirmed.values()]);
            unconfirmed.clear();
          }
        },
        (error) => onError(toBackendError(error)),
      );
    },
    writeRecords: (uid, writes) =>
      awaitRequest(
        runTransaction(firestore, async (transaction) => {
          const reads = await Promise.all(
            writes.map(async (write) => ({
              write,
              snapshot: await transaction.get(doc(firestore, 'users', uid, write.type, write.id)),
            })),
          );
          return reads.map(({ write, snapshot }) => {
            const stored = snapshot.exists() ? toRemoteDocument(snapshot) : null;
            if (stored && !write.canReplace(stored)) {
              return stored;
            }
            transaction.set(snapshot.ref, { ...write.document, syncedAt: serverTimestamp() });
            return null;
          });
        }),
      ),
  };
}
