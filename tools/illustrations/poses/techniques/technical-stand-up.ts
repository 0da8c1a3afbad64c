import { derivePose, mirrorFigure, performer, type Pose } from '../../pose';
import { STANCE } from '../postures';

const postHand: Pose = {
  camera: { yaw: 12, pitch: 16 },
  performer: {
    position: [0, 12, 0],
    pelvis: { up: [-0.4, 1, 0.2], front: [1, 0, 0.4] },
    chest: { up: [-0.2, 1, 0.25], front: [1, 0, 0.8] },
    head: { yaw: -32, pitch: 4 },
    leftArm: {
      jointTarget: [26, 56, -10],
      effectorTarget: [48, 72, -6],
      hand: 'open',
      palmDirection: [1, -0.3, 0.5],
    },
    rightArm: { jointTarget: [-38, 28, 32], effectorTarget: [-50, 3, 44], hand: 'flat' },
    leftLeg: { jointTarget: [26, 46, -14], effectorTarget: [42, 7, -14], foot: 'flat' },
    rightLeg: { jointTarget: [26, 7, 38], effectorTarget: [64, 7, 32] },
  },
  highlights: [
    { target: performer.rightForearm(1.2), radius: 13 },
    { target: performer.leftShin(1, [5, 0, 0]), radius: 13 },
  ],
};

const liftHips = derivePose(postHand, {
  performer: {
    position: [4, 42, 2],
    pelvis: { up: [-0.85, 0.7, 0.3], front: [0.7, 0.3, 0.8] },
    chest: { up: [-0.6, 0.8, 0.4], front: [0.5, -0.2, 1] },
    head: { yaw: -45, pitch: 10, roll: -12 },
    leftArm: {
      jointTarget: [16, 80, 6],
      effectorTarget: [42, 94, 12],
      hand: 'open',
      palmDirection: [1, -0.3, 0.5],
    },
    rightArm: { jointTarget: [-38, 32, 32], effectorTarget: [-48, 3, 42], hand: 'flat' },
    leftLeg: { jointTarget: [50, 48, -8], effectorTarget: [42, 7, -14], foot: 'flat' },
    rightLeg: { jointTarget: [32, 32, 36], effectorTarget: [70, 36, 42], foot: 'hook' },
  },
  arrows: [{ from: [-4, -4, 26], to: [-4, 22, 26] }],
});

const swingLegBack = derivePose(postHand, {
  performer: {
    position: [-22, 52, -12],
    pelvis: { up: [0.6, 0.55, 0.7], front: [0.6, -0.8, 0.2] },
    chest: { up: [0.45, 0.45, 0.8], front: [0.9, -0.6, 0.1] },
    head: { yaw: -20, pitch: -30, roll: -20 },
    leftArm: {
      jointTarget: [36, 78, 8],
      effectorTarget: [62, 90, 16],
      hand: 'open',
      palmDirection: [1, -0.3, 0.5],
    },
    rightArm: { jointTarget: [-16, 32, 30], effectorTarget: [-20, 3, 36], hand: 'flat' },
    leftLeg: {
      jointTarget: [20, 48, -10],
      effectorTarget: [30, 7, -14],
      foot: 'flat',
      toeDirection: [1, 0, 0.3],
    },
    rightLeg: {
      jointTarget: [-44, 30, 12],
      effectorTarget: [-78, 7, 4],
      foot: 'flat',
      toeDirection: [0.6, 0, 1],
    },
  },
  arrows: [{ from: [34, 0, 52], to: [-66, 0, 40], bend: 0.15 }],
});

const standUp: Pose = {
  camera: { yaw: 22, pitch: 12 },
  performer: mirrorFigure(STANCE),
  arrows: [{ from: [-36, 76, 0], to: [-28, 130, 0], bend: 0.12 }],
};

export const steps: Pose[] = [postHand, liftHips, swingLegBack, standUp];
