import { derivePose, opponent, performer, UP, type Pose } from '../../pose';
import { CLOSED_GUARD } from '../positions/closed-guard';
import { MOUNT } from '../positions/mount';

const trapSleeve = derivePose(CLOSED_GUARD, {
  camera: { yaw: -30, pitch: 28 },
  performer: {
    chest: { up: [-1, 0.1, 0.25], front: UP },
    leftArm: {
      jointTarget: [-26, 24, -34],
      effectorTarget: opponent.rightForearm(0.7, [0, 5, -2]),
    },
    rightArm: {
      jointTarget: [-14, 10, 42],
      effectorTarget: opponent.leftThigh(0.9, [0, 4, 7]),
      hand: 'open',
    },
  },
  opponent: {
    rightArm: { jointTarget: [2, 46, -14], effectorTarget: performer.chest(-3, -4, 14) },
  },
  highlights: [{ target: opponent.rightForearm(0.7, [0, 5, -2]), radius: 9 }],
});

const pivotUnderLeg = derivePose(trapSleeve, {
  camera: { yaw: -30, pitch: 28 },
  compression: 2,
  performer: {
    position: [2, 18, -2],
    pelvis: { up: [-0.65, -0.25, 0.75], front: UP },
    chest: { up: [-0.45, 0.05, 0.9], front: UP },
    head: { pitch: 30 },
    leftArm: { jointTarget: [-38, 22, 6], effectorTarget: opponent.rightForearm(0.8, [-3, 4, 0]) },
    rightArm: { jointTarget: [22, 7, 34], effectorTarget: opponent.leftShin(0.25, [2, 8, 5]) },
    leftLeg: { jointTarget: [-22, 40, -38], effectorTarget: [-36, 58, -72], foot: 'point' },
    rightLeg: { jointTarget: [18, 56, 22], effectorTarget: opponent.chest(2, -6, -18) },
  },
  opponent: {
    position: [42, 38, 0],
    pelvis: { up: [-0.6, 1, -0.1], front: [-1, 0, 0] },
    chest: { up: [-1, 0.8, -0.2], front: [-1, -0.5, 0] },
    head: { pitch: -10 },
    leftArm: { jointTarget: [-10, 52, 16], effectorTarget: performer.chest(4, -2, 14) },
    rightArm: { jointTarget: [-8, 38, -12], effectorTarget: performer.chest(-8, -6, 14) },
    leftLeg: { jointTarget: [16, 22, 34], effectorTarget: [56, 10, 28], foot: 'point' },
    rightLeg: { jointTarget: [20, 7, -28], effectorTarget: [58, 6, -16], foot: 'point' },
  },
  arrows: [{ from: [6, 78, -62], to: [-40, 78, -76], bend: -0.25 }],
  highlights: [{ target: opponent.leftShin(0.15, [0, -2, 4]), radius: 13 }],
});

const swingLeg = derivePose(pivotUnderLeg, {
  performer: {
    position: [2, 16, -4],
    pelvis: { up: [-0.65, -0.1, 0.75], front: [-0.3, 1, -0.3] },
    chest: { up: [-0.5, 0.1, 0.9], front: [-0.2, 1, -0.2] },
    rightArm: { jointTarget: [8, 36, 36], effectorTarget: opponent.leftThigh(0.85, [0, -6, 4]) },
    leftLeg: { jointTarget: [-24, 12, -42], effectorTarget: [-32, 7, -82], foot: 'point' },
    rightLeg: { jointTarget: [2, 58, 6], effectorTarget: opponent.chest(-8, -6, -16) },
    leftArm: { jointTarget: [-48, 14, 6], effectorTarget: opponent.rightForearm(0.8, [-3, 4, 0]) },
  },
  opponent: {
    position: [28, 50, -16],
    pelvis: { up: [-0.8, 0.05, -0.6], front: [-0.4, -0.7, 0.5] },
    chest: { up: [-0.8, -0.3, -0.5], front: [-0.3, -0.5, 0.8] },
    head: { pitch: 10 },
    leftArm: { jointTarget: [-22, 50, -4], effectorTarget: performer.chest(2, -4, 14) },
    rightArm: { jointTarget: [-22, 14, -24], effectorTarget: performer.chest(-14, -6, 12) },
    leftLeg: { jointTarget: [24, 62, 30], effectorTarget: [62, 72, 30], foot: 'point' },
    rightLeg: { jointTarget: [36, 7, -36], effectorTarget: [72, 7, -18], foot: 'point' },
  },
  arrows: [
    { from: [24, 92, 10], to: [0, 92, -30], bend: -0.3 },
    { from: [-44, 50, -84], to: [-44, 20, -84], bend: -0.2 },
  ],
  camera: { yaw: -64, pitch: 22 },
});

const rollToMount = derivePose(MOUNT, {
  camera: { yaw: -48, pitch: 24 },
  performer: {
    position: [-12, 32, 0],
    chest: { up: [-1, 0.7, 0.2], front: [-0.7, -1, 0] },
    leftArm: { jointTarget: [-46, 38, 38], effectorTarget: opponent.rightForearm(0.7, [0, 5, 0]) },
    rightArm: {
      jointTarget: [-48, 44, -26],
      effectorTarget: opponent.chest(-12, 6, 11),
      hand: 'flat',
    },
    leftLeg: { jointTarget: [-32, 7, 30], effectorTarget: [8, 6, 27], foot: 'point' },
    rightLeg: { jointTarget: [-32, 7, -30], effectorTarget: [8, 6, -27], foot: 'point' },
    pelvis: { up: [-0.5, 1, 0.1], front: [-1, 0, 0] },
    head: { pitch: -10 },
  },
  opponent: {
    leftArm: { jointTarget: [-54, 6, -44], effectorTarget: [-80, 4, -54], hand: 'open' },
    rightArm: { jointTarget: [-46, 6, 46], effectorTarget: [-74, 6, 56], hand: 'open' },
  },
  arrows: [{ from: [14, 62, -20], to: [-20, 88, -24], bend: -0.3 }],
});

export const steps: Pose[] = [trapSleeve, pivotUnderLeg, swingLeg, rollToMount];
