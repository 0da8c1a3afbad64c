import { MS_PER_SECOND, SECONDS_PER_MINUTE } from './countdown';
import type { TimerState } from './timer';
import { type Phase, type PhaseKind, sumDurations } from './timer-plan';

const WARNING_MS = 10_000;
/** A longer gap between two states means that the app was suspended. */
const MAX_SIGNAL_DELAY_MS = 2500;
/** iOS keeps 64 pending notifications, and other features need some. */
const MAX_PHASE_CHANGE_COUNT = 50;

export const PHASE_LABELS: Record<PhaseKind, string> = {
  warmUp: 'Warm-up',
  technique: 'Technique',
  round: 'Roll',
  rest: 'Rest',
};

export type PhaseSignal = 'roundStart' | 'roundEnd';

/** Returns "45 s", "90 s", "5 min" or "2.5 min". */
export function formatPhaseLength(seconds: number): string {
  const isShort = seconds < 2 * SECONDS_PER_MINUTE && seconds !== SECONDS_PER_MINUTE;
  return isShort ? `${seconds} s` : `${seconds / SECONDS_PER_MINUTE} min`;
}

export function formatPhaseDuration({ durationMs }: Phase): string {
  return formatPhaseLength(Math.round(durationMs / MS_PER_SECOND));
}

/** Returns "Round 3 of 5" for a round, and the name of any other phase. */
export function formatPhaseTitle({ kind, roundNumber }: Phase, roundCount: number): string {
  return kind === 'round' ? `Round ${roundNumber} of ${roundCount}` : PHASE_LABELS[kind];
}

/** An undefined `phase` is the end of the timer. */
function getPhaseSignal(phase: Phase | undefined): PhaseSignal {
  return phase === undefined || phase.kind === 'rest' ? 'roundEnd' : 'roundStart';
}

/**
 * Returns the signal due between two observed states, or null. `previous` is null for the first
 * observation. A signal that was missed is never replayed.
 */
export function getTimerSignal(
  previous: TimerState | null,
  next: TimerState,
): PhaseSignal | 'warning' | null {
  if (next.elapsedMs - (previous?.elapsedMs ?? 0) > MAX_SIGNAL_DELAY_MS) {
    return null;
  }
  const phase = next.phases[next.phaseIndex];
  if (previous === null) {
    return next.status === 'running' ? 'roundStart' : null;
  }
  if (next.phaseIndex > previous.phaseIndex) {
    return getPhaseSignal(phase);
  }
  const hasReachedWarning = previous.remainingMs > WARNING_MS && next.remainingMs <= WARNING_MS;
  return phase?.kind === 'round' && hasReachedWarning ? 'warning' : null;
}

export type PhaseChange = {
  phaseIndex: number;
  /** The phase that begins, or undefined for the end of the timer. */
  phase: Phase | undefined;
  signal: PhaseSignal;
  delayMs: number;
};

/** Returns the next phase changes of a running timer, as many as can be scheduled at once. */
export function listPhaseChanges(state: TimerState): PhaseChange[] {
  const { status, phases, elapsedMs } = state;
  if (status !== 'running') {
    return [];
  }
  return phases
    .map((_, endingIndex) => {
      const phaseIndex = endingIndex + 1;
      const phase = phases[phaseIndex];
      const delayMs = sumDurations(phases.slice(0, phaseIndex)) - elapsedMs;
      return { phaseIndex, phase, signal: getPhaseSignal(phase), delayMs };
    })
    .slice(state.phaseIndex, state.phaseIndex + MAX_PHASE_CHANGE_COUNT);
}
