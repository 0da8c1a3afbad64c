import { derivePose, opponent, type Vector3 } from '../pose';
import { frameScene } from './framing';
import { projectPoint } from './view';
import { MOUNT } from '../poses/positions/mount';
import { resolveTarget } from '../solver/skeleton';
import { solvePose } from '../solver/solve-pose';

describe('frameScene', () => {
  it('centres a close-up on its target', () => {
    const target = opponent.head();
    const scene = solvePose(
      derivePose(MOUNT, { camera: { ...MOUNT.camera, closeUp: { target, radius: 45 } } }),
    );
    const [x, y] = projectPoint(frameScene(scene, 1), resolveTarget(target, scene.skeletons));
    expect([x, y].map(Math.round)).toEqual([600, 450]);
  });

  it('includes an arrow that leaves the figures', () => {
    const to: Vector3 = [300, 20, 0];
    const view = frameScene(
      solvePose(derivePose(MOUNT, { arrows: [{ from: [0, 20, 0], to }] })),
      1,
    );
    expect(projectPoint(view, to)[0]).toBeLessThan(view.width);
  });
});
