import { z } from 'zod';

import { createTimer, type Timer, timerSchema } from '@/domain/timer';
import {
  isSamePlan,
  type TimerPlan,
  timerPlanSchema,
  type TimerPreset,
  timerPresetSchema,
} from '@/domain/timer-plan';

import type { Transaction } from '../database';
import { defineLocalValue, getLocalValue, setLocalValue } from '../local-values';

/** The device's one timer. It is stored from Start until its session is saved or discarded. */
export const TIMER = defineLocalValue('timer', timerSchema);
export const LAST_TIMER_PLAN = defineLocalValue('lastTimerPlan', timerPlanSchema);
export const TIMER_PRESETS = defineLocalValue('timerPresets', z.array(timerPresetSchema));

export async function startTimer(
  transaction: Transaction,
  profileId: string,
  plan: TimerPlan,
): Promise<void> {
  const sessionId = transaction.createId();
  const timer = createTimer({ sessionId, profileId, plan }, transaction.now);
  await setLocalValue(transaction, TIMER, timer);
  await setLocalValue(transaction, LAST_TIMER_PLAN, plan);
}

/** Replaces the stored timer with `update(timer)`. Does nothing when there is none. */
export async function updateTimer(
  transaction: Transaction,
  update: (timer: Timer) => Timer,
): Promise<void> {
  const timer = await getLocalValue(transaction, TIMER);
  if (timer) {
    await setLocalValue(transaction, TIMER, update(timer));
  }
}

/** Adds `preset`, replacing any that has its name or its plan. */
export async function saveTimerPreset(
  transaction: Transaction,
  preset: TimerPreset,
): Promise<void> {
  const presets = (await getLocalValue(transaction, TIMER_PRESETS)) ?? [];
  const otherPresets = presets.filter(
    ({ name, plan }) => name !== preset.name && !isSamePlan(plan, preset.plan),
  );
  await setLocalValue(transaction, TIMER_PRESETS, [...otherPresets, preset]);
}

export async function deleteTimerPreset(transaction: Transaction, name: string): Promise<void> {
  const presets = (await getLocalValue(transaction, TIMER_PRESETS)) ?? [];
  const otherPresets = presets.filter((preset) => preset.name !== name);
  await setLocalValue(transaction, TIMER_PRESETS, otherPresets);
}
