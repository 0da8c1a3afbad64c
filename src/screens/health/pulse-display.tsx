import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { DisplayText } from '@/components/panel/display-text';
import { DotMatrixDisplay } from '@/components/panel/dot-matrix-display';
import { createRange } from '@/domain/collections';
import { colors, sizes, spacing } from '@/theme';

/** The trace's row in each column of one heartbeat, from the top. */
const BEAT_ROWS = [7, 7, 7, 6, 7, 7, 8, 3, 0, 5, 10, 7, 7, 6, 5, 6, 7, 7];
const TRACE_ROWS = [...BEAT_ROWS, ...BEAT_ROWS, 7];
const ROW_COUNT = Math.max(...BEAT_ROWS) + 1;
const DOT_RADIUS = 0.38;

/** Each column is lit from its row up to the row of the previous column, which joins the trace. */
const DOTS = TRACE_ROWS.flatMap((row, column) => {
  const previousRow = TRACE_ROWS[column - 1] ?? row;
  const firstRow = previousRow + Math.sign(row - previousRow);
  return createRange(Math.min(firstRow, row), Math.max(firstRow, row)).map((dotRow) => ({
    x: column + 0.5,
    y: dotRow + 0.5,
  }));
});

/** A dot-matrix heartbeat above the state of the link. */
export function PulseDisplay({ caption }: { caption: string }): ReactNode {
  return (
    <DotMatrixDisplay isOnDark style={styles.display}>
      <Svg aria-hidden viewBox={`0 0 ${TRACE_ROWS.length} ${ROW_COUNT}`} style={styles.trace}>
        {DOTS.map(({ x, y }) => (
          <Circle key={`${x}:${y}`} cx={x} cy={y} r={DOT_RADIUS} fill={colors.displayActive} />
        ))}
      </Svg>
      <DisplayText color="displaySecondary">{caption}</DisplayText>
    </DotMatrixDisplay>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 0, alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  trace: {
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    aspectRatio: TRACE_ROWS.length / ROW_COUNT,
  },
});
