import { derivePose, opponent, performer, swapRoles } from '../../pose';
import { CLOSED_GUARD } from '../positions/closed-guard';

export const pose = derivePose(swapRoles(CLOSED_GUARD), {
  camera: { yaw: 4, pitch: 14 },
  performer: {
    pelvis: { up: [-0.05, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.08, 1, 0], front: [-1, 0, 0] },
    head: { pitch: -4 },
    leftArm: { jointTarget: [14, 48, 20], effectorTarget: opponent.waist(6, -2, 13) },
    rightArm: { jointTarget: [6, 52, -14], effectorTarget: opponent.waist(-4, 6, 13) },
  },
  opponent: {
    leftArm: {
      jointTarget: [-18, 36, -26],
      effectorTarget: performer.rightForearm(0.7, [0, 0, -6]),
    },
  },
  arrows: [{ from: performer.chest(0, 6, -26), to: performer.chest(0, 42, -26) }],
});
