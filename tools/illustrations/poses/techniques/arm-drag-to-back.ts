import { derivePose, DOWN, mirrorPose, opponent, performer, type Pose } from '../../pose';
import { BACK_CONTROL } from '../positions/back-control';
import { CLOSED_GUARD } from '../positions/closed-guard';

const gripArm = derivePose(CLOSED_GUARD, {
  camera: { yaw: -30, pitch: 34 },
  performer: {
    chest: { up: [-1, 0.25, 0], front: [0, 1, 0.2] },
    leftArm: { jointTarget: [-14, 50, 0], effectorTarget: opponent.leftUpperArm(0.7, [0, 1, 6]) },
    rightArm: { jointTarget: [-26, 14, 38], effectorTarget: opponent.leftForearm(0.8, [0, 1, 5]) },
  },
  opponent: {
    chest: { up: [-0.55, 1, 0], front: [-1, 0, 0] },
    leftArm: { jointTarget: [2, 50, 24], effectorTarget: [-22, 38, 18], hand: 'open' },
    rightArm: { jointTarget: [12, 44, -24], effectorTarget: performer.waist(-10, 0, 11) },
  },
  highlights: [
    { target: performer.leftForearm(1), radius: 9 },
    { target: performer.rightForearm(1), radius: 9 },
  ],
});

const dragArm = derivePose(gripArm, {
  camera: { yaw: -42, pitch: 30 },
  compression: 2,
  performer: {
    position: [8, 20, 4],
    pelvis: { up: [-1, -0.3, 0.2], front: [0, 1, -0.2] },
    chest: { up: [-1, 0.1, 0.35], front: [0, 1, -0.3] },
    leftArm: {
      jointTarget: [-34, 20, -24],
      effectorTarget: opponent.leftUpperArm(0.7, [-3, 4, 3]),
    },
    rightArm: {
      jointTarget: [-18, 44, 32],
      effectorTarget: opponent.chest(-16, 4, -8),
      hand: 'open',
    },
  },
  opponent: {
    position: [36, 30, 0],
    pelvis: { up: [-0.6, 1, -0.05], front: [-1, 0, 0] },
    chest: { up: [-1, 0.7, -0.25], front: [-0.4, -0.8, -0.6] },
    head: { pitch: -10 },
    leftArm: { jointTarget: [-16, 38, -8], effectorTarget: [-32, 24, -32], hand: 'open' },
    rightArm: { jointTarget: [20, 34, -42], effectorTarget: [12, 3, -50], hand: 'flat' },
  },
  arrows: [{ from: [-26, 60, -14], to: [-38, 50, -50], bend: -0.2 }],
});

const reachAroundBack = derivePose(dragArm, {
  camera: { yaw: -48, pitch: 36 },
  performer: {
    position: [22, 18, 24],
    pelvis: { up: [-0.8, 0.5, 0.3], front: [0, 0.4, -1] },
    chest: { up: [-0.7, 0.8, 0], front: [0, -0.1, -1] },
    head: { pitch: 5, yaw: -20 },
    leftArm: { jointTarget: [-22, 7, 26], effectorTarget: [-40, 3, 8], hand: 'flat' },
    rightArm: { jointTarget: [4, 62, 0], effectorTarget: opponent.chest(16, -2, -6) },
    leftLeg: { jointTarget: [22, 10, -16], effectorTarget: [52, 12, -38], foot: 'hook' },
    rightLeg: {
      jointTarget: [48, 50, 22],
      effectorTarget: opponent.pelvis(4, -2, -17),
      foot: 'point',
    },
  },
  opponent: {
    position: [40, 36, -8],
    pelvis: { up: [-1, 0.4, -0.1], front: DOWN },
    chest: { up: [-1, -0.05, -0.15], front: DOWN },
    head: { pitch: -15 },
    leftArm: { jointTarget: [-8, 12, -10], effectorTarget: [-26, 4, -34], hand: 'open' },
    rightArm: { jointTarget: [0, 7, -40], effectorTarget: [-26, 3, -52], hand: 'flat' },
    leftLeg: { jointTarget: [36, 7, 26], effectorTarget: [72, 6, 10], foot: 'point' },
    rightLeg: { jointTarget: [20, 7, -32], effectorTarget: [60, 6, -24], foot: 'point' },
  },
  highlights: [{ target: opponent.chest(16, -2, -6) }],
});

const climbOnBack = derivePose(reachAroundBack, {
  camera: { yaw: -28, pitch: 14 },
  performer: {
    position: [46, 66, 2],
    pelvis: { up: [-1, 0.25, 0], front: DOWN },
    chest: { up: [-1, 0, 0.1], front: DOWN },
    head: { pitch: -20, yaw: -25, roll: -20 },
    leftArm: { jointTarget: opponent.chest(-17, 18, 2), effectorTarget: opponent.chest(-2, 4, 14) },
    rightArm: { jointTarget: opponent.chest(22, -6, 0), effectorTarget: opponent.chest(2, 0, 16) },
    leftLeg: {
      jointTarget: [24, 38, 30],
      effectorTarget: [44, 22, 4],
      foot: 'hook',
      toeDirection: [0.6, -0.7, 0.2],
    },
    rightLeg: {
      jointTarget: [24, 38, -30],
      effectorTarget: [44, 22, -4],
      foot: 'hook',
      toeDirection: [0.6, -0.7, -0.2],
    },
  },
  opponent: {
    position: [44, 44, 0],
    pelvis: { up: [-1, 0.15, 0], front: DOWN },
    chest: { up: [-1, 0.05, 0], front: DOWN },
    leftArm: { jointTarget: [0, 24, 26], effectorTarget: [-20, 3, 26], hand: 'flat' },
    rightArm: { jointTarget: [0, 24, -26], effectorTarget: [-20, 3, -26], hand: 'flat' },
    leftLeg: { jointTarget: [42, 7, 24], effectorTarget: [82, 6, 18], foot: 'point' },
    rightLeg: { jointTarget: [42, 7, -24], effectorTarget: [82, 6, -18], foot: 'point' },
  },
  arrows: [{ from: [66, 56, 36], to: [44, 92, 6], bend: -0.3 }],
});

const secureBack = derivePose(mirrorPose(BACK_CONTROL), {
  camera: { yaw: 170, pitch: 18 },
  highlights: [{ target: opponent.chest(0, 1, 16) }],
});

export const steps: Pose[] = [gripArm, dragArm, reachAroundBack, climbOnBack, secureBack];
