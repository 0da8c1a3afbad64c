import { createMask, type Mask } from './mask';
import { PALETTE, type Paint } from './palette';
import type { SurfaceBuffer } from './shading';
import { traceLayer, type Layer } from './tracing';
import { Material, type MaterialId } from '../body/body-part';
import type { Role } from '../pose/pose';

/** In paint order. Skin extends under the hair, because no outline hides a gap between them. */
const FILLS: readonly { paint: Paint; materials: MaterialId[]; tolerance: number }[] = [
  {
    paint: 'gi',
    materials: [Material.jacket, Material.lapel, Material.lapelEdge, Material.trousers],
    tolerance: 2,
  },
  { paint: 'skin', materials: [Material.skin, Material.detail, Material.hair], tolerance: 1.6 },
  { paint: 'hair', materials: [Material.hair], tolerance: 1.2 },
  { paint: 'belt', materials: [Material.belt], tolerance: 2 },
];
const SHADE_OPTIONS = { blurRadius: 3, tolerance: 2, minimumArea: 320 };

function selectPixels(
  surfaces: SurfaceBuffer,
  role: Role,
  selectedMaterials: readonly number[],
): { all: Mask; shaded: Mask } {
  const { view, parts, partIndices, materials, litPixels } = surfaces;
  const all = createMask(view);
  const shaded = createMask(view);
  for (let index = 0; index < materials.length; index++) {
    const material = materials[index]!;
    if (material === Material.none || parts[partIndices[index]!]!.role !== role) continue;
    if (!selectedMaterials.includes(material)) continue;
    all.pixels[index] = 1;
    shaded.pixels[index] = 1 - litPixels[index]!;
  }
  return { all, shaded };
}

/** Traces the lit and shaded tone of every paint of one figure. */
export function traceFills(surfaces: SurfaceBuffer, role: Role, resolution: number): Layer[] {
  return FILLS.flatMap(({ paint, materials, tolerance }) => {
    const { lit, shaded } = PALETTE[role][paint];
    const masks = selectPixels(surfaces, role, materials);
    const layers = [
      traceLayer(
        masks.all,
        resolution,
        { fill: lit },
        { blurRadius: 1, tolerance, minimumArea: 30 },
      ),
    ];
    if (shaded) layers.push(traceLayer(masks.shaded, resolution, { fill: shaded }, SHADE_OPTIONS));
    return layers;
  });
}
