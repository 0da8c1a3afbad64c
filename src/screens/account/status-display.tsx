import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisplayText } from '@/components/panel/display-text';
import { DotMatrixDisplay } from '@/components/panel/dot-matrix-display';
import { createRange } from '@/domain/collections';
import { colors, radii, sizes, spacing } from '@/theme';

const SEGMENTS = createRange(1, 20);

export type StatusDisplayProps = {
  label: string;
  headline: string;
  detail: string;
  /** From 0 to 1. Without it there is no bar. */
  progress?: number;
};

export function StatusDisplay({
  label,
  headline,
  detail,
  progress,
}: StatusDisplayProps): ReactNode {
  return (
    <DotMatrixDisplay
      isOnDark
      accessible
      role="group"
      aria-label={`${label}: ${headline}. ${detail}`}
      style={styles.display}
    >
      <DisplayText color="displaySecondary">{label}</DisplayText>
      <DisplayText size="large">{headline}</DisplayText>
      <DisplayText color="displaySecondary" numberOfLines={2}>
        {detail}
      </DisplayText>
      {progress !== undefined && (
        <View style={styles.bar}>
          {SEGMENTS.map((segment) => (
            <View
              key={segment}
              style={[styles.segment, segment <= progress * SEGMENTS.length && styles.filled]}
            />
          ))}
        </View>
      )}
    </DotMatrixDisplay>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 0, gap: spacing.sm, padding: spacing.xl },
  bar: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  segment: {
    flex: 1,
    height: sizes.dot,
    borderRadius: radii.mark,
    backgroundColor: colors.displayInactive,
  },
  filled: { backgroundColor: colors.displayActive },
});
