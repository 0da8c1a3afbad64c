import { opponent, performer, rotateFigure, type FigurePose, type Pose } from '../../pose';

/** Faces +x with the right leg threaded across. Both figures hold the same entanglement. */
function createFigure(partner: typeof opponent): FigurePose {
  return {
    position: [-32, 12, -3],
    pelvis: { up: [-1, 0.7, 0], front: [1, 1, 0] },
    chest: { up: [-0.8, 1, 0], front: [1, 0.6, 0] },
    head: { pitch: 22 },
    leftArm: { jointTarget: [-66, 24, -26], effectorTarget: [-72, 3, -44], hand: 'flat' },
    rightArm: { jointTarget: [-58, 26, 30], effectorTarget: partner.rightShin(0.55, [-5, 5, 0]) },
    leftLeg: {
      jointTarget: [0, 26, -32],
      effectorTarget: [38, 12, -34],
      foot: 'hook',
      isLocked: true,
    },
    rightLeg: {
      jointTarget: [8, 30, 4],
      effectorTarget: [28, 26, -32],
      foot: 'hook',
      toeDirection: [0.2, 0.8, -0.6],
      isLocked: true,
    },
  };
}

export const pose: Pose = {
  camera: { yaw: -6, pitch: 64 },
  compression: 2,
  performer: createFigure(opponent),
  opponent: rotateFigure(createFigure(performer), { degrees: 180 }),
};
