import { renderDepthBuffer } from './depth-buffer';
import { frameScene } from './framing';
import { checkVisibility } from './visibility';
import { buildBodyParts } from '../body/build-body';
import type { LimbName } from '../pose/pose';
import { STANDING } from '../poses/postures';
import { solvePose } from '../solver/solve-pose';

function checkLimbFromRightSide(limb: LimbName): string[] {
  const scene = solvePose({
    camera: { yaw: 0, pitch: 12 },
    performer: STANDING,
    visibleLimbs: [{ role: 'performer', limb }],
  });
  const parts = buildBodyParts(scene.skeletons);
  return checkVisibility(scene.pose, parts, renderDepthBuffer(parts, frameScene(scene, 0.2)));
}

describe('checkVisibility', () => {
  it('accepts the arm nearest to the camera', () => {
    expect(checkLimbFromRightSide('rightArm')).toEqual([]);
  });

  it('reports the arm behind the torso', () => {
    expect(checkLimbFromRightSide('leftArm')).toEqual([
      expect.stringContaining('performer.leftArm visible area'),
    ]);
  });
});
