import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type LocalDate, toLocalDate } from '@/domain/local-date';

import { useServices } from './app-context';

const CLOCK_POLL_INTERVAL_MS = 30_000;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns `select(now)`, and renders again when that primitive value changes. */
export function useClockValue<Value extends string | number | boolean>(
  select: (now: number) => Value,
): Value {
  const { getNow } = useServices();
  return useSyncExternalStore(subscribeToClock, () => select(getNow()));
}

export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}
