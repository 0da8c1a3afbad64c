import {
  collection,
  deleteDoc,
  doc,
  type DocumentData,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';

import {
  CLASS_CODE_ALPHABET,
  type ClubClass,
  MAX_CLASS_TECHNIQUE_COUNT,
  MAX_CLUB_NAME_LENGTH,
  MAX_INSTRUCTOR_NOTES_LENGTH,
} from '@/domain/club-class';

import { expectAllowed, expectDenied, setUpRulesEnvironment } from './rules-environment';

const { getClient, writeAsServer } = setUpRulesEnvironment();

const PUBLISHED_CODE = 'ABC234';
const UNUSED_CODE = 'XYZ789';

const MARIA_CLASS: Omit<ClubClass, 'id'> = {
  ownerUid: 'maria',
  clubName: 'Northside',
  startsAt: Date.UTC(2027, 0, 8, 18),
  timeZone: 'Europe/Berlin',
  durationMin: 60,
  kind: 'gi',
  format: 'class',
  instructorNotes: 'Knee slice',
  techniqueKeys: ['knee-slice'],
};

function writeClass(uid: string | null, code: string, data: DocumentData): Promise<void> {
  return setDoc(doc(getClient(uid), 'clubClasses', code), data);
}

function listClasses(uid: string | null, ownerUid: string): Promise<unknown> {
  const classes = collection(getClient(uid), 'clubClasses');
  return getDocs(query(classes, where('ownerUid', '==', ownerUid)));
}

beforeEach(async () => {
  await writeAsServer('roles/maria', { isInstructor: true });
  await writeAsServer('roles/leo', { isInstructor: true });
  await writeAsServer(`clubClasses/${PUBLISHED_CODE}`, MARIA_CLASS);
});

describe('a signed-out user', () => {
  it('gets one class', () =>
    expectAllowed(getDoc(doc(getClient(null), 'clubClasses', PUBLISHED_CODE))));

  it('cannot list classes', () => expectDenied(listClasses(null, 'maria')));

  it('cannot publish', () => expectDenied(writeClass(null, UNUSED_CODE, MARIA_CLASS)));
});

describe('a user without the role', () => {
  it('cannot publish', () =>
    expectDenied(writeClass('alex', UNUSED_CODE, { ...MARIA_CLASS, ownerUid: 'alex' })));

  it('cannot list classes', () => expectDenied(listClasses('alex', 'alex')));

  it('cannot edit a class published before the role was revoked', async () => {
    await writeAsServer('roles/maria', { isInstructor: false });
    await expectDenied(writeClass('maria', PUBLISHED_CODE, MARIA_CLASS));
  });
});

describe('an instructor', () => {
  it('publishes under codes from the whole alphabet', async () => {
    for (const character of CLASS_CODE_ALPHABET) {
      await expectAllowed(writeClass('maria', character.repeat(6), MARIA_CLASS));
    }
  });

  it('publishes a class at the limits of its schema', () =>
    expectAllowed(
      writeClass('maria', UNUSED_CODE, {
        ...MARIA_CLASS,
        clubName: 'é'.repeat(MAX_CLUB_NAME_LENGTH),
        instructorNotes: '柔'.repeat(MAX_INSTRUCTOR_NOTES_LENGTH),
        techniqueKeys: Array(MAX_CLASS_TECHNIQUE_COUNT).fill('armbar'),
      }),
    ));

  it.each(['ABC23', 'ABC2345', 'abc234', 'ABC230', 'ABC23O', 'ABC231', 'ABC23I', 'ABC23L'])(
    'cannot publish under the code %s',
    (code) => expectDenied(writeClass('maria', code, MARIA_CLASS)),
  );

  it.each([
    ['another owner', { ownerUid: 'leo' }],
    ['an empty club name', { clubName: '' }],
    ['overlong notes', { instructorNotes: 'a'.repeat(MAX_INSTRUCTOR_NOTES_LENGTH + 1) }],
    ['485 minutes', { durationMin: 485 }],
    ['an unknown kind', { kind: 'judo' }],
    ['an unknown field', { price: 10 }],
  ])('cannot publish a class with %s', (_name, overrides) =>
    expectDenied(writeClass('maria', UNUSED_CODE, { ...MARIA_CLASS, ...overrides })),
  );

  it('lists their own classes', () => expectAllowed(listClasses('maria', 'maria')));

  it('cannot list all classes', () =>
    expectDenied(getDocs(collection(getClient('maria'), 'clubClasses'))));

  it('edits their own class', () =>
    expectAllowed(writeClass('maria', PUBLISHED_CODE, { ...MARIA_CLASS, durationMin: 90 })));

  it('cannot change the owner of their class', () =>
    expectDenied(writeClass('maria', PUBLISHED_CODE, { ...MARIA_CLASS, ownerUid: 'leo' })));

  it('empties their own class', () => expectAllowed(writeClass('maria', PUBLISHED_CODE, {})));

  it('cannot hard-delete their own class', () =>
    expectDenied(deleteDoc(doc(getClient('maria'), 'clubClasses', PUBLISHED_CODE))));

  it('cannot reuse the code of a deleted class', async () => {
    await writeAsServer(`clubClasses/${PUBLISHED_CODE}`, {});
    await expectDenied(writeClass('maria', PUBLISHED_CODE, MARIA_CLASS));
  });
});

describe('another instructor', () => {
  it('cannot list the classes', () => expectDenied(listClasses('leo', 'maria')));

  it('cannot edit the class', () =>
    expectDenied(writeClass('leo', PUBLISHED_CODE, { ...MARIA_CLASS, durationMin: 90 })));

  it('cannot take over the class', () =>
    expectDenied(writeClass('leo', PUBLISHED_CODE, { ...MARIA_CLASS, ownerUid: 'leo' })));

  it('cannot empty the class', () => expectDenied(writeClass('leo', PUBLISHED_CODE, {})));
});
