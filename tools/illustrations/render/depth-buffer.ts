import { projectPoint, unprojectPixel, type View } from './view';
import type { BodyPart } from '../body/body-part';
import type { DistanceField } from '../body/distance-field';

export const NO_PART = -1;

/** The nearest surface at each pixel. */
export type DepthBuffer = { view: View; depths: Float32Array; partIndices: Int8Array };

const FAR_DEPTH = -1e4;
const SURFACE_TOLERANCE = 0.03;
const MAXIMUM_STEPS = 70;
const ROOT_TILE_SIZE = 16;

/** Returns the first depth at which the ray is within `clearance` of the surface, or FAR_DEPTH. */
function marchRay(
  field: DistanceField,
  view: View,
  x: number,
  y: number,
  nearDepth: number,
  farDepth: number,
  clearance: number,
): number {
  const origin = unprojectPixel(view, x, y, 0);
  const { toViewer } = view;
  let depth = nearDepth;
  for (let step = 0; depth > farDepth && step < MAXIMUM_STEPS; step++) {
    const distance = field(
      origin[0] + toViewer[0] * depth,
      origin[1] + toViewer[1] * depth,
      origin[2] + toViewer[2] * depth,
    );
    if (distance < clearance) return depth;
    depth -= Math.max((distance - clearance / 2) * 0.95, 0.06);
  }
  return FAR_DEPTH;
}

/**
 * Marches nested tiles. One ray with the clearance of the tile radius either culls the
 * tile or advances the start depth of all its pixels.
 */
function rasterizePart(buffer: DepthBuffer, part: BodyPart, partIndex: number): void {
  const { view, depths, partIndices } = buffer;
  const { points, padding } = part.bounds;
  const projected = points.map((point) => projectPoint(view, point));
  const pixelPadding = padding * view.pixelsPerCentimetre;
  const left = Math.max(0, Math.floor(Math.min(...projected.map(([x]) => x)) - pixelPadding));
  const top = Math.max(0, Math.floor(Math.min(...projected.map(([, y]) => y)) - pixelPadding));
  const right = Math.min(view.width, Math.max(...projected.map(([x]) => x)) + pixelPadding);
  const bottom = Math.min(view.height, Math.max(...projected.map(([, y]) => y)) + pixelPadding);
  const nearDepth = Math.max(...projected.map(([, , depth]) => depth)) + padding;
  const farDepth = Math.min(...projected.map(([, , depth]) => depth)) - padding;

  function rasterizeTile(x: number, y: number, size: number, startDepth: number): void {
    if (x >= right || y >= bottom) return;
    if (size === 1) {
      const index = y * view.width + x;
      const limit = Math.max(farDepth, depths[index]!);
      if (startDepth <= limit) return;
      const depth = marchRay(part.field, view, x, y, startDepth, limit, SURFACE_TOLERANCE);
      if (depth === FAR_DEPTH) return;
      depths[index] = depth;
      partIndices[index] = partIndex;
      return;
    }
    const center = (size - 1) / 2;
    const clearance = size / view.pixelsPerCentimetre;
    const depth = marchRay(
      part.field,
      view,
      x + center,
      y + center,
      startDepth,
      farDepth,
      clearance,
    );
    if (depth === FAR_DEPTH) return;
    const childSize = size / 4;
    for (let row = 0; row < 4; row++) {
      for (let column = 0; column < 4; column++) {
        rasterizeTile(x + column * childSize, y + row * childSize, childSize, depth);
      }
    }
  }

  for (let y = top; y < bottom; y += ROOT_TILE_SIZE) {
    for (let x = left; x < right; x += ROOT_TILE_SIZE) {
      rasterizeTile(x, y, ROOT_TILE_SIZE, nearDepth);
    }
  }
}

export function renderDepthBuffer(parts: readonly BodyPart[], view: View): DepthBuffer {
  const pixelCount = view.width * view.height;
  const buffer = {
    view,
    depths: new Float32Array(pixelCount).fill(FAR_DEPTH),
    partIndices: new Int8Array(pixelCount).fill(NO_PART),
  };
  parts.forEach((part, partIndex) => rasterizePart(buffer, part, partIndex));
  return buffer;
}
