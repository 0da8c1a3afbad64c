import { opponent, performer, type Pose } from '../../pose';
import { SUPINE } from '../postures';

/** The performer is on top, on the right side (+z) of the supine opponent. */
export const KNEE_ON_BELLY: Pose = {
  camera: { yaw: -150, pitch: 18 },
  performer: {
    position: [-8, 58, 30],
    pelvis: { up: [-0.25, 1, -0.4], front: [-0.4, 0, -1] },
    chest: { up: [-0.35, 1, -0.6], front: [-0.4, 0, -1] },
    head: { pitch: 12 },
    leftArm: { jointTarget: [-50, 60, 18], effectorTarget: opponent.chest(5, 9, 15) },
    rightArm: { jointTarget: [6, 68, -14], effectorTarget: opponent.rightThigh(0.9, [-4, 7, 0]) },
    leftLeg: { jointTarget: [-46, 44, 52], effectorTarget: [-58, 7, 70], foot: 'flat' },
    rightLeg: { jointTarget: [-20, 28, -2], effectorTarget: [6, 24, 30], foot: 'point' },
  },
  opponent: {
    ...SUPINE,
    leftArm: {
      jointTarget: [-28, 8, -36],
      effectorTarget: performer.rightThigh(1, [-2, 2, -9]),
      hand: 'open',
    },
    rightArm: { jointTarget: [-36, 14, 42], effectorTarget: [-36, 40, 28], hand: 'open' },
  },
};
