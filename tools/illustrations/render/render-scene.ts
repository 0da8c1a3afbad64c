import type { Drawing } from '../../../src/content/drawings/drawing';
import { buildBodyParts } from '../body/build-body';
import { MAXIMUM_DRAWING_BYTES, measureDrawingBytes } from '../drawing-size';
import { hashPose } from '../pose-hash';
import { createAnnotationPaths } from './annotations';
import { renderDepthBuffer } from './depth-buffer';
import { traceFills } from './fills';
import { drawFloorShadow, fitMatEllipse } from './floor';
import { frameScene, getBodySpheres } from './framing';
import { drawOutlines } from './outlines';
import { OUTLINE_COLOR } from './palette';
import { shadeSurfaces } from './shading';
import { fitLayer, traceLayer } from './tracing';
import { checkVisibility } from './visibility';
import type { Scene } from '../solver/solve-pose';

export type Quality = 'preview' | 'final';
export type Rendering = { drawing: Drawing; warnings: string[] };

/** Pixels per drawing unit. */
const RESOLUTIONS: Record<Quality, number> = { preview: 0.5, final: 1 };
/** Tried in order until the drawing fits MAXIMUM_DRAWING_BYTES. */
const SIMPLIFICATIONS = [1, 1.15, 1.3, 1.5, 1.75, 2];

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
  const warnings = checkVisibility(scene.pose, parts, surfaces);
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
