import type { Capsule } from './collision';
import type { Skeleton } from './skeleton';
import { createFrame, type Frame } from '../math/frame';
import {
  add,
  dot,
  DOWN,
  getClosestSegmentPoint,
  getDirection,
  getDistance,
  normalize,
  type Vector3,
} from '../math/vector';
import { isAnchor, type ArmName } from '../pose/pose';

/** Returns the direction to the mat or to the nearest body that the hand may be holding. */
function findNearestSurface(
  skeleton: Skeleton,
  name: ArmName,
  capsules: readonly Capsule[],
): Vector3 {
  const { effectorTarget } = skeleton.pose[name];
  const palm = skeleton.limbs[name].effector;
  let minimumGap = palm[1];
  let direction = DOWN;
  for (const capsule of capsules) {
    const isOwnBody = capsule.role === skeleton.role;
    const isCandidate = isAnchor(effectorTarget)
      ? capsule.role === effectorTarget.role
      : !isOwnBody;
    if (!isCandidate || (isOwnBody && capsule.part === name)) continue;
    const axisPoint = getClosestSegmentPoint(capsule.start, capsule.end, palm);
    const gap = getDistance(axisPoint, palm) - capsule.startRadius;
    if (gap < minimumGap) {
      minimumGap = gap;
      direction = getDirection(palm, axisPoint);
    }
  }
  return direction;
}

/** Turns the palm toward `palmDirection` or the nearest surface, bending the wrist to meet it. */
export function orientHand(skeleton: Skeleton, name: ArmName, capsules: readonly Capsule[]): Frame {
  const { hand, palmDirection } = skeleton.pose[name];
  const { direction, distalJoint, pole } = skeleton.limbs[name];
  const palm = normalize(palmDirection ?? findNearestSurface(skeleton, name, capsules));
  const wristBend = hand === 'flat' ? 0.92 : 0.55;
  const fingers = add(direction, palm, -dot(direction, palm) * wristBend);
  // The small pole term keeps the frame defined when the forearm points straight at the surface.
  return createFrame(distalJoint, fingers, add(palm, pole, 0.01));
}
