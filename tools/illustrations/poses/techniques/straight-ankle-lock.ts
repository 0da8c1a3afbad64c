import { derivePose, opponent, performer, UP, type Pose } from '../../pose';

const controlLeg: Pose = {
  camera: { yaw: -40, pitch: 18 },
  compression: 2.2,
  performer: {
    position: [10, 34, 4],
    pelvis: { up: [-1, -0.7, 0], front: [-0.7, 1, 0] },
    chest: { up: [-1, -0.3, 0], front: UP },
    head: { pitch: 35 },
    leftArm: { jointTarget: [-14, 26, -22], effectorTarget: opponent.leftShin(0.2, [-5, 0, -5]) },
    rightArm: { jointTarget: [-8, 9, 38], effectorTarget: opponent.leftShin(0.72, [-5, 2, 0]) },
    leftLeg: {
      jointTarget: [14, 70, -8],
      effectorTarget: [48, 62, -4],
      foot: 'hook',
      toeDirection: [0.1, 0.7, -0.7],
    },
    rightLeg: {
      jointTarget: [38, 52, 28],
      effectorTarget: opponent.pelvis(-19, 2, 10),
      foot: 'hook',
      toeDirection: [0, 0.7, 0.7],
      isLocked: true,
    },
  },
  opponent: {
    position: [38, 74, -2],
    pelvis: { up: [0.15, 1, 0], front: [-1, 0, 0] },
    chest: { up: [0.1, 1, 0], front: [-1, 0, 0] },
    head: { pitch: 28 },
    leftArm: { jointTarget: [56, 100, 32], effectorTarget: [60, 84, 56], hand: 'open' },
    rightArm: { jointTarget: [24, 104, -34], effectorTarget: [-4, 110, -42], hand: 'open' },
    leftLeg: { jointTarget: [4, 46, 14], effectorTarget: [-12, 7, 26], foot: 'flat' },
    rightLeg: { jointTarget: [18, 44, -36], effectorTarget: [26, 7, -54], foot: 'flat' },
  },
  highlights: [
    { target: performer.rightShin(1), radius: 11 },
    { target: opponent.leftShin(0.85), radius: 12 },
  ],
  arrows: [{ from: [66, 130, 20], to: [98, 96, 30], bend: 0.3 }],
};

const sitThemDown = derivePose(controlLeg, {
  camera: { yaw: -6, pitch: 32 },
  compression: 2.5,
  performer: {
    position: [6, 12, 0],
    pelvis: { up: [-0.8, 0.7, 0], front: [0.7, 0.8, 0] },
    chest: { up: [-0.4, 1, 0.1], front: [1, 0.4, 0.1] },
    head: { pitch: 15 },
    leftArm: { jointTarget: [-2, 38, -18], effectorTarget: opponent.leftShin(0.3, [0, 6, -2]) },
    rightArm: { jointTarget: [-16, 20, 34], effectorTarget: opponent.leftShin(0.75, [0, -7, -5]) },
    leftLeg: { jointTarget: [30, 46, 2], effectorTarget: [48, 7, -11], foot: 'hook' },
    rightLeg: {
      jointTarget: [26, 34, 34],
      effectorTarget: opponent.pelvis(-18, 8, 12),
      foot: 'hook',
      toeDirection: [0.2, 0.8, 0.6],
      isLocked: true,
    },
  },
  opponent: {
    position: [58, 11, 4],
    pelvis: { up: [0.8, 0.7, 0], front: [-0.7, 0.8, 0] },
    chest: { up: [0.55, 1, 0], front: [-1, 0.5, 0] },
    head: { pitch: 18 },
    leftArm: { jointTarget: [104, 26, 26], effectorTarget: [116, 3, 32], hand: 'flat' },
    rightArm: { jointTarget: [104, 26, -20], effectorTarget: [116, 3, -26], hand: 'flat' },
    leftLeg: {
      jointTarget: [20, 32, 15],
      effectorTarget: [-21, 33, 22],
      foot: 'point',
      isLocked: true,
    },
    rightLeg: { jointTarget: [38, 24, -38], effectorTarget: [6, 7, -54], foot: 'flat' },
  },
  highlights: [{ target: performer.rightShin(1) }],
});

const lockGrip = derivePose(sitThemDown, {
  camera: { yaw: 32, pitch: 26, closeUp: { target: [-4, 49, 14], radius: 44 } },
  performer: {
    leftArm: {
      jointTarget: [4, 42, -20],
      effectorTarget: performer.rightForearm(0.95, [4, 3, -1]),
    },
    rightArm: {
      jointTarget: [-12, 22, 33],
      effectorTarget: performer.chest(3, -3, 16),
      isLocked: true,
    },
    rightLeg: {
      jointTarget: [26, 24, 40],
      effectorTarget: opponent.pelvis(-18, 8, 12),
      foot: 'hook',
      toeDirection: [0.2, 0.8, 0.6],
      isLocked: true,
    },
    position: [2, 12, 0],
    pelvis: { up: [-0.55, 1, 0], front: [1, 0.5, 0] },
    chest: { up: [-0.15, 1, 0], front: [1, 0.1, 0.2] },
  },
  opponent: {
    leftLeg: {
      jointTarget: [18, 28, 18],
      effectorTarget: [-22, 36, 21],
      foot: 'point',
      isLocked: true,
    },
    position: [52, 11, 4],
  },
  highlights: [{ target: opponent.leftShin(0.8), radius: 14 }],
  compression: 3.5,
});

const archBack = derivePose(lockGrip, {
  camera: { yaw: 14, pitch: 30 },
  performer: {
    position: [2, 13, 0],
    pelvis: { up: [-0.83, 0.6, 0], front: [0.6, 0.8, 0.1] },
    chest: { up: [-0.62, 0.8, 0], front: [0.8, 0.6, 0.2] },
    head: { pitch: -18, yaw: 10 },
    leftArm: {
      jointTarget: [-6, 44, -14],
      effectorTarget: performer.rightForearm(0.95, [1, 5, -1]),
    },
    rightArm: {
      jointTarget: [-17, 16, 33],
      effectorTarget: performer.chest(3, -4, 16),
      isLocked: true,
    },
    leftLeg: { jointTarget: [34, 42, 10], effectorTarget: [56, 18, -10], foot: 'hook' },
    rightLeg: {
      jointTarget: [22, 22, 38],
      effectorTarget: opponent.pelvis(-18, 8, 12),
      foot: 'hook',
      toeDirection: [0.2, 0.8, 0.6],
      isLocked: true,
    },
  },
  opponent: {
    position: [47, 11, 5],
    pelvis: { up: [1, 0.4, 0], front: [-0.4, 1, 0] },
    chest: { up: [1, 0.7, 0], front: UP },
    head: { pitch: 30 },
    leftArm: { jointTarget: [92, 6, 32], effectorTarget: [70, 5, 52], hand: 'flat' },
    rightArm: { jointTarget: [92, 6, -20], effectorTarget: [70, 3, -38], hand: 'flat' },
    leftLeg: {
      jointTarget: [8, 36, 21],
      effectorTarget: [-31, 28, 21],
      foot: 'point',
      toeDirection: [-0.9, -0.4, 0.1],
      isLocked: true,
    },
    rightLeg: { jointTarget: [34, 20, -40], effectorTarget: [2, 7, -58], foot: 'flat' },
  },
  arrows: [{ from: [-26, 88, -4], to: [-66, 72, -10], bend: -0.3 }],
  visibleLimbs: [{ role: 'opponent', limb: 'leftLeg' }],
  highlights: [{ target: opponent.leftShin(0.85), radius: 14 }],
});

export const steps: Pose[] = [controlLeg, sitThemDown, lockGrip, archBack];
