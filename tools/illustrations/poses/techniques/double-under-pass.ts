import { derivePose, DOWN, opponent, performer, UP, type Pose } from '../../pose';
import { SIDE_CONTROL } from '../positions/side-control';

const FAR_COLLAR_GRIP = opponent.chest(-9, 3, 12);

const scoopLegs: Pose = {
  camera: { yaw: -14, pitch: 20 },
  compression: 2,
  performer: {
    position: [62, 28, 0],
    pelvis: { up: [-1, 0.7, 0], front: [-1, -1, 0] },
    chest: { up: [-1, 0.55, 0], front: [-1, -1, 0] },
    head: { pitch: -35 },
    leftArm: { jointTarget: [14, 24, 28], effectorTarget: opponent.rightThigh(0.25, [-11, 4, 2]) },
    rightArm: {
      jointTarget: [14, 24, -28],
      effectorTarget: opponent.leftThigh(0.25, [-11, 4, -2]),
    },
    leftLeg: { jointTarget: [30, 7, 28], effectorTarget: [70, 17, 16], foot: 'toes' },
    rightLeg: { jointTarget: [30, 7, -28], effectorTarget: [70, 17, -16], foot: 'toes' },
  },
  opponent: {
    position: [0, 14, 0],
    pelvis: { up: [-1, -0.15, 0], front: UP },
    chest: { up: [-1, 0, 0], front: UP },
    head: { pitch: 22 },
    leftArm: { jointTarget: [-36, 6, -44], effectorTarget: [-14, 4, -62], hand: 'open' },
    rightArm: { jointTarget: [-42, 6, 46], effectorTarget: [-20, 4, 66], hand: 'open' },
    leftLeg: { jointTarget: [14, 56, -20], effectorTarget: [52, 68, -20] },
    rightLeg: { jointTarget: [14, 56, 20], effectorTarget: [52, 66, 20] },
  },
  arrows: [{ from: [26, 4, 50], to: [-8, 14, 46], bend: 0.3 }],
};

const liftHips = derivePose(scoopLegs, {
  performer: {
    position: [42, 27, 0],
    pelvis: { up: [-0.35, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.55, 1, 0], front: [-1, 0, 0] },
    head: { pitch: -10 },
    leftArm: { jointTarget: [6, 50, 28], effectorTarget: [-10, 54, 3] },
    rightArm: { jointTarget: [6, 50, -28], effectorTarget: [-10, 54, -3] },
    leftLeg: { jointTarget: [8, 7, 22], effectorTarget: [48, 17, 14], foot: 'toes' },
    rightLeg: { jointTarget: [8, 7, -22], effectorTarget: [48, 17, -14], foot: 'toes' },
  },
  opponent: {
    position: [2, 34, 0],
    pelvis: { up: [-1, -0.9, 0], front: UP },
    chest: { up: [-1, -0.3, 0], front: UP },
    head: { pitch: 30 },
    leftLeg: { jointTarget: [10, 76, -16], effectorTarget: [48, 88, -20] },
    rightLeg: { jointTarget: [10, 76, 16], effectorTarget: [48, 86, 20] },
  },
  arrows: [{ from: [-54, 46, 0], to: [-30, 66, 0], bend: -0.15 }],
  highlights: [{ target: performer.leftForearm(1.2), radius: 9 }],
});

const stack = derivePose(liftHips, {
  camera: { yaw: -30, pitch: 12 },
  performer: {
    position: [26, 66, 14],
    pelvis: { up: [-1, 0.15, 0], front: DOWN },
    chest: { up: [-1, 0, -0.1], front: DOWN },
    head: { pitch: -30 },
    leftArm: { jointTarget: [-38, 40, 28], effectorTarget: FAR_COLLAR_GRIP },
    rightArm: { jointTarget: [10, 44, -12], effectorTarget: opponent.pelvis(11, 10, -12) },
    leftLeg: { jointTarget: [24, 30, 34], effectorTarget: [62, 17, 42], foot: 'toes' },
    rightLeg: { jointTarget: [50, 34, -4], effectorTarget: [90, 17, -4], foot: 'toes' },
  },
  opponent: {
    position: [-10, 44, 0],
    pelvis: { up: [-0.35, -1, 0], front: [-1, 0.35, 0] },
    chest: { up: [-1, -0.55, 0], front: UP },
    head: { pitch: 26 },
    leftLeg: { jointTarget: [-48, 56, -20], effectorTarget: [-86, 72, -26] },
    rightLeg: { jointTarget: [-46, 62, 10], effectorTarget: [-70, 94, 12] },
  },
  arrows: [{ from: [40, 94, 10], to: [-10, 102, 10], bend: -0.15 }],
  highlights: [{ target: FAR_COLLAR_GRIP, radius: 9 }],
});

const walkAround = derivePose(stack, {
  camera: { yaw: -62, pitch: 22 },
  performer: {
    position: [-4, 48, 52],
    pelvis: { up: [-0.4, 0.2, -1], front: DOWN },
    chest: { up: [-0.4, 0.15, -1], front: DOWN },
    head: { pitch: -40 },
    leftArm: { jointTarget: [-46, 30, 18], effectorTarget: FAR_COLLAR_GRIP },
    rightArm: { jointTarget: [12, 36, 12], effectorTarget: opponent.pelvis(0, 6, -13) },
    leftLeg: { jointTarget: [-28, 18, 64], effectorTarget: [-22, 17, 104], foot: 'toes' },
    rightLeg: { jointTarget: [8, 7, 38], effectorTarget: [30, 17, 72], foot: 'toes' },
  },
  opponent: {
    position: [-4, 30, -4],
    pelvis: { up: [-1, -0.8, 0.1], front: [-0.6, 0.8, -0.6] },
    chest: { up: [-1, -0.2, 0], front: UP },
    head: { pitch: 22 },
    leftLeg: { jointTarget: [-18, 42, -48], effectorTarget: [8, 32, -78] },
    rightLeg: { jointTarget: [-22, 62, -22], effectorTarget: [-12, 62, -62] },
    rightArm: { jointTarget: [-54, 6, 44], effectorTarget: [-74, 4, 62], hand: 'open' },
  },
  arrows: [{ from: [-4, 84, -24], to: [-4, 78, -74], bend: -0.25 }],
});

const settle = derivePose(SIDE_CONTROL, {
  camera: { yaw: -108, pitch: 28 },
  highlights: [{ target: performer.leftForearm(1.2) }],
});

export const steps: Pose[] = [scoopLegs, liftHips, stack, walkAround, settle];
