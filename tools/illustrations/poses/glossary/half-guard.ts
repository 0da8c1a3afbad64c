import { derivePose, performer } from '../../pose';
import { HALF_GUARD } from '../positions/half-guard';

export const pose = derivePose(HALF_GUARD, {
  camera: { yaw: 146, pitch: 30 },
  performer: {
    leftLeg: { jointTarget: [36, 38, -12], effectorTarget: [56, 20, 16], foot: 'hook' },
  },
  opponent: {
    rightArm: {
      jointTarget: [-30, 66, -22],
      effectorTarget: performer.leftUpperArm(0.5, [-3, 0, -6]),
    },
  },
});
