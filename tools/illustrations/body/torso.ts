import { Material, type BodyPart, type MaterialId } from './body-part';
import {
  bindToFrame,
  boundField,
  createCapsuleField,
  createUnion,
  measureRoundedBox,
  type DistanceField,
} from './distance-field';
import { createFrame, toLocalPoint, toWorldPoint, type Frame } from '../math/frame';
import { add, clamp, getDirection, lerp, type Vector3 } from '../math/vector';
import { ARM_NAMES } from '../pose/pose';
import type { Skeleton, TorsoFrames } from '../solver/skeleton';

const WAIST_HEIGHT = 20;
const CHEST_HEIGHT = 36;
const LAPEL_WIDTH = 4.4;
/** In chest coordinates. */
const COLLAR_POINTS: readonly Vector3[] = [
  [-5.6, 7.5, 8.2],
  [-7.2, 12.5, 4.2],
  [-7, 15.2, -0.5],
  [-4.6, 16.4, -5.2],
  [0, 16.8, -6.8],
  [4.6, 16.4, -5.2],
  [7, 15.2, -0.5],
  [7.2, 12.5, 4.2],
  [5.6, 7.5, 8.2],
];

export function isBelowJacketHem(pelvis: Frame, point: Vector3): boolean {
  const [, y, z] = toLocalPoint(pelvis, point);
  return Math.hypot(y - 12, z * 1.1) > 21;
}

function createTrunkField({ pelvis, waist, chest }: TorsoFrames): DistanceField {
  return createUnion(
    [
      bindToFrame(pelvis, (x, y, z) => measureRoundedBox(x, y - 2.5, z + 0.8, 16, 11.5, 10.5, 10)),
      bindToFrame(waist, (x, y, z) => measureRoundedBox(x, y, z, 14.2, 12, 9.8, 9.3)),
      bindToFrame(chest, (x, y, z) =>
        measureRoundedBox(x, y + 0.5, z, 16.3 + y * 0.08, 13, 10.8 - Math.max(y, 0) * 0.12, 9.3),
      ),
    ],
    4,
  );
}

function createCollarField(chest: Frame): DistanceField {
  const points = COLLAR_POINTS.map((point) => toWorldPoint(chest, ...point));
  const segments = points
    .slice(1)
    .map((end, index) => createCapsuleField(points[index]!, end, 1.9));
  return boundField(createUnion(segments, 0.1), toWorldPoint(chest, 0, 12, 1), 12.5);
}

/** Maps a surface point to its coordinates on a straight spine, where the lapels are painted. */
function toRestPoint({ pelvis, waist, chest }: TorsoFrames, point: Vector3): Vector3 {
  const fromWaist = add(toLocalPoint(waist, point), [0, WAIST_HEIGHT, 0]);
  const heightAboveWaist = fromWaist[1] - WAIST_HEIGHT;
  if (heightAboveWaist <= 0) {
    return lerp(fromWaist, toLocalPoint(pelvis, point), clamp(-heightAboveWaist / 10, 0, 1));
  }
  const fromChest = add(toLocalPoint(chest, point), [0, CHEST_HEIGHT, 0]);
  return lerp(fromWaist, fromChest, clamp(heightAboveWaist / 12, 0, 1));
}

function getTorsoMaterial(frames: TorsoFrames, collar: DistanceField, point: Vector3): MaterialId {
  const [x, y, z] = toRestPoint(frames, point);
  if (y < 10 && isBelowJacketHem(frames.pelvis, point)) return Material.trousers;
  if (y > 43 && collar(...point) < 0.55) return Material.lapel;
  if (y > 45) return Math.abs(x) < 6.2 && z > -2 ? Material.skin : Material.jacket;
  if (z <= 0 || y <= 11) return Material.jacket;

  // The left lapel crosses over the right one.
  const openingHalfWidth = (y - 35) * 0.42;
  const leftLapelOffset = -x - openingHalfWidth;
  const rightLapelOffset = x - openingHalfWidth;
  if (leftLapelOffset < 0 && rightLapelOffset < 0) return Material.skin;
  const isOnRightLapel = rightLapelOffset > 0 && rightLapelOffset < LAPEL_WIDTH;
  if (leftLapelOffset < 0) return isOnRightLapel ? Material.lapel : Material.jacket;
  if (leftLapelOffset < 0.4 && isOnRightLapel) return Material.lapelEdge;
  return leftLapelOffset < LAPEL_WIDTH ? Material.lapel : Material.jacket;
}

export function buildTorsoPart({ role, frames, limbs }: Skeleton): BodyPart {
  const { pelvis, waist, chest } = frames;
  const shoulders = ARM_NAMES.map((name) =>
    createCapsuleField(
      toWorldPoint(chest, limbs[name].side * 5, 11.5, -2.5),
      limbs[name].root,
      5,
      6.5,
    ),
  );
  const upperBack = createCapsuleField(
    toWorldPoint(chest, 0, 6, -3.5),
    toWorldPoint(chest, 0, 12.5, -3),
    6,
    4.8,
  );
  const jacket = createUnion([createTrunkField(frames), createUnion(shoulders, 1), upperBack], 3);
  const collar = createCollarField(chest);
  return {
    role,
    name: 'torso',
    bounds: { points: [pelvis.origin, waist.origin, chest.origin], padding: 28 },
    field: createUnion([jacket, collar], 0.8),
    getMaterial: (point) => getTorsoMaterial(frames, collar, point),
  };
}

export function buildBeltPart({ role, frames }: Skeleton): BodyPart {
  const { pelvis, waist } = frames;
  const frame = createFrame(
    toWorldPoint(pelvis, 0, 12, 0),
    add(pelvis.up, waist.up),
    add(pelvis.front, waist.front),
  );
  const trunk = createTrunkField(frames);
  const slab = bindToFrame(frame, (_x, y) => Math.abs(y) - 2.3);
  const band: DistanceField = (x, y, z) => Math.max(trunk(x, y, z) - 0.7, slab(x, y, z));
  const knot = toWorldPoint(frame, 0, 0, 11.6);
  const tails = [-1, 1].map((side) => {
    const tip = add(toWorldPoint(frame, side * 8, -11, 12.5), [0, -2, 0]);
    const tailFrame = createFrame(lerp(knot, tip, 0.5), getDirection(knot, tip), frame.front);
    return bindToFrame(tailFrame, (x, y, z) => measureRoundedBox(x, y, z, 1.9, 7.5, 0.8, 0.6));
  });
  return {
    role,
    name: 'belt',
    bounds: { points: [frame.origin], padding: 24 },
    field: createUnion([band, createCapsuleField(knot, knot, 2.7), ...tails], 0.3),
    getMaterial: () => Material.belt,
  };
}
