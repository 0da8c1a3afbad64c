import { derivePose, opponent, performer, swapRoles, UP, type Pose } from '../../pose';
import { CLOSED_GUARD } from '../positions/closed-guard';
import { MOUNT } from '../positions/mount';

const trapArm = derivePose(swapRoles(MOUNT), {
  camera: { yaw: -28, pitch: 22 },
  performer: {
    leftArm: {
      jointTarget: [-32, 30, -22],
      effectorTarget: opponent.leftForearm(0.75, [-5, 2, 0]),
    },
    rightArm: {
      jointTarget: [-38, 22, 40],
      effectorTarget: opponent.leftUpperArm(0.85, [3, 0, 6]),
    },
  },
  opponent: {
    chest: { up: [-0.6, 1, 0], front: [-1, 0, 0] },
    leftArm: { jointTarget: [-28, 48, 18], effectorTarget: performer.chest(2, 4, 13) },
    rightArm: { jointTarget: [-36, 48, -32], effectorTarget: performer.chest(-14, 12, 10) },
    leftLeg: { jointTarget: [-20, 7, 31], effectorTarget: [20, 6, 24], foot: 'point' },
    rightLeg: { jointTarget: [-20, 7, -31], effectorTarget: [20, 6, -27], foot: 'point' },
  },
  highlights: [{ target: opponent.leftForearm(0.3), radius: 19 }],
});

const trapFoot = derivePose(trapArm, {
  camera: { yaw: 8, pitch: 22 },
  performer: {
    leftLeg: { jointTarget: [22, 46, -8], effectorTarget: [36, 7, -6], foot: 'flat' },
    rightLeg: {
      jointTarget: [24, 42, 24],
      effectorTarget: [24, 7, 37],
      foot: 'flat',
      isLocked: true,
    },
  },
  opponent: { leftLeg: { jointTarget: [-18, 7, 31], effectorTarget: [22, 6, 23], foot: 'point' } },
  highlights: [{ target: [27, 8, 32], radius: 15 }],
});

const bridge = derivePose(trapFoot, {
  camera: { yaw: -8, pitch: 18 },
  compression: 2,
  performer: {
    position: [-2, 38, 2],
    pelvis: { up: [-1, -0.65, 0], front: [-0.5, 1, 0.25] },
    chest: { up: [-1, -0.5, 0], front: [-0.4, 1, 0.3] },
    head: { pitch: 25, yaw: 35 },
    leftArm: {
      jointTarget: [-36, 38, -14],
      effectorTarget: opponent.leftForearm(0.75, [-5, 2, 0]),
    },
    rightArm: {
      jointTarget: [-42, 12, 44],
      effectorTarget: opponent.leftUpperArm(0.85, [0, 0, 6]),
    },
    leftLeg: { jointTarget: [40, 47, -8], effectorTarget: [38, 7, -8], foot: 'flat' },
    rightLeg: { jointTarget: [38, 44, 24], effectorTarget: [28, 7, 36], foot: 'flat' },
  },
  opponent: {
    position: [-18, 56, 8],
    pelvis: { up: [-1, 0.55, 0.1], front: [-0.5, -1, -0.2] },
    chest: { up: [-1, -0.05, 0.15], front: [0, -1, -0.35] },
    head: { pitch: -20 },
    leftArm: { jointTarget: [-50, 32, 30], effectorTarget: performer.chest(4, 4, 13) },
    rightArm: { jointTarget: [-76, 40, -14], effectorTarget: [-88, 4, -10], hand: 'flat' },
    leftLeg: { jointTarget: [-20, 16, 30], effectorTarget: [19, 7, 24], foot: 'point' },
    rightLeg: { jointTarget: [-20, 28, -26], effectorTarget: [16, 12, -26], foot: 'point' },
  },
  arrows: [{ from: [16, 56, 10], to: [-6, 84, 10], bend: -0.2 }],
});

const rollOver = derivePose(bridge, {
  camera: { yaw: -42, pitch: 18 },
  performer: {
    position: [6, 38, 10],
    pelvis: { up: [-1, 0.05, 0], front: [0, -0.7, 1] },
    chest: { up: [-1, 0.05, 0], front: [0, -0.7, 1] },
    head: { pitch: -10 },
    leftArm: { jointTarget: [-22, 46, 40], effectorTarget: opponent.chest(6, -4, 13) },
    rightArm: {
      jointTarget: [-26, 8, -10],
      effectorTarget: opponent.leftUpperArm(0.6, [-4, 3, -4]),
    },
    leftLeg: { jointTarget: [36, 30, 40], effectorTarget: [66, 16, 20], foot: 'toes' },
    rightLeg: { jointTarget: [30, 7, 10], effectorTarget: [62, 7, -14], foot: 'point' },
  },
  opponent: {
    position: [0, 20, 32],
    pelvis: { up: [-1, -0.1, 0.35], front: [0, 0.7, -0.8] },
    chest: { up: [-1, 0, 0.3], front: [0, 0.9, -0.6] },
    head: { pitch: 20 },
    leftArm: { jointTarget: [-34, 8, 12], effectorTarget: performer.chest(-2, 0, 13) },
    rightArm: { jointTarget: [-28, 6, 76], effectorTarget: [-4, 4, 88], hand: 'open' },
    leftLeg: { jointTarget: [-2, 8, -10], effectorTarget: [30, 8, -30] },
    rightLeg: { jointTarget: [4, 64, 36], effectorTarget: [18, 64, -2] },
  },
  arrows: [{ from: [-62, 60, -20], to: [-46, 72, 34], bend: 0.3 }],
});

const postureInGuard = derivePose(swapRoles(CLOSED_GUARD), {
  camera: { yaw: -12, pitch: 22 },
  opponent: {
    chest: { up: [-1, 0, 0], front: UP },
    leftArm: {
      jointTarget: [-20, 8, -34],
      effectorTarget: performer.rightForearm(0.7, [0, 0, -6]),
    },
  },
  arrows: [{ from: [-14, 70, 0], to: [-2, 100, 0], bend: 0.2 }],
});

export const steps: Pose[] = [trapArm, trapFoot, bridge, rollOver, postureInGuard];
