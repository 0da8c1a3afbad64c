import { derivePose, DOWN, opponent, performer, UP, type Pose } from '../../pose';
import { SIDE_CONTROL } from '../positions/side-control';
import { SUPINE } from '../postures';

const RIGHT_KNEE_GRIP = opponent.rightShin(0.1, [2, 7, 0]);
const LEFT_KNEE_GRIP = opponent.leftShin(0.1, [2, 7, 0]);

const gripKnees: Pose = {
  camera: { yaw: -136, pitch: 18 },
  performer: {
    position: [84, 76, 0],
    pelvis: { up: [-1, 0.8, 0], front: [-1, -1, 0] },
    chest: { up: [-1, 0.6, 0], front: [-1, -1, 0] },
    head: { pitch: -28 },
    leftArm: { jointTarget: [34, 78, 22], effectorTarget: RIGHT_KNEE_GRIP },
    rightArm: { jointTarget: [34, 78, -22], effectorTarget: LEFT_KNEE_GRIP },
    leftLeg: { jointTarget: [70, 42, 26], effectorTarget: [92, 7, 28], foot: 'flat' },
    rightLeg: { jointTarget: [70, 42, -26], effectorTarget: [94, 7, -28], foot: 'flat' },
  },
  opponent: {
    ...SUPINE,
    head: { pitch: 28 },
    leftArm: { jointTarget: [-36, 6, -42], effectorTarget: [-16, 4, -62], hand: 'open' },
    leftLeg: { jointTarget: [14, 52, -20], effectorTarget: [48, 30, -14] },
    rightLeg: { jointTarget: [14, 52, 20], effectorTarget: [48, 30, 14] },
    rightArm: { jointTarget: [-22, 7, 28], effectorTarget: [-18, 26, 12], hand: 'open' },
  },
  highlights: [
    { target: RIGHT_KNEE_GRIP, radius: 9 },
    { target: LEFT_KNEE_GRIP, radius: 9 },
  ],
};

const steerLegs = derivePose(gripKnees, {
  camera: { yaw: -104, pitch: 22 },
  performer: {
    head: { pitch: -32 },
    position: [64, 78, 36],
    pelvis: { up: [-0.8, 0.7, -0.55], front: DOWN },
    chest: { up: [-0.7, 0.45, -0.7], front: DOWN },
    leftArm: { jointTarget: [22, 68, 6], effectorTarget: RIGHT_KNEE_GRIP },
    rightArm: { jointTarget: [40, 62, -24], effectorTarget: LEFT_KNEE_GRIP },
    leftLeg: {
      jointTarget: [30, 46, 50],
      effectorTarget: [28, 7, 60],
      foot: 'flat',
      toeDirection: [-0.7, 0, -0.7],
    },
    rightLeg: { jointTarget: [68, 40, 18], effectorTarget: [92, 7, 24], foot: 'flat' },
  },
  opponent: {
    position: [0, 13, 0],
    pelvis: { up: [-1, 0, 0], front: [0, 1, -0.5] },
    leftLeg: { jointTarget: [24, 30, -36], effectorTarget: [56, 8, -32] },
    rightLeg: { jointTarget: [22, 46, -14], effectorTarget: [52, 18, -12] },
  },
  arrows: [{ from: [30, 56, -38], to: [30, 26, -72], bend: -0.25 }],
});

const stepAround = derivePose(steerLegs, {
  camera: { yaw: -112, pitch: 22 },
  performer: {
    position: [6, 74, 48],
    pelvis: { up: [0.05, 0.5, -1], front: DOWN },
    chest: { up: [0.1, 0.2, -1], front: DOWN },
    head: { pitch: -28, yaw: -20 },
    leftArm: { jointTarget: [0, 58, -6], effectorTarget: RIGHT_KNEE_GRIP },
    rightArm: { jointTarget: [32, 54, -14], effectorTarget: LEFT_KNEE_GRIP },
    leftLeg: {
      jointTarget: [-18, 42, 42],
      effectorTarget: [-26, 7, 62],
      foot: 'flat',
      toeDirection: [-0.3, 0, -1],
    },
    rightLeg: { jointTarget: [18, 42, 24], effectorTarget: [18, 7, 40], foot: 'flat' },
  },
  opponent: {
    position: [0, 15, 0],
    pelvis: { up: [-1, 0, 0], front: [0, 1, -0.9] },
    leftLeg: { jointTarget: [32, 16, -32], effectorTarget: [68, 7, -20] },
    rightLeg: { jointTarget: [22, 34, -24], effectorTarget: [58, 20, -16] },
  },
  arrows: [{ from: [40, 4, 96], to: [-46, 4, 84], bend: 0.3 }],
});

const dropShoulder = derivePose(stepAround, {
  camera: { yaw: -148, pitch: 24 },
  performer: {
    position: [-26, 48, 44],
    pelvis: { up: [0.3, -0.2, -1], front: DOWN },
    chest: { up: [0.45, -0.3, -1], front: [0.6, -1, 0.3] },
    head: { pitch: -45 },
    leftArm: { jointTarget: [-2, 28, -22], effectorTarget: RIGHT_KNEE_GRIP },
    rightArm: { jointTarget: [34, 48, 8], effectorTarget: LEFT_KNEE_GRIP },
    leftLeg: { jointTarget: [-48, 24, 56], effectorTarget: [-62, 17, 94], foot: 'toes' },
    rightLeg: { jointTarget: [-4, 18, 38], effectorTarget: [-6, 17, 80], foot: 'toes' },
  },
  opponent: {
    position: [0, 12, 0],
    pelvis: { up: [-1, 0, 0], front: [0, 1, -0.4] },
    chest: { up: [-1, 0, 0], front: UP },
    head: { pitch: 12 },
    leftArm: { jointTarget: [-36, 6, -42], effectorTarget: [-16, 4, -62], hand: 'open' },
    rightArm: { jointTarget: [-44, 6, 44], effectorTarget: [-68, 4, 58], hand: 'open' },
    rightLeg: { jointTarget: [26, 38, -16], effectorTarget: [54, 10, 2] },
    leftLeg: { jointTarget: [24, 24, -40], effectorTarget: [56, 7, -24] },
  },
  arrows: [{ from: [-14, 92, -6], to: [-14, 64, -6] }],
  compression: 2.5,
  highlights: [{ target: performer.leftUpperArm(0, [0, -5, 0]), radius: 11 }],
});

const settle = derivePose(SIDE_CONTROL, {
  camera: { yaw: -132, pitch: 27 },
  highlights: [{ target: performer.leftForearm(1.2) }],
});

export const steps: Pose[] = [gripKnees, steerLegs, stepAround, dropShoulder, settle];
