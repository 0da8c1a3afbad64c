import { createClubClass } from '@test/club-class';

import {
  applyClass,
  createCheckInLink,
  getClassSchedule,
  isOpenForCheckIn,
  parseClassCode,
} from './check-in';
import { createClassFormValues, toClassDetails, toClassFormValues } from './class-form';
import { MAX_SESSION_NOTES_LENGTH } from './records/session';
import { createSessionFormValues } from './session-form';

describe('parseClassCode', () => {
  it.each(['K7M2QX', 'k7m2qx', ' K7M 2QX ', 'k7m-2qx', createCheckInLink('K7M2QX')])(
    'reads %p',
    (text) => expect(parseClassCode(text)).toBe('K7M2QX'),
  );

  it.each([
    '',
    'K7M2Q',
    'K7M2QXA',
    ...['0', 'O', '1', 'I', 'L'].map((character) => `K7M2Q${character}`),
    'https://example.com/K7M2QX',
    '{"v":1,"n":"Sam","b":"blue","s":2}',
  ])('refuses %p', (text) => expect(parseClassCode(text)).toBeNull());
});

describe('getClassSchedule', () => {
  it.each([
    ['America/Los_Angeles', '2026-06-08T02:30:00Z', '2026-06-07', 19 * 60 + 30],
    ['Asia/Singapore', '2026-06-07T16:00:00Z', '2026-06-08', 0],
    ['Europe/Berlin', '2026-03-29T08:04:00Z', '2026-03-29', 10 * 60],
  ])('uses the clock of a club in %s', (timeZone, instant, date, startMinute) => {
    const clubClass = createClubClass({ timeZone, startsAt: Date.parse(instant) });
    expect(getClassSchedule(clubClass)).toMatchObject({ date, startMinute });
  });

  it('uses the device’s clock for an unknown time zone', () => {
    const startsAt = new Date(2027, 0, 10, 7, 15).getTime();
    expect(getClassSchedule(createClubClass({ timeZone: 'Nowhere', startsAt }))).toMatchObject({
      date: '2027-01-10',
      startMinute: 7 * 60 + 15,
    });
  });
});

it.each([
  ['2027-03-01', true],
  ['2027-01-09', true],
  ['2027-01-08', false],
])('on %s, check-in to a class on 2027-01-10 is open: %p', (today, expected) => {
  expect(isOpenForCheckIn(createClubClass(), today)).toBe(expected);
});

describe('applyClass', () => {
  const clubClass = createClubClass();
  const placeholder = createSessionFormValues({ id: 's', profileId: 'p', now: 0, template: null });

  it('fills only the fields that the user has not edited', () => {
    const values = applyClass({ ...placeholder, durationMin: 45 }, clubClass, placeholder);
    expect(values).toMatchObject({ durationMin: 45, startMinute: 18 * 60 + 30, kind: 'nogi' });
  });

  it('adds the instructor’s notes after the user’s', () => {
    const values = applyClass({ ...placeholder, notes: 'Sore knee' }, clubClass, placeholder);
    expect(values.notes).toBe('Sore knee\n\nKeep the elbow tight.');
  });

  it('changes nothing the second time', () => {
    const values = applyClass(placeholder, clubClass, placeholder);
    expect(applyClass(values, clubClass, placeholder)).toEqual(values);
  });

  it('keeps the user’s notes whole at the length limit', () => {
    const notes = 'a'.repeat(MAX_SESSION_NOTES_LENGTH);
    expect(applyClass({ ...placeholder, notes }, clubClass, placeholder).notes).toBe(notes);
  });
});

describe('the class form', () => {
  it.each(['2027-01-10', '2027-03-14', '2027-03-28'])('round-trips a class on %s', (date) => {
    const values = { ...toClassFormValues(createClubClass()), date };
    expect(toClassFormValues(createClubClass(toClassDetails(values)))).toEqual(values);
  });

  it('starts from the last class on that weekday, without its content', () => {
    const monday = createClubClass({ startsAt: Date.parse('2027-01-11T07:00:00Z') });
    expect(createClassFormValues([monday, createClubClass()], '2027-01-17')).toMatchObject({
      clubName: 'Northside Jiu-Jitsu',
      date: '2027-01-17',
      startMinute: 18 * 60 + 30,
      instructorNotes: '',
      techniqueKeys: [],
    });
  });
});
