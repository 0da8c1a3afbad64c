import { DOWN, opponent, performer, type Pose } from '../../pose';
import { SUPINE } from '../postures';

export const pose: Pose = {
  camera: { yaw: 8, pitch: 16 },
  compression: 2,
  performer: {
    position: [-84, 40, -4],
    pelvis: { up: [1, 0, 0], front: DOWN },
    chest: { up: [1, -0.05, 0], front: DOWN },
    head: { pitch: -35, yaw: 25 },
    leftArm: { jointTarget: [-36, 7, -28], effectorTarget: opponent.waist(-17, -6, 2) },
    rightArm: { jointTarget: [-32, 7, 27], effectorTarget: opponent.waist(17, -8, 2) },
    leftLeg: { jointTarget: [-84, 7, -40], effectorTarget: [-118, 6, -18], foot: 'point' },
    rightLeg: { jointTarget: [-92, 7, 40], effectorTarget: [-126, 6, 18], foot: 'point' },
  },
  opponent: {
    ...SUPINE,
    head: { pitch: 0, yaw: 55 },
    leftArm: {
      jointTarget: [-56, 20, -40],
      effectorTarget: performer.chest(-14, -8, -8),
      hand: 'open',
    },
    rightArm: { jointTarget: [-40, 8, 46], effectorTarget: [-14, 4, 58], hand: 'open' },
  },
};
