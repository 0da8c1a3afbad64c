import { DOWN, opponent, performer, UP, type Pose } from '../../pose';

/** The performer is underneath, head toward -x, and traps the right arm. */
export const TRIANGLE_CHOKE: Pose = {
  camera: { yaw: -48, pitch: 32 },
  compression: 3.5,
  performer: {
    position: [0, 25, 0],
    pelvis: { up: [-1, -0.55, 0], front: [-0.5, 1, 0] },
    chest: { up: [-1, -0.1, 0], front: UP },
    head: { pitch: 32 },
    leftArm: {
      jointTarget: [-26, 14, -30],
      effectorTarget: opponent.rightForearm(0.55, [0, 2, -6]),
    },
    rightArm: {
      jointTarget: [-26, 10, 32],
      effectorTarget: opponent.rightForearm(0.95, [0, 0, 5]),
    },
    leftLeg: { jointTarget: [4, 67, -19], effectorTarget: [42, 62, -14], isLocked: true },
    rightLeg: {
      jointTarget: [10, 65, 17],
      effectorTarget: performer.leftThigh(1, [9, -9, -5]),
      toeDirection: [-0.35, 0.45, -1],
      isLocked: true,
    },
  },
  opponent: {
    position: [60, 33, -2],
    pelvis: { up: [-1, 0.5, 0], front: [-0.5, -1, 0] },
    chest: { up: [-1, 0.2, 0.12], front: DOWN },
    head: { pitch: -35, yaw: -25 },
    leftArm: { jointTarget: [26, 24, 36], effectorTarget: [14, 3, 46], hand: 'flat' },
    rightArm: {
      jointTarget: [-10, 37, -2],
      effectorTarget: performer.chest(12, 0, 15),
      hand: 'open',
      shoulderElevation: 5,
    },
    leftLeg: { jointTarget: [34, 7, 22], effectorTarget: [74, 6, 14], foot: 'point' },
    rightLeg: { jointTarget: [34, 7, -28], effectorTarget: [74, 6, -20], foot: 'point' },
  },
};
