import { z } from 'zod';

import { beltSchema, idSchema, nameSchema, stripesSchema } from './fields';

export const MAX_TAP_COUNT = 50;

const tapCountSchema = z.int().min(0).max(MAX_TAP_COUNT);

export const partnerSchema = z.object({
  id: idSchema,
  name: nameSchema,
  belt: beltSchema,
  stripes: stripesSchema,
  scannedCode: z.string().max(1000).nullable(),
});
export type Partner = z.infer<typeof partnerSchema>;

export const roundSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  /** May refer to a deleted partner; the round's taps still count. */
  partnerId: idSchema,
  /** The partner's belt when the round was rolled. */
  partnerBelt: beltSchema,
  tapsGiven: tapCountSchema,
  tapsReceived: tapCountSchema,
  order: z.int().nonnegative(),
});
export type Round = z.infer<typeof roundSchema>;

/** What the user enters for one round. */
export const roundResultSchema = roundSchema.omit({ id: true, sessionId: true, order: true });
export type RoundResult = z.infer<typeof roundResultSchema>;

export type TapRecord = { roundCount: number; tapsGiven: number; tapsReceived: number };

export function sumTaps(rounds: readonly Pick<Round, 'tapsGiven' | 'tapsReceived'>[]): TapRecord {
  return {
    roundCount: rounds.length,
    tapsGiven: rounds.reduce((total, round) => total + round.tapsGiven, 0),
    tapsReceived: rounds.reduce((total, round) => total + round.tapsReceived, 0),
  };
}
