import { splitIntoChunks } from '@/domain/collections';
import type { RecordType } from '@/domain/records/record-types';
import type { BackendError, RemoteDocument } from '@/services/backend';

import { countPendingEntries } from './outbox';
import { moveLateRecords } from './profile-merge';
import { applyPulledDocuments, createPullQueries, pullChanges } from './pull';
import { pushChanges, SubscriptionLapsedError } from './push';
import type { SyncContext } from './sync-context';

/** A listener keeps every document that it reports in memory, so a larger upload runs without. */
const MAX_LIVE_UPLOAD_COUNT = 500;
/** Screens cannot read while a batch is applied. */
const MAX_BATCH_SIZE = 500;

type Notifier = { notify: () => void; waitForNotification: () => Promise<void> };

/** A notification that arrives while nobody waits ends the next wait at once. */
function createNotifier(): Notifier {
  let notify = (): void => undefined;
  const createNotification = (): Promise<void> => new Promise((resolve) => (notify = resolve));
  let notification = createNotification();
  return {
    notify: () => notify(),
    async waitForNotification() {
      await notification;
      notification = createNotification();
    },
  };
}

async function hasBulkUpload({ database }: SyncContext): Promise<boolean> {
  return (await database.read(countPendingEntries)) > MAX_LIVE_UPLOAD_COUNT;
}

/** Exchanges changes as they happen, until the signal aborts or a bulk upload is queued. */
async function exchangeChanges(context: SyncContext, isEntitled: () => boolean): Promise<void> {
  const { database, backend, signal, reportStatus } = context;
  const { notify, waitForNotification } = createNotifier();
  const batches: { type: RecordType; documents: RemoteDocument[] }[] = [];
  let listenerError: BackendError | null = null;

  const unsubscribers = (await createPullQueries(context)).map((query) =>
    backend.records.watchRecords(
      query,
      (documents) => {
        // Oldest first, because each batch moves the cursor.
        const sorted = [...documents].sort((first, second) => first.syncedAt - second.syncedAt);
        for (const batch of splitIntoChunks(sorted, MAX_BATCH_SIZE)) {
          batches.push({ type: query.type, documents: batch });
        }
        notify();
      },
      (error) => {
        listenerError = error;
        notify();
      },
    ),
  );
  unsubscribers.push(database.subscribe(notify));
  signal.addEventListener('abort', notify);

  try {
    while (!signal.aborted && !(await hasBulkUpload(context))) {
      if (listenerError) {
        throw listenerError;
      }
      if (!isEntitled()) {
        throw new SubscriptionLapsedError(`The entitlement of uid ${context.uid} has expired.`);
      }
      for (const { type, documents } of batches.splice(0)) {
        await applyPulledDocuments(context, type, documents);
      }
      await moveLateRecords(context);
      await pushChanges(context);
      reportStatus({ phase: 'idle' });
      await waitForNotification();
    }
  } finally {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    signal.removeEventListener('abort', notify);
  }
}

/** Keeps the log and the account equal until the signal aborts. Rejects on any failure. */
export async function syncContinuously(
  context: SyncContext,
  isEntitled: () => boolean,
): Promise<void> {
  while (!context.signal.aborted) {
    await pullChanges(context);
    if (await hasBulkUpload(context)) {
      await pushChanges(context);
    } else {
      await exchangeChanges(context, isEntitled);
    }
  }
}
