import { useQuery } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { useDatabase, useDraftStore } from '@/hooks/app-context';
import { useBackendLoader } from '@/hooks/use-account';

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

  useEffect(() => {
    const subscriptions = [
      addNetworkStateListener(({ isConnected }) => isConnected && void refetch()),
      AppState.addEventListener('change', (state) => state === 'active' && void refetch()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [refetch]);
  return null;
}

/** Looks up the codes that were scanned offline. With none queued it makes no request. */
export function CheckInTask(): ReactNode {
  const hasQueued = usePendingCheckIns().some(({ lookup }) => lookup.status === 'queued');
  return hasQueued && <QueuedLookup />;
}
