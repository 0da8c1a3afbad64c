import {
  DRAWING_HEIGHT,
  DRAWING_WIDTH,
  type Drawing,
  type DrawingPath,
} from '../../../src/content/drawings/drawing';
import { buildBodyParts } from '../body/build-body';
import type { Point2 } from '../math/vector';
import type { Target } from '../pose/pose';
import { hashPose } from '../pose-hash';
import { resolveTarget } from '../solver/skeleton';
import type { Scene } from '../solver/solve-pose';
import { createArrowPath, createRingPath } from './annotations';
import { renderDepthBuffer } from './depth-buffer';
import { traceFills } from './fills';
import { drawFloorShadow, fitMatEllipse } from './floor';
import { drawOutlines } from './outlines';
import { OUTLINE_COLOR } from './palette';
import { shadeSurfaces, type SurfaceBuffer } from './shading';
import { fitLayer, traceLayer } from './tracing';
import { createCameraBasis, fitView, projectPoint, type Sphere, type View } from './view';

export type Quality = 'preview' | 'final';
export type Rendering = { drawing: Drawing; warnings: string[] };

export const MAXIMUM_DRAWING_BYTES = 12_000;
/** Pixels per drawing unit. */
const RESOLUTIONS: Record<Quality, number> = { preview: 0.5, final: 1 };
/** Tried in order until the drawing fits MAXIMUM_DRAWING_BYTES. */
const SIMPLIFICATIONS = [1, 1.15, 1.3, 1.5, 1.75, 2];
const DEFAULT_HIGHLIGHT_RADIUS = 11;
/** Square centimetres. */
const MINIMUM_VISIBLE_AREA = { head: 140, limb: 180 };

function getBodySpheres({ capsules }: Scene): Sphere[] {
  return capsules.flatMap(({ start, end, startRadius }) =>
    [start, end].map((center) => ({ center, radius: startRadius + 4 })),
  );
}

function frameScene(scene: Scene, resolution: number): View {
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

function createAnnotationPaths(
  { pose, skeletons }: Scene,
  view: View,
  resolution: number,
): DrawingPath[] {
  function projectTarget(target: Target): Point2 {
    const [x, y] = projectPoint(view, resolveTarget(target, skeletons));
    return [x / resolution, y / resolution];
  }
  const { highlights = [], arrows = [] } = pose;
  return [
    ...highlights.map(({ target, radius = DEFAULT_HIGHLIGHT_RADIUS }) =>
      createRingPath(projectTarget(target), (radius * view.pixelsPerCentimetre) / resolution),
    ),
    ...arrows.map(({ from, to, bend = 0 }) =>
      createArrowPath(projectTarget(from), projectTarget(to), bend),
    ),
  ];
}

function checkVisibility({ pose }: Scene, { view, parts, partIndices }: SurfaceBuffer): string[] {
  return parts.flatMap(({ role, name }, partIndex) => {
    const isRequired =
      name === 'head'
        ? !pose.camera.closeUp
        : pose.visibleLimbs?.some((entry) => entry.role === role && entry.limb === name);
    if (!isRequired) return [];
    const pixelCount = partIndices.reduce((count, index) => count + Number(index === partIndex), 0);
    const area = Math.round(pixelCount / view.pixelsPerCentimetre ** 2);
    const minimum = MINIMUM_VISIBLE_AREA[name === 'head' ? 'head' : 'limb'];
    return area < minimum ? [`${role}.${name} visible area ${area} cm² is below ${minimum}`] : [];
  });
}

export function measureDrawingBytes(drawing: Drawing): number {
  return JSON.stringify(drawing).length;
}

/** Ray-marches a solved pose and traces the raster into paths. */
export function renderScene(scene: Scene, quality: Quality): Rendering {
  const resolution = RESOLUTIONS[quality];
  const view = frameScene(scene, resolution);
  const parts = buildBodyParts(scene.skeletons);
  const surfaces = shadeSurfaces(renderDepthBuffer(parts, view), parts, getBodySpheres(scene));
  const floorShadow = drawFloorShadow(scene.capsules, view);
  const outlines = drawOutlines(surfaces, resolution);
  const layers = [
    traceLayer(
      floorShadow,
      resolution,
      { fill: '#000', fillOpacity: 0.24 },
      { blurRadius: 14, tolerance: 2.5, minimumArea: 400 },
    ),
    ...traceFills(surfaces, 'opponent', resolution),
    ...traceFills(surfaces, 'performer', resolution),
    traceLayer(
      outlines,
      resolution,
      { fill: OUTLINE_COLOR },
      { blurRadius: 0.9, tolerance: 0.9 / resolution, minimumArea: 22 },
    ),
  ];

  const poseHash = hashPose(scene.pose);
  const mat = fitMatEllipse(floorShadow, view, resolution);
  const annotations = createAnnotationPaths(scene, view, resolution);
  const warnings = checkVisibility(scene, surfaces);
  for (const simplification of SIMPLIFICATIONS) {
    const paths = layers
      .map((layer) => fitLayer(layer, simplification))
      .filter(({ d }) => d !== '');
    const drawing = { poseHash, mat, paths: [...paths, ...annotations] };
    if (quality === 'preview' || measureDrawingBytes(drawing) <= MAXIMUM_DRAWING_BYTES) {
      return { drawing, warnings };
    }
  }
  throw new Error(`The drawing exceeds ${MAXIMUM_DRAWING_BYTES} bytes at every simplification`);
}
