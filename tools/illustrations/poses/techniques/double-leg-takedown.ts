import { derivePose, DOWN, opponent, performer, rotatePose, UP, type Pose } from '../../pose';
import { DOUBLE_LEG } from '../positions/double-leg';
import { SIDE_CONTROL } from '../positions/side-control';

const changeLevel: Pose = {
  camera: { yaw: 0, pitch: 12 },
  performer: {
    position: [-62, 64, 0],
    pelvis: { up: [0.8, 1, 0], front: [1, 0, 0] },
    chest: { up: [0.9, 1, 0], front: [1, 0, 0] },
    head: { pitch: -34 },
    leftArm: { jointTarget: [-30, 68, -24], effectorTarget: [0, 76, -18], hand: 'open' },
    rightArm: { jointTarget: [-38, 66, 24], effectorTarget: [-8, 70, 18], hand: 'open' },
    leftLeg: { jointTarget: [-24, 46, -12], effectorTarget: [-32, 7, -12], foot: 'flat' },
    rightLeg: { jointTarget: [-58, 32, 22], effectorTarget: [-96, 17, 20], foot: 'toes' },
  },
  opponent: {
    position: [44, 85, 0],
    pelvis: { up: [-0.15, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.25, 1, 0], front: [-1, 0, 0] },
    head: { pitch: 10 },
    leftArm: { jointTarget: [22, 114, 24], effectorTarget: [0, 134, 16], hand: 'open' },
    rightArm: { jointTarget: [16, 118, -24], effectorTarget: [-4, 142, -16], hand: 'open' },
    leftLeg: { jointTarget: [28, 46, 18], effectorTarget: [38, 7, 20], foot: 'flat' },
    rightLeg: { jointTarget: [34, 46, -19], effectorTarget: [50, 7, -22], foot: 'flat' },
  },
  arrows: [{ from: [-92, 124, 0], to: [-92, 76, 0] }],
};

const shoot = derivePose(changeLevel, {
  performer: {
    position: [-6, 47, 4],
    pelvis: { up: [0.55, 1, 0.08], front: [1, 0, 0] },
    chest: { up: [0.7, 1, 0.3], front: [1, -0.5, 0] },
    head: { pitch: -28 },
    leftArm: { jointTarget: [22, 60, -30], effectorTarget: opponent.rightThigh(0.95, [9, 0, -3]) },
    rightArm: { jointTarget: [22, 56, 36], effectorTarget: opponent.leftThigh(0.95, [9, 0, 4]) },
    leftLeg: { jointTarget: [16, 7, -4], effectorTarget: [-22, 17, -8], foot: 'toes' },
    rightLeg: { jointTarget: [-30, 24, 24], effectorTarget: [-74, 17, 26], foot: 'toes' },
  },
  opponent: {
    position: [48, 85, -2],
    chest: { up: [-0.45, 1, -0.1], front: [-1, 0, 0] },
    leftArm: { jointTarget: [58, 112, 34], effectorTarget: [42, 128, 54], hand: 'open' },
    rightArm: {
      jointTarget: [12, 108, -24],
      effectorTarget: performer.chest(-6, 0, -12),
      hand: 'flat',
    },
  },
  arrows: [{ from: [-62, 66, 10], to: [-14, 84, 10], bend: -0.15 }],
  highlights: [{ target: opponent.leftThigh(0.95, [9, 0, 4]) }],
});

const driveAcross = derivePose(DOUBLE_LEG, {
  compression: 2,
  camera: { yaw: 44, pitch: 12 },
  performer: {
    position: [2, 62, 20],
    pelvis: { up: [0.9, 0.9, -0.15], front: [1, -1, -0.3] },
    chest: { up: [0.9, 0.9, -0.1], front: [1, -1, -0.3] },
    head: { pitch: -32, roll: -10 },
    leftArm: { jointTarget: [14, 66, -22], effectorTarget: opponent.rightThigh(0.9, [8, -3, -4]) },
    rightArm: { jointTarget: [30, 70, 42], effectorTarget: opponent.leftThigh(0.9, [8, -6, 2]) },
    leftLeg: { jointTarget: [20, 34, -2], effectorTarget: [-10, 17, 0], foot: 'toes' },
    rightLeg: {
      jointTarget: [8, 40, 50],
      effectorTarget: [-18, 7, 64],
      foot: 'flat',
      toeDirection: [1, 0, -0.2],
    },
  },
  opponent: {
    position: [48, 80, -10],
    pelvis: { up: [0.1, 1, -0.6], front: [-1, 0.1, 0] },
    chest: { up: [-0.15, 1, -0.7], front: [-1, 0, 0.2] },
    head: { pitch: 20, yaw: -25 },
    leftArm: { jointTarget: [52, 136, 12], effectorTarget: [36, 158, 22], hand: 'open' },
    rightArm: { jointTarget: [44, 86, -64], effectorTarget: [24, 72, -76], hand: 'open' },
    leftLeg: { jointTarget: [38, 60, 28], effectorTarget: [60, 32, 44] },
    rightLeg: { jointTarget: [36, 44, -2], effectorTarget: [54, 10, 4] },
  },
  arrows: [{ from: [64, 140, -60], to: [86, 104, -100], bend: 0.25 }],
});

const landBesideLegs: Pose = {
  camera: { yaw: 50, pitch: 24 },
  performer: {
    position: [-42, 40, 2],
    pelvis: { up: [1, 0.1, -0.15], front: DOWN },
    chest: { up: [1, -0.1, -0.1], front: DOWN },
    head: { pitch: -45 },
    leftArm: { jointTarget: [-18, 16, -32], effectorTarget: [-26, 3, -46], hand: 'flat' },
    rightArm: { jointTarget: [24, 26, 10], effectorTarget: opponent.leftThigh(0.6, [6, -6, 4]) },
    leftLeg: { jointTarget: [-30, 7, -24], effectorTarget: [-70, 17, -24], foot: 'toes' },
    rightLeg: { jointTarget: [-30, 7, 16], effectorTarget: [-70, 17, 18], foot: 'toes' },
  },
  opponent: {
    position: [0, 12, 0],
    pelvis: { up: [0, 0, -1], front: UP },
    chest: { up: [0, 0.1, -1], front: UP },
    head: { pitch: 25 },
    leftArm: { jointTarget: [40, 6, -40], effectorTarget: [68, 3, -28], hand: 'flat' },
    rightArm: { jointTarget: [-36, 6, -62], effectorTarget: [-40, 4, -90], hand: 'open' },
    leftLeg: { jointTarget: [20, 32, 36], effectorTarget: [24, 12, 72] },
    rightLeg: { jointTarget: [2, 36, 36], effectorTarget: [6, 14, 72] },
  },
  highlights: [{ target: opponent.leftThigh(0.6, [6, -6, 4]) }],
};

const settle = derivePose(rotatePose(SIDE_CONTROL, { degrees: -90 }), {
  camera: { yaw: 110, pitch: 27 },
  highlights: [{ target: performer.leftForearm(1.2) }],
});

export const steps: Pose[] = [changeLevel, shoot, driveAcross, landBesideLegs, settle];
