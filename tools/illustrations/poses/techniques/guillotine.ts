import { derivePose, DOWN, opponent, performer, type Pose } from '../../pose';
import { CLOSED_GUARD } from '../positions/closed-guard';

const sitUp = derivePose(CLOSED_GUARD, {
  camera: { yaw: 6, pitch: 16 },
  compression: 2,
  performer: {
    position: [-16, 12, 0],
    pelvis: { up: [-0.6, 1, -0.1], front: [1, 0.5, 0] },
    chest: { up: [-0.15, 1, -0.15], front: [1, 0, -0.2] },
    head: { pitch: 5, yaw: 15 },
    leftArm: { jointTarget: [-44, 28, -24], effectorTarget: [-54, 3, -30], hand: 'flat' },
    rightArm: { jointTarget: [-8, 70, 20], effectorTarget: opponent.head(0, 0, -10), hand: 'open' },
    leftLeg: { jointTarget: [18, 28, -34], effectorTarget: [52, 7, -38], foot: 'flat' },
    rightLeg: { jointTarget: [18, 28, 34], effectorTarget: [52, 7, 38], foot: 'flat' },
  },
  opponent: {
    position: [48, 28, 0],
    pelvis: { up: [-0.7, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-1, 0.45, 0.1], front: [-0.5, -1, 0] },
    head: { pitch: 0, yaw: -15 },
    leftArm: { jointTarget: [14, 32, 20], effectorTarget: performer.waist(14, 0, 8) },
    rightArm: { jointTarget: [14, 32, -18], effectorTarget: performer.waist(-14, 0, 8) },
    leftLeg: { jointTarget: [14, 7, 20], effectorTarget: [54, 6, 13], foot: 'point' },
    rightLeg: { jointTarget: [14, 7, -20], effectorTarget: [54, 6, -13], foot: 'point' },
  },
  arrows: [{ from: [-16, 6, 36], to: [-48, 6, 36] }],
});

const wrapNeck = derivePose(sitUp, {
  compression: 3,
  performer: {
    pelvis: { up: [-0.3, 1, -0.1], front: [1, 0.3, 0] },
    chest: { up: [0.3, 1, -0.1], front: [1, 0, 0] },
    head: { pitch: 10, yaw: 20 },
    leftArm: { jointTarget: [-30, 30, -26], effectorTarget: [-36, 3, -32], hand: 'flat' },
    rightArm: {
      jointTarget: opponent.neck(-13, 2, 6),
      effectorTarget: opponent.neck(9, 3, 10),
      isLocked: true,
    },
    rightLeg: { jointTarget: [24, 22, 36], effectorTarget: [58, 7, 40], foot: 'flat' },
    leftLeg: { jointTarget: [20, 28, -34], effectorTarget: [50, 7, -38], foot: 'flat' },
    position: [-12, 12, 0],
  },
  opponent: {
    position: [48, 35, 2],
    pelvis: { up: [-1, 0.55, 0.15], front: DOWN },
    chest: { up: [-1, -0.05, 0.3], front: DOWN },
    head: { pitch: 15 },
    leftArm: { jointTarget: [22, 24, 46], effectorTarget: [24, 3, 58], hand: 'flat' },
    rightArm: { jointTarget: [8, 30, -26], effectorTarget: performer.pelvis(-16, 6, 0) },
  },
  highlights: [{ target: opponent.neck(-8, 5, 2), radius: 16 }],
});

const joinHands = derivePose(wrapNeck, {
  camera: { yaw: 176, pitch: 6, closeUp: { target: opponent.neck(0, 8, -6), radius: 46 } },
  performer: {
    leftArm: {
      jointTarget: [-12, 22, -20],
      effectorTarget: performer.rightForearm(0.9, [1, -4, -3]),
    },
    rightArm: {
      jointTarget: opponent.neck(-12, 2, 8),
      effectorTarget: opponent.neck(11, 0, 12),
      isLocked: true,
    },
    leftLeg: { jointTarget: [24, 18, -36], effectorTarget: [60, 7, -36] },
    position: [-16, 12, 0],
    pelvis: { up: [-0.6, 1, -0.1], front: [1, 0.3, 0] },
    chest: { up: [0.12, 1, -0.05], front: [1, 0, -0.1] },
  },
  opponent: {
    leftArm: { jointTarget: [28, 30, 44], effectorTarget: [34, 3, 54], hand: 'flat' },
    rightArm: { jointTarget: [38, 52, -20], effectorTarget: opponent.rightThigh(0.2, [0, 2, -10]) },
    position: [56, 42, 12],
    pelvis: { up: [-1, 0.5, 0], front: DOWN },
    chest: { up: [-1, 0.05, -0.05], front: DOWN },
    head: { pitch: 10, yaw: 30 },
    leftLeg: { jointTarget: [24, 7, 24], effectorTarget: [63, 6, 16], foot: 'point' },
    rightLeg: { jointTarget: [24, 7, -6], effectorTarget: [63, 6, -6], foot: 'point' },
  },
  highlights: [{ target: performer.rightForearm(0.9), radius: 11 }],
});

const closeGuard = derivePose(joinHands, {
  camera: { yaw: -4, pitch: 16 },
  performer: {
    position: [10, 14, -4],
    pelvis: { up: [-1, 0.1, 0], front: [0, 1, 0] },
    chest: { up: [-0.8, 0.6, 0.05], front: [0.6, 0.8, 0] },
    head: { pitch: 15, roll: 10 },
    leftArm: {
      jointTarget: [-8, 26, -26],
      effectorTarget: performer.rightForearm(0.9, [0, 0, -5]),
    },
    leftLeg: {
      jointTarget: [26, 52, -24],
      effectorTarget: opponent.pelvis(-8, 14, -18),
      isLocked: true,
    },
    rightLeg: {
      jointTarget: [28, 50, 28],
      effectorTarget: opponent.pelvis(6, 4, -20),
      isLocked: true,
    },
    rightArm: {
      jointTarget: [-10, 38, 33],
      effectorTarget: opponent.neck(9, 2, 10),
      isLocked: true,
    },
  },
  opponent: {
    position: [36, 44, 2],
    pelvis: { up: [-1, 0.1, 0.12], front: DOWN },
    chest: { up: [-0.8, -0.5, 0.3], front: DOWN },
    head: { pitch: 35 },
    leftArm: { jointTarget: [20, 24, 42], effectorTarget: [24, 3, 56], hand: 'flat' },
    rightArm: { jointTarget: [-4, 24, -34], effectorTarget: [-14, 3, -44], hand: 'flat' },
    leftLeg: { jointTarget: [28, 7, 24], effectorTarget: [68, 6, 16], foot: 'point' },
    rightLeg: { jointTarget: [28, 7, -24], effectorTarget: [68, 6, -16], foot: 'point' },
  },
  arrows: [
    { from: [48, 74, 0], to: [76, 62, 0], bend: 0.15 },
    { from: [-14, 52, 20], to: [-28, 74, 20] },
  ],
});

export const steps: Pose[] = [sitUp, wrapNeck, joinHands, closeGuard];
