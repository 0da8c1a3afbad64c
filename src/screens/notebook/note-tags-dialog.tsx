import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { Dialog } from '@/components/dialog/dialog';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { TextField } from '@/components/sheet/text-field';
import { listNoteTags } from '@/db/repositories/notes';
import { resolveTag } from '@/domain/note-content';
import { MAX_NAME_LENGTH } from '@/domain/records/fields';
import { MAX_NOTE_TAG_COUNT, type Note } from '@/domain/records/note';
import { searchItems } from '@/domain/search';
import { useDatabaseQuery } from '@/hooks/use-database-query';

const MAX_LISTED_TAG_COUNT = 30;

type NoteTagsDialogProps = { note: Note; onChange: (tags: string[]) => void; onClose: () => void };

export function NoteTagsDialog({
  note: { profileId, tags },
  onChange,
  onClose,
}: NoteTagsDialogProps): ReactNode {
  const storedTags = useDatabaseQuery(['noteTags', profileId], (reader) =>
    listNoteTags(reader, profileId),
  );
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  // Fixed at the first press, so that a row does not move when the usage counts change.
  const [pinnedTags, setPinnedTags] = useState(tags);

  const knownTags = [...new Set([...pinnedTags, ...tags, ...(storedTags ?? [])])];
  const typedTag = resolveTag(text, knownTags);
  const matches = searchItems(knownTags, typedTag, (tag) => [tag]).slice(0, MAX_LISTED_TAG_COUNT);

  /** Returns false when the note has no room for `tag`. */
  function setTagSelected(tag: string, isSelected: boolean): boolean {
    const otherTags = tags.filter((other) => other !== tag);
    if (isSelected && otherTags.length >= MAX_NOTE_TAG_COUNT) {
      setError(`A note takes up to ${MAX_NOTE_TAG_COUNT} tags. Remove one first.`);
      return false;
    }
    setPinnedTags(knownTags.includes(tag) ? knownTags : [tag, ...knownTags]);
    setError(undefined);
    setText('');
    onChange(isSelected ? [...otherTags, tag] : otherTags);
    return true;
  }

  function addTypedTag(): boolean {
    return typedTag === '' || setTagSelected(typedTag, true);
  }

  return (
    <Dialog
      title="Tags"
      onClose={onClose}
      footer={<Button label="Done" isWide onPress={() => addTypedTag() && onClose()} />}
    >
      <TextField
        label="New tag"
        value={text}
        error={error}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={addTypedTag}
      />
      <RowCard>
        {typedTag !== '' && !knownTags.includes(typedTag) && (
          <ListRow
            title={`Add “${typedTag}”`}
            icon={Plus}
            hasChevron={false}
            onPress={addTypedTag}
          />
        )}
        {matches.map((tag) => (
          <ListRow
            key={tag}
            title={tag}
            isSelected={tags.includes(tag)}
            onPress={() => setTagSelected(tag, !tags.includes(tag))}
          />
        ))}
      </RowCard>
    </Dialog>
  );
}
