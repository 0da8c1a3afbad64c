import { type Pose } from '../../pose';
import { COMBAT_BASE } from '../postures';

export const pose: Pose = { camera: { yaw: 140, pitch: 14 }, performer: COMBAT_BASE };
