import { derivePose, opponent, performer, UP, type Pose } from '../../pose';
import { CLOSED_GUARD } from '../positions/closed-guard';

const COLLAR_GRIP = opponent.chest(5, 6, 13);
const SLEEVE_GRIP = opponent.leftForearm(0.6, [0, -2, 6]);
const LEFT_HIP = opponent.pelvis(-13, -5, 18);

const takeGrips: Pose = {
  camera: { yaw: -10, pitch: 12 },
  performer: {
    position: [-38, 84, 0],
    pelvis: { up: [0.15, 1, 0], front: [1, 0, 0] },
    chest: { up: [0.3, 1, 0], front: [1, 0, 0] },
    head: { pitch: -8 },
    leftArm: { jointTarget: [-2, 114, -18], effectorTarget: COLLAR_GRIP },
    rightArm: { jointTarget: [-24, 100, 26], effectorTarget: SLEEVE_GRIP },
    leftLeg: { jointTarget: [-18, 46, -15], effectorTarget: [-26, 7, -15], foot: 'flat' },
    rightLeg: { jointTarget: [-32, 44, 17], effectorTarget: [-52, 7, 17], foot: 'flat' },
  },
  opponent: {
    position: [44, 84, 0],
    pelvis: { up: [-0.15, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.3, 1, 0], front: [-1, 0, 0] },
    head: { pitch: -5 },
    leftArm: { jointTarget: [20, 102, 22], effectorTarget: [-10, 100, 14], hand: 'open' },
    rightArm: {
      jointTarget: [22, 100, -28],
      effectorTarget: performer.leftUpperArm(0.9, [0, -3, -6]),
    },
    leftLeg: { jointTarget: [28, 46, 18], effectorTarget: [38, 7, 20], foot: 'flat' },
    rightLeg: { jointTarget: [36, 44, -18], effectorTarget: [54, 7, -20], foot: 'flat' },
  },
  highlights: [
    { target: COLLAR_GRIP, radius: 10 },
    { target: SLEEVE_GRIP, radius: 10 },
  ],
};

const placeFoot = derivePose(takeGrips, {
  performer: {
    position: [-32, 72, 0],
    pelvis: { up: [-0.15, 1, 0], front: [1, 0, 0] },
    chest: { up: [0.2, 1, 0], front: [1, 0, 0] },
    rightArm: { jointTarget: [-28, 94, 36], effectorTarget: SLEEVE_GRIP },
    leftLeg: { jointTarget: [0, 44, -10], effectorTarget: [-12, 7, -8], foot: 'flat' },
    rightLeg: { jointTarget: [-2, 92, 20], effectorTarget: LEFT_HIP, foot: 'hook' },
  },
  opponent: {
    position: [54, 83, 0],
    pelvis: { up: [-0.4, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.7, 1, 0], front: [-1, 0, 0] },
    leftArm: { jointTarget: [14, 104, 26], effectorTarget: [-14, 108, 26], hand: 'open' },
  },
  arrows: [{ from: [0, 14, 26], to: [24, 56, 26], bend: -0.2 }],
});

const sitDown = derivePose(takeGrips, {
  performer: {
    position: [4, 13, 0],
    pelvis: { up: [-1, 0.3, 0], front: UP },
    chest: { up: [-1, 0.9, 0], front: [1, 1, 0] },
    head: { pitch: 12 },
    leftArm: { jointTarget: [-12, 60, -14], effectorTarget: COLLAR_GRIP },
    rightArm: { jointTarget: [-16, 30, 36], effectorTarget: SLEEVE_GRIP },
    leftLeg: { jointTarget: [24, 38, -34], effectorTarget: [58, 26, -44] },
    rightLeg: {
      jointTarget: [12, 54, 24],
      effectorTarget: opponent.pelvis(-15, -2, 19),
      foot: 'hook',
      toeDirection: [-0.3, 1, 0.5],
    },
  },
  opponent: {
    position: [66, 80, 0],
    pelvis: { up: [-1, 1, 0], front: [-1, -1, 0] },
    chest: { up: [-1, 0.25, 0], front: [0, -1, 0] },
    head: { pitch: -20 },
    leftArm: { jointTarget: [6, 70, 28], effectorTarget: [-10, 46, 28], hand: 'open' },
    rightArm: {
      jointTarget: [16, 66, -32],
      effectorTarget: performer.leftUpperArm(0.7, [0, 0, -6]),
    },
    leftLeg: { jointTarget: [52, 42, 18], effectorTarget: [64, 7, 22], foot: 'flat' },
    rightLeg: { jointTarget: [46, 44, -18], effectorTarget: [56, 7, -20], foot: 'flat' },
  },
  arrows: [{ from: [-24, 108, 0], to: [-58, 68, 0], bend: -0.2 }],
});

const closeGuard = derivePose(CLOSED_GUARD, {
  performer: { leftArm: { jointTarget: [-14, 46, -14], effectorTarget: COLLAR_GRIP } },
  opponent: { chest: { up: [-0.6, 1, 0], front: [-1, 0, 0] } },
  highlights: [{ target: performer.rightShin(1), radius: 15 }],
});

export const steps: Pose[] = [takeGrips, placeFoot, sitDown, closeGuard];
