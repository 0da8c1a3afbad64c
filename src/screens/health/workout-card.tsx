import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/sheet/button';
import { Card } from '@/components/sheet/card';
import { ChoiceChip } from '@/components/sheet/choice-chip';
import { type Statistic, StatisticsRow } from '@/components/sheet/statistics-row';
import {
  formatNumber,
  formatRelativeDate,
  formatSessionTitle,
  formatTimeOfDay,
} from '@/domain/format';
import { toLocalDate, toStartMinute } from '@/domain/local-date';
import { getWorkoutMinutes, type MeasuredWorkout, type WorkoutOffer } from '@/domain/workout';
import { use24HourClock } from '@/hooks/use-24-hour-clock';
import { useToday } from '@/hooks/use-today';
import { spacing } from '@/theme';

const ACTIVITY_LABELS = { martialArts: 'Martial arts', wrestling: 'Wrestling' } as const;

function listStatistics(workout: MeasuredWorkout): Statistic[] {
  const { heartRate } = workout;
  return [
    { value: formatNumber(getWorkoutMinutes(workout)), label: 'Minutes' },
    { value: String(heartRate?.heartRateAvg ?? '–'), label: 'Average bpm' },
    { value: String(heartRate?.heartRateMax ?? '–'), label: 'Highest bpm' },
  ];
}

type WorkoutCardProps = WorkoutOffer & {
  onLog: () => void;
  onAttach: (sessionId: string) => void;
};

export function WorkoutCard({ workout, session, onLog, onAttach }: WorkoutCardProps): ReactNode {
  const uses24HourClock = use24HourClock();
  const date = formatRelativeDate(toLocalDate(workout.startsAt), useToday());
  const start = `${date}, ${formatTimeOfDay(toStartMinute(workout.startsAt), uses24HourClock)}`;
  const actionLabel = session ? 'Attach' : 'Log';

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="row">{start}</AppText>
          <AppText variant="secondary">{ACTIVITY_LABELS[workout.activity]}</AppText>
        </View>
        <ChoiceChip
          label={actionLabel}
          icon={session ? Link : Plus}
          accessibilityLabel={`${actionLabel} the workout of ${start}`}
          onPress={session ? () => onAttach(session.id) : onLog}
        />
      </View>
      <StatisticsRow statistics={listStatistics(workout)} />
      {session && (
        <View style={[styles.row, styles.overlap]}>
          <AppText variant="secondary" style={styles.overlapText}>
            {`Overlaps ${formatSessionTitle(session).toLowerCase()}, ${formatTimeOfDay(session.startMinute, uses24HourClock)}`}
          </AppText>
          <Button variant="link" label="Log separately" onPress={onLog} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1 },
  overlap: { marginBottom: -spacing.sm, marginRight: -spacing.sm, rowGap: 0 },
  overlapText: { flexGrow: 1, flexBasis: '45%' },
});
