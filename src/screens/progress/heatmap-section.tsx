import { router } from 'expo-router';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heatmap, HeatmapLegend } from '@/components/charts/heatmap';
import { Card } from '@/components/sheet/card';
import { IconButton } from '@/components/sheet/icon-button';
import { SectionLabel } from '@/components/sheet/section-label';
import type { DailyTotal } from '@/db/repositories/training-totals';
import { formatCount } from '@/domain/format';
import type { LocalDate } from '@/domain/local-date';
import { sumTraining } from '@/domain/rank-history';
import { spacing } from '@/theme';

function openDay(date: LocalDate): void {
  router.navigate({ pathname: '/day', params: { date } });
}

type HeatmapSectionProps = { dailyTotals: readonly DailyTotal[]; today: LocalDate };

export function HeatmapSection({ dailyTotals, today }: HeatmapSectionProps): ReactNode {
  const sessions = formatCount(sumTraining(dailyTotals).sessionCount, 'session');
  return (
    <>
      <SectionLabel title="Last 52 weeks" value={sessions} />
      <Card style={styles.card}>
        <Heatmap
          label={`${sessions} on ${formatCount(dailyTotals.length, 'day')} in the last 52 weeks`}
          today={today}
          minutesByDate={new Map(dailyTotals.map(({ date, minutes }) => [date, minutes]))}
          onSelectDate={openDay}
        />
        <View style={styles.footer}>
          <HeatmapLegend />
          <IconButton
            label="Browse days"
            icon={CalendarIcon}
            onPress={() => openDay(dailyTotals.at(-1)?.date ?? today)}
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
