import type { LocalValue } from '@/db/local-values';

import { useLocalValue } from './use-database-query';
import { useProfileState } from './use-profiles';

/** `useLocalValue`, except that a value whose profile was deleted is null. */
export function useProfileOwnedValue<Value extends { profileId: string }>(
  localValue: LocalValue<Value>,
): Value | null | undefined {
  const value = useLocalValue(localValue);
  const { profiles } = useProfileState();
  return value && (profiles.some(({ id }) => id === value.profileId) ? value : null);
}
