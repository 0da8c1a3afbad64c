import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import Replace from 'lucide-react-native/icons/replace';
import Tag from 'lucide-react-native/icons/tag';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';

import { ActionDialog } from '@/components/dialog/action-menu';
import { Dialog } from '@/components/dialog/dialog';
import { Calendar } from '@/components/fields/calendar';
import { ChipGroup, ChoiceChip } from '@/components/sheet/choice-chip';
import { getTechniqueName } from '@/content/technique-catalog';
import { formatRelativeDate } from '@/domain/format';
import type { Note } from '@/domain/records/note';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { useToday } from '@/hooks/use-today';
import { TechniquePickerDialog } from '@/screens/techniques/technique-picker-dialog';

import { NoteTagsDialog } from './note-tags-dialog';

type DialogName = 'date' | 'tags' | 'techniquePicker' | 'techniqueActions';

type NoteDetailsProps = { note: Note; onChange: (changes: Partial<Note>) => void };

/** A note's date, technique and tags as chips, each of which opens its picker. */
export function NoteDetails({ note, onChange }: NoteDetailsProps): ReactNode {
  const today = useToday();
  const catalog = useTechniqueCatalog();
  const [openDialog, setOpenDialog] = useState<DialogName | null>(null);
  const techniqueName = note.techniqueKey && getTechniqueName(catalog, note.techniqueKey);
  const dateLabel = formatRelativeDate(note.date, today);
  const tagList = note.tags.join(', ');

  function closeDialog(): void {
    setOpenDialog(null);
  }

  function changeAndClose(changes: Partial<Note>): void {
    closeDialog();
    onChange(changes);
  }

  return (
    <ChipGroup>
      <ChoiceChip
        label={dateLabel}
        accessibilityLabel={`Date: ${dateLabel}`}
        icon={CalendarIcon}
        onPress={() => setOpenDialog('date')}
      />
      <ChoiceChip
        label={techniqueName ?? 'Technique'}
        accessibilityLabel={techniqueName ? `Technique: ${techniqueName}` : 'Technique'}
        icon={BookOpen}
        onPress={() => setOpenDialog(techniqueName ? 'techniqueActions' : 'techniquePicker')}
      />
      <ChoiceChip
        label={tagList || 'Tags'}
        accessibilityLabel={tagList ? `Tags: ${tagList}` : 'Tags'}
        icon={Tag}
        onPress={() => setOpenDialog('tags')}
      />
      {openDialog === 'date' && (
        <Dialog title="Date" onClose={closeDialog}>
          <Calendar
            value={note.date}
            maxDate={today}
            onChange={(date) => changeAndClose({ date })}
          />
        </Dialog>
      )}
      {openDialog === 'tags' && (
        <NoteTagsDialog note={note} onChange={(tags) => onChange({ tags })} onClose={closeDialog} />
      )}
      {openDialog === 'techniquePicker' && (
        <TechniquePickerDialog
          title="Technique"
          selectedKeys={note.techniqueKey ? [note.techniqueKey] : []}
          onPick={(techniqueKey) => changeAndClose({ techniqueKey })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'techniqueActions' && techniqueName && (
        <ActionDialog
          title={techniqueName}
          onClose={closeDialog}
          actions={[
            {
              label: 'Open technique',
              icon: BookOpen,
              onPress: () => router.navigate(`/techniques/${note.techniqueKey}`),
            },
            {
              label: 'Change technique',
              icon: Replace,
              onPress: () => setOpenDialog('techniquePicker'),
            },
            { label: 'Remove link', icon: Unlink, onPress: () => onChange({ techniqueKey: null }) },
          ]}
        />
      )}
    </ChipGroup>
  );
}
