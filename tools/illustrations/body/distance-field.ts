import type { Frame } from '../math/frame';
import { clamp, subtract, type Vector3 } from '../math/vector';

/** Signed distance to a surface in centimetres. Takes scalars so that marching builds no arrays. */
export type DistanceField = (x: number, y: number, z: number) => number;

export function smoothMin(a: number, b: number, blendRadius: number): number {
  const overlap = Math.max(blendRadius - Math.abs(a - b), 0) / blendRadius;
  return Math.min(a, b) - (overlap * overlap * blendRadius) / 4;
}

export function smoothMax(a: number, b: number, blendRadius: number): number {
  return -smoothMin(-a, -b, blendRadius);
}

export function measureEllipsoid(
  x: number,
  y: number,
  z: number,
  radiusX: number,
  radiusY: number,
  radiusZ: number,
): number {
  const u = x / radiusX;
  const v = y / radiusY;
  const w = z / radiusZ;
  const level = Math.sqrt(u * u + v * v + w * w);
  const gradient = Math.sqrt((u / radiusX) ** 2 + (v / radiusY) ** 2 + (w / radiusZ) ** 2);
  return (level * (level - 1)) / (gradient || 1);
}

export function measureRoundedBox(
  x: number,
  y: number,
  z: number,
  halfWidth: number,
  halfHeight: number,
  halfDepth: number,
  cornerRadius: number,
): number {
  const u = Math.abs(x) - halfWidth + cornerRadius;
  const v = Math.abs(y) - halfHeight + cornerRadius;
  const w = Math.abs(z) - halfDepth + cornerRadius;
  const outside = Math.sqrt(Math.max(u, 0) ** 2 + Math.max(v, 0) ** 2 + Math.max(w, 0) ** 2);
  return outside + Math.min(Math.max(u, v, w), 0) - cornerRadius;
}

export function createCapsuleField(
  start: Vector3,
  end: Vector3,
  startRadius: number,
  endRadius = startRadius,
): DistanceField {
  const [startX, startY, startZ] = start;
  const [axisX, axisY, axisZ] = subtract(end, start);
  const inverseSquaredLength = 1 / (axisX * axisX + axisY * axisY + axisZ * axisZ || 1);
  return (x, y, z) => {
    const dx = x - startX;
    const dy = y - startY;
    const dz = z - startZ;
    const fraction = clamp((dx * axisX + dy * axisY + dz * axisZ) * inverseSquaredLength, 0, 1);
    const u = dx - axisX * fraction;
    const v = dy - axisY * fraction;
    const w = dz - axisZ * fraction;
    return Math.sqrt(u * u + v * v + w * w) - startRadius - (endRadius - startRadius) * fraction;
  };
}

/** Converts a field in the local coordinates of `frame` into a field in its parent coordinates. */
export function bindToFrame(frame: Frame, localField: DistanceField): DistanceField {
  const [originX, originY, originZ] = frame.origin;
  const [rightX, rightY, rightZ] = frame.right;
  const [upX, upY, upZ] = frame.up;
  const [frontX, frontY, frontZ] = frame.front;
  return (x, y, z) => {
    const dx = x - originX;
    const dy = y - originY;
    const dz = z - originZ;
    return localField(
      dx * rightX + dy * rightY + dz * rightZ,
      dx * upX + dy * upY + dz * upZ,
      dx * frontX + dy * frontY + dz * frontZ,
    );
  };
}

export function createUnion(fields: readonly DistanceField[], blendRadius: number): DistanceField {
  return (x, y, z) => {
    let distance = fields[0]!(x, y, z);
    for (let index = 1; index < fields.length; index++) {
      distance = smoothMin(distance, fields[index]!(x, y, z), blendRadius);
    }
    return distance;
  };
}

/** Skips a costly `field` far outside its bounding sphere, returning the distance to the sphere. */
export function boundField(field: DistanceField, center: Vector3, radius: number): DistanceField {
  const [centerX, centerY, centerZ] = center;
  return (x, y, z) => {
    const gap = Math.sqrt((x - centerX) ** 2 + (y - centerY) ** 2 + (z - centerZ) ** 2) - radius;
    return gap > 2 ? gap : field(x, y, z);
  };
}
