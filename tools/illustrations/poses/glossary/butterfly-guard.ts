import { derivePose, performer } from '../../pose';
import { BUTTERFLY_GUARD } from '../positions/butterfly-guard';

export const pose = derivePose(BUTTERFLY_GUARD, {
  camera: { yaw: 10, pitch: 14 },
  performer: {
    position: [-18, 12, 0],
    leftLeg: {
      jointTarget: [8, 36, -28],
      effectorTarget: [38, 14, -9],
      foot: 'hook',
      toeDirection: [0.6, 0.8, -0.4],
    },
    rightLeg: {
      jointTarget: [8, 36, 28],
      effectorTarget: [38, 14, 9],
      foot: 'hook',
      toeDirection: [0.6, 0.8, 0.4],
    },
  },
  opponent: {
    leftArm: { jointTarget: [22, 66, 40], effectorTarget: performer.rightUpperArm(0.8, [0, 3, 6]) },
    position: [38, 44, 0],
    leftLeg: { jointTarget: [28, 7, 30], effectorTarget: [68, 6, 26], foot: 'point' },
    rightLeg: { jointTarget: [28, 7, -30], effectorTarget: [68, 6, -26], foot: 'point' },
  },
  highlights: [{ target: performer.rightShin(1, [3, 4, 0]), radius: 13 }],
});
