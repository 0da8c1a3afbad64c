import { opponent, type Pose } from '../../pose';

/** The performer lies under the hips, head behind the opponent, and hugs the trapped right thigh. */
export const pose: Pose = {
  camera: { yaw: -54, pitch: 36 },
  compression: 2,
  performer: {
    position: [8, 13, 0],
    pelvis: { up: [-1, -0.05, 0], front: [0, 1, -0.25] },
    chest: { up: [-1, 0.05, 0.1], front: [0, 1, -0.35] },
    head: { pitch: 15, yaw: -10 },
    leftArm: { jointTarget: [-18, 10, -32], effectorTarget: opponent.rightThigh(0.65, [0, 8, -6]) },
    rightArm: { jointTarget: [-18, 26, 26], effectorTarget: opponent.rightThigh(0.6, [0, 7, 7]) },
    leftLeg: { jointTarget: [36, 42, -16], effectorTarget: [62, 26, 8], foot: 'hook' },
    rightLeg: { jointTarget: [38, 38, 16], effectorTarget: [68, 14, -8] },
  },
  opponent: {
    position: [-38, 40, -14],
    pelvis: { up: [0.2, 1, -0.8], front: [0.6, 0, -1] },
    chest: { up: [0.3, 1, -1.1], front: [0.6, -0.6, -1] },
    head: { pitch: 20, yaw: 60 },
    leftArm: { jointTarget: [-44, 34, -62], effectorTarget: [-42, 3, -72], hand: 'flat' },
    rightArm: { jointTarget: [-2, 36, -46], effectorTarget: [6, 10, -54], hand: 'flat' },
    leftLeg: { jointTarget: [-62, 7, -40], effectorTarget: [-82, 6, -6], foot: 'point' },
    rightLeg: { jointTarget: [10, 36, -2], effectorTarget: [46, 18, 0], foot: 'point' },
  },
};
