import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { SCOREBOARD } from '@/db/repositories/scoreboard';
import { MS_PER_SECOND } from '@/domain/countdown';
import { getClockEndTime, rebaseClock } from '@/domain/scoreboard';
import { useServices } from '@/hooks/app-context';
import { useOptimisticUpdate } from '@/hooks/use-database-query';
import { useScheduledNotification } from '@/hooks/use-scheduled-notification';
import { useClockValue } from '@/hooks/use-today';
import { addForegroundListener } from '@/services/app-events';
import { loadBeeps, playBeep } from '@/services/beeps';
import type { LocalNotification } from '@/services/notification-types';

import { useStoredScoreboard } from './use-scoreboard';

/** A timeout that fires later than this was suspended with the app, and stays silent. */
const MAX_BUZZER_DELAY_MS = 1500;

function createBuzzerNotification(timestamp: number): LocalNotification {
  return {
    id: 'end',
    channel: 'roundEnd',
    title: 'Time is up',
    body: 'The match clock reached 0:00.',
    route: '/scoreboard',
    trigger: { type: 'date', timestamp },
  };
}

function useBuzzer(endTime: number | null | undefined): void {
  const { getNow } = useServices();
  useEffect(() => {
    if (!endTime || endTime <= getNow()) {
      return;
    }
    loadBeeps();
    const timeout = setTimeout(() => {
      if (getNow() - endTime < MAX_BUZZER_DELAY_MS) {
        playBeep('roundEnd');
      }
    }, endTime - getNow());
    return () => clearTimeout(timeout);
  }, [endTime, getNow]);
}

/** Keeps the match clock from rewinding when the device's clock is set back. */
function useMonotonicMatchClock(isClockStarted: boolean): void {
  const { getNow } = useServices();
  const updateStored = useOptimisticUpdate(SCOREBOARD);
  const saveRebasedClock = useEffectEvent((previousNow: number, now: number) => {
    // After a failed write, the match options can still correct the clock.
    updateStored((stored) => stored && rebaseClock(stored, previousNow, now)).catch(
      () => undefined,
    );
  });

  useEffect(() => {
    if (!isClockStarted) {
      return;
    }
    let previousNow = getNow();
    function checkDeviceClock(): void {
      const now = getNow();
      if (now < previousNow) {
        saveRebasedClock(previousNow, now);
      }
      previousNow = now;
    }
    const interval = setInterval(checkDeviceClock, MS_PER_SECOND);
    const removeListener = addForegroundListener(checkDeviceClock);
    return () => {
      clearInterval(interval);
      removeListener();
    };
  }, [isClockStarted, getNow]);
}

/** Opens the scoreboard when the app starts on Home while the match clock is running. */
function useReturnToScoreboard(endTime: number | null | undefined): void {
  const { getNow } = useServices();
  const pathname = usePathname();
  const isLoaded = endTime !== undefined;
  const openRunningMatch = useEffectEvent(() => {
    if (pathname === '/' && endTime && endTime > getNow()) {
      router.navigate('/scoreboard');
    }
  });
  useEffect(() => openRunningMatch(), [isLoaded]);
}

/** Signals the end of the match clock, whichever screen is open and on a locked phone. */
export function ScoreboardTasks(): null {
  const scoreboard = useStoredScoreboard();
  const endTime = scoreboard && getClockEndTime(scoreboard);
  const hasExpired = useClockValue((now) => typeof endTime === 'number' && endTime <= now);
  useBuzzer(endTime);
  useScheduledNotification('scoreboard:', hasExpired ? null : endTime, createBuzzerNotification);
  useMonotonicMatchClock(Boolean(endTime));
  useReturnToScoreboard(endTime);
  return null;
}
