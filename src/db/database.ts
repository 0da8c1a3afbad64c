import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { z } from 'zod';

import { defineLocalValue, getLocalValue, setLocalValue } from './local-values';
import { applyMigrations } from './migrate';
import { runInTransaction, type SqliteConnection } from './sqlite-connection';

/** Exclusive access to the database for the duration of a `read` or `write` callback. */
export type Reader = { orm: SqliteRemoteDatabase };

export type Transaction = Reader & {
  /** The clock's value when the transaction began. */
  now: number;
  deviceId: string;
  /** Whether every save needs Pro access, and not only that of a Pro record. */
  isSubscriptionRequired: boolean;
  createId: () => string;
};

type WriteOptions = {
  /** Skips the change listeners. For writes that no query reads, such as drafts. */
  isSilent?: boolean;
};

/**
 * The single connection, serialized by a mutex because it has no isolation between callers. The
 * mutex is not re-entrant: a callback must use its argument and never call `read` or `write`.
 */
export type Database = {
  read: <Result>(run: (reader: Reader) => Promise<Result>) => Promise<Result>;
  /** Runs one transaction, and resolves after it commits and the change listeners settle. */
  write: <Result>(
    run: (transaction: Transaction) => Promise<Result>,
    options?: WriteOptions,
  ) => Promise<Result>;
  /** Registers a listener for committed writes, and returns its unsubscribe function. */
  subscribe: (listener: () => void | Promise<void>) => () => void;
};

export type DatabaseDependencies = {
  connection: SqliteConnection;
  isSubscriptionRequired?: boolean;
  getNow: () => number;
  createId: () => string;
};

const DEVICE_ID = defineLocalValue('deviceId', z.string());

/** Migrates the database and returns its handle. A failure leaves the stored data unchanged. */
export async function openDatabase({
  connection,
  getNow,
  createId,
  isSubscriptionRequired = false,
}: DatabaseDependencies): Promise<Database> {
  await applyMigrations(connection);

  const orm = drizzle(async (sql, parameters, method) => {
    const rows = await connection.query(sql, parameters);
    // For `get`, the proxy expects the single row, or undefined, in place of the row list.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });

  const storedDeviceId = await getLocalValue({ orm }, DEVICE_ID);
  const deviceId = storedDeviceId ?? createId();
  if (storedDeviceId === null) {
    await setLocalValue({ orm }, DEVICE_ID, deviceId);
  }

  const mutex = new Mutex();
  const listeners = new Set<() => void | Promise<void>>();

  return {
    read: (run) => mutex.runExclusive(() => run({ orm })),
    async write(run, options) {
      const result = await mutex.runExclusive(() =>
        runInTransaction(connection, () =>
          run({ orm, now: getNow(), deviceId, createId, isSubscriptionRequired }),
        ),
      );
      if (!options?.isSilent) {
        await Promise.allSettled([...listeners].map(async (listener) => listener()));
      }
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
