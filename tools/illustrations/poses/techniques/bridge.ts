import { derivePose, mirrorPose, performer, UP, type Pose } from '../../pose';
import { SUPINE } from '../postures';

const plantFeet: Pose = {
  camera: { yaw: 8, pitch: 18 },
  performer: {
    ...SUPINE,
    head: { pitch: 6 },
    leftArm: { jointTarget: [-17, 10, -24], effectorTarget: [-34, 34, -14] },
    rightArm: { jointTarget: [-17, 8, 24], effectorTarget: [-32, 32, 16] },
    leftLeg: { jointTarget: [20, 48, -16], effectorTarget: [36, 7, -17], foot: 'flat' },
    rightLeg: { jointTarget: [20, 48, 16], effectorTarget: [36, 7, 17], foot: 'flat' },
  },
  arrows: [{ from: [76, 0, 52], to: [36, 0, 52] }],
};

const liftHips = derivePose(plantFeet, {
  performer: {
    position: [-6, 42, 0],
    pelvis: { up: [-1, -0.5, 0], front: UP },
    chest: { up: [-1, -0.85, 0], front: UP },
    head: { pitch: 40 },
    leftArm: { jointTarget: [-22, 30, -26], effectorTarget: [-42, 48, -14] },
    rightArm: { jointTarget: [-20, 24, 26], effectorTarget: [-38, 44, 18] },
  },
  arrows: [{ from: [0, 60, 0], to: [-6, 92, 0] }],
});

const reachOverShoulder = derivePose(liftHips, {
  performer: {
    position: [-6, 43, 4],
    pelvis: { up: [-1, -0.55, 0.05], front: [-0.3, 1, 0.5] },
    chest: { up: [-1, -0.8, 0.1], front: [-0.4, 0.7, 0.9] },
    head: { pitch: 5, yaw: 25, roll: -25 },
    leftArm: {
      jointTarget: [-64, 42, 14],
      effectorTarget: [-86, 26, 32],
      hand: 'open',
      palmDirection: [0, -1, 0],
    },
    rightArm: { jointTarget: [-20, 6, 32], effectorTarget: [-28, 32, 34] },
    leftLeg: {
      jointTarget: [36, 52, -6],
      effectorTarget: [36, 14, -17],
      foot: 'toes',
      toeDirection: [1, -0.7, 0],
    },
    rightLeg: { jointTarget: [34, 44, 24], effectorTarget: [36, 7, 17], foot: 'flat' },
  },
  arrows: [{ from: [-22, 72, -4], to: [-88, 52, 22], bend: -0.25 }],
  highlights: [{ target: performer.rightUpperArm(0) }],
});

const switchShoulder = derivePose(mirrorPose(reachOverShoulder), {
  camera: { yaw: 184, pitch: 20 },
  arrows: [{ from: [-22, 72, 4], to: [-88, 52, -22], bend: 0.25 }],
  highlights: [{ target: performer.leftUpperArm(0) }],
});

export const steps: Pose[] = [plantFeet, liftHips, reachOverShoulder, switchShoulder];
