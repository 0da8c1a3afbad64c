import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import type { TrainingDay } from '@/db/repositories/progress';
import { formatCount, formatDate } from '@/domain/format';
import { getHeatmapBand } from '@/domain/heatmap';
import { listWeekDates, type LocalDate } from '@/domain/local-date';
import { colors, heatmapColors, maxFontScales, radii, sizes, spacing } from '@/theme';

type WeekStripProps = {
  day: TrainingDay;
  today: LocalDate;
  onSelectDate: (date: LocalDate) => void;
};

/** One column of the heatmap, enlarged so that each day is a touch target. */
export function WeekStrip({ day, today, onSelectDate }: WeekStripProps): ReactNode {
  function renderDate(date: LocalDate): ReactNode {
    const minutes = day.weekTotals.find((total) => total.date === date)?.minutes ?? 0;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={date === day.date}
        aria-label={`${formatDate(date, 'EEEE d MMMM')}, ${formatCount(minutes, 'minute')}`}
        disabled={date > today}
        onPress={() => onSelectDate(date)}
        style={[styles.day, date === day.date && styles.selectedDay]}
      >
        <AppText variant="caption" maxFontSizeMultiplier={maxFontScales.panel}>
          {formatDate(date, 'EEEEE')}
        </AppText>
        <AppText variant="row" maxFontSizeMultiplier={maxFontScales.panel}>
          {formatDate(date, 'd')}
        </AppText>
        <View style={[styles.cell, { backgroundColor: heatmapColors[getHeatmapBand(minutes)] }]} />
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Day" style={styles.week}>
      {listWeekDates(day.date).map(renderDate)}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
  },
  selectedDay: { borderColor: colors.accent },
  cell: { width: sizes.icon, height: sizes.icon, borderRadius: radii.belt },
});
