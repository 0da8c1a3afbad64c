import { fireEvent, screen } from '@testing-library/react-native';

import { getRecord, saveRecords } from '@/db/records';
import { createNote } from '@/domain/note-content';
import { advanceTime, press, renderApp, typeText } from '@test/render-app';
import { addProfile, createTestDatabase, type TestDatabase } from '@test/test-database';

import { AUTOSAVE_DELAY_MS } from './note-autosave';

let testDatabase: TestDatabase;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  const profileId = await addProfile(testDatabase.database);
  const note = createNote({ id: 'frames', profileId, date: '2027-01-08', techniqueKey: null });
  await testDatabase.database.write((transaction) =>
    saveRecords(transaction, 'notes', [
      { ...note, title: 'Frames', tags: ['escapes'] },
      { ...note, id: 'grips', title: 'Grips', techniqueKey: 'kimura', isConflictedCopy: true },
    ]),
  );
});

it('lists a new note after Back, with no Save', async () => {
  await renderApp(testDatabase, { url: '/notebook' });
  await press('New note');
  await typeText('Text', 'Elbow in first');
  await press('Back');
  expect(await screen.findByText('Elbow in first')).toBeVisible();
});

it('stores the typed text while the editor stays open', async () => {
  await renderApp(testDatabase, { url: '/notebook/frames' });
  await typeText('Text', 'Elbow in first');
  await advanceTime(AUTOSAVE_DELAY_MS);
  const note = await testDatabase.database.read((reader) => getRecord(reader, 'notes', 'frames'));
  expect(note?.body).toBe('Elbow in first');
});

it('filters by a tag', async () => {
  await renderApp(testDatabase, { url: '/notebook' });
  fireEvent.press(await screen.findByRole('radio', { name: 'escapes' }));
  await advanceTime(0);
  expect(screen.getByText('Frames')).toBeVisible();
  expect(screen.queryByText('Grips')).toBeNull();
});

it('shows all notes again after a search without a match', async () => {
  await renderApp(testDatabase, { url: '/notebook?techniqueKey=kimura' });
  await typeText('Search notes', 'worm guard');
  await press('Show all');
  expect(await screen.findByText('Frames')).toBeVisible();
});

it("reuses an existing tag's spelling", async () => {
  await renderApp(testDatabase, { url: '/notebook/grips' });
  await press('Tags');
  await typeText('New tag', '#Escapes');
  fireEvent(screen.getByLabelText('New tag'), 'submitEditing');
  await press('Close');
  expect(screen.getByLabelText('Tags: escapes')).toBeVisible();
});

it("links a note that is added from a technique's list", async () => {
  await renderApp(testDatabase, { url: '/notebook?techniqueKey=kimura' });
  await press('New note');
  expect(await screen.findByLabelText('Technique: Kimura')).toBeVisible();
});

it('removes the mark of a conflicted copy that the user keeps', async () => {
  await renderApp(testDatabase, { url: '/notebook' });
  await press(/Conflicted copy/);
  await press('Keep');
  await press('Done');
  expect(await screen.findByText('Grips')).toBeVisible();
  expect(screen.queryByText('Conflicted copy')).toBeNull();
});

it('restores a deleted note, with its last keystrokes, on Undo', async () => {
  await renderApp(testDatabase, { url: '/notebook' });
  await press(/Frames/);
  await typeText('Title', 'Frames and hips');
  await press('Delete note');
  expect(screen.queryByText(/Frames/)).toBeNull();
  await press('Undo');
  expect(await screen.findByText('Frames and hips')).toBeVisible();
});
