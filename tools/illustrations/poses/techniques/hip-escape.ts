import { derivePose, performer, UP, type Pose } from '../../pose';
import { SUPINE } from '../postures';

const plantFeet: Pose = {
  camera: { yaw: 14, pitch: 34 },
  performer: {
    ...SUPINE,
    head: { pitch: 22 },
    leftArm: {
      jointTarget: [-17, 14, -24],
      effectorTarget: [-30, 41, -14],
      hand: 'open',
      palmDirection: [1, 0.4, 0],
    },
    rightArm: {
      jointTarget: [-17, 12, 24],
      effectorTarget: [-30, 39, 16],
      hand: 'open',
      palmDirection: [1, 0.4, 0],
    },
    leftLeg: { jointTarget: [20, 48, -16], effectorTarget: [40, 7, -18], foot: 'flat' },
    rightLeg: { jointTarget: [20, 48, 16], effectorTarget: [42, 7, 16], foot: 'flat' },
  },
  arrows: [{ from: [86, 4, 36], to: [46, 4, 36] }],
};

const turnOntoShoulder = derivePose(plantFeet, {
  performer: {
    position: [0, 30, 0],
    pelvis: { up: [-1, -0.25, 0.05], front: [0, 0.8, 1] },
    chest: { up: [-1, -0.1, 0.2], front: [0, 0.7, 1] },
    head: { pitch: 18 },
    leftArm: {
      jointTarget: [-18, 42, 14],
      effectorTarget: [0, 44, 38],
      hand: 'open',
      palmDirection: [1, -0.5, 0],
    },
    rightArm: {
      jointTarget: [-22, 6, 32],
      effectorTarget: [-6, 20, 54],
      hand: 'open',
      palmDirection: [1, 0.5, -0.5],
    },
    leftLeg: { jointTarget: [36, 48, 4], effectorTarget: [42, 7, -18], foot: 'flat' },
    rightLeg: { jointTarget: [26, 24, 40], effectorTarget: [56, 7, 24] },
  },
  arrows: [{ from: [4, 46, -16], to: [4, 76, -16] }],
  highlights: [{ target: performer.leftShin(1, [5, -2, 0]), radius: 14 }],
});

const pushHipsBack = derivePose(plantFeet, {
  camera: { yaw: 14, pitch: 44 },
  performer: {
    position: [-26, 18, -36],
    pelvis: { up: [-0.6, 0.05, 0.8], front: [0.8, 0.2, 0.6] },
    chest: { up: [-0.3, 0.08, 1], front: [1, 0.25, 0.3] },
    head: { pitch: 20 },
    leftArm: {
      jointTarget: [-18, 38, 4],
      effectorTarget: [12, 34, 8],
      hand: 'open',
      palmDirection: [1, -0.4, 0],
    },
    rightArm: {
      jointTarget: [-16, 6, 18],
      effectorTarget: [14, 12, 24],
      hand: 'open',
      palmDirection: [1, 0.4, 0],
    },
    leftLeg: {
      jointTarget: [14, 36, -28],
      effectorTarget: [44, 7, -22],
      foot: 'flat',
      toeDirection: [1, 0, 0.4],
    },
    rightLeg: { jointTarget: [8, 7, -10], effectorTarget: [46, 7, 0] },
  },
  arrows: [{ from: [14, 30, -56], to: [-30, 30, -72] }],
});

const recoverKnee = derivePose(plantFeet, {
  performer: {
    position: [-26, 12, -30],
    pelvis: { up: [-0.85, 0, 0.5], front: [0.15, 1, 0.25] },
    chest: { up: [-0.85, 0.2, 0.5], front: UP },
    head: { pitch: 25 },
    leftArm: {
      jointTarget: [-44, 26, -42],
      effectorTarget: [-50, 52, -26],
      hand: 'open',
      palmDirection: [1, 0.3, 0.5],
    },
    rightArm: {
      jointTarget: [-32, 14, 8],
      effectorTarget: [-40, 42, 8],
      hand: 'open',
      palmDirection: [1, 0, 0],
    },
    leftLeg: { jointTarget: [-8, 48, -48], effectorTarget: [14, 7, -54], foot: 'flat' },
    rightLeg: { jointTarget: [-26, 52, -10], effectorTarget: [12, 50, -18], foot: 'hook' },
  },
  arrows: [{ from: [44, 6, 0], to: [4, 34, 4], bend: 0.25 }],
});

export const steps: Pose[] = [plantFeet, turnOntoShoulder, pushHipsBack, recoverKnee];
