import { clamp, type Point2 } from '../math/vector';

type CubicFit = { firstControl: Point2; secondControl: Point2; end: Point2; error: number };

const REPARAMETERIZATION_PASSES = 5;
const MAXIMUM_SEGMENT_POINTS = 500;

function roundPoint(point: Point2): Point2 {
  return [Math.round(point[0]), Math.round(point[1])];
}

/** Returns the cumulative chord length at each point, normalised to end at 1. */
function parameterizeByChordLength(points: readonly Point2[]): Float64Array {
  const parameters = new Float64Array(points.length);
  for (let index = 1; index < points.length; index++) {
    const dx = points[index]![0] - points[index - 1]![0];
    const dy = points[index]![1] - points[index - 1]![1];
    parameters[index] = parameters[index - 1]! + Math.sqrt(dx * dx + dy * dy);
  }
  const totalLength = parameters[points.length - 1] || 1;
  return parameters.map((length) => length / totalLength);
}

/** Solves the least-squares control points for fixed end points and curve parameters. */
function solveControlPoints(
  points: readonly Point2[],
  parameters: Float64Array,
  start: Point2,
  end: Point2,
): [Point2, Point2] {
  let firstSquared = 0;
  let mixed = 0;
  let secondSquared = 0;
  let firstX = 0;
  let firstY = 0;
  let secondX = 0;
  let secondY = 0;
  for (let index = 0; index < points.length; index++) {
    const t = parameters[index]!;
    const s = 1 - t;
    const firstWeight = 3 * s * s * t;
    const secondWeight = 3 * s * t * t;
    const x = points[index]![0] - s * s * s * start[0] - t * t * t * end[0];
    const y = points[index]![1] - s * s * s * start[1] - t * t * t * end[1];
    firstSquared += firstWeight * firstWeight;
    mixed += firstWeight * secondWeight;
    secondSquared += secondWeight * secondWeight;
    firstX += firstWeight * x;
    firstY += firstWeight * y;
    secondX += secondWeight * x;
    secondY += secondWeight * y;
  }
  const determinant = firstSquared * secondSquared - mixed * mixed;
  if (determinant < 1e-9) return [start, end];
  return [
    roundPoint([
      (firstX * secondSquared - secondX * mixed) / determinant,
      (firstY * secondSquared - secondY * mixed) / determinant,
    ]),
    roundPoint([
      (secondX * firstSquared - firstX * mixed) / determinant,
      (secondY * firstSquared - firstY * mixed) / determinant,
    ]),
  ];
}

function evaluateCubic(a: number, b: number, c: number, d: number, t: number): number {
  const s = 1 - t;
  return s * s * s * a + 3 * s * s * t * b + 3 * s * t * t * c + t * t * t * d;
}

function evaluateDerivative(a: number, b: number, c: number, d: number, t: number): number {
  const s = 1 - t;
  return 3 * (s * s * (b - a) + 2 * s * t * (c - b) + t * t * (d - c));
}

/** Fits one cubic with integer coordinates, so that `error` includes the rounding. */
function fitCubic(points: readonly Point2[]): CubicFit {
  const start = roundPoint(points[0]!);
  const end = roundPoint(points[points.length - 1]!);
  let fit: CubicFit = { firstControl: start, secondControl: end, end, error: 0 };
  if (points.length < 5) return fit;

  const parameters = parameterizeByChordLength(points);
  for (let pass = 0; pass < REPARAMETERIZATION_PASSES; pass++) {
    const [first, second] = solveControlPoints(points, parameters, start, end);
    let maximumSquaredError = 0;
    for (let index = 1; index < points.length - 1; index++) {
      const t = parameters[index]!;
      const errorX = evaluateCubic(start[0], first[0], second[0], end[0], t) - points[index]![0];
      const errorY = evaluateCubic(start[1], first[1], second[1], end[1], t) - points[index]![1];
      const slopeX = evaluateDerivative(start[0], first[0], second[0], end[0], t);
      const slopeY = evaluateDerivative(start[1], first[1], second[1], end[1], t);
      maximumSquaredError = Math.max(maximumSquaredError, errorX * errorX + errorY * errorY);
      const step = (errorX * slopeX + errorY * slopeY) / (slopeX * slopeX + slopeY * slopeY + 1e-6);
      parameters[index] = clamp(t - step, 0, 1);
    }
    fit = {
      firstControl: first,
      secondControl: second,
      end,
      error: Math.sqrt(maximumSquaredError),
    };
  }
  return fit;
}

/**
 * Returns compact SVG path data for a closed ring whose last point repeats the first. Each
 * segment is the longest cubic within `tolerance`, found by bisection, to minimise bytes.
 */
export function fitClosedPath(ring: readonly Point2[], tolerance: number): string {
  const lastIndex = ring.length - 1;
  const maximumSpan = Math.min(MAXIMUM_SEGMENT_POINTS, Math.ceil(lastIndex / 2));
  const start = roundPoint(ring[0]!);
  const offsets: number[] = [];
  let current = start;
  let index = 0;
  while (index < lastIndex) {
    let low = Math.min(index + 3, lastIndex);
    let high = Math.min(index + maximumSpan, lastIndex);
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (fitCubic(ring.slice(index, middle + 1)).error <= tolerance) low = middle;
      else high = middle - 1;
    }
    const { firstControl, secondControl, end } = fitCubic(ring.slice(index, low + 1));
    for (const [x, y] of [firstControl, secondControl, end]) {
      offsets.push(x - current[0], y - current[1]);
    }
    current = end;
    index = low;
  }
  return `M${start.join(' ')}c${offsets.join(' ').replaceAll(' -', '-')}z`;
}
