import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRange } from '@/domain/collections';
import { type ColorName, colors, radii, spacing } from '@/theme';

const SEGMENT_NUMBERS = createRange(1, 20);

type SegmentBarProps = {
  /** From 0 to 1. It rounds up to whole segments, and the first is always lit. */
  progress: number;
  height: number;
  color?: ColorName;
};

/** A decorative progress bar for a dot-matrix display. */
export function SegmentBar({
  progress,
  height,
  color = 'displayActive',
}: SegmentBarProps): ReactNode {
  const litCount = Math.max(1, Math.ceil(progress * SEGMENT_NUMBERS.length));
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {SEGMENT_NUMBERS.map((number) => (
        <View
          key={number}
          style={[styles.segment, number <= litCount && { backgroundColor: colors[color] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, borderRadius: radii.mark, backgroundColor: colors.displayInactive },
});
