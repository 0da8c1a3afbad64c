import type { Vector3 } from '../math/vector';

export const ROLES = ['performer', 'opponent'] as const;
/** The performer wears white and the opponent blue. */
export type Role = (typeof ROLES)[number];

export const ARM_NAMES = ['leftArm', 'rightArm'] as const;
export const LEG_NAMES = ['leftLeg', 'rightLeg'] as const;
export const LIMB_NAMES = [...ARM_NAMES, ...LEG_NAMES] as const;
export type ArmName = (typeof ARM_NAMES)[number];
export type LegName = (typeof LEG_NAMES)[number];
export type LimbName = ArmName | LegName;

export type FrameName = 'pelvis' | 'waist' | 'chest' | 'neck' | 'head';

/** A point in a torso or head frame. `offset` is (right, up, front) of that frame. */
export type FrameAnchor = { role: Role; frame: FrameName; offset: Vector3 };

/** A point along a bone, 0 at the end nearer the torso. `offset` is in world coordinates. */
export type BoneAnchor = {
  role: Role;
  limb: LimbName;
  segment: 'upper' | 'lower';
  fraction: number;
  offset: Vector3;
};

export type Anchor = FrameAnchor | BoneAnchor;
/** A world point in centimetres, or a point on a body. */
export type Target = Vector3 | Anchor;

/** `up` runs along the spine toward the head and `front` out of the belly. Any length. */
export type Orientation = { up: Vector3; front: Vector3 };

/** Degrees relative to the chest. Positive: chin down, face to the right, right ear down. */
export type HeadRotation = { pitch?: number; yaw?: number; roll?: number };

type LimbTargets = {
  /** The elbow or knee. A hint that chooses the bend direction. */
  jointTarget: Target;
  /** The centre of the palm, or the ankle. */
  effectorTarget: Target;
  /** Raises the weight of both targets, for locks that must close. */
  isLocked?: boolean;
};

export type HandShape = 'grip' | 'open' | 'flat' | 'clasp';
export type FootShape = 'relaxed' | 'flat' | 'point' | 'hook' | 'toes';

export type ArmPose = LimbTargets & {
  /** Defaults to `grip`. */
  hand?: HandShape;
  /** World direction that the palm faces. Defaults to the nearest surface. */
  palmDirection?: Vector3;
  /** Centimetres that the shoulder moves toward the ear, up to about 6. */
  shoulderElevation?: number;
};

export type LegPose = LimbTargets & {
  /** Defaults to `relaxed`. `flat` plants the sole on the mat. */
  foot?: FootShape;
  /** World direction from heel to toes. */
  toeDirection?: Vector3;
};

export type FigurePose = {
  /** The midpoint of the hip joints. */
  position: Vector3;
  pelvis: Orientation;
  chest: Orientation;
  head: HeadRotation;
} & Record<ArmName, ArmPose> &
  Record<LegName, LegPose>;

export type Camera = {
  /** Degrees around the vertical axis: 0 looks from +z and 90 from +x. */
  yaw: number;
  /** Degrees above the horizon, below 90. */
  pitch: number;
  /** Frames a sphere of `radius` centimetres instead of the whole scene. */
  closeUp?: { target: Target; radius: number };
};

/** `bend` curves the arrow on screen, about -0.5 to 0.5; positive bulges left of its travel. */
export type Arrow = { from: Target; to: Target; bend?: number };

/** A ring of `radius` centimetres, 11 by default. */
export type Highlight = { target: Target; radius?: number };

export type Pose = {
  camera: Camera;
  performer: FigurePose;
  opponent?: FigurePose;
  /** Centimetres that bodies may press into each other: 1.2 by default, up to 3.5 for chokes. */
  compression?: number;
  arrows?: readonly Arrow[];
  highlights?: readonly Highlight[];
  /** Limbs that the picture must show. A hidden one produces a warning. */
  visibleLimbs?: readonly { role: Role; limb: LimbName }[];
};

export function isAnchor(target: Target): target is Anchor {
  return !Array.isArray(target);
}

export function isArm(name: LimbName): name is ArmName {
  return name === 'leftArm' || name === 'rightArm';
}
