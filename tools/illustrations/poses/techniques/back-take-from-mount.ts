import { derivePose, opponent, performer, rotatePose, type Pose } from '../../pose';
import { BACK_CONTROL } from '../positions/back-control';
import { MOUNT } from '../positions/mount';
import { SIDE_LYING } from '../postures';

const pushArmAcross = derivePose(MOUNT, {
  camera: { yaw: -52, pitch: 26 },
  compression: 2,
  performer: {
    position: [-2, 36, 0],
    pelvis: { up: [-0.3, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.7, 1, 0], front: [-1, 0, 0] },
    leftArm: { jointTarget: [-30, 50, 34], effectorTarget: opponent.leftForearm(0.75, [2, 5, 0]) },
    rightArm: {
      jointTarget: [-42, 56, -24],
      effectorTarget: opponent.leftUpperArm(0.85, [0, 5, -4]),
    },
  },
  opponent: {
    chest: { up: [-1, 0.05, 0], front: [0, 1, 0.55] },
    head: { pitch: 10, yaw: 25 },
    leftArm: {
      jointTarget: [-46, 38, 12],
      effectorTarget: [-56, 30, 42],
      hand: 'open',
      isLocked: true,
    },
    rightArm: { jointTarget: [-38, 6, 44], effectorTarget: [-18, 4, 66], hand: 'open' },
  },
  arrows: [{ from: [-88, 4, 4], to: [-70, 4, 52], bend: -0.3 }],
});

const stepToTechnicalMount = derivePose(pushArmAcross, {
  camera: { yaw: -48, pitch: 24 },
  performer: {
    position: [-22, 44, -12],
    pelvis: { up: [-0.2, 1, 0.1], front: [-0.8, 0, 0.6] },
    chest: { up: [-0.5, 1, 0.35], front: [-0.8, -0.3, 0.6] },
    leftArm: { jointTarget: [-30, 60, 30], effectorTarget: opponent.leftForearm(0.4, [0, 5, 2]) },
    rightArm: {
      jointTarget: [-56, 62, -14],
      effectorTarget: opponent.leftUpperArm(0.3, [0, 7, 0]),
    },
    leftLeg: {
      jointTarget: [-14, 48, 32],
      effectorTarget: [-6, 7, 28],
      foot: 'flat',
      toeDirection: [-0.5, 0, 0.8],
    },
    rightLeg: { jointTarget: [-52, 7, -22], effectorTarget: [-12, 6, -24], foot: 'point' },
  },
  opponent: {
    ...SIDE_LYING,
    leftArm: { jointTarget: [-46, 36, 32], effectorTarget: [-62, 20, 50], hand: 'open' },
    rightArm: { jointTarget: [-52, 6, 38], effectorTarget: [-78, 4, 52], hand: 'open' },
    leftLeg: { jointTarget: [38, 22, 22], effectorTarget: [70, 8, 4] },
    rightLeg: { jointTarget: [32, 7, 30], effectorTarget: [70, 7, 24] },
  },
  highlights: [{ target: performer.leftShin(1), radius: 12 }],
});

const lockSeatbelt = derivePose(stepToTechnicalMount, {
  camera: { yaw: 14, pitch: 18 },
  performer: {
    position: [-4, 42, -18],
    pelvis: { up: [-1, 0.45, -0.05], front: [-0.3, -0.6, 0.7] },
    chest: { up: [-1, -0.2, 0.15], front: [0.1, -0.6, 0.8] },
    head: { pitch: -15 },
    leftArm: { jointTarget: opponent.chest(-21, -8, 8), effectorTarget: opponent.chest(-2, 0, 17) },
    rightArm: { jointTarget: [-56, 8, 12], effectorTarget: opponent.chest(3, 3, 16) },
    leftLeg: {
      jointTarget: [-8, 48, 32],
      effectorTarget: [-4, 7, 28],
      foot: 'flat',
      toeDirection: [-0.5, 0, 0.8],
    },
    rightLeg: { jointTarget: [-44, 7, -22], effectorTarget: [-6, 6, -24], foot: 'point' },
  },
  opponent: {
    leftArm: { jointTarget: [-38, 40, 34], effectorTarget: [-36, 22, 58], hand: 'open' },
    rightArm: { jointTarget: [-34, 6, 40], effectorTarget: [-50, 4, 66], hand: 'open' },
  },
  highlights: [{ target: opponent.chest(0, 2, 16), radius: 12 }],
});

const seatedBackControl = derivePose(rotatePose(BACK_CONTROL, { degrees: 70 }), {
  performer: {
    rightArm: {
      jointTarget: opponent.chest(17, 20, 6),
      effectorTarget: opponent.chest(0, 1, 14),
      isLocked: true,
    },
  },
});

const sitBack = derivePose(seatedBackControl, {
  camera: { yaw: 44, pitch: 24 },
  performer: {
    position: [-14, 13, -8],
    pelvis: { up: [-0.9, 1, -0.3], front: [1, 0, 0.35] },
    chest: { up: [-0.6, 1, -0.3], front: [1, 0, 0.35] },
    rightLeg: { jointTarget: [-4, 7, 38], effectorTarget: [10, 7, 0], foot: 'point' },
  },
  opponent: {
    pelvis: { up: [-1, 0.7, -0.35], front: [1, 0.5, 0.35] },
    chest: { up: [-1, 1, -0.35], front: [1, 0.3, 0.35] },
    rightArm: { jointTarget: [-4, 22, 32], effectorTarget: [22, 6, 44], hand: 'open' },
  },
  arrows: [{ from: [-14, 26, 50], to: [-46, 54, 18], bend: 0.3 }],
  highlights: [{ target: performer.leftShin(1), radius: 13 }],
});

const insertSecondHook = derivePose(seatedBackControl, {
  camera: { yaw: 60, pitch: 22 },
  arrows: [{ from: [-4, 8, 60], to: [30, 16, 34], bend: -0.3 }],
});

export const steps: Pose[] = [
  pushArmAcross,
  stepToTechnicalMount,
  lockSeatbelt,
  sitBack,
  insertSecondHook,
];
