import { rotateFigure, translateFigure, type Pose } from '../../pose';
import { SEATED, STANCE } from '../postures';

export const pose: Pose = {
  camera: { yaw: 14, pitch: 14 },
  performer: SEATED,
  opponent: translateFigure(rotateFigure(STANCE, { degrees: 180 }), [112, 0, 0]),
};
