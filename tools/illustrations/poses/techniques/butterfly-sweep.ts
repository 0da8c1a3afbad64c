import { derivePose, DOWN, opponent, performer, type Pose } from '../../pose';
import { BUTTERFLY_GUARD } from '../positions/butterfly-guard';
import { MOUNT } from '../positions/mount';

const setHooks = derivePose(BUTTERFLY_GUARD, {
  camera: { yaw: 4, pitch: 14 },
  performer: {
    leftArm: { jointTarget: [2, 52, -28], effectorTarget: opponent.rightUpperArm(0.9, [0, 0, -6]) },
    rightArm: { jointTarget: [2, 52, 32], effectorTarget: opponent.leftUpperArm(0.9, [0, 0, 6]) },
    position: [-24, 12, 0],
    rightLeg: {
      jointTarget: [8, 36, 28],
      effectorTarget: [43, 19, 10],
      foot: 'hook',
      toeDirection: [0.6, 0.5, 0.6],
    },
    leftLeg: { jointTarget: [6, 36, -28], effectorTarget: [36, 13, -9], foot: 'hook' },
    chest: { up: [0.4, 1, 0], front: [1, 0, 0] },
  },
  highlights: [{ target: performer.rightShin(1, [5, 3, 4]), radius: 12 }],
  opponent: {
    leftArm: { jointTarget: [14, 56, 22], effectorTarget: performer.chest(10, 4, 11) },
    position: [48, 44, 0],
    rightArm: { jointTarget: [14, 56, -22], effectorTarget: performer.chest(-10, 4, 11) },
    pelvis: { up: [-0.5, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.8, 1, 0], front: [-1, 0, 0] },
    head: { pitch: -5 },
    leftLeg: { jointTarget: [28, 7, 29], effectorTarget: [68, 6, 20], foot: 'point' },
    rightLeg: { jointTarget: [28, 7, -29], effectorTarget: [68, 6, -20], foot: 'point' },
  },
});

const takeUnderhook = derivePose(setHooks, {
  camera: { yaw: -10, pitch: 18 },
  compression: 2,
  performer: {
    position: [-10, 12, 0],
    chest: { up: [0.35, 1, -0.1], front: [1, 0, -0.2] },
    head: { pitch: -5, yaw: -25, roll: -15 },
    leftArm: {
      jointTarget: [-6, 32, -34],
      effectorTarget: opponent.rightUpperArm(0.9, [2, 0, -6]),
    },
    rightArm: { jointTarget: [22, 54, 22], effectorTarget: opponent.waist(-4, 6, -13) },
    leftLeg: { jointTarget: [14, 30, -34], effectorTarget: [38, 14, -9], foot: 'hook' },
    rightLeg: { jointTarget: [14, 38, 28], effectorTarget: [38, 18, 10], foot: 'hook' },
  },
  opponent: {
    head: { pitch: 5, yaw: -15, roll: -15 },
    leftArm: { jointTarget: [4, 74, 32], effectorTarget: performer.chest(10, 4, -12) },
    rightArm: { jointTarget: [12, 48, -24], effectorTarget: performer.waist(-17, 6, 0) },
    position: [46, 42, 0],
    pelvis: { up: [-0.35, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.55, 1, 0], front: [-1, 0, 0] },
  },
  highlights: [{ target: performer.rightForearm(0.2), radius: 12 }],
});

const trapElbow = derivePose(takeUnderhook, {
  camera: { yaw: -160, pitch: 18 },
  performer: {
    chest: { up: [0.35, 1, -0.25], front: [1, 0, -0.3] },
    leftLeg: { jointTarget: [8, 20, -40], effectorTarget: [32, 9, -8], foot: 'hook' },
  },
  opponent: { chest: { up: [-0.7, 1, -0.2], front: [-1, 0, 0.15] } },
  highlights: [{ target: opponent.rightUpperArm(0.9, [2, 0, -6]) }],
});

const liftHook = derivePose(trapElbow, {
  camera: { yaw: -26, pitch: 24 },
  performer: {
    position: [-4, 17, 4],
    pelvis: { up: [-0.8, 0.2, -0.5], front: [0.5, 0.6, -0.6] },
    chest: { up: [-0.65, 0.1, -0.75], front: [0.7, 0.45, -0.55] },
    head: { pitch: 10, roll: 15 },
    leftArm: {
      jointTarget: [-14, 6, -48],
      effectorTarget: opponent.rightUpperArm(0.9, [0, -2, -5]),
    },
    rightArm: { jointTarget: [-6, 58, -8], effectorTarget: opponent.waist(-6, 6, -13) },
    leftLeg: { jointTarget: [32, 9, -12], effectorTarget: [46, 15, 24], foot: 'toes' },
    rightLeg: {
      jointTarget: [14, 54, 22],
      effectorTarget: opponent.leftThigh(0.7, [3, -11, 3]),
      foot: 'hook',
      toeDirection: [0.1, 0.7, 0.7],
    },
  },
  opponent: {
    position: [36, 52, -18],
    pelvis: { up: [-0.8, 0.1, -0.55], front: [-0.4, -0.7, 0.5] },
    chest: { up: [-0.7, -0.1, -0.7], front: [-0.45, -0.5, 0.7] },
    head: { pitch: -35, yaw: -20 },
    leftArm: { jointTarget: [-22, 66, -22], effectorTarget: performer.chest(16, 8, -6) },
    rightArm: { jointTarget: [2, 14, -36], effectorTarget: performer.waist(-12, 4, 10) },
    leftLeg: { jointTarget: [46, 84, 12], effectorTarget: [84, 78, 22], foot: 'point' },
    rightLeg: { jointTarget: [38, 7, -34], effectorTarget: [76, 6, -22], foot: 'point' },
  },
  arrows: [{ from: [30, 96, -10], to: [-14, 82, -40], bend: -0.25 }],
  highlights: [{ target: performer.rightShin(1, [3, 3, 0]) }],
});

const followToMount = derivePose(MOUNT, {
  camera: { yaw: -42, pitch: 22 },
  compression: 2,
  performer: {
    pelvis: { up: [-1, 0.7, 0], front: [-0.5, -1, 0] },
    chest: { up: [-1, 0.15, 0], front: DOWN },
    head: { pitch: -25, yaw: -20 },
    leftArm: { jointTarget: [-54, 26, 38], effectorTarget: opponent.rightUpperArm(0.9, [0, 3, 5]) },
    rightArm: { jointTarget: [-44, 10, -32], effectorTarget: [-72, 4, -18], hand: 'flat' },
  },
  opponent: {
    leftArm: { jointTarget: [-66, 24, -32], effectorTarget: [-84, 10, -48], hand: 'open' },
    rightArm: { jointTarget: [-40, 12, 42], effectorTarget: performer.waist(-16, 0, 0) },
  },
  arrows: [{ from: [-16, 88, 0], to: [-16, 66, 0] }],
});

export const steps: Pose[] = [setHooks, takeUnderhook, trapElbow, liftHook, followToMount];
