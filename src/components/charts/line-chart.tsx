import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { colors, spacing } from '@/theme';
import { lineChartSizes } from '@/theme/line-chart';

import { DisplayText } from '../panel/display-text';
import { DotMatrixDisplay } from '../panel/dot-matrix-display';

const { plotHeight, lineWidth, pointRadius, lastPointRadius, baselineDash } = lineChartSizes;
/** A longer series marks only its last point. */
const MAX_MARKED_POINT_COUNT = 30;

export type ChartPoint = { x: number; y: number };
type Range = readonly [min: number, max: number];

type LineChartProps = {
  title: string;
  /** Shown opposite the title, such as the latest value. */
  value?: string;
  /** The chart's one spoken summary. */
  accessibilityLabel: string;
  /** In ascending `x`. */
  points: readonly ChartPoint[];
  /** Each defaults to the extent of the points and, for `yRange`, the baseline. */
  xRange?: Range;
  yRange?: Range;
  /** A dashed reference line. */
  baseline?: { y: number; label: string };
  /** The names of the two ends of the x axis. */
  xLabels?: readonly [start: string, end: string];
  /** Shown in place of the line when there are no points. */
  emptyText?: string;
};

function getExtent(values: readonly number[]): Range {
  return [Math.min(...values), Math.max(...values)];
}

/** Maps `value` from `range` onto `length` points, leaving room for a marker at both ends. */
function scaleValue(value: number, [min, max]: Range, length: number): number {
  const fraction = max > min ? (value - min) / (max - min) : 0.5;
  return lastPointRadius + fraction * (length - 2 * lastPointRadius);
}

/** One series on a dot-matrix display. */
export function LineChart({
  title,
  value,
  accessibilityLabel,
  points,
  baseline,
  xRange = getExtent(points.map(({ x }) => x)),
  yRange = getExtent([...points, ...(baseline ? [baseline] : [])].map(({ y }) => y)),
  xLabels,
  emptyText = 'No data',
}: LineChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const toTop = (y: number): number => plotHeight - scaleValue(y, yRange, plotHeight);
  const positions = points.map(({ x, y }) => ({ x: scaleValue(x, xRange, width), y: toTop(y) }));
  const markers = positions.length > MAX_MARKED_POINT_COUNT ? positions.slice(-1) : positions;

  const plot = (
    <>
      {baseline && (
        <DisplayText
          color="displaySecondary"
          style={[styles.baselineLabel, { bottom: plotHeight - toTop(baseline.y) + spacing.xs }]}
        >
          {baseline.label}
        </DisplayText>
      )}
      <Svg width={width} height={plotHeight}>
        {baseline && (
          <Line
            x2={width}
            y1={toTop(baseline.y)}
            y2={toTop(baseline.y)}
            stroke={colors.displaySecondary}
            strokeDasharray={baselineDash}
          />
        )}
        <Polyline
          points={positions.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.displayActive}
          strokeWidth={lineWidth}
          strokeLinejoin="round"
        />
        {markers.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={index === markers.length - 1 ? lastPointRadius : pointRadius}
            fill={colors.displayActive}
          />
        ))}
      </Svg>
    </>
  );

  return (
    <DotMatrixDisplay
      isOnDark
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.chart}
    >
      <View style={styles.labels}>
        <DisplayText color="displaySecondary" style={styles.title}>
          {title}
        </DisplayText>
        {value ? <DisplayText>{value}</DisplayText> : null}
      </View>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {points.length > 0 ? plot : <DisplayText style={styles.empty}>{emptyText}</DisplayText>}
      </View>
      {xLabels && (
        <View style={styles.labels}>
          <DisplayText color="displaySecondary">{xLabels[0]}</DisplayText>
          <DisplayText color="displaySecondary">{xLabels[1]}</DisplayText>
        </View>
      )}
    </DotMatrixDisplay>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 0, gap: spacing.md, padding: spacing.lg },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  title: { flexShrink: 1 },
  plot: { height: plotHeight, justifyContent: 'center' },
  baselineLabel: { position: 'absolute' },
  empty: { textAlign: 'center' },
});
