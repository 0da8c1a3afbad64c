import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/sheet/empty-state';
import { ListRow } from '@/components/sheet/list-row';
import { SectionList } from '@/components/sheet/section-list';
import { SegmentedControl } from '@/components/sheet/segmented-control';
import { Sheet } from '@/components/sheet/sheet';
import { SearchField } from '@/components/sheet/text-field';
import { listDrilledCoreKeys } from '@/db/repositories/menu';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useLargeText } from '@/hooks/use-large-text';
import { useActiveProfile } from '@/hooks/use-profiles';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { spacing } from '@/theme';

import {
  GUIDE_VIEWS,
  type GuideItem,
  type GuideView,
  listGuideSections,
  listSearchSections,
} from './guide-sections';
import { openGlossaryTerm, TechniqueRow } from './technique-rows';
import { TechniqueTiles } from './technique-tiles';
import { Thumbnail } from './thumbnail';

const VIEW_LABELS: Record<GuideView, string> = {
  category: 'By category',
  position: 'By position',
  glossary: 'Glossary',
};

function renderGuideItem(item: GuideItem, columnCount: number): ReactNode {
  switch (item.type) {
    case 'tiles':
      return <TechniqueTiles tiles={item.tiles} columnCount={columnCount} />;
    case 'technique':
      return <TechniqueRow technique={item.technique} />;
    case 'term':
      return (
        <ListRow
          title={item.term.term}
          subtitle={item.term.definition}
          leading={<Thumbnail source={{ type: 'term', key: item.key }} />}
          onPress={() => openGlossaryTerm(item.key)}
        />
      );
  }
}

export function GuideScreen(): ReactNode {
  const profileId = useActiveProfile().id;
  const catalog = useTechniqueCatalog();
  const drilledKeys = useDatabaseQuery(['drilledCoreKeys', profileId], (reader) =>
    listDrilledCoreKeys(reader, profileId),
  );
  const columnCount = useLargeText() ? 1 : 2;
  const [view, setView] = useState<GuideView>('category');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());

  const options = { view, catalog, columnCount, drilledKeys: drilledKeys ?? [] };
  const sections = query ? listSearchSections(query, options) : listGuideSections(options);

  return (
    <Sheet title="Techniques" isScrollable={false}>
      <View style={styles.search}>
        <SearchField label="Technique or term" value={searchText} onChangeText={setSearchText} />
      </View>
      {drilledKeys && (
        <SectionList
          // Results start at the top, wherever the full list was scrolled to.
          key={query ? 'results' : 'all'}
          sections={sections}
          renderItem={(item) => renderGuideItem(item, columnCount)}
          isCardRow={({ type }) => type !== 'tiles'}
          ListHeaderComponent={
            query ? null : (
              <SegmentedControl
                label="View"
                options={GUIDE_VIEWS}
                value={view}
                formatOption={(option) => VIEW_LABELS[option]}
                onChange={setView}
              />
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon={Search}
              title="No technique or term matches"
              action={{ label: 'Show all', onPress: () => setSearchText('') }}
            />
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
