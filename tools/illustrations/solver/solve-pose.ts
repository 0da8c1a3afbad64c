import {
  buildCapsules,
  findCapsulePairs,
  measurePenetration,
  type Capsule,
  type CapsulePair,
} from './collision';
import { orientHand } from './hand-orientation';
import { createSkeletonBuilder, PARAMETER_INDEX, PARAMETERS_PER_FIGURE } from './kinematics';
import { minimizeResiduals } from './least-squares';
import type { Skeleton } from './skeleton';
import { cross, getLength, type Vector3 } from '../math/vector';
import { ARM_NAMES, isAnchor, LEG_NAMES, LIMB_NAMES, ROLES, type Pose } from '../pose/pose';

export type Scene = { pose: Pose; skeletons: Skeleton[]; capsules: Capsule[] };

export const DEFAULT_COMPRESSION = 1.2;
/** Collisions start soft so that limbs can settle on the intended side of each other. */
const COLLISION_WEIGHTS = [0.3, 0.9, 2.2];
const ITERATIONS_PER_WEIGHT = 9;
const COLLISION_SEARCH_GAP = 7;
/** The height of a knee on the mat, and of the ankle of a planted foot. */
const GROUNDED_HEIGHT = 7;
const WEIGHTS = {
  lockedEffector: 2.5,
  anchoredEffector: 0.8,
  worldEffector: 0.45,
  lockedJoint: 0.6,
  joint: 0.2,
  groundedJoint: 1.5,
  plantedFoot: 2,
  floor: 3,
};

function getParameterWeight(index: number): number {
  const figureIndex = index % PARAMETERS_PER_FIGURE;
  if (figureIndex < PARAMETER_INDEX.pelvis) return 0.9;
  if (figureIndex < PARAMETER_INDEX.head) return 1;
  return figureIndex < PARAMETER_INDEX.limbs ? 0.7 : 0.12;
}

function pushDifference(residuals: number[], a: Vector3, b: Vector3, weight: number): void {
  residuals.push((a[0] - b[0]) * weight, (a[1] - b[1]) * weight, (a[2] - b[2]) * weight);
}

function pushLimbResiduals(residuals: number[], { pose, limbs }: Skeleton): void {
  for (const name of LIMB_NAMES) {
    const { isLocked, jointTarget, effectorTarget } = pose[name];
    const limb = limbs[name];
    const unlockedWeight = isAnchor(effectorTarget)
      ? WEIGHTS.anchoredEffector
      : WEIGHTS.worldEffector;
    pushDifference(
      residuals,
      limb.effector,
      limb.effectorTarget,
      isLocked ? WEIGHTS.lockedEffector : unlockedWeight,
    );
    pushDifference(
      residuals,
      limb.joint,
      limb.jointTarget,
      isLocked ? WEIGHTS.lockedJoint : WEIGHTS.joint,
    );
    if (!isAnchor(jointTarget) && jointTarget[1] <= GROUNDED_HEIGHT + 0.01) {
      residuals.push((limb.joint[1] - jointTarget[1]) * WEIGHTS.groundedJoint);
    }
  }
  for (const name of LEG_NAMES) {
    if (pose[name].foot === 'flat') {
      residuals.push((limbs[name].effector[1] - GROUNDED_HEIGHT) * WEIGHTS.plantedFoot);
    }
  }
}

function pushContactResiduals(
  residuals: number[],
  capsules: readonly Capsule[],
  pairs: readonly CapsulePair[],
  compression: number,
  collisionWeight: number,
): void {
  for (const { start, end, startRadius, endRadius } of capsules) {
    residuals.push(
      WEIGHTS.floor * Math.max(0, startRadius - 0.5 - start[1]),
      WEIGHTS.floor * Math.max(0, endRadius - 0.5 - end[1]),
    );
  }
  for (const pair of pairs) {
    const penetration = measurePenetration(capsules[pair[0]]!, capsules[pair[1]]!);
    residuals.push(collisionWeight * Math.max(0, penetration - compression));
  }
}

function assertValidOrientations(pose: Pose): void {
  for (const role of ROLES) {
    for (const name of ['pelvis', 'chest'] as const) {
      const orientation = pose[role]?.[name];
      if (orientation && getLength(cross(orientation.up, orientation.front)) < 1e-6) {
        throw new Error(
          `${role}.${name}: up [${orientation.up}] is parallel to front [${orientation.front}]`,
        );
      }
    }
  }
}

/** Finds the joint positions nearest to `pose` in which no body penetrates another or the mat. */
export function solvePose(pose: Pose): Scene {
  assertValidOrientations(pose);
  const buildSkeletons = createSkeletonBuilder(pose);
  const compression = pose.compression ?? DEFAULT_COMPRESSION;
  const parameterCount = PARAMETERS_PER_FIGURE * (pose.opponent ? 2 : 1);
  let solution: readonly number[] = new Array<number>(parameterCount).fill(0);

  for (const collisionWeight of COLLISION_WEIGHTS) {
    solution = minimizeResiduals(
      (current) => {
        const pairs = findCapsulePairs(
          buildCapsules(buildSkeletons(current)),
          -COLLISION_SEARCH_GAP,
        );
        return (parameters) => {
          const skeletons = buildSkeletons(parameters);
          const residuals = parameters.map((value, index) => value * getParameterWeight(index));
          for (const skeleton of skeletons) pushLimbResiduals(residuals, skeleton);
          pushContactResiduals(
            residuals,
            buildCapsules(skeletons),
            pairs,
            compression,
            collisionWeight,
          );
          return residuals;
        };
      },
      solution,
      ITERATIONS_PER_WEIGHT,
    );
  }

  const skeletons = buildSkeletons(solution);
  const capsules = buildCapsules(skeletons);
  for (const skeleton of skeletons) {
    for (const name of ARM_NAMES) {
      skeleton.limbs[name].extremity = orientHand(skeleton, name, capsules);
    }
  }
  return { pose, skeletons, capsules };
}
