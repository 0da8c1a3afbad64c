import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { splitIntoChunks } from '@/domain/collections';
import { formatDate } from '@/domain/format';
import { getHeatmapBand, HEATMAP_WEEK_COUNT, listHeatmapWeekStarts } from '@/domain/heatmap';
import { DAYS_PER_WEEK, listWeekDates, type LocalDate } from '@/domain/local-date';
import { playHaptic } from '@/services/haptics';
import { colors, heatmapColors, maxFontScales, radii, sizes, spacing } from '@/theme';
import { heatmapSizes } from '@/theme/progress';

import { AppText } from '../app-text';

/** The year is drawn as two grids, so that a day is large enough to see and to tap. */
const WEEKS_PER_GRID = HEATMAP_WEEK_COUNT / 2;
/** The columns that a month's name covers. */
const MONTH_LABEL_WEEK_COUNT = 3;
const BAND_LABELS = ['None', 'To 1 h', 'To 2 h', 'More'];

const { cellPitch, cellSize, cellRadius } = heatmapSizes;
const GRID_WIDTH = WEEKS_PER_GRID * cellPitch;
const GRID_HEIGHT = DAYS_PER_WEEK * cellPitch;

/** Returns the path of the rounded square in a column and row. */
function createCellPath(column: number, row: number): string {
  const inset = (cellPitch - cellSize) / 2;
  const side = cellSize - 2 * cellRadius;
  const arc = `a${cellRadius} ${cellRadius} 0 0 1`;
  return [
    `M${column * cellPitch + inset + cellRadius} ${row * cellPitch + inset}`,
    `h${side}${arc} ${cellRadius} ${cellRadius}`,
    `v${side}${arc} ${-cellRadius} ${cellRadius}`,
    `h${-side}${arc} ${-cellRadius} ${-cellRadius}`,
    `v${-side}${arc} ${cellRadius} ${-cellRadius}z`,
  ].join('');
}

/** Returns a label for each month whose first full week is in `weeks` and whose name fits. */
function listMonthLabels(weeks: readonly LocalDate[][]): { name: string; column: number }[] {
  const mondays = weeks.map(([monday = '']) => monday);
  const firstWeeks = mondays
    .map((monday, column) => ({ monday, column }))
    .filter(({ monday }, index) => monday.slice(0, 7) !== mondays[index - 1]?.slice(0, 7));
  return firstWeeks
    .filter(
      ({ column }, index) =>
        (firstWeeks[index + 1]?.column ?? weeks.length + 1) - column >= MONTH_LABEL_WEEK_COUNT,
    )
    .map(({ monday, column }) => ({ name: formatDate(monday, 'MMM'), column }));
}

type HeatmapProps = {
  today: LocalDate;
  minutesByDate: ReadonlyMap<LocalDate, number>;
  onSelectDate: (date: LocalDate) => void;
};

function HeatmapGrid({
  weeks,
  today,
  minutesByDate,
  onSelectDate,
}: HeatmapProps & { weeks: readonly LocalDate[][] }): ReactNode {
  const [width, setWidth] = useState(GRID_WIDTH);
  const cells = weeks
    .flatMap((dates, column) => dates.map((date, row) => ({ date, column, row })))
    .filter(({ date }) => date <= today)
    .map(({ date, column, row }) => ({
      date,
      band: getHeatmapBand(minutesByDate.get(date) ?? 0),
      path: createCellPath(column, row),
    }));
  const todayCell = cells.find(({ date }) => date === today);

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }, isSuccess) => {
      const pitch = width / WEEKS_PER_GRID;
      const date = weeks[Math.floor(x / pitch)]?.[Math.floor(y / pitch)];
      if (isSuccess && date && date <= today) {
        playHaptic('selection');
        onSelectDate(date);
      }
    });

  return (
    <View>
      <View style={styles.months}>
        {listMonthLabels(weeks).map(({ name, column }) => (
          <AppText
            key={column}
            variant="caption"
            maxFontSizeMultiplier={maxFontScales.panel}
            style={[styles.month, { left: `${(100 * column) / WEEKS_PER_GRID}%` }]}
          >
            {name}
          </AppText>
        ))}
      </View>
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View
          testID="heatmap-grid"
          collapsable={false}
          style={styles.grid}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}>
            {/* One path per band replaces 182 native views. */}
            {heatmapColors.map((color, band) => (
              <Path
                key={color}
                fill={color}
                d={cells.map((cell) => (cell.band === band ? cell.path : '')).join('')}
              />
            ))}
            {todayCell && <Path d={todayCell.path} fill="none" stroke={colors.text} />}
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}

/** The last 52 weeks, one column a week from Monday down. `label` is its spoken summary. */
export function Heatmap({ label, ...props }: HeatmapProps & { label: string }): ReactNode {
  const grids = useMemo(
    () => splitIntoChunks(listHeatmapWeekStarts(props.today).map(listWeekDates), WEEKS_PER_GRID),
    [props.today],
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.heatmap}>
      {grids.map((weeks, index) => (
        <HeatmapGrid key={index} weeks={weeks} {...props} />
      ))}
    </View>
  );
}

export function HeatmapLegend(): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {heatmapColors.map((color, band) => (
        <View key={color} style={styles.legendEntry}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <AppText variant="caption">{BAND_LABELS[band]}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heatmap: { gap: spacing.sm },
  months: { height: spacing.xl },
  month: { position: 'absolute', bottom: spacing.xxs, paddingLeft: sizes.hairline },
  grid: { aspectRatio: GRID_WIDTH / GRID_HEIGHT },
  legend: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: cellSize, height: cellSize, borderRadius: radii.mark },
});
