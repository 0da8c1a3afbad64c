import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { DisplayBanner } from '@/components/panel/display-banner';
import { formatCountdown, toWholeMinutes } from '@/domain/countdown';
import type { Timer } from '@/domain/timer';
import { formatPhaseTitle } from '@/domain/timer-signals';

import { getTimerRoute, useTimer, useTimerState } from './use-timer';

const STATUS_LABELS = {
  running: 'Timer running',
  paused: 'Timer paused',
  finished: 'Ready to log',
};

function ActiveTimerBanner({ timer }: { timer: Timer }): ReactNode {
  const state = useTimerState(timer, 'second');
  const phase = state.phases[state.phaseIndex];
  const title = phase ? formatPhaseTitle(phase, timer.plan.roundCount) : 'Timer done';
  const status = STATUS_LABELS[state.status];
  return (
    <DisplayBanner
      title={title}
      value={phase ? formatCountdown(state.remainingMs) : `${toWholeMinutes(state.elapsedMs)} min`}
      subtitle={status}
      accessibilityLabel={`${status}: ${title}`}
      onPress={() => router.navigate(getTimerRoute(state))}
    />
  );
}

/** Home's way back to the timer. It renders `children` when there is no timer. */
export function TimerBanner({ children }: PropsWithChildren): ReactNode {
  const timer = useTimer();
  return timer ? <ActiveTimerBanner timer={timer} /> : children;
}
