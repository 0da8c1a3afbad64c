import { toWorldPoint, type Frame } from '../math/frame';
import { add, lerp, type Vector3 } from '../math/vector';
import {
  isAnchor,
  type FigurePose,
  type FrameName,
  type LimbName,
  type Role,
  type Target,
} from '../pose/pose';

export type TorsoFrames = Record<FrameName, Frame>;

export type Limb = {
  /** 1 for the right side and -1 for the left. */
  side: number;
  /** Shoulder or hip. */
  root: Vector3;
  /** Elbow or knee. */
  joint: Vector3;
  /** Wrist or ankle. */
  distalJoint: Vector3;
  /** Palm or ankle. */
  effector: Vector3;
  /** Unit vector along the forearm or shin. */
  direction: Vector3;
  /** Unit vector from the root-effector axis toward the joint. */
  pole: Vector3;
  jointTarget: Vector3;
  effectorTarget: Vector3;
  /** Hand (up: fingers, front: palm) or foot (up: toes, front: instep). */
  extremity: Frame;
};

export type Skeleton = {
  role: Role;
  pose: FigurePose;
  frames: TorsoFrames;
  limbs: Record<LimbName, Limb>;
};

type PartialSkeleton = { role: Role; frames: TorsoFrames; limbs: Partial<Record<LimbName, Limb>> };

/** An anchor on a limb that is not built yet resolves to the chest of that figure. */
export function resolveTarget(target: Target, skeletons: readonly PartialSkeleton[]): Vector3 {
  if (!isAnchor(target)) return target;
  const skeleton = skeletons.find(({ role }) => role === target.role);
  if (!skeleton) throw new Error(`An anchor refers to pose.${target.role}, which is undefined`);
  const { offset } = target;
  if ('frame' in target) {
    return toWorldPoint(skeleton.frames[target.frame], offset[0], offset[1], offset[2]);
  }
  const limb = skeleton.limbs[target.limb];
  if (!limb) return skeleton.frames.chest.origin;
  const bonePoint =
    target.segment === 'upper'
      ? lerp(limb.root, limb.joint, target.fraction)
      : lerp(limb.joint, limb.distalJoint, target.fraction);
  return add(bonePoint, offset);
}
