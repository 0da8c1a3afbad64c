import { derivePose, DOWN, opponent, performer, type Pose } from '../../pose';
import { CLOSED_GUARD } from '../positions/closed-guard';

const gripWrist = derivePose(CLOSED_GUARD, {
  camera: { yaw: -14, pitch: 22 },
  performer: {
    leftArm: { jointTarget: [-22, 44, -20], effectorTarget: opponent.chest(4, 8, 11) },
    rightArm: { jointTarget: [-36, 7, 42], effectorTarget: opponent.leftForearm(0.72, [-5, 0, 1]) },
  },
  opponent: {
    position: [35, 30, 0],
    pelvis: { up: [-0.6, 1, 0.05], front: [-1, 0, 0] },
    chest: { up: [-1, 0.6, 0.15], front: [-0.5, -1, -0.1] },
    head: { pitch: -15 },
    leftArm: { jointTarget: [0, 30, 38], effectorTarget: [-12, 3, 46], hand: 'flat' },
    rightArm: { jointTarget: [0, 36, -30], effectorTarget: performer.chest(-12, -6, 10) },
  },
  highlights: [{ target: opponent.leftForearm(0.72) }],
});

const reachOverArm = derivePose(gripWrist, {
  compression: 2,
  performer: {
    position: [0, 13, 6],
    pelvis: { up: [-0.7, 0.6, 0.4], front: [0.6, 0.7, 0.3] },
    chest: { up: [-0.05, 0.9, 0.55], front: [0.85, -0.25, 0.5] },
    head: { pitch: 5 },
    leftArm: { jointTarget: [20, 54, 28], effectorTarget: [24, 28, 42], hand: 'open' },
    rightArm: {
      jointTarget: [-20, 12, 54],
      effectorTarget: opponent.leftForearm(0.75, [-5, 0, 1]),
    },
    leftLeg: { jointTarget: [26, 42, -28], effectorTarget: [54, 7, -34], foot: 'flat' },
    rightLeg: { jointTarget: [36, 26, 28], effectorTarget: [68, 7, 34], foot: 'flat' },
  },
  opponent: {
    position: [48, 28, -4],
    pelvis: { up: [-0.9, 0.7, 0], front: [-0.7, -0.9, 0] },
    chest: { up: [-1, 0.3, -0.05], front: [-0.3, -1, 0] },
    head: { pitch: -15, yaw: 15, roll: 20 },
    leftArm: { jointTarget: [10, 32, 42], effectorTarget: [8, 4, 54], hand: 'flat' },
    rightArm: { jointTarget: [8, 26, -38], effectorTarget: [-8, 3, -42], hand: 'flat' },
    leftLeg: { jointTarget: [20, 7, 18], effectorTarget: [58, 6, 11], foot: 'point' },
    rightLeg: { jointTarget: [18, 7, -26], effectorTarget: [58, 6, -17], foot: 'point' },
  },
  arrows: [{ from: [6, 82, 20], to: [42, 62, 30], bend: 0.35 }],
  camera: { yaw: -4, pitch: 24 },
});

const lockFigureFour = derivePose(reachOverArm, {
  camera: { yaw: -4, pitch: 16, closeUp: { target: [4, 42, 42], radius: 44 } },
  performer: {
    leftArm: { jointTarget: [22, 47, 31], effectorTarget: [5, 25, 47], isLocked: true },
    rightArm: {
      jointTarget: [-18, 16, 54],
      effectorTarget: opponent.leftForearm(0.8, [-4, -2, 3]),
    },
  },
  opponent: {
    leftArm: {
      jointTarget: [3, 42, 46],
      effectorTarget: [22, 18, 52],
      hand: 'open',
      isLocked: true,
    },
  },
  highlights: [{ target: performer.rightForearm(0.85), radius: 12 }],
  compression: 3,
});

const rotateShoulder = derivePose(lockFigureFour, {
  camera: { yaw: -20, pitch: 22 },
  compression: 3,
  performer: {
    position: [20, 17, 16],
    pelvis: { up: [-0.8, -0.05, 0.6], front: [-0.3, 0.8, -0.4] },
    chest: { up: [-0.8, 0.1, 0.6], front: [-0.2, 0.9, -0.35] },
    head: { pitch: 25 },
    leftArm: {
      jointTarget: [-15, 43, 16],
      effectorTarget: performer.rightForearm(0.8, [-2, 3, -3]),
      isLocked: true,
    },
    rightArm: { jointTarget: [22, 28, 52], effectorTarget: opponent.leftForearm(0.8, [3, -2, 4]) },
    leftLeg: { jointTarget: [32, 22, -26], effectorTarget: [50, 52, -24] },
    rightLeg: { jointTarget: [46, 56, 16], effectorTarget: opponent.pelvis(14, 6, -16) },
  },
  opponent: {
    position: [44, 38, -8],
    pelvis: { up: [-1, 0.1, 0], front: DOWN },
    chest: { up: [-1, -0.45, 0], front: DOWN },
    head: { pitch: -20, yaw: 40 },
    leftArm: {
      jointTarget: [-6, 38, 36],
      effectorTarget: [8, 65, 30],
      hand: 'open',
      palmDirection: [-0.6, 0.4, -0.6],
      isLocked: true,
    },
    rightArm: { jointTarget: [0, 7, -44], effectorTarget: [-26, 3, -48], hand: 'flat' },
    leftLeg: { jointTarget: [42, 7, 18], effectorTarget: [80, 6, 8], foot: 'point' },
    rightLeg: { jointTarget: [34, 7, -34], effectorTarget: [74, 6, -24], foot: 'point' },
  },
  arrows: [{ from: [0, 76, 24], to: [-22, 56, -2], bend: -0.3 }],
  visibleLimbs: [{ role: 'opponent', limb: 'leftArm' }],
  highlights: [{ target: performer.rightForearm(0.9), radius: 11 }],
});

export const steps: Pose[] = [gripWrist, reachOverArm, lockFigureFour, rotateShoulder];
