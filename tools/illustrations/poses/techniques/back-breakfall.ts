import { derivePose, DOWN, performer, UP, type Pose } from '../../pose';
import { STANDING } from '../postures';

const tuckChin: Pose = {
  camera: { yaw: 18, pitch: 12 },
  performer: {
    ...STANDING,
    head: { pitch: 36 },
    leftArm: {
      jointTarget: [28, 124, -19],
      effectorTarget: [61, 128, -16],
      hand: 'open',
      palmDirection: DOWN,
    },
    rightArm: {
      jointTarget: [28, 122, 19],
      effectorTarget: [61, 124, 16],
      hand: 'open',
      palmDirection: DOWN,
    },
  },
  arrows: [{ from: [28, 170, 0], to: [34, 144, 0], bend: 0.3 }],
};

const squat = derivePose(tuckChin, {
  performer: {
    position: [-22, 30, 0],
    pelvis: { up: [0.2, 1, 0], front: [1, 0, 0] },
    chest: { up: [0.65, 1, 0], front: [1, 0, 0] },
    head: { pitch: 20 },
    leftArm: {
      jointTarget: [26, 64, -19],
      effectorTarget: [57, 68, -16],
      hand: 'open',
      palmDirection: DOWN,
    },
    rightArm: {
      jointTarget: [26, 62, 19],
      effectorTarget: [57, 64, 16],
      hand: 'open',
      palmDirection: DOWN,
    },
    leftLeg: { jointTarget: [18, 44, -20], effectorTarget: [0, 7, -16], foot: 'flat' },
    rightLeg: { jointTarget: [18, 44, 20], effectorTarget: [0, 7, 16], foot: 'flat' },
  },
  arrows: [{ from: [-44, 72, 0], to: [-50, 18, 0], bend: -0.15 }],
});

const rollBack = derivePose(tuckChin, {
  camera: { yaw: 18, pitch: 18 },
  performer: {
    position: [-32, 12, 0],
    pelvis: { up: [-1, 0.3, 0], front: UP },
    chest: { up: [-0.75, 1, 0], front: [1, 1, 0] },
    head: { pitch: 32 },
    leftArm: {
      jointTarget: [-46, 56, -20],
      effectorTarget: [-26, 80, -14],
      hand: 'open',
      palmDirection: [1, -0.6, 0],
    },
    rightArm: {
      jointTarget: [-42, 50, 22],
      effectorTarget: [-18, 70, 18],
      hand: 'open',
      palmDirection: [1, -0.6, 0],
    },
    leftLeg: { jointTarget: [-10, 48, -14], effectorTarget: [22, 24, -13] },
    rightLeg: { jointTarget: [-10, 48, 14], effectorTarget: [20, 20, 13] },
  },
  arrows: [{ from: [-90, 62, 0], to: [-102, 12, 0], bend: -0.25 }],
});

const slapMat = derivePose(tuckChin, {
  camera: { yaw: 18, pitch: 28 },
  performer: {
    position: [-44, 19, 0],
    pelvis: { up: [-1, -0.45, 0], front: UP },
    chest: { up: [-1, 0.15, 0], front: UP },
    head: { pitch: 42 },
    leftArm: {
      jointTarget: [-64, 6, -38],
      effectorTarget: [-39, 3, -56],
      hand: 'flat',
      palmDirection: DOWN,
    },
    rightArm: {
      jointTarget: [-64, 6, 38],
      effectorTarget: [-39, 3, 56],
      hand: 'flat',
      palmDirection: DOWN,
    },
    leftLeg: { jointTarget: [-36, 60, -13], effectorTarget: [0, 80, -12] },
    rightLeg: { jointTarget: [-34, 60, 13], effectorTarget: [4, 76, 12] },
  },
  arrows: [{ from: [-12, 26, 66], to: [-24, 0, 68], bend: 0.25 }],
  highlights: [{ target: performer.head(0, -3, 0), radius: 17 }],
});

export const steps: Pose[] = [tuckChin, squat, rollBack, slapMat];
