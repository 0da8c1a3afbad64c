import { DOWN, UP, type FigurePose } from '../pose';

// Each pelvis is above the origin and each right side is toward +z, unless stated otherwise.
// Upright figures face +x, so a supine figure that sits up becomes SEATED.

/** On the back with bent knees, head toward -x. */
export const SUPINE: FigurePose = {
  position: [0, 11, 0],
  pelvis: { up: [-1, 0, 0], front: UP },
  chest: { up: [-1, 0, 0], front: UP },
  head: { pitch: 12 },
  leftArm: { jointTarget: [-20, 7, -30], effectorTarget: [-30, 34, -16], hand: 'open' },
  rightArm: { jointTarget: [-20, 7, 30], effectorTarget: [-30, 34, 16], hand: 'open' },
  leftLeg: { jointTarget: [28, 42, -16], effectorTarget: [56, 7, -17], foot: 'flat' },
  rightLeg: { jointTarget: [32, 38, 17], effectorTarget: [64, 7, 19], foot: 'flat' },
};

/** On the right side, facing +z, head toward -x. */
export const SIDE_LYING: FigurePose = {
  position: [0, 17, 0],
  pelvis: { up: [-1, 0.1, 0.1], front: [0, 0.2, 1] },
  chest: { up: [-1, 0.1, 0.3], front: [0, 0.4, 1] },
  head: { pitch: 12 },
  leftArm: { jointTarget: [-22, 36, 20], effectorTarget: [-36, 34, 46], hand: 'open' },
  rightArm: { jointTarget: [-24, 6, 32], effectorTarget: [-42, 18, 52], hand: 'open' },
  leftLeg: { jointTarget: [26, 34, 30], effectorTarget: [50, 7, 6], foot: 'flat' },
  rightLeg: { jointTarget: [24, 7, 36], effectorTarget: [62, 7, 26] },
};

/** Sitting with both feet planted. */
export const SEATED: FigurePose = {
  position: [0, 11, 0],
  pelvis: { up: [-0.15, 1, 0], front: [1, 0, 0] },
  chest: { up: [0.3, 1, 0], front: [1, 0, 0] },
  head: { pitch: -8 },
  leftArm: { jointTarget: [18, 36, -20], effectorTarget: [42, 54, -14], hand: 'open' },
  rightArm: { jointTarget: [18, 36, 20], effectorTarget: [42, 54, 14], hand: 'open' },
  leftLeg: { jointTarget: [28, 34, -32], effectorTarget: [52, 7, -18], foot: 'flat' },
  rightLeg: { jointTarget: [28, 34, 32], effectorTarget: [52, 7, 18], foot: 'flat' },
};

/** Sitting on the heels with the knees apart. */
export const KNEELING: FigurePose = {
  position: [0, 25, 0],
  pelvis: { up: [0.05, 1, 0], front: [1, 0, 0] },
  chest: { up: [0.1, 1, 0], front: [1, 0, 0] },
  head: {},
  leftArm: { jointTarget: [4, 42, -26], effectorTarget: [24, 24, -22], hand: 'flat' },
  rightArm: { jointTarget: [4, 42, 26], effectorTarget: [24, 24, 22], hand: 'flat' },
  leftLeg: { jointTarget: [35, 7, -24], effectorTarget: [-5, 6, -13], foot: 'point' },
  rightLeg: { jointTarget: [35, 7, 24], effectorTarget: [-5, 6, 13], foot: 'point' },
};

/** Left knee down and right knee up. */
export const COMBAT_BASE: FigurePose = {
  position: [0, 32, 0],
  pelvis: { up: [0.15, 1, 0], front: [1, 0, 0] },
  chest: { up: [0.35, 1, 0], front: [1, 0, 0] },
  head: { pitch: -12 },
  leftArm: { jointTarget: [16, 48, -24], effectorTarget: [45, 56, -16], hand: 'open' },
  rightArm: { jointTarget: [26, 54, 28], effectorTarget: [52, 66, 18], hand: 'open' },
  leftLeg: { jointTarget: [30, 7, -26], effectorTarget: [-7, 17, -11], foot: 'toes' },
  rightLeg: { jointTarget: [40, 46, 14], effectorTarget: [30, 7, 14], foot: 'flat' },
};

/** On knees and elbows, head toward +x. */
export const ALL_FOURS: FigurePose = {
  position: [0, 36, 0],
  pelvis: { up: [1, 0.3, 0], front: DOWN },
  chest: { up: [1, -0.2, 0], front: DOWN },
  head: { pitch: 5 },
  leftArm: { jointTarget: [42, 6, -21], effectorTarget: [70, 5, -9] },
  rightArm: { jointTarget: [42, 6, 21], effectorTarget: [70, 5, 9] },
  leftLeg: { jointTarget: [28, 7, -19], effectorTarget: [-13, 6, -13], foot: 'point' },
  rightLeg: { jointTarget: [28, 7, 19], effectorTarget: [-13, 6, 13], foot: 'point' },
};

/** Upright with the arms at the sides. */
export const STANDING: FigurePose = {
  position: [0, 89, 0],
  pelvis: { up: UP, front: [1, 0, 0] },
  chest: { up: UP, front: [1, 0, 0] },
  head: {},
  leftArm: {
    jointTarget: [-3, 104, -25],
    effectorTarget: [8, 76, -26],
    hand: 'open',
    palmDirection: [0, 0, 1],
  },
  rightArm: {
    jointTarget: [-3, 104, 25],
    effectorTarget: [8, 76, 26],
    hand: 'open',
    palmDirection: [0, 0, -1],
  },
  leftLeg: { jointTarget: [7, 47, -14], effectorTarget: [0, 7, -16], foot: 'flat' },
  rightLeg: { jointTarget: [7, 47, 14], effectorTarget: [0, 7, 16], foot: 'flat' },
};

/** A staggered stance with bent knees, right foot forward. */
export const STANCE: FigurePose = {
  position: [0, 80, 0],
  pelvis: { up: [0.3, 1, 0], front: [1, 0, 0] },
  chest: { up: [0.5, 1, 0], front: [1, 0, 0] },
  head: { pitch: -15 },
  leftArm: { jointTarget: [18, 92, -23], effectorTarget: [46, 102, -14], hand: 'open' },
  rightArm: { jointTarget: [26, 94, 23], effectorTarget: [55, 104, 14], hand: 'open' },
  leftLeg: { jointTarget: [4, 40, -22], effectorTarget: [-20, 7, -22], foot: 'flat' },
  rightLeg: { jointTarget: [26, 47, 18], effectorTarget: [20, 7, 19], foot: 'flat' },
};

/** On the shoulders with the hips overhead, head toward -x. */
export const INVERTED: FigurePose = {
  position: [0, 52, 0],
  pelvis: { up: [0.1, -1, 0], front: [-1, 0, 0] },
  chest: { up: [-0.9, -1, 0], front: [-1, 1, 0] },
  head: { pitch: 55 },
  leftArm: { jointTarget: [0, 6, -34], effectorTarget: [28, 3, -40], hand: 'flat' },
  rightArm: { jointTarget: [0, 6, 34], effectorTarget: [28, 3, 40], hand: 'flat' },
  leftLeg: { jointTarget: [-40, 54, -22], effectorTarget: [-68, 26, -26] },
  rightLeg: { jointTarget: [-40, 54, 22], effectorTarget: [-68, 26, 26] },
};
