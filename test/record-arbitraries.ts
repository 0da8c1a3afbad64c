import fc from 'fast-check';

import { addLocalDays } from '@/domain/local-date';
import { SESSION_FORMATS, SESSION_KINDS, SESSION_SOURCES } from '@/domain/records/session';

const CSV_SYNTAX = [
  '=',
  '+',
  '-',
  '@',
  "'",
  '"',
  ',',
  ';',
  '\t',
  '\r',
  '\n',
  '\r\n',
  ' ',
  '\\',
  'n/a',
  '\uFEFF',
];

export const textArbitrary = fc.string({
  unit: fc.oneof(fc.constantFrom(...CSV_SYNTAX), fc.string({ unit: 'grapheme', maxLength: 3 })),
});

const heartRateArbitrary = fc.option(fc.integer({ min: 1, max: 250 }));

/** A session less its `profileId`, dated from 2023 to the end of 2026. */
export const sessionArbitrary = fc.record(
  {
    id: fc.uuid(),
    date: fc.nat(1460).map((dayCount) => addLocalDays('2023-01-01', dayCount)),
    startMinute: fc.nat(287).map((step) => step * 5),
    durationMin: fc.integer({ min: 5, max: 480 }),
    kind: fc.constantFrom(...SESSION_KINDS),
    format: fc.constantFrom(...SESSION_FORMATS),
    effort: fc.integer({ min: 1, max: 5 }),
    notes: textArbitrary,
    source: fc.constantFrom(...SESSION_SOURCES),
    clubClassId: fc.option(fc.stringMatching(/^[A-Z2-9]{6}$/)),
    heartRateAvg: heartRateArbitrary,
    heartRateMax: heartRateArbitrary,
    healthWorkoutId: fc.option(fc.uuid()),
  },
  { noNullPrototype: true },
);

export const sessionsArbitrary = fc.uniqueArray(sessionArbitrary, {
  minLength: 1,
  selector: ({ id }) => id,
});
