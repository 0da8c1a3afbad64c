import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/dialog/dialog';
import { SectionList } from '@/components/sheet/section-list';
import { SearchField } from '@/components/sheet/text-field';
import type { Graph } from '@/domain/game-plan/graph';
import { MAX_NAME_LENGTH } from '@/domain/records/fields';
import type { GamePlanNode } from '@/domain/records/game-plan';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { spacing } from '@/theme';

import { listStepOptions, type StepOption } from './step-options';
import { StepRow } from './step-rows';

type AddStepDialogProps = {
  graph: Graph;
  /** The step that the new one follows. */
  parent: GamePlanNode | undefined;
  onPick: (option: StepOption) => void;
  onClose: () => void;
};

export function AddStepDialog({ graph, parent, onPick, onClose }: AddStepDialogProps): ReactNode {
  const catalog = useTechniqueCatalog();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  return (
    <Dialog
      title={parent ? `After ${parent.label}` : 'Add step'}
      isScrollable={false}
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchField
          label="Search or write your own"
          value={searchText}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="sentences"
          onChangeText={setSearchText}
        />
      </View>
      <SectionList
        key={query ? 'results' : 'all'}
        sections={listStepOptions({ graph, parent, catalog, query })}
        renderItem={(option) => (
          <StepRow
            content={option.content}
            title={option.content.label}
            subtitle={option.subtitle}
            accessibilityLabel={`${option.content.label}: ${option.subtitle}`}
            hasChevron={false}
            onPress={() => onPick(option)}
          />
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg } });
