import { derivePose, DOWN, opponent, performer, type Pose } from '../../pose';
import { MOUNT } from '../positions/mount';

const raiseArm = derivePose(MOUNT, {
  camera: { yaw: -52, pitch: 26 },
  compression: 3,
  performer: {
    position: [0, 34, 0],
    pelvis: { up: [-1, 0.35, 0], front: DOWN },
    chest: { up: [-1, 0, 0], front: DOWN },
    head: { pitch: -30 },
    leftArm: { jointTarget: [-42, 16, 38], effectorTarget: [-68, 3, 48], hand: 'flat' },
    rightArm: { jointTarget: [-54, 10, -19], effectorTarget: [-56, 3, 10] },
    leftLeg: { jointTarget: [-14, 7, 32], effectorTarget: [26, 6, 27], foot: 'point' },
    rightLeg: { jointTarget: [-14, 7, -32], effectorTarget: [26, 6, -27], foot: 'point' },
  },
  opponent: {
    head: { pitch: 15 },
    leftArm: {
      jointTarget: [-22, 6, -36],
      effectorTarget: performer.waist(17, -4, 6),
      hand: 'open',
    },
    rightArm: {
      jointTarget: [-62, 22, 34],
      effectorTarget: [-90, 18, 24],
      hand: 'open',
      shoulderElevation: 3,
    },
  },
  arrows: [{ from: [-48, 2, 64], to: [-90, 2, 52], bend: 0.25 }],
});

const trapArm = derivePose(raiseArm, {
  camera: { yaw: -98, pitch: 48, closeUp: { target: [-50, 22, 4], radius: 46 } },
  compression: 3.5,
  performer: {
    position: [4, 36, 4],
    pelvis: { up: [-1, 0.15, 0.15], front: DOWN },
    chest: { up: [-1, -0.3, 0.3], front: DOWN },
    head: { pitch: -15 },
    leftArm: {
      jointTarget: [-46, 7, 46],
      effectorTarget: performer.rightForearm(1, [0, 4, 2]),
      palmDirection: DOWN,
    },
    rightArm: { jointTarget: [-54, 9, -14], effectorTarget: [-60, 3, 17] },
  },
  opponent: {
    head: { pitch: -5, yaw: -15 },
    rightArm: {
      jointTarget: [-56, 35, 0],
      effectorTarget: [-58, 28, -30],
      hand: 'open',
      shoulderElevation: 5,
      isLocked: true,
    },
    leftArm: { jointTarget: [-16, 6, -29], effectorTarget: [14, 4, -32], hand: 'open' },
  },
  highlights: [{ target: opponent.rightUpperArm(0.7), radius: 11 }],
});

const dismount = derivePose(trapArm, {
  camera: { yaw: -92, pitch: 48 },
  performer: {
    position: [0, 42, 30],
    pelvis: { up: [-1, -0.2, -0.2], front: DOWN },
    chest: { up: [-1, -0.45, -0.15], front: [0, -1, 0.1] },
    head: { pitch: -15 },
    leftLeg: { jointTarget: [-6, 7, 58], effectorTarget: [32, 12, 66], foot: 'toes' },
    rightLeg: {
      jointTarget: [-2, 29, -10],
      effectorTarget: [26, 56, 0],
      foot: 'point',
      isLocked: true,
    },
  },
  opponent: {
    leftLeg: { jointTarget: [41, 18, -16], effectorTarget: [80, 7, -18] },
    rightLeg: { jointTarget: [41, 18, 12], effectorTarget: [80, 7, 12] },
  },
  arrows: [{ from: [26, 68, 10], to: [16, 50, 58], bend: 0.35 }],
});

const lowerHips = derivePose(dismount, {
  camera: { yaw: -96, pitch: 52 },
  performer: {
    position: [-10, 17, 54],
    pelvis: { up: [-0.8, 0.2, -0.65], front: DOWN },
    chest: { up: [-0.9, 0, -0.42], front: [0, -1, -0.25] },
    head: { pitch: -10, roll: -10 },
    leftArm: { jointTarget: [-76, 6, 44], effectorTarget: performer.rightForearm(1, [0, 3, 5]) },
    leftLeg: { jointTarget: [-8, 7, 94], effectorTarget: [32, 14, 100], foot: 'toes' },
    rightLeg: { jointTarget: [24, 7, 40], effectorTarget: [56, 14, 66], foot: 'toes' },
  },
  arrows: [{ from: [-16, 2, 116], to: [-54, 2, 102], bend: 0.2 }],
});

export const steps: Pose[] = [raiseArm, trapArm, dismount, lowerHips];
