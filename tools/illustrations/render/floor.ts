import { createMask, fillEllipse, findMaskBounds, type Mask } from './mask';
import { projectPoint, type View } from './view';
import type { Drawing } from '../../../src/content/drawings/drawing';
import { lerp } from '../math/vector';
import type { Capsule } from '../solver/collision';

const MAXIMUM_CASTER_HEIGHT = 70;
const SAMPLES_PER_CAPSULE = 20;
const SHADOW_SPREAD = 2.5;

/** Projects the lower parts of the bodies vertically onto the mat. */
export function drawFloorShadow(capsules: readonly Capsule[], view: View): Mask {
  const mask = createMask(view);
  const foreshortening = view.toViewer[1];
  for (const { start, end, startRadius, endRadius } of capsules) {
    for (let sample = 0; sample <= SAMPLES_PER_CAPSULE; sample++) {
      const fraction = sample / SAMPLES_PER_CAPSULE;
      const [x, height, z] = lerp(start, end, fraction);
      if (height > MAXIMUM_CASTER_HEIGHT) continue;
      const radius = startRadius + (endRadius - startRadius) * fraction + SHADOW_SPREAD;
      const pixelRadius = radius * view.pixelsPerCentimetre;
      const [centerX, centerY] = projectPoint(view, [x, 0, z]);
      fillEllipse(mask, centerX, centerY, pixelRadius, pixelRadius * foreshortening);
    }
  }
  return mask;
}

/** Returns the largest ellipse around the shadow that stays in the frame, in drawing units. */
export function fitMatEllipse(floorShadow: Mask, view: View, resolution: number): Drawing['mat'] {
  const bounds = findMaskBounds(floorShadow);
  if (!bounds) return { cx: 0, cy: 0, rx: 0, ry: 0 };
  const centerX = bounds.left + bounds.width / 2;
  const centerY = bounds.top + bounds.height / 2;
  const radiusX = Math.min(bounds.width * 0.85, centerX, view.width - centerX);
  const radiusY = Math.min(
    Math.max(radiusX * view.toViewer[1], bounds.height * 0.8),
    view.height - centerY,
  );
  return {
    cx: Math.round(centerX / resolution),
    cy: Math.round(centerY / resolution),
    rx: Math.round(radiusX / resolution),
    ry: Math.round(radiusY / resolution),
  };
}
