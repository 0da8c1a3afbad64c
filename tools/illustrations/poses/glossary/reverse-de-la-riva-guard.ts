import { opponent, performer, type Pose } from '../../pose';

export const pose: Pose = {
  camera: { yaw: 168, pitch: 12 },
  performer: {
    position: [0, 16, -6],
    pelvis: { up: [-1, 0, 0.3], front: [0, 0.8, 0.6] },
    chest: { up: [-1, 0.4, 0.5], front: [0.3, 0.8, 0.5] },
    head: { pitch: 20 },
    leftArm: {
      jointTarget: [-12, 58, 4],
      effectorTarget: opponent.chest(2, 2, 14),
      isLocked: true,
    },
    rightArm: { jointTarget: [-8, 7, 26], effectorTarget: opponent.rightShin(0.88, [0, 0, 6]) },
    leftLeg: {
      jointTarget: [-8, 64, -20],
      effectorTarget: opponent.pelvis(14, 6, 18),
      foot: 'hook',
    },
    rightLeg: {
      jointTarget: [22, 36, 22],
      effectorTarget: opponent.rightThigh(0.6, [8, -10, -10]),
      foot: 'hook',
      toeDirection: [-0.5, 0.8, -0.5],
      isLocked: true,
    },
  },
  opponent: {
    position: [49, 74, 6],
    pelvis: { up: [-0.5, 1, 0], front: [-1, 0, 0.2] },
    chest: { up: [-1, 0.65, 0], front: [-1, -1, 0.1] },
    head: { pitch: 0 },
    leftArm: {
      jointTarget: [40, 100, 36],
      effectorTarget: opponent.leftThigh(0.3, [3, 2, 11]),
      hand: 'open',
    },
    rightArm: { jointTarget: [22, 88, -34], effectorTarget: performer.leftThigh(1, [2, 8, -2]) },
    leftLeg: { jointTarget: [52, 40, 32], effectorTarget: [72, 7, 34], foot: 'flat' },
    rightLeg: { jointTarget: [24, 48, 2], effectorTarget: [26, 7, 2], foot: 'flat' },
  },
  highlights: [{ target: performer.rightShin(0.95), radius: 14 }],
};
