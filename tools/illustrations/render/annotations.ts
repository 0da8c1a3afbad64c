import { ANNOTATION_COLOR, OUTLINE_COLOR } from './palette';
import { projectPoint, type View } from './view';
import type { DrawingPath } from '../../../src/content/drawings/drawing';
import type { Point2 } from '../math/vector';
import type { Target } from '../pose/pose';
import { resolveTarget } from '../solver/skeleton';
import type { Scene } from '../solver/solve-pose';

const DEFAULT_HIGHLIGHT_RADIUS = 11;
/** Drawing units; widths are measured from the centre line. */
const ARROW = { headLength: 52, headWidth: 33, neckWidth: 13, middleWidth: 10, tailWidth: 5 };

function formatPoints(...points: Point2[]): string {
  return points.flat().map(Math.round).join(' ');
}

function createRingPath([x, y]: Point2, radius: number): DrawingPath {
  const r = Math.round(radius);
  return {
    d: `M${formatPoints([x - r, y])}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`,
    fill: 'none',
    stroke: ANNOTATION_COLOR,
    strokeWidth: 8,
  };
}

/** A tapered arrow along a quadratic curve. It bends on screen: a 3D curve can project to a cusp. */
function createArrowPath(from: Point2, to: Point2, bend: number): DrawingPath {
  const controlX = (from[0] + to[0]) / 2 + (to[1] - from[1]) * bend;
  const controlY = (from[1] + to[1]) / 2 - (to[0] - from[0]) * bend;

  /** The point at curve parameter `t`, moved `offset` along the normal. */
  function getPoint(t: number, offset: number): Point2 {
    const s = 1 - t;
    const tangentX = s * (controlX - from[0]) + t * (to[0] - controlX);
    const tangentY = s * (controlY - from[1]) + t * (to[1] - controlY);
    const factor = offset / (Math.hypot(tangentX, tangentY) || 1);
    return [
      s * s * from[0] + 2 * s * t * controlX + t * t * to[0] - tangentY * factor,
      s * s * from[1] + 2 * s * t * controlY + t * t * to[1] + tangentX * factor,
    ];
  }

  const speedAtTip = 2 * Math.hypot(to[0] - controlX, to[1] - controlY);
  const neck = Math.max(0.1, 1 - ARROW.headLength / speedAtTip);

  function getShaftEdge(side: number): [tail: Point2, control: Point2, neck: Point2] {
    const start = getPoint(0, side * ARROW.tailWidth);
    const middle = getPoint(neck / 2, side * ARROW.middleWidth);
    const end = getPoint(neck, side * ARROW.neckWidth);
    const control: Point2 = [
      2 * middle[0] - (start[0] + end[0]) / 2,
      2 * middle[1] - (start[1] + end[1]) / 2,
    ];
    return [start, control, end];
  }

  const [rightTail, rightControl, rightNeck] = getShaftEdge(1);
  const [leftTail, leftControl, leftNeck] = getShaftEdge(-1);
  const head = formatPoints(
    getPoint(neck, ARROW.headWidth),
    to,
    getPoint(neck, -ARROW.headWidth),
    leftNeck,
  );
  return {
    d: `M${formatPoints(rightTail)}Q${formatPoints(rightControl, rightNeck)}L${head}Q${formatPoints(leftControl, leftTail)}z`,
    fill: ANNOTATION_COLOR,
    stroke: OUTLINE_COLOR,
    strokeWidth: 5,
  };
}

export function createAnnotationPaths(
  { pose, skeletons }: Scene,
  view: View,
  resolution: number,
): DrawingPath[] {
  function projectTarget(target: Target): Point2 {
    const [x, y] = projectPoint(view, resolveTarget(target, skeletons));
    return [x / resolution, y / resolution];
  }
  const { highlights = [], arrows = [] } = pose;
  return [
    ...highlights.map(({ target, radius = DEFAULT_HIGHLIGHT_RADIUS }) =>
      createRingPath(projectTarget(target), (radius * view.pixelsPerCentimetre) / resolution),
    ),
    ...arrows.map(({ from, to, bend = 0 }) =>
      createArrowPath(projectTarget(from), projectTarget(to), bend),
    ),
  ];
}
