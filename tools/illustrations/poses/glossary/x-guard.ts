import { opponent, UP, type Pose } from '../../pose';

export const pose: Pose = {
  camera: { yaw: -6, pitch: 16 },
  compression: 2,
  performer: {
    position: [0, 18, 4],
    pelvis: { up: [-1, -0.25, 0], front: UP },
    chest: { up: [-1, 0.2, 0], front: [0, 1, -0.2] },
    head: { pitch: 25 },
    leftArm: { jointTarget: [-24, 26, -32], effectorTarget: opponent.rightThigh(0.95, [-5, 7, 4]) },
    rightArm: { jointTarget: [-28, 7, 36], effectorTarget: [-2, 3, 48], hand: 'flat' },
    leftLeg: {
      jointTarget: [14, 48, -22],
      effectorTarget: opponent.leftThigh(0.3, [-3, -3, 15]),
      foot: 'hook',
      toeDirection: [0.8, 0.7, 0],
      isLocked: true,
    },
    rightLeg: {
      jointTarget: [24, 40, 24],
      effectorTarget: opponent.leftShin(0.2, [-2, -2, -12]),
      foot: 'hook',
      toeDirection: [1, 0.3, 0.1],
      isLocked: true,
    },
  },
  opponent: {
    position: [14, 76, -8],
    pelvis: { up: [0, 1, 0.3], front: [0, 0, 1] },
    chest: { up: [0, 1, 0.55], front: [-0.2, 0, 1] },
    head: { pitch: 20, yaw: 25 },
    leftArm: { jointTarget: [48, 108, 6], effectorTarget: [66, 102, 28], hand: 'open' },
    rightArm: { jointTarget: [-22, 106, 4], effectorTarget: [-42, 98, 24], hand: 'open' },
    leftLeg: { jointTarget: [54, 46, 0], effectorTarget: [62, 7, -6], foot: 'flat' },
    rightLeg: { jointTarget: [-24, 50, -12], effectorTarget: [-52, 22, -22] },
  },
};
