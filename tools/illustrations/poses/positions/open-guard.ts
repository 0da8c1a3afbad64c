import { opponent, performer, UP, type Pose } from '../../pose';

/** The performer is supine, head toward -x, with both feet on the hips of the standing opponent. */
export const OPEN_GUARD: Pose = {
  camera: { yaw: -12, pitch: 14 },
  performer: {
    position: [0, 14, 0],
    pelvis: { up: [-1, -0.15, 0], front: UP },
    chest: { up: [-1, 0.35, 0], front: UP },
    head: { pitch: 25 },
    leftArm: {
      jointTarget: [-10, 46, -24],
      effectorTarget: opponent.rightForearm(0.8, [0, 0, -5]),
    },
    rightArm: { jointTarget: [-10, 46, 28], effectorTarget: opponent.leftForearm(0.8, [0, 0, 5]) },
    leftLeg: {
      jointTarget: [10, 54, -22],
      effectorTarget: opponent.pelvis(13, -6, 19),
      foot: 'hook',
    },
    rightLeg: {
      jointTarget: [10, 54, 22],
      effectorTarget: opponent.pelvis(-13, -6, 19),
      foot: 'hook',
    },
  },
  opponent: {
    position: [66, 82, 0],
    pelvis: { up: [-0.6, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-1, 0.8, 0], front: [-1, -1, 0] },
    head: { pitch: -10 },
    leftArm: { jointTarget: [28, 88, 26], effectorTarget: performer.rightShin(0.05, [-2, 8, 3]) },
    rightArm: { jointTarget: [28, 88, -26], effectorTarget: performer.leftShin(0.05, [-2, 8, -3]) },
    leftLeg: { jointTarget: [48, 46, 24], effectorTarget: [60, 7, 28], foot: 'flat' },
    rightLeg: { jointTarget: [48, 46, -24], effectorTarget: [60, 7, -28], foot: 'flat' },
  },
};
