import { rotateFigure, translateFigure, type Pose } from '../../pose';
import { STANCE } from '../postures';

export const pose: Pose = {
  camera: { yaw: 8, pitch: 12 },
  performer: translateFigure(STANCE, [-68, 0, 0]),
  opponent: translateFigure(rotateFigure(STANCE, { degrees: 180 }), [68, 0, 0]),
};
