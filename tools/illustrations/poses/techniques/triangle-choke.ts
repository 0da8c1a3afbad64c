import { derivePose, DOWN, opponent, performer, UP, type Pose } from '../../pose';
import { CLOSED_GUARD } from '../positions/closed-guard';
import { TRIANGLE_CHOKE } from '../positions/triangle-choke';

const controlWrists = derivePose(CLOSED_GUARD, {
  camera: { yaw: -42, pitch: 28 },
  performer: {
    chest: { up: [-1, 0.15, 0], front: UP },
    leftArm: {
      jointTarget: [-28, 16, -34],
      effectorTarget: opponent.rightForearm(0.85, [0, 4, -3]),
    },
    rightArm: { jointTarget: [-12, 36, 22], effectorTarget: opponent.leftForearm(0.8, [-4, 2, 2]) },
  },
  opponent: {
    chest: { up: [-0.55, 1, 0], front: [-1, 0, 0] },
    leftArm: { jointTarget: [22, 50, 32], effectorTarget: opponent.waist(-3, 0, 15) },
    rightArm: {
      jointTarget: [-4, 46, -14],
      effectorTarget: performer.chest(-4, -2, 14),
      hand: 'open',
    },
  },
  highlights: [
    { target: opponent.leftForearm(0.9), radius: 9 },
    { target: opponent.rightForearm(0.8), radius: 9 },
  ],
});

const shootHips = derivePose(TRIANGLE_CHOKE, {
  camera: { yaw: -38, pitch: 26 },
  performer: {
    position: [2, 34, 0],
    pelvis: { up: [-1, -0.9, 0], front: [-0.7, 1, 0] },
    chest: { up: [-1, -0.35, 0], front: UP },
    head: { pitch: 42 },
    leftLeg: { jointTarget: [22, 68, -24], effectorTarget: [38, 74, 10], isLocked: true },
    rightLeg: { jointTarget: [10, 76, 22], effectorTarget: [33, 82, -12], isLocked: true },
    rightArm: {
      jointTarget: [-18, 18, 30],
      effectorTarget: opponent.rightForearm(0.95, [0, 0, 5]),
    },
  },
  opponent: {
    position: [54, 32, 0],
    pelvis: { up: [-0.8, 0.8, 0], front: [-1, -0.8, 0] },
    chest: { up: [-1, 0.65, 0], front: DOWN },
    head: { pitch: -20, yaw: -15 },
    leftArm: { jointTarget: [30, 32, 36], effectorTarget: [26, 3, 46], hand: 'flat' },
    rightArm: {
      jointTarget: [-4, 46, -12],
      effectorTarget: performer.chest(-6, 0, 15),
      hand: 'open',
      shoulderElevation: 3,
    },
  },
  arrows: [{ from: [-4, 2, 28], to: [-4, 26, 28] }],
});

const cutAngle = derivePose(TRIANGLE_CHOKE, {
  camera: { yaw: -132, pitch: 24 },
  performer: {
    pelvis: { up: [-1, -0.5, 0.25], front: [-0.5, 1, 0] },
    chest: { up: [-1, 0.15, 0.35], front: UP },
    leftArm: { jointTarget: [-18, 48, -16], effectorTarget: performer.rightShin(0.7, [-4, 3, 0]) },
    leftLeg: {
      jointTarget: [12, 44, -48],
      effectorTarget: opponent.pelvis(18, 16, 12),
      foot: 'hook',
      toeDirection: [0.3, 0.7, -0.7],
      isLocked: true,
    },
    rightLeg: {
      jointTarget: [8, 65, 18],
      effectorTarget: [10, 66, -22],
      foot: 'hook',
      isLocked: true,
    },
    rightArm: { jointTarget: [-12, 10, 34], effectorTarget: opponent.rightForearm(0.9, [0, 0, 5]) },
  },
  highlights: [
    { target: performer.rightShin(0.7, [-4, 3, 0]), radius: 9 },
    { target: performer.leftShin(1.1), radius: 11 },
  ],
  arrows: [{ from: [-66, 8, -22], to: [-76, 8, 18], bend: -0.25 }],
});

const lockLegs = derivePose(TRIANGLE_CHOKE, {
  camera: { yaw: -52, pitch: 32 },
  performer: {
    pelvis: cutAngle.performer.pelvis,
    chest: { up: [-1, -0.1, 0.35], front: UP },
    leftLeg: {
      jointTarget: [4, 67, -19],
      effectorTarget: [40, 54, -20],
      foot: 'hook',
      isLocked: true,
    },
  },
  highlights: [{ target: performer.leftThigh(1, [4, -3, -2]), radius: 13 }],
});

const pullHead = derivePose(lockLegs, {
  camera: { yaw: -52, pitch: 28 },
  performer: {
    position: [0, 28, 0],
    chest: { up: [-1, 0, 0.3], front: UP },
    leftArm: { jointTarget: [-28, 40, -26], effectorTarget: opponent.head(7, 2, -8), hand: 'open' },
    rightArm: {
      jointTarget: [-20, 40, 26],
      effectorTarget: opponent.head(-3, 1, -11),
      hand: 'open',
    },
  },
  opponent: { head: { pitch: -25, yaw: -25 } },
  arrows: [{ from: [-18, 78, -26], to: [-42, 54, -26], bend: -0.2 }],
});

export const steps: Pose[] = [controlWrists, shootHips, cutAngle, lockLegs, pullHead];
