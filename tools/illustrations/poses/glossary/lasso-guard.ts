import { opponent, performer, UP, type Pose } from '../../pose';

export const pose: Pose = {
  camera: { yaw: 226, pitch: 24 },
  compression: 2.2,
  performer: {
    position: [0, 16, 4],
    pelvis: { up: [-1, -0.2, 0], front: UP },
    chest: { up: [-1, 0.25, 0], front: UP },
    head: { pitch: 25 },
    leftArm: {
      jointTarget: [-22, 26, -28],
      effectorTarget: opponent.rightForearm(0.85, [-2, 0, -5]),
    },
    rightArm: {
      jointTarget: [-32, 10, 32],
      effectorTarget: opponent.leftForearm(0.95, [-3, 0, 4]),
    },
    leftLeg: {
      jointTarget: [8, 52, -22],
      effectorTarget: opponent.pelvis(14, 6, 18),
      foot: 'hook',
    },
    rightLeg: {
      jointTarget: [0, 54, 36],
      effectorTarget: opponent.leftUpperArm(0.45, [3, 0, -11]),
      foot: 'hook',
      toeDirection: [0.8, 0.2, 0.7],
      isLocked: true,
    },
  },
  opponent: {
    position: [54, 38, -4],
    pelvis: { up: [-0.35, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.75, 1, 0.1], front: [-1, -0.5, -0.3] },
    head: { pitch: 0 },
    leftArm: { jointTarget: [18, 48, 28], effectorTarget: [-10, 38, 16], isLocked: true },
    rightArm: { jointTarget: [22, 50, -36], effectorTarget: [-4, 42, -32], hand: 'open' },
    leftLeg: { jointTarget: [28, 7, 26], effectorTarget: [69, 6, 18], foot: 'point' },
    rightLeg: { jointTarget: [28, 7, -30], effectorTarget: [69, 6, -22], foot: 'point' },
  },
  highlights: [{ target: performer.rightShin(0.55), radius: 17 }],
};
