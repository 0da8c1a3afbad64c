import { performer, rotateFigure, translateFigure, type Pose } from '../../pose';
import { STANCE, STANDING } from '../postures';

export const pose: Pose = {
  camera: { yaw: 26, pitch: 8, closeUp: { target: [-4, 122, 10], radius: 47 } },
  compression: 2.5,
  performer: {
    ...translateFigure(STANDING, [-30, -3, 0]),
    chest: { up: [0.4, 1, 0], front: [1, 0, 0] },
    head: { roll: -12 },
    leftArm: { jointTarget: [-26, 104, -26], effectorTarget: [-20, 76, -26], hand: 'open' },
    rightArm: { jointTarget: [-4, 106, 32], effectorTarget: [2, 112, 2], isLocked: true },
  },
  opponent: {
    ...translateFigure(rotateFigure(STANCE, { degrees: 180 }), [34, 2, 4]),
    head: { pitch: -15, roll: -10 },
    leftArm: {
      jointTarget: performer.chest(21, -5, 7),
      effectorTarget: performer.chest(12, -6, -14),
      hand: 'open',
      isLocked: true,
    },
    rightArm: { jointTarget: [26, 92, -24], effectorTarget: [18, 66, -24], hand: 'open' },
  },
  highlights: [{ target: performer.rightForearm(0), radius: 16 }],
};
