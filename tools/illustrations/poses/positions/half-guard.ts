import { opponent, performer, type Pose } from '../../pose';

/** The performer is underneath, head toward -x, with a left underhook, and traps the right leg. */
export const HALF_GUARD: Pose = {
  camera: { yaw: 150, pitch: 26 },
  performer: {
    position: [0, 15, 0],
    pelvis: { up: [-1, 0, 0], front: [0, 0.8, 0.6] },
    chest: { up: [-1, 0.12, 0.1], front: [0, 0.8, 0.6] },
    head: { pitch: 15 },
    leftArm: {
      jointTarget: [-18, 40, -8],
      effectorTarget: opponent.waist(6, 6, -13),
      hand: 'open',
    },
    rightArm: { jointTarget: [-26, 7, 34], effectorTarget: opponent.leftUpperArm(0.8, [0, 0, 6]) },
    leftLeg: { jointTarget: [40, 32, -14], effectorTarget: [62, 18, 16], foot: 'hook' },
    rightLeg: { jointTarget: [40, 12, 22], effectorTarget: [56, 18, -14], foot: 'hook' },
  },
  opponent: {
    position: [16, 44, 20],
    pelvis: { up: [-1, 0.5, 0], front: [-0.5, -1, -0.2] },
    chest: { up: [-1, 0.15, 0], front: [0, -1, -0.2] },
    head: { pitch: -25 },
    leftArm: { jointTarget: [-44, 30, 42], effectorTarget: [-62, 3, 36], hand: 'flat' },
    rightArm: { jointTarget: [-44, 46, -14], effectorTarget: performer.chest(-16, 12, 4) },
    leftLeg: { jointTarget: [2, 7, 48], effectorTarget: [42, 6, 50], foot: 'point' },
    rightLeg: { jointTarget: [26, 7, 4], effectorTarget: [67, 6, 2], foot: 'point' },
  },
};
