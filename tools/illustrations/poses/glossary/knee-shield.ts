import { derivePose, opponent, performer } from '../../pose';
import { HALF_GUARD } from '../positions/half-guard';

export const pose = derivePose(HALF_GUARD, {
  camera: { yaw: 172, pitch: 28 },
  performer: {
    position: [0, 16, -2],
    pelvis: { up: [-1, 0, 0.1], front: [0, 0.55, 0.8] },
    chest: { up: [-1, 0.15, 0.2], front: [0, 0.6, 0.8] },
    head: { pitch: 20 },
    leftArm: { jointTarget: [-20, 50, 6], effectorTarget: opponent.chest(-4, 9, 12) },
    rightArm: { jointTarget: [-24, 8, 36], effectorTarget: opponent.leftForearm(0.8, [0, 0, 5]) },
    leftLeg: {
      jointTarget: [8, 60, 8],
      effectorTarget: [38, 36, -12],
      foot: 'hook',
      isLocked: true,
    },
    rightLeg: { jointTarget: [38, 9, 26], effectorTarget: [60, 18, -4], foot: 'hook' },
  },
  opponent: {
    position: [42, 42, 22],
    pelvis: { up: [-0.35, 1, 0], front: [-1, 0, -0.2] },
    chest: { up: [-0.6, 1, 0], front: [-1, 0, -0.2] },
    head: { pitch: 10 },
    leftArm: { jointTarget: [10, 52, 42], effectorTarget: [-14, 36, 36], hand: 'open' },
    rightArm: { jointTarget: [28, 66, -18], effectorTarget: performer.leftThigh(0.8, [0, 3, -8]) },
    leftLeg: { jointTarget: [22, 7, 52], effectorTarget: [62, 6, 52], foot: 'point' },
    rightLeg: { jointTarget: [26, 7, 4], effectorTarget: [67, 6, 4], foot: 'point' },
  },
});
