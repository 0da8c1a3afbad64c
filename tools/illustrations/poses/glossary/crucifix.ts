import { opponent, UP, type Pose } from '../../pose';

export const pose: Pose = {
  camera: { yaw: 84, pitch: 52 },
  compression: 2.5,
  performer: {
    position: [-46, 15, 26],
    pelvis: { up: [-0.1, 0.15, -1], front: [0.7, 0.7, 0] },
    chest: { up: [-0.1, 0.45, -1], front: [0.8, 0.6, 0.2] },
    head: { pitch: 20 },
    leftArm: { jointTarget: [-20, 12, -36], effectorTarget: opponent.leftForearm(0.3, [4, 4, 0]) },
    rightArm: { jointTarget: [-24, 40, 18], effectorTarget: opponent.chest(-8, 12, 9) },
    leftLeg: { jointTarget: [-14, 8, 54], effectorTarget: [-22, 10, 94], foot: 'hook' },
    rightLeg: { jointTarget: [-20, 42, 52], effectorTarget: [-8, 16, 82], foot: 'hook' },
  },
  opponent: {
    position: [14, 11, 0],
    pelvis: { up: [-1, 0.3, 0], front: UP },
    chest: { up: [-1, 0.6, 0], front: UP },
    head: { pitch: 25 },
    leftArm: { jointTarget: [-30, 28, -46], effectorTarget: [-44, 36, -72], hand: 'open' },
    rightArm: { jointTarget: [-28, 24, 46], effectorTarget: [-34, 24, 76], hand: 'open' },
    leftLeg: { jointTarget: [52, 26, -20], effectorTarget: [88, 7, -24] },
    rightLeg: { jointTarget: [52, 26, 20], effectorTarget: [88, 7, 24] },
  },
};
