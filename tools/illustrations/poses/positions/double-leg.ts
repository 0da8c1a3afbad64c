import { opponent, performer, type Pose } from '../../pose';

/** The performer drives toward +x with both hands behind the knees. */
export const DOUBLE_LEG: Pose = {
  camera: { yaw: -4, pitch: 12 },
  performer: {
    position: [-22, 50, 2],
    pelvis: { up: [1, 0.85, 0.05], front: [1, -1, 0] },
    chest: { up: [1, 0.85, 0.28], front: [1, -1, 0] },
    head: { pitch: -35, roll: 14 },
    leftArm: { jointTarget: [12, 58, -26], effectorTarget: opponent.rightThigh(0.9, [10, 0, -2]) },
    rightArm: { jointTarget: [10, 52, 30], effectorTarget: opponent.leftThigh(0.95, [9, 0, 3]) },
    leftLeg: { jointTarget: [18, 44, -4], effectorTarget: [4, 7, -4], foot: 'flat' },
    rightLeg: { jointTarget: [-42, 20, 20], effectorTarget: [-82, 17, 22], foot: 'toes' },
  },
  opponent: {
    position: [44, 82, -4],
    pelvis: { up: [-0.2, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.5, 1, -0.1], front: [-1, 0, 0] },
    head: { pitch: 15, yaw: -15 },
    leftArm: { jointTarget: [46, 120, 32], effectorTarget: [22, 126, 46], hand: 'open' },
    rightArm: {
      jointTarget: [6, 108, -22],
      effectorTarget: performer.chest(-3, 0, -12),
      hand: 'flat',
    },
    leftLeg: { jointTarget: [20, 52, 14], effectorTarget: [34, 16, 20] },
    rightLeg: { jointTarget: [30, 46, -19], effectorTarget: [50, 7, -24], foot: 'flat' },
  },
};
