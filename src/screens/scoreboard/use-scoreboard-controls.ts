import { useSnackbar } from '@/components/snackbar';
import type { Transaction } from '@/db/database';
import { setLocalValue } from '@/db/local-values';
import {
  saveScoreboardMatch,
  SCOREBOARD,
  type ScoreboardUpdate,
  updateScoreboard,
} from '@/db/repositories/scoreboard';
import {
  createScoreboard,
  getDefaultMatchDuration,
  type Scoreboard,
  selectScoreboard,
} from '@/domain/scoreboard';
import type { ResultFormValues } from '@/domain/scoreboard-result';
import { useDraftStore } from '@/hooks/app-context';
import { useActiveProfile } from '@/hooks/use-profiles';
import { useWrite } from '@/hooks/use-write';

import { RESULT_DRAFT_KEY } from './save-match-dialog';

type ScoreboardControls = {
  scoreboard: Scoreboard;
  applyUpdate: (update: ScoreboardUpdate) => void;
  saveOpponent: (transaction: Transaction, opponent: string) => Promise<void>;
  /** Saves the result and clears the scoreboard for the next match. */
  saveMatch: (transaction: Transaction, values: ResultFormValues) => Promise<void>;
  /** Clears the scoreboard, and offers Undo. */
  discardMatch: () => Promise<void>;
};

export function useScoreboardControls(stored: Scoreboard | null): ScoreboardControls {
  const profile = useActiveProfile();
  const drafts = useDraftStore();
  const write = useWrite();
  const showSnackbar = useSnackbar();
  const blank = createScoreboard(profile.id, getDefaultMatchDuration(profile.belt));
  const scoreboard = selectScoreboard(stored, blank);

  /** Keeps a chosen duration for the next match. The default one goes on following the belt. */
  function clearScoreboard(transaction: Transaction): Promise<void> {
    const { profileId, durationMin } = scoreboard;
    const isDefault = durationMin === blank.durationMin;
    const next = isDefault ? null : createScoreboard(profileId, durationMin);
    return setLocalValue(transaction, SCOREBOARD, next);
  }

  function restoreScoreboard(): void {
    void write((transaction) => setLocalValue(transaction, SCOREBOARD, scoreboard));
  }

  return {
    scoreboard,
    applyUpdate: (update) =>
      void write((transaction) => updateScoreboard(transaction, blank, update)),
    saveOpponent: (transaction, opponent) =>
      updateScoreboard(transaction, blank, (current) => ({ ...current, opponent })),
    async saveMatch(transaction, values) {
      await saveScoreboardMatch(transaction, scoreboard, values);
      await clearScoreboard(transaction);
    },
    async discardMatch() {
      if (await write(clearScoreboard)) {
        showSnackbar({
          message: 'Match discarded',
          action: { label: 'Undo', onPress: restoreScoreboard },
        });
        await drafts.discardDraft(RESULT_DRAFT_KEY);
      }
    },
  };
}
