import type { Drawing } from '../../src/content/drawings/drawing';

export const MAXIMUM_DRAWING_BYTES = 12_000;

export function measureDrawingBytes(drawing: Drawing): number {
  return JSON.stringify(drawing).length;
}
