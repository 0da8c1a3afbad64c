import { calculatePartnerTrend } from './partner-trend';

const TODAY = '2027-01-10';
const DAYS = [
  { date: '2020-05-01', roundCount: 1, tapsGiven: 0, tapsReceived: 5 },
  { date: '2026-10-10', roundCount: 1, tapsGiven: 0, tapsReceived: 2 },
  { date: '2027-01-03', roundCount: 1, tapsGiven: 1, tapsReceived: 0 },
  { date: '2027-01-04', roundCount: 2, tapsGiven: 3, tapsReceived: 1 },
];

it('groups three months by ISO week', () => {
  expect(calculatePartnerTrend(DAYS, '3 months', TODAY).points).toEqual([
    { startDate: '2026-12-28', netTaps: 1 },
    { startDate: '2027-01-04', netTaps: 2 },
  ]);
});

it('groups a year by month', () => {
  expect(calculatePartnerTrend(DAYS, '1 year', TODAY).points).toEqual([
    { startDate: '2026-10-01', netTaps: -2 },
    { startDate: '2027-01-01', netTaps: 3 },
  ]);
});

it('groups a history of over three years by year', () => {
  const { period, points } = calculatePartnerTrend(DAYS, 'All', TODAY);
  expect([period, points.map(({ netTaps }) => netTaps)]).toEqual(['year', [-5, -2, 3]]);
});
