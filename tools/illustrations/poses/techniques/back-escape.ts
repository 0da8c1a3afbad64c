import {
  derivePose,
  DOWN,
  mirrorPose,
  opponent,
  performer,
  rotatePose,
  swapRoles,
  type Pose,
} from '../../pose';
import { BACK_CONTROL } from '../positions/back-control';
import { SUPINE } from '../postures';

const seatedStart = mirrorPose(rotatePose(swapRoles(BACK_CONTROL), { degrees: 90 }));

const protectNeck = derivePose(seatedStart, {
  camera: { yaw: 76, pitch: 18 },
  opponent: {
    leftArm: {
      jointTarget: performer.chest(-17, 20, 6),
      effectorTarget: performer.chest(0, 1, 14),
      isLocked: true,
    },
  },
  performer: {
    head: { pitch: 18 },
    leftArm: {
      jointTarget: performer.chest(-22, -16, 12),
      effectorTarget: opponent.leftForearm(0.55, [6, -2, 0]),
    },
    rightArm: {
      jointTarget: performer.chest(18, -18, 16),
      effectorTarget: opponent.leftForearm(0.9, [6, 0, 0]),
    },
  },
  arrows: [{ from: performer.chest(-40, 30, 12), to: performer.chest(-40, 4, 18) }],
});

const fallToSide = derivePose(protectNeck, {
  camera: { yaw: 20, pitch: 40 },
  performer: {
    position: [4, 24, 6],
    pelvis: { up: [-1, -0.15, 0], front: [0, 0.6, 0.8] },
    chest: { up: [-1, -0.12, 0], front: [0, 0.6, 0.8] },
    head: { pitch: 10, roll: 20 },
    leftArm: {
      jointTarget: performer.chest(-20, -16, 12),
      effectorTarget: opponent.leftForearm(0.3, [0, 4, 5]),
    },
    rightArm: {
      jointTarget: performer.chest(18, -14, 18),
      effectorTarget: opponent.leftForearm(0.75, [0, 4, 5]),
    },
    leftLeg: { jointTarget: [44, 44, 4], effectorTarget: [68, 7, 2], foot: 'flat' },
    rightLeg: { jointTarget: [40, 10, 34], effectorTarget: [78, 7, 30] },
  },
  opponent: {
    position: [-8, 17, -20],
    pelvis: { up: [-1, 0, -0.05], front: [0, 0.45, 0.9] },
    chest: { up: [-1, 0.05, 0.05], front: [0, 0.45, 0.9] },
    head: { pitch: 10, roll: -15 },
    leftArm: {
      jointTarget: performer.chest(-16, 17, 8),
      effectorTarget: performer.chest(-2, 2, 14),
    },
    rightArm: {
      jointTarget: performer.chest(21, -4, 0),
      effectorTarget: performer.chest(3, 0, 16),
    },
    leftLeg: {
      jointTarget: [2, 54, -2],
      effectorTarget: performer.leftThigh(0.5, [0, 2, 13]),
      foot: 'hook',
    },
    rightLeg: {
      jointTarget: [-2, 7, 28],
      effectorTarget: performer.rightThigh(0.5, [0, 12, 4]),
      foot: 'hook',
    },
  },
  arrows: [{ from: [-76, 52, -4], to: [-80, 8, 24], bend: -0.3 }],
});

const clearHook = derivePose(fallToSide, {
  performer: {
    position: [6, 17, 28],
    pelvis: { up: [-1, -0.1, -0.25], front: [0, 1, 0.15] },
    chest: { up: [-1, -0.05, -0.25], front: [0, 1, 0.1] },
    head: { pitch: 12 },
    leftArm: {
      jointTarget: performer.chest(-20, -16, 12),
      effectorTarget: opponent.leftForearm(0.4, [3, 5, 0]),
    },
    rightArm: {
      jointTarget: performer.chest(20, -14, 14),
      effectorTarget: opponent.leftForearm(0.8, [3, 5, 0]),
    },
    leftLeg: { jointTarget: [38, 40, 16], effectorTarget: [62, 7, 20], foot: 'flat' },
    rightLeg: { jointTarget: [32, 42, 52], effectorTarget: [50, 7, 62], foot: 'flat' },
  },
  opponent: {
    position: [-4, 17, -14],
    rightArm: { jointTarget: [-32, 6, 24], effectorTarget: performer.chest(18, -4, 6) },
    leftLeg: {
      jointTarget: [14, 46, 4],
      effectorTarget: performer.leftThigh(0.45, [0, 6, 12]),
      foot: 'hook',
    },
    rightLeg: { jointTarget: [30, 7, 8], effectorTarget: [70, 7, 2] },
  },
  arrows: [{ from: [-2, 8, 48], to: [4, 4, 86] }],
});

const turnIn = derivePose(clearHook, {
  camera: { yaw: -150, pitch: 32 },
  performer: {
    position: [2, 19, 36],
    pelvis: { up: [-1, 0.35, -0.2], front: [0, 0.1, -1] },
    chest: { up: [-1, 0.65, -0.2], front: [0, -0.2, -1] },
    head: { pitch: -10, yaw: 10 },
    leftArm: { jointTarget: [-48, 6, 44], effectorTarget: [-72, 4, 24], hand: 'flat' },
    rightArm: { jointTarget: [-6, 54, 12], effectorTarget: opponent.leftThigh(0.9, [-4, 3, 6]) },
    leftLeg: { jointTarget: [46, 7, 36], effectorTarget: [70, 7, 68], foot: 'point' },
    rightLeg: { jointTarget: [42, 34, 8], effectorTarget: [70, 7, 20], foot: 'toes' },
  },
  opponent: {
    ...SUPINE,
    position: [0, 13, -10],
    pelvis: { up: [-1, 0, 0], front: [0, 1, 0.4] },
    chest: { up: [-1, 0, 0], front: [0, 1, 0.3] },
    leftArm: { jointTarget: [-30, 6, -46], effectorTarget: [-6, 4, -60], hand: 'open' },
    rightArm: { jointTarget: [-24, 6, 24], effectorTarget: [-20, 5, 54], hand: 'open' },
    leftLeg: { jointTarget: [22, 48, -16], effectorTarget: [54, 22, -12] },
    rightLeg: { jointTarget: [40, 7, 10], effectorTarget: [78, 7, -2] },
  },
  arrows: [{ from: [-80, 26, 50], to: [-76, 62, 44], bend: -0.15 }],
  highlights: [{ target: performer.rightForearm(1), radius: 10 }],
});

const settleOnTop = derivePose(turnIn, {
  camera: { yaw: 4, pitch: 30 },
  performer: {
    position: [12, 36, 12],
    pelvis: { up: [-1, 0.05, -0.1], front: DOWN },
    chest: { up: [-1, -0.1, -0.3], front: DOWN },
    head: { pitch: -35 },
    leftArm: { jointTarget: [-52, 12, 24], effectorTarget: [-58, 4, -6] },
    rightArm: { jointTarget: [-28, 10, -28], effectorTarget: [-54, 4, -18] },
    leftLeg: { jointTarget: [2, 7, 44], effectorTarget: [42, 6, 48], foot: 'point' },
    rightLeg: { jointTarget: [34, 7, 0], effectorTarget: [74, 6, 4], foot: 'point' },
  },
  opponent: {
    ...SUPINE,
    head: { pitch: 12, yaw: -20 },
    leftArm: { jointTarget: [-56, 10, -42], effectorTarget: [-80, 6, -50], hand: 'open' },
    rightArm: {
      jointTarget: [-24, 7, 32],
      effectorTarget: performer.waist(-16, 0, 3),
      hand: 'open',
    },
    leftLeg: { jointTarget: [36, 34, -16], effectorTarget: [58, 20, 14], foot: 'hook' },
    rightLeg: { jointTarget: [38, 20, 24], effectorTarget: [60, 18, -10], foot: 'hook' },
  },
  arrows: [{ from: performer.chest(0, 0, -44), to: performer.chest(0, 0, -16) }],
});

export const steps: Pose[] = [protectNeck, fallToSide, clearHook, turnIn, settleOnTop];
