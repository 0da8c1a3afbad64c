import { derivePose, DOWN, opponent, performer, type Pose } from '../../pose';
import { SIDE_CONTROL } from '../positions/side-control';

const catchWrist = derivePose(SIDE_CONTROL, {
  camera: { yaw: -156, pitch: 30 },
  compression: 2,
  performer: {
    position: [-26, 27, 40],
    pelvis: { up: [-0.1, 0.25, -1], front: DOWN },
    chest: { up: [-0.1, 0.12, -1], front: DOWN },
    head: { pitch: -35, yaw: -15 },
    leftArm: { jointTarget: [-66, 34, -16], effectorTarget: opponent.leftForearm(0.75, [0, 5, 2]) },
    rightLeg: { jointTarget: [10, 7, 32], effectorTarget: [-2, 7, 70], foot: 'point' },
    rightArm: { jointTarget: [-14, 20, -24], effectorTarget: [-20, 3, -46], hand: 'flat' },
  },
  opponent: {
    head: { pitch: 5 },
    leftArm: { jointTarget: [-42, 8, -46], effectorTarget: [-66, 26, -50], hand: 'open' },
  },
  arrows: [{ from: [-80, 24, -58], to: [-88, -2, -62], bend: 0.25 }],
});

const pinWrist = derivePose(catchWrist, {
  camera: { yaw: -156, pitch: 28, closeUp: { target: [-40, 22, -16], radius: 56 } },
  performer: {
    position: [-26, 28, 34],
    pelvis: { up: [-0.15, 0.25, -1], front: DOWN },
    chest: { up: [-0.2, 0.05, -1], front: DOWN },
    head: { pitch: -50, yaw: -15 },
    leftArm: {
      jointTarget: [-62, 8, -18],
      effectorTarget: opponent.leftForearm(0.8, [0, 6, 0]),
      palmDirection: DOWN,
      isLocked: true,
    },
  },
  opponent: {
    head: { pitch: 5, yaw: 15 },
    leftArm: {
      jointTarget: [-42, 7, -46],
      effectorTarget: [-73, 4, -48],
      hand: 'open',
      palmDirection: [0, 1, 0],
      isLocked: true,
    },
  },
  highlights: [{ target: opponent.leftForearm(0.8, [0, 4, 0]), radius: 12 }],
});

const lockFigureFour = derivePose(pinWrist, {
  camera: { yaw: -150, pitch: 32, closeUp: { target: [-44, 22, -18], radius: 52 } },
  performer: {
    rightArm: {
      jointTarget: [-28, 6, -34],
      effectorTarget: performer.leftForearm(0.75, [2, 6, 0]),
      palmDirection: DOWN,
      isLocked: true,
    },
  },
  opponent: {
    leftArm: {
      jointTarget: [-40, 17, -46],
      effectorTarget: [-69, 4, -48],
      hand: 'open',
      palmDirection: [0, 1, 0],
      isLocked: true,
    },
  },
  highlights: [{ target: performer.leftForearm(0.8, [0, 4, 0]), radius: 13 }],
});

const liftElbow = derivePose(lockFigureFour, {
  camera: { yaw: -160, pitch: 24, closeUp: { target: [-42, 20, -22], radius: 52 } },
  performer: {
    rightArm: {
      jointTarget: [-20, 14, -30],
      effectorTarget: performer.leftForearm(0.75, [2, 6, 0]),
      palmDirection: DOWN,
      isLocked: true,
    },
  },
  opponent: {
    leftArm: {
      jointTarget: [-30, 25, -40],
      effectorTarget: [-54, 4, -49],
      hand: 'open',
      palmDirection: [0, 1, 0],
      isLocked: true,
    },
  },
  arrows: [
    { from: [-66, 0, -62], to: [-38, 0, -62] },
    { from: [-18, 8, -52], to: [-18, 34, -52] },
  ],
});

export const steps: Pose[] = [catchWrist, pinWrist, lockFigureFour, liftElbow];
