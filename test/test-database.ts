import { randomUUID } from 'node:crypto';

import { type Database, openDatabase } from '@/db/database';
import { ENTITLEMENT } from '@/db/entitlement';
import { setLocalValue } from '@/db/local-values';
import { saveRecord } from '@/db/records';
import { createProfile } from '@/db/repositories/profiles';
import { saveSessionForm } from '@/db/repositories/sessions';
import type { SqliteConnection } from '@/db/sqlite-connection';
import type { ProfileSetup } from '@/domain/records/profile';
import type { Partner } from '@/domain/records/round';
import { createSessionFormValues, type SessionFormValues } from '@/domain/session-form';

import { openNodeConnection } from './node-sqlite';

/** Sunday 10 January 2027, 20:00 local time. */
export const TEST_NOW = new Date(2027, 0, 10, 20, 0).getTime();

export type TestDatabase = {
  database: Database;
  connection: SqliteConnection;
  /** Assign `clock.now` to move the injected clock. */
  clock: { now: number };
};

export async function createTestDatabase(now = TEST_NOW): Promise<TestDatabase> {
  const clock = { now };
  const connection = openNodeConnection();
  const database = await openDatabase({
    connection,
    getNow: () => clock.now,
    createId: randomUUID,
  });
  return { database, connection, clock };
}

export function addProfile(
  database: Database,
  overrides: Partial<ProfileSetup & { isChild: boolean }> = {},
): Promise<string> {
  return database.write((transaction) =>
    createProfile(transaction, {
      name: 'Alex',
      isChild: false,
      belt: 'blue',
      stripes: 2,
      promotionDate: '2026-06-01',
      weeklyGoal: 3,
      ...overrides,
    }),
  );
}

/** Adds a 60-minute gi class at 18:30 on the clock's date, and returns its id. */
export function addSession(
  database: Database,
  profileId: string,
  overrides: Partial<SessionFormValues> = {},
): Promise<string> {
  return database.write(async (transaction) => {
    const defaults = createSessionFormValues({
      id: randomUUID(),
      profileId,
      now: transaction.now,
      template: null,
    });
    const values = { ...defaults, startMinute: 18 * 60 + 30, ...overrides };
    await saveSessionForm(transaction, values);
    return values.id;
  });
}

export async function addPartner(
  database: Database,
  overrides: Partial<Partner> = {},
): Promise<string> {
  const partner: Partner = {
    id: randomUUID(),
    name: 'Sam',
    belt: 'blue',
    stripes: 2,
    scannedCode: null,
    ...overrides,
  };
  await database.write((transaction) => saveRecord(transaction, 'partners', partner));
  return partner.id;
}

/** Stores a Pro entitlement. An `expiresAt` at or before the clock makes it an expired one. */
export function grantPro(
  database: Database,
  expiresAt = new Date(2100, 0, 1).getTime(),
): Promise<void> {
  return database.write((transaction) =>
    setLocalValue(transaction, ENTITLEMENT, { tier: 'pro', period: 'year', expiresAt }),
  );
}
