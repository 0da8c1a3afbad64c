import { getLocalValue } from '@/db/local-values';
import { profiles } from '@/db/schema/records';
import type { Account } from '@/domain/account';
import { type Entitlement, hasProAccess } from '@/domain/entitlement';

import { syncContinuously } from './live-sync';
import { linkLog } from './local-log';
import { mergeProfiles } from './profile-merge';
import { pullChanges } from './pull';
import { SubscriptionLapsedError } from './push';
import type { SyncContext } from './sync-context';
import { getSyncState, SYNC_STATE } from './sync-state';
import type { SyncStatus } from './sync-status';

/** Links the log to `account`. Returns the question that blocks this, or null when it is linked. */
async function prepareLog(context: SyncContext, account: Account): Promise<SyncStatus | null> {
  const { database } = context;
  const state = await database.read((reader) => getLocalValue(reader, SYNC_STATE));
  if (state && state.uid !== account.uid) {
    return { phase: 'other-account' };
  }
  if (!state) {
    await database.write((transaction) => linkLog(transaction, account));
  }
  if ((await database.read(getSyncState)).areProfilesMatched) {
    return null;
  }
  const profile = await mergeProfiles(context);
  return profile && { phase: 'same-name', profileId: profile.id, name: profile.name };
}

/** After a lapse the log stays readable, so an empty device still downloads it once. */
function needsReadOnlyDownload({ uid, database }: SyncContext): Promise<boolean> {
  return database.read(async (reader) => {
    const state = await getLocalValue(reader, SYNC_STATE);
    if (state?.areProfilesMatched) {
      return state.uid === uid && !state.isFirstDownloadDone;
    }
    return (await reader.orm.$count(profiles)) === 0;
  });
}

/** Syncs for as long as it can, and returns the status that describes why it cannot go on. */
export async function runSyncAttempt(
  context: SyncContext,
  account: Account,
  entitlement: Entitlement,
): Promise<SyncStatus> {
  const isEntitled = (): boolean => hasProAccess(entitlement, context.serverClock.getNow());

  if (!isEntitled()) {
    const shouldDownload = entitlement.tier === 'pro' && (await needsReadOnlyDownload(context));
    if (shouldDownload && (await prepareLog(context, account)) === null) {
      await pullChanges(context);
    }
    return { phase: 'paused' };
  }

  const question = await prepareLog(context, account);
  if (question) {
    return question;
  }
  try {
    await syncContinuously(context, isEntitled);
    return { phase: 'stopped' };
  } catch (error) {
    if (error instanceof SubscriptionLapsedError) {
      return { phase: 'paused' };
    }
    throw error;
  }
}
