import { getHeatmapBand, getHeatmapRange, listHeatmapWeekStarts } from './heatmap';

it('covers 2026-01-12 to 2027-01-10 on 2027-01-10', () => {
  expect(getHeatmapRange('2027-01-10')).toEqual({ startDate: '2026-01-12', endDate: '2027-01-10' });
});

it('ends with the current week on a Monday', () => {
  const weekStarts = listHeatmapWeekStarts('2027-01-11');
  expect([weekStarts.length, weekStarts[0], weekStarts[51]]).toEqual([
    52,
    '2026-01-19',
    '2027-01-11',
  ]);
});

it.each([
  [0, 0],
  [60, 1],
  [61, 2],
  [120, 2],
  [121, 3],
])('puts %i minutes in band %i', (minutes, expectedBand) => {
  expect(getHeatmapBand(minutes)).toBe(expectedBand);
});
