import { performer, type Pose } from '../../pose';
import { KNEELING } from '../postures';

export const pose: Pose = {
  camera: { yaw: 62, pitch: 18 },
  performer: {
    ...KNEELING,
    position: [0, 22, 0],
    leftArm: { jointTarget: [6, 40, -28], effectorTarget: [26, 22, -28], hand: 'flat' },
    rightArm: { jointTarget: [6, 40, 28], effectorTarget: [26, 22, 28], hand: 'flat' },
    leftLeg: { jointTarget: [28, 7, -36], effectorTarget: [-6, 6, -13], foot: 'point' },
    rightLeg: { jointTarget: [28, 7, 36], effectorTarget: [-6, 6, 13], foot: 'point' },
  },
  highlights: [{ target: performer.leftShin(0) }, { target: performer.rightShin(0) }],
  arrows: [{ from: [0, 62, 62], to: [0, 26, 62] }],
};
