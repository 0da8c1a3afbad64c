import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { getClockEndTime } from '@/domain/scoreboard';
import { useServices } from '@/hooks/app-context';
import { usePermission } from '@/hooks/use-permission';
import { loadBeeps, playBeep } from '@/services/beeps';
import type { LocalNotification } from '@/services/notification-types';
import { NOTIFICATION_PERMISSION, replaceNotifications } from '@/services/notifications';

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

function useBuzzerNotification(endTime: number | null | undefined): void {
  const { getNow } = useServices();
  const isGranted = usePermission(NOTIFICATION_PERMISSION).state === 'granted';
  useEffect(() => {
    if (isGranted && endTime !== undefined) {
      const isPending = endTime !== null && endTime > getNow();
      void replaceNotifications(
        'scoreboard:',
        isPending ? [createBuzzerNotification(endTime)] : [],
      );
    }
  }, [isGranted, endTime, getNow]);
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
  useBuzzer(endTime);
  useBuzzerNotification(endTime);
  useReturnToScoreboard(endTime);
  return null;
}
