import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';

import { updateTimer } from '@/db/repositories/timer';
import type { Timer, TimerState } from '@/domain/timer';
import { getTimerSignal } from '@/domain/timer-signals';
import { useDatabase, useServices } from '@/hooks/app-context';
import { addForegroundListener } from '@/services/app-events';
import { loadBeeps, playBeep } from '@/services/beeps';
import { dismissNotifications, replaceNotifications } from '@/services/notifications';

import { createTimerNotifications, TIMER_NOTIFICATION_PREFIX } from './timer-notifications';
import { getTimerRoute, subscribeToTicks, useTimer, useTimerState } from './use-timer';

/** The timer keeps working without its notifications and between two saves of its clock. */
function ignoreFailure(): void {}

function useBeeps(timer: Timer): void {
  const { getNow } = useServices();
  const previousState = useRef<TimerState | null>(null);
  useEffect(() => {
    loadBeeps();
    return subscribeToTicks(timer, getNow, (state) => {
      const signal = getTimerSignal(previousState.current, state);
      previousState.current = state;
      if (signal) {
        playBeep(signal);
      }
    });
  }, [timer, getNow]);
}

/** Saves the highest time reached, so that setting the device's clock back cannot rewind it. */
function useSavedClock(timer: Timer): void {
  const { getNow } = useServices();
  const database = useDatabase();
  useEffect(
    () =>
      subscribeToTicks(timer, getNow, (_, { clock }) => {
        // Screens derive the time themselves, and need to read only a changed offset.
        const isSilent = clock.offsetMs === timer.clock.offsetMs;
        const keepLaterClock = (stored: Timer): Timer =>
          clock.time >= stored.clock.time ? { ...stored, clock } : stored;
        database
          .write((transaction) => updateTimer(transaction, keepLaterClock), { isSilent })
          .catch(ignoreFailure);
      }),
    [timer, getNow, database],
  );
}

/** Schedules the coming phase changes again after each event, phase and return to the app. */
function useNotificationSchedule(timer: Timer, { phaseIndex }: TimerState): void {
  const { getNow } = useServices();
  const scheduleNotifications = useEffectEvent(() => {
    const notifications = createTimerNotifications(timer, getNow());
    replaceNotifications(TIMER_NOTIFICATION_PREFIX, notifications).catch(ignoreFailure);
    dismissNotifications(TIMER_NOTIFICATION_PREFIX).catch(ignoreFailure);
  });

  useEffect(() => {
    scheduleNotifications();
    return addForegroundListener(() => scheduleNotifications());
  }, [timer.events.length, timer.clock.offsetMs, phaseIndex]);
}

/** Opens the timer from Home after a relaunch and when it finishes. Other screens stay open. */
function useReturnToTimer(state: TimerState): void {
  const pathname = usePathname();
  const route = getTimerRoute(state);
  const isOnHome = useEffectEvent(() => pathname === '/');
  useEffect(() => {
    if (isOnHome()) {
      router.navigate(route);
    }
  }, [route]);
}

function ActiveTimerTasks({ timer }: { timer: Timer }): null {
  const state = useTimerState(timer, 'phase');
  useBeeps(timer);
  useSavedClock(timer);
  useNotificationSchedule(timer, state);
  useReturnToTimer(state);
  return null;
}

/** Signals the timer's phase changes, whichever screen is open. */
export function TimerTasks(): ReactNode {
  const timer = useTimer();
  const hasNoTimer = timer === null;
  useEffect(() => {
    if (hasNoTimer) {
      replaceNotifications(TIMER_NOTIFICATION_PREFIX, []).catch(ignoreFailure);
    }
  }, [hasNoTimer]);
  return timer && <ActiveTimerTasks key={timer.sessionId} timer={timer} />;
}
