import { useSnackbar } from '@/components/snackbar';
import type { Transaction } from '@/db/database';
import { setLocalValue } from '@/db/local-values';
import { saveScoreboardMatch, SCOREBOARD } from '@/db/repositories/scoreboard';
import {
  createScoreboard,
  getDefaultMatchDuration,
  type Scoreboard,
  type ScoreboardUpdate,
  selectScoreboard,
} from '@/domain/scoreboard';
import type { ResultFormValues } from '@/domain/scoreboard-result';
import { describeWriteError } from '@/domain/user-error';
import { useDraftStore, useServices } from '@/hooks/app-context';
import { useOptimisticUpdate } from '@/hooks/use-database-query';
import { useActiveProfile } from '@/hooks/use-profiles';

import { RESULT_DRAFT_KEY } from './save-match-dialog';

type ScoreboardControls = {
  scoreboard: Scoreboard;
  applyUpdate: (update: ScoreboardUpdate) => void;
  saveOpponent: (transaction: Transaction, opponent: string) => Promise<void>;
  /** Saves the result and clears the scoreboard for the next match. */
  saveMatch: (transaction: Transaction, values: ResultFormValues) => Promise<void>;
  /** Clears the scoreboard, and offers Undo. */
  discardMatch: () => void;
};

export function useScoreboardControls(stored: Scoreboard | null): ScoreboardControls {
  const profile = useActiveProfile();
  const drafts = useDraftStore();
  const { getNow } = useServices();
  const updateStored = useOptimisticUpdate(SCOREBOARD);
  const showSnackbar = useSnackbar();
  const blank = createScoreboard(profile.id, getDefaultMatchDuration(profile.belt));
  const scoreboard = selectScoreboard(stored, blank);
  // A chosen duration carries over to the next match. The default one goes on following the belt.
  const nextMatch =
    scoreboard.durationMin === blank.durationMin
      ? null
      : createScoreboard(scoreboard.profileId, scoreboard.durationMin);

  function showError(error: unknown): void {
    showSnackbar({ message: describeWriteError(error) });
  }

  /** Starts from the latest value, so that presses between two renders all count. */
  function applyUpdate(update: ScoreboardUpdate): void {
    updateStored((latest) =>
      update(latest?.profileId === scoreboard.profileId ? latest : scoreboard, getNow()),
    ).catch(showError);
  }

  function discardMatch(): void {
    showSnackbar({
      message: 'Match discarded',
      action: { label: 'Undo', onPress: () => applyUpdate(() => scoreboard) },
    });
    updateStored(() => nextMatch)
      .then(() => drafts.discardDraft(RESULT_DRAFT_KEY))
      .catch(showError);
  }

  return {
    scoreboard,
    applyUpdate,
    discardMatch,
    saveOpponent: (transaction, opponent) =>
      setLocalValue(transaction, SCOREBOARD, { ...scoreboard, opponent }),
    async saveMatch(transaction, values) {
      await saveScoreboardMatch(transaction, scoreboard, values);
      await setLocalValue(transaction, SCOREBOARD, nextMatch);
    },
  };
}
