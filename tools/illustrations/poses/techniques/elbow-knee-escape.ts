import { derivePose, mirrorPose, opponent, performer, swapRoles, type Pose } from '../../pose';
import { CLOSED_GUARD } from '../positions/closed-guard';
import { MOUNT } from '../positions/mount';

const frameHips = derivePose(swapRoles(MOUNT), {
  camera: { yaw: -14, pitch: 18 },
  compression: 2,
  performer: {
    position: [0, 13, 0],
    pelvis: { up: [-1, 0, 0], front: [0, 1, 0.4] },
    chest: { up: [-1, 0.1, 0.1], front: [0, 1, 0.5] },
    head: { pitch: 20, yaw: 15 },
    leftArm: { jointTarget: [-22, 38, -12], effectorTarget: opponent.pelvis(-14, 6, 11) },
    rightArm: {
      jointTarget: [-20, 8, 30],
      effectorTarget: opponent.leftThigh(0.45, [-6, 4, 7]),
      hand: 'flat',
    },
    leftLeg: { jointTarget: [28, 44, -12], effectorTarget: [48, 7, -16], foot: 'flat' },
    rightLeg: { jointTarget: [42, 7, 15], effectorTarget: [83, 7, 14] },
  },
  opponent: {
    position: [4, 36, 0],
    pelvis: { up: [-0.2, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.45, 1, 0], front: [-1, 0, 0] },
    head: { pitch: 10 },
    leftArm: { jointTarget: [-32, 56, 14], effectorTarget: performer.chest(-4, 8, 14) },
    rightArm: { jointTarget: [-30, 52, -22], effectorTarget: performer.chest(-12, 10, 9) },
    leftLeg: { jointTarget: [-10, 7, 35], effectorTarget: [30, 6, 30], foot: 'point' },
    rightLeg: { jointTarget: [-12, 7, -32], effectorTarget: [28, 6, -30], foot: 'point' },
  },
  highlights: [{ target: [-17, 9, 32] }, { target: opponent.pelvis(-8, 6, 13) }],
});

const slideKneeOut = derivePose(frameHips, {
  camera: { yaw: -6, pitch: 24 },
  performer: {
    position: [0, 17, -9],
    pelvis: { up: [-1, 0, 0.25], front: [0.2, 0.35, 1] },
    chest: { up: [-1, 0.1, 0.55], front: [0.4, 0.5, 1] },
    leftArm: { jointTarget: [-20, 42, 10], effectorTarget: opponent.pelvis(-15, 3, 9) },
    rightArm: {
      jointTarget: [-16, 14, 36],
      effectorTarget: opponent.leftThigh(0.65, [-7, 2, 4]),
      hand: 'flat',
    },
    leftLeg: { jointTarget: [36, 40, -10], effectorTarget: [52, 7, -24], foot: 'flat' },
    rightLeg: { jointTarget: [-2, 7, 38], effectorTarget: [36, 7, 22], isLocked: true },
  },
  opponent: {
    position: [8, 45, 0],
    pelvis: { up: [-1, 0.7, -0.1], front: [-1, -1, 0] },
    chest: { up: [-1, 0.1, -0.2], front: [0, -1, 0] },
    leftArm: { jointTarget: [-52, 36, 0], effectorTarget: [-66, 3, -14], hand: 'flat' },
    rightArm: { jointTarget: [-40, 36, -36], effectorTarget: [-54, 3, -44], hand: 'flat' },
    leftLeg: { jointTarget: [26, 18, 34], effectorTarget: [66, 8, 32], foot: 'point' },
    rightLeg: { jointTarget: [2, 12, -36], effectorTarget: [42, 6, -40], foot: 'point' },
  },
  arrows: [{ from: [34, 2, 56], to: [-8, 2, 56], bend: 0.15 }],
});

const trapLeg = derivePose(slideKneeOut, {
  camera: { yaw: 20, pitch: 22 },
  performer: {
    position: [0, 13, 0],
    pelvis: { up: [-1, 0, 0], front: [0, 1, 0.1] },
    chest: { up: [-1, 0.1, 0], front: [0, 1, 0] },
    head: { pitch: 20 },
    leftArm: { jointTarget: [-22, 12, -30], effectorTarget: opponent.pelvis(15, 4, 8) },
    rightArm: { jointTarget: [-20, 26, 26], effectorTarget: opponent.pelvis(-15, 10, 7) },
    leftLeg: { jointTarget: [42, 9, -14], effectorTarget: [82, 7, -16] },
    rightLeg: {
      jointTarget: [22, 46, 24],
      effectorTarget: [48, 19, 6],
      foot: 'hook',
      toeDirection: [0.6, -0.2, -1],
    },
  },
  opponent: {
    position: [12, 42, -6],
    pelvis: { up: [-1, 0.55, 0], front: [-1, -1, 0] },
    chest: { up: [-1, 0.1, 0], front: [0, -1, 0] },
    leftArm: { jointTarget: [-32, 30, 32], effectorTarget: [-46, 3, 42], hand: 'flat' },
    leftLeg: { jointTarget: [28, 7, 6], effectorTarget: [68, 6, 12], foot: 'point' },
    rightLeg: { jointTarget: [-2, 7, -34], effectorTarget: [38, 6, -38], foot: 'point' },
  },
  highlights: [{ target: [48, 18, 10], radius: 17 }],
});

// The second knee comes out on the far side, so the last two cameras are on that side.
const freeOtherKnee = derivePose(mirrorPose(slideKneeOut), {
  camera: { yaw: 186, pitch: 28 },
  performer: {
    rightLeg: { jointTarget: [30, 42, 26], effectorTarget: [48, 20, 0], foot: 'hook' },
    leftLeg: { jointTarget: [-2, 10, -38], effectorTarget: [36, 8, -22], isLocked: true },
  },
  opponent: {
    position: [18, 46, -8],
    leftArm: { jointTarget: [-32, 36, 30], effectorTarget: [-44, 3, 38], hand: 'flat' },
    rightArm: { jointTarget: [-40, 38, 0], effectorTarget: [-58, 8, 8], hand: 'flat' },
    leftLeg: { jointTarget: [28, 7, 6], effectorTarget: [68, 6, 10], foot: 'point' },
    rightLeg: { jointTarget: [32, 12, -38], effectorTarget: [72, 6, -36], foot: 'point' },
  },
  arrows: [{ from: [34, 2, -58], to: [-8, 2, -58], bend: -0.15 }],
});

const closeGuard = derivePose(mirrorPose(CLOSED_GUARD), {
  camera: { yaw: 164, pitch: 22 },
  highlights: [{ target: opponent.waist(0, -2, -20), radius: 16 }],
});

export const steps: Pose[] = [frameHips, slideKneeOut, trapLeg, freeOtherKnee, closeGuard];
