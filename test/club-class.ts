import type { ClubClass } from '@/domain/club-class';

/** A 90-minute no-gi class at 18:30 on Sunday 10 January 2027, the date of `TEST_NOW`. */
export function createClubClass(overrides: Partial<ClubClass> = {}): ClubClass {
  return {
    id: 'K7M2QX',
    ownerUid: 'maria',
    clubName: 'Northside Jiu-Jitsu',
    startsAt: Date.parse('2027-01-10T18:30:00Z'),
    timeZone: 'Europe/London',
    durationMin: 90,
    kind: 'nogi',
    format: 'class',
    instructorNotes: 'Keep the elbow tight.',
    techniqueKeys: ['armbar', 'kimura'],
    ...overrides,
  };
}
