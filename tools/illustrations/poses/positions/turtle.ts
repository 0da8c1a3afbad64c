import { DOWN, opponent, type Pose } from '../../pose';

/** The opponent is on knees and elbows, head toward -x; the performer rides from -z. */
export const TURTLE: Pose = {
  camera: { yaw: -30, pitch: 20 },
  performer: {
    position: [26, 44, -34],
    pelvis: { up: [-0.6, 0.5, 0.6], front: [0, -1, 0.5] },
    chest: { up: [-0.75, 0.15, 0.6], front: DOWN },
    head: { pitch: -25 },
    leftArm: { jointTarget: [4, 50, 26], effectorTarget: opponent.waist(-16, 2, 4) },
    rightArm: {
      jointTarget: [-32, 44, -28],
      effectorTarget: opponent.rightUpperArm(0.6, [-4, 0, -5]),
    },
    leftLeg: { jointTarget: [8, 7, -28], effectorTarget: [44, 14, -42], foot: 'toes' },
    rightLeg: { jointTarget: [8, 26, -68], effectorTarget: [36, 7, -84], foot: 'flat' },
  },
  opponent: {
    position: [26, 36, 0],
    pelvis: { up: [-1, 0.3, 0], front: DOWN },
    chest: { up: [-1, -0.2, 0], front: DOWN },
    head: { pitch: 15 },
    leftArm: { jointTarget: [-16, 6, 21], effectorTarget: [-44, 5, 9] },
    rightArm: { jointTarget: [-16, 6, -21], effectorTarget: [-44, 5, -9] },
    leftLeg: { jointTarget: [-2, 7, 19], effectorTarget: [39, 6, 13], foot: 'point' },
    rightLeg: { jointTarget: [-2, 7, -17], effectorTarget: [39, 6, -12], foot: 'point' },
  },
};
