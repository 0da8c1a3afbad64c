import type { BoneAnchor, FrameAnchor, FrameName, LimbName, Role } from './pose';
import { ZERO, type Vector3 } from '../math/vector';

type FrameAnchorFactory = (right?: number, up?: number, front?: number) => FrameAnchor;
type BoneAnchorFactory = (fraction: number, worldOffset?: Vector3) => BoneAnchor;
type BoneName = `${'left' | 'right'}${'UpperArm' | 'Forearm' | 'Thigh' | 'Shin'}`;
type BodyAnchors = Record<FrameName, FrameAnchorFactory> & Record<BoneName, BoneAnchorFactory>;

function createBodyAnchors(role: Role): BodyAnchors {
  const bindFrame =
    (frame: FrameName): FrameAnchorFactory =>
    (right = 0, up = 0, front = 0) => ({ role, frame, offset: [right, up, front] });
  const bindBone =
    (limb: LimbName, segment: BoneAnchor['segment']): BoneAnchorFactory =>
    (fraction, offset = ZERO) => ({ role, limb, segment, fraction, offset });

  return {
    pelvis: bindFrame('pelvis'),
    waist: bindFrame('waist'),
    chest: bindFrame('chest'),
    neck: bindFrame('neck'),
    head: bindFrame('head'),
    leftUpperArm: bindBone('leftArm', 'upper'),
    leftForearm: bindBone('leftArm', 'lower'),
    rightUpperArm: bindBone('rightArm', 'upper'),
    rightForearm: bindBone('rightArm', 'lower'),
    leftThigh: bindBone('leftLeg', 'upper'),
    leftShin: bindBone('leftLeg', 'lower'),
    rightThigh: bindBone('rightLeg', 'upper'),
    rightShin: bindBone('rightLeg', 'lower'),
  };
}

/** Points on the figure in white, such as `performer.chest(7, 3, 13)`. */
export const performer = createBodyAnchors('performer');
/** Points on the figure in blue, such as `opponent.leftForearm(0.9, [0, 5, 0])`. */
export const opponent = createBodyAnchors('opponent');
