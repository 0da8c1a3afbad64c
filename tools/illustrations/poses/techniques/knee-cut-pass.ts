import { derivePose, opponent, performer, type Pose } from '../../pose';
import { SIDE_CONTROL } from '../positions/side-control';
import { SUPINE } from '../postures';

const winUnderhook: Pose = {
  camera: { yaw: -84, pitch: 24 },
  compression: 2,
  performer: {
    position: [18, 44, 8],
    pelvis: { up: [-1, 0.45, -0.1], front: [-0.7, -1, 0] },
    chest: { up: [-1, -0.05, -0.15], front: [0, -1, 0.15] },
    head: { pitch: -20 },
    leftArm: { jointTarget: [-16, 42, 36], effectorTarget: opponent.rightUpperArm(0.9, [0, 6, 2]) },
    rightArm: { jointTarget: [-22, 28, -24], effectorTarget: opponent.chest(-16, 6, -6) },
    leftLeg: { jointTarget: [10, 46, 56], effectorTarget: [20, 7, 66], foot: 'flat' },
    rightLeg: { jointTarget: [24, 7, 0], effectorTarget: [65, 6, 2], foot: 'point' },
  },
  opponent: {
    ...SUPINE,
    position: [0, 13, 0],
    pelvis: { up: [-1, 0, 0], front: [0, 1, 0.35] },
    chest: { up: [-1, 0.05, 0], front: [0, 1, 0.15] },
    leftArm: { jointTarget: [-56, 12, -42], effectorTarget: [-76, 10, -26], hand: 'open' },
    rightArm: { jointTarget: [-34, 10, 42], effectorTarget: [-10, 22, 40], hand: 'open' },
    leftLeg: { jointTarget: [38, 34, -16], effectorTarget: [58, 20, 14], foot: 'hook' },
    rightLeg: { jointTarget: [38, 10, 24], effectorTarget: [58, 18, -10], foot: 'hook' },
  },
  highlights: [{ target: opponent.chest(-18, 0, 8), radius: 11 }],
};

const cutKnee = derivePose(winUnderhook, {
  camera: { yaw: -14, pitch: 18 },
  performer: {
    position: [12, 42, 22],
    pelvis: { up: [-1, 0.6, -0.4], front: [-0.7, -0.8, 0.5] },
    chest: { up: [-1, 0.05, -0.35], front: [0, -1, 0.4] },
    leftArm: { jointTarget: [-18, 52, 48], effectorTarget: opponent.rightUpperArm(0.9, [0, 0, 6]) },
    leftLeg: { jointTarget: [48, 42, 50], effectorTarget: [62, 7, 64], foot: 'flat' },
    rightLeg: {
      jointTarget: [-2, 7, 38],
      effectorTarget: [28, 24, 12],
      foot: 'point',
      isLocked: true,
    },
  },
  opponent: {
    rightArm: { jointTarget: [-38, 32, 36], effectorTarget: [-30, 58, 38], hand: 'open' },
    leftLeg: { jointTarget: [34, 40, -12], effectorTarget: [62, 16, 10], foot: 'hook' },
    rightLeg: { jointTarget: [40, 7, 24], effectorTarget: [72, 7, 0] },
    leftArm: { jointTarget: [-58, 10, -40], effectorTarget: [-84, 6, -40], hand: 'open' },
  },
  arrows: [{ from: [20, 0, 66], to: [-18, 0, 70], bend: 0.15 }],
  highlights: [{ target: performer.rightShin(0.45), radius: 15 }],
});

const slideThrough = derivePose(cutKnee, {
  camera: { yaw: -40, pitch: 26 },
  performer: {
    position: [-6, 17, 36],
    pelvis: { up: [-0.5, 0.6, -0.7], front: [-0.8, 0, 0.6] },
    chest: { up: [-0.65, 0.45, -0.65], front: [-0.7, -0.55, 0.35] },
    head: { pitch: -10 },
    leftArm: { jointTarget: [-38, 48, 48], effectorTarget: opponent.rightUpperArm(0.9, [0, 0, 6]) },
    rightArm: { jointTarget: [-26, 12, -26], effectorTarget: opponent.chest(-17, 12, -6) },
    leftLeg: { jointTarget: [6, 40, 74], effectorTarget: [32, 7, 84], foot: 'flat' },
    rightLeg: { jointTarget: [-34, 7, 62], effectorTarget: [6, 7, 58], foot: 'point' },
  },
  opponent: {
    ...SUPINE,
    leftArm: { jointTarget: [-56, 12, -42], effectorTarget: [-76, 10, -26], hand: 'open' },
    rightArm: { jointTarget: [-54, 30, 32], effectorTarget: [-54, 56, 46], hand: 'open' },
    rightLeg: { jointTarget: [40, 16, 22], effectorTarget: [74, 7, 4] },
  },
  arrows: [{ from: [-6, 2, 84], to: [-50, 2, 86] }],
  highlights: [{ target: performer.rightShin(1.1), radius: 11 }],
});

const settleOnTop = derivePose(SIDE_CONTROL, {
  camera: { yaw: -84, pitch: 26 },
  arrows: [{ from: performer.pelvis(0, 6, -42), to: performer.pelvis(0, 6, -16) }],
});

export const steps: Pose[] = [winUnderhook, cutKnee, slideThrough, settleOnTop];
