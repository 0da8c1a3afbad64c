import type { Athlete } from '@/domain/competition';
import { useProfileState } from '@/hooks/use-profiles';

export function useAthleteNames(profileId: string, opponent: string): Record<Athlete, string> {
  const profile = useProfileState().profiles.find(({ id }) => id === profileId);
  return { self: profile?.name ?? 'You', opponent: opponent.trim() || 'Opponent' };
}
