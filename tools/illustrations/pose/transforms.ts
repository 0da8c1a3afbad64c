import {
  isAnchor,
  type Anchor,
  type ArmPose,
  type FigurePose,
  type LegPose,
  type LimbName,
  type Orientation,
  type Pose,
  type Target,
} from './pose';
import {
  add,
  normalize,
  rotate,
  scale,
  subtract,
  toRadians,
  UP,
  ZERO,
  type Vector3,
} from '../math/vector';

type Transform = {
  mapPoint: (point: Vector3) => Vector3;
  mapDirection: (direction: Vector3) => Vector3;
  mapAnchor: (anchor: Anchor) => Anchor;
  isReflection: boolean;
};

/** A right-handed rotation. About the default vertical `axis`, 90 degrees turns +z into +x. */
export type Rotation = { degrees: number; axis?: Vector3; pivot?: Vector3 };

export type PoseOverrides = Partial<Omit<Pose, 'performer' | 'opponent'>> & {
  performer?: Partial<FigurePose>;
  opponent?: Partial<FigurePose>;
};

const OPPOSITE_LIMBS: Record<LimbName, LimbName> = {
  leftArm: 'rightArm',
  rightArm: 'leftArm',
  leftLeg: 'rightLeg',
  rightLeg: 'leftLeg',
};

const IDENTITY: Transform = {
  mapPoint: (point) => point,
  mapDirection: (direction) => direction,
  mapAnchor: (anchor) => anchor,
  isReflection: false,
};

const REFLECTION: Transform = {
  mapPoint: ([x, y, z]) => [x, y, -z],
  mapDirection: ([x, y, z]) => [x, y, -z],
  mapAnchor: (anchor) =>
    'frame' in anchor
      ? { ...anchor, offset: [-anchor.offset[0], anchor.offset[1], anchor.offset[2]] }
      : { ...anchor, limb: OPPOSITE_LIMBS[anchor.limb] },
  isReflection: true,
};

const ROLE_SWAP: Transform = {
  ...IDENTITY,
  mapAnchor: (anchor) => ({
    ...anchor,
    role: anchor.role === 'performer' ? 'opponent' : 'performer',
  }),
};

function createTranslation(offset: Vector3): Transform {
  return { ...IDENTITY, mapPoint: (point) => add(point, offset) };
}

function createRotation({ degrees, axis = UP, pivot = ZERO }: Rotation): Transform {
  const rotation = scale(normalize(axis), toRadians(degrees));
  return {
    ...IDENTITY,
    mapPoint: (point) => add(pivot, rotate(subtract(point, pivot), rotation)),
    mapDirection: (direction) => rotate(direction, rotation),
  };
}

function transformTarget(target: Target, transform: Transform): Target {
  if (!isAnchor(target)) return transform.mapPoint(target);
  const anchor = transform.mapAnchor(target);
  return 'frame' in anchor ? anchor : { ...anchor, offset: transform.mapDirection(anchor.offset) };
}

function transformArm(arm: ArmPose, transform: Transform): ArmPose {
  return {
    ...arm,
    jointTarget: transformTarget(arm.jointTarget, transform),
    effectorTarget: transformTarget(arm.effectorTarget, transform),
    palmDirection: arm.palmDirection && transform.mapDirection(arm.palmDirection),
  };
}

function transformLeg(leg: LegPose, transform: Transform): LegPose {
  return {
    ...leg,
    jointTarget: transformTarget(leg.jointTarget, transform),
    effectorTarget: transformTarget(leg.effectorTarget, transform),
    toeDirection: leg.toeDirection && transform.mapDirection(leg.toeDirection),
  };
}

function transformOrientation({ up, front }: Orientation, transform: Transform): Orientation {
  return { up: transform.mapDirection(up), front: transform.mapDirection(front) };
}

function transformFigure(figure: FigurePose, transform: Transform): FigurePose {
  const { isReflection } = transform;
  const { pitch = 0, yaw = 0, roll = 0 } = figure.head;
  return {
    position: transform.mapPoint(figure.position),
    pelvis: transformOrientation(figure.pelvis, transform),
    chest: transformOrientation(figure.chest, transform),
    head: isReflection ? { pitch, yaw: -yaw, roll: -roll } : figure.head,
    leftArm: transformArm(isReflection ? figure.rightArm : figure.leftArm, transform),
    rightArm: transformArm(isReflection ? figure.leftArm : figure.rightArm, transform),
    leftLeg: transformLeg(isReflection ? figure.rightLeg : figure.leftLeg, transform),
    rightLeg: transformLeg(isReflection ? figure.leftLeg : figure.rightLeg, transform),
  };
}

/** Transforms both figures and keeps the camera angles. Annotations and close-ups are dropped. */
function transformPose(pose: Pose, transform: Transform): Pose {
  return {
    camera: { yaw: pose.camera.yaw, pitch: pose.camera.pitch },
    compression: pose.compression,
    performer: transformFigure(pose.performer, transform),
    opponent: pose.opponent && transformFigure(pose.opponent, transform),
  };
}

export function translateFigure(figure: FigurePose, offset: Vector3): FigurePose {
  return transformFigure(figure, createTranslation(offset));
}

export function rotateFigure(figure: FigurePose, rotation: Rotation): FigurePose {
  return transformFigure(figure, createRotation(rotation));
}

/** Reflects in the plane z = 0, exchanging left and right, also in anchors. */
export function mirrorFigure(figure: FigurePose): FigurePose {
  return transformFigure(figure, REFLECTION);
}

export function translatePose(pose: Pose, offset: Vector3): Pose {
  return transformPose(pose, createTranslation(offset));
}

export function rotatePose(pose: Pose, rotation: Rotation): Pose {
  return transformPose(pose, createRotation(rotation));
}

/** Reflects in the plane z = 0, which gives the same position on the other side. */
export function mirrorPose(pose: Pose): Pose {
  return transformPose(pose, REFLECTION);
}

/** Exchanges the figure in white with the figure in blue. */
export function swapRoles(pose: Pose): Pose {
  const swapped = transformPose(pose, ROLE_SWAP);
  if (!swapped.opponent) throw new Error('swapRoles requires pose.opponent');
  return { ...swapped, performer: swapped.opponent, opponent: swapped.performer };
}

/**
 * Replaces fields of `base`. A limb or orientation is replaced as a whole. `arrows`, `highlights`
 * and `visibleLimbs` are not inherited.
 */
export function derivePose(base: Pose, overrides: PoseOverrides): Pose {
  if (overrides.opponent && !base.opponent) {
    throw new Error('derivePose received overrides.opponent, but base.opponent is undefined');
  }
  return {
    camera: base.camera,
    compression: base.compression,
    ...overrides,
    performer: { ...base.performer, ...overrides.performer },
    opponent: base.opponent && { ...base.opponent, ...overrides.opponent },
  };
}
