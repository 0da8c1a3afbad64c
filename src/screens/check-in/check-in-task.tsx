import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { useDatabase, useDraftStore } from '@/hooks/app-context';
import { useBackendLoader } from '@/hooks/use-account';
import { addResumeListener } from '@/services/app-events';

import { lookUpQueuedCheckIns } from './check-in-queue';
import { isBeingEdited, LOOKUP_QUERY_KEY, usePendingCheckIns } from './use-pending-check-ins';

const RETRY_INTERVAL_MS = 60_000;

function QueuedLookup(): ReactNode {
  const stores = { database: useDatabase(), drafts: useDraftStore() };
  const getBackend = useBackendLoader();
  const { refetch } = useQuery({
    queryKey: LOOKUP_QUERY_KEY,
    async queryFn() {
      const { getClass } = (await getBackend()).classes;
      await lookUpQueuedCheckIns(stores, { getClass, isBeingEdited });
      return null;
    },
    networkMode: 'always',
    refetchInterval: RETRY_INTERVAL_MS,
  });

  useEffect(() => addResumeListener(() => void refetch()), [refetch]);
  return null;
}

/** Looks up the codes that were scanned offline. With none queued it makes no request. */
export function CheckInTask(): ReactNode {
  const hasQueued = usePendingCheckIns().some(({ lookup }) => lookup.status === 'queued');
  return hasQueued && <QueuedLookup />;
}
