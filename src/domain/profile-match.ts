import type { Profile } from './records/profile';
import { normalizeSearchText } from './search';

/** A profile that only this device has, and the incoming profile that may be the same person. */
export type ProfileMatch = { local: Profile; incoming: Profile; needsAnswer: boolean };

function findOwner(candidates: readonly Profile[]): Profile | undefined {
  return candidates.filter(({ isChild }) => !isChild).sort((a, b) => a.createdAt - b.createdAt)[0];
}

export function hasSameName(left: Profile, right: Profile): boolean {
  return normalizeSearchText(left.name) === normalizeSearchText(right.name);
}

/** Pairs this device's profiles with an account's or a backup's: owner to owner, others by name. */
export function matchProfiles(
  localProfiles: readonly Profile[],
  incomingProfiles: readonly Profile[],
): ProfileMatch[] {
  const incomingIds = new Set(incomingProfiles.map(({ id }) => id));
  const localOwner = findOwner(localProfiles);
  const incomingOwner = findOwner(incomingProfiles);
  return localProfiles
    .filter(({ id }) => !incomingIds.has(id))
    .flatMap((local): ProfileMatch[] => {
      if (local === localOwner && incomingOwner) {
        return [{ local, incoming: incomingOwner, needsAnswer: false }];
      }
      const incoming = incomingProfiles.find(
        (profile) => profile.isChild === local.isChild && hasSameName(profile, local),
      );
      return incoming ? [{ local, incoming, needsAnswer: true }] : [];
    });
}
