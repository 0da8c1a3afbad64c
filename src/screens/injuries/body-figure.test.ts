import { BODY_REGIONS, type BodyRegion } from '@/domain/records/injury';

import { BODY_VIEWS, type BodyView, FIGURE_WIDTH, listRegionTargets } from './body-figure';

function getTargetX(view: BodyView, region: BodyRegion) {
  return listRegionTargets(view).find((target) => target.region === region)?.x;
}

it('has a target for every region', () => {
  const regions = BODY_VIEWS.flatMap(listRegionTargets).map(({ region }) => region);
  expect(new Set(regions)).toEqual(new Set(BODY_REGIONS));
});

it('puts the person’s left on the viewer’s right in the front view', () => {
  expect(getTargetX('front', 'left-hand')).toBeGreaterThan(FIGURE_WIDTH / 2);
});

it('puts the person’s left on the viewer’s left in the back view', () => {
  expect(getTargetX('back', 'left-hand')).toBeLessThan(FIGURE_WIDTH / 2);
});
