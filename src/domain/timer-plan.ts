import { z } from 'zod';

import { createRange } from './collections';
import { MS_PER_MINUTE, MS_PER_SECOND } from './countdown';
import { nameSchema } from './records/fields';
import { MAX_DURATION_MIN } from './records/session';

export const MAX_ROUND_COUNT = 50;
export const MAX_TIMER_DURATION_MS = MAX_DURATION_MIN * MS_PER_MINUTE;

export type PhaseKind = 'warmUp' | 'technique' | 'round' | 'rest';

export type Phase = {
  kind: PhaseKind;
  /** The round in progress or, in a rest, the one just rolled. It is 0 before the first round. */
  roundNumber: number;
  durationMs: number;
};

const planFieldsSchema = z.object({
  warmUpMin: z.int().nonnegative(),
  techniqueMin: z.int().nonnegative(),
  roundCount: z.int().min(0).max(MAX_ROUND_COUNT),
  roundSeconds: z.int().positive(),
  restSeconds: z.int().nonnegative(),
});
export type TimerPlan = z.infer<typeof planFieldsSchema>;

/** No rest follows the last round, and a phase of length 0 is left out. */
export function listPhases(plan: TimerPlan): Phase[] {
  const roundPhases = createRange(1, plan.roundCount).flatMap((roundNumber): Phase[] => [
    { kind: 'round', roundNumber, durationMs: plan.roundSeconds * MS_PER_SECOND },
    { kind: 'rest', roundNumber, durationMs: plan.restSeconds * MS_PER_SECOND },
  ]);
  const phases: Phase[] = [
    { kind: 'warmUp', roundNumber: 0, durationMs: plan.warmUpMin * MS_PER_MINUTE },
    { kind: 'technique', roundNumber: 0, durationMs: plan.techniqueMin * MS_PER_MINUTE },
    ...roundPhases.slice(0, -1),
  ];
  return phases.filter(({ durationMs }) => durationMs > 0);
}

export function sumDurations(phases: readonly Phase[]): number {
  return phases.reduce((total, { durationMs }) => total + durationMs, 0);
}

/** Returns why `plan` cannot run, in the user's words, or null. */
export function getPlanError(plan: TimerPlan): string | null {
  const totalMs = sumDurations(listPhases(plan));
  if (totalMs === 0) {
    return 'Add a warm-up, technique time or a round.';
  }
  return totalMs > MAX_TIMER_DURATION_MS
    ? 'A timer runs for at most 8 hours. Use fewer or shorter rounds.'
    : null;
}

export const timerPlanSchema = planFieldsSchema.refine((plan) => getPlanError(plan) === null);

export function isSamePlan(left: TimerPlan, right: TimerPlan): boolean {
  return planFieldsSchema.keyof().options.every((field) => left[field] === right[field]);
}

export const timerPresetSchema = z.object({ name: nameSchema, plan: timerPlanSchema });
export type TimerPreset = z.infer<typeof timerPresetSchema>;

export const CLASS_PLAN: TimerPlan = {
  warmUpMin: 10,
  techniqueMin: 20,
  roundCount: 5,
  roundSeconds: 300,
  restSeconds: 60,
};

export const OPEN_MAT_PLAN: TimerPlan = {
  warmUpMin: 0,
  techniqueMin: 0,
  roundCount: 10,
  roundSeconds: 360,
  restSeconds: 60,
};

export const BUILT_IN_PRESETS: readonly TimerPreset[] = [
  { name: 'Class', plan: CLASS_PLAN },
  { name: 'Open mat', plan: OPEN_MAT_PLAN },
  {
    name: 'Competition',
    plan: { warmUpMin: 10, techniqueMin: 0, roundCount: 5, roundSeconds: 360, restSeconds: 180 },
  },
];
