import { z } from 'zod';

import { MS_PER_MINUTE } from './countdown';
import { toLocalDate, toStartMinute } from './local-date';
import { idSchema, localDateSchema, timestampSchema } from './records/fields';
import { type RoundResult, roundResultSchema } from './records/round';
import {
  listPhases,
  MAX_TIMER_DURATION_MS,
  type Phase,
  sumDurations,
  type TimerPlan,
  timerPlanSchema,
} from './timer-plan';

/** The device's clock, made monotonic: `time` is the highest `now + offsetMs` observed. */
const timerClockSchema = z.object({ time: timestampSchema, offsetMs: z.int().nonnegative() });
export type TimerClock = z.infer<typeof timerClockSchema>;

const timerEventSchema = z.object({
  type: z.enum(['pause', 'resume', 'skip', 'addMinute', 'end']),
  /** On the timer's clock. */
  time: timestampSchema,
});
export type TimerEventType = z.infer<typeof timerEventSchema>['type'];

export const timerSchema = z.object({
  /** The id of the session that the timer becomes, so that it can be logged only once. */
  sessionId: idSchema,
  profileId: idSchema,
  plan: timerPlanSchema,
  startedAt: timestampSchema,
  /** The wall-clock start, which a later change of time zone must not move. */
  date: localDateSchema,
  startMinute: z.int().nonnegative(),
  clock: timerClockSchema,
  events: z.array(timerEventSchema),
  /** In ascending `roundNumber`. */
  rounds: z.array(z.object({ roundNumber: z.int().positive(), result: roundResultSchema })),
});
export type Timer = z.infer<typeof timerSchema>;

export type TimerState = {
  status: 'running' | 'paused' | 'finished';
  /** The plan's phases, with the lengths that skips and added minutes gave them. */
  phases: Phase[];
  /** Equals `phases.length` once the timer has finished. */
  phaseIndex: number;
  /** What is left of the current phase. */
  remainingMs: number;
  /** Running time, without pauses. */
  elapsedMs: number;
  totalMs: number;
};

export function createTimer(
  options: Pick<Timer, 'sessionId' | 'profileId'> & { plan: TimerPlan },
  now: number,
): Timer {
  return {
    ...options,
    startedAt: now,
    date: toLocalDate(now),
    startMinute: toStartMinute(now),
    clock: { time: now, offsetMs: 0 },
    events: [],
    rounds: [],
  };
}

/** When `now` has gone backwards the offset absorbs the step, so the timer carries on. */
export function advanceClock({ time, offsetMs }: TimerClock, now: number): TimerClock {
  const nextOffsetMs = Math.max(offsetMs, time - now);
  return { time: now + nextOffsetMs, offsetMs: nextOffsetMs };
}

function createState(phases: Phase[], elapsedMs: number, isPaused: boolean): TimerState {
  const totalMs = sumDurations(phases);
  let phaseEndMs = 0;
  for (const [phaseIndex, phase] of phases.entries()) {
    phaseEndMs += phase.durationMs;
    if (elapsedMs < phaseEndMs) {
      const status = isPaused ? 'paused' : 'running';
      return {
        status,
        phases,
        phaseIndex,
        remainingMs: phaseEndMs - elapsedMs,
        elapsedMs,
        totalMs,
      };
    }
  }
  const phaseIndex = phases.length;
  return { status: 'finished', phases, phaseIndex, remainingMs: 0, elapsedMs: totalMs, totalMs };
}

function advanceState(state: TimerState, durationMs: number): TimerState {
  return state.status === 'running'
    ? createState(state.phases, state.elapsedMs + durationMs, false)
    : state;
}

export function canAddMinute({ totalMs }: TimerState): boolean {
  return totalMs + MS_PER_MINUTE <= MAX_TIMER_DURATION_MS;
}

function resizeCurrentPhase({ phases, phaseIndex }: TimerState, changeMs: number): Phase[] {
  return phases.map((phase, index) =>
    index === phaseIndex ? { ...phase, durationMs: phase.durationMs + changeMs } : phase,
  );
}

function applyEvent(state: TimerState, type: TimerEventType): TimerState {
  if (state.status === 'finished') {
    return state;
  }
  const { phaseIndex, remainingMs, elapsedMs } = state;
  const isPaused = state.status === 'paused';
  switch (type) {
    case 'pause':
      return { ...state, status: 'paused' };
    case 'resume':
      return { ...state, status: 'running' };
    case 'skip':
      return createState(resizeCurrentPhase(state, -remainingMs), elapsedMs, isPaused);
    case 'addMinute':
      return canAddMinute(state)
        ? createState(resizeCurrentPhase(state, MS_PER_MINUTE), elapsedMs, isPaused)
        : state;
    case 'end': {
      const phases = resizeCurrentPhase(state, -remainingMs).slice(0, phaseIndex + 1);
      return createState(phases, elapsedMs, isPaused);
    }
  }
}

/** Replays the timer's events up to `now`, the device's time. */
export function getTimerState(timer: Timer, now: number): TimerState {
  let state = createState(listPhases(timer.plan), 0, false);
  let previousTime = timer.startedAt;
  for (const { type, time } of timer.events) {
    state = applyEvent(advanceState(state, time - previousTime), type);
    previousTime = time;
  }
  return advanceState(state, advanceClock(timer.clock, now).time - previousTime);
}

export function advanceTimer(timer: Timer, now: number): Timer {
  return { ...timer, clock: advanceClock(timer.clock, now) };
}

export function appendTimerEvent(timer: Timer, type: TimerEventType, now: number): Timer {
  const clock = advanceClock(timer.clock, now);
  return { ...timer, clock, events: [...timer.events, { type, time: clock.time }] };
}

/** Takes back the last event, as if it had not happened. */
export function removeLastEvent(timer: Timer): Timer {
  return { ...timer, events: timer.events.slice(0, -1) };
}

/** Returns the round in progress or last rolled, and 0 before the first. */
export function getRoundNumber({ phases, phaseIndex }: TimerState): number {
  return (phases[phaseIndex] ?? phases.at(-1))?.roundNumber ?? 0;
}

export function getRoundResult(timer: Timer, roundNumber: number): RoundResult | undefined {
  return timer.rounds.find((round) => round.roundNumber === roundNumber)?.result;
}

/** Records or replaces the result of a round. A null `result` removes it. */
export function setRoundResult(
  timer: Timer,
  roundNumber: number,
  result: RoundResult | null,
): Timer {
  const otherRounds = timer.rounds.filter((round) => round.roundNumber !== roundNumber);
  const rounds = result ? [...otherRounds, { roundNumber, result }] : otherRounds;
  return { ...timer, rounds: rounds.sort((left, right) => left.roundNumber - right.roundNumber) };
}
