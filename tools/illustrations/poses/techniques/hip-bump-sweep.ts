import { derivePose, opponent, performer, rotatePose, type Pose } from '../../pose';
import { CLOSED_GUARD } from '../positions/closed-guard';
import { MOUNT } from '../positions/mount';

const riseToElbow = derivePose(CLOSED_GUARD, {
  camera: { yaw: -8, pitch: 18 },
  performer: {
    position: [2, 14, 0],
    pelvis: { up: [-1, 0.3, 0.1], front: [0.3, 1, 0.3] },
    chest: { up: [-0.8, 0.8, 0.3], front: [0.7, 0.6, 0.6] },
    head: { pitch: 15, yaw: -20 },
    leftArm: { jointTarget: [-6, 62, -4], effectorTarget: [18, 74, 10], hand: 'open' },
    rightArm: { jointTarget: [-38, 6, 28], effectorTarget: [-18, 3, 50], hand: 'flat' },
    leftLeg: { jointTarget: [28, 42, -30], effectorTarget: [54, 7, -36], foot: 'flat' },
    rightLeg: { jointTarget: [28, 36, 34], effectorTarget: [56, 7, 40], foot: 'flat' },
  },
  opponent: {
    position: [40, 25, 0],
    pelvis: { up: [0.05, 1, 0], front: [-1, 0, 0] },
    chest: { up: [0, 1, 0], front: [-1, 0, 0] },
    leftArm: { jointTarget: [26, 44, 20], effectorTarget: performer.pelvis(8, 8, 13) },
    rightArm: { jointTarget: [26, 44, -18], effectorTarget: performer.pelvis(-6, 8, 13) },
    leftLeg: { jointTarget: [6, 7, 22], effectorTarget: [46, 6, 13], foot: 'point' },
    rightLeg: { jointTarget: [6, 7, -22], effectorTarget: [46, 6, -13], foot: 'point' },
  },
  arrows: [{ from: [-52, 66, 10], to: [-16, 90, 10], bend: 0.25 }],
});

const reachAcross = derivePose(riseToElbow, {
  compression: 2,
  performer: {
    position: [8, 24, -2],
    pelvis: { up: [-0.6, 0.8, 0.15], front: [0.7, 0.5, 0.5] },
    chest: { up: [-0.15, 1, 0.4], front: [0.5, -0.1, 0.9] },
    head: { pitch: 5 },
    leftArm: { jointTarget: [36, 72, 22], effectorTarget: opponent.leftUpperArm(0.8, [3, 0, 6]) },
    rightArm: {
      jointTarget: [-24, 30, 26],
      effectorTarget: [-28, 3, 36],
      hand: 'flat',
      isLocked: true,
    },
    rightLeg: { jointTarget: [22, 18, 42], effectorTarget: [58, 7, 34] },
  },
  opponent: {
    chest: { up: [0.15, 1, 0], front: [-1, 0, 0] },
    head: { pitch: -5, roll: 12 },
    leftArm: { jointTarget: [32, 42, 26], effectorTarget: [6, 34, 20] },
    rightArm: { jointTarget: [34, 46, -28], effectorTarget: [8, 44, -22] },
  },
  highlights: [{ target: opponent.leftUpperArm(0.8, [3, 0, 6]) }],
});

const bumpHips = derivePose(reachAcross, {
  camera: { yaw: 18, pitch: 12 },
  performer: {
    position: [22, 44, 0],
    pelvis: { up: [-0.6, 0.6, 0.5], front: [0.7, 0.1, 0.7] },
    chest: { up: [-0.45, 0.5, 0.7], front: [0.55, -0.5, 0.7] },
    head: { pitch: 0 },
    leftArm: { jointTarget: [46, 66, 34], effectorTarget: opponent.leftUpperArm(0.8, [0, 2, 6]) },
    rightArm: {
      jointTarget: [-16, 28, 34],
      effectorTarget: [-20, 3, 42],
      hand: 'flat',
      isLocked: true,
    },
    leftLeg: { jointTarget: [58, 48, -20], effectorTarget: [52, 7, -32], foot: 'flat' },
    rightLeg: { jointTarget: [24, 10, 34], effectorTarget: [62, 7, 36] },
  },
  opponent: {
    position: [44, 24, 6],
    pelvis: { up: [0.4, 0.9, 0.4], front: [-1, 0.4, 0] },
    chest: { up: [0.65, 0.6, 0.6], front: [-0.8, 0.6, 0.1] },
    head: { pitch: 20, yaw: -30 },
    leftArm: { jointTarget: [46, 28, 48], effectorTarget: [22, 32, 36] },
    rightArm: { jointTarget: [84, 76, -8], effectorTarget: [76, 100, -12], hand: 'open' },
    rightLeg: { jointTarget: [8, 18, -18], effectorTarget: [44, 6, -12], foot: 'point' },
  },
  arrows: [{ from: [100, 50, 50], to: [104, 12, 62], bend: 0.3 }],
});

const landInMount = derivePose(
  rotatePose(
    derivePose(MOUNT, {
      performer: {
        chest: { up: [-1, 0.45, -0.1], front: [-0.5, -1, -0.1] },
        head: { pitch: -20 },
        leftArm: {
          jointTarget: [-36, 42, 6],
          effectorTarget: opponent.leftUpperArm(0.8, [0, 5, 0]),
        },
        rightArm: { jointTarget: [-50, 30, -38], effectorTarget: [-66, 3, -44], hand: 'flat' },
        pelvis: { up: [-0.7, 1, 0], front: [-1, -0.5, 0] },
      },
      opponent: {
        leftArm: { jointTarget: [-36, 28, -26], effectorTarget: performer.waist(14, 0, 6) },
        rightArm: { jointTarget: [-52, 6, 44], effectorTarget: [-76, 4, 58], hand: 'open' },
      },
    }),
    { degrees: 140 },
  ),
  { camera: { yaw: -8, pitch: 24 }, arrows: [{ from: [-14, 66, 0], to: [24, 84, 0], bend: 0.3 }] },
);

export const steps: Pose[] = [riseToElbow, reachAcross, bumpHips, landInMount];
