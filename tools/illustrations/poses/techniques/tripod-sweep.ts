import { derivePose, DOWN, opponent, UP, type Pose } from '../../pose';

const HEEL_GRIP = opponent.leftShin(0.95, [4, 0, 5]);
const SLEEVE_GRIP = opponent.leftForearm(0.7, [-4, 3, 0]);
const LEFT_HIP = opponent.pelvis(-12, -5, 18);

const takeGrips: Pose = {
  camera: { yaw: 4, pitch: 14 },
  performer: {
    position: [8, 13, 0],
    pelvis: { up: [-1, 0.1, 0.3], front: UP },
    chest: { up: [-1, 0.5, 0.5], front: [0.5, 1, 0.2] },
    head: { pitch: 20 },
    leftArm: { jointTarget: [-10, 56, 6], effectorTarget: SLEEVE_GRIP },
    rightArm: { jointTarget: [2, 12, 38], effectorTarget: HEEL_GRIP },
    leftLeg: {
      jointTarget: [12, 52, -24],
      effectorTarget: opponent.pelvis(12, -5, 18),
      foot: 'hook',
    },
    rightLeg: { jointTarget: [8, 54, 14], effectorTarget: LEFT_HIP, foot: 'hook' },
  },
  opponent: {
    position: [56, 83, 4],
    pelvis: { up: [-0.4, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.9, 1, 0], front: [-1, 0, 0] },
    head: { pitch: 5 },
    leftArm: { jointTarget: [18, 92, 24], effectorTarget: [-2, 72, 20], hand: 'open' },
    rightArm: { jointTarget: [34, 94, -28], effectorTarget: [10, 84, -28], hand: 'open' },
    leftLeg: { jointTarget: [32, 48, 26], effectorTarget: [30, 7, 30], foot: 'flat' },
    rightLeg: { jointTarget: [48, 44, -20], effectorTarget: [62, 7, -24], foot: 'flat' },
  },
  highlights: [{ target: HEEL_GRIP }, { target: SLEEVE_GRIP, radius: 9 }],
};

const hookFarLeg = derivePose(takeGrips, {
  camera: { yaw: 14, pitch: 14 },
  performer: {
    leftLeg: {
      jointTarget: [36, 34, -2],
      effectorTarget: opponent.rightShin(0.3, [10, 0, 7]),
      foot: 'hook',
      toeDirection: [0.1, 0.2, -1],
    },
  },
  arrows: [{ from: [78, 68, -16], to: [84, 40, -16], bend: 0.25 }],
  highlights: [{ target: opponent.rightShin(0.3, [8, 0, 0]), radius: 13 }],
});

const pushAndPull = derivePose(hookFarLeg, {
  camera: { yaw: 24, pitch: 10 },
  performer: {
    position: [10, 13, 0],
    leftArm: { jointTarget: [-20, 36, -16], effectorTarget: [-4, 60, -8], hand: 'open' },
    rightArm: { jointTarget: [0, 10, 40], effectorTarget: opponent.leftShin(0.95, [1, -3, 5]) },
    leftLeg: {
      jointTarget: [30, 36, -12],
      effectorTarget: opponent.rightShin(0.45, [9, -5, 6]),
      foot: 'hook',
      toeDirection: [0.1, 0.2, -1],
    },
    rightLeg: { jointTarget: [38, 50, 10], effectorTarget: LEFT_HIP, foot: 'hook' },
  },
  opponent: {
    position: [90, 62, 4],
    pelvis: { up: [0.55, 1, 0], front: [-1, 0, 0] },
    chest: { up: [0.4, 1, 0], front: [-1, 0, 0] },
    head: { pitch: 20 },
    leftArm: { jointTarget: [86, 100, 30], effectorTarget: [60, 112, 26], hand: 'open' },
    rightArm: { jointTarget: [90, 106, -26], effectorTarget: [68, 124, -26], hand: 'open' },
    leftLeg: { jointTarget: [56, 40, 28], effectorTarget: [30, 10, 34], foot: 'hook' },
    rightLeg: { jointTarget: [66, 40, -22], effectorTarget: [62, 8, -30], foot: 'hook' },
  },
  arrows: [
    { from: [118, 66, 10], to: [138, 24, 10], bend: 0.2 },
    { from: [60, -4, 50], to: [20, -4, 50] },
  ],
});

const comeUp = derivePose(takeGrips, {
  camera: { yaw: 14, pitch: 18 },
  performer: {
    position: [14, 32, 2],
    pelvis: { up: [-0.5, 1, -0.3], front: [1, 0, -0.2] },
    chest: { up: [-0.25, 1, -0.45], front: [1, 0, -0.3] },
    head: { pitch: 10, roll: 12, yaw: 15 },
    leftArm: { jointTarget: [-14, 32, -30], effectorTarget: [-26, 3, -36], hand: 'flat' },
    rightArm: { jointTarget: [26, 62, 14], effectorTarget: opponent.leftShin(0.9, [0, 2, 5]) },
    leftLeg: { jointTarget: [30, 7, -22], effectorTarget: [0, 10, -8] },
    rightLeg: { jointTarget: [50, 46, 26], effectorTarget: [46, 7, 26], foot: 'flat' },
  },
  opponent: {
    position: [116, 12, 4],
    pelvis: { up: [1, 0, 0], front: UP },
    chest: { up: [1, 0.25, 0], front: UP },
    head: { pitch: 28 },
    leftArm: {
      jointTarget: [142, 6, 40],
      effectorTarget: [118, 3, 56],
      hand: 'flat',
      palmDirection: DOWN,
    },
    rightArm: {
      jointTarget: [142, 6, -34],
      effectorTarget: [118, 3, -50],
      hand: 'flat',
      palmDirection: DOWN,
    },
    leftLeg: { jointTarget: [90, 46, 10], effectorTarget: [56, 64, 6] },
    rightLeg: { jointTarget: [86, 36, -22], effectorTarget: [56, 8, -26] },
  },
  arrows: [{ from: [-40, 40, 0], to: [-24, 92, 0], bend: 0.2 }],
});

const standOver = derivePose(comeUp, {
  performer: {
    position: [36, 80, -2],
    pelvis: { up: [0.4, 1, 0], front: [1, 0, 0] },
    chest: { up: [0.7, 1, 0], front: [1, 0, 0] },
    head: {},
    leftArm: { jointTarget: [78, 86, -20], effectorTarget: opponent.rightShin(0.1, [0, 7, 0]) },
    rightArm: { jointTarget: [54, 92, 30], effectorTarget: opponent.leftShin(0.85, [0, 0, 6]) },
    leftLeg: { jointTarget: [34, 40, -20], effectorTarget: [10, 7, -22], foot: 'flat' },
    rightLeg: { jointTarget: [64, 46, 4], effectorTarget: [60, 7, 6], foot: 'flat' },
  },
  opponent: {
    leftLeg: { jointTarget: [102, 52, 22], effectorTarget: [66, 68, 36] },
    rightLeg: { jointTarget: [98, 50, -22], effectorTarget: [70, 22, -30] },
  },
  highlights: [{ target: opponent.leftShin(0.85) }],
});

export const steps: Pose[] = [takeGrips, hookFarLeg, pushAndPull, comeUp, standOver];
