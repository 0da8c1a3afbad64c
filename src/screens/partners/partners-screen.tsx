import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BeltBar } from '@/components/belt-bar';
import { Button } from '@/components/sheet/button';
import { EmptyState } from '@/components/sheet/empty-state';
import { IconButton } from '@/components/sheet/icon-button';
import { ListRow } from '@/components/sheet/list-row';
import { SegmentedControl } from '@/components/sheet/segmented-control';
import { Sheet } from '@/components/sheet/sheet';
import { CardSlice, SheetList } from '@/components/sheet/sheet-list';
import { SearchField } from '@/components/sheet/text-field';
import { getPartnerPage, type PartnerEntry } from '@/db/repositories/partners';
import { formatCount, formatRank, formatTaps } from '@/domain/format';
import { usePagedDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { sizes, spacing } from '@/theme';

import { BeltRecords } from './belt-records';
import { CardScanner } from './card-scanner';
import { openNewPartner, openPartner } from './partner-routes';
import { describeRecord } from './record-heading';

const GROUPINGS = ['By partner', 'By belt'] as const;

function PartnerRow({ partner }: { partner: PartnerEntry }): ReactNode {
  const { name, belt, stripes, record } = partner;
  return (
    <ListRow
      title={name}
      subtitle={record.roundCount > 0 ? formatCount(record.roundCount, 'round') : 'No rounds yet'}
      accessibilityLabel={`${name}, ${formatRank(partner)}, ${describeRecord(record)}`}
      trailing={
        <>
          <BeltBar belt={belt} stripes={stripes} size="small" />
          <AppText variant="row" style={styles.taps}>
            {formatTaps(record)}
          </AppText>
        </>
      }
      hasChevron={false}
      onPress={() => openPartner(partner.id)}
    />
  );
}

function PartnerList({ profileId, header }: { profileId: string; header: ReactNode }): ReactNode {
  const [query, setQuery] = useState('');
  const { items: partners, loadNextPage } = usePagedDatabaseQuery<PartnerEntry, number>(
    ['partnerPage', profileId, query],
    (reader, offset) => getPartnerPage(reader, { profileId, query, offset: offset ?? 0 }),
  );
  const isSearching = query !== '';

  return (
    <SheetList
      data={partners}
      keyExtractor={({ id }) => id}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {(isSearching || partners?.length !== 0) && (
            <SearchField label="Search partners" value={query} onChangeText={setQuery} />
          )}
        </View>
      }
      ListEmptyComponent={
        partners && (
          <EmptyState
            icon={isSearching ? SearchX : Users}
            title={isSearching ? `No partner matches “${query.trim()}”` : 'No partners yet'}
          />
        )
      }
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={item === partners?.at(-1)}>
          <PartnerRow partner={item} />
        </CardSlice>
      )}
    />
  );
}

export function PartnersScreen(): ReactNode {
  const profileId = useActiveProfile().id;
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('By partner');
  const [isScanning, setIsScanning] = useState(false);

  const groupingControl = (
    <SegmentedControl
      label="Record"
      options={GROUPINGS}
      value={grouping}
      formatOption={String}
      onChange={setGrouping}
    />
  );

  return (
    <Sheet
      title="Partners"
      subtitle={useProfileLabel(profileId)}
      action={<IconButton label="Add partner" icon={Plus} onPress={openNewPartner} />}
      isScrollable={grouping === 'By belt'}
      footer={
        <>
          <Button
            variant="secondary"
            label="My card"
            icon={QrCode}
            isWide
            onPress={() => router.push('/my-card')}
          />
          <Button label="Scan card" icon={ScanLine} isWide onPress={() => setIsScanning(true)} />
        </>
      }
    >
      {grouping === 'By belt' ? (
        <>
          {groupingControl}
          <BeltRecords profileId={profileId} />
        </>
      ) : (
        <PartnerList profileId={profileId} header={groupingControl} />
      )}
      {isScanning && (
        <CardScanner onEnterName={openNewPartner} onClose={() => setIsScanning(false)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  taps: { minWidth: sizes.button, textAlign: 'right' },
});
