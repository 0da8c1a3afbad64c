import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { claimMilestone, getUnclaimedMilestone } from '@/db/repositories/milestones';
import { useDatabase } from '@/hooks/app-context';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useProfileState } from '@/hooks/use-profiles';
import { playHaptic } from '@/services/haptics';
import { durations } from '@/theme';

/** Opens the active profile's new milestone once, when the user is on Home. */
export function MilestoneWatcher(): ReactNode {
  const database = useDatabase();
  const profileId = useProfileState().activeProfile?.id ?? '';
  const isOnHome = usePathname() === '/';
  const unclaimedMilestone = useDatabaseQuery(['unclaimedMilestone', profileId], (reader) =>
    getUnclaimedMilestone(reader, profileId),
  );

  useEffect(() => {
    if (!isOnHome || !unclaimedMilestone) {
      return;
    }
    async function showMilestone(): Promise<void> {
      const milestone = await database.write((transaction) =>
        claimMilestone(transaction, profileId),
      );
      if (milestone) {
        playHaptic('success');
        router.navigate(`/milestones/${milestone}`);
      }
    }
    // The delay lets a closing sheet leave. After a failed write, the next visit to Home retries.
    const timeout = setTimeout(() => showMilestone().catch(() => undefined), durations.sheetEnter);
    return () => clearTimeout(timeout);
  }, [database, isOnHome, profileId, unclaimedMilestone]);

  return null;
}
