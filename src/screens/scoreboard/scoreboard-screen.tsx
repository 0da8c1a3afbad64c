import { useKeepAwake } from 'expo-keep-awake';
import { useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ActionDialog } from '@/components/dialog/action-menu';
import { TextDialog } from '@/components/dialog/text-dialog';
import { Icon } from '@/components/icon';
import { MatBackground } from '@/components/mat-background';
import { PanelCenterButton, PanelIconButton } from '@/components/panel/panel-buttons';
import { PanelLayout } from '@/components/panel/panel-layout';
import { ProGate } from '@/components/pro-gate';
import { goBack } from '@/components/sheet/sheet';
import { useSnackbar } from '@/components/snackbar';
import { ATHLETES } from '@/domain/competition';
import {
  addScoreEvent,
  getImmediateOutcome,
  getMatchPhase,
  getMatchResult,
  hasMatchStarted,
  pauseClock,
  type Scoreboard,
  scoreboardSchema,
  type ScoreboardUpdate,
  type ScoreEvent,
  startClock,
  undoScoreEvent,
} from '@/domain/scoreboard';
import { openPaywall, useProAccess, useProAction } from '@/hooks/use-pro-access';
import { useAthleteNames } from '@/screens/competition/use-athlete-names';
import { maxFontScales, sizes, spacing } from '@/theme';

import { MatchOptionsDialog } from './match-options-dialog';
import { SaveMatchDialog } from './save-match-dialog';
import { ScoreControls } from './score-controls';
import { ScoreboardDisplay } from './scoreboard-display';
import { useMatchClock, useStoredScoreboard } from './use-scoreboard';
import { useScoreboardControls } from './use-scoreboard-controls';

type DialogName = 'options' | 'opponent' | 'decision' | 'save';

function ScoreboardPanel({ stored }: { stored: Scoreboard | null }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { tournamentId } = useLocalSearchParams<{ tournamentId?: string }>();
  const isPro = useProAccess();
  const runProAction = useProAction();
  const showSnackbar = useSnackbar();
  const { scoreboard, applyUpdate, saveOpponent, saveMatch, discardMatch } =
    useScoreboardControls(stored);
  const phase = useMatchClock(scoreboard, getMatchPhase);
  const names = useAthleteNames(scoreboard.profileId, scoreboard.opponent);
  const [dialog, setDialog] = useState<DialogName | null>(null);
  const closeDialog = (): void => setDialog(null);

  function runUpdate(update: ScoreboardUpdate): void {
    if (!isPro) {
      // The paywall cannot appear above a dialog.
      closeDialog();
    }
    runProAction('scoreboard', () => applyUpdate(update));
  }

  function addEvent(event: ScoreEvent): void {
    runUpdate((current, now) => addScoreEvent(current, event, now));
  }

  function getPrimaryAction(): { label: string; onPress: () => void } {
    if (!isPro) {
      return { label: 'Renew', onPress: () => openPaywall('scoreboard') };
    }
    if (phase === 'finished') {
      return getMatchResult(scoreboard.events)
        ? { label: 'Save match', onPress: () => setDialog('save') }
        : { label: 'Referee’s decision', onPress: () => setDialog('decision') };
    }
    return phase === 'running'
      ? { label: 'Pause', onPress: () => runUpdate(pauseClock) }
      : { label: phase === 'ready' ? 'Start' : 'Resume', onPress: () => runUpdate(startClock) };
  }

  const title = `${scoreboard.durationMin} min match`;
  return (
    <PanelLayout
      topControls={
        <>
          <PanelIconButton label="Back" icon={ChevronLeft} onPress={goBack} />
          <PanelCenterButton label={`${title}, options`} onPress={() => setDialog('options')}>
            <View style={styles.title}>
              <AppText variant="row" color="panelText" maxFontSizeMultiplier={maxFontScales.panel}>
                {title}
              </AppText>
              <Icon source={ChevronDown} color="panelLabel" size={sizes.smallIcon} />
            </View>
          </PanelCenterButton>
          <PanelIconButton
            label="Undo last score"
            icon={Undo2}
            isDisabled={!isPro || scoreboard.events.length === 0}
            onPress={() => runUpdate(undoScoreEvent)}
          />
        </>
      }
      caption={isPro ? undefined : 'Read-only without Matside Pro'}
      bottomControls={
        <ScoreControls
          names={names}
          isScoringDisabled={!isPro || getImmediateOutcome(scoreboard.events) !== null}
          onEvent={addEvent}
          primaryAction={getPrimaryAction()}
        />
      }
    >
      <ScoreboardDisplay scoreboard={scoreboard} phase={phase} names={names} />
      {dialog === 'options' && (
        <MatchOptionsDialog
          scoreboard={scoreboard}
          names={names}
          onUpdate={runUpdate}
          onEditOpponent={() => {
            closeDialog();
            runProAction('scoreboard', () => setDialog('opponent'));
          }}
          onDiscard={() => {
            closeDialog();
            discardMatch();
          }}
          onClose={closeDialog}
        />
      )}
      {dialog === 'opponent' && (
        <TextDialog
          title="Opponent"
          label="Name"
          draftKey="scoreboard:opponent"
          schema={scoreboardSchema.shape.opponent}
          initialText={scoreboard.opponent}
          save={(transaction, { text }) => saveOpponent(transaction, text)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'decision' && (
        <ActionDialog
          title="Referee’s decision"
          actions={[
            ...ATHLETES.map((athlete) => ({
              label: `${names[athlete]} wins`,
              onPress: () => addEvent({ type: 'decision', athlete }),
            })),
            { label: 'Save as a draw', onPress: () => setDialog('save') },
          ]}
          onClose={closeDialog}
        />
      )}
      {dialog === 'save' && (
        <SaveMatchDialog
          scoreboard={scoreboard}
          tournamentId={tournamentId}
          save={saveMatch}
          onSaved={() => {
            closeDialog();
            showSnackbar({ message: 'Match saved' });
          }}
          onClose={closeDialog}
        />
      )}
    </PanelLayout>
  );
}

export function ScoreboardScreen(): ReactNode {
  const stored = useStoredScoreboard();
  if (stored === undefined) {
    return null;
  }
  return (
    <ProGate
      feature="scoreboard"
      hasRecords={stored !== null && hasMatchStarted(stored)}
      lockedView={<MatBackground />}
    >
      <ScoreboardPanel stored={stored} />
    </ProGate>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
