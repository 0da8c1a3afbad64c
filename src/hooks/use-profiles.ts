import { createContext, use } from 'react';

import type { ProfileState, ProfileSummary } from '@/db/repositories/profiles';

export const ProfileContext = createContext<ProfileState>({ profiles: [], activeProfile: null });

export function useProfileState(): ProfileState {
  return use(ProfileContext);
}

/** For screens behind the root layout's profile guard. */
export function useActiveProfile(): ProfileSummary {
  const { activeProfile } = useProfileState();
  if (!activeProfile) {
    throw new Error('useActiveProfile requires a profile: the route is outside the profile guard');
  }
  return activeProfile;
}

/** Returns whose log a form writes to, or undefined when the device has a single profile. */
export function useProfileLabel(profileId: string): string | undefined {
  const { profiles } = useProfileState();
  const profile = profiles.find(({ id }) => id === profileId);
  return profiles.length > 1 && profile ? `${profile.name}’s log` : undefined;
}
