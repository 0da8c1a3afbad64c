import { DOWN, performer, type Pose } from '../../pose';
import { SUPINE } from '../postures';

/** The performer is on top, on the right side (+z) of the supine opponent. */
export const SIDE_CONTROL: Pose = {
  camera: { yaw: -126, pitch: 27 },
  performer: {
    position: [-26, 25, 44],
    pelvis: { up: [-0.05, 0.3, -1], front: DOWN },
    chest: { up: [-0.05, 0.1, -1], front: DOWN },
    head: { pitch: -50, yaw: -30 },
    leftArm: { jointTarget: [-58, 8, 15], effectorTarget: [-54, 4, -19] },
    rightArm: { jointTarget: [-22, 8, -30], effectorTarget: performer.leftForearm(1, [3, 0, -9]) },
    leftLeg: { jointTarget: [-62, 7, 44], effectorTarget: [-42, 7, 78], foot: 'point' },
    rightLeg: { jointTarget: [2, 7, 28], effectorTarget: [-8, 7, 68], foot: 'point' },
  },
  opponent: {
    ...SUPINE,
    head: { pitch: 10, yaw: -25 },
    leftArm: { jointTarget: [-46, 8, -46], effectorTarget: [-24, 6, -66], hand: 'open' },
    rightArm: {
      jointTarget: [-24, 7, 24],
      effectorTarget: performer.pelvis(16, 8, 6),
      hand: 'open',
    },
  },
};
