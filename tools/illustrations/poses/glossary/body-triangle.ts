import { derivePose, performer } from '../../pose';
import { BACK_CONTROL } from '../positions/back-control';

export const pose = derivePose(BACK_CONTROL, {
  camera: { yaw: 14, pitch: 22 },
  compression: 3.5,
  performer: {
    position: [7, 19, -15],
    leftLeg: {
      jointTarget: [29, 40, 18],
      effectorTarget: [31, 10, 44],
      foot: 'hook',
      isLocked: true,
    },
    rightLeg: {
      jointTarget: [-18, 32, 28],
      effectorTarget: performer.leftThigh(1, [-1, -11, 1]),
      foot: 'hook',
      toeDirection: [0.7, 0.3, -0.6],
      isLocked: true,
    },
  },
  opponent: {
    leftArm: { jointTarget: [38, 54, 0], effectorTarget: [58, 40, 14], hand: 'open' },
    rightArm: {
      jointTarget: [-30, 44, 18],
      effectorTarget: performer.rightForearm(0.3, [-3, 0, 5]),
    },
    leftLeg: {
      jointTarget: [14, 18, 62],
      effectorTarget: [18, 7, 100],
      foot: 'hook',
      toeDirection: [0.3, 1, 0.4],
    },
  },
  highlights: [{ target: performer.rightShin(1), radius: 14 }],
});
