import type { DistanceField } from './distance-field';
import type { Vector3 } from '../math/vector';
import type { LimbName, Role } from '../pose/pose';

/** Surface regions. The border between two regions of one part is outlined. */
export const Material = {
  none: 0,
  jacket: 1,
  lapel: 2,
  lapelEdge: 3,
  trousers: 4,
  belt: 5,
  skin: 6,
  hair: 7,
  /** Eyes, brows and finger lines, painted in the outline colour. */
  detail: 8,
} as const;
export type MaterialId = (typeof Material)[keyof typeof Material];

export type BodyPart = {
  role: Role;
  name: 'torso' | 'belt' | 'head' | 'hand' | 'foot' | LimbName;
  /** The part lies within `padding` centimetres of the bounding box of `points`. */
  bounds: { points: Vector3[]; padding: number };
  field: DistanceField;
  /** Added to `field` for shading normals only. */
  foldField?: DistanceField;
  getMaterial: (point: Vector3) => MaterialId;
  /** The sphere in which the border with the torso has no outline. */
  torsoSeam?: { center: Vector3; radius: number };
};
