import { opponent, performer, type Pose } from '../../pose';

/** Both sit facing +z; the performer is behind and chokes with the right arm. */
export const REAR_NAKED_CHOKE: Pose = {
  camera: { yaw: -16, pitch: 18 },
  compression: 2.5,
  performer: {
    position: [0, 17, -14],
    pelvis: { up: [0, 1, -0.35], front: [0, 0, 1] },
    chest: { up: [0.1, 1, 0.02], front: [0, 0, 1] },
    head: { pitch: 8, roll: -24, yaw: 5 },
    leftArm: {
      jointTarget: opponent.neck(-24, 0, 8),
      effectorTarget: opponent.head(0, -2, -12),
      hand: 'open',
    },
    rightArm: {
      jointTarget: opponent.neck(4, -1, 13),
      effectorTarget: performer.leftUpperArm(0.6, [0, 5, 2]),
      isLocked: true,
    },
    leftLeg: {
      jointTarget: [36, 32, 14],
      effectorTarget: opponent.leftThigh(0.5, [-6, 10, 5]),
      foot: 'hook',
      toeDirection: [0.15, -0.5, 1],
    },
    rightLeg: {
      jointTarget: [-36, 32, 14],
      effectorTarget: opponent.rightThigh(0.5, [6, 10, 5]),
      foot: 'hook',
      toeDirection: [-0.15, -0.5, 1],
    },
  },
  opponent: {
    position: [0, 11, 20],
    pelvis: { up: [0, 1, -0.8], front: [0, 0, 1] },
    chest: { up: [-0.05, 1, -0.3], front: [0, 0, 1] },
    head: { pitch: -5, roll: 10 },
    leftArm: { jointTarget: [22, 30, 22], effectorTarget: performer.rightForearm(0.7, [2, -6, 5]) },
    rightArm: {
      jointTarget: [-25, 30, 20],
      effectorTarget: performer.rightUpperArm(0.65, [-5, -2, 4]),
    },
    leftLeg: {
      jointTarget: [28, 18, 58],
      effectorTarget: [38, 7, 96],
      foot: 'hook',
      toeDirection: [0.45, 1, 0.4],
    },
    rightLeg: {
      jointTarget: [-28, 18, 58],
      effectorTarget: [-38, 7, 96],
      foot: 'hook',
      toeDirection: [-0.45, 1, 0.4],
    },
  },
};
