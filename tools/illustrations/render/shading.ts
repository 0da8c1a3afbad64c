import { NO_PART, renderDepthBuffer, type DepthBuffer } from './depth-buffer';
import { createBasis, fitView, projectPoint, unprojectPixel, type Sphere } from './view';
import { Material, type BodyPart, type MaterialId } from '../body/body-part';
import { add, dot, normalize, scale, type Vector3 } from '../math/vector';

export type SurfaceBuffer = DepthBuffer & {
  parts: readonly BodyPart[];
  materials: Uint8Array;
  /** 1 where a body is lit, 0 in shade and in the background. */
  litPixels: Uint8Array;
};

const NORMAL_STEP = 0.1;
const SHADOW_MAP_RELATIVE_SIZE = 0.35;
const SHADOW_BIAS = 1.5;

export function isSkin(material: number): boolean {
  return material === Material.skin || material === Material.detail;
}

function measureSurface(part: BodyPart, x: number, y: number, z: number): number {
  return part.field(x, y, z) + (part.foldField ? part.foldField(x, y, z) : 0);
}

function computeNormal(part: BodyPart, point: Vector3): Vector3 {
  const [x, y, z] = point;
  const distance = measureSurface(part, x, y, z);
  return normalize([
    measureSurface(part, x + NORMAL_STEP, y, z) - distance,
    measureSurface(part, x, y + NORMAL_STEP, z) - distance,
    measureSurface(part, x, y, z + NORMAL_STEP) - distance,
  ]);
}

/** Skin receives no cast shadow and little shade, because either turns a face into a blot. */
function isLit(
  material: MaterialId,
  point: Vector3,
  normal: Vector3,
  shadowMap: DepthBuffer,
): boolean {
  const { view, depths } = shadowMap;
  const illumination = dot(normal, view.toViewer);
  if (isSkin(material)) return illumination >= 0.2;
  if (illumination < (material === Material.hair ? 0.6 : 0.45)) return false;
  const projected = projectPoint(view, add(point, normal, 0.8));
  const occluderDepth = depths[Math.round(projected[1]) * view.width + Math.round(projected[0])];
  return occluderDepth === undefined || occluderDepth <= projected[2] + SHADOW_BIAS;
}

/** Assigns each pixel a material and one of two tones, lit from the upper left of the camera. */
export function shadeSurfaces(
  buffer: DepthBuffer,
  parts: readonly BodyPart[],
  bodySpheres: readonly Sphere[],
): SurfaceBuffer {
  const { view, depths, partIndices } = buffer;
  const toLight = add(add(scale(view.toViewer, 0.72), view.up, 0.66), view.right, -0.3);
  const size = Math.round(view.width * SHADOW_MAP_RELATIVE_SIZE);
  const lightView = fitView(createBasis(toLight), bodySpheres, {
    width: size,
    height: size,
    coverage: 0.95,
  });
  const shadowMap = renderDepthBuffer(parts, lightView);

  const materials = new Uint8Array(depths.length);
  const litPixels = new Uint8Array(depths.length);
  for (let index = 0; index < depths.length; index++) {
    if (partIndices[index] === NO_PART) continue;
    const part = parts[partIndices[index]!]!;
    const point = unprojectPixel(
      view,
      index % view.width,
      Math.floor(index / view.width),
      depths[index]!,
    );
    const material = part.getMaterial(point);
    materials[index] = material;
    litPixels[index] = isLit(material, point, computeNormal(part, point), shadowMap) ? 1 : 0;
  }
  return { ...buffer, parts, materials, litPixels };
}
