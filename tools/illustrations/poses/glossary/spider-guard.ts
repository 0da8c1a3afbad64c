import { derivePose, opponent, UP } from '../../pose';
import { OPEN_GUARD } from '../positions/open-guard';

export const pose = derivePose(OPEN_GUARD, {
  camera: { yaw: -28, pitch: 16 },
  performer: {
    position: [0, 17, 0],
    pelvis: { up: [-1, -0.3, 0], front: UP },
    chest: { up: [-1, 0.25, 0], front: UP },
    head: { pitch: 22 },
    leftArm: {
      jointTarget: [-30, 50, -28],
      effectorTarget: opponent.rightForearm(0.85, [-3, -3, 0]),
    },
    rightArm: {
      jointTarget: [-30, 30, 40],
      effectorTarget: opponent.leftForearm(0.85, [-2, 0, 5]),
    },
    leftLeg: {
      jointTarget: [2, 60, -22],
      effectorTarget: opponent.rightUpperArm(0.75, [-3, -12, 0]),
      foot: 'hook',
      toeDirection: [-0.8, 0.5, 0.2],
    },
    rightLeg: {
      jointTarget: [-12, 54, 22],
      effectorTarget: opponent.leftUpperArm(0.8, [-11, -2, 0]),
      foot: 'hook',
      toeDirection: [-0.2, 1, 0],
    },
  },
  opponent: {
    position: [60, 82, 0],
    pelvis: { up: [-0.8, 1, 0.1], front: [-1, -0.5, 0] },
    chest: { up: [-1, 0.5, 0.1], front: [-0.5, -1, -0.35] },
    head: { pitch: -20 },
    leftArm: { jointTarget: [28, 72, 32], effectorTarget: [0, 56, 42], hand: 'open' },
    rightArm: { jointTarget: [6, 106, -36], effectorTarget: [-18, 82, -34], hand: 'open' },
  },
});
