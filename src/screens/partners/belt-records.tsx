import { router } from 'expo-router';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BeltBar } from '@/components/belt-bar';
import { RowCard } from '@/components/sheet/card';
import { EmptyState } from '@/components/sheet/empty-state';
import { type BeltRecord, listBeltRecords } from '@/db/repositories/partners';
import { formatBelt, formatCount, formatTaps } from '@/domain/format';
import { sumTapRecords } from '@/domain/partner-trend';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { colors, radii, spacing } from '@/theme';

import { describeRecord, RecordHeading } from './record-heading';

function BeltRecordRow({ record }: { record: BeltRecord }): ReactNode {
  const { belt, tapsGiven, tapsReceived, roundCount } = record;
  return (
    <View
      accessible
      role="group"
      aria-label={`${formatBelt(belt)} belts: ${describeRecord(record)}`}
      style={styles.row}
    >
      <View style={styles.line}>
        <BeltBar belt={belt} size="small" />
        <View style={styles.name}>
          <AppText variant="row">{formatBelt(belt)}</AppText>
          <AppText variant="secondary">{formatCount(roundCount, 'round')}</AppText>
        </View>
        <AppText variant="row">{formatTaps(record)}</AppText>
      </View>
      <View style={styles.bar}>
        <View style={[styles.given, { flex: tapsGiven }]} />
        <View style={{ flex: tapsReceived }} />
      </View>
    </View>
  );
}

/** The profile's whole record, and its record against each belt. */
export function BeltRecords({ profileId }: { profileId: string }): ReactNode {
  const records = useDatabaseQuery(['beltRecords', profileId], (reader) =>
    listBeltRecords(reader, profileId),
  );
  if (!records) {
    return null;
  }
  if (records.length === 0) {
    return (
      <EmptyState
        icon={Swords}
        title="No rounds yet"
        action={{ label: 'Log a session', onPress: () => router.push('/log') }}
      />
    );
  }
  return (
    <>
      <RecordHeading record={sumTapRecords(records)} />
      <RowCard>
        {records.map((record) => (
          <BeltRecordRow key={record.belt} record={record} />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  name: { flexGrow: 1 },
  bar: {
    height: spacing.xs,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.controlInactive,
  },
  given: { backgroundColor: colors.accent },
});
