import { opponent, performer, type Pose } from '../../pose';
import { SUPINE } from '../postures';

/** The performer is on top, facing -x; the opponent is supine. */
export const MOUNT: Pose = {
  camera: { yaw: -20, pitch: 22 },
  performer: {
    position: [-4, 32, 0],
    pelvis: { up: [-0.1, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.4, 1, 0], front: [-1, 0, 0] },
    head: { pitch: 10 },
    leftArm: { jointTarget: [-32, 48, 22], effectorTarget: opponent.chest(7, 3, 13) },
    rightArm: { jointTarget: [-36, 50, -20], effectorTarget: opponent.chest(-6, 8, 13) },
    leftLeg: { jointTarget: [-26, 7, 31], effectorTarget: [14, 6, 27], foot: 'point' },
    rightLeg: { jointTarget: [-26, 7, -31], effectorTarget: [14, 6, -27], foot: 'point' },
  },
  opponent: {
    ...SUPINE,
    leftArm: {
      jointTarget: [-44, 20, -42],
      effectorTarget: performer.rightForearm(0.7, [-3, 0, -5]),
    },
    rightArm: { jointTarget: [-42, 16, 44], effectorTarget: performer.leftForearm(0.7, [0, 0, 6]) },
  },
};
