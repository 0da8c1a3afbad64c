import { useSyncExternalStore } from 'react';

import type { Database } from '@/db/database';
import { createSyncRunner, type SyncRunner } from '@/sync/sync-runner';
import type { SyncStatus } from '@/sync/sync-status';

import { useDatabase, useServices } from './app-context';
import { useBackendLoader } from './use-account';

const runners = new WeakMap<Database, SyncRunner>();

/** Returns the database's one runner. `AccountTasks` starts and stops it. */
export function useSyncRunner(): SyncRunner {
  const database = useDatabase();
  const { billing, getNow } = useServices();
  const loadBackend = useBackendLoader();
  const runner =
    runners.get(database) ?? createSyncRunner({ database, billing, getNow, loadBackend });
  runners.set(database, runner);
  return runner;
}

export function useSyncStatus(): SyncStatus {
  const runner = useSyncRunner();
  return useSyncExternalStore(runner.subscribe, runner.getStatus);
}
