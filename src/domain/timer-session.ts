import { toWholeMinutes } from './countdown';
import type { Session } from './records/session';
import { createSessionFormValues, type SessionFormValues } from './session-form';
import { getRoundNumber, getRoundResult, getTimerState, type Timer } from './timer';
import { isSamePlan, OPEN_MAT_PLAN } from './timer-plan';

/** Prefills Log session from `timer`. `template` supplies what a timer cannot know. */
export function createTimerSessionValues(
  timer: Timer,
  now: number,
  template: Session | null,
): SessionFormValues {
  const { sessionId, profileId, plan, rounds } = timer;
  const state = getTimerState(timer, now);
  const defaults = createSessionFormValues({ id: sessionId, profileId, now, template });
  const formatWithoutTechnique = isSamePlan(plan, OPEN_MAT_PLAN) ? 'openmat' : defaults.format;
  return {
    ...defaults,
    source: 'timer',
    date: timer.date,
    startMinute: timer.startMinute,
    durationMin: toWholeMinutes(state.elapsedMs),
    format: plan.techniqueMin > 0 ? 'class' : formatWithoutTechnique,
    pendingRounds: rounds.map(({ result }) => result),
    // The last round has no rest in which to record it.
    shouldAddRounds: rounds.length > 0 && !getRoundResult(timer, getRoundNumber(state)),
  };
}
