import { opponent, performer, UP, type Pose } from '../../pose';

export const pose: Pose = {
  camera: { yaw: 8, pitch: 16 },
  performer: {
    position: [2, 18, 2],
    pelvis: { up: [-1, -0.2, 0.1], front: UP },
    chest: { up: [-1, 0.4, 0.2], front: UP },
    head: { pitch: 22 },
    leftArm: {
      jointTarget: [-18, 52, -10],
      effectorTarget: opponent.rightForearm(0.85, [0, -3, -4]),
    },
    rightArm: { jointTarget: [-14, 12, 36], effectorTarget: opponent.leftShin(0.85, [2, 0, 6]) },
    leftLeg: {
      jointTarget: [6, 56, -26],
      effectorTarget: opponent.pelvis(13, -6, 18),
      foot: 'hook',
    },
    rightLeg: {
      jointTarget: [16, 50, 34],
      effectorTarget: opponent.leftThigh(0.55, [11, -8, -5]),
      foot: 'hook',
      toeDirection: [-0.3, 0.3, -1],
      isLocked: true,
    },
  },
  opponent: {
    position: [50, 82, 0],
    pelvis: { up: [-0.35, 1, 0], front: [-1, 0, -0.3] },
    chest: { up: [-0.7, 1, 0], front: [-1, 0, -0.2] },
    head: { pitch: 15 },
    leftArm: { jointTarget: [50, 108, 36], effectorTarget: [30, 112, 58], hand: 'open' },
    rightArm: { jointTarget: [18, 92, -18], effectorTarget: [-2, 70, -12], hand: 'open' },
    leftLeg: {
      jointTarget: [22, 48, 14],
      effectorTarget: [18, 7, 20],
      foot: 'flat',
      toeDirection: [-1, 0, 0.3],
    },
    rightLeg: { jointTarget: [54, 44, -30], effectorTarget: [72, 7, -38], foot: 'flat' },
  },
  highlights: [{ target: performer.rightShin(0.95), radius: 14 }],
};
