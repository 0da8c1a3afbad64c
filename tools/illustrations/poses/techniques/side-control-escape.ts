import {
  derivePose,
  DOWN,
  mirrorPose,
  opponent,
  performer,
  swapRoles,
  type Pose,
} from '../../pose';
import { CLOSED_GUARD } from '../positions/closed-guard';
import { SIDE_CONTROL } from '../positions/side-control';

const setFrames = derivePose(swapRoles(SIDE_CONTROL), {
  camera: { yaw: -110, pitch: 12, closeUp: { target: [-36, 26, 16], radius: 56 } },
  compression: 2,
  performer: {
    head: { pitch: 12 },
    leftArm: {
      jointTarget: opponent.neck(13, 0, 12),
      effectorTarget: opponent.neck(-17, -2, 10),
      hand: 'open',
      isLocked: true,
    },
    rightArm: {
      jointTarget: [-22, 7, 32],
      effectorTarget: opponent.pelvis(-18, 6, 5),
      hand: 'flat',
    },
    leftLeg: { jointTarget: [24, 45, -16], effectorTarget: [42, 7, -18], foot: 'flat' },
    rightLeg: { jointTarget: [24, 45, 14], effectorTarget: [42, 7, 16], foot: 'flat' },
  },
  opponent: {
    position: [-26, 30, 48],
    pelvis: { up: [-0.05, 0.4, -1], front: DOWN },
    chest: { up: [-0.1, 0.2, -1], front: DOWN },
    head: { pitch: -35 },
    leftArm: { jointTarget: [-70, 26, 24], effectorTarget: [-86, 3, 14], hand: 'flat' },
    rightArm: { jointTarget: [-8, 30, -16], effectorTarget: [-12, 3, -28], hand: 'flat' },
  },
  highlights: [
    { target: performer.leftForearm(0.7, [0, -2, 0]), radius: 10 },
    { target: performer.rightForearm(1), radius: 10 },
  ],
});

const bridge = derivePose(setFrames, {
  camera: { yaw: -128, pitch: 14 },
  performer: {
    position: [-2, 34, 0],
    pelvis: { up: [-1, -0.55, 0], front: [-0.4, 1, 0.35] },
    chest: { up: [-1, -0.4, 0], front: [-0.3, 1, 0.4] },
    head: { pitch: 25, yaw: 15 },
    leftLeg: { jointTarget: [40, 47, -16], effectorTarget: [42, 7, -18], foot: 'flat' },
    rightLeg: { jointTarget: [40, 45, 14], effectorTarget: [42, 7, 16], foot: 'flat' },
  },
  opponent: {
    position: [-30, 38, 54],
    pelvis: { up: [-0.1, 0.6, -1], front: DOWN },
    chest: { up: [-0.2, 0.35, -1], front: DOWN },
    rightArm: { jointTarget: [-2, 56, 14], effectorTarget: [10, 34, 30], hand: 'open' },
    leftArm: { jointTarget: [-68, 34, 26], effectorTarget: [-74, 3, 26], hand: 'flat' },
    rightLeg: { jointTarget: [-6, 7, 40], effectorTarget: [-10, 7, 80], foot: 'point' },
  },
  arrows: [{ from: [0, -2, -30], to: [0, 28, -26] }],
});

const escapeHips = derivePose(bridge, {
  camera: { yaw: -124, pitch: 46 },
  performer: {
    position: [-8, 17, -34],
    pelvis: { up: [-1, 0, 0.6], front: [0.5, 0.35, 1] },
    chest: { up: [-1, 0.05, 0.9], front: [0.7, 0.6, 0.8] },
    head: { pitch: 15 },
    rightArm: {
      jointTarget: [-32, 8, 26],
      effectorTarget: opponent.pelvis(-16, 8, 9),
      hand: 'flat',
    },
    leftLeg: { jointTarget: [24, 42, -18], effectorTarget: [46, 7, -22], foot: 'flat' },
    rightLeg: { jointTarget: [18, 7, 0], effectorTarget: [56, 7, 0] },
  },
  opponent: {
    position: [-22, 34, 54],
    pelvis: { up: [-0.15, 0.8, -1], front: DOWN },
    chest: { up: [-0.25, 0.5, -1], front: DOWN },
    rightArm: { jointTarget: [0, 34, 26], effectorTarget: [6, 3, 22], hand: 'flat' },
    leftLeg: { jointTarget: [-50, 7, 52], effectorTarget: [-36, 7, 90], foot: 'point' },
    rightLeg: { jointTarget: [2, 7, 46], effectorTarget: [-4, 7, 86], foot: 'point' },
  },
  arrows: [{ from: [12, 4, -44], to: [8, 4, -80] }],
});

const insertKnee = derivePose(escapeHips, {
  camera: { yaw: 170, pitch: 36 },
  performer: {
    position: [-8, 17, -10],
    pelvis: { up: [-1, 0, -0.4], front: [-0.2, 0.6, 1] },
    chest: { up: [-1, 0.1, -0.15], front: [0, 0.9, 0.8] },
    leftArm: {
      jointTarget: [-38, 46, -10],
      effectorTarget: opponent.chest(-11, 8, 10),
      hand: 'flat',
    },
    rightArm: { jointTarget: [-46, 10, 16], effectorTarget: opponent.leftForearm(0.2, [3, 0, -5]) },
    rightLeg: {
      jointTarget: [-26, 28, 34],
      effectorTarget: [14, 28, 36],
      foot: 'hook',
      isLocked: true,
    },
    leftLeg: { jointTarget: [28, 40, -8], effectorTarget: [50, 7, 2], foot: 'flat' },
  },
  opponent: {
    position: [-8, 32, 56],
    pelvis: { up: [-0.2, 1, -0.6], front: [-0.2, -0.5, -1] },
    chest: { up: [-0.4, 0.8, -1], front: [-0.2, -1, -0.7] },
    head: { pitch: -10 },
    leftArm: { jointTarget: [-52, 36, 34], effectorTarget: [-66, 6, 26], hand: 'flat' },
    rightArm: {
      jointTarget: [14, 62, 28],
      effectorTarget: performer.leftThigh(0.95, [0, 7, 2]),
      hand: 'open',
    },
    leftLeg: { jointTarget: [-40, 7, 44], effectorTarget: [-16, 7, 78], foot: 'point' },
    rightLeg: { jointTarget: [10, 7, 30], effectorTarget: [12, 7, 70], foot: 'point' },
  },
  highlights: [{ target: [-10, 28, 34], radius: 16 }],
});

const closeGuard = derivePose(mirrorPose(CLOSED_GUARD), {
  camera: { yaw: 178, pitch: 28 },
  highlights: [{ target: opponent.waist(0, -2, -20), radius: 16 }],
});

export const steps: Pose[] = [setFrames, bridge, escapeHips, insertKnee, closeGuard];
