import { derivePose, DOWN, opponent, performer, type Pose } from '../../pose';
import { MOUNT } from '../positions/mount';
import { SIDE_CONTROL } from '../positions/side-control';

const raiseFarArm = derivePose(SIDE_CONTROL, {
  camera: { yaw: -150, pitch: 28 },
  compression: 2,
  performer: {
    leftArm: { jointTarget: [-58, 8, 15], effectorTarget: [-56, 4, -14] },
    rightArm: { jointTarget: [-32, 10, -32], effectorTarget: [-52, 3, -42], hand: 'flat' },
  },
  opponent: {
    leftArm: {
      jointTarget: [-58, 20, -38],
      effectorTarget: [-86, 12, -30],
      hand: 'open',
      shoulderElevation: 3,
    },
  },
  arrows: [{ from: [-28, 2, -56], to: [-70, 2, -62], bend: -0.2 }],
});

const slideKnee = derivePose(raiseFarArm, {
  camera: { yaw: -168, pitch: 30 },
  performer: {
    position: [-4, 52, 26],
    pelvis: { up: [-0.8, -0.15, -0.5], front: DOWN },
    chest: { up: [-0.8, -0.45, -0.5], front: DOWN },
    head: { pitch: -40 },
    rightArm: { jointTarget: [-42, 10, -34], effectorTarget: [-68, 3, -48], hand: 'flat' },
    leftLeg: { jointTarget: [-14, 10, 42], effectorTarget: [16, 14, 68], foot: 'toes' },
    rightLeg: {
      jointTarget: [-10, 29, -10],
      effectorTarget: [10, 32, 26],
      foot: 'point',
      isLocked: true,
    },
  },
  opponent: {
    leftArm: {
      jointTarget: [-64, 12, -36],
      effectorTarget: [-88, 6, -20],
      hand: 'open',
      shoulderElevation: 4,
    },
    rightArm: {
      jointTarget: [-28, 7, 34],
      effectorTarget: performer.waist(-16, 4, 4),
      hand: 'open',
    },
    leftLeg: { jointTarget: [38, 28, -16], effectorTarget: [72, 7, -17], foot: 'flat' },
  },
  arrows: [{ from: [8, 26, -22], to: [-6, 0, -44], bend: -0.25 }],
});

const dropKnee = derivePose(slideKnee, {
  performer: {
    position: [-4, 42, 2],
    pelvis: { up: [-1, 0, -0.1], front: DOWN },
    chest: { up: [-1, -0.2, -0.15], front: DOWN },
    leftLeg: { jointTarget: [-10, 7, 32], effectorTarget: [30, 6, 36], foot: 'point' },
    rightLeg: {
      jointTarget: [-16, 7, -28],
      effectorTarget: [14, 32, -16],
      foot: 'point',
      isLocked: true,
    },
  },
  arrows: [{ from: [28, 40, -20], to: [26, 4, -44], bend: -0.35 }],
});

const settleInMount = derivePose(MOUNT, {
  camera: { yaw: -164, pitch: 24 },
  highlights: [{ target: opponent.waist(-31, 4, 0), radius: 14 }],
});

export const steps: Pose[] = [raiseFarArm, slideKnee, dropKnee, settleInMount];
