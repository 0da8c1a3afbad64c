import { contours } from 'd3-contour';

import { fitClosedPath } from './curve-fitting';
import { blurMask, type Mask } from './mask';
import type { DrawingPath } from '../../../src/content/drawings/drawing';
import type { Point2 } from '../math/vector';

/** Lengths and areas are in drawing units. */
export type TraceOptions = { blurRadius: number; tolerance: number; minimumArea: number };

/** One colour of the picture, as contours that await curve fitting. */
export type Layer = TraceOptions & { rings: Point2[][]; style: Omit<DrawingPath, 'd'> };

function measureArea(ring: readonly Point2[]): number {
  let doubledArea = 0;
  for (let index = 1; index < ring.length; index++) {
    const previous = ring[index - 1]!;
    const point = ring[index]!;
    doubledArea += previous[0] * point[1] - previous[1] * point[0];
  }
  return Math.abs(doubledArea) / 2;
}

/** `resolution` is pixels per drawing unit. */
export function traceLayer(
  mask: Mask,
  resolution: number,
  style: Layer['style'],
  options: TraceOptions,
): Layer {
  const field = blurMask(mask, Math.round(options.blurRadius * resolution));
  if (!field) return { ...options, style, rings: [] };
  // d3-contour only indexes its input, but its declarations do not admit typed arrays.
  const values = field.values as unknown as number[];
  const polygons = contours().size([field.width, field.height]).contour(values, 0.5).coordinates;
  const rings = polygons
    .flat()
    .map((ring) =>
      ring.map((point): Point2 => [
        (point[0]! + field.left) / resolution,
        (point[1]! + field.top) / resolution,
      ]),
    );
  return { ...options, style, rings };
}

/** A `simplification` above 1 trades accuracy and small shapes for bytes. */
export function fitLayer(
  { rings, style, tolerance, minimumArea }: Layer,
  simplification: number,
): DrawingPath {
  const d = rings
    .filter((ring) => measureArea(ring) >= minimumArea * simplification ** 2)
    .map((ring) => fitClosedPath(ring, tolerance * simplification))
    .join('');
  return { ...style, d };
}
