import { opponent, UP, type Pose } from '../../pose';

export const pose: Pose = {
  camera: { yaw: -40, pitch: 18 },
  compression: 2.2,
  performer: {
    position: [8, 34, 4],
    pelvis: { up: [-1, -0.7, 0], front: [-0.7, 1, 0] },
    chest: { up: [-1, -0.3, 0], front: UP },
    head: { pitch: 35 },
    leftArm: { jointTarget: [-14, 26, -22], effectorTarget: opponent.leftShin(0.2, [-5, 0, -5]) },
    rightArm: { jointTarget: [-14, 9, 38], effectorTarget: opponent.leftShin(0.65, [-5, 2, 0]) },
    leftLeg: {
      jointTarget: [10, 70, -8],
      effectorTarget: [46, 64, -4],
      foot: 'hook',
      toeDirection: [0.1, 0.7, -0.7],
    },
    rightLeg: {
      jointTarget: [30, 60, 28],
      effectorTarget: opponent.pelvis(-19, 2, 12),
      foot: 'hook',
      toeDirection: [0, 0.7, 0.7],
      isLocked: true,
    },
  },
  opponent: {
    position: [34, 80, -2],
    pelvis: { up: [-0.1, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.3, 1, 0], front: [-1, 0, 0] },
    head: { pitch: 28 },
    leftArm: { jointTarget: [44, 104, 32], effectorTarget: [34, 84, 50], hand: 'open' },
    rightArm: { jointTarget: [18, 108, -36], effectorTarget: [-6, 108, -50], hand: 'open' },
    leftLeg: { jointTarget: [2, 50, 14], effectorTarget: [-12, 7, 26], foot: 'flat' },
    rightLeg: { jointTarget: [14, 44, -36], effectorTarget: [22, 7, -52], foot: 'flat' },
  },
};
