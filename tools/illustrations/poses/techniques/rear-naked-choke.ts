import { derivePose, opponent, performer, type ArmPose, type Pose } from '../../pose';
import { BACK_CONTROL } from '../positions/back-control';
import { REAR_NAKED_CHOKE } from '../positions/rear-naked-choke';

const RAISED_CHIN = { pitch: -20, roll: 8 };
const CHOKING_ARM: ArmPose = {
  ...REAR_NAKED_CHOKE.performer.rightArm,
  jointTarget: opponent.neck(3, -4, 13),
};

const holdSeatbelt = derivePose(BACK_CONTROL, {
  camera: { yaw: -8, pitch: 18 },
  performer: {
    rightArm: {
      jointTarget: opponent.chest(17, 20, 6),
      effectorTarget: opponent.chest(0, 1, 14),
      isLocked: true,
    },
  },
  opponent: {
    leftArm: { jointTarget: [36, 40, 8], effectorTarget: performer.leftShin(0.2, [3, 6, 3]) },
    rightArm: { jointTarget: [-36, 40, 8], effectorTarget: performer.rightShin(0.2, [-3, 6, 3]) },
  },
  highlights: [{ target: opponent.chest(0, 1, 16) }],
});

const wrapNeck = derivePose(holdSeatbelt, {
  camera: { yaw: -4, pitch: 12, closeUp: { target: opponent.neck(0, 0, 4), radius: 45 } },
  performer: {
    leftArm: {
      jointTarget: opponent.chest(-22, -6, 2),
      effectorTarget: opponent.leftForearm(0.7, [0, 4, 4]),
    },
    rightArm: {
      jointTarget: opponent.neck(3, -4, 13),
      effectorTarget: opponent.chest(-17, 15, -3),
      isLocked: true,
    },
  },
  opponent: {
    head: RAISED_CHIN,
    leftArm: { jointTarget: [28, 34, 16], effectorTarget: [8, 38, 32] },
  },
  arrows: [{ from: opponent.chest(20, 2, 20), to: opponent.chest(-12, 4, 20), bend: -0.2 }],
});

const gripBiceps = derivePose(REAR_NAKED_CHOKE, {
  camera: { yaw: 4, pitch: 22, closeUp: { target: opponent.neck(-6, 4, 0), radius: 44 } },
  performer: {
    leftArm: {
      jointTarget: opponent.neck(-36, 2, -2),
      effectorTarget: opponent.neck(-36, 32, -6),
      hand: 'open',
      palmDirection: [-1, 0, 0],
    },
    rightArm: {
      jointTarget: opponent.neck(3, -4, 13),
      effectorTarget: performer.leftUpperArm(0.45, [0, 5, 2]),
      isLocked: true,
    },
  },
  opponent: {
    head: RAISED_CHIN,
    leftArm: { jointTarget: [22, 30, 22], effectorTarget: [12, 26, 48], hand: 'open' },
  },
  highlights: [{ target: performer.leftUpperArm(0.45, [0, 4, 2]), radius: 10 }],
});

const lockArms = derivePose(REAR_NAKED_CHOKE, {
  camera: { yaw: 76, pitch: 14, closeUp: { target: opponent.neck(-4, 8, -8), radius: 42 } },
  performer: {
    chest: { up: [-0.15, 1, -0.25], front: [0, 0, 1] },
    head: { pitch: -12, roll: 20, yaw: -20 },
    rightArm: {
      jointTarget: opponent.neck(3, -4, 13),
      effectorTarget: performer.leftUpperArm(0.65, [-2, 5, -2]),
      isLocked: true,
    },
    leftArm: {
      jointTarget: opponent.neck(-25, 6, 6),
      effectorTarget: opponent.head(-7, 3, -9),
      hand: 'open',
      isLocked: true,
    },
    position: [0, 19, -14],
    pelvis: { up: [0, 1, -0.2], front: [0, 0, 1] },
  },
  opponent: {
    head: { pitch: 8 },
    rightArm: { jointTarget: [-18, 24, 8], effectorTarget: performer.rightShin(0.3, [-3, 6, 3]) },
    leftArm: { jointTarget: [26, 30, 14], effectorTarget: performer.leftShin(0.3, [3, 6, 3]) },
    position: [0, 11, 28],
    pelvis: { up: [0, 1, -1.5], front: [0, 1, 1] },
    chest: { up: [0, 1, -0.3], front: [0, 0, 1] },
  },
  highlights: [{ target: performer.leftForearm(1.05), radius: 10 }],
});

const squeeze = derivePose(REAR_NAKED_CHOKE, {
  camera: { yaw: -8, pitch: 14 },
  performer: { rightArm: CHOKING_ARM },
  opponent: { head: RAISED_CHIN },
  arrows: [
    { from: opponent.neck(54, 4, 6), to: opponent.neck(28, 2, 6) },
    { from: opponent.neck(-58, 4, 6), to: opponent.neck(-32, 2, 6) },
  ],
});

export const steps: Pose[] = [holdSeatbelt, wrapNeck, gripBiceps, lockArms, squeeze];
