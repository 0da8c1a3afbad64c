export type Vector3 = readonly [x: number, y: number, z: number];
export type Point2 = readonly [x: number, y: number];

export const UP: Vector3 = [0, 1, 0];
export const DOWN: Vector3 = [0, -1, 0];
export const ZERO: Vector3 = [0, 0, 0];

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

/** Returns `a + b * factor`. */
export function add(a: Vector3, b: Vector3, factor = 1): Vector3 {
  return [a[0] + b[0] * factor, a[1] + b[1] * factor, a[2] + b[2] * factor];
}

export function subtract(a: Vector3, b: Vector3): Vector3 {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scale(vector: Vector3, factor: number): Vector3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function dot(a: Vector3, b: Vector3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function cross(a: Vector3, b: Vector3): Vector3 {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function getLength(vector: Vector3): number {
  return Math.sqrt(dot(vector, vector));
}

export function getDistance(a: Vector3, b: Vector3): number {
  return getLength(subtract(a, b));
}

export function normalize(vector: Vector3): Vector3 {
  return scale(vector, 1 / (getLength(vector) || 1));
}

export function getDirection(from: Vector3, to: Vector3): Vector3 {
  return normalize(subtract(to, from));
}

export function lerp(a: Vector3, b: Vector3, fraction: number): Vector3 {
  return add(a, subtract(b, a), fraction);
}

/** Removes the component of `vector` along `unitAxis`. */
export function reject(vector: Vector3, unitAxis: Vector3): Vector3 {
  return add(vector, unitAxis, -dot(vector, unitAxis));
}

/** Returns the angle between two unit vectors in degrees. */
export function getAngle(a: Vector3, b: Vector3): number {
  return (Math.acos(clamp(dot(a, b), -1, 1)) * 180) / Math.PI;
}

/** Rotates by a rotation vector: its direction is the axis and its length the angle in radians. */
export function rotate(vector: Vector3, rotation: Vector3): Vector3 {
  const angle = getLength(rotation);
  if (angle < 1e-9) return vector;
  const axis = scale(rotation, 1 / angle);
  const cosine = Math.cos(angle);
  const inPlane = add(scale(vector, cosine), cross(axis, vector), Math.sin(angle));
  return add(inPlane, axis, dot(axis, vector) * (1 - cosine));
}

export function getClosestSegmentPoint(start: Vector3, end: Vector3, point: Vector3): Vector3 {
  const segment = subtract(end, start);
  const fraction = dot(subtract(point, start), segment) / (dot(segment, segment) || 1);
  return add(start, segment, clamp(fraction, 0, 1));
}
