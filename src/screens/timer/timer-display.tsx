import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisplayClock } from '@/components/panel/display-clock';
import { DisplayText } from '@/components/panel/display-text';
import { DotMatrixDisplay } from '@/components/panel/dot-matrix-display';
import { SegmentBar } from '@/components/panel/segment-bar';
import { useIsCompactPanel } from '@/components/panel/use-panel-sizes';
import { formatCountdown, toWholeMinutes } from '@/domain/countdown';
import { formatTaps } from '@/domain/format';
import { sumTaps } from '@/domain/records/round';
import type { Timer } from '@/domain/timer';
import type { Phase } from '@/domain/timer-plan';
import { PHASE_LABELS } from '@/domain/timer-signals';
import { colors, radii, spacing } from '@/theme';
import { timerSizes } from '@/theme/timer';

import { useEndTime } from './use-end-time';
import { useTimerState } from './use-timer';

function formatNextPhase(phase: Phase | undefined): string {
  if (!phase) {
    return 'Then log';
  }
  const label = `Next ${PHASE_LABELS[phase.kind]}`;
  return phase.kind === 'technique' ? label : `${label} ${formatCountdown(phase.durationMs)}`;
}

function Countdown({ timer, hasTotals }: { timer: Timer; hasTotals: boolean }): ReactNode {
  const state = useTimerState(timer, 'second');
  const { phases, phaseIndex, remainingMs, elapsedMs, totalMs } = state;
  const endTime = useEndTime(totalMs - elapsedMs);
  const isCompact = useIsCompactPanel();
  const phase = phases[phaseIndex];
  if (!phase) {
    return null;
  }

  const isPaused = state.status === 'paused';
  // A rest lights the whole face, so it differs from a round by more than its colour.
  const isLit = phase.kind === 'rest' && !isPaused;
  const barColor = isPaused ? 'displaySecondary' : isLit ? 'success' : 'displayActive';
  const textColor = isLit ? 'display' : barColor;
  const label = PHASE_LABELS[phase.kind];
  // The longest label fits the display's width only at the smaller size.
  const labelSize = isCompact || phase.kind === 'technique' ? 'large' : 'number';

  return (
    <View style={styles.countdown}>
      <View style={styles.row}>
        <DisplayText>{isPaused ? label : `Ends ${endTime}`}</DisplayText>
        <DisplayText color="displaySecondary" adjustsFontSizeToFit style={styles.shrinkable}>
          {formatNextPhase(phases[phaseIndex + 1])}
        </DisplayText>
      </View>
      <View style={[styles.face, isLit && styles.litFace]}>
        <DisplayText
          size={labelSize}
          color={isPaused ? 'displayActive' : textColor}
          aria-live="polite"
        >
          {isPaused ? 'Paused' : label}
        </DisplayText>
        <DisplayClock remainingMs={remainingMs} color={textColor} style={styles.clock} />
      </View>
      <View style={styles.bar}>
        <SegmentBar
          progress={remainingMs / phase.durationMs}
          color={barColor}
          height={isCompact ? timerSizes.compactSegmentHeight : timerSizes.segmentHeight}
        />
      </View>
      {hasTotals && (
        <View style={styles.row}>
          <DisplayText color="displaySecondary">{`Total ${toWholeMinutes(totalMs)} min`}</DisplayText>
          {timer.rounds.length > 0 && (
            <DisplayText color="displaySecondary">
              {`Taps ${formatTaps(sumTaps(timer.rounds.map(({ result }) => result)))}`}
            </DisplayText>
          )}
        </View>
      )}
    </View>
  );
}

/** `children` is a `DisplayBanner`, which replaces the totals. */
export function TimerDisplay({ timer, children }: PropsWithChildren<{ timer: Timer }>): ReactNode {
  return (
    <DotMatrixDisplay>
      <Countdown timer={timer} hasTotals={!children} />
      {children}
    </DotMatrixDisplay>
  );
}

const styles = StyleSheet.create({
  countdown: { flex: 1, gap: spacing.md, padding: spacing.md, paddingVertical: spacing.lg },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    paddingTop: spacing.xs,
    borderRadius: radii.field,
  },
  litFace: { backgroundColor: colors.success },
  clock: { flex: 1, width: '100%', maxHeight: timerSizes.clockMaxHeight },
  bar: { paddingHorizontal: spacing.sm },
});
