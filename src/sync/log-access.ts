import { ACCOUNT, getServerEntitlement } from '@/db/account';
import type { Reader } from '@/db/database';
import { getLocalValue } from '@/db/local-values';

import { SYNC_STATE } from './sync-state';

/** Whether the log may be shown, or else the first reason why not. */
export type LogAccess =
  | 'open'
  | 'signed-out'
  | 'unsubscribed'
  /** The browser holds the copy that another account left. */
  | 'other-account'
  /** The entitlement or the first download has not arrived yet. */
  | 'loading';

/** The web app's rule. An expired subscription keeps the log open; the write path refuses saves. */
export async function getSubscriberAccess(reader: Reader): Promise<LogAccess> {
  const account = await getLocalValue(reader, ACCOUNT);
  if (!account) {
    return 'signed-out';
  }
  const entitlement = await getServerEntitlement(reader);
  if (!entitlement) {
    return 'loading';
  }
  if (entitlement.tier !== 'pro') {
    return 'unsubscribed';
  }
  const syncState = await getLocalValue(reader, SYNC_STATE);
  if (syncState && syncState.uid !== account.uid) {
    return 'other-account';
  }
  return syncState?.isFirstDownloadDone ? 'open' : 'loading';
}
