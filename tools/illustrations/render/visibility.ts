import type { DepthBuffer } from './depth-buffer';
import type { BodyPart } from '../body/body-part';
import type { Pose } from '../pose/pose';

/** Square centimetres. */
const MINIMUM_VISIBLE_AREA = { head: 140, limb: 180 };

/** Returns a warning for each head, and each of `pose.visibleLimbs`, that is mostly hidden. */
export function checkVisibility(
  pose: Pose,
  parts: readonly BodyPart[],
  { view, partIndices }: DepthBuffer,
): string[] {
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
