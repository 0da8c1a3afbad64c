import type { Skeleton } from './skeleton';
import { toWorldPoint } from '../math/frame';
import { clamp, type Vector3 } from '../math/vector';
import { ARM_NAMES, LEG_NAMES, type LimbName, type Role } from '../pose/pose';

/** A tapered capsule that approximates a body segment. */
export type Capsule = {
  role: Role;
  part: 'torso' | 'neck' | 'head' | LimbName;
  segment: 'core' | 'upper' | 'lower' | 'extremity';
  start: Vector3;
  end: Vector3;
  startRadius: number;
  endRadius: number;
};

export type CapsulePair = readonly [firstIndex: number, secondIndex: number];

function createCapsule(
  role: Role,
  part: Capsule['part'],
  segment: Capsule['segment'],
  start: Vector3,
  end: Vector3,
  startRadius: number,
  endRadius: number,
): Capsule {
  return { role, part, segment, start, end, startRadius, endRadius };
}

export function buildCapsules(skeletons: readonly Skeleton[]): Capsule[] {
  const capsules: Capsule[] = [];
  for (const { role, frames, limbs } of skeletons) {
    for (const side of [-1, 1]) {
      const hip = toWorldPoint(frames.pelvis, side * 5.5, 1, -1);
      const flank = toWorldPoint(frames.waist, side * 4, 0, 0);
      const ribs = toWorldPoint(frames.chest, side * 6, 4, 0);
      capsules.push(
        createCapsule(role, 'torso', 'core', hip, flank, 10.5, 10),
        createCapsule(role, 'torso', 'core', flank, ribs, 10, 10.8),
      );
    }
    const skull = toWorldPoint(frames.head, 0, 2, -0.5);
    const jaw = toWorldPoint(frames.head, 0, -6, 3.5);
    const nape = toWorldPoint(frames.head, 0, -5, -2);
    capsules.push(
      createCapsule(role, 'head', 'core', skull, jaw, 9.6, 6),
      createCapsule(role, 'neck', 'core', frames.neck.origin, nape, 5.3, 5.3),
    );
    for (const name of ARM_NAMES) {
      const { root, joint, distalJoint, effector } = limbs[name];
      capsules.push(
        createCapsule(role, name, 'upper', root, joint, 6.3, 5.3),
        createCapsule(role, name, 'lower', joint, distalJoint, 5.2, 4),
        createCapsule(role, name, 'extremity', distalJoint, effector, 2.8, 2.8),
      );
    }
    for (const name of LEG_NAMES) {
      const { root, joint, effector, extremity } = limbs[name];
      const heel = toWorldPoint(extremity, 0, -1, -3);
      const toes = toWorldPoint(extremity, 0, 15, -4.5);
      capsules.push(
        createCapsule(role, name, 'upper', root, joint, 9.4, 7),
        createCapsule(role, name, 'lower', joint, effector, 6.8, 4.8),
        createCapsule(role, name, 'extremity', heel, toes, 3.5, 2.2),
      );
    }
  }
  return capsules;
}

/** Returns the overlap in centimetres, negative for a gap. Scalar arithmetic avoids allocation. */
export function measurePenetration(a: Capsule, b: Capsule): number {
  const ax = a.end[0] - a.start[0];
  const ay = a.end[1] - a.start[1];
  const az = a.end[2] - a.start[2];
  const bx = b.end[0] - b.start[0];
  const by = b.end[1] - b.start[1];
  const bz = b.end[2] - b.start[2];
  const dx = a.start[0] - b.start[0];
  const dy = a.start[1] - b.start[1];
  const dz = a.start[2] - b.start[2];
  const aDotA = ax * ax + ay * ay + az * az;
  const bDotB = bx * bx + by * by + bz * bz;
  const aDotB = ax * bx + ay * by + az * bz;
  const aDotD = ax * dx + ay * dy + az * dz;
  const bDotD = bx * dx + by * dy + bz * dz;

  // Alternating projection converges on the closest points of the two axes.
  let aFraction = 0.5;
  let bFraction = 0;
  for (let iteration = 0; iteration < 4; iteration++) {
    bFraction = clamp((bDotD + aDotB * aFraction) / bDotB, 0, 1);
    aFraction = clamp((aDotB * bFraction - aDotD) / aDotA, 0, 1);
  }
  const x = dx + ax * aFraction - bx * bFraction;
  const y = dy + ay * aFraction - by * bFraction;
  const z = dz + az * aFraction - bz * bFraction;
  const aRadius = a.startRadius + (a.endRadius - a.startRadius) * aFraction;
  const bRadius = b.startRadius + (b.endRadius - b.startRadius) * bFraction;
  return aRadius + bRadius - Math.sqrt(x * x + y * y + z * z);
}

/** Excludes segments that overlap by construction. `a` precedes `b` in `buildCapsules`. */
function canCollide(a: Capsule, b: Capsule): boolean {
  if (a.role !== b.role) return true;
  if (a.part === b.part || b.segment === 'core') return false;
  return !(a.segment === 'core' && a.part !== 'head' && b.segment === 'upper');
}

export function findCapsulePairs(
  capsules: readonly Capsule[],
  minimumPenetration: number,
): CapsulePair[] {
  const pairs: CapsulePair[] = [];
  capsules.forEach((a, firstIndex) => {
    capsules.forEach((b, secondIndex) => {
      if (
        secondIndex > firstIndex &&
        canCollide(a, b) &&
        measurePenetration(a, b) > minimumPenetration
      ) {
        pairs.push([firstIndex, secondIndex]);
      }
    });
  });
  return pairs;
}
