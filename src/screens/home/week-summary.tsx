import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisplayText } from '@/components/panel/display-text';
import { useIsCompactPanel } from '@/components/panel/use-panel-sizes';
import type { HomeSummary } from '@/db/repositories/home';
import { formatCount, formatDate } from '@/domain/format';
import { getWeekNumber, listWeekDates, type LocalDate } from '@/domain/local-date';
import { colors, panelSizes, radii, sizes, spacing } from '@/theme';

const MINUTES_PER_BAR = 25;
/** Top to bottom. */
const BAR_LEVELS = [5, 4, 3, 2, 1, 0];

function DayColumn({
  date,
  minutes,
  isToday,
}: {
  date: LocalDate;
  minutes: number;
  isToday: boolean;
}): ReactNode {
  return (
    <View style={styles.day}>
      {BAR_LEVELS.map((level) => (
        <View
          key={level}
          style={[styles.bar, minutes > level * MINUTES_PER_BAR && styles.litBar]}
        />
      ))}
      <View style={[styles.dayLabel, isToday && styles.today]}>
        <DisplayText color={isToday ? 'displayActive' : 'displaySecondary'}>
          {formatDate(date, 'EEEEE')}
        </DisplayText>
      </View>
    </View>
  );
}

export function WeekSummary({
  summary,
  today,
}: {
  summary: HomeSummary;
  today: LocalDate;
}): ReactNode {
  const { streak, sessionCount, minutes, dailyTotals } = summary;
  const isCompact = useIsCompactPanel();
  const spokenSummary = `${formatCount(sessionCount, 'session')} and ${formatCount(minutes, 'minute')} this week. Streak: ${formatCount(streak, 'week')}.`;

  return (
    <View
      accessible
      role="img"
      aria-label={spokenSummary}
      style={[styles.summary, isCompact && styles.compactSummary]}
    >
      <View style={styles.row}>
        <DisplayText>{`Week ${getWeekNumber(today)}`}</DisplayText>
        <DisplayText>{`Streak ${streak}`}</DisplayText>
      </View>
      <View>
        <View style={[styles.row, styles.figures]}>
          <DisplayText size={isCompact ? 'number' : 'largeNumber'}>{sessionCount}</DisplayText>
          <DisplayText size={isCompact ? 'large' : 'number'}>{minutes}</DisplayText>
        </View>
        <View style={[styles.row, styles.figureLabels]}>
          <DisplayText color="displaySecondary">
            {sessionCount === 1 ? 'Session' : 'Sessions'}
          </DisplayText>
          <DisplayText color="displaySecondary">Minutes</DisplayText>
        </View>
      </View>
      <View style={styles.days}>
        {listWeekDates(today).map((date) => (
          <DayColumn
            key={date}
            date={date}
            minutes={dailyTotals.find((day) => day.date === date)?.minutes ?? 0}
            isToday={date === today}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, justifyContent: 'space-between', padding: spacing.xl },
  compactSummary: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  figures: { alignItems: 'baseline' },
  figureLabels: { marginTop: -spacing.sm },
  days: { flexDirection: 'row', gap: spacing.sm },
  day: { flex: 1, gap: radii.mark },
  bar: {
    height: panelSizes.dayBarHeight,
    borderRadius: radii.mark,
    backgroundColor: colors.displayInactive,
  },
  litBar: { backgroundColor: colors.displayActive },
  dayLabel: {
    alignItems: 'center',
    marginTop: spacing.xs,
    borderRadius: radii.belt,
    borderWidth: sizes.hairline,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.displayActive },
});
