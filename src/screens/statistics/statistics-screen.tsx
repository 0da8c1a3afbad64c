import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactNode, useState } from 'react';

import { ProGate } from '@/components/pro-gate';
import { EmptyState } from '@/components/sheet/empty-state';
import { SegmentedControl } from '@/components/sheet/segmented-control';
import { Sheet } from '@/components/sheet/sheet';
import { getStatistics } from '@/db/repositories/statistics';
import { KIND_LABELS } from '@/domain/format';
import { TREND_RANGES, type TrendRange } from '@/domain/partner-trend';
import { SESSION_KINDS } from '@/domain/records/session';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';

import { DrillingSection, EffortSection, TapsSection, VolumeSection } from './statistics-sections';

const KIND_FILTERS = ['both', ...SESSION_KINDS] as const;
const KIND_FILTER_LABELS = { both: 'Both', ...KIND_LABELS };

function StatisticsSheet(): ReactNode {
  const profileId = useActiveProfile().id;
  const today = useToday();
  const [period, setPeriod] = useState<TrendRange>('1 year');
  const [kindFilter, setKindFilter] = useState<(typeof KIND_FILTERS)[number]>('both');
  const filter = { profileId, today, period, kind: kindFilter === 'both' ? null : kindFilter };
  const statistics = useDatabaseQuery(
    ['statistics', filter],
    (reader) => getStatistics(reader, filter),
    { shouldKeepPrevious: true },
  );

  return (
    <Sheet title="Statistics" subtitle={useProfileLabel(profileId)}>
      <SegmentedControl
        label="Period"
        options={TREND_RANGES}
        value={period}
        formatOption={String}
        onChange={setPeriod}
      />
      <SegmentedControl
        label="Gi or no-gi"
        options={KIND_FILTERS}
        value={kindFilter}
        formatOption={(option) => KIND_FILTER_LABELS[option]}
        onChange={setKindFilter}
      />
      {statistics?.summary.sessionCount === 0 && (
        <EmptyState
          icon={ChartLine}
          title="No sessions in this period"
          action={{ label: 'Log a session', onPress: () => router.navigate('/log') }}
        />
      )}
      {statistics && statistics.summary.sessionCount > 0 && (
        <>
          <VolumeSection statistics={statistics} />
          <TapsSection statistics={statistics} />
          <EffortSection statistics={statistics} />
          <DrillingSection statistics={statistics} />
        </>
      )}
    </Sheet>
  );
}

/** Statistics are derived and have no records of their own, so there is no read-only state. */
export function StatisticsScreen(): ReactNode {
  return (
    <ProGate feature="statistics" hasRecords={false}>
      <StatisticsSheet />
    </ProGate>
  );
}
