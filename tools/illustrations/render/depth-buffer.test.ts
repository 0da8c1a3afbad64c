import { NO_PART, renderDepthBuffer } from './depth-buffer';
import { createBasis, fitView } from './view';
import { Material, type BodyPart } from '../body/body-part';
import { createCapsuleField } from '../body/distance-field';
import { ZERO, type Vector3 } from '../math/vector';

const SIZE = 100;
const CENTER_INDEX = (SIZE / 2) * SIZE + SIZE / 2;
/** One pixel per centimetre, looking from +z at the origin. */
const view = fitView(createBasis([0, 0, 1]), [{ center: ZERO, radius: SIZE / 2 }], {
  width: SIZE,
  height: SIZE,
  coverage: 1,
});

function createSphere(center: Vector3, radius: number): BodyPart {
  return {
    role: 'performer',
    name: 'head',
    bounds: { points: [center], padding: radius + 1 },
    field: createCapsuleField(center, center, radius),
    getMaterial: () => Material.skin,
  };
}

describe('renderDepthBuffer', () => {
  it('covers the whole silhouette despite tile culling', () => {
    const { partIndices } = renderDepthBuffer([createSphere(ZERO, 30)], view);
    const coveredCount = partIndices.filter((index) => index !== NO_PART).length;
    expect(coveredCount / (Math.PI * 30 ** 2)).toBeCloseTo(1, 1);
  });

  it('stores the depth of the surface', () => {
    expect(renderDepthBuffer([createSphere(ZERO, 30)], view).depths[CENTER_INDEX]).toBeCloseTo(
      30,
      1,
    );
  });

  it('keeps a near part in front of a far part that is drawn later', () => {
    const parts = [createSphere([0, 0, 40], 5), createSphere(ZERO, 30)];
    expect(renderDepthBuffer(parts, view).partIndices[CENTER_INDEX]).toBe(0);
  });
});
