export { DOWN, UP, type Vector3 } from '../math/vector';
export { opponent, performer } from './anchors';
export type { ArmPose, Camera, FigurePose, LegPose, Pose, Target } from './pose';
export {
  derivePose,
  mirrorFigure,
  mirrorPose,
  rotateFigure,
  rotatePose,
  swapRoles,
  translateFigure,
  translatePose,
} from './transforms';
