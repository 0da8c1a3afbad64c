import { derivePose, opponent, performer, UP, type Pose } from '../../pose';

const controlLeg: Pose = {
  camera: { yaw: -14, pitch: 16 },
  compression: 2.2,
  performer: {
    position: [10, 34, 4],
    pelvis: { up: [-1, -0.7, 0], front: [-0.7, 1, 0] },
    chest: { up: [-1, -0.3, 0], front: UP },
    head: { pitch: 35 },
    leftArm: { jointTarget: [-14, 26, -22], effectorTarget: opponent.leftShin(0.2, [-5, 0, -5]) },
    rightArm: { jointTarget: [-6, 9, 36], effectorTarget: opponent.leftShin(0.65, [-5, 2, 0]) },
    leftLeg: {
      jointTarget: [14, 70, -8],
      effectorTarget: [52, 60, -10],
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
    leftArm: { jointTarget: [58, 98, 32], effectorTarget: [72, 76, 44], hand: 'open' },
    rightArm: { jointTarget: [24, 104, -34], effectorTarget: [-4, 110, -42], hand: 'open' },
    leftLeg: { jointTarget: [4, 46, 14], effectorTarget: [-12, 7, 26], foot: 'flat' },
    rightLeg: { jointTarget: [26, 42, -32], effectorTarget: [46, 7, -42], foot: 'flat' },
  },
  highlights: [{ target: performer.rightShin(1) }],
  arrows: [{ from: [66, 126, 10], to: [98, 86, 10], bend: 0.3 }],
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
  camera: { yaw: 14, pitch: 24, closeUp: { target: [-10, 46, 14], radius: 44 } },
  performer: {
    leftArm: {
      jointTarget: [4, 42, -20],
      effectorTarget: performer.rightForearm(0.95, [4, 3, -1]),
    },
    rightArm: {
      jointTarget: [-13, 21, 29],
      effectorTarget: performer.chest(3, -2, 15),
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
  },
  opponent: {
    leftLeg: {
      jointTarget: [22, 30, 18],
      effectorTarget: [-20, 35, 21],
      foot: 'point',
      isLocked: true,
    },
  },
  highlights: [{ target: opponent.leftShin(0.9, [0, -3, 0]), radius: 12 }],
});

const archBack = derivePose(lockGrip, {
  camera: { yaw: 4, pitch: 24 },
  performer: {
    position: [4, 14, 0],
    pelvis: { up: [-1, 0.55, 0.15], front: [0.5, 0.85, 0.35] },
    chest: { up: [-1, 0.55, 0.1], front: [0.5, 0.85, 0.4] },
    head: { pitch: -18, yaw: 10 },
    leftArm: {
      jointTarget: [-6, 44, -14],
      effectorTarget: performer.rightForearm(0.95, [1, 5, -1]),
    },
    rightArm: {
      jointTarget: [-20, 6, 32],
      effectorTarget: performer.chest(0, -9, 14),
      isLocked: true,
    },
    leftLeg: { jointTarget: [34, 42, 10], effectorTarget: [56, 18, -10], foot: 'hook' },
    rightLeg: {
      jointTarget: [26, 12, 38],
      effectorTarget: opponent.pelvis(-18, 6, 12),
      foot: 'hook',
      toeDirection: [0.2, 0.8, 0.6],
      isLocked: true,
    },
  },
  opponent: {
    position: [54, 11, 6],
    pelvis: { up: [1, 0.4, 0], front: [-0.4, 1, 0] },
    chest: { up: [1, 0.7, 0], front: UP },
    head: { pitch: 30 },
    leftArm: { jointTarget: [92, 6, 32], effectorTarget: [70, 5, 52], hand: 'flat' },
    rightArm: { jointTarget: [92, 6, -20], effectorTarget: [70, 3, -38], hand: 'flat' },
    leftLeg: {
      jointTarget: [16, 28, 20],
      effectorTarget: [-25, 25, 23],
      foot: 'point',
      toeDirection: [-0.85, -0.5, 0],
      isLocked: true,
    },
    rightLeg: { jointTarget: [34, 20, -40], effectorTarget: [2, 7, -58], foot: 'flat' },
  },
  arrows: [{ from: [-36, 76, -4], to: [-78, 56, -10], bend: -0.3 }],
  visibleLimbs: [{ role: 'opponent', limb: 'leftLeg' }],
  highlights: [{ target: opponent.leftShin(0.95), radius: 13 }],
  compression: 3,
});

export const steps: Pose[] = [controlLeg, sitThemDown, lockGrip, archBack];
