import { getDistance } from '../math/vector';
import { derivePose, opponent, translateFigure, UP, type Pose } from '../pose';
import { findCapsulePairs } from './collision';
import { checkScene } from './diagnostics';
import { solvePose } from './solve-pose';
import { MOUNT } from '../poses/positions/mount';
import * as postures from '../poses/postures';

const camera = { yaw: 0, pitch: 20 };
const SOLO: Pose = { camera, performer: postures.STANDING };

describe('solvePose', () => {
  it('keeps bone lengths when a target is out of reach', () => {
    const pose = derivePose(SOLO, {
      performer: { leftLeg: { jointTarget: [50, 90, 0], effectorTarget: [300, 90, 0] } },
    });
    const { root, joint, effector } = solvePose(pose).skeletons[0]!.limbs.leftLeg;
    expect([getDistance(root, joint), getDistance(joint, effector)].map(Math.round)).toEqual([
      43, 41,
    ]);
  });

  it('puts a hand on its anchor', () => {
    const { effector, effectorTarget } = solvePose(MOUNT).skeletons[0]!.limbs.leftArm;
    expect(getDistance(effector, effectorTarget)).toBeLessThan(3);
  });

  it('separates overlapping figures', () => {
    const { capsules } = solvePose({
      ...SOLO,
      opponent: translateFigure(postures.STANDING, [14, 0, 0]),
    });
    expect(findCapsulePairs(capsules, 3.5)).toEqual([]);
  });

  it('lifts a figure out of the mat', () => {
    const { skeletons } = solvePose({
      camera,
      performer: translateFigure(postures.SUPINE, [0, -8, 0]),
    });
    expect(skeletons[0]!.frames.pelvis.origin[1]).toBeGreaterThan(9);
  });

  it('rejects an orientation whose up and front are parallel', () => {
    const pose = derivePose(SOLO, { performer: { chest: { up: UP, front: UP } } });
    expect(() => solvePose(pose)).toThrow('performer.chest');
  });

  it('rejects an anchor on an absent opponent', () => {
    const pose = derivePose(SOLO, {
      performer: { leftArm: { jointTarget: [0, 100, -30], effectorTarget: opponent.chest() } },
    });
    expect(() => solvePose(pose)).toThrow('pose.opponent');
  });
});

describe('checkScene', () => {
  it.each(Object.entries(postures))('accepts the posture %s', (_name, performer) => {
    expect(checkScene(solvePose({ camera, performer }))).toEqual([]);
  });

  it('reports a target that is out of reach', () => {
    const pose = derivePose(SOLO, {
      performer: { leftArm: { jointTarget: [30, 130, -20], effectorTarget: [120, 130, -20] } },
    });
    expect(checkScene(solvePose(pose))).toContainEqual(
      expect.stringContaining('performer.leftArm effector'),
    );
  });

  it('reports a figure that floats', () => {
    const performer = translateFigure(postures.KNEELING, [0, 30, 0]);
    expect(checkScene(solvePose({ camera, performer }))).toContain('no body touches the mat');
  });
});
