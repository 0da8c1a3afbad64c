import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { Notice } from '@/components/sheet/notice';
import { Sheet } from '@/components/sheet/sheet';
import { getWorkoutSessionValues, saveWorkoutSession } from '@/db/repositories/health';
import { formatCount } from '@/domain/format';
import { MIN_DURATION_MIN } from '@/domain/records/session';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { SessionForm } from '@/screens/sessions/session-form';

import { type HealthLink, useHealthLink, useRecentWorkouts } from './use-health';

function WorkoutForm({ store, profileId }: HealthLink): ReactNode {
  const { workoutId } = useLocalSearchParams<{ workoutId: string }>();
  const { data: workouts, isPending } = useRecentWorkouts(store);
  const workout = workouts?.find(({ id }) => id === workoutId);
  const values = useDatabaseQuery(
    ['workoutSessionValues', profileId, workout],
    async (reader) => (workout ? getWorkoutSessionValues(reader, profileId, workout) : null),
    { shouldKeepPrevious: true },
  );

  if (!workout && !isPending) {
    return <MissingRecordSheet title="Workout" />;
  }
  if (!values) {
    return <Sheet title="Log session" />;
  }
  return (
    <SessionForm
      draftKey={`workout:${workoutId}`}
      initialValues={values}
      save={saveWorkoutSession}
      header={
        <Notice
          message={`Your watch recorded ${formatCount(values.durationMin, 'minute')}, which is too ${values.durationMin < MIN_DURATION_MIN ? 'short' : 'long'} for a session.`}
        />
      }
    />
  );
}

/** The session form for a watch workout that is too short or too long to log as it is. */
export function LogWorkoutScreen(): ReactNode {
  const link = useHealthLink();
  if (link === undefined) {
    return <Sheet title="Log session" />;
  }
  return link ? <WorkoutForm {...link} /> : <Redirect href="/health" />;
}
