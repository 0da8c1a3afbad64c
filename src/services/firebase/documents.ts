import type { DocumentData } from 'firebase/firestore/lite';

import { type Entitlement, entitlementSchema, FREE_ENTITLEMENT } from '@/domain/entitlement';

import type { RemoteDocument } from '../backend';

export function toEntitlement(data: unknown): Entitlement {
  return entitlementSchema.safeParse(data).data ?? FREE_ENTITLEMENT;
}

/** Takes a snapshot of either Firestore SDK. Each has a `Timestamp` class of its own. */
export function toRemoteDocument(snapshot: {
  id: string;
  data: () => DocumentData;
}): RemoteDocument {
  const { syncedAt, ...data } = snapshot.data();
  return { id: snapshot.id, syncedAt: Math.floor(syncedAt?.toMillis?.() ?? 0), data };
}
