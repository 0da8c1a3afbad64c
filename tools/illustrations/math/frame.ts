import { cross, dot, normalize, reject, subtract, type Vector3 } from './vector';

/** An orthonormal coordinate frame. Local coordinates are (right, up, front). */
export type Frame = { origin: Vector3; right: Vector3; up: Vector3; front: Vector3 };

/** Keeps the direction of `up` and makes `front` perpendicular to it. */
export function createFrame(origin: Vector3, up: Vector3, front: Vector3): Frame {
  const unitUp = normalize(up);
  const unitFront = normalize(reject(front, unitUp));
  return { origin, right: cross(unitFront, unitUp), up: unitUp, front: unitFront };
}

export function toWorldPoint(frame: Frame, x: number, y: number, z: number): Vector3 {
  const { origin, right, up, front } = frame;
  return [
    origin[0] + right[0] * x + up[0] * y + front[0] * z,
    origin[1] + right[1] * x + up[1] * y + front[1] * z,
    origin[2] + right[2] * x + up[2] * y + front[2] * z,
  ];
}

export function toLocalPoint(frame: Frame, point: Vector3): Vector3 {
  const offset = subtract(point, frame.origin);
  return [dot(offset, frame.right), dot(offset, frame.up), dot(offset, frame.front)];
}
