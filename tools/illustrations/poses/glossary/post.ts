import { performer, type Pose } from '../../pose';
import { SEATED } from '../postures';

export const pose: Pose = {
  camera: { yaw: 20, pitch: 16, closeUp: { target: [2, 34, 18], radius: 62 } },
  performer: {
    ...SEATED,
    position: [0, 12, 0],
    pelvis: { up: [-0.6, 1, 0.3], front: [1, 0.5, 0.2] },
    chest: { up: [-0.45, 1, 0.35], front: [1, 0.3, 0.4] },
    head: { pitch: 15, yaw: -20 },
    leftArm: { jointTarget: [6, 52, -8], effectorTarget: [36, 60, -4], hand: 'open' },
    rightArm: { jointTarget: [-44, 26, 40], effectorTarget: [-54, 3, 54], hand: 'flat' },
    leftLeg: { jointTarget: [24, 46, -14], effectorTarget: [42, 7, -12], foot: 'flat' },
    rightLeg: { jointTarget: [30, 8, 36], effectorTarget: [56, 7, 6] },
  },
  highlights: [{ target: performer.rightForearm(1.15), radius: 10 }],
};
