import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/domain/format';
import { useLargeText } from '@/hooks/use-large-text';
import { colors, radii, sizes, spacing } from '@/theme';
import { chartSizes } from '@/theme/progress';

import { AppText } from '../app-text';
import { RowCard } from '../sheet/card';
import { Touchable } from '../touchable';

export type RankedBar = { key: string; label: string; value: number; onPress?: () => void };

type RankedBarListProps = {
  /** Drawn in this order. The bars with the highest value are highlighted. */
  bars: readonly RankedBar[];
};

/** A card with one row per item: its label, a bar in proportion to the highest, and its value. */
export function RankedBarList({ bars }: RankedBarListProps): ReactNode {
  const isLargeText = useLargeText();
  const maxValue = Math.max(...bars.map(({ value }) => value));

  function renderBar({ key, label, value, onPress }: RankedBar): ReactNode {
    const content = (
      <>
        <AppText variant="control" style={isLargeText ? styles.fullWidthLabel : styles.label}>
          {label}
        </AppText>
        <View style={styles.track}>
          {value > 0 && (
            <View
              style={[
                styles.bar,
                value === maxValue && styles.highestBar,
                { width: `${(100 * value) / maxValue}%` },
              ]}
            />
          )}
        </View>
        <AppText variant="row" style={styles.value}>
          {formatNumber(value)}
        </AppText>
      </>
    );
    const rowProps = {
      'aria-label': `${label}: ${formatNumber(value)}`,
      style: [styles.row, isLargeText && styles.wrappedRow],
    };
    return onPress ? (
      <Touchable key={key} onPress={onPress} {...rowProps}>
        {content}
      </Touchable>
    ) : (
      <View key={key} accessible role="group" {...rowProps}>
        {content}
      </View>
    );
  }

  return <RowCard>{bars.map(renderBar)}</RowCard>;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  wrappedRow: { flexWrap: 'wrap', rowGap: 0 },
  label: { width: '46%' },
  fullWidthLabel: { width: '100%' },
  track: { flex: 1 },
  bar: {
    minWidth: chartSizes.barHeight,
    height: chartSizes.barHeight,
    borderRadius: radii.round,
    backgroundColor: colors.secondaryText,
  },
  highestBar: { backgroundColor: colors.text },
  value: { minWidth: chartSizes.barValueWidth, textAlign: 'right' },
});
