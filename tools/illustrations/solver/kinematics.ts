import { resolveTarget, type Limb, type Skeleton, type TorsoFrames } from './skeleton';
import { createFrame, toWorldPoint, type Frame } from '../math/frame';
import {
  add,
  clamp,
  cross,
  getDirection,
  getDistance,
  getLength,
  normalize,
  reject,
  rotate,
  scale,
  subtract,
  toRadians,
  UP,
  ZERO,
  type Vector3,
} from '../math/vector';
import {
  isAnchor,
  isArm,
  LIMB_NAMES,
  ROLES,
  type FigurePose,
  type FootShape,
  type LegPose,
  type LimbName,
  type Orientation,
  type Pose,
  type Role,
} from '../pose/pose';

/**
 * Start indices of the offsets that the solver optimises for each figure. A limb has three
 * effector offsets and a swivel. All are scaled so that one unit moves the body about 1 cm.
 */
export const PARAMETER_INDEX = { position: 0, pelvis: 3, chest: 6, head: 9, limbs: 12 } as const;
export const PARAMETERS_PER_FIGURE = 28;
const PARAMETERS_PER_LIMB = 4;

const ARM_LENGTHS = { upper: 29, lower: 31, minimumSpan: 14 };
const LEG_LENGTHS = { upper: 43, lower: 41, minimumSpan: 17 };
const WRIST_TO_PALM = 6;
const PLANTAR_FLEXION_DEGREES: Record<Exclude<FootShape, 'flat'>, number> = {
  toes: -5,
  hook: 0,
  relaxed: 35,
  point: 72,
};

type LimbReference = { role: Role; name: LimbName };
type SkeletonBuilder = (parameters: readonly number[]) => Skeleton[];

function readVector(parameters: readonly number[], index: number, factor = 1): Vector3 {
  return [
    parameters[index]! * factor,
    parameters[index + 1]! * factor,
    parameters[index + 2]! * factor,
  ];
}

function orientFrame({ up, front }: Orientation, rotation: Vector3): Frame {
  return createFrame(ZERO, rotate(up, rotation), rotate(front, rotation));
}

function buildTorso(figure: FigurePose, parameters: readonly number[], start: number): TorsoFrames {
  const pelvis = orientFrame(
    figure.pelvis,
    readVector(parameters, start + PARAMETER_INDEX.pelvis, 1 / 35),
  );
  const chest = orientFrame(
    figure.chest,
    readVector(parameters, start + PARAMETER_INDEX.chest, 1 / 35),
  );
  const waist = createFrame(ZERO, add(pelvis.up, chest.up), add(pelvis.front, chest.front));
  pelvis.origin = add(figure.position, readVector(parameters, start + PARAMETER_INDEX.position));
  waist.origin = add(add(pelvis.origin, pelvis.up, 12), waist.up, 8);
  chest.origin = add(add(waist.origin, waist.up, 8), chest.up, 8);
  const neck = { ...chest, origin: toWorldPoint(chest, 0, 15, -1) };

  const { pitch = 0, yaw = 0, roll = 0 } = figure.head;
  const head = [
    scale(chest.up, -toRadians(yaw)),
    scale(chest.right, -toRadians(pitch)),
    scale(chest.front, toRadians(roll)),
    readVector(parameters, start + PARAMETER_INDEX.head, 1 / 18),
  ].reduce(orientFrame, chest);
  const skullBase = add(neck.origin, normalize(add(chest.up, head.up)), 6.5);
  head.origin = add(add(skullBase, head.up, 8), head.front, 2);
  return { pelvis, waist, chest, neck, head };
}

function getShoulder(chest: Frame, side: number, elevation: number, elbow: Vector3): Vector3 {
  const rest = toWorldPoint(chest, side * (17.5 - elevation), 8.5 + elevation, 0);
  return add(rest, reject(getDirection(rest, elbow), chest.right), 3);
}

function orientFoot(leg: LegPose, ankle: Vector3, shin: Vector3, anterior: Vector3): Frame {
  const { foot = 'relaxed', toeDirection } = leg;
  if (foot === 'flat') return createFrame(ankle, reject(toeDirection ?? anterior, UP), UP);
  const angle = toRadians(PLANTAR_FLEXION_DEGREES[foot]);
  const toes = add(scale(anterior, Math.cos(angle)), shin, Math.sin(angle));
  const instep = add(scale(anterior, Math.sin(angle)), shin, -Math.cos(angle));
  return createFrame(ankle, toeDirection ?? toes, instep);
}

/** Two-bone inverse kinematics. */
function buildLimb(
  skeleton: Skeleton,
  name: LimbName,
  skeletons: readonly Skeleton[],
  effectorOffset: Vector3,
  swivel: number,
): Limb {
  const { pose, frames } = skeleton;
  const side = name === 'rightArm' || name === 'rightLeg' ? 1 : -1;
  const { upper, lower, minimumSpan } = isArm(name) ? ARM_LENGTHS : LEG_LENGTHS;
  const jointTarget = resolveTarget(pose[name].jointTarget, skeletons);
  const effectorTarget = resolveTarget(pose[name].effectorTarget, skeletons);
  const root = isArm(name)
    ? getShoulder(frames.chest, side, pose[name].shoulderElevation ?? 0, jointTarget)
    : toWorldPoint(frames.pelvis, side * 9, 0, 0);

  const goal = add(effectorTarget, effectorOffset);
  const axis = getDirection(root, goal);
  const span = clamp(getDistance(root, goal), minimumSpan, upper + lower - 0.05);
  const bend = reject(subtract(jointTarget, root), axis);
  // A joint target on the axis defines no bend plane; the limb then bends forward.
  const bendDirection = getLength(bend) > 1e-3 ? bend : cross(frames.pelvis.right, axis);
  const pole = rotate(normalize(bendDirection), scale(axis, swivel));
  const axialDistance = (upper * upper - lower * lower + span * span) / (2 * span);
  const radialDistance = Math.sqrt(Math.max(0, upper * upper - axialDistance * axialDistance));
  const joint = add(add(root, axis, axialDistance), pole, radialDistance);
  const effector = add(root, axis, span);
  const direction = getDirection(joint, effector);

  const distalJoint = isArm(name) ? add(effector, direction, -WRIST_TO_PALM) : effector;
  const extremity = isArm(name)
    ? createFrame(distalJoint, direction, pole)
    : orientFoot(pose[name], effector, direction, cross(cross(axis, pole), direction));
  return {
    side,
    root,
    joint,
    distalJoint,
    effector,
    direction,
    pole,
    jointTarget,
    effectorTarget,
    extremity,
  };
}

/** Orders limbs after the limbs that they are anchored to. Cyclic anchors get three passes. */
function getLimbBuildOrder(pose: Pose): LimbReference[] {
  const order: LimbReference[] = [];
  const visitStates = new Map<string, 'visiting' | 'visited'>();
  let hasCycle = false;

  function visitLimb(role: Role, name: LimbName): void {
    const limb = pose[role]?.[name];
    const state = visitStates.get(role + name);
    if (state === 'visiting') hasCycle = true;
    if (!limb || state) return;
    visitStates.set(role + name, 'visiting');
    for (const target of [limb.jointTarget, limb.effectorTarget]) {
      if (isAnchor(target) && 'limb' in target) visitLimb(target.role, target.limb);
    }
    visitStates.set(role + name, 'visited');
    order.push({ role, name });
  }

  for (const role of ROLES) for (const name of LIMB_NAMES) visitLimb(role, name);
  return hasCycle ? [...order, ...order, ...order] : order;
}

/** Returns the function from solver parameters to skeletons, performer first. */
export function createSkeletonBuilder(pose: Pose): SkeletonBuilder {
  const buildOrder = getLimbBuildOrder(pose);
  const figures = pose.opponent ? [pose.performer, pose.opponent] : [pose.performer];

  return (parameters) => {
    const skeletons = figures.map((figure, index) => ({
      role: ROLES[index]!,
      pose: figure,
      frames: buildTorso(figure, parameters, index * PARAMETERS_PER_FIGURE),
      // buildOrder contains every limb, so the loop below completes the record.
      limbs: {} as Skeleton['limbs'],
    }));
    for (const { role, name } of buildOrder) {
      const figureIndex = ROLES.indexOf(role);
      const start =
        figureIndex * PARAMETERS_PER_FIGURE +
        PARAMETER_INDEX.limbs +
        LIMB_NAMES.indexOf(name) * PARAMETERS_PER_LIMB;
      const skeleton = skeletons[figureIndex]!;
      const swivel = parameters[start + 3]! / 20;
      skeleton.limbs[name] = buildLimb(
        skeleton,
        name,
        skeletons,
        readVector(parameters, start),
        swivel,
      );
    }
    return skeletons;
  };
}
