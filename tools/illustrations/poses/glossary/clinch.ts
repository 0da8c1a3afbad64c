import { opponent, performer, rotateFigure, type FigurePose, type Pose } from '../../pose';

/** A right underhook and a left overhook, facing +x. Both figures hold the same grips. */
function createFigure(partner: typeof opponent): FigurePose {
  return {
    position: [-30, 83, -2],
    pelvis: { up: [0.35, 1, -0.05], front: [1, 0, 0] },
    chest: { up: [0.55, 1, -0.15], front: [1, 0, -0.2] },
    head: { pitch: -12, roll: -14 },
    leftArm: {
      jointTarget: partner.chest(29, 5, 6),
      effectorTarget: partner.rightUpperArm(0.85, [0, -3, -6]),
    },
    rightArm: {
      jointTarget: partner.chest(-22, -8, 6),
      effectorTarget: partner.chest(-8, -4, -13),
      hand: 'open',
    },
    leftLeg: { jointTarget: [-32, 42, -22], effectorTarget: [-58, 7, -24], foot: 'flat' },
    rightLeg: { jointTarget: [-8, 48, 18], effectorTarget: [-16, 7, 20], foot: 'flat' },
  };
}

export const pose: Pose = {
  camera: { yaw: -14, pitch: 12 },
  compression: 2,
  performer: createFigure(opponent),
  opponent: rotateFigure(createFigure(performer), { degrees: 180 }),
};
