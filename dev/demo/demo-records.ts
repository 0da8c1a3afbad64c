import { BUILT_IN_TECHNIQUES } from '@/content/technique-catalog';
import { ADULT_BELTS, type Rank } from '@/domain/belt';
import { createRange } from '@/domain/collections';
import { addLocalDays, countDaysBetween, getWeekStart, type LocalDate } from '@/domain/local-date';
import type { Note } from '@/domain/records/note';
import type { Promotion } from '@/domain/records/profile';
import type { Partner, Round } from '@/domain/records/round';
import { createTechniqueTag, type Session, type TechniqueTag } from '@/domain/records/session';

import type { SeededRandom } from './seeded-random';

export type DemoContext = {
  profileId: string;
  today: LocalDate;
  random: SeededRandom;
  createId: () => string;
};

const FIRST_NAMES = [
  'Sam',
  'Marta',
  'Leo',
  'Priya',
  'Jonas',
  'Inês',
  'Tariq',
  'Yuki',
  'Noah',
  'Chloé',
  'Diego',
  'Amara',
  'Felix',
  'Hana',
  'Omar',
  'Tess',
  'Rafa',
  'Mei',
  'Ivan',
  'Zoe',
];
const NOTES = [
  {
    title: 'Elbow in before the shrimp',
    body: 'Frame on the hip first, then move. When I shrimp first they follow and I lose the inside knee.',
  },
  {
    title: 'Knee cut details',
    body: 'Win the underhook before the knee goes through. Head low, on the far side.',
  },
  {
    title: 'Closed guard posture',
    body: 'Break them down with the legs, not the arms. Climb the guard as soon as a hand touches the mat.',
  },
  {
    title: 'Back control',
    body: 'Hide the choking hand under the other. Follow their hips with the bottom hook.',
  },
  {
    title: 'Grip fighting',
    body: 'Two hands on one sleeve. Do not start passing while they hold the collar.',
  },
];
const NOTE_TAGS = ['guard', 'passing', 'escapes', 'seminar', 'competition'];
const ROUNDS_PER_SESSION = 6;
/** Days after Monday, in the order that a week is filled. */
const TRAINING_DAYS = [0, 2, 5, 3, 1, 4, 6];

const SUBMISSIONS = BUILT_IN_TECHNIQUES.filter(({ category }) => category === 'submission');

export function createDemoPartners(
  { random, createId }: DemoContext,
  partnerCount: number,
): Partner[] {
  return createRange(0, partnerCount - 1).map((index) => {
    const repetition = Math.floor(index / FIRST_NAMES.length);
    const initial = repetition === 0 ? '' : ` ${String.fromCharCode(65 + (repetition % 26))}.`;
    const name = `${FIRST_NAMES[index % FIRST_NAMES.length]}${initial}`;
    return {
      id: createId(),
      name,
      belt: random.pickItem(ADULT_BELTS),
      stripes: random.nextInteger(0, 4),
      scannedCode: null,
    };
  });
}

/** Returns `sessionCount` dates before today, newest first, with a light week now and then. */
function listSessionDates(
  { today, random }: DemoContext,
  sessionCount: number,
  sessionsPerWeek: number,
): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let weekIndex = 0; dates.length < sessionCount; weekIndex += 1) {
    const weekStart = addLocalDays(getWeekStart(today), -7 * weekIndex);
    const isLightWeek = weekIndex > 7 && random.nextBoolean(0.1);
    const weekCount = isLightWeek ? 1 : sessionsPerWeek + random.nextInteger(0, 1);
    const weekDates = createRange(0, weekCount - 1).map((index) =>
      addLocalDays(weekStart, TRAINING_DAYS[index % TRAINING_DAYS.length] ?? 0),
    );
    dates.push(
      ...weekDates
        .filter((date) => date < today)
        .sort()
        .reverse(),
    );
  }
  return dates.slice(0, sessionCount);
}

export function createDemoSessions(
  context: DemoContext,
  sessionCount: number,
  sessionsPerWeek: number,
): Session[] {
  const { profileId, random, createId } = context;
  return listSessionDates(context, sessionCount, sessionsPerWeek).map((date) => {
    const isOpenMat = random.nextBoolean(0.2);
    return {
      id: createId(),
      profileId,
      date,
      startMinute: isOpenMat ? 11 * 60 : 18 * 60 + 30,
      durationMin: isOpenMat ? random.pickItem([120, 135]) : random.pickItem([90, 75, 60]),
      kind: random.nextBoolean(0.6) ? 'gi' : 'nogi',
      format: isOpenMat ? 'openmat' : 'class',
      effort: random.nextInteger(2, 5),
      notes: random.nextBoolean(0.4) ? random.pickItem(NOTES).body : '',
      source: 'manual',
      clubClassId: null,
      heartRateAvg: null,
      heartRateMax: null,
      healthWorkoutId: null,
    };
  });
}

export function createDemoRounds(
  { random, createId }: DemoContext,
  session: Session,
  partners: readonly Partner[],
): Round[] {
  return createRange(0, ROUNDS_PER_SESSION - 1).map((order) => {
    const partner = random.pickItem(partners);
    return {
      id: createId(),
      sessionId: session.id,
      partnerId: partner.id,
      partnerBelt: partner.belt,
      tapsGiven: random.pickItem([0, 1, 2]),
      tapsReceived: random.pickItem([0, 1, 2]),
      order,
    };
  });
}

export function createDemoTags({ random }: DemoContext, session: Session): TechniqueTag[] {
  const drilledKey = random.pickItem(BUILT_IN_TECHNIQUES.slice(4, 50)).key;
  const submissionRoles = (['subLanded', 'subSuffered'] as const).filter(() =>
    random.nextBoolean(0.6),
  );
  return [
    createTechniqueTag(session.id, {
      techniqueKey: drilledKey,
      role: 'drilled',
      occurrenceCount: 1,
    }),
    ...submissionRoles.map((role) =>
      createTechniqueTag(session.id, {
        techniqueKey: random.pickItem(SUBMISSIONS.slice(0, 16)).key,
        role,
        occurrenceCount: random.pickItem([1, 2]),
      }),
    ),
  ];
}

export function createDemoNote(
  { profileId, random, createId }: DemoContext,
  date: LocalDate,
): Note {
  return {
    id: createId(),
    profileId,
    date,
    ...random.pickItem(NOTES),
    tags: [random.pickItem(NOTE_TAGS)],
    techniqueKey: random.nextBoolean(0.5)
      ? random.pickItem(BUILT_IN_TECHNIQUES.slice(8, 34)).key
      : null,
    photoKeys: [],
    isConflictedCopy: false,
  };
}

/** Spreads `ranks` evenly from `firstDate` to today. */
export function createDemoPromotions(
  { profileId, today, createId }: DemoContext,
  ranks: readonly Rank[],
  firstDate: LocalDate,
): Promotion[] {
  const daysPerRank = Math.floor(countDaysBetween(firstDate, today) / ranks.length);
  return ranks.map((rank, index) => ({
    id: createId(),
    profileId,
    ...rank,
    date: addLocalDays(firstDate, index * daysPerRank),
  }));
}
