import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { SectionLabel } from './section-label';
import { CardSlice, SheetList } from './sheet-list';

export type ListSection<Item> = { title: string; value?: string; items: readonly Item[] };

type Row<Item> = { section: ListSection<Item>; item: Item; index: number };

type SectionListProps<Item> = Pick<
  FlashListProps<unknown>,
  'ListHeaderComponent' | 'ListEmptyComponent'
> & {
  sections: readonly ListSection<Item>[];
  renderItem: (item: Item) => ReactNode;
  /** Returns false for an item that draws its own card. */
  isCardRow?: (item: Item) => boolean;
};

/** A virtualized list of labelled cards. A section without items is left out. */
export function SectionList<Item extends { key: string }>({
  sections,
  renderItem,
  isCardRow = () => true,
  ...listProps
}: SectionListProps<Item>): ReactNode {
  const rows = sections.flatMap((section) =>
    section.items.map((item, index) => ({ section, item, index })),
  );

  function renderRow({ section, item, index }: Row<Item>): ReactElement {
    return (
      <>
        {index === 0 && (
          <View style={styles.label}>
            <SectionLabel title={section.title} value={section.value} />
          </View>
        )}
        {isCardRow(item) ? (
          <CardSlice isFirst={index === 0} isLast={index === section.items.length - 1}>
            {renderItem(item)}
          </CardSlice>
        ) : (
          renderItem(item)
        )}
      </>
    );
  }

  return (
    <SheetList
      {...listProps}
      data={rows}
      keyExtractor={({ section, item }) => `${section.title}:${item.key}`}
      getItemType={({ item }) => (isCardRow(item) ? 'cardRow' : 'card')}
      renderItem={({ item: row }) => renderRow(row)}
    />
  );
}

const styles = StyleSheet.create({ label: { paddingVertical: spacing.md } });
