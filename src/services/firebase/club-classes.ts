import {
  collection,
  doc,
  type DocumentData,
  type Firestore,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  where,
} from 'firebase/firestore';

import {
  classCodeSchema,
  type ClubClass,
  clubClassDetailsSchema,
  clubClassSchema,
  createClassCode,
} from '@/domain/club-class';

import type { ClubClassApi } from '../backend';
import { awaitRequest, readDocument } from './requests';

const LOOKUP_TIMEOUT_MS = 5000;

/** Returns null for the empty document of a deleted class. */
function parseClass(id: string, data: DocumentData | undefined): ClubClass | null {
  return clubClassSchema.safeParse({ ...data, id }).data ?? null;
}

export function createClubClassApi(firestore: Firestore): ClubClassApi {
  const classes = collection(firestore, 'clubClasses');

  /** Writes in a transaction because it fails offline, where `setDoc` waits without end. */
  async function replaceClass(code: string, data: DocumentData): Promise<void> {
    await awaitRequest(
      runTransaction(firestore, async (transaction) => {
        transaction.set(doc(classes, code), data);
      }),
    );
  }

  return {
    async getClass(code) {
      if (!classCodeSchema.safeParse(code).success) {
        return null;
      }
      return parseClass(code, await readDocument(doc(classes, code), LOOKUP_TIMEOUT_MS));
    },
    async listClasses(ownerUid, maxCount) {
      const snapshot = await awaitRequest(
        getDocsFromServer(
          query(
            classes,
            where('ownerUid', '==', ownerUid),
            orderBy('startsAt', 'desc'),
            limit(maxCount),
          ),
        ),
      );
      return snapshot.docs.flatMap((document) => parseClass(document.id, document.data()) ?? []);
    },
    async createClass(ownerUid, details) {
      const data = { ...clubClassDetailsSchema.parse(details), ownerUid };
      return awaitRequest(
        runTransaction(firestore, async (transaction) => {
          let code = createClassCode(Math.random);
          while ((await transaction.get(doc(classes, code))).exists()) {
            code = createClassCode(Math.random);
          }
          transaction.set(doc(classes, code), data);
          return { ...data, id: code };
        }),
      );
    },
    async updateClass(clubClass) {
      const { id, ...data } = clubClassSchema.parse(clubClass);
      await replaceClass(id, data);
    },
    deleteClass: (code) => replaceClass(code, {}),
  };
}
