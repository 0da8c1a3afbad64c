import { derivePose, opponent, rotatePose, type Pose } from '../../pose';
import { SIDE_CONTROL } from '../positions/side-control';
import { SUPINE } from '../postures';

const lockWaist: Pose = {
  camera: { yaw: -56, pitch: 22 },
  compression: 2.5,
  performer: {
    ...SUPINE,
    position: [0, 13, 2],
    pelvis: { up: [-1, 0, 0], front: [0, 1, 0.3] },
    chest: { up: [-1, 0.1, 0], front: [0, 1, 0.4] },
    head: { pitch: 24 },
    leftArm: {
      jointTarget: opponent.waist(0, 6, -17),
      effectorTarget: opponent.waist(-19, 2, 0),
      isLocked: true,
    },
    rightArm: {
      jointTarget: opponent.waist(4, 0, 17),
      effectorTarget: opponent.waist(-18, 1, 6),
      isLocked: true,
    },
  },
  opponent: {
    position: [-22, 15, 34],
    pelvis: { up: [-0.3, 0.75, -0.65], front: [-0.8, 0.2, 0.55] },
    chest: { up: [-0.45, 0.65, -0.6], front: [-0.85, -0.3, 0.35] },
    head: { pitch: 10 },
    leftArm: { jointTarget: [-30, 68, 44], effectorTarget: [-34, 44, 66], hand: 'open' },
    rightArm: { jointTarget: [-58, 10, -16], effectorTarget: [-64, 5, 14] },
    leftLeg: { jointTarget: [-34, 30, 74], effectorTarget: [0, 7, 88] },
    rightLeg: { jointTarget: [-64, 7, 42], effectorTarget: [-88, 7, 72] },
  },
  highlights: [{ target: opponent.waist(-19, 2, 3), radius: 13 }],
};

const bridge = derivePose(lockWaist, {
  camera: { yaw: -42, pitch: 16 },
  performer: {
    position: [-2, 32, 12],
    pelvis: { up: [-1, -0.5, -0.25], front: [-0.4, 1, 0.4] },
    chest: { up: [-1, -0.3, -0.2], front: [-0.3, 1, 0.4] },
    leftLeg: { jointTarget: [40, 46, 4], effectorTarget: [42, 7, 2], foot: 'flat' },
    rightLeg: { jointTarget: [36, 44, 34], effectorTarget: [36, 7, 36], foot: 'flat' },
  },
  opponent: {
    position: [-34, 32, 36],
    pelvis: { up: [-0.45, 0.45, -0.75], front: [-0.8, -0.2, 0.45] },
    chest: { up: [-0.65, 0.1, -0.75], front: [-0.7, -0.45, 0.55] },
    leftArm: { jointTarget: [-86, 36, 16], effectorTarget: [-104, 10, 6], hand: 'open' },
    rightArm: { jointTarget: [-58, 8, -22], effectorTarget: [-66, 4, 6] },
    leftLeg: { jointTarget: [-40, 30, 80], effectorTarget: [-10, 7, 94] },
    rightLeg: { jointTarget: [-66, 7, 54], effectorTarget: [-66, 7, 94] },
  },
  arrows: [{ from: [-2, 58, 14], to: [-44, 74, 14], bend: -0.25 }],
});

const rollAcross = derivePose(bridge, {
  camera: { yaw: -76, pitch: 26 },
  performer: {
    position: [0, 24, 6],
    pelvis: { up: [-1, -0.2, -0.1], front: [0, 1, -0.6] },
    chest: { up: [-1, -0.1, -0.1], front: [0, 0.9, -0.8] },
    head: { pitch: 10, yaw: -15 },
    leftLeg: { jointTarget: [36, 24, -20], effectorTarget: [58, 7, 6] },
    rightLeg: { jointTarget: [38, 46, 14], effectorTarget: [44, 7, 30], foot: 'flat' },
  },
  opponent: {
    position: [-16, 50, -6],
    pelvis: { up: [-0.55, -0.45, -0.7], front: [-0.75, 0.65, 0.1] },
    chest: { up: [-0.65, -0.5, -0.55], front: [-0.7, 0.6, 0.3] },
    head: { pitch: 25 },
    leftArm: { jointTarget: [-46, 40, -72], effectorTarget: [-58, 16, -88], hand: 'open' },
    rightArm: { jointTarget: [-66, 8, -10], effectorTarget: [-68, 10, 18] },
    leftLeg: { jointTarget: [-8, 94, -4], effectorTarget: [26, 88, 18] },
    rightLeg: { jointTarget: [-34, 74, 30], effectorTarget: [-4, 66, 56] },
  },
  arrows: [{ from: [-30, 90, -18], to: [-30, 56, -66], bend: -0.3 }],
});

const settleOnTop = derivePose(rotatePose(SIDE_CONTROL, { degrees: 65 }), {
  camera: { yaw: -76, pitch: 26 },
  arrows: [{ from: opponent.chest(8, 0, 62), to: opponent.chest(8, 0, 38) }],
});

export const steps: Pose[] = [lockWaist, bridge, rollAcross, settleOnTop];
