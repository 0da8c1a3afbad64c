import {
  collection,
  doc,
  type Firestore,
  getCount,
  getDocs,
  limit,
  orderBy,
  type Query,
  query,
  type QueryDocumentSnapshot,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

import type { RecordApi, RecordPage, RecordQuery } from '../backend';
import { toRemoteDocument } from './documents';
import type { Listeners } from './listeners';
import { awaitRequest, callFunction } from './requests';

const PAGE_SIZE = 500;
const PAGE_TIMEOUT_MS = 60_000;

async function getPage(records: Query, previous?: QueryDocumentSnapshot): Promise<RecordPage> {
  // A snapshot as the cursor adds the document id to the order, so equal `syncedAt` values page.
  const remaining = previous ? query(records, startAfter(previous)) : records;
  const { docs } = await awaitRequest(getDocs(query(remaining, limit(PAGE_SIZE))), PAGE_TIMEOUT_MS);
  return {
    documents: docs.map(toRemoteDocument),
    getNextPage: docs.length < PAGE_SIZE ? null : () => getPage(records, docs.at(-1)),
  };
}

export function createRecordApi(
  firestore: Firestore,
  functions: Functions,
  { watchRecords, resetConnection }: Listeners,
): RecordApi {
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
    resetConnection,
    async countRecords(recordQuery) {
      const snapshot = await awaitRequest(getCount(buildQuery(recordQuery)));
      return snapshot.data().count;
    },
    listRecords: (recordQuery) => getPage(buildQuery(recordQuery)),
    watchRecords,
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
