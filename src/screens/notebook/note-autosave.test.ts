import type { Database } from '@/db/database';
import { deleteRecords, saveRecord } from '@/db/records';
import { notes } from '@/db/schema/records';
import { createNote } from '@/domain/note-content';
import { MAX_NOTE_BODY_LENGTH, type Note } from '@/domain/records/note';
import { createTestDatabase } from '@test/test-database';

import { AUTOSAVE_DELAY_MS, createNoteAutosave, type NoteAutosave } from './note-autosave';

const NEW_NOTE = createNote({
  id: 'note',
  profileId: 'alex',
  date: '2027-01-10',
  techniqueKey: null,
});
const STORED_NOTE = { ...NEW_NOTE, title: 'Knee cut', body: 'Underhook first' };

let database: Database;
let autosave: NoteAutosave;

function openNote(note: Note): void {
  autosave = createNoteAutosave(database, note);
  autosave.subscribe(() => undefined);
}

function listNotes(): Promise<Note[]> {
  return database.read(({ orm }) => orm.select().from(notes).orderBy(notes.isConflictedCopy));
}

function receiveNote(changes: Partial<Note>): Promise<void> {
  return database.write((transaction) =>
    saveRecord({ ...transaction, deviceId: 'other' }, 'notes', { ...STORED_NOTE, ...changes }),
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ database } = await createTestDatabase());
});

afterEach(() => jest.useRealTimers());

describe('a new note', () => {
  beforeEach(() => openNote(NEW_NOTE));

  it('is not stored without input', async () => {
    await autosave.finishEditing();
    expect(await listNotes()).toEqual([]);
  });

  it('is stored while the user keeps typing', async () => {
    autosave.changeNote({ body: 'U' });
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
    autosave.changeNote({ body: 'Un' });
    await jest.advanceTimersByTimeAsync(1);
    expect(await listNotes()).toMatchObject([{ body: 'Un' }]);
  });

  it('is deleted when the user clears it and leaves', async () => {
    autosave.changeNote({ body: 'U' });
    await autosave.saveChanges();
    autosave.changeNote({ body: '' });
    await autosave.finishEditing();
    expect(await listNotes()).toEqual([]);
  });

  it('keeps text that is too long and states the limit', async () => {
    const body = 'a'.repeat(MAX_NOTE_BODY_LENGTH + 1);
    autosave.changeNote({ body });
    await autosave.saveChanges();
    expect(autosave.getState()).toMatchObject({
      note: { body },
      saveError: 'Not saved. Use 100,000 characters or fewer.',
    });
  });

  it('saves the changes of a failed write with the next one', async () => {
    jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('disk is full'));
    autosave.changeNote({ title: 'Knee cut' });
    await autosave.saveChanges();
    autosave.changeNote({ body: 'Head low' });
    await autosave.saveChanges();
    expect(await listNotes()).toMatchObject([{ title: 'Knee cut', body: 'Head low' }]);
  });
});

describe('an open note that another device changes', () => {
  beforeEach(async () => {
    await receiveNote({});
    openNote(STORED_NOTE);
  });

  it('shows the newer text', async () => {
    await receiveNote({ body: 'Head low' });
    expect(autosave.getState().note.body).toBe('Head low');
  });

  it('keeps the newer text when the user leaves without typing', async () => {
    await receiveNote({ body: 'Head low' });
    await autosave.finishEditing();
    expect(await listNotes()).toMatchObject([{ body: 'Head low', updatedBy: 'other' }]);
  });

  it('keeps the newer text when the user was changing another field', async () => {
    autosave.changeNote({ title: 'Knee slice' });
    await receiveNote({ body: 'Head low' });
    await autosave.saveChanges();
    expect(await listNotes()).toMatchObject([{ title: 'Knee slice', body: 'Head low' }]);
  });

  it('keeps both texts when the user was typing', async () => {
    autosave.changeNote({ body: 'Underhook first, always' });
    await receiveNote({ body: 'Head low' });
    await autosave.saveChanges();
    expect(await listNotes()).toMatchObject([
      { body: 'Underhook first, always', isConflictedCopy: false },
      { body: 'Head low', isConflictedCopy: true },
    ]);
  });

  it('makes no conflicted copy of the text that the user edited', async () => {
    autosave.changeNote({ body: 'Head low' });
    await autosave.saveChanges();
    expect(await listNotes()).toMatchObject([{ body: 'Head low' }]);
  });

  it('reports a deletion', async () => {
    await database.write((transaction) => deleteRecords(transaction, 'notes', [STORED_NOTE.id]));
    expect(autosave.getState().isDeleted).toBe(true);
  });
});
