import { derivePose, opponent, performer, rotatePose, UP, type Pose } from '../../pose';
import { KNEE_ON_BELLY } from '../positions/knee-on-belly';

const takeGrips: Pose = {
  camera: { yaw: 186, pitch: 12 },
  performer: {
    position: [-32, 87, 0],
    pelvis: { up: [0.05, 1, 0], front: [1, 0, 0] },
    chest: { up: [0.12, 1, 0], front: [1, 0, 0] },
    head: {},
    leftArm: {
      jointTarget: [-18, 104, -26],
      effectorTarget: opponent.rightForearm(0.1, [0, -3, -6]),
    },
    rightArm: { jointTarget: [-8, 110, 18], effectorTarget: opponent.chest(-6, 6, 13) },
    leftLeg: { jointTarget: [-30, 46, -16], effectorTarget: [-44, 7, -16], foot: 'flat' },
    rightLeg: { jointTarget: [-18, 46, 14], effectorTarget: [-24, 7, 14], foot: 'flat' },
  },
  opponent: {
    position: [32, 87, 0],
    pelvis: { up: [-0.05, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.12, 1, 0], front: [-1, 0, 0] },
    head: {},
    leftArm: {
      jointTarget: [18, 104, 26],
      effectorTarget: performer.rightUpperArm(0.9, [0, -3, 6]),
    },
    rightArm: { jointTarget: [8, 110, -18], effectorTarget: performer.chest(-6, 6, 13) },
    leftLeg: { jointTarget: [30, 46, 16], effectorTarget: [42, 7, 16], foot: 'flat' },
    rightLeg: { jointTarget: [18, 46, -14], effectorTarget: [24, 7, -14], foot: 'flat' },
  },
  highlights: [
    { target: opponent.rightForearm(0.1, [0, -3, -6]), radius: 10 },
    { target: opponent.chest(-6, 6, 13), radius: 10 },
  ],
};

const stepOutside = derivePose(takeGrips, {
  camera: { yaw: 160, pitch: 12 },
  performer: {
    position: [0, 83, -32],
    pelvis: { up: [0.25, 1, 0.05], front: [1, 0, 0.1] },
    chest: { up: [0.35, 1, 0.05], front: [1, 0, 0.05] },
    head: { pitch: -5 },
    leftArm: {
      jointTarget: [4, 104, -62],
      effectorTarget: opponent.rightForearm(0.05, [2, 0, -6]),
    },
    rightArm: { jointTarget: [14, 106, 2], effectorTarget: opponent.chest(-9, 3, 12) },
    leftLeg: { jointTarget: [26, 48, -44], effectorTarget: [22, 7, -44], foot: 'flat' },
    rightLeg: { jointTarget: [-10, 44, -22], effectorTarget: [-42, 17, -14], foot: 'toes' },
  },
  opponent: {
    position: [30, 88, -2],
    pelvis: { up: [0.15, 1, -0.1], front: [-1, 0, -0.1] },
    chest: { up: [0.3, 1, -0.25], front: [-1, 0, -0.3] },
    head: { pitch: 5 },
    leftArm: {
      jointTarget: [28, 112, 22],
      effectorTarget: performer.rightUpperArm(0.8, [-2, 0, 6]),
    },
    rightArm: { jointTarget: [32, 106, -44], effectorTarget: performer.chest(-15, -4, 6) },
    leftLeg: { jointTarget: [26, 48, 16], effectorTarget: [38, 10, 22] },
    rightLeg: { jointTarget: [22, 46, -13], effectorTarget: [24, 7, -14], foot: 'flat' },
  },
  arrows: [
    { from: [-34, 2, -62], to: [16, 2, -62] },
    { from: [60, 138, -20], to: [88, 118, -30], bend: -0.2 },
  ],
});

const swingLegThrough = derivePose(stepOutside, {
  camera: { yaw: 140, pitch: 12 },
  performer: {
    position: [20, 85, -36],
    pelvis: { up: [0.1, 1, 0], front: [1, 0, 0.1] },
    chest: { up: [0.4, 1, 0.05], front: [1, 0, 0] },
    leftArm: {
      jointTarget: [18, 104, -66],
      effectorTarget: opponent.rightForearm(0.05, [2, 0, -6]),
    },
    rightArm: { jointTarget: [28, 108, 2], effectorTarget: opponent.chest(-9, 3, 12) },
    rightLeg: { jointTarget: [54, 58, -26], effectorTarget: [76, 26, -16], foot: 'point' },
  },
  opponent: {
    position: [36, 85, -2],
    pelvis: { up: [0.35, 1, -0.1], front: [-1, 0, -0.1] },
    chest: { up: [0.6, 1, -0.3], front: [-1, 0, -0.3] },
    head: { pitch: 15 },
    rightArm: { jointTarget: [50, 100, -46], effectorTarget: performer.chest(-15, -6, 6) },
    leftLeg: { jointTarget: [18, 52, 18], effectorTarget: [24, 14, 24] },
  },
  arrows: [{ from: [40, 0, -62], to: [92, 8, -50], bend: 0.2 }],
});

const reapLeg = derivePose(swingLegThrough, {
  compression: 2,
  camera: { yaw: -6, pitch: 12 },
  performer: {
    position: [18, 86, -36],
    pelvis: { up: [1, 0.7, 0], front: [0.5, -1, 0.1] },
    chest: { up: [1, 0.7, 0], front: [0.4, -1, 0] },
    head: { pitch: 0 },
    leftArm: {
      jointTarget: [42, 86, -68],
      effectorTarget: opponent.rightForearm(0.05, [2, 0, -6]),
    },
    rightArm: { jointTarget: [46, 96, 2], effectorTarget: opponent.chest(-9, 3, 12) },
    rightLeg: { jointTarget: [-6, 55, -12], effectorTarget: [-44, 44, 0], foot: 'point' },
  },
  opponent: {
    position: [36, 66, -4],
    pelvis: { up: [1, 0.4, -0.15], front: UP },
    chest: { up: [1, 0.45, -0.2], front: [-0.2, 1, -0.4] },
    head: { pitch: 22, yaw: 20 },
    leftArm: { jointTarget: [84, 70, 30], effectorTarget: [100, 48, 44], hand: 'open' },
    rightArm: { jointTarget: [66, 70, -50], effectorTarget: performer.chest(-15, -8, 6) },
    leftLeg: { jointTarget: [8, 38, 16], effectorTarget: [-12, 8, 22] },
    rightLeg: { jointTarget: [-6, 68, -12], effectorTarget: [-46, 62, -14] },
  },
  arrows: [{ from: [-24, 8, 0], to: [-70, 26, 0], bend: 0.25 }],
  highlights: [{ target: performer.rightThigh(0.9, [0, 7, 0]), radius: 14 }],
});

const kneeOnBelly = derivePose(rotatePose(KNEE_ON_BELLY, { degrees: 180 }), {
  camera: { yaw: 44, pitch: 18 },
  performer: {
    leftArm: { jointTarget: [44, 66, -44], effectorTarget: opponent.rightForearm(0.1, [4, 0, -4]) },
    rightArm: { jointTarget: [24, 58, 4], effectorTarget: opponent.chest(-7, 3, 13) },
  },
  opponent: {
    leftArm: { jointTarget: [26, 6, 38], effectorTarget: [2, 3, 58], hand: 'flat' },
    rightArm: { jointTarget: [42, 40, -24], effectorTarget: [32, 66, -30], hand: 'open' },
  },
  highlights: [{ target: performer.rightThigh(1) }],
});

export const steps: Pose[] = [takeGrips, stepOutside, swingLegThrough, reapLeg, kneeOnBelly];
