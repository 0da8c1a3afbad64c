import { DOWN, opponent, type Pose } from '../../pose';
import { ALL_FOURS } from '../postures';

export const pose: Pose = {
  camera: { yaw: 10, pitch: 12 },
  compression: 2.5,
  performer: {
    position: [92, 58, 0],
    pelvis: { up: [-1, 0.25, 0], front: DOWN },
    chest: { up: [-1, 0, 0], front: DOWN },
    head: { pitch: -30, yaw: -30 },
    leftArm: { jointTarget: [54, 34, 20], effectorTarget: opponent.neck(0, 0, 12), isLocked: true },
    rightArm: { jointTarget: [38, 34, -28], effectorTarget: opponent.neck(-6, -4, 15) },
    leftLeg: { jointTarget: [108, 24, 24], effectorTarget: [146, 17, 32], foot: 'toes' },
    rightLeg: { jointTarget: [108, 24, -24], effectorTarget: [146, 17, -32], foot: 'toes' },
  },
  opponent: {
    ...ALL_FOURS,
    position: [0, 40, 0],
    pelvis: { up: [1, 0.15, 0], front: DOWN },
    chest: { up: [1, -0.1, 0], front: DOWN },
    head: { pitch: 5, yaw: 25 },
    leftArm: { jointTarget: [56, 14, -16], effectorTarget: [82, 4, -10], hand: 'flat' },
    rightArm: { jointTarget: [30, 12, 28], effectorTarget: [52, 3, 44], hand: 'flat' },
  },
};
