import { isSameEntitlement, saveServerEntitlement, setAccount } from '@/db/account';
import type { Database } from '@/db/database';
import type { Account } from '@/domain/account';
import { getRootCauseMessage } from '@/domain/user-error';
import { type Backend, BackendError, isBackendFailure } from '@/services/backend';
import type { Billing } from '@/services/billing';

import { retryUnreadableRecords } from './apply-remote';
import { requeueFailedEntries } from './outbox';
import { runSyncAttempt } from './sync-attempt';
import { createServerClock, guardDatabase, SyncAbortedError } from './sync-context';
import type { SyncStatus } from './sync-status';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
/** `idle` is one, because a listener whose connection dropped waits out a backoff of its own. */
const WAITING_PHASES: readonly SyncStatus['phase'][] = ['idle', 'unreachable', 'error'];

export type SyncDependencies = {
  database: Database;
  billing: Billing;
  getNow: () => number;
  loadBackend: () => Promise<Backend>;
};

export type SyncRunner = {
  /** Starts to sync `account`, or starts over. Failed changes and unreadable records are retried. */
  start: (account: Account) => void;
  stop: () => void;
  /** Connects again without waiting, as when the network returns. */
  reconnect: () => void;
  getStatus: () => SyncStatus;
  subscribe: (listener: () => void) => () => void;
};

/** Runs one sync attempt at a time, and retries a failed one with exponential backoff. */
export function createSyncRunner(dependencies: SyncDependencies): SyncRunner {
  const { billing, getNow, loadBackend } = dependencies;
  const listeners = new Set<() => void>();
  let status: SyncStatus = { phase: 'stopped' };
  let controller = new AbortController();
  let startedAccount: Account | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  /** Once per start: two accounts that share a purchase would otherwise take it back and forth. */
  let isReceiptSubmitted = false;

  function setStatus(nextStatus: SyncStatus): void {
    if (JSON.stringify(nextStatus) !== JSON.stringify(status)) {
      status = nextStatus;
      listeners.forEach((listener) => listener());
    }
  }

  function abortAttempt(): void {
    controller.abort();
    clearTimeout(retryTimer);
  }

  async function submitReceipt({ accounts }: Backend): Promise<void> {
    // An unreachable store must not stop sync: the server keeps its last verified entitlement.
    const receipt = isReceiptSubmitted ? null : await billing.getReceipt().catch(() => null);
    if (receipt) {
      await accounts.verifyEntitlement(receipt).catch((error: unknown) => {
        if (!isBackendFailure(error, 'invalid-receipt')) {
          throw error;
        }
      });
      isReceiptSubmitted = true;
    }
  }

  async function connect(account: Account, database: Database, signal: AbortSignal): Promise<void> {
    const { uid } = account;
    function reportStatus(nextStatus: SyncStatus): void {
      if (!signal.aborted) {
        failureCount = nextStatus.phase === 'idle' ? 0 : failureCount;
        setStatus(nextStatus);
      }
    }

    await database.write(async (transaction) => {
      await requeueFailedEntries(transaction);
      await retryUnreadableRecords(transaction);
    });

    const backend = await loadBackend();
    if ((await backend.accounts.getAccount())?.uid !== uid) {
      throw new BackendError('signed-out');
    }
    // A new token also shows that the account still exists.
    const [serverClock] = await Promise.all([
      createServerClock(backend, getNow),
      backend.accounts.refreshToken(),
    ]);
    if (failureCount > 0) {
      await backend.records.resetConnection();
    }
    await submitReceipt(backend);
    const entitlement = await backend.accounts.getEntitlement(uid);
    await saveServerEntitlement(database, uid, entitlement);
    if (signal.aborted) {
      return;
    }

    const unsubscribe = backend.accounts.watchEntitlement(uid, (nextEntitlement) => {
      if (!isSameEntitlement(nextEntitlement, entitlement)) {
        beginAttempt(account);
      }
    });
    signal.addEventListener('abort', unsubscribe);
    const context = { uid, database, backend, serverClock, signal, reportStatus };
    reportStatus(await runSyncAttempt(context, account, entitlement));
  }

  function scheduleRetry(account: Account, error: unknown): void {
    abortAttempt();
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    retryTimer = setTimeout(() => beginAttempt(account), delayMs);
    setStatus(
      isBackendFailure(error, 'unreachable')
        ? { phase: 'unreachable' }
        : { phase: 'error', message: getRootCauseMessage(error) },
    );
  }

  async function endSignIn(database: Database): Promise<void> {
    await (await loadBackend()).accounts.signOut();
    await database.write((transaction) => setAccount(transaction, null));
    abortAttempt();
    setStatus({ phase: 'signed-out' });
  }

  function beginAttempt(account: Account): void {
    abortAttempt();
    controller = new AbortController();
    const { signal } = controller;
    const database = guardDatabase(dependencies.database, account.uid, signal);
    connect(account, database, signal)
      .catch((error: unknown) => {
        const isSignedOut =
          isBackendFailure(error, 'signed-out') || isBackendFailure(error, 'account-deleted');
        return isSignedOut && !signal.aborted ? endSignIn(database) : Promise.reject(error);
      })
      .catch((error: unknown) => {
        if (!signal.aborted && !(error instanceof SyncAbortedError)) {
          scheduleRetry(account, error);
        }
      });
  }

  return {
    start(account) {
      startedAccount = account;
      isReceiptSubmitted = false;
      setStatus({ phase: 'connecting' });
      beginAttempt(account);
    },
    stop() {
      abortAttempt();
      setStatus(status.phase === 'signed-out' ? status : { phase: 'stopped' });
    },
    reconnect() {
      if (startedAccount && WAITING_PHASES.includes(status.phase)) {
        beginAttempt(startedAccount);
      }
    },
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
