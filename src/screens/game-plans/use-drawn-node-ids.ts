import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getNodeRectangle, NODE_HEIGHT } from '@/domain/game-plan/geometry';
import type { GamePlanNode } from '@/domain/records/game-plan';
import { doRectanglesOverlap, toContentPoint } from '@/domain/viewport';
import type { PanZoomControls } from '@/hooks/use-pan-zoom';

/** Below this scale a drawing is too small to recognise, and a larger label serves better. */
const MIN_DRAWING_SCALE = 0.4;
const PRELOAD_MARGIN = NODE_HEIGHT;

/** Returns the nodes in or near the viewport, so a large plan mounts only a screenful of drawings. */
export function useDrawnNodeIds(
  nodes: readonly GamePlanNode[],
  { camera, viewport }: PanZoomControls,
): ReadonlySet<string> {
  // The ids are joined so that the reaction can compare them by value.
  const [joinedIds, setJoinedIds] = useState('');
  useAnimatedReaction(
    () => {
      const { scale } = camera.get();
      if (scale < MIN_DRAWING_SCALE || viewport.width === 0) {
        return '';
      }
      const { x, y } = toContentPoint(camera.get(), { x: 0, y: 0 });
      const area = {
        x: x - PRELOAD_MARGIN,
        y: y - PRELOAD_MARGIN,
        width: viewport.width / scale + 2 * PRELOAD_MARGIN,
        height: viewport.height / scale + 2 * PRELOAD_MARGIN,
      };
      return nodes
        .filter((node) => doRectanglesOverlap(getNodeRectangle(node), area))
        .map(({ id }) => id)
        .join();
    },
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setJoinedIds, current);
      }
    },
  );
  return new Set(joinedIds.split(','));
}
