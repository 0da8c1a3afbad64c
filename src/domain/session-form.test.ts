import { createSessionFormSchema, createSessionFormValues } from './session-form';

const VALUES = createSessionFormValues({
  id: 'session',
  profileId: 'alex',
  now: new Date(2027, 0, 10, 20).getTime(),
  template: null,
});

function isValid(changes, storedDate = null) {
  return createSessionFormSchema('2027-01-10', storedDate).safeParse({ ...VALUES, ...changes })
    .success;
}

it.each([
  [4, false],
  [5, true],
  [480, true],
  [485, false],
])('a session at 23:55 for %i minutes is valid: %s', (durationMin, expected) => {
  expect(isValid({ startMinute: 1435, durationMin })).toBe(expected);
});

it.each([
  ['2027-01-11', true],
  ['2027-01-12', false],
  ['2026-02-29', false],
])('on 2027-01-10 the date %s is valid: %s', (date, expected) => {
  expect(isValid({ date })).toBe(expected);
});

it('accepts an edit to a synced session dated two days ahead', () => {
  expect(isValid({ date: '2027-01-12', effort: 5 }, '2027-01-12')).toBe(true);
});

it('refuses a start that is not a multiple of 5 minutes', () => {
  expect(isValid({ startMinute: 1112 })).toBe(false);
});
