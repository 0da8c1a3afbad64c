import { opponent, performer, type Pose } from '../../pose';
import { SUPINE } from '../postures';

export const pose: Pose = {
  camera: { yaw: -28, pitch: 30 },
  compression: 2,
  performer: {
    position: [-32, 33, -15],
    pelvis: { up: [0, 1, 0.2], front: [-0.4, 0, 1] },
    chest: { up: [-0.05, 1, 0.4], front: [-0.35, 0, 1] },
    head: { pitch: 12 },
    leftArm: { jointTarget: [-22, 52, 12], effectorTarget: opponent.leftForearm(0.5, [-3, 0, 6]) },
    rightArm: {
      jointTarget: [-66, 52, -8],
      effectorTarget: opponent.leftForearm(0.95, [-4, 0, 4]),
    },
    leftLeg: {
      jointTarget: [-16, 26, 26],
      effectorTarget: [-52, 8, 34],
      toeDirection: [-1, 0, 0.1],
      isLocked: true,
    },
    rightLeg: { jointTarget: [-70, 7, -20], effectorTarget: [-42, 7, -48], foot: 'point' },
  },
  opponent: {
    ...SUPINE,
    leftArm: {
      jointTarget: [-44, 40, -5],
      effectorTarget: performer.chest(5, 1, 14),
      hand: 'open',
    },
    rightArm: { jointTarget: [-60, 28, 30], effectorTarget: [-84, 18, 20], hand: 'open' },
  },
};
