import { opponent, performer, type Pose } from '../../pose';
import { SUPINE } from '../postures';

export const pose: Pose = {
  camera: { yaw: -62, pitch: 26 },
  compression: 2.5,
  performer: {
    position: [-24, 15, 32],
    pelvis: { up: [-0.35, 0.6, -0.75], front: [-0.8, 0.2, 0.55] },
    chest: { up: [-0.45, 0.65, -0.6], front: [-0.85, -0.3, 0.35] },
    head: { pitch: 10 },
    leftArm: {
      jointTarget: [-34, 36, 42],
      effectorTarget: opponent.rightUpperArm(0.9, [0, -2, 6]),
    },
    rightArm: { jointTarget: [-58, 8, -16], effectorTarget: [-64, 5, 14] },
    leftLeg: { jointTarget: [-34, 30, 74], effectorTarget: [0, 7, 88] },
    rightLeg: { jointTarget: [-66, 7, 38], effectorTarget: [-92, 7, 68] },
  },
  opponent: {
    ...SUPINE,
    head: { pitch: 28 },
    leftArm: { jointTarget: [-36, 6, -44], effectorTarget: [-14, 4, -62], hand: 'open' },
    rightArm: {
      jointTarget: [-46, 32, 22],
      effectorTarget: performer.chest(-22, -10, -6),
      hand: 'open',
    },
  },
};
