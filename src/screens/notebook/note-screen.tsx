import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Button } from '@/components/sheet/button';
import { Card, Separator } from '@/components/sheet/card';
import { IconButton } from '@/components/sheet/icon-button';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { Notice } from '@/components/sheet/notice';
import { goBack, Sheet } from '@/components/sheet/sheet';
import { PlainTextInput } from '@/components/sheet/text-field';
import { getRecordVersions } from '@/db/record-versions';
import { appendPhrase, createNote, isBlankNote } from '@/domain/note-content';
import { idSchema, MAX_TITLE_LENGTH, techniqueKeySchema } from '@/domain/records/fields';
import type { Note } from '@/domain/records/note';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';
import { useDeleteWithUndo } from '@/hooks/use-write';
import { DictationButton } from '@/screens/media/dictation-button';
import { NotePhotos } from '@/screens/media/note-photos';
import { sizes, spacing, typography } from '@/theme';

import { NoteDetails } from './note-details';
import { useNoteAutosave } from './use-note-autosave';

type NoteEditorProps = { initialNote: Note; isInitiallyDeleted: boolean };

function NoteEditor({ initialNote, isInitiallyDeleted }: NoteEditorProps): ReactNode {
  const { note, isDeleted, saveError, changeNote, saveChanges, discardChanges, getState } =
    useNoteAutosave(initialNote, isInitiallyDeleted);
  const profileLabel = useProfileLabel(note.profileId);
  const deleteWithUndo = useDeleteWithUndo();
  const bodyInput = useRef<TextInput>(null);

  async function saveAndLeave(): Promise<void> {
    if (await saveChanges()) {
      goBack();
    }
  }

  function addDictatedText(phrase: string): void {
    // Two phrases can arrive between renders, so `note` may lack the first.
    changeNote({ body: appendPhrase(getState().note.body, phrase) });
  }

  async function deleteNote(): Promise<void> {
    // Undo restores the stored note, which must include the last keystrokes.
    await saveChanges();
    discardChanges();
    goBack();
    await deleteWithUndo('notes', note.id, 'Note deleted');
  }

  if (isDeleted) {
    return <MissingRecordSheet title="Note" />;
  }
  return (
    <Sheet
      title="Note"
      subtitle={profileLabel}
      error={saveError}
      action={
        <IconButton
          label="Delete note"
          icon={Trash}
          isDisabled={isBlankNote(note)}
          onPress={() => void deleteNote()}
        />
      }
      footer={
        <>
          <DictationButton onText={addDictatedText} />
          <Button
            label={saveError ? 'Try again' : 'Done'}
            isWide
            onPress={() => void saveAndLeave()}
          />
        </>
      }
    >
      {note.isConflictedCopy && (
        <Notice
          message="Conflicted copy. Two devices edited at once, and this text was replaced."
          action={{ label: 'Keep', onPress: () => changeNote({ isConflictedCopy: false }) }}
        />
      )}
      <NoteDetails note={note} onChange={changeNote} />
      <Card style={styles.page}>
        <PlainTextInput
          aria-label="Title"
          placeholder="Title"
          value={note.title}
          maxLength={MAX_TITLE_LENGTH}
          autoFocus={isBlankNote(initialNote)}
          returnKeyType="next"
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          // react-native-web reads this in place of `submitBehavior`.
          blurOnSubmit
          onChangeText={(title) => changeNote({ title: title.replace(/\n/g, ' ') })}
          onSubmitEditing={() => bodyInput.current?.focus()}
          style={styles.title}
        />
        <Separator />
        <PlainTextInput
          ref={bodyInput}
          aria-label="Text"
          placeholder="Text"
          multiline
          scrollEnabled={false}
          value={note.body}
          onChangeText={(body) => changeNote({ body })}
          style={styles.body}
        />
      </Card>
      <NotePhotos photoKeys={note.photoKeys} onChange={(photoKeys) => changeNote({ photoKeys })} />
    </Sheet>
  );
}

/** An id that has never been stored opens a new note, which its first change creates. */
export function NoteScreen(): ReactNode {
  const { noteId, techniqueKey } = useLocalSearchParams<{
    noteId: string;
    techniqueKey?: string;
  }>();
  const profileId = useActiveProfile().id;
  const today = useToday();
  const stored = useDatabaseQuery(
    ['noteVersion', noteId],
    async (reader) => (await getRecordVersions(reader, 'notes', [noteId])).get(noteId) ?? null,
  );

  if (!idSchema.safeParse(noteId).success) {
    return <MissingRecordSheet title="Note" />;
  }
  if (stored === undefined) {
    return <Sheet title="Note" />;
  }
  const newNote = createNote({
    id: noteId,
    profileId,
    date: today,
    techniqueKey: techniqueKeySchema.safeParse(techniqueKey).data ?? null,
  });
  return (
    <NoteEditor
      key={noteId}
      initialNote={stored?.content ?? newNote}
      isInitiallyDeleted={stored?.content === null}
    />
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: 0, padding: 0 },
  title: { ...typography.title, minHeight: sizes.row, padding: spacing.lg },
  body: {
    ...typography.body,
    flexGrow: 1,
    minHeight: 2 * sizes.textArea,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
