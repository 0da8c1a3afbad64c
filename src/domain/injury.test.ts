import {
  addCheckIn,
  createInjuryFormSchema,
  formatHealingStatus,
  getCurrentSeverity,
  getExpectedHealDate,
  getLatestStartDate,
  listSeverityHistory,
  markHealed,
} from './injury';
import type { Injury } from './records/injury';

const INJURY: Injury = {
  id: 'knee',
  profileId: 'alex',
  region: 'left-knee',
  severity: 4,
  startDate: '2026-12-25',
  healDays: 14,
  status: 'active',
  healedDate: null,
  checkIns: [],
};

it('expects healing at startDate plus healDays', () => {
  expect(getExpectedHealDate(INJURY)).toBe('2027-01-08');
});

it.each([
  ['2026-12-25', '14 days left'],
  ['2027-01-07', '1 day left'],
  ['2027-01-08', '0 days left'],
  ['2027-01-10', '2 days overdue'],
])('on %s an active injury has %s', (today, expected) => {
  expect(formatHealingStatus(INJURY, today)).toBe(expected);
});

it('counts the actual days of a healed injury', () => {
  expect(formatHealingStatus(markHealed(INJURY, '2027-01-04'), '2027-06-01')).toBe(
    '10 days injured',
  );
});

it('never heals an injury before its startDate', () => {
  expect(markHealed(INJURY, '2026-12-24').healedDate).toBe('2026-12-25');
});

describe('check-ins', () => {
  const checkedIn = addCheckIn(INJURY, { date: '2026-12-28', severity: 3 });

  it('replaces the check-in of the same date', () => {
    const checkIn = { date: '2026-12-28', severity: 2 };
    expect(addCheckIn(checkedIn, checkIn).checkIns).toEqual([checkIn]);
  });

  it('takes the current severity from the latest date', () => {
    expect(getCurrentSeverity(addCheckIn(checkedIn, { date: '2026-12-27', severity: 5 }))).toBe(3);
  });

  it('starts the history with the first severity', () => {
    expect(listSeverityHistory(checkedIn).map(({ severity }) => severity)).toEqual([4, 3]);
  });

  it('has one history value for a check-in on startDate', () => {
    const checkIn = { date: INJURY.startDate, severity: 5 };
    expect(listSeverityHistory(addCheckIn(INJURY, checkIn))).toEqual([checkIn]);
  });

  it('refuses a startDate after the first check-in', () => {
    const schema = createInjuryFormSchema(getLatestStartDate(checkedIn, '2027-01-10'));
    const { error } = schema.safeParse({ ...checkedIn, startDate: '2026-12-29' });
    expect(error?.issues[0]?.message).toBe('Pick 28 Dec 2026 or earlier.');
  });
});
