import { createHash } from 'node:crypto';

import type { Pose } from './pose/pose';

/** Increment when a change to the solver, body or renderer alters the output. */
export const RENDERER_VERSION = 1;

/** Sorts keys and rounds numbers, so that field order and floating-point noise do not matter. */
function canonicalizeValue(_key: string, value: unknown): unknown {
  if (typeof value === 'number') return Math.round(value * 1e4) / 1e4;
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

export function hashPose(pose: Pose): string {
  const json = JSON.stringify({ version: RENDERER_VERSION, pose }, canonicalizeValue);
  return createHash('sha256').update(json).digest('hex').slice(0, 16);
}
