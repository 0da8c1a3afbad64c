import { derivePose, opponent } from '../../pose';
import { BACK_CONTROL } from '../positions/back-control';

export const pose = derivePose(BACK_CONTROL, {
  camera: { yaw: 10, pitch: 22 },
  performer: {
    rightArm: {
      jointTarget: opponent.chest(17, 20, 6),
      effectorTarget: opponent.chest(0, 1, 14),
      isLocked: true,
    },
    position: [0, 18, -11],
    leftLeg: {
      jointTarget: [32, 34, 20],
      effectorTarget: opponent.leftThigh(0.7, [-12, 8, 2]),
      foot: 'hook',
      toeDirection: [0.35, 0, 1],
      isLocked: true,
    },
    rightLeg: {
      jointTarget: [-32, 34, 20],
      effectorTarget: opponent.rightThigh(0.7, [12, 8, 2]),
      foot: 'hook',
      toeDirection: [-0.35, 0, 1],
      isLocked: true,
    },
  },
  opponent: {
    leftArm: { jointTarget: [38, 42, 10], effectorTarget: [58, 28, 28], hand: 'open' },
    rightArm: { jointTarget: [-34, 40, 10], effectorTarget: [-56, 26, 28], hand: 'open' },
    leftLeg: {
      jointTarget: [36, 22, 52],
      effectorTarget: [46, 7, 90],
      foot: 'hook',
      toeDirection: [0.45, 1, 0.4],
    },
    rightLeg: {
      jointTarget: [-36, 22, 52],
      effectorTarget: [-46, 7, 90],
      foot: 'hook',
      toeDirection: [-0.45, 1, 0.4],
    },
  },
});
