import { router, useLocalSearchParams } from 'expo-router';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BeltBar } from '@/components/belt-bar';
import { EmptyState } from '@/components/sheet/empty-state';
import { ListRow } from '@/components/sheet/list-row';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import { CardSlice, SheetList } from '@/components/sheet/sheet-list';
import {
  getPartnerRoundPage,
  listDailyTapRecords,
  type PartnerRound,
} from '@/db/repositories/partners';
import { formatRank, formatRelativeDate, formatSessionTitle, formatTaps } from '@/domain/format';
import type { LocalDate } from '@/domain/local-date';
import { type DailyTapRecord, filterByRange, sumTapRecords } from '@/domain/partner-trend';
import type { Partner } from '@/domain/records/round';
import { useDatabaseQuery, usePagedDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';
import { spacing } from '@/theme';

import { PartnerMenu } from './partner-menu';
import { PartnerTrend } from './partner-trend';
import { RecordHeading } from './record-heading';
import { usePartner } from './use-partners';

type PartnerSummaryProps = { partner: Partner; days: DailyTapRecord[]; today: LocalDate };

function PartnerSummary({ partner, days, today }: PartnerSummaryProps): ReactNode {
  const recentRecord = sumTapRecords(filterByRange(days, '3 months', today));
  return (
    <View style={styles.summary}>
      <RecordHeading record={sumTapRecords(days)}>
        <AppText variant="control">
          {recentRecord.roundCount > 0
            ? `${formatTaps(recentRecord)} in the last 3 months`
            : formatRank(partner)}
        </AppText>
        <BeltBar belt={partner.belt} stripes={partner.stripes} size="small" />
      </RecordHeading>
      {days.length > 0 && (
        <>
          <PartnerTrend days={days} today={today} />
          <SectionLabel title="Rounds" />
        </>
      )}
    </View>
  );
}

export function PartnerScreen(): ReactNode {
  const { partnerId } = useLocalSearchParams<{ partnerId: string }>();
  const profileId = useActiveProfile().id;
  const profileLabel = useProfileLabel(profileId);
  const today = useToday();
  const partner = usePartner(partnerId);
  const days = useDatabaseQuery(['partnerDays', profileId, partnerId], (reader) =>
    listDailyTapRecords(reader, { profileId, partnerId }),
  );
  const { items: rounds, loadNextPage } = usePagedDatabaseQuery<PartnerRound, number>(
    ['partnerRounds', profileId, partnerId],
    (reader, offset) => getPartnerRoundPage(reader, { profileId, partnerId, offset: offset ?? 0 }),
  );

  if (partner === null) {
    return <MissingRecordSheet title="Partner" />;
  }
  if (!partner || !days || !rounds) {
    return <Sheet title={partner?.name ?? ''} />;
  }
  return (
    <Sheet
      title={partner.name}
      subtitle={profileLabel}
      action={<PartnerMenu partner={partner} />}
      isScrollable={false}
    >
      <SheetList
        data={rounds}
        keyExtractor={({ id }) => id}
        onEndReached={loadNextPage}
        ListHeaderComponent={<PartnerSummary partner={partner} days={days} today={today} />}
        ListEmptyComponent={
          <EmptyState
            icon={Swords}
            title="No rounds together yet"
            action={{ label: 'Log a session', onPress: () => router.push('/log') }}
          />
        }
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === rounds.length - 1}>
            <ListRow
              title={formatRelativeDate(item.date, today)}
              subtitle={formatSessionTitle(item)}
              trailing={<AppText variant="row">{formatTaps(item)}</AppText>}
              hasChevron={false}
              onPress={() => router.push(`/sessions/${item.sessionId}`)}
            />
          </CardSlice>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md, paddingBottom: spacing.md } });
