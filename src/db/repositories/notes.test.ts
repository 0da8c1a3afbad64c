import { createRange } from '@/domain/collections';
import { createNote } from '@/domain/note-content';
import type { Note } from '@/domain/records/note';
import { createTestDatabase } from '@test/test-database';

import type { Database } from '../database';
import { saveRecords } from '../records';
import { getNotePage, listNoteTags, type NoteFilter } from './notes';

let database: Database;

function addNotes(overrides: readonly (Partial<Note> & { id: string })[]): Promise<void> {
  const notes = overrides.map((fields) => ({
    ...createNote({ id: fields.id, profileId: 'alex', date: '2027-01-10', techniqueKey: null }),
    ...fields,
  }));
  return database.write((transaction) => saveRecords(transaction, 'notes', notes));
}

beforeEach(async () => {
  ({ database } = await createTestDatabase());
  await addNotes([
    { id: 'choke', title: 'Mata-leão', body: '100% elbows', tags: ['back', 'seminar'] },
    { id: 'pass', title: 'Knee cut', tags: ['seminar'], techniqueKey: 'knee-cut-pass' },
    { id: 'child', profileId: 'mia', title: 'Mata-leão', tags: ['kids'] },
  ]);
});

it.each<[Partial<NoteFilter>, string[]]>([
  [{ searchQuery: 'elbows leao' }, ['choke']],
  [{ searchQuery: '%' }, ['choke']],
  [{ tag: 'back' }, ['choke']],
  [{ tag: 'bac' }, []],
  [{ tag: 'seminar', searchQuery: 'knee' }, ['pass']],
  [{ techniqueKey: 'knee-cut-pass' }, ['pass']],
  [{ profileId: 'mia' }, ['child']],
])('filters by %j', async (filter, expectedIds) => {
  const page = await database.read((reader) =>
    getNotePage(reader, { profileId: 'alex', ...filter }, null),
  );
  expect(page.items.map(({ id }) => id)).toEqual(expectedIds);
});

it('pages through notes of one date without a gap or a repeat', async () => {
  await addNotes(createRange(1, 43).map((index) => ({ id: `note-${index}` })));
  const filter = { profileId: 'alex' };
  const first = await database.read((reader) => getNotePage(reader, filter, null));
  const second = await database.read((reader) => getNotePage(reader, filter, first.nextCursor));
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, second.nextCursor]).toEqual([45, 45, null]);
});

it("lists the profile's tags, most used first", async () => {
  expect(await database.read((reader) => listNoteTags(reader, 'alex'))).toEqual([
    'seminar',
    'back',
  ]);
});
