import type { NodeContent } from '@/domain/game-plan/graph';
import { type DrawingSource, hasDrawings } from '@/screens/techniques/use-drawings';

/** Returns where the drawing of a step comes from, or null when it has none. */
export function getDrawingSource({ techniqueKey, position }: NodeContent): DrawingSource | null {
  const source: DrawingSource = position
    ? { type: 'term', key: position.key }
    : { type: 'technique', key: techniqueKey ?? '' };
  return hasDrawings(source) ? source : null;
}
