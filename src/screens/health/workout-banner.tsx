import type { PropsWithChildren, ReactNode } from 'react';

import { DisplayBanner } from '@/components/panel/display-banner';
import { formatCount, formatDate, formatTimeOfDay } from '@/domain/format';
import { addLocalDays, toLocalDate, toStartMinute } from '@/domain/local-date';
import { getWorkoutMinutes } from '@/domain/workout';
import { use24HourClock } from '@/hooks/use-24-hour-clock';
import { useActiveProfile } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';

import { type HealthLink, useHealthLink, useRecentWorkouts, useWorkoutOffers } from './use-health';
import { useWorkoutActions } from './use-workout-actions';

function LinkedWorkoutBanner({
  store,
  profileId,
  children,
}: PropsWithChildren<HealthLink>): ReactNode {
  const offers = useWorkoutOffers(profileId, useRecentWorkouts(store).data);
  const { logWorkout } = useWorkoutActions(profileId);
  const uses24HourClock = use24HourClock();
  const yesterday = addLocalDays(useToday(), -1);

  const workout = offers?.find(({ session }) => session === null)?.workout;
  if (!workout || toLocalDate(workout.startsAt) < yesterday) {
    return children;
  }
  const minuteCount = getWorkoutMinutes(workout);
  const weekday = formatDate(toLocalDate(workout.startsAt), 'EEE');
  const start = `${weekday} ${formatTimeOfDay(toStartMinute(workout.startsAt), uses24HourClock)}`;
  return (
    <DisplayBanner
      isOutlined
      title="Log workout"
      value={`${minuteCount} min`}
      subtitle={`Watch ${start}`}
      detail={workout.heartRate ? `${workout.heartRate.heartRateAvg} bpm` : undefined}
      accessibilityLabel={`Log the watch workout of ${start}, ${formatCount(minuteCount, 'minute')}`}
      onPress={() => void logWorkout(workout)}
    />
  );
}

/** Offers an unlogged watch workout of today or yesterday on Home, and else shows `children`. */
export function WorkoutBanner({ children }: PropsWithChildren): ReactNode {
  const link = useHealthLink();
  const activeProfileId = useActiveProfile().id;
  return link?.profileId === activeProfileId ? (
    <LinkedWorkoutBanner {...link}>{children}</LinkedWorkoutBanner>
  ) : (
    children
  );
}
