import { derivePose, opponent } from '../../pose';
import { BACK_CONTROL } from '../positions/back-control';

export const pose = derivePose(BACK_CONTROL, {
  camera: { yaw: 4, pitch: 14, closeUp: { target: opponent.chest(0, 12, 8), radius: 40 } },
  performer: {
    rightArm: {
      jointTarget: opponent.chest(17, 20, 6),
      effectorTarget: opponent.chest(0, 1, 14),
      isLocked: true,
    },
  },
  opponent: {
    rightArm: { jointTarget: [-32, 28, 10], effectorTarget: [-50, 14, 34], hand: 'open' },
  },
  highlights: [{ target: opponent.chest(0, 1, 16), radius: 11 }],
});
