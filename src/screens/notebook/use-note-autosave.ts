import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useSnackbar } from '@/components/snackbar';
import type { Note } from '@/domain/records/note';
import { useDatabase } from '@/hooks/app-context';

import { createNoteAutosave, type NoteAutosave, type NoteAutosaveState } from './note-autosave';

/** The arguments are read on the first render only. Leaving the screen or the app saves at once. */
export function useNoteAutosave(
  initialNote: Note,
  isInitiallyDeleted: boolean,
): NoteAutosaveState & NoteAutosave {
  const database = useDatabase();
  const showSnackbar = useSnackbar();
  const [autosave] = useState(() => createNoteAutosave(database, initialNote, isInitiallyDeleted));
  const state = useSyncExternalStore(autosave.subscribe, autosave.getState);

  useEffect(() => {
    async function finishEditing(): Promise<void> {
      if (!(await autosave.finishEditing())) {
        showSnackbar({
          message: 'Your note was not saved',
          action: { label: 'Try again', onPress: () => void finishEditing() },
        });
      }
    }
    const subscription = AppState.addEventListener('change', () => void autosave.saveChanges());
    return () => {
      subscription.remove();
      void finishEditing();
    };
  }, [autosave, showSnackbar]);

  return { ...autosave, ...state };
}
