import { add, cross, dot, normalize, scale, toRadians, UP, type Vector3 } from '../math/vector';
import type { Camera } from '../pose/pose';

export type Basis = { right: Vector3; up: Vector3; toViewer: Vector3 };
export type Sphere = { center: Vector3; radius: number };

/** An orthographic projection onto a raster. Depth increases toward the viewer. */
export type View = Basis & {
  width: number;
  height: number;
  pixelsPerCentimetre: number;
  /** The world point at pixel (0, 0) and depth 0. */
  origin: Vector3;
};

export function createBasis(direction: Vector3): Basis {
  const toViewer = normalize(direction);
  const right = normalize(cross(UP, toViewer));
  return { right, up: cross(toViewer, right), toViewer };
}

export function createCameraBasis(camera: Camera): Basis {
  const yaw = toRadians(camera.yaw);
  const pitch = toRadians(camera.pitch);
  return createBasis([
    Math.sin(yaw) * Math.cos(pitch),
    Math.sin(pitch),
    Math.cos(yaw) * Math.cos(pitch),
  ]);
}

function measureExtent(
  spheres: readonly Sphere[],
  axis: Vector3,
): { middle: number; size: number } {
  const minimum = Math.min(...spheres.map(({ center, radius }) => dot(center, axis) - radius));
  const maximum = Math.max(...spheres.map(({ center, radius }) => dot(center, axis) + radius));
  return { middle: (minimum + maximum) / 2, size: maximum - minimum };
}

type FitOptions = {
  width: number;
  height: number;
  /** The fraction of the raster that the spheres may cover. */
  coverage: number;
  /** Limits magnification: the raster spans at least this many centimetres horizontally. */
  minimumSpan?: number;
};

export function fitView(
  basis: Basis,
  spheres: readonly Sphere[],
  { width, height, coverage, minimumSpan = 1 }: FitOptions,
): View {
  const horizontal = measureExtent(spheres, basis.right);
  const vertical = measureExtent(spheres, basis.up);
  const pixelsPerCentimetre = Math.min(
    width / minimumSpan,
    (width * coverage) / horizontal.size,
    (height * coverage) / vertical.size,
  );
  const left = horizontal.middle - width / 2 / pixelsPerCentimetre;
  const top = vertical.middle + height / 2 / pixelsPerCentimetre;
  const origin = add(scale(basis.right, left), basis.up, top);
  return { ...basis, width, height, pixelsPerCentimetre, origin };
}

/** Returns pixel x, pixel y and depth. */
export function projectPoint(view: View, point: Vector3): Vector3 {
  const { right, up, toViewer, origin, pixelsPerCentimetre } = view;
  return [
    (dot(point, right) - dot(origin, right)) * pixelsPerCentimetre,
    (dot(origin, up) - dot(point, up)) * pixelsPerCentimetre,
    dot(point, toViewer),
  ];
}

export function unprojectPixel(view: View, x: number, y: number, depth: number): Vector3 {
  const { right, up, toViewer, origin, pixelsPerCentimetre } = view;
  const u = x / pixelsPerCentimetre;
  const v = -y / pixelsPerCentimetre;
  return [
    origin[0] + right[0] * u + up[0] * v + toViewer[0] * depth,
    origin[1] + right[1] * u + up[1] * v + toViewer[1] * depth,
    origin[2] + right[2] * u + up[2] * v + toViewer[2] * depth,
  ];
}
