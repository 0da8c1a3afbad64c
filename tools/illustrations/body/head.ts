import { Material, type BodyPart, type MaterialId } from './body-part';
import {
  bindToFrame,
  createCapsuleField,
  createUnion,
  measureEllipsoid,
  smoothMax,
  smoothMin,
} from './distance-field';
import { toLocalPoint, toWorldPoint } from '../math/frame';
import type { Vector3 } from '../math/vector';
import type { Skeleton } from '../solver/skeleton';

const measureJaw = createCapsuleField([0, -2, 2.2], [0, -7.8, 5.6], 6.4, 3.2);
const measureNose = createCapsuleField([0, 0.3, 8.8], [0, -2.7, 10], 0.7, 1.15);

/** The hairline from forehead over temple, sideburn and ear to the nape, in head coordinates. */
function getHairlineHeight(z: number): number {
  if (z > 5) return 6;
  if (z > 3.2) return 6 - (5 - z) * 3.4;
  if (z > 1.2) return -0.8;
  if (z > -2.6) return 1.9;
  return Math.max(-6, 1.9 + (z + 2.6) * 2.6);
}

function measureHead(x: number, y: number, z: number): number {
  const skull = measureEllipsoid(x, y - 2, z + 0.3, 8, 9.2, 9.7);
  const face = smoothMin(smoothMin(skull, measureJaw(x, y, z), 2.5), measureNose(x, y, z), 0.9);
  const ears = measureEllipsoid(Math.abs(x) - 8, y + 1, z + 0.6, 1.3, 2.7, 1.8);
  const hairShell = smoothMin(
    measureEllipsoid(x, y - 2.5, z + 0.4, 8.5, 9.7, 10.3),
    measureEllipsoid(x, y - 8, z - 3.5, 6.3, 4.2, 6.6),
    2,
  );
  const hair = smoothMax(hairShell, (getHairlineHeight(z) - y) * 0.5, 0.4);
  return Math.min(smoothMin(face, ears, 0.4), hair);
}

function getHeadMaterial([x, y, z]: Vector3): MaterialId {
  if (getHairlineHeight(z) - y < 0.1) return Material.hair;
  const lateral = Math.abs(x);
  const isBrow =
    Math.abs(y - 2.2 - (lateral - 3.5) * 0.14) < 0.34 && lateral > 1.8 && lateral < 5.2;
  const isEye = ((lateral - 3.4) / 0.7) ** 2 + ((y - 0.3) / 0.62) ** 2 < 1;
  return z > 5 && (isBrow || isEye) ? Material.detail : Material.skin;
}

export function buildHeadPart({ role, frames: { head, neck } }: Skeleton): BodyPart {
  const neckField = createCapsuleField(
    toWorldPoint(neck, 0, -1, 0.6),
    toWorldPoint(head, 0, -4, -1.6),
    5.3,
    5.1,
  );
  return {
    role,
    name: 'head',
    bounds: { points: [head.origin, neck.origin], padding: 15 },
    field: createUnion([bindToFrame(head, measureHead), neckField], 0.6),
    getMaterial: (point) => getHeadMaterial(toLocalPoint(head, point)),
    torsoSeam: { center: neck.origin, radius: Infinity },
  };
}
