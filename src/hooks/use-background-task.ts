import { addNetworkStateListener } from 'expo-network';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { createTaskScheduler } from '@/services/task-scheduler';

import { useDatabase } from './app-context';

/**
 * Runs an idempotent `task` after mounting, after each database write, and when the app or the
 * network returns. `subscribe` adds one more trigger, and must keep its identity.
 */
export function useBackgroundTask(
  task: () => Promise<void>,
  subscribe?: (listener: () => void) => () => void,
): void {
  const database = useDatabase();
  const runTask = useEffectEvent(task);

  useEffect(() => {
    const { scheduleRun, scheduleRetry, stop } = createTaskScheduler(() => runTask());
    const unsubscribeFromDatabase = database.subscribe(scheduleRun);
    const unsubscribe = subscribe?.(scheduleRun);
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && scheduleRetry()),
      addNetworkStateListener(({ isConnected }) => isConnected && scheduleRetry()),
    ];
    scheduleRun();
    return () => {
      stop();
      unsubscribeFromDatabase();
      unsubscribe?.();
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }, [database, subscribe]);
}
