import { z } from 'zod';

import type { Reader, Transaction } from '@/db/database';
import { defineLocalValue, getLocalValue, setLocalValue } from '@/db/local-values';

const syncStateSchema = z.object({
  /** The account that the local data last synced with. The other fields belong to it. */
  uid: z.string(),
  email: z.string(),
  /** By record type, the server time up to which this device has every write. */
  cursors: z.record(z.string(), z.number()),
  /** False until the local profiles are matched with the account's. Nothing syncs before that. */
  areProfilesMatched: z.boolean(),
  isFirstDownloadDone: z.boolean(),
  /** By local profile id, whether it is the same person as the account's profile of that name. */
  sameNameAnswers: z.record(z.string(), z.boolean()),
  /** By the id of a merged local profile, the account's profile that replaced it. */
  mergedProfileIds: z.record(z.string(), z.string()),
});
export type SyncState = z.infer<typeof syncStateSchema>;

export const SYNC_STATE = defineLocalValue('syncState', syncStateSchema);

export async function getSyncState(reader: Reader): Promise<SyncState> {
  const state = await getLocalValue(reader, SYNC_STATE);
  if (!state) {
    throw new Error('syncState is not stored: the local data is linked to no account.');
  }
  return state;
}

export async function updateSyncState(
  transaction: Transaction,
  getChanges: (state: SyncState) => Partial<SyncState>,
): Promise<void> {
  const state = await getSyncState(transaction);
  await setLocalValue(transaction, SYNC_STATE, { ...state, ...getChanges(state) });
}
