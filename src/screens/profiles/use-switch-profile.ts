import { useSheetControls } from '@/components/sheet/sheet-navigator';
import { setLocalValue } from '@/db/local-values';
import { ACTIVE_PROFILE_ID } from '@/db/repositories/profiles';
import { useWrite } from '@/hooks/use-write';

/** Returns a function that makes a profile the active one and closes the sheet. */
export function useSwitchProfile(): (profileId: string) => Promise<void> {
  const { closeSheet } = useSheetControls();
  const write = useWrite();
  return async (profileId) => {
    if (await write((transaction) => setLocalValue(transaction, ACTIVE_PROFILE_ID, profileId))) {
      closeSheet();
    }
  };
}
