import { createCameraBasis, fitView, type Sphere, type View } from './view';
import { DRAWING_HEIGHT, DRAWING_WIDTH } from '../../../src/content/drawings/drawing';
import { resolveTarget } from '../solver/skeleton';
import type { Scene } from '../solver/solve-pose';

export function getBodySpheres({ capsules }: Scene): Sphere[] {
  return capsules.flatMap(({ start, end, startRadius }) =>
    [start, end].map((center) => ({ center, radius: startRadius + 4 })),
  );
}

/** Fits the figures and arrows, or the close-up. `resolution` is pixels per drawing unit. */
export function frameScene(scene: Scene, resolution: number): View {
  const { camera, arrows = [] } = scene.pose;
  const basis = createCameraBasis(camera);
  const size = { width: DRAWING_WIDTH * resolution, height: DRAWING_HEIGHT * resolution };
  if (camera.closeUp) {
    const center = resolveTarget(camera.closeUp.target, scene.skeletons);
    return fitView(basis, [{ center, radius: camera.closeUp.radius }], { ...size, coverage: 1 });
  }
  const arrowSpheres = arrows
    .flatMap(({ from, to }) => [from, to])
    .map((target) => ({ center: resolveTarget(target, scene.skeletons), radius: 8 }));
  return fitView(basis, [...getBodySpheres(scene), ...arrowSpheres], {
    ...size,
    coverage: 0.92,
    minimumSpan: 165,
  });
}
