import { derivePose, opponent, performer, UP, type Pose } from '../../pose';
import { MOUNT } from '../positions/mount';

const trapArm = derivePose(MOUNT, {
  camera: { yaw: -42, pitch: 24 },
  performer: {
    position: [-15, 33, 0],
    chest: { up: [-0.5, 1, 0], front: [-1, 0, 0] },
    leftArm: { jointTarget: [-36, 50, 17], effectorTarget: opponent.chest(4, 0, 13), hand: 'flat' },
    rightArm: {
      jointTarget: [-50, 50, -24],
      effectorTarget: opponent.chest(0, 6, 13),
      hand: 'flat',
    },
    leftLeg: { jointTarget: [-37, 7, 30], effectorTarget: [4, 6, 26], foot: 'point' },
    rightLeg: { jointTarget: [-37, 7, -30], effectorTarget: [4, 6, -26], foot: 'point' },
  },
  opponent: {
    leftArm: {
      jointTarget: [-48, 40, -12],
      effectorTarget: performer.chest(3, 0, 13),
      hand: 'flat',
    },
    rightArm: { jointTarget: [-52, 6, 46], effectorTarget: [-66, 8, 72], hand: 'open' },
  },
  highlights: [{ target: opponent.leftForearm(0) }],
});

const turnToSMount = derivePose(trapArm, {
  camera: { yaw: -42, pitch: 24 },
  performer: {
    position: [-32, 33, -17],
    pelvis: { up: [0, 1, 0.2], front: [-0.4, 0, 1] },
    chest: { up: [-0.15, 1, 0.45], front: [-0.35, 0, 1] },
    head: { pitch: 0 },
    leftArm: { jointTarget: [-22, 52, 12], effectorTarget: opponent.leftForearm(0.5, [-3, 0, 6]) },
    rightArm: {
      jointTarget: [-66, 52, -8],
      effectorTarget: opponent.leftForearm(0.95, [-4, 0, 4]),
    },
    leftLeg: {
      jointTarget: [-16, 30, 20],
      effectorTarget: [-40, 9, 36],
      toeDirection: [-1, -0.1, 0.4],
    },
    rightLeg: { jointTarget: [-70, 7, -20], effectorTarget: [-42, 7, -48], foot: 'point' },
  },
  opponent: {
    leftArm: {
      jointTarget: [-44, 40, -5],
      effectorTarget: performer.chest(5, 1, 14),
      hand: 'open',
    },
    rightArm: { jointTarget: [-62, 6, 40], effectorTarget: [-72, 8, 68], hand: 'open' },
  },
  arrows: [{ from: [-86, 14, -30], to: [-84, 8, 30], bend: -0.45 }],
});

const stepOverHead = derivePose(turnToSMount, {
  camera: { yaw: -52, pitch: 24 },
  performer: {
    position: [-44, 22, -31],
    pelvis: { up: [0, 1, -0.25], front: [0, 0, 1] },
    chest: { up: [0, 1, 0.2], front: [0, 0, 1] },
    head: { pitch: 4 },
    leftArm: { jointTarget: [-22, 46, -14], effectorTarget: opponent.leftForearm(0.45, [0, 0, 6]) },
    rightArm: {
      jointTarget: [-68, 48, -18],
      effectorTarget: opponent.leftForearm(0.95, [-4, 0, 3]),
    },
    leftLeg: { jointTarget: [-29, 38, 5], effectorTarget: [-26, 8, 32], foot: 'flat' },
    rightLeg: { jointTarget: [-62, 36, 4], effectorTarget: [-64, 8, 32], foot: 'flat' },
  },
  opponent: {
    head: { pitch: 0 },
    leftArm: {
      jointTarget: [-45, 40, -12],
      effectorTarget: performer.chest(-3, 4, 15),
      hand: 'open',
    },
    rightArm: { jointTarget: [-46, 6, 46], effectorTarget: [-60, 10, 72], hand: 'open' },
  },
  arrows: [{ from: performer.chest(0, 10, -24), to: performer.chest(0, -28, -54), bend: -0.35 }],
});

const extendArm = derivePose(stepOverHead, {
  camera: { yaw: -66, pitch: 34 },
  compression: 2.5,
  performer: {
    position: [-43, 14, -32],
    pelvis: { up: [0, -0.05, -1], front: UP },
    chest: { up: [0, 0.12, -1], front: UP },
    head: { pitch: 32 },
    leftArm: { jointTarget: [-22, 20, -54], effectorTarget: opponent.leftForearm(0.6, [3, 5, 0]) },
    rightArm: {
      jointTarget: [-66, 16, -56],
      effectorTarget: opponent.leftForearm(0.9, [-5, 2, 0]),
    },
    leftLeg: { jointTarget: [-31, 40, -2], effectorTarget: [-27, 9, 28], foot: 'flat' },
    rightLeg: { jointTarget: [-55, 38, -2], effectorTarget: [-59, 9, 28], foot: 'flat' },
  },
  opponent: {
    leftArm: { jointTarget: [-44, 26, -44], effectorTarget: [-43, 40, -72], hand: 'open' },
  },
  arrows: [{ from: [-72, -14, -36], to: [-72, 16, -36] }],
});

export const steps: Pose[] = [trapArm, turnToSMount, stepOverHead, extendArm];
