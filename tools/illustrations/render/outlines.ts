import { createMask, fillEllipse, type Mask } from './mask';
import { isSkin, type SurfaceBuffer } from './shading';
import { unprojectPixel } from './view';
import { Material, type BodyPart } from '../body/body-part';
import { clamp, getDistance } from '../math/vector';

/** Outline radii in drawing units. */
const RADII = { silhouette: 2.5, skinSilhouette: 1.9, partBorder: 1.6, materialBorder: 1.35 };
const MINIMUM_PIXEL_RADIUS = 0.75;

function getTorsoSeam(a: BodyPart, b: BodyPart): BodyPart['torsoSeam'] {
  if (a.name === 'torso') return b.torsoSeam;
  return b.name === 'torso' ? a.torsoSeam : undefined;
}

/** Returns the outline radius between two adjacent pixels, or 0 for no outline. */
function getOutlineRadius(
  surfaces: SurfaceBuffer,
  index: number,
  neighborIndex: number,
  resolution: number,
): number {
  const { view, parts, partIndices, depths, materials } = surfaces;
  const depth = depths[index]!;
  const neighborDepth = depths[neighborIndex]!;
  const isSkinInFront = isSkin(materials[depth > neighborDepth ? index : neighborIndex]!);
  const part = materials[index] ? parts[partIndices[index]!] : undefined;
  const neighborPart = materials[neighborIndex] ? parts[partIndices[neighborIndex]!] : undefined;
  if (!part || !neighborPart || part.role !== neighborPart.role) {
    return isSkinInFront ? RADII.skinSilhouette : RADII.silhouette;
  }

  const isWithinFaceOrFoot = part === neighborPart && isSkinInFront && part.name !== 'hand';
  const excessDepth =
    Math.abs(depth - neighborDepth) - (isWithinFaceOrFoot ? 2.6 : 1.5) / Math.sqrt(resolution);
  const occlusionRadius =
    excessDepth > 0 ? Math.min(1.1 + excessDepth * 0.3, isSkinInFront ? 1.6 : 2.3) : 0;
  const isSameMaterial = materials[index] === materials[neighborIndex];
  if (part === neighborPart) {
    const hasBorder = !isSameMaterial && part.name !== 'head' && part.name !== 'hand';
    return Math.max(occlusionRadius, hasBorder ? RADII.materialBorder : 0);
  }

  const seam = getTorsoSeam(part, neighborPart);
  if (!seam || !isSameMaterial) return Math.max(occlusionRadius, RADII.partBorder);
  const point = unprojectPixel(view, index % view.width, Math.floor(index / view.width), depth);
  const seamGap = getDistance(seam.center, point) - seam.radius;
  return Math.max(occlusionRadius, seamGap > 0 ? clamp(1 + seamGap * 0.4, 0, 1.8) : 0);
}

/** Stamps a disc on every edge. `resolution` is pixels per drawing unit. */
export function drawOutlines(surfaces: SurfaceBuffer, resolution: number): Mask {
  const { view, materials } = surfaces;
  const mask = createMask(view);

  function stampEdge(x: number, y: number, dx: number, dy: number): void {
    const index = y * view.width + x;
    const neighborIndex = index + dy * view.width + dx;
    if (materials[index] === Material.none && materials[neighborIndex] === Material.none) return;
    const radius = getOutlineRadius(surfaces, index, neighborIndex, resolution);
    if (radius === 0) return;
    const pixelRadius = Math.max(radius * resolution, MINIMUM_PIXEL_RADIUS);
    fillEllipse(mask, x + dx / 2, y + dy / 2, pixelRadius, pixelRadius);
  }

  for (let y = 0; y < view.height - 1; y++) {
    for (let x = 0; x < view.width - 1; x++) {
      if (materials[y * view.width + x] === Material.detail) mask.pixels[y * view.width + x] = 1;
      stampEdge(x, y, 1, 0);
      stampEdge(x, y, 0, 1);
    }
  }
  return mask;
}
