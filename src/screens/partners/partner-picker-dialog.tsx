import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeltBar } from '@/components/belt-bar';
import { Dialog } from '@/components/dialog/dialog';
import { BeltPicker } from '@/components/fields/belt-picker';
import { RowCard } from '@/components/sheet/card';
import { EmptyState } from '@/components/sheet/empty-state';
import { ListRow } from '@/components/sheet/list-row';
import { Notice } from '@/components/sheet/notice';
import { CardSlice, SheetList } from '@/components/sheet/sheet-list';
import { SearchField } from '@/components/sheet/text-field';
import { saveRecord } from '@/db/records';
import type { Belt } from '@/domain/belt';
import { MAX_NAME_LENGTH } from '@/domain/records/fields';
import type { Partner } from '@/domain/records/round';
import { searchItems } from '@/domain/search';
import { describeWriteError } from '@/domain/user-error';
import { useDatabase, useServices } from '@/hooks/app-context';
import { useActiveProfile } from '@/hooks/use-profiles';
import { spacing } from '@/theme';

import { usePartners } from './use-partners';

type PartnerSearchProps = {
  query: string;
  onChangeQuery: (query: string) => void;
  excludedId?: string;
  onPick: (partner: Partner) => void;
};

/** Fills a dialog that is not scrollable. `children` appear between the field and the list. */
export function PartnerSearch({
  query,
  onChangeQuery,
  excludedId,
  onPick,
  children,
}: PropsWithChildren<PartnerSearchProps>): ReactNode {
  const partners = usePartners()?.filter(({ id }) => id !== excludedId);
  const matches = searchItems(partners ?? [], query, (partner) => [partner.name]);
  return (
    <>
      <View style={styles.header}>
        <SearchField
          label="Partner’s name"
          autoFocus
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          value={query}
          onChangeText={onChangeQuery}
        />
        {children}
      </View>
      {partners && matches.length === 0 && !children ? (
        <EmptyState icon={Users} title="No partners found" />
      ) : (
        <SheetList
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <CardSlice isFirst={index === 0} isLast={index === matches.length - 1}>
              <ListRow
                title={item.name}
                trailing={<BeltBar belt={item.belt} stripes={item.stripes} size="small" />}
                hasChevron={false}
                onPress={() => onPick(item)}
              />
            </CardSlice>
          )}
        />
      )}
    </>
  );
}

type PartnerPickerDialogProps = { onPick: (partner: Partner) => void; onClose: () => void };

/** Finds a partner by name, or adds one with that name after asking for their belt. */
export function PartnerPickerDialog({ onPick, onClose }: PartnerPickerDialogProps): ReactNode {
  const database = useDatabase();
  const { isChild } = useActiveProfile();
  const [newPartnerId] = useState(useServices().createId);
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const name = query.trim();

  function addPartner(belt: Belt): void {
    const partner = { id: newPartnerId, name, belt, stripes: 0, scannedCode: null };
    database
      .write((transaction) => saveRecord(transaction, 'partners', partner))
      .then(
        () => onPick(partner),
        (cause: unknown) => setError(describeWriteError(cause)),
      );
  }

  if (isAdding) {
    return (
      <Dialog title={`${name}’s belt`} onClose={() => setIsAdding(false)}>
        {error && <Notice tone="error" message={error} />}
        <BeltPicker belt={null} isChild={isChild} onChange={addPartner} />
      </Dialog>
    );
  }
  return (
    <Dialog title="Partner" onClose={onClose} isScrollable={false}>
      <PartnerSearch query={query} onChangeQuery={setQuery} onPick={onPick}>
        {name !== '' && (
          <RowCard>
            <ListRow title={`Add “${name}”`} icon={Plus} onPress={() => setIsAdding(true)} />
          </RowCard>
        )}
      </PartnerSearch>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
