import { Mutex } from 'async-mutex';

import type { Database } from '@/db/database';
import { getRecordVersions } from '@/db/record-versions';
import { deleteRecords, getRecord } from '@/db/records';
import { type NoteEdit, saveNoteEdit } from '@/db/repositories/notes';
import { isBlankNote } from '@/domain/note-content';
import { type Note, noteSchema } from '@/domain/records/note';
import { describeWriteError, UserError } from '@/domain/user-error';

/** The longest that a change waits before it is written. Each write reruns the mounted queries. */
export const AUTOSAVE_DELAY_MS = 400;

export type NoteAutosaveState = { note: Note; isDeleted: boolean; saveError: string | null };

/** An open note. It writes the user's changes, and follows the stored note while it has none. */
export type NoteAutosave = {
  getState: () => NoteAutosaveState;
  subscribe: (listener: () => void) => () => void;
  changeNote: (changes: Partial<Note>) => void;
  /** Writes the unsaved changes, and resolves to its success. A failure keeps them for a retry. */
  saveChanges: () => Promise<boolean>;
  /** Drops the changes that a failed write kept, so that no retry recreates a deleted note. */
  discardChanges: () => void;
  /** Runs `saveChanges`, then deletes the note if the user left it blank. */
  finishEditing: () => Promise<boolean>;
};

function assertValidEdit({ base, changes }: NoteEdit): void {
  const [issue] = noteSchema.safeParse({ ...base, ...changes }).error?.issues ?? [];
  if (issue) {
    throw new UserError(`Not saved. ${issue.message}`);
  }
}

export function createNoteAutosave(
  database: Database,
  initialNote: Note,
  isDeleted = false,
): NoteAutosave {
  const { id } = initialNote;
  const saveMutex = new Mutex();
  const listeners = new Set<() => void>();
  let state: NoteAutosaveState = { note: initialNote, isDeleted, saveError: null };
  let pendingEdit: NoteEdit | null = null;
  let saveTimeout: ReturnType<typeof setTimeout> | undefined;
  let hasChanged = false;

  function updateState(changes: Partial<NoteAutosaveState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function queueEdit(older: NoteEdit | null, newer: NoteEdit | null): void {
    pendingEdit =
      older && newer
        ? { base: older.base, changes: { ...older.changes, ...newer.changes } }
        : (older ?? newer);
  }

  async function loadStoredNote(): Promise<void> {
    const versions = await database.read((reader) => getRecordVersions(reader, 'notes', [id]));
    const stored = versions.get(id);
    if (stored && !pendingEdit && !saveMutex.isLocked()) {
      updateState({ note: stored.content ?? state.note, isDeleted: stored.content === null });
    }
  }

  async function writePendingEdit(): Promise<boolean> {
    const edit = pendingEdit;
    if (!edit) {
      return true;
    }
    pendingEdit = null;
    try {
      assertValidEdit(edit);
      await database.write((transaction) => saveNoteEdit(transaction, edit));
    } catch (error) {
      queueEdit(edit, pendingEdit);
      updateState({ saveError: describeWriteError(error) });
      return false;
    }
    updateState({ saveError: null });
    return true;
  }

  async function saveChanges(): Promise<boolean> {
    clearTimeout(saveTimeout);
    saveTimeout = undefined;
    const isSaved = await saveMutex.runExclusive(writePendingEdit);
    await loadStoredNote();
    return isSaved;
  }

  async function deleteBlankNote(): Promise<void> {
    await database.write(async (transaction) => {
      const stored = await getRecord(transaction, 'notes', id);
      if (stored && isBlankNote(stored)) {
        await deleteRecords(transaction, 'notes', [id]);
      }
    });
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribeFromDatabase = database.subscribe(loadStoredNote);
      void loadStoredNote();
      return () => {
        listeners.delete(listener);
        unsubscribeFromDatabase();
      };
    },
    changeNote(changes) {
      hasChanged = true;
      queueEdit(pendingEdit, { base: state.note, changes });
      saveTimeout ??= setTimeout(() => void saveChanges(), AUTOSAVE_DELAY_MS);
      updateState({ note: { ...state.note, ...changes } });
    },
    saveChanges,
    discardChanges() {
      pendingEdit = null;
    },
    async finishEditing() {
      const isSaved = await saveChanges();
      if (isSaved && hasChanged && isBlankNote(state.note)) {
        await deleteBlankNote();
      }
      return isSaved;
    },
  };
}
