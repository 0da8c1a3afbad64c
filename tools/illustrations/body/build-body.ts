import type { BodyPart } from './body-part';
import { buildHeadPart } from './head';
import { buildFootPart, buildHandPart, buildLimbPart } from './limbs';
import { buildBeltPart, buildTorsoPart } from './torso';
import { ARM_NAMES, LEG_NAMES, LIMB_NAMES } from '../pose/pose';
import type { Skeleton } from '../solver/skeleton';

/** Cheap parts come first, so that they occlude rays before the costly ones are marched. */
export function buildBodyParts(skeletons: readonly Skeleton[]): BodyPart[] {
  return [
    ...skeletons.flatMap((skeleton) => LIMB_NAMES.map((name) => buildLimbPart(skeleton, name))),
    ...skeletons.flatMap((skeleton) => [buildHeadPart(skeleton), buildTorsoPart(skeleton)]),
    ...skeletons.flatMap((skeleton) => [
      buildBeltPart(skeleton),
      ...ARM_NAMES.map((name) => buildHandPart(skeleton, name)),
      ...LEG_NAMES.map((name) => buildFootPart(skeleton, name)),
    ]),
  ];
}
