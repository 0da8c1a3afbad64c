import { pose as backControl } from './back-control';
import { derivePose, performer } from '../../pose';

export const pose = derivePose(backControl, {
  camera: { yaw: -6, pitch: 34, closeUp: { target: [0, 28, 38], radius: 46 } },
  highlights: [
    { target: performer.leftShin(1, [3, -2, 5]), radius: 10 },
    { target: performer.rightShin(1, [-3, -2, 5]), radius: 10 },
  ],
});
