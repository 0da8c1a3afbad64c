import { useCallback, useSyncExternalStore } from 'react';

import { SCOREBOARD } from '@/db/repositories/scoreboard';
import type { Scoreboard } from '@/domain/scoreboard';
import { useServices } from '@/hooks/app-context';
import { useProfileOwnedValue } from '@/hooks/use-profile-owned-value';

const CLOCK_POLL_INTERVAL_MS = 50;

/** Returns undefined until the scoreboard is read, and null with none or one of a deleted profile. */
export function useStoredScoreboard(): Scoreboard | null | undefined {
  return useProfileOwnedValue(SCOREBOARD);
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
