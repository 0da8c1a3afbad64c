import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LineChart } from '@/components/charts/line-chart';
import { DisplayText } from '@/components/panel/display-text';
import { DotMatrixDisplay } from '@/components/panel/dot-matrix-display';
import { SegmentBar } from '@/components/panel/segment-bar';
import { formatCount, formatDate } from '@/domain/format';
import {
  formatHealingStatus,
  getCurrentSeverity,
  getExpectedHealDate,
  getHealingFigure,
  getHealingProgress,
  listSeverityHistory,
} from '@/domain/injury';
import { countDaysBetween } from '@/domain/local-date';
import { type Injury, MAX_SEVERITY } from '@/domain/records/injury';
import { useToday } from '@/hooks/use-today';
import { spacing } from '@/theme';
import { healingBarSizes } from '@/theme/injuries';

/** The days left, and a bar from the start date to the expected or actual heal date. */
export function HealingDisplay({ injury }: { injury: Injury }): ReactNode {
  const today = useToday();
  const { dayCount, suffix } = getHealingFigure(injury, today);
  const progress = injury.healedDate ? 1 : getHealingProgress(injury, today);
  const startDate = formatDate(injury.startDate);
  const endDate = formatDate(injury.healedDate ?? getExpectedHealDate(injury));
  const endLabel = injury.healedDate ? 'Healed' : 'Expected';

  return (
    <DotMatrixDisplay
      isOnDark
      accessible
      role="img"
      aria-label={`${formatHealingStatus(injury, today)}. Started ${startDate}. ${endLabel} ${endDate}`}
      style={styles.display}
    >
      <View style={styles.figure}>
        <DisplayText size="number">{dayCount}</DisplayText>
        <DisplayText size="medium">{`${dayCount === 1 ? 'day' : 'days'} ${suffix}`}</DisplayText>
      </View>
      <SegmentBar progress={progress} height={healingBarSizes.height} />
      <View style={styles.dates}>
        <View>
          <DisplayText color="displaySecondary">Started</DisplayText>
          <DisplayText>{startDate}</DisplayText>
        </View>
        <View style={styles.endDate}>
          <DisplayText color="displaySecondary">{endLabel}</DisplayText>
          <DisplayText>{endDate}</DisplayText>
        </View>
      </View>
    </DotMatrixDisplay>
  );
}

/** Renders nothing until there are two values to join. */
export function SeverityChart({ injury }: { injury: Injury }): ReactNode {
  const history = listSeverityHistory(injury);
  const first = history[0];
  const last = history.at(-1);
  if (!first || !last || first === last) {
    return null;
  }
  return (
    <LineChart
      title="Severity"
      value={`${getCurrentSeverity(injury)} of ${MAX_SEVERITY}`}
      accessibilityLabel={`Severity from ${first.severity} to ${last.severity} over ${formatCount(injury.checkIns.length, 'check-in')}`}
      points={history.map(({ date, severity }) => ({
        x: countDaysBetween(first.date, date),
        y: severity,
      }))}
      yRange={[1, MAX_SEVERITY]}
      xLabels={[formatDate(first.date, 'd MMM'), formatDate(last.date, 'd MMM')]}
    />
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 0, gap: spacing.md, padding: spacing.lg },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  dates: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  endDate: { alignItems: 'flex-end' },
});
