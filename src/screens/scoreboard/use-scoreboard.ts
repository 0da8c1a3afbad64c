import { useCallback, useSyncExternalStore } from 'react';

import { getScoreboard } from '@/db/repositories/scoreboard';
import type { Scoreboard } from '@/domain/scoreboard';
import { useServices } from '@/hooks/app-context';
import { useDatabaseQuery } from '@/hooks/use-database-query';

const CLOCK_POLL_INTERVAL_MS = 50;

/** Returns undefined until the scoreboard is read, and null when none is stored. */
export function useStoredScoreboard(): Scoreboard | null | undefined {
  return useDatabaseQuery(['scoreboard'], getScoreboard);
}

/** Returns `select(scoreboard, now)`, and renders again when the running clock changes it. */
export function useMatchClock<Value extends string | number>(
  scoreboard: Scoreboard,
  select: (scoreboard: Scoreboard, now: number) => Value,
): Value {
  const { getNow } = useServices();
  const isRunning = scoreboard.runningSince !== null;
  const subscribe = useCallback(
    (onTick: () => void) => {
      const interval = isRunning ? setInterval(onTick, CLOCK_POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribe, () => select(scoreboard, getNow()));
}
