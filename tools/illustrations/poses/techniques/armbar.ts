import { derivePose, opponent, performer, UP, type Pose } from '../../pose';
import { MOUNT } from '../positions/mount';

const trapArm = derivePose(MOUNT, {
  camera: { yaw: -52, pitch: 24 },
  performer: {
    position: [-18, 33, 0],
    chest: { up: [-0.65, 1, 0], front: [-1, 0, 0] },
    head: { pitch: -10 },
    leftArm: { jointTarget: [-36, 48, 24], effectorTarget: opponent.chest(7, 2, 13), hand: 'flat' },
    rightArm: {
      jointTarget: [-62, 46, -20],
      effectorTarget: opponent.chest(1, 11, 13),
      hand: 'flat',
      isLocked: true,
    },
    leftLeg: { jointTarget: [-38, 7, 30], effectorTarget: [3, 6, 26], foot: 'point' },
    rightLeg: { jointTarget: [-38, 7, -30], effectorTarget: [3, 6, -26], foot: 'point' },
  },
  opponent: {
    leftArm: {
      jointTarget: [-40, 38, -8],
      effectorTarget: performer.chest(-3, 4, 13),
      hand: 'flat',
      isLocked: true,
    },
    rightArm: { jointTarget: [-58, 6, 44], effectorTarget: [-72, 4, 70], hand: 'open' },
  },
  highlights: [{ target: opponent.leftForearm(0.1) }],
});

const turnToSMount = derivePose(trapArm, {
  camera: { yaw: -40, pitch: 28 },
  compression: 2,
  performer: {
    position: [-32, 33, -16],
    pelvis: { up: [0, 1, 0.2], front: [-0.4, 0, 1] },
    chest: { up: [-0.05, 1, 0.4], front: [-0.35, 0, 1] },
    head: { pitch: 5 },
    leftArm: { jointTarget: [-22, 52, 12], effectorTarget: opponent.leftForearm(0.5, [-3, 0, 6]) },
    rightArm: {
      jointTarget: [-66, 52, -8],
      effectorTarget: opponent.leftForearm(0.95, [-4, 0, 4]),
    },
    leftLeg: {
      jointTarget: [-16, 26, 26],
      effectorTarget: [-50, 8, 36],
      toeDirection: [-1, 0, 0.1],
      isLocked: true,
    },
    rightLeg: { jointTarget: [-70, 7, -20], effectorTarget: [-42, 7, -48], foot: 'point' },
  },
  opponent: {
    leftArm: {
      jointTarget: [-44, 40, -5],
      effectorTarget: performer.chest(5, 1, 14),
      hand: 'open',
    },
    rightArm: { jointTarget: [-60, 28, 30], effectorTarget: [-80, 12, 44], hand: 'open' },
  },
  arrows: [{ from: [6, 6, 52], to: [-44, 4, 62], bend: 0.25 }],
});

const stepOverHead = derivePose(turnToSMount, {
  camera: { yaw: -52, pitch: 24 },
  performer: {
    position: [-44, 22, -31],
    pelvis: { up: [0.1, 1, -0.2], front: [0, 0, 1] },
    chest: { up: [0.25, 1, 0.25], front: [0, 0, 1] },
    head: { pitch: 4 },
    leftArm: { jointTarget: [-16, 44, -12], effectorTarget: opponent.leftForearm(0.45, [0, 0, 6]) },
    rightArm: {
      jointTarget: [-62, 50, -14],
      effectorTarget: opponent.leftForearm(0.95, [-4, 0, 3]),
    },
    leftLeg: { jointTarget: [-29, 38, 5], effectorTarget: [-26, 8, 32], foot: 'flat' },
    rightLeg: { jointTarget: [-62, 36, 4], effectorTarget: [-64, 8, 32], foot: 'flat' },
  },
  opponent: {
    head: {},
    leftArm: {
      jointTarget: [-43, 40, -12],
      effectorTarget: performer.chest(0, 4, 15),
      hand: 'open',
    },
    rightArm: { jointTarget: [-46, 6, 46], effectorTarget: [-54, 4, 74], hand: 'open' },
  },
  arrows: [{ from: [-88, 14, -40], to: [-90, 10, 22], bend: -0.35 }],
});

const extendArm = derivePose(stepOverHead, {
  camera: { yaw: -64, pitch: 34 },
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
    leftArm: {
      jointTarget: [-44, 26, -44],
      effectorTarget: [-43, 40, -72],
      hand: 'open',
      palmDirection: [1, 0, 0],
    },
  },
  arrows: [{ from: [-72, -14, -36], to: [-72, 16, -36] }],
  visibleLimbs: [{ role: 'opponent', limb: 'leftArm' }],
});

export const steps: Pose[] = [trapArm, turnToSMount, stepOverHead, extendArm];
