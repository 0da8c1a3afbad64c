import { DOWN, opponent, performer, type Pose } from '../../pose';
import { SUPINE } from '../postures';

export const pose: Pose = {
  camera: { yaw: -112, pitch: 18, closeUp: { target: [-30, 34, 16], radius: 54 } },
  performer: {
    ...SUPINE,
    position: [2, 14, -8],
    pelvis: { up: [-1, 0, 0.15], front: [0, 1, 0.5] },
    chest: { up: [-1, 0.05, 0.2], front: [0, 1, 0.4] },
    head: { pitch: 15, yaw: 15 },
    leftArm: {
      jointTarget: opponent.neck(13, 0, 12),
      effectorTarget: opponent.neck(-17, -2, 10),
      hand: 'open',
      isLocked: true,
    },
    rightArm: {
      jointTarget: [-24, 12, 36],
      effectorTarget: opponent.pelvis(-4, 6, 13),
      hand: 'flat',
    },
  },
  opponent: {
    position: [-28, 36, 52],
    pelvis: { up: [-0.1, 0.55, -1], front: DOWN },
    chest: { up: [-0.1, 0.35, -1], front: DOWN },
    head: { pitch: -35 },
    leftArm: { jointTarget: [-70, 32, 22], effectorTarget: [-78, 3, 14], hand: 'flat' },
    rightArm: {
      jointTarget: [-2, 44, 10],
      effectorTarget: performer.pelvis(-6, 8, 13),
      hand: 'open',
    },
    leftLeg: { jointTarget: [-54, 7, 46], effectorTarget: [-44, 7, 86], foot: 'point' },
    rightLeg: { jointTarget: [-4, 7, 42], effectorTarget: [-12, 7, 82], foot: 'point' },
  },
  highlights: [{ target: performer.leftForearm(0.5), radius: 13 }],
};
