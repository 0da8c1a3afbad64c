import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { HEALTH_LINK, listWorkoutOffers } from '@/db/repositories/health';
import type { MeasuredWorkout, WorkoutOffer } from '@/domain/workout';
import { useServices } from '@/hooks/app-context';
import { useDatabaseQuery, useLocalValue } from '@/hooks/use-database-query';
import { useProAccess } from '@/hooks/use-pro-access';
import { useProfileState } from '@/hooks/use-profiles';
import { addForegroundListener } from '@/services/app-events';
import type { HealthAccess, HealthStore } from '@/services/health/health-store';
import { readRecentWorkouts } from '@/sync/health-sync';

export type HealthLink = { store: HealthStore; profileId: string };

/** The health store is the phone owner's: the first adult, whichever profile is active. */
export function useHealthProfileId(): string | undefined {
  return useProfileState().profiles.find(({ isChild }) => !isChild)?.id;
}

/** Returns undefined until it is known, then null unless the link is on and the user has Pro access. */
export function useHealthLink(): HealthLink | null | undefined {
  const { healthStore: store } = useServices();
  const profileId = useHealthProfileId();
  const linkState = useLocalValue(HEALTH_LINK);
  const isPro = useProAccess();
  if (linkState === undefined) {
    return undefined;
  }
  return store && profileId && linkState === 'on' && isPro ? { store, profileId } : null;
}

/** Reads from the store, and again when the user returns from the watch or the settings. */
function useHealthQuery<Result>(name: string, read: () => Promise<Result>): UseQueryResult<Result> {
  const query = useQuery({
    queryKey: ['health', name],
    queryFn: read,
    networkMode: 'always',
    retry: false,
  });
  const { refetch } = query;
  useEffect(() => addForegroundListener(() => void refetch({ cancelRefetch: false })), [refetch]);
  return query;
}

export function useHealthAccess(store: HealthStore): UseQueryResult<HealthAccess> {
  return useHealthQuery('access', store.getAccess);
}

export function useRecentWorkouts(store: HealthStore): UseQueryResult<MeasuredWorkout[]> {
  const { getNow } = useServices();
  return useHealthQuery('workouts', () => readRecentWorkouts(store, getNow()));
}

export function useWorkoutOffers(
  profileId: string,
  workouts: readonly MeasuredWorkout[] | undefined,
): WorkoutOffer[] | undefined {
  const offers = useDatabaseQuery(
    ['workoutOffers', profileId, workouts],
    async (reader) => (workouts ? listWorkoutOffers(reader, profileId, workouts) : null),
    { shouldKeepPrevious: true },
  );
  return offers ?? undefined;
}
