import { findCapsulePairs, measurePenetration, type Capsule } from './collision';
import type { Skeleton } from './skeleton';
import { DEFAULT_COMPRESSION, type Scene } from './solve-pose';
import { dot, getAngle, getDirection, getDistance, type Vector3 } from '../math/vector';
import { isArm, LIMB_NAMES } from '../pose/pose';

/** Centimetres and degrees. */
const LIMITS = {
  effectorError: 8,
  lockedEffectorError: 3,
  jointError: 18,
  pelvisDisplacement: 7,
  excessPenetration: 2.3,
  spineBend: 65,
  spineTwist: 80,
  hipExtensionSine: 0.55,
  floorGap: 2,
};

function formatPoint(point: Vector3): string {
  return `[${point.map(Math.round).join(', ')}]`;
}

function formatCapsule({ role, part, segment }: Capsule): string {
  return segment === 'core' ? `${role}.${part}` : `${role}.${part}.${segment}`;
}

function checkSkeleton({ role, pose, frames, limbs }: Skeleton): string[] {
  const warnings: string[] = [];
  if (getDistance(frames.pelvis.origin, pose.position) > LIMITS.pelvisDisplacement) {
    warnings.push(`${role}.position moved to ${formatPoint(frames.pelvis.origin)}`);
  }
  if (getAngle(frames.pelvis.up, frames.chest.up) > LIMITS.spineBend) {
    warnings.push(`${role} spine bend exceeds ${LIMITS.spineBend} degrees`);
  }
  if (getAngle(frames.pelvis.right, frames.chest.right) > LIMITS.spineTwist) {
    warnings.push(`${role} spine twist exceeds ${LIMITS.spineTwist} degrees`);
  }
  for (const name of LIMB_NAMES) {
    const { root, joint, effector, jointTarget, effectorTarget } = limbs[name];
    const error = getDistance(effector, effectorTarget);
    if (error > (pose[name].isLocked ? LIMITS.lockedEffectorError : LIMITS.effectorError)) {
      warnings.push(
        `${role}.${name} effector ${formatPoint(effector)} misses ${formatPoint(effectorTarget)} by ${Math.round(error)} cm; root ${formatPoint(root)}`,
      );
    }
    if (getDistance(joint, jointTarget) > LIMITS.jointError) {
      warnings.push(
        `${role}.${name} joint ${formatPoint(joint)} misses ${formatPoint(jointTarget)}`,
      );
    }
    const extension = -dot(getDirection(root, joint), frames.pelvis.front);
    if (!isArm(name) && extension > LIMITS.hipExtensionSine) {
      warnings.push(`${role}.${name} hip is hyperextended`);
    }
  }
  return warnings;
}

/** Returns a warning for each geometric fault of a solved pose. */
export function checkScene({ pose, skeletons, capsules }: Scene): string[] {
  const warnings = skeletons.flatMap(checkSkeleton);
  const limit = (pose.compression ?? DEFAULT_COMPRESSION) + LIMITS.excessPenetration;
  for (const [firstIndex, secondIndex] of findCapsulePairs(capsules, limit)) {
    const first = capsules[firstIndex]!;
    const second = capsules[secondIndex]!;
    const depth = measurePenetration(first, second).toFixed(1);
    warnings.push(`${formatCapsule(first)} penetrates ${formatCapsule(second)} by ${depth} cm`);
  }
  const heights = capsules.flatMap(({ start, end, startRadius, endRadius }) => [
    start[1] - startRadius,
    end[1] - endRadius,
  ]);
  if (Math.min(...heights) > LIMITS.floorGap) warnings.push('no body touches the mat');
  return warnings;
}

/** Lists the solved world position of every joint. */
export function describeJoints({ skeletons }: Scene): string[] {
  return skeletons.flatMap(({ role, frames, limbs }) => [
    `${role} ${Object.entries(frames)
      .map(([name, { origin }]) => `${name} ${formatPoint(origin)}`)
      .join(' ')}`,
    ...LIMB_NAMES.map((name) => {
      const { root, joint, effector } = limbs[name];
      return `  ${name} root ${formatPoint(root)} joint ${formatPoint(joint)} effector ${formatPoint(effector)}`;
    }),
  ]);
}
