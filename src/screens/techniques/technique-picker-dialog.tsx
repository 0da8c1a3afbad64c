import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/dialog/dialog';
import { Icon } from '@/components/icon';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { Notice } from '@/components/sheet/notice';
import { CardSlice, SheetList } from '@/components/sheet/sheet-list';
import { SearchField } from '@/components/sheet/text-field';
import { BUILT_IN_TECHNIQUES, searchTechniques } from '@/content/technique-catalog';
import { saveRecord } from '@/db/records';
import { listRecentTechniqueKeys } from '@/db/repositories/technique-tags';
import { MAX_NAME_LENGTH } from '@/domain/records/fields';
import { normalizeSearchText } from '@/domain/search';
import {
  type Technique,
  TECHNIQUE_CATEGORY_LABELS,
  type TechniqueCategory,
} from '@/domain/technique';
import { describeWriteError } from '@/domain/user-error';
import { useDatabase, useServices } from '@/hooks/app-context';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useProfileState } from '@/hooks/use-profiles';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { sizes, spacing } from '@/theme';

import { NewTechniqueDialog } from './new-technique-dialog';

type TechniquePickerDialogProps = {
  title: string;
  selectedKeys: readonly string[];
  /** Called for a press on any row, selected or not. */
  onPick: (techniqueKey: string) => void;
  onClose: () => void;
  category?: TechniqueCategory;
  /** Leaves out the user's own techniques, for data that other people read. */
  isBuiltInOnly?: boolean;
  /** Shown above the search field. */
  header?: ReactNode;
  /** Replaces the check mark of a selected row with a control. */
  renderSelectedControl?: (technique: Technique) => ReactNode;
};

/** Lists techniques with the selected and recent ones first, and adds the user's own. */
export function TechniquePickerDialog({
  title,
  selectedKeys,
  onPick,
  onClose,
  category,
  isBuiltInOnly,
  header,
  renderSelectedControl,
}: TechniquePickerDialogProps): ReactNode {
  const database = useDatabase();
  const { createId } = useServices();
  const catalog = useTechniqueCatalog();
  const profileId = useProfileState().activeProfile?.id ?? '';
  const recentKeys = useDatabaseQuery(['recentTechniqueKeys', profileId], (reader) =>
    listRecentTechniqueKeys(reader, profileId),
  );
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const isSaving = useRef(false);
  // Fixed while the dialog is open, so that a row does not move when it is pressed.
  const [pinnedKeys, setPinnedKeys] = useState(selectedKeys);

  const orderedKeys = new Set([...pinnedKeys, ...(recentKeys ?? []), ...catalog.keys()]);
  const techniques = [...orderedKeys]
    .flatMap((key) => catalog.get(key) ?? [])
    .filter((technique) => !category || technique.category === category)
    .filter((technique) => !isBuiltInOnly || BUILT_IN_TECHNIQUES.includes(technique));
  const matches = searchTechniques(techniques, query);
  const newName = query.trim();
  const hasExactMatch = matches.some(
    ({ name }) => normalizeSearchText(name) === normalizeSearchText(newName),
  );
  const canAdd = !isBuiltInOnly && newName !== '' && !hasExactMatch;

  function pickNewTechnique(techniqueKey: string): void {
    setIsAdding(false);
    setQuery('');
    setPinnedKeys([techniqueKey, ...pinnedKeys]);
    onPick(techniqueKey);
  }

  async function addTechnique(newCategory: TechniqueCategory): Promise<void> {
    if (isSaving.current) {
      return;
    }
    const technique = { id: createId(), name: newName, category: newCategory };
    isSaving.current = true;
    setSaveError(null);
    try {
      await database.write((transaction) => saveRecord(transaction, 'customTechniques', technique));
      pickNewTechnique(technique.id);
    } catch (error) {
      setSaveError(describeWriteError(error));
    }
    isSaving.current = false;
  }

  function renderRow(technique: Technique): ReactNode {
    const isSelected = selectedKeys.includes(technique.key);
    const subtitle = category
      ? technique.aliases[0]
      : TECHNIQUE_CATEGORY_LABELS[technique.category];
    if (isSelected && renderSelectedControl) {
      return (
        <ListRow
          title={technique.name}
          subtitle={subtitle}
          trailing={renderSelectedControl(technique)}
        />
      );
    }
    return (
      <ListRow
        title={technique.name}
        subtitle={subtitle}
        accessibilityLabel={technique.name}
        isSelected={isSelected}
        trailing={
          !isSelected && <Icon source={Plus} color="secondaryText" size={sizes.smallIcon} />
        }
        onPress={() => onPick(technique.key)}
      />
    );
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      isScrollable={false}
      footer={<Button label="Done" isWide onPress={onClose} />}
    >
      <View style={styles.header}>
        {header}
        <SearchField
          label={isBuiltInOnly ? 'Search techniques' : 'Search or add your own'}
          value={query}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={setQuery}
        />
        {matches.length === 0 && !canAdd && <Notice message="No technique matches" />}
        {saveError && !isAdding && <Notice tone="error" message={saveError} />}
      </View>
      {recentKeys && (
        <SheetList
          data={matches}
          keyExtractor={({ key }) => key}
          renderItem={({ item, index }) => (
            <CardSlice isFirst={index === 0} isLast={index === matches.length - 1}>
              {renderRow(item)}
            </CardSlice>
          )}
          ListFooterComponent={
            canAdd ? (
              <View style={matches.length > 0 && styles.addRow}>
                <RowCard>
                  <ListRow
                    title={`Add “${newName}”`}
                    icon={Plus}
                    hasChevron={false}
                    onPress={() => (category ? void addTechnique(category) : setIsAdding(true))}
                  />
                </RowCard>
              </View>
            ) : null
          }
        />
      )}
      {isAdding && (
        <NewTechniqueDialog
          name={newName}
          saveError={saveError}
          onAdd={(newCategory) => void addTechnique(newCategory)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  addRow: { marginTop: spacing.md },
});
