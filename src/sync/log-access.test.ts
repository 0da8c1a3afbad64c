import { randomUUID } from 'node:crypto';

import { saveServerEntitlement, setAccount } from '@/db/account';
import { type Database, openDatabase } from '@/db/database';
import { deleteRecords, getRecord } from '@/db/records';
import type { Account } from '@/domain/account';
import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';
import { openNodeConnection } from '@test/node-sqlite';
import { addProfile, addSession, TEST_NOW } from '@test/test-database';

import { linkLog } from './local-log';
import { getSubscriberAccess } from './log-access';
import { updateSyncState } from './sync-state';

const ALEX = { uid: 'alex', email: 'alex@example.com' };
const SAM = { uid: 'sam', email: 'sam@example.com' };
const PRO: Entitlement = { tier: 'pro', period: 'year', expiresAt: TEST_NOW + 1 };
const EXPIRED: Entitlement = { ...PRO, expiresAt: TEST_NOW };

let database: Database;

beforeEach(async () => {
  database = await openDatabase({
    connection: openNodeConnection(),
    getNow: () => TEST_NOW,
    createId: randomUUID,
    isSubscriptionRequired: true,
  });
});

async function signIn(account: Account, entitlement: Entitlement): Promise<void> {
  await database.write((transaction) => setAccount(transaction, account));
  await saveServerEntitlement(database, account.uid, entitlement);
}

function finishDownload(account: Account): Promise<void> {
  return database.write(async (transaction) => {
    await linkLog(transaction, account);
    await updateSyncState(transaction, () => ({ isFirstDownloadDone: true }));
  });
}

describe('the web app’s log', () => {
  it('is closed after a sign-out that keeps the copy', async () => {
    await signIn(ALEX, PRO);
    await finishDownload(ALEX);
    await database.write((transaction) => setAccount(transaction, null));
    expect(await database.read(getSubscriberAccess)).toBe('signed-out');
  });

  it('is closed to an account that never subscribed', async () => {
    await signIn(ALEX, FREE_ENTITLEMENT);
    expect(await database.read(getSubscriberAccess)).toBe('unsubscribed');
  });

  it('is closed to a subscriber when it is another account’s', async () => {
    await finishDownload(ALEX);
    await signIn(SAM, PRO);
    expect(await database.read(getSubscriberAccess)).toBe('other-account');
  });

  it('is closed until the first download ends', async () => {
    await signIn(ALEX, PRO);
    expect(await database.read(getSubscriberAccess)).toBe('loading');
  });

  it.each([PRO, EXPIRED])('is open with a subscription to $expiresAt', async (entitlement) => {
    await signIn(ALEX, entitlement);
    await finishDownload(ALEX);
    expect(await database.read(getSubscriberAccess)).toBe('open');
  });
});

describe('the web app after expiry', () => {
  let profileId: string;
  let sessionId: string;

  beforeEach(async () => {
    await signIn(ALEX, PRO);
    profileId = await addProfile(database);
    sessionId = await addSession(database, profileId);
    await saveServerEntitlement(database, ALEX.uid, EXPIRED);
  });

  it('refuses to save a session', async () => {
    await expect(addSession(database, profileId)).rejects.toThrow('needs an active Matside Pro');
  });

  it('deletes a session', async () => {
    await database.write((transaction) => deleteRecords(transaction, 'sessions', [sessionId]));
    expect(await database.read((reader) => getRecord(reader, 'sessions', sessionId))).toBeNull();
  });
});
