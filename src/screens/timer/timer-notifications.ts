import { toWholeMinutes } from '@/domain/countdown';
import { formatCount } from '@/domain/format';
import { getTimerState, type Timer } from '@/domain/timer';
import { formatPhaseDuration, formatPhaseTitle, listPhaseChanges } from '@/domain/timer-signals';
import type { LocalNotification } from '@/services/notification-types';

export const TIMER_NOTIFICATION_PREFIX = 'timer:';

/** Returns one notification for each coming phase change, and none unless `timer` is running. */
export function createTimerNotifications(timer: Timer, now: number): LocalNotification[] {
  const state = getTimerState(timer, now);
  const totalMinutes = formatCount(toWholeMinutes(state.totalMs), 'minute');
  return listPhaseChanges(state).map(({ phaseIndex, phase, signal, delayMs }) => ({
    id: String(phaseIndex),
    channel: signal,
    title: phase ? formatPhaseTitle(phase, timer.plan.roundCount) : 'Timer finished',
    body: phase ? formatPhaseDuration(phase) : `${totalMinutes}, ready to log`,
    // This route leads on to Log session once the timer has finished.
    route: '/timer/running',
    trigger: { type: 'date', timestamp: now + delayMs },
  }));
}
