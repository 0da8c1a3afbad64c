import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  MilestoneSummary,
  MonthSummary,
  PeriodSummary,
} from '@/db/repositories/share-summaries';
import { createRange } from '@/domain/collections';
import { formatCount, formatDate, formatHours, formatNumber } from '@/domain/format';
import { getHeatmapBand } from '@/domain/heatmap';
import {
  addLocalDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekdayIndex,
} from '@/domain/local-date';
import { getMonthEnd } from '@/domain/local-month';
import { radii, spacing } from '@/theme';
import { shareHeatmapColors, shareSizes } from '@/theme/progress';

import { type PatchContent, type PatchFigure, PatchText } from './patch';

/** Leaves out the figures that are zero or unknown. `extra` is the third. */
function listFigures(
  { minutes, roundCount, mostLandedName }: PeriodSummary,
  extra: { label: string; value: string | null },
): PatchFigure[] {
  return [
    { label: 'On the mat', value: formatHours(minutes) },
    { label: 'Rounds', value: roundCount > 0 ? formatNumber(roundCount) : null },
    extra,
    { label: 'Most landed', value: mostLandedName },
  ].flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}

export function createMilestoneContent(name: string, summary: MilestoneSummary): PatchContent {
  const { milestone, date, rank, bestStreak } = summary;
  return {
    title: `${milestone} sessions`,
    dateLabel: formatDate(date),
    name,
    rank,
    artwork: (
      <View style={styles.milestone}>
        <PatchText variant="milestone">{milestone}</PatchText>
        <PatchText variant="unit">Sessions</PatchText>
      </View>
    ),
    figures: listFigures(summary, {
      label: 'Best streak',
      value: bestStreak > 0 ? formatCount(bestStreak, 'week') : null,
    }),
  };
}

/** The month as a calendar from Monday, each day in the colour of its heatmap band. */
function MonthGrid({ summary: { monthStart, dailyTotals } }: { summary: MonthSummary }): ReactNode {
  const lastDayIndex = countDaysBetween(monthStart, getMonthEnd(monthStart));
  return (
    <View style={styles.grid}>
      {createRange(-getWeekdayIndex(monthStart), lastDayIndex).map((dayIndex) => {
        const date = addLocalDays(monthStart, dayIndex);
        const band = getHeatmapBand(dailyTotals.find((day) => day.date === date)?.minutes ?? 0);
        return (
          <View
            key={date}
            style={[styles.day, dayIndex >= 0 && { backgroundColor: shareHeatmapColors[band] }]}
          />
        );
      })}
    </View>
  );
}

export function createMonthContent(name: string, summary: MonthSummary): PatchContent {
  const { monthStart, sessionCount, rank, mostDrilledName } = summary;
  const monthName = formatDate(monthStart, 'MMMM');
  return {
    title: `${formatCount(sessionCount, 'session')} in ${monthName}`,
    dateLabel: formatDate(monthStart, 'yyyy'),
    name,
    rank,
    artwork: (
      <>
        <PatchText variant="month">{monthName}</PatchText>
        <View style={styles.month}>
          <View>
            <PatchText variant="count">{sessionCount}</PatchText>
            <PatchText variant="brand">{sessionCount === 1 ? 'Session' : 'Sessions'}</PatchText>
          </View>
          <MonthGrid summary={summary} />
        </View>
      </>
    ),
    figures: listFigures(summary, { label: 'Drilled', value: mostDrilledName }),
  };
}

const { dayCell, dayGap } = shareSizes;

const styles = StyleSheet.create({
  milestone: { alignItems: 'center' },
  month: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
  },
  grid: {
    // The spare gap absorbs pixel rounding, which would otherwise wrap the seventh day.
    width: DAYS_PER_WEEK * (dayCell + dayGap),
    marginRight: -dayGap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: dayGap,
  },
  day: { width: dayCell, height: dayCell, borderRadius: radii.mark },
});
