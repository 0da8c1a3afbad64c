import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/sheet/button';
import { EmptyState } from '@/components/sheet/empty-state';
import { SectionLabel } from '@/components/sheet/section-label';
import { HEALTH_WINDOW_DAYS } from '@/domain/workout';
import { colors } from '@/theme';

import { type HealthLink, useRecentWorkouts, useWorkoutOffers } from './use-health';
import { useWorkoutActions } from './use-workout-actions';
import { WorkoutCard } from './workout-card';

export function WorkoutList({ store, profileId }: HealthLink): ReactNode {
  const { data: workouts, isError, isFetching, refetch } = useRecentWorkouts(store);
  const offers = useWorkoutOffers(profileId, workouts);
  const { logWorkout, attachWorkout } = useWorkoutActions(profileId);

  if (isError) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={`${store.name} did not answer`}
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  if (!workouts || !offers) {
    return <ActivityIndicator aria-label="Reading workouts" color={colors.accent} />;
  }

  const emptyMessage =
    workouts.length === 0 && store.hidesRefusedReads
      ? `If you recorded one, check that Matside may read workouts and heart rate in ${store.settingsLocation}.`
      : undefined;
  return (
    <>
      <SectionLabel title="Watch workouts" value={`${HEALTH_WINDOW_DAYS} days`} />
      {offers.map((offer) => (
        <WorkoutCard
          key={offer.workout.id}
          {...offer}
          onLog={() => void logWorkout(offer.workout)}
          onAttach={(sessionId) => void attachWorkout(offer.workout, sessionId)}
        />
      ))}
      {offers.length === 0 && (
        <EmptyState
          icon={Watch}
          title={workouts.length === 0 ? 'No martial-arts workouts' : 'No new workouts'}
          message={emptyMessage}
        />
      )}
      <Button
        variant="link"
        label="Check again"
        icon={RefreshCw}
        isBusy={isFetching}
        onPress={() => void refetch()}
      />
    </>
  );
}
