import { derivePose, opponent, performer, type Pose } from '../../pose';
import { CLOSED_GUARD } from '../positions/closed-guard';
import { MOUNT } from '../positions/mount';

const takeGrips = derivePose(CLOSED_GUARD, {
  camera: { yaw: -28, pitch: 24 },
  performer: {
    leftArm: { jointTarget: [-14, 46, -10], effectorTarget: opponent.chest(-6, 8, 11) },
    rightArm: { jointTarget: [-22, 12, 34], effectorTarget: opponent.leftForearm(0.6, [0, 2, 6]) },
  },
  opponent: {
    chest: { up: [-0.55, 1, 0], front: [-1, 0, 0] },
    head: { pitch: -8 },
    leftArm: { jointTarget: [8, 44, 24], effectorTarget: performer.waist(9, 4, 12) },
  },
  highlights: [
    { target: opponent.chest(-6, 8, 11), radius: 9 },
    { target: opponent.leftForearm(0.6, [0, 2, 6]), radius: 9 },
  ],
});

const placeShin = derivePose(takeGrips, {
  camera: { yaw: -14, pitch: 22 },
  compression: 2,
  performer: {
    position: [-8, 16, -8],
    pelvis: { up: [-1, 0, 0.1], front: [0, 0.5, 1] },
    chest: { up: [-1, 0.2, 0.3], front: [0.2, 0.9, 0.8] },
    head: { pitch: 30 },
    leftArm: { jointTarget: [-18, 52, -6], effectorTarget: opponent.chest(-5, 8, 11) },
    rightArm: { jointTarget: [-26, 7, 34], effectorTarget: opponent.leftForearm(0.8, [0, 0, 5]) },
    leftLeg: {
      jointTarget: [20, 42, 16],
      effectorTarget: [28, 36, -24],
      foot: 'hook',
      isLocked: true,
    },
    rightLeg: { jointTarget: [6, 7, 36], effectorTarget: [46, 7, 42] },
  },
  opponent: {
    position: [46, 28, 0],
    pelvis: { up: [-0.3, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.9, 1, 0], front: [-1, 0, 0] },
    leftArm: { jointTarget: [-2, 50, 26], effectorTarget: [-26, 32, 28] },
    rightArm: { jointTarget: [10, 46, -32], effectorTarget: performer.waist(-17, 0, 0) },
    leftLeg: { jointTarget: [14, 7, 20], effectorTarget: [54, 6, 14], foot: 'point' },
    rightLeg: { jointTarget: [14, 7, -24], effectorTarget: [54, 6, -14], foot: 'point' },
  },
  highlights: [{ target: performer.leftShin(0), radius: 12 }],
});

const loadWeight = derivePose(placeShin, {
  performer: {
    chest: { up: [-1, 0.05, 0.2], front: [0, 0.9, 0.8] },
    leftArm: { jointTarget: [-36, 48, -4], effectorTarget: opponent.chest(-5, 8, 11) },
    rightArm: { jointTarget: [-36, 6, 38], effectorTarget: opponent.leftForearm(0.8, [0, 0, 5]) },
    leftLeg: {
      jointTarget: [6, 48, 18],
      effectorTarget: [16, 42, -22],
      foot: 'hook',
      isLocked: true,
    },
  },
  opponent: {
    position: [30, 46, 0],
    pelvis: { up: [-0.8, 1, 0], front: [-1, -0.5, 0] },
    chest: { up: [-1, 0.45, 0.1], front: [-0.5, -1, 0] },
    head: { pitch: -20 },
    leftArm: { jointTarget: [-16, 44, 34], effectorTarget: [-36, 28, 24] },
    rightArm: {
      jointTarget: [-22, 62, -26],
      effectorTarget: performer.leftUpperArm(0.4, [0, 4, -4]),
    },
  },
  arrows: [{ from: [46, 72, 0], to: [8, 92, 0], bend: 0.2 }],
  camera: { yaw: -158, pitch: 18 },
});

const scissorLegs = derivePose(loadWeight, {
  camera: { yaw: -158, pitch: 26 },
  performer: {
    position: [-4, 17, -2],
    pelvis: { up: [-1, 0, -0.1], front: [0, 0.1, 1] },
    chest: { up: [-1, 0.2, 0], front: [0, 0.45, 1] },
    head: { pitch: 20 },
    leftArm: { jointTarget: [-32, 48, 14], effectorTarget: opponent.chest(-4, 8, 11) },
    rightArm: { jointTarget: [-30, 6, 28], effectorTarget: opponent.leftForearm(0.8, [-4, 0, 0]) },
    leftLeg: {
      jointTarget: [4, 38, 38],
      effectorTarget: [26, 56, 16],
      foot: 'hook',
      isLocked: true,
    },
    rightLeg: { jointTarget: [32, 7, 20], effectorTarget: [70, 7, 10] },
  },
  opponent: {
    position: [32, 38, 44],
    pelvis: { up: [-0.8, 0.3, 0.5], front: [-0.4, -0.3, -0.8] },
    chest: { up: [-0.9, 0.1, 0.4], front: [-0.4, -0.1, -0.9] },
    head: { pitch: 10 },
    leftArm: { jointTarget: [-16, 10, 50], effectorTarget: [-40, 18, 36] },
    rightArm: { jointTarget: [0, 80, 54], effectorTarget: [-20, 98, 50], hand: 'open' },
    leftLeg: { jointTarget: [44, 14, 24], effectorTarget: [80, 12, 36], foot: 'point' },
    rightLeg: { jointTarget: [36, 62, 8], effectorTarget: [72, 42, 14], foot: 'point' },
  },
  arrows: [
    { from: [44, 72, 4], to: [30, 84, 52], bend: 0.25 },
    { from: [44, 4, 2], to: [44, 4, -34] },
  ],
});

const followToMount = derivePose(MOUNT, {
  camera: { yaw: -150, pitch: 24 },
  performer: {
    chest: { up: [-1, 0.8, -0.1], front: [-1, -0.5, 0] },
    leftArm: { jointTarget: [-34, 46, 20], effectorTarget: opponent.chest(-4, 8, 12) },
    rightArm: { jointTarget: [-46, 42, -32], effectorTarget: opponent.leftForearm(0.7, [0, 5, 0]) },
    pelvis: { up: [-0.5, 1, 0], front: [-1, 0, 0] },
    position: [-10, 32, 0],
  },
  opponent: {
    leftArm: { jointTarget: [-52, 6, -44], effectorTarget: [-82, 8, -48], hand: 'open' },
    rightArm: { jointTarget: [-52, 6, 44], effectorTarget: [-74, 4, 62], hand: 'open' },
  },
  arrows: [{ from: [14, 82, 0], to: [14, 56, 0] }],
});

export const steps: Pose[] = [takeGrips, placeShin, loadWeight, scissorLegs, followToMount];
