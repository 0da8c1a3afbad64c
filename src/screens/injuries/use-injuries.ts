import { useLocalSearchParams } from 'expo-router';

import { getRecord } from '@/db/records';
import { INJURY_REMINDER, listActiveInjuries } from '@/db/repositories/injuries';
import { DEFAULT_INJURY_REMINDER, type InjuryReminder } from '@/domain/injury';
import type { Injury } from '@/domain/records/injury';
import { useDatabaseQuery, useLocalValue } from '@/hooks/use-database-query';

/** Returns the active injuries of every profile, or undefined while loading. */
export function useActiveInjuries(): Injury[] | undefined {
  return useDatabaseQuery(['activeInjuries'], listActiveInjuries);
}

/** Reads the injury that the route names: undefined while loading, null if absent. */
export function useRouteInjury(): Injury | null | undefined {
  const { injuryId } = useLocalSearchParams<{ injuryId: string }>();
  return useDatabaseQuery(['injury', injuryId], (reader) =>
    getRecord(reader, 'injuries', injuryId),
  );
}

export function useInjuryReminder(): InjuryReminder | undefined {
  const reminder = useLocalValue(INJURY_REMINDER);
  return reminder === null ? DEFAULT_INJURY_REMINDER : reminder;
}
