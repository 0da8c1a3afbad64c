import { derivePose, opponent, performer } from '../../pose';
import { REAR_NAKED_CHOKE } from '../positions/rear-naked-choke';

export const pose = derivePose(REAR_NAKED_CHOKE, {
  camera: { yaw: -24, pitch: 14, closeUp: { target: opponent.neck(4, 2, 8), radius: 44 } },
  performer: {
    rightArm: { ...REAR_NAKED_CHOKE.performer.rightArm, jointTarget: opponent.neck(3, -4, 14) },
  },
  opponent: {
    head: { pitch: -18, roll: 10 },
    rightArm: {
      jointTarget: [-36, 34, 24],
      effectorTarget: performer.rightUpperArm(0.45, [-7, -3, 8]),
      hand: 'flat',
      palmDirection: [0.2, 0, -1],
    },
  },
  highlights: [{ target: opponent.rightForearm(1.3), radius: 13 }],
});
