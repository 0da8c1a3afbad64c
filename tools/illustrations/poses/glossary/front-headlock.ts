import { DOWN, opponent, type Pose } from '../../pose';
import { ALL_FOURS } from '../postures';

export const pose: Pose = {
  camera: { yaw: 16, pitch: 8, closeUp: { target: [54, 40, 0], radius: 60 } },
  compression: 2.5,
  performer: {
    position: [99, 58, -4],
    pelvis: { up: [-1, 0.35, 0], front: DOWN },
    chest: { up: [-1, 0, 0], front: DOWN },
    head: { pitch: -30, yaw: -30 },
    leftArm: {
      jointTarget: [40, 48, 38],
      effectorTarget: opponent.rightUpperArm(0.75, [-2, 0, 6]),
    },
    rightArm: {
      jointTarget: [54, 34, -18],
      effectorTarget: opponent.head(2, -11, 12),
      isLocked: true,
    },
    leftLeg: { jointTarget: [120, 24, 24], effectorTarget: [156, 17, 32], foot: 'toes' },
    rightLeg: { jointTarget: [120, 24, -24], effectorTarget: [156, 17, -32], foot: 'toes' },
  },
  opponent: {
    ...ALL_FOURS,
    position: [0, 44, 0],
    pelvis: { up: [1, 0.2, 0], front: DOWN },
    chest: { up: [1, -0.05, 0], front: DOWN },
    head: { pitch: -10, yaw: 30 },
    leftArm: { jointTarget: [36, 22, -30], effectorTarget: [44, 3, -44], hand: 'flat' },
    rightArm: { jointTarget: [42, 22, 24], effectorTarget: [62, 3, 34], hand: 'flat' },
  },
  highlights: [
    { target: opponent.head(2, -11, 12), radius: 9 },
    { target: opponent.rightUpperArm(0.75, [-2, 0, 6]), radius: 9 },
  ],
};
