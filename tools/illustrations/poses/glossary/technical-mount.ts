import { opponent, type Pose } from '../../pose';
import { SIDE_LYING } from '../postures';

export const pose: Pose = {
  camera: { yaw: -14, pitch: 20 },
  compression: 2,
  performer: {
    position: [-22, 44, -10],
    pelvis: { up: [-0.2, 1, 0.1], front: [-0.8, 0, 0.6] },
    chest: { up: [-0.55, 1, 0.35], front: [-0.8, -0.3, 0.6] },
    head: { pitch: 12 },
    leftArm: { jointTarget: [-28, 58, 28], effectorTarget: opponent.leftForearm(0.2, [0, 5, 2]) },
    rightArm: { jointTarget: [-62, 52, -10], effectorTarget: opponent.chest(-6, 13, 7) },
    leftLeg: {
      jointTarget: [-22, 48, 36],
      effectorTarget: [-12, 7, 28],
      foot: 'flat',
      toeDirection: [-0.7, 0, 0.7],
    },
    rightLeg: { jointTarget: [-54, 7, -18], effectorTarget: [-14, 6, -24], foot: 'point' },
  },
  opponent: {
    ...SIDE_LYING,
    leftArm: { jointTarget: [-36, 34, 26], effectorTarget: [-44, 18, 48], hand: 'open' },
    rightArm: { jointTarget: [-54, 6, 34], effectorTarget: [-80, 4, 46], hand: 'open' },
    leftLeg: { jointTarget: [36, 22, 24], effectorTarget: [70, 8, 4] },
    rightLeg: { jointTarget: [28, 7, 32], effectorTarget: [66, 7, 24] },
  },
};
