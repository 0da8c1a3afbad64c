// The geometry of a view that pans and zooms. The worklets also run on the UI thread.

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Rectangle = Point & Size;

/** Maps a content point to the viewport as `point * scale + (x, y)`. */
export type Camera = Point & { scale: number };

export type ScaleLimits = { minScale: number; maxScale: number };

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getCenter({ x, y, width, height }: Rectangle): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function toContentPoint(camera: Camera, { x, y }: Point): Point {
  'worklet';
  return { x: (x - camera.x) / camera.scale, y: (y - camera.y) / camera.scale };
}

export function toViewportPoint(camera: Camera, { x, y }: Point): Point {
  'worklet';
  return { x: x * camera.scale + camera.x, y: y * camera.scale + camera.y };
}

/** Returns the camera that shows `contentPoint` at the centre of `viewport`. */
export function centerCamera(contentPoint: Point, viewport: Size, scale: number): Camera {
  'worklet';
  return {
    x: viewport.width / 2 - contentPoint.x * scale,
    y: viewport.height / 2 - contentPoint.y * scale,
    scale,
  };
}

/** Returns the camera that shows all of `bounds`, without enlarging the content. */
export function fitCamera(bounds: Rectangle, viewport: Size, minScale: number): Camera {
  'worklet';
  const scale = Math.min(viewport.width / bounds.width, viewport.height / bounds.height);
  return centerCamera(getCenter(bounds), viewport, clampValue(scale, minScale, 1));
}

/** Multiplies the scale by `factor`, and keeps the content under `focalPoint` where it is. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focalPoint: Point,
  { minScale, maxScale }: ScaleLimits,
): Camera {
  'worklet';
  const scale = clampValue(camera.scale * factor, minScale, maxScale);
  const { x, y } = toContentPoint(camera, focalPoint);
  return { x: focalPoint.x - x * scale, y: focalPoint.y - y * scale, scale };
}

/** Moves the centre of `viewport` back inside `bounds`, so the content cannot be lost. */
export function constrainCamera(camera: Camera, bounds: Rectangle, viewport: Size): Camera {
  'worklet';
  const { x, y } = toContentPoint(camera, getCenter({ x: 0, y: 0, ...viewport }));
  const center = {
    x: clampValue(x, bounds.x, bounds.x + bounds.width),
    y: clampValue(y, bounds.y, bounds.y + bounds.height),
  };
  return centerCamera(center, viewport, camera.scale);
}

export function doRectanglesOverlap(left: Rectangle, right: Rectangle): boolean {
  'worklet';
  return (
    left.x < right.x + right.width &&
    right.x < left.x + left.width &&
    left.y < right.y + right.height &&
    right.y < left.y + left.height
  );
}
