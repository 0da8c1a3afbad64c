import { opponent, performer, type Pose } from '../../pose';

/** The left leg crosses the right thigh of the opponent and locks behind the right knee. */
export const pose: Pose = {
  camera: { yaw: -14, pitch: 44 },
  compression: 2.5,
  performer: {
    position: [-14, 13, -22],
    pelvis: { up: [-1, 0.7, -0.3], front: [0.6, 1, 0.5] },
    chest: { up: [-0.7, 1, -0.1], front: [1, 0.5, 0.5] },
    head: { pitch: 20 },
    leftArm: { jointTarget: [-16, 34, -46], effectorTarget: opponent.rightThigh(1, [0, 7, -3]) },
    rightArm: { jointTarget: [-52, 24, 6], effectorTarget: opponent.rightShin(0.85, [0, 3, 5]) },
    leftLeg: {
      jointTarget: [24, 38, -24],
      effectorTarget: performer.rightThigh(1, [2, -12, 2]),
      foot: 'hook',
      isLocked: true,
    },
    rightLeg: { jointTarget: [14, 28, 14], effectorTarget: [44, 7, 36], foot: 'hook' },
  },
  opponent: {
    position: [42, 11, 0],
    pelvis: { up: [1, 0.7, 0], front: [-1, 1, 0] },
    chest: { up: [0.8, 1, 0], front: [-1, 0.6, 0] },
    head: { pitch: 20 },
    leftArm: { jointTarget: [80, 24, 24], effectorTarget: [86, 3, 42], hand: 'flat' },
    rightArm: { jointTarget: [80, 24, -24], effectorTarget: [86, 3, -42], hand: 'flat' },
    leftLeg: { jointTarget: [44, 30, 46], effectorTarget: [34, 7, 78], foot: 'flat' },
    rightLeg: { jointTarget: [2, 28, -12], effectorTarget: [-36, 36, 0], isLocked: true },
  },
};
