// Where a flowchart's nodes and arrows are. The worklets also run on the UI thread.
import type { GamePlanEdge, GamePlanNode } from '../records/game-plan';
import { type Camera, type Point, type Rectangle, toViewportPoint } from '../viewport';

export const NODE_WIDTH = 116;
export const NODE_HEIGHT = 124;
export const COLUMN_GAP = 16;
export const ROW_GAP = 76;

/** How far an arrow that points upwards swings out beside its nodes. */
const LOOP_OFFSET = 56;
const VERTICAL_MARGIN = 20;
/** Leaves room for an arrow that points upwards. */
const HORIZONTAL_MARGIN = 44;
/** The largest plan whose labels can be read when it is fitted to a phone. */
const MAX_READABLE_SIZE = { width: 760, height: 1000 };
const ARROWHEAD_LENGTH = 9;
const ARROWHEAD_HALF_WIDTH = 5.5;
/** Nearer the target, the labels of arrows that share a source are further apart. */
const LABEL_CURVE_FRACTION = 0.66;

/** The top-left corner of each node, by node id. */
export type NodeOrigins = Record<string, Point>;

/** A cubic Bézier curve. */
export type Curve = [start: Point, startControl: Point, endControl: Point, end: Point];

export function getNodeOrigins(nodes: readonly GamePlanNode[]): NodeOrigins {
  return Object.fromEntries(nodes.map(({ id, x, y }) => [id, { x, y }]));
}

export function getNodeRectangle({ x, y }: Point): Rectangle {
  'worklet';
  return { x, y, width: NODE_WIDTH, height: NODE_HEIGHT };
}

/** Returns the rectangle around `nodes`, with a margin. */
export function getGraphBounds(nodes: readonly Point[]): Rectangle {
  const origins = nodes.length > 0 ? nodes : [{ x: 0, y: 0 }];
  const left = Math.min(...origins.map(({ x }) => x)) - HORIZONTAL_MARGIN;
  const top = Math.min(...origins.map(({ y }) => y)) - VERTICAL_MARGIN;
  const right = Math.max(...origins.map(({ x }) => x)) + NODE_WIDTH + HORIZONTAL_MARGIN;
  const bottom = Math.max(...origins.map(({ y }) => y)) + NODE_HEIGHT + VERTICAL_MARGIN;
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns all of a small plan. A large one would be unreadable, so it opens at its first node. */
export function getInitialBounds(nodes: readonly Point[]): Rectangle {
  const bounds = getGraphBounds(nodes);
  const [first] = nodes;
  if (
    !first ||
    (bounds.width <= MAX_READABLE_SIZE.width && bounds.height <= MAX_READABLE_SIZE.height)
  ) {
    return bounds;
  }
  const columnPitch = NODE_WIDTH + COLUMN_GAP;
  return getGraphBounds([
    { x: first.x - columnPitch, y: first.y },
    { x: first.x + columnPitch, y: first.y + 2 * (NODE_HEIGHT + ROW_GAP) },
  ]);
}

/** Returns the id of the topmost node at `point`, or null. Later nodes are drawn on top. */
export function findNodeAt(nodes: readonly GamePlanNode[], point: Point): string | null {
  'worklet';
  const hits = nodes.filter(
    ({ x, y }) =>
      point.x >= x && point.x <= x + NODE_WIDTH && point.y >= y && point.y <= y + NODE_HEIGHT,
  );
  return hits[hits.length - 1]?.id ?? null;
}

function createDownwardCurve(from: Point, to: Point): Curve {
  'worklet';
  const start = { x: from.x + NODE_WIDTH / 2, y: from.y + NODE_HEIGHT };
  const end = { x: to.x + NODE_WIDTH / 2, y: to.y - ARROWHEAD_LENGTH };
  const middleY = (start.y + end.y) / 2;
  return [start, { x: start.x, y: middleY }, { x: end.x, y: middleY }, end];
}

/** The two directions run at different heights, so a pair of opposite arrows stays apart. */
function createSidewaysCurve(from: Point, to: Point): Curve {
  'worklet';
  const isRightward = to.x > from.x;
  const offsetY = NODE_HEIGHT * (isRightward ? 0.35 : 0.65);
  const start = { x: isRightward ? from.x + NODE_WIDTH : from.x, y: from.y + offsetY };
  const end = {
    x: isRightward ? to.x - ARROWHEAD_LENGTH : to.x + NODE_WIDTH + ARROWHEAD_LENGTH,
    y: to.y + offsetY,
  };
  const middleX = (start.x + end.x) / 2;
  return [start, { x: middleX, y: start.y }, { x: middleX, y: end.y }, end];
}

/** Leaves on the side that faces away from the target, to pass outside the nodes in between. */
function createUpwardCurve(from: Point, to: Point): Curve {
  'worklet';
  const isOnRight = from.x > to.x;
  const start = { x: isOnRight ? from.x + NODE_WIDTH : from.x, y: from.y + NODE_HEIGHT / 2 };
  const end = {
    x: isOnRight ? to.x + NODE_WIDTH + ARROWHEAD_LENGTH : to.x - ARROWHEAD_LENGTH,
    y: to.y + NODE_HEIGHT / 2,
  };
  const outerX = start.x + (isOnRight ? LOOP_OFFSET : -LOOP_OFFSET);
  return [start, { x: outerX, y: start.y }, { x: outerX, y: end.y }, end];
}

/** Returns the curve up to the base of the arrowhead, or null when a node is missing. */
export function getEdgeCurve(origins: NodeOrigins, edge: GamePlanEdge): Curve | null {
  'worklet';
  const from = origins[edge.from];
  const to = origins[edge.to];
  if (!from || !to) {
    return null;
  }
  if (to.y > from.y + NODE_HEIGHT + ARROWHEAD_LENGTH) {
    return createDownwardCurve(from, to);
  }
  const isBeside = to.y > from.y - NODE_HEIGHT && Math.abs(to.x - from.x) > NODE_WIDTH;
  return isBeside ? createSidewaysCurve(from, to) : createUpwardCurve(from, to);
}

export function getLabelPoint(origins: NodeOrigins, edge: GamePlanEdge): Point | null {
  'worklet';
  const curve = getEdgeCurve(origins, edge);
  if (!curve) {
    return null;
  }
  const [start, startControl, endControl, end] = curve;
  const t = LABEL_CURVE_FRACTION;
  const interpolate = (axis: 'x' | 'y'): number =>
    (1 - t) ** 3 * start[axis] +
    3 * (1 - t) ** 2 * t * startControl[axis] +
    3 * (1 - t) * t ** 2 * endControl[axis] +
    t ** 3 * end[axis];
  return { x: interpolate('x'), y: interpolate('y') };
}

/** Returns the corners of the triangle that continues `curve`. */
function getArrowhead([, , endControl, end]: Curve): [Point, Point, Point] {
  'worklet';
  const angle = Math.atan2(end.y - endControl.y, end.x - endControl.x);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return [
    { x: end.x - sine * ARROWHEAD_HALF_WIDTH, y: end.y + cosine * ARROWHEAD_HALF_WIDTH },
    { x: end.x + cosine * ARROWHEAD_LENGTH, y: end.y + sine * ARROWHEAD_LENGTH },
    { x: end.x + sine * ARROWHEAD_HALF_WIDTH, y: end.y - cosine * ARROWHEAD_HALF_WIDTH },
  ];
}

export type ArrowPaths = { lines: string; arrowheads: string };

/** Returns the SVG path data of all `edges`, in viewport coordinates. */
export function buildArrowPaths(
  origins: NodeOrigins,
  edges: readonly GamePlanEdge[],
  camera: Camera,
): ArrowPaths {
  'worklet';
  function formatPoint(point: Point): string {
    const { x, y } = toViewportPoint(camera, point);
    return `${Math.round(x)} ${Math.round(y)}`;
  }
  const paths = { lines: '', arrowheads: '' };
  for (const edge of edges) {
    const curve = getEdgeCurve(origins, edge);
    if (curve) {
      paths.lines += `M${formatPoint(curve[0])}C${curve.slice(1).map(formatPoint).join(' ')}`;
      paths.arrowheads += `M${getArrowhead(curve).map(formatPoint).join(' ')}Z`;
    }
  }
  return paths;
}
