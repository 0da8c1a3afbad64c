import { opponent, performer, type Pose } from '../../pose';

/** The performer sits facing +x; the opponent kneels facing -x. */
export const BUTTERFLY_GUARD: Pose = {
  camera: { yaw: -10, pitch: 16 },
  performer: {
    position: [-24, 12, 0],
    pelvis: { up: [-0.1, 1, 0], front: [1, 0, 0] },
    chest: { up: [0.4, 1, 0], front: [1, 0, 0] },
    head: { pitch: -10, roll: 15 },
    leftArm: {
      jointTarget: [-2, 42, -28],
      effectorTarget: opponent.rightUpperArm(0.9, [0, 0, -6]),
    },
    rightArm: { jointTarget: [8, 48, 24], effectorTarget: opponent.waist(-14, 6, -8) },
    leftLeg: { jointTarget: [2, 38, -28], effectorTarget: [26, 11, -9], foot: 'hook' },
    rightLeg: { jointTarget: [2, 38, 28], effectorTarget: [26, 11, 9], foot: 'hook' },
  },
  opponent: {
    position: [42, 38, 0],
    pelvis: { up: [-0.3, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.5, 1, 0], front: [-1, 0, 0] },
    head: { pitch: 15 },
    leftArm: { jointTarget: [4, 66, 30], effectorTarget: performer.chest(15, 10, -8) },
    rightArm: { jointTarget: [10, 56, -24], effectorTarget: performer.chest(-10, 6, 12) },
    leftLeg: { jointTarget: [22, 7, 29], effectorTarget: [62, 6, 20], foot: 'point' },
    rightLeg: { jointTarget: [22, 7, -29], effectorTarget: [62, 6, -20], foot: 'point' },
  },
};
