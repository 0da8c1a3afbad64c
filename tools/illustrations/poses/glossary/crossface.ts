import { derivePose, opponent, performer } from '../../pose';
import { SIDE_CONTROL } from '../positions/side-control';

export const pose = derivePose(SIDE_CONTROL, {
  camera: { yaw: -150, pitch: 20, closeUp: { target: opponent.neck(0, -2, 12), radius: 40 } },
  compression: 2.5,
  performer: {
    leftLeg: { jointTarget: [-72, 7, 52], effectorTarget: [-50, 7, 86], foot: 'point' },
    position: [-33, 23, 47],
    chest: { up: [-0.15, 0.05, -1], front: [0.4, -1, 0] },
  },
  opponent: { head: { pitch: 6, yaw: -50 } },
  highlights: [{ target: performer.leftUpperArm(0.3), radius: 11 }],
});
