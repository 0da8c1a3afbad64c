import {
  collection,
  doc,
  type DocumentData,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  setDoc,
  where,
} from 'firebase/firestore/lite';

import {
  classCodeSchema,
  type ClubClass,
  clubClassDetailsSchema,
  clubClassSchema,
  createClassCode,
} from '@/domain/club-class';

import type { ClubClassApi } from '../backend';
import { awaitRequest } from './requests';

const LOOKUP_TIMEOUT_MS = 5000;

/** Returns null for the empty document of a deleted class. */
function parseClass(id: string, data: DocumentData | undefined): ClubClass | null {
  return clubClassSchema.safeParse({ ...data, id }).data ?? null;
}

export function createClubClassApi(firestore: Firestore): ClubClassApi {
  const classes = collection(firestore, 'clubClasses');

  return {
    async getClass(code) {
      if (!classCodeSchema.safeParse(code).success) {
        return null;
      }
      const snapshot = await awaitRequest(getDoc(doc(classes, code)), LOOKUP_TIMEOUT_MS);
      return parseClass(code, snapshot.data());
    },
    async listClasses(ownerUid, maxCount) {
      const snapshot = await awaitRequest(
        getDocs(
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
      await awaitRequest(setDoc(doc(classes, id), data));
    },
    deleteClass: (code) => awaitRequest(setDoc(doc(classes, code), {})),
  };
}
