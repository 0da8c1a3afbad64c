import { derivePose, opponent, performer, swapRoles, UP, type Pose } from '../../pose';
import { CLOSED_GUARD } from '../positions/closed-guard';

const LAPEL_GRIP = opponent.chest(2, -6, 14);
const SLEEVE_GRIP = opponent.leftForearm(0.85, [2, 5, 0]);

const takeGrips = derivePose(swapRoles(CLOSED_GUARD), {
  camera: { yaw: -148, pitch: 24 },
  performer: {
    chest: { up: [-0.3, 1, 0], front: [-1, 0, 0] },
    head: { pitch: -10 },
    leftArm: { jointTarget: [0, 48, 14], effectorTarget: LAPEL_GRIP },
    rightArm: { jointTarget: [14, 48, -13], effectorTarget: SLEEVE_GRIP },
  },
  opponent: {
    leftArm: { jointTarget: [-20, 20, -28], effectorTarget: [0, 38, -8], hand: 'open' },
    rightArm: { jointTarget: [-36, 6, 44], effectorTarget: [-14, 4, 60], hand: 'open' },
  },
  highlights: [
    { target: LAPEL_GRIP, radius: 8 },
    { target: SLEEVE_GRIP, radius: 8 },
  ],
});

const stepUp = derivePose(takeGrips, {
  camera: { yaw: -144, pitch: 20 },
  performer: {
    position: [32, 48, 0],
    pelvis: { up: [-0.25, 1, 0.05], front: [-1, 0, 0] },
    chest: { up: [-0.5, 1, 0.05], front: [-1, 0, 0] },
    head: { pitch: -18 },
    leftLeg: { jointTarget: [18, 7, 22], effectorTarget: [56, 17, 18], foot: 'toes' },
    rightLeg: {
      jointTarget: [24, 42, -48],
      effectorTarget: [24, 7, -50],
      foot: 'flat',
      toeDirection: [-1, 0, -0.3],
    },
    rightArm: { jointTarget: [-2, 70, -24], effectorTarget: SLEEVE_GRIP },
  },
  opponent: {
    position: [2, 30, 0],
    pelvis: { up: [-1, -0.6, 0], front: UP },
    chest: { up: [-1, -0.2, 0], front: UP },
    leftArm: { jointTarget: [-24, 30, -20], effectorTarget: [-12, 50, -6], hand: 'open' },
    leftLeg: {
      jointTarget: [30, 56, -24],
      effectorTarget: performer.waist(-6, -3, -19),
      toeDirection: [0.6, 0.1, 1],
      isLocked: true,
    },
    rightLeg: {
      jointTarget: [30, 54, 24],
      effectorTarget: performer.waist(6, -12, -19),
      isLocked: true,
    },
  },
  highlights: [{ target: performer.rightShin(1), radius: 14 }],
});

const standUp = derivePose(stepUp, {
  camera: { yaw: -160, pitch: 14 },
  performer: {
    position: [24, 83, 0],
    pelvis: { up: [-0.05, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.12, 1, 0], front: [-1, 0, 0] },
    head: {},
    leftArm: { jointTarget: [10, 104, 30], effectorTarget: opponent.rightThigh(0.55, [-6, 4, 6]) },
    rightArm: { jointTarget: [8, 104, -22], effectorTarget: SLEEVE_GRIP },
    leftLeg: { jointTarget: [4, 46, 22], effectorTarget: [14, 7, 26], foot: 'flat' },
    rightLeg: { jointTarget: [4, 46, -22], effectorTarget: [8, 7, -28], foot: 'flat' },
  },
  opponent: {
    position: [-8, 62, 0],
    pelvis: { up: [-0.5, -1, 0], front: [-1, 0.5, 0] },
    chest: { up: [-0.85, -1, 0], front: [-1, 1, 0] },
    head: { pitch: 45 },
    leftArm: { jointTarget: [-36, 56, -16], effectorTarget: [-22, 84, -8], hand: 'open' },
    rightArm: { jointTarget: [-36, 8, 40], effectorTarget: [-20, 4, 64], hand: 'open' },
    leftLeg: {
      jointTarget: [14, 96, -24],
      effectorTarget: performer.waist(-6, -4, -21),
      toeDirection: [0.6, 0.1, 1],
      isLocked: true,
    },
    rightLeg: {
      jointTarget: [14, 92, 26],
      effectorTarget: performer.waist(6, -14, -21),
      isLocked: true,
    },
  },
  arrows: [{ from: [70, 80, 0], to: [70, 136, 0] }],
});

const pushKnee = derivePose(standUp, {
  camera: { yaw: -20, pitch: 14 },
  performer: {
    position: [28, 80, 0],
    pelvis: { up: [-0.1, 1, 0.1], front: [-1, 0, 0.3] },
    chest: { up: [-0.25, 1, 0.25], front: [-1, 0, 0.3] },
    head: { pitch: 8 },
    leftArm: {
      jointTarget: [22, 96, 32],
      effectorTarget: opponent.rightThigh(0.95, [0, 8, -2]),
      hand: 'flat',
    },
    leftLeg: { jointTarget: [36, 42, 20], effectorTarget: [60, 7, 24], foot: 'flat' },
  },
  opponent: {
    position: [-4, 42, 0],
    pelvis: { up: [-0.9, -1, 0], front: [-1, 0.9, 0.2] },
    chest: { up: [-1, -0.55, 0], front: UP },
    head: { pitch: 38 },
    leftArm: { jointTarget: [-26, 50, -16], effectorTarget: [-12, 78, -8], hand: 'open' },
    leftLeg: { jointTarget: [8, 84, -24], effectorTarget: [48, 96, -20] },
    rightLeg: { jointTarget: [18, 62, 34], effectorTarget: [58, 62, 30] },
  },
  arrows: [{ from: [20, 52, 50], to: [20, 16, 56] }],
  highlights: [{ target: opponent.rightThigh(0.95, [0, 6, 0]) }],
});

const controlLegs = derivePose(pushKnee, {
  camera: { yaw: -24, pitch: 14 },
  performer: {
    position: [56, 72, 0],
    pelvis: { up: [-0.6, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.9, 1, 0], front: [-1, 0, 0] },
    head: { pitch: -18 },
    leftArm: { jointTarget: [28, 78, 26], effectorTarget: opponent.rightShin(0.05, [0, 8, 0]) },
    rightArm: { jointTarget: [28, 78, -26], effectorTarget: opponent.leftShin(0.05, [0, 8, 0]) },
    leftLeg: { jointTarget: [50, 36, 20], effectorTarget: [78, 7, 22], foot: 'flat' },
    rightLeg: { jointTarget: [24, 46, -6], effectorTarget: [32, 7, -8], foot: 'flat' },
  },
  opponent: {
    position: [0, 12, 0],
    pelvis: { up: [-1, -0.1, 0], front: UP },
    chest: { up: [-1, 0.05, 0], front: UP },
    head: { pitch: 28 },
    leftArm: { jointTarget: [-22, 12, -28], effectorTarget: [-26, 40, -18], hand: 'open' },
    rightArm: { jointTarget: [-22, 8, 30], effectorTarget: [-26, 36, 22], hand: 'open' },
    leftLeg: { jointTarget: [6, 50, -26], effectorTarget: [44, 40, -34] },
    rightLeg: { jointTarget: [10, 48, 28], effectorTarget: [44, 28, 38] },
  },
  highlights: [
    { target: opponent.rightShin(0.05, [0, 6, 0]), radius: 9 },
    { target: opponent.leftShin(0.05, [0, 6, 0]), radius: 9 },
  ],
});

export const steps: Pose[] = [takeGrips, stepUp, standUp, pushKnee, controlLegs];
