import { Material, type BodyPart } from './body-part';
import {
  bindToFrame,
  createCapsuleField,
  createUnion,
  measureRoundedBox,
  smoothMax,
  smoothMin,
  type DistanceField,
} from './distance-field';
import { isBelowJacketHem } from './torso';
import { createFrame, type Frame, toLocalPoint, toWorldPoint } from '../math/frame';
import { add, dot, getDirection, getDistance, type Vector3 } from '../math/vector';
import { isArm, type ArmName, type HandShape, type LegName, type LimbName } from '../pose/pose';
import type { Limb, Skeleton } from '../solver/skeleton';

const SLEEVE = {
  rootRadius: 6.6,
  jointRadius: 5.4,
  cuffRadius: 4.6,
  cuffInset: 4,
  seamRadius: 9.5,
};
const TROUSER_LEG = {
  rootRadius: 9.8,
  jointRadius: 7.1,
  cuffRadius: 5.7,
  cuffInset: 7,
  seamRadius: 19,
};
type HandGeometry = {
  /** Radians. */
  knuckleBend: number;
  middleBend: number;
  /** In hand coordinates, with x toward the thumb side. */
  thumbJoint: Vector3;
  thumbTip: Vector3;
};
const HANDS: Record<HandShape, HandGeometry> = {
  flat: { knuckleBend: 0.08, middleBend: 0.1, thumbJoint: [5, 5.4, 1], thumbTip: [6.3, 8.8, 1.5] },
  open: { knuckleBend: 0.35, middleBend: 0.5, thumbJoint: [5, 5.4, 1], thumbTip: [6.3, 8.8, 1.5] },
  grip: {
    knuckleBend: 1,
    middleBend: 1.35,
    thumbJoint: [4.5, 5.8, 2.4],
    thumbTip: [3.9, 8.8, 4.2],
  },
  clasp: {
    knuckleBend: 0.9,
    middleBend: 1.1,
    thumbJoint: [4.4, 6, 0.5],
    thumbTip: [4.9, 9.6, 1.6],
  },
};
const FINGER_WIDTH = 1.95;

/** Folds radiate from the inside of the elbow or knee and deepen with flexion. */
function createFoldField({ root, joint, direction, pole, side }: Limb): DistanceField {
  const upperDirection = getDirection(root, joint);
  const amplitude = 0.2 + 0.34 * Math.min(1, 1 - dot(upperDirection, direction));
  return bindToFrame(createFrame(joint, add(upperDirection, direction), pole), (x, y, z) => {
    const falloff = Math.exp(-(((Math.sqrt(y * y + z * z) - 12) / 10) ** 2));
    const phase = Math.abs(y) * 0.62 + z * 0.18 + x * 0.3 * side + (y > 0 ? 1.5 : 0);
    return amplitude * falloff * Math.sin(phase);
  });
}

export function buildLimbPart({ role, frames, limbs }: Skeleton, name: LimbName): BodyPart {
  const limb = limbs[name];
  const { rootRadius, jointRadius, cuffRadius, cuffInset, seamRadius } = isArm(name)
    ? SLEEVE
    : TROUSER_LEG;
  const cuff = add(limb.distalJoint, limb.direction, -cuffInset);
  const upper = createCapsuleField(limb.root, limb.joint, rootRadius, jointRadius);
  const lower = createCapsuleField(limb.joint, cuff, jointRadius, cuffRadius);
  const cuffPlane = bindToFrame(createFrame(cuff, limb.direction, limb.pole), (_x, y) => y);
  return {
    role,
    name,
    bounds: { points: [limb.root, limb.joint, cuff], padding: rootRadius + 2 },
    field: (x, y, z) =>
      smoothMin(upper(x, y, z), smoothMax(lower(x, y, z), cuffPlane(x, y, z), 0.8), 0.8),
    foldField: createFoldField(limb),
    getMaterial: (point) =>
      !isArm(name) && (isBelowJacketHem(frames.pelvis, point) || getDistance(point, limb.root) > 27)
        ? Material.trousers
        : Material.jacket,
    torsoSeam: { center: limb.root, radius: seamRadius },
  };
}

/** The four fingers are one slab in two segments; separate capsules would trace as lumps. */
function createFingerFields(shape: HandShape): [proximal: DistanceField, distal: DistanceField] {
  const { knuckleBend, middleBend } = HANDS[shape];
  const createSegmentFrame = (origin: Vector3, angle: number): Frame =>
    createFrame(
      origin,
      [0, Math.cos(angle), Math.sin(angle)],
      [0, -Math.sin(angle), Math.cos(angle)],
    );
  const proximal = createSegmentFrame([0, 8.2, 0], knuckleBend);
  const distal = createSegmentFrame(toWorldPoint(proximal, 0, 4, 0), knuckleBend + middleBend);
  return [
    bindToFrame(proximal, (x, y, z) => measureRoundedBox(x, y - 2, z, 4, 3.3, 1.4, 1.35)),
    bindToFrame(distal, (x, y, z) =>
      measureRoundedBox(x, y - 1.8 + x * x * 0.07, z, 3.8, 3, 1.2, 1.15),
    ),
  ];
}

export function buildHandPart({ role, pose, limbs }: Skeleton, name: ArmName): BodyPart {
  const { distalJoint, direction, extremity, side } = limbs[name];
  const shape = pose[name].hand ?? 'grip';
  const toThumbSide = ([x, y, z]: Vector3): Vector3 => [-side * x, y, z];
  const thumbJoint = toThumbSide(HANDS[shape].thumbJoint);
  const thumbTip = toThumbSide(HANDS[shape].thumbTip);
  const [proximalFingers, distalFingers] = createFingerFields(shape);
  const palm: DistanceField = (x, y, z) =>
    measureRoundedBox(x, y - 5, z, 3.3 + y * 0.08, 4.6, 1.8, 1.7);
  const shapes = [
    palm,
    proximalFingers,
    distalFingers,
    createCapsuleField(toThumbSide([2, 2.5, 0.6]), thumbJoint, 2, 1.4),
    createCapsuleField(thumbJoint, thumbTip, 1.35, 1.15),
  ];
  if (shape === 'grip') shapes.push(createCapsuleField([-1.6, 7.6, 2.6], [1.6, 7.6, 2.6], 2.3));
  const wrist = createCapsuleField(add(distalJoint, direction, -5), distalJoint, 3.1, 2.5);
  return {
    role,
    name: 'hand',
    bounds: { points: [distalJoint, toWorldPoint(extremity, 0, 9, 1)], padding: 10 },
    field: createUnion([bindToFrame(extremity, createUnion(shapes, 0.6)), wrist], 1.5),
    getMaterial: (point) => {
      const [x, y, z] = toLocalPoint(extremity, point);
      const lateral = Math.abs(x);
      const isBetweenFingers = lateral < 0.17 || Math.abs(lateral - FINGER_WIDTH) < 0.17;
      return isBetweenFingers && distalFingers(x, y, z) < 0.9 ? Material.detail : Material.skin;
    },
  };
}

export function buildFootPart({ role, limbs }: Skeleton, name: LegName): BodyPart {
  const { effector: ankle, direction, extremity, side } = limbs[name];
  const heel = createCapsuleField([0, -2.4, -4], [0, 1, -1.6], 2.8, 3);
  const instep = createCapsuleField([side * 0.6, 2, -1.6], [side * 1.7, 12, -4.7], 2.8, 1.9);
  const outerEdge = createCapsuleField([-side * 0.8, 1, -4.4], [-side * 2.2, 11, -5.2], 2, 1.6);
  const bigToe = createCapsuleField([side * 2.2, 13, -5.2], [side * 2.1, 16.6, -5.3], 1.4, 1.3);
  const smallToes = createCapsuleField([side * 0.2, 16, -5.6], [-side * 2.8, 13.6, -5.7], 1, 0.9);
  const forefoot = createCapsuleField([0, 5, -4], [-side * 0.3, 14, -5.3], 2.4, 1.5);
  const foot = createUnion([heel, instep, outerEdge, bigToe, smallToes, forefoot], 1.3);
  const shinPoint = add(ankle, direction, -TROUSER_LEG.cuffInset - 1);
  return {
    role,
    name: 'foot',
    bounds: { points: [shinPoint, ankle, toWorldPoint(extremity, 0, 14, -4)], padding: 9 },
    field: createUnion(
      [bindToFrame(extremity, foot), createCapsuleField(shinPoint, ankle, 3.7, 2.7)],
      1.4,
    ),
    getMaterial: () => Material.skin,
  };
}
