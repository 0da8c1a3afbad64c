import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { DisplayText } from '@/components/panel/display-text';
import { DotMatrixDisplay } from '@/components/panel/dot-matrix-display';
import { type ColorName, colors, radii, spacing, typography } from '@/theme';
import { columnChartSizes } from '@/theme/statistics';

const { plotHeight, maxColumnWidth, minColumnHeight } = columnChartSizes;
/** More columns than this are too narrow for a figure and a label each. */
const MAX_LABELLED_COLUMN_COUNT = 12;
/** Up to this many columns have room for a full label. */
const MAX_WIDE_COLUMN_COUNT = 6;

export type Column = {
  /** Unique, such as "Jan 2027". */
  name: string;
  label: string;
  narrowLabel: string;
  value: number;
  /** Drawn downwards from the axis, at the same scale. */
  lowerValue?: number;
};

type ColumnChartProps = {
  title: string;
  /** Names the lower series, below the plot. */
  lowerTitle?: string;
  accessibilityLabel: string;
  columns: readonly Column[];
  formatValue: (value: number) => string;
};

function Figure({ text, color }: { text: string; color: ColorName }): ReactNode {
  return (
    <AppText
      variant="caption"
      color={color}
      isCentered
      allowFontScaling={false}
      numberOfLines={1}
      style={styles.figure}
    >
      {text}
    </AppText>
  );
}

/** Columns on a dot-matrix display, with an optional second series mirrored below the axis. */
export function ColumnChart({
  title,
  lowerTitle,
  accessibilityLabel,
  columns,
  formatValue,
}: ColumnChartProps): ReactNode {
  const maxValue = Math.max(...columns.map(({ value }) => value));
  const maxLowerValue = Math.max(...columns.map(({ lowerValue = 0 }) => lowerValue));
  const pointsPerUnit = plotHeight / (maxValue + maxLowerValue || 1);
  const hasFigures = columns.length <= MAX_LABELLED_COLUMN_COUNT;

  function renderSeries(field: 'value' | 'lowerValue', color: ColorName): ReactNode {
    const isLower = field === 'lowerValue';
    return (
      <View style={styles.series}>
        {columns.map(({ name, [field]: value = 0 }) => (
          <View key={name} style={[styles.column, isLower && styles.lowerColumn]}>
            {hasFigures && value > 0 && <Figure text={formatValue(value)} color={color} />}
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(value * pointsPerUnit, minColumnHeight),
                  backgroundColor: colors[value > 0 ? color : 'control'],
                },
              ]}
            />
          </View>
        ))}
      </View>
    );
  }

  function renderTitle(text: string, color: ColorName, highestValue: number): ReactNode {
    return (
      <View style={styles.ends}>
        <DisplayText color={color} style={styles.title}>
          {text}
        </DisplayText>
        {!hasFigures && (
          <DisplayText color={color}>{`Max ${formatValue(highestValue)}`}</DisplayText>
        )}
      </View>
    );
  }

  const axis = hasFigures ? (
    <View style={styles.series}>
      {columns.map(({ name, label, narrowLabel }) => (
        <View key={name} style={styles.column}>
          <Figure
            text={columns.length <= MAX_WIDE_COLUMN_COUNT ? label : narrowLabel}
            color="secondaryText"
          />
        </View>
      ))}
    </View>
  ) : (
    <View style={styles.ends}>
      <Figure text={columns[0]?.name ?? ''} color="secondaryText" />
      <Figure text={columns.at(-1)?.name ?? ''} color="secondaryText" />
    </View>
  );

  return (
    <DotMatrixDisplay
      isOnDark
      testID="fixed-size-text"
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.chart}
    >
      {renderTitle(title, lowerTitle ? 'displayActive' : 'displaySecondary', maxValue)}
      <View style={styles.plot}>
        {renderSeries('value', 'displayActive')}
        {lowerTitle && renderSeries('lowerValue', 'secondaryText')}
      </View>
      {axis}
      {lowerTitle && renderTitle(lowerTitle, 'secondaryText', maxLowerValue)}
    </DotMatrixDisplay>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 0, gap: spacing.sm, padding: spacing.lg },
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  title: { flexShrink: 1 },
  plot: { minHeight: plotHeight, justifyContent: 'flex-end', gap: spacing.xxs },
  series: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  lowerColumn: { flexDirection: 'column-reverse' },
  bar: { width: '72%', maxWidth: maxColumnWidth, borderRadius: radii.mark },
  figure: { fontSize: typography.badge.fontSize },
});
