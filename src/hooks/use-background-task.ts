import { useEffect, useEffectEvent } from 'react';

import { addResumeListener } from '@/services/app-events';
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
    const unsubscribers = [
      database.subscribe(scheduleRun),
      subscribe?.(scheduleRun),
      addResumeListener(scheduleRetry),
    ];
    scheduleRun();
    return () => {
      stop();
      unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    };
  }, [database, subscribe]);
}
