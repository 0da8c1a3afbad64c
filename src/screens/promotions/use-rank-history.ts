import { useLocalSearchParams } from 'expo-router';

import type { ProfileSummary } from '@/db/repositories/profiles';
import { getRankHistory } from '@/db/repositories/rank-history';
import type { RankHistory } from '@/domain/rank-history';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile, useProfileState } from '@/hooks/use-profiles';

/** Reads the history of the profile in the route's `profileId`, or of the active profile. */
export function useRankHistory(): { profile: ProfileSummary; history: RankHistory | undefined } {
  const { profileId } = useLocalSearchParams<{ profileId?: string }>();
  const activeProfile = useActiveProfile();
  const profile = useProfileState().profiles.find(({ id }) => id === profileId) ?? activeProfile;
  const history = useDatabaseQuery(['rankHistory', profile.id], (reader) =>
    getRankHistory(reader, profile.id),
  );
  return { profile, history };
}
