import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useSnackbar } from '@/components/snackbar';
import { setLocalValue } from '@/db/local-values';
import { TIMER } from '@/db/repositories/timer';
import { MS_PER_SECOND } from '@/domain/countdown';
import { advanceTimer, getTimerState, type Timer, type TimerState } from '@/domain/timer';
import { useServices } from '@/hooks/app-context';
import { useProfileOwnedValue } from '@/hooks/use-profile-owned-value';
import { useWrite } from '@/hooks/use-write';

/** Returns undefined until it is read, and null with no timer or one of a deleted profile. */
export function useTimer(): Timer | null | undefined {
  return useProfileOwnedValue(TIMER);
}

export function getTimerRoute({ status }: TimerState): '/timer/log' | '/timer/running' {
  return status === 'finished' ? '/timer/log' : '/timer/running';
}

/**
 * Calls `onTick` now, on each second of a running countdown, and when the app's state changes.
 * Returns the unsubscribe function.
 */
export function subscribeToTicks(
  timer: Timer,
  getNow: () => number,
  onTick: (state: TimerState, advancedTimer: Timer) => void,
): () => void {
  let advancedTimer = timer;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function handleTick(): void {
    clearTimeout(timeout);
    const now = getNow();
    advancedTimer = advanceTimer(advancedTimer, now);
    const state = getTimerState(advancedTimer, now);
    if (state.status === 'running') {
      timeout = setTimeout(handleTick, state.remainingMs % MS_PER_SECOND || MS_PER_SECOND);
    }
    onTick(state, advancedTimer);
  }

  handleTick();
  const subscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

function isSamePhase(left: TimerState, right: TimerState): boolean {
  return (
    left.status === right.status &&
    left.phaseIndex === right.phaseIndex &&
    left.totalMs === right.totalMs
  );
}

/**
 * Returns the state of `timer`, and renders again on each second or only on each phase. With
 * `phase`, `remainingMs` and `elapsedMs` are stale until the timer finishes.
 */
export function useTimerState(timer: Timer, resolution: 'second' | 'phase'): TimerState {
  const { getNow } = useServices();
  const [state, setState] = useState(() => getTimerState(timer, getNow()));
  useEffect(
    () =>
      subscribeToTicks(timer, getNow, (next) =>
        setState((current) =>
          resolution === 'phase' && isSamePhase(current, next) ? current : next,
        ),
      ),
    [timer, getNow, resolution],
  );
  return state;
}

/** Returns a function that removes `timer` without logging it, and offers Undo. */
export function useDiscardTimer(): (timer: Timer) => Promise<boolean> {
  const write = useWrite();
  const showSnackbar = useSnackbar();
  const storeTimer = (timer: Timer | null): Promise<boolean> =>
    write((transaction) => setLocalValue(transaction, TIMER, timer));

  return async (timer) => {
    const isDiscarded = await storeTimer(null);
    if (isDiscarded) {
      showSnackbar({
        message: 'Timer discarded',
        action: { label: 'Undo', onPress: () => void storeTimer(timer) },
      });
    }
    return isDiscarded;
  };
}
