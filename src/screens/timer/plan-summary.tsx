import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisplayText } from '@/components/panel/display-text';
import { DotMatrixDisplay } from '@/components/panel/dot-matrix-display';
import { toWholeMinutes } from '@/domain/countdown';
import { formatCount } from '@/domain/format';
import { listPhases, type PhaseKind, sumDurations, type TimerPlan } from '@/domain/timer-plan';
import { colors, radii, spacing } from '@/theme';
import { timerSizes } from '@/theme/timer';

import { useEndTime } from './use-end-time';

const PHASE_COLORS: Record<PhaseKind, string> = {
  warmUp: colors.controlInactive,
  technique: colors.displaySecondary,
  round: colors.displayActive,
  rest: colors.success,
};
/** With more phases, gaps would take most of the timeline's width. */
const MAX_SPACED_PHASE_COUNT = 32;

/** The plan's length and end time, above its phases drawn to scale. */
export function PlanSummary({ plan }: { plan: TimerPlan }): ReactNode {
  const phases = listPhases(plan);
  const totalMs = sumDurations(phases);
  const totalMinutes = toWholeMinutes(totalMs);
  const endTime = useEndTime(totalMs);
  return (
    <DotMatrixDisplay
      isOnDark
      accessible
      role="img"
      aria-label={`${formatCount(totalMinutes, 'minute')}, ends at ${endTime}`}
      style={styles.display}
    >
      <View style={styles.totals}>
        <DisplayText size="large">{`${totalMinutes} min`}</DisplayText>
        <DisplayText color="displaySecondary">{`Ends ${endTime}`}</DisplayText>
      </View>
      <View style={[styles.timeline, phases.length <= MAX_SPACED_PHASE_COUNT && styles.spaced]}>
        {phases.map(({ kind, durationMs }, index) => (
          <View
            key={index}
            style={[styles.phase, { flex: durationMs, backgroundColor: PHASE_COLORS[kind] }]}
          />
        ))}
      </View>
    </DotMatrixDisplay>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 0, gap: spacing.sm, padding: spacing.lg },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  timeline: { flexDirection: 'row', height: timerSizes.timelineHeight },
  spaced: { gap: spacing.xxs },
  phase: { borderRadius: radii.mark },
});
