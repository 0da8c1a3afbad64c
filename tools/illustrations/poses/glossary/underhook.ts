import { opponent, performer, rotateFigure, translateFigure, type Pose } from '../../pose';
import { STANCE, STANDING } from '../postures';

export const pose: Pose = {
  camera: { yaw: 34, pitch: 20, closeUp: { target: [0, 122, 10], radius: 46 } },
  compression: 2,
  performer: {
    ...translateFigure(STANCE, [-30, 4, 4]),
    head: { pitch: -15, roll: -10 },
    leftArm: {
      jointTarget: [-12, 96, -22],
      effectorTarget: opponent.rightForearm(0.8, [-2, 0, -5]),
    },
    rightArm: {
      jointTarget: opponent.chest(-23, -7, 5),
      effectorTarget: opponent.chest(-12, 6, -13),
      hand: 'open',
      isLocked: true,
    },
  },
  opponent: {
    ...translateFigure(rotateFigure(STANDING, { degrees: 180 }), [30, -3, -4]),
    chest: { up: [-0.4, 1, -0.1], front: [-1, 0, 0] },
    head: { roll: 12 },
    leftArm: {
      jointTarget: [2, 130, 38],
      effectorTarget: [-24, 124, 36],
      hand: 'open',
      shoulderElevation: 4,
    },
    rightArm: { jointTarget: [14, 100, -32], effectorTarget: [-10, 88, -28], hand: 'open' },
  },
  highlights: [{ target: performer.rightForearm(0.35), radius: 16 }],
};
