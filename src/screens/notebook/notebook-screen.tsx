import { router, useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/sheet/button';
import { ChoiceChip } from '@/components/sheet/choice-chip';
import { EmptyState } from '@/components/sheet/empty-state';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import { CardSlice, SheetList } from '@/components/sheet/sheet-list';
import { SearchField } from '@/components/sheet/text-field';
import { getTechniqueName } from '@/content/technique-catalog';
import {
  countNotes,
  getNotePage,
  listNoteTags,
  type NoteCursor,
  type NoteSummary,
} from '@/db/repositories/notes';
import { formatDate } from '@/domain/format';
import { useServices } from '@/hooks/app-context';
import { useDatabaseQuery, usePagedDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { spacing } from '@/theme';

import { NoteRow } from './note-row';

function formatNoteMonth(note: NoteSummary | undefined): string {
  return note ? formatDate(note.date, 'MMMM yyyy') : '';
}

export function NotebookScreen(): ReactNode {
  const { techniqueKey } = useLocalSearchParams<{ techniqueKey?: string }>();
  const { createId } = useServices();
  const profileId = useActiveProfile().id;
  const catalog = useTechniqueCatalog();
  const [searchText, setSearchText] = useState('');
  const [selectedTag, setSelectedTag] = useState<string | null>(null);
  const tags =
    useDatabaseQuery(['noteTags', profileId], (reader) => listNoteTags(reader, profileId)) ?? [];
  // The selected tag disappears with its last note.
  const tag = tags.find((storedTag) => storedTag === selectedTag) ?? null;
  const filter = { profileId, searchQuery: searchText.trim(), tag, techniqueKey };
  const { items, loadNextPage } = usePagedDatabaseQuery<NoteSummary, NoteCursor>(
    ['notes', filter],
    (reader, after) => getNotePage(reader, filter, after),
  );
  const noteCount = useDatabaseQuery(['noteCount', profileId], (reader) =>
    countNotes(reader, profileId),
  );
  const isLoaded = items !== undefined && noteCount !== undefined;

  function openNewNote(): void {
    router.navigate({
      pathname: `/notebook/${createId()}`,
      params: techniqueKey ? { techniqueKey } : {},
    });
  }

  function clearFilters(): void {
    setSearchText('');
    setSelectedTag(null);
    router.setParams({ techniqueKey: undefined });
  }

  function renderNote({ item, index }: { item: NoteSummary; index: number }): ReactElement {
    const month = formatNoteMonth(item);
    const isFirst = formatNoteMonth(items?.[index - 1]) !== month;
    return (
      <>
        {isFirst && (
          <View style={styles.monthHeader}>
            <SectionLabel title={month} />
          </View>
        )}
        <CardSlice isFirst={isFirst} isLast={formatNoteMonth(items?.[index + 1]) !== month}>
          <NoteRow note={item} catalog={catalog} />
        </CardSlice>
      </>
    );
  }

  const filters = (
    <View style={styles.filters}>
      <View style={styles.search}>
        <SearchField label="Search notes" value={searchText} onChangeText={setSearchText} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {techniqueKey ? (
          <ChoiceChip
            label={getTechniqueName(catalog, techniqueKey)}
            icon={X}
            isSelected
            onPress={() => router.setParams({ techniqueKey: undefined })}
          />
        ) : null}
        {tags.map((option) => (
          <ChoiceChip
            key={option}
            label={option}
            isSelected={option === tag}
            onPress={() => setSelectedTag(option === tag ? null : option)}
          />
        ))}
      </ScrollView>
    </View>
  );

  const newNoteAction = { label: 'New note', onPress: openNewNote };

  function renderNoMatch(): ReactNode {
    return techniqueKey && !filter.searchQuery && !tag ? (
      <EmptyState icon={NotebookPen} title="No notes on this technique" action={newNoteAction} />
    ) : (
      <EmptyState
        icon={Search}
        title="No note matches"
        action={{ label: 'Show all', onPress: clearFilters }}
      />
    );
  }

  function renderContent(): ReactNode {
    if (noteCount === 0) {
      return <EmptyState icon={NotebookPen} title="No notes yet" action={newNoteAction} />;
    }
    return (
      <>
        {filters}
        {items?.length === 0 ? (
          renderNoMatch()
        ) : (
          <SheetList
            // Results start at the top, wherever the previous list was scrolled to.
            key={JSON.stringify([tag, techniqueKey, filter.searchQuery === ''])}
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={renderNote}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      title="Notebook"
      subtitle={useProfileLabel(profileId)}
      isScrollable={false}
      footer={
        isLoaded &&
        items.length > 0 && <Button label="New note" icon={Plus} isWide onPress={openNewNote} />
      }
    >
      {isLoaded && renderContent()}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingBottom: spacing.xs },
  search: { paddingHorizontal: spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  monthHeader: { paddingVertical: spacing.md },
});
