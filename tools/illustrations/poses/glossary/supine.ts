import { type Pose } from '../../pose';
import { SUPINE } from '../postures';

export const pose: Pose = { camera: { yaw: 12, pitch: 24 }, performer: SUPINE };
