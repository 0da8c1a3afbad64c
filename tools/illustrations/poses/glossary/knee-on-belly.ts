import { derivePose, opponent } from '../../pose';
import { KNEE_ON_BELLY } from '../positions/knee-on-belly';

export const pose = derivePose(KNEE_ON_BELLY, {
  performer: {
    head: { pitch: -5 },
    rightArm: { jointTarget: [8, 68, 0], effectorTarget: opponent.rightThigh(0.9, [-4, 7, 0]) },
  },
  opponent: {
    leftArm: { jointTarget: [-24, 7, -40], effectorTarget: [0, 4, -56], hand: 'open' },
  },
});
