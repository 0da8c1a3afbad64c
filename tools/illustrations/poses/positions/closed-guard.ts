import { opponent, performer, UP, type Pose } from '../../pose';

/** The performer is underneath, head toward -x; the opponent kneels facing -x. */
export const CLOSED_GUARD: Pose = {
  camera: { yaw: 12, pitch: 22 },
  performer: {
    position: [10, 22, 0],
    pelvis: { up: [-1, -0.5, 0], front: UP },
    chest: { up: [-1, 0, 0], front: UP },
    head: { pitch: 32 },
    leftArm: { jointTarget: [-14, 46, -8], effectorTarget: opponent.chest(-4, 5, 11) },
    rightArm: { jointTarget: [-22, 16, 27], effectorTarget: opponent.leftForearm(0.75, [0, 0, 6]) },
    leftLeg: {
      jointTarget: [30, 52, -23],
      effectorTarget: opponent.waist(-8, 3, -19),
      toeDirection: [0.6, 0.1, 1],
      isLocked: true,
    },
    rightLeg: {
      jointTarget: [30, 52, 23],
      effectorTarget: opponent.waist(9, -7, -19),
      isLocked: true,
    },
  },
  opponent: {
    position: [33, 25, 0],
    pelvis: { up: [-0.1, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.36, 1, 0], front: [-1, 0, 0] },
    head: { pitch: 6 },
    leftArm: { jointTarget: [6, 48, 12], effectorTarget: performer.waist(5, 4, 13) },
    rightArm: { jointTarget: [8, 48, -16], effectorTarget: performer.waist(-7, 4, 13) },
    leftLeg: { jointTarget: [0, 7, 27], effectorTarget: [41, 6, 15], foot: 'point' },
    rightLeg: { jointTarget: [0, 7, -27], effectorTarget: [41, 6, -15], foot: 'point' },
  },
};
