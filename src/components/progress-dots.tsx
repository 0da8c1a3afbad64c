import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { createRange } from '@/domain/collections';
import { colors, radii, shadows, sizes, spacing } from '@/theme';

type ProgressDotsProps = {
  totalCount: number;
  doneCount: number;
  /** Marks the first dot that is not done as the current one. */
  hasCurrent?: boolean;
  isOnPanel?: boolean;
};

/** Decorative: the parent states the progress in its label. */
export function ProgressDots({
  totalCount,
  doneCount,
  hasCurrent,
  isOnPanel,
}: ProgressDotsProps): ReactNode {
  function getDotStyle(index: number): ViewStyle {
    if (index < doneCount) {
      return styles.done;
    }
    if (index === doneCount && hasCurrent) {
      return styles.current;
    }
    return { backgroundColor: isOnPanel ? colors.panelDotInactive : colors.controlInactive };
  }

  return (
    <View aria-hidden style={styles.row}>
      {createRange(0, totalCount - 1).map((index) => (
        <View key={index} style={[styles.dot, getDotStyle(index)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.round },
  done: { backgroundColor: colors.success, boxShadow: shadows.successDot },
  current: { backgroundColor: colors.accent, boxShadow: shadows.accentDot },
});
