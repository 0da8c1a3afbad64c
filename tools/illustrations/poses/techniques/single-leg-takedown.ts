import { derivePose, DOWN, opponent, performer, UP, type Pose } from '../../pose';

const wrapLeg: Pose = {
  camera: { yaw: -10, pitch: 12 },
  compression: 2,
  performer: {
    position: [-28, 72, 18],
    pelvis: { up: [1, 0.8, -0.1], front: [1, -1, 0] },
    chest: { up: [1, 0.75, -0.25], front: [1, -1, 0] },
    head: { pitch: -40 },
    leftArm: { jointTarget: [12, 72, -4], effectorTarget: opponent.leftThigh(0.6, [11, -4, -2]) },
    rightArm: { jointTarget: [8, 72, 34], effectorTarget: opponent.leftThigh(0.6, [11, -4, 5]) },
    leftLeg: { jointTarget: [-30, 34, -2], effectorTarget: [-66, 17, 0], foot: 'toes' },
    rightLeg: { jointTarget: [2, 44, 38], effectorTarget: [-10, 7, 40], foot: 'flat' },
  },
  opponent: {
    position: [40, 84, 4],
    pelvis: { up: [0, 1, 0], front: [-1, 0, -0.2] },
    chest: { up: [-0.2, 1, 0], front: [-1, 0, 0] },
    head: { pitch: 22 },
    leftArm: { jointTarget: [52, 108, 30], effectorTarget: [48, 82, 42], hand: 'open' },
    rightArm: {
      jointTarget: [24, 106, -30],
      effectorTarget: performer.chest(-15, 6, -8),
      hand: 'flat',
    },
    leftLeg: { jointTarget: [16, 48, 17], effectorTarget: [16, 7, 18], foot: 'flat' },
    rightLeg: { jointTarget: [44, 44, -18], effectorTarget: [62, 7, -22], foot: 'flat' },
  },
  highlights: [{ target: opponent.leftThigh(0.6, [11, -4, 4]) }],
};

const liftLeg = derivePose(wrapLeg, {
  performer: {
    position: [-20, 74, 16],
    pelvis: { up: [0.7, 1, -0.1], front: [1, 0, 0] },
    chest: { up: [1, 1, -0.25], front: [1, 0, 0] },
    head: { pitch: -20, yaw: -20 },
    leftArm: { jointTarget: [4, 86, -4], effectorTarget: opponent.leftThigh(0.65, [3, -11, -3]) },
    rightArm: { jointTarget: [6, 86, 34], effectorTarget: opponent.leftThigh(0.65, [3, -11, 4]) },
    leftLeg: {
      jointTarget: [4, 44, 0],
      effectorTarget: [-4, 7, -10],
      foot: 'flat',
      toeDirection: [1, 0, 0],
    },
    rightLeg: {
      jointTarget: [-8, 44, 30],
      effectorTarget: [-28, 7, 40],
      foot: 'flat',
      toeDirection: [1, 0, 0],
    },
  },
  opponent: {
    position: [42, 87, 4],
    pelvis: { up: [0.15, 1, 0], front: [-1, 0, -0.2] },
    chest: { up: [0, 1, 0], front: [-1, 0, 0] },
    leftArm: { jointTarget: [58, 112, 30], effectorTarget: [66, 88, 44], hand: 'open' },
    leftLeg: { jointTarget: [0, 72, 16], effectorTarget: [-30, 44, 16] },
    rightLeg: { jointTarget: [38, 46, -8], effectorTarget: [48, 7, -10], foot: 'flat' },
  },
  arrows: [{ from: [22, 14, 30], to: [18, 54, 30], bend: -0.15 }],
});

const circleBack = derivePose(liftLeg, {
  performer: {
    position: [-20, 70, 8],
    pelvis: { up: [1, 0.35, 0.25], front: [0.3, -1, 0.3] },
    chest: { up: [1, 0, 0.15], front: [0, -1, 0.2] },
    head: { pitch: -30 },
    leftArm: { jointTarget: [16, 62, 2], effectorTarget: opponent.leftThigh(0.7, [1, -11, -3]) },
    rightArm: { jointTarget: [2, 62, 46], effectorTarget: opponent.leftThigh(0.7, [-1, -11, 4]) },
    leftLeg: {
      jointTarget: [6, 44, -4],
      effectorTarget: [2, 7, -12],
      foot: 'flat',
      toeDirection: [1, 0, 0.6],
    },
    rightLeg: {
      jointTarget: [-36, 38, 32],
      effectorTarget: [-64, 7, 22],
      foot: 'flat',
      toeDirection: [0.5, 0, 1],
    },
  },
  opponent: {
    position: [40, 48, 30],
    pelvis: { up: [0.55, 1, 0.3], front: [-1, 0.4, -0.3] },
    chest: { up: [0.4, 1, 0.3], front: [-1, 0.3, -0.2] },
    leftArm: {
      jointTarget: [76, 66, 66],
      effectorTarget: [86, 40, 78],
      hand: 'open',
      palmDirection: DOWN,
    },
    rightArm: {
      jointTarget: [44, 92, -4],
      effectorTarget: performer.chest(-12, 2, -12),
      hand: 'open',
    },
    leftLeg: { jointTarget: [-2, 54, 26], effectorTarget: [-30, 30, 8] },
    rightLeg: { jointTarget: [26, 42, -12], effectorTarget: [46, 7, -10], foot: 'flat' },
  },
  arrows: [
    { from: [-8, 2, 62], to: [-62, 2, 48], bend: 0.25 },
    { from: [56, 36, 50], to: [62, 4, 54] },
  ],
});

const controlLeg = derivePose(wrapLeg, {
  camera: { yaw: -10, pitch: 16 },
  performer: {
    position: [-32, 78, 8],
    pelvis: { up: [0.5, 1, 0.1], front: [1, 0, 0.2] },
    chest: { up: [0.8, 1, 0.15], front: [1, 0, 0.2] },
    head: { pitch: -5 },
    leftArm: { jointTarget: [18, 86, 2], effectorTarget: opponent.leftShin(0.1, [4, 6, -4]) },
    rightArm: { jointTarget: [-16, 88, 36], effectorTarget: opponent.leftShin(0.85, [0, -4, 5]) },
    leftLeg: { jointTarget: [-2, 46, 2], effectorTarget: [-4, 7, 4], foot: 'flat' },
    rightLeg: { jointTarget: [-34, 40, 24], effectorTarget: [-60, 7, 26], foot: 'flat' },
  },
  opponent: {
    position: [48, 12, 30],
    pelvis: { up: [1, 0, 0.2], front: UP },
    chest: { up: [1, 0.2, 0.2], front: UP },
    head: { pitch: 30 },
    leftArm: { jointTarget: [68, 6, 72], effectorTarget: [42, 3, 86], hand: 'flat' },
    rightArm: { jointTarget: [74, 24, 10], effectorTarget: [66, 50, 22], hand: 'open' },
    leftLeg: { jointTarget: [32, 52, 38], effectorTarget: [-4, 62, 46] },
    rightLeg: { jointTarget: [34, 42, -6], effectorTarget: [16, 7, -20], foot: 'flat' },
  },
  highlights: [{ target: opponent.leftShin(0.85) }],
});

export const steps: Pose[] = [wrapLeg, liftLeg, circleBack, controlLeg];
