import { ACCOUNT } from '@/db/account';
import type { Database } from '@/db/database';
import { getLocalValue } from '@/db/local-values';
import type { Backend } from '@/services/backend';

import type { SyncStatus } from './sync-status';

/** What the steps of one sync attempt share. */
export type SyncContext = {
  uid: string;
  /** The result of `guardDatabase`. */
  database: Database;
  backend: Backend;
  serverClock: ServerClock;
  signal: AbortSignal;
  reportStatus: (status: SyncStatus) => void;
};

export type ServerClock = {
  /** Returns the server's time, underestimated by the latency of one response. */
  getNow: () => number;
  /** Measures the device clock's offset again. */
  calibrate: () => Promise<void>;
};

export async function createServerClock(
  { records }: Backend,
  getDeviceNow: () => number,
): Promise<ServerClock> {
  let offsetMs = 0;
  async function calibrate(): Promise<void> {
    const serverNow = await records.getServerTime();
    offsetMs = serverNow - getDeviceNow();
  }
  await calibrate();
  return { getNow: () => getDeviceNow() + offsetMs, calibrate };
}

export class SyncAbortedError extends Error {
  override name = 'SyncAbortedError';
}

/**
 * Returns a handle whose writes reject once `signal` aborts or `uid` signs out, so a response that
 * arrives late cannot change the log.
 */
export function guardDatabase(database: Database, uid: string, signal: AbortSignal): Database {
  return {
    ...database,
    write: (run, options) =>
      database.write(async (transaction) => {
        if (signal.aborted || (await getLocalValue(transaction, ACCOUNT))?.uid !== uid) {
          throw new SyncAbortedError(`The sync attempt for uid ${uid} has ended.`);
        }
        return run(transaction);
      }, options),
  };
}
