import { REAR_NAKED_CHOKE } from './rear-naked-choke';
import { derivePose, opponent, performer } from '../../pose';

/** Both sit facing +z; the performer is behind, with a seatbelt over the right shoulder. */
export const BACK_CONTROL = derivePose(REAR_NAKED_CHOKE, {
  performer: {
    leftArm: { jointTarget: opponent.chest(-22, -6, 2), effectorTarget: opponent.chest(-2, 0, 17) },
    rightArm: { jointTarget: opponent.chest(16, 17, 8), effectorTarget: opponent.chest(2, 2, 14) },
  },
  opponent: {
    leftArm: { jointTarget: [36, 36, 16], effectorTarget: [44, 24, 44], hand: 'open' },
    rightArm: {
      jointTarget: [-28, 26, 18],
      effectorTarget: performer.rightForearm(0.4, [-3, -3, 5]),
    },
  },
});
