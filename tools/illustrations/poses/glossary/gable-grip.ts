import { DOWN, UP, type Pose } from '../../pose';
import { STANDING } from '../postures';

export const pose: Pose = {
  camera: { yaw: 84, pitch: 32, closeUp: { target: [28, 114, 0], radius: 21 } },
  compression: 3,
  performer: {
    ...STANDING,
    leftArm: {
      jointTarget: [10, 108, -26],
      effectorTarget: [32, 112, -0.5],
      hand: 'clasp',
      palmDirection: UP,
      isLocked: true,
    },
    rightArm: {
      jointTarget: [10, 110, 26],
      effectorTarget: [32, 116, 0.5],
      hand: 'clasp',
      palmDirection: DOWN,
      isLocked: true,
    },
  },
};
