import { useKeepAwake } from 'expo-keep-awake';
import { router, useFocusEffect } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useCallback, useState } from 'react';

import { BeltBar } from '@/components/belt-bar';
import { ActionDialog } from '@/components/dialog/action-menu';
import { DisplayBanner } from '@/components/panel/display-banner';
import {
  PanelCenterButton,
  PanelIconButton,
  PanelPrimaryButton,
  PanelSideButton,
  PanelSlot,
} from '@/components/panel/panel-buttons';
import { PanelLayout } from '@/components/panel/panel-layout';
import { ProgressDots } from '@/components/progress-dots';
import { useSnackbar } from '@/components/snackbar';
import { updateTimer } from '@/db/repositories/timer';
import { formatTaps } from '@/domain/format';
import {
  appendTimerEvent,
  canAddMinute,
  getRoundNumber,
  getRoundResult,
  removeLastEvent,
  type Timer,
  type TimerEventType,
} from '@/domain/timer';
import type { Phase } from '@/domain/timer-plan';
import { formatPhaseTitle, PHASE_LABELS } from '@/domain/timer-signals';
import { useProfileState } from '@/hooks/use-profiles';
import { useWrite } from '@/hooks/use-write';
import { usePartner } from '@/screens/partners/use-partners';

import { TimerDisplay } from './timer-display';
import { useDiscardTimer, useTimer, useTimerState } from './use-timer';

/** The dots that fit the centre button. More rounds are shown in pages of this many. */
const DOT_PAGE_SIZE = 6;

/** Unlike `Redirect`, this returns to `href` when it is already open instead of opening it twice. */
function DismissTo({ href }: { href: string }): null {
  useFocusEffect(useCallback(() => router.dismissTo(href), [href]));
  return null;
}

function openRound(roundNumber: number): void {
  router.push(`/timer/rounds/${roundNumber}`);
}

function RoundBanner({ timer, roundNumber }: { timer: Timer; roundNumber: number }): ReactNode {
  const result = getRoundResult(timer, roundNumber);
  const partner = usePartner(result?.partnerId ?? null);
  const title = result ? (partner?.name ?? 'Partner') : `Record round ${roundNumber}`;
  return (
    <DisplayBanner
      isOutlined={result !== undefined}
      title={title}
      value={result && formatTaps(result)}
      subtitle={result ? `Round ${roundNumber}` : 'Partner and taps'}
      accessibilityLabel={result ? `Round ${roundNumber}, ${title}, ${formatTaps(result)}` : title}
      onPress={() => openRound(roundNumber)}
    />
  );
}

type RoundDotsProps = { roundCount: number; doneCount: number; isRolling: boolean };

function RoundDots({ roundCount, doneCount, isRolling }: RoundDotsProps): ReactNode {
  const pageStart = doneCount - (doneCount % DOT_PAGE_SIZE);
  return (
    <PanelSlot>
      <ProgressDots
        totalCount={Math.min(roundCount - pageStart, DOT_PAGE_SIZE)}
        doneCount={doneCount - pageStart}
        hasCurrent={isRolling}
        isOnPanel
      />
    </PanelSlot>
  );
}

function TimerPanel({ timer }: { timer: Timer }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const write = useWrite();
  const showSnackbar = useSnackbar();
  const discardTimer = useDiscardTimer();
  const profile = useProfileState().profiles.find(({ id }) => id === timer.profileId);
  const state = useTimerState(timer, 'phase');
  const [isEnding, setIsEnding] = useState(false);

  const phase = state.phases[state.phaseIndex];
  if (!phase) {
    return <DismissTo href="/timer/log" />;
  }

  function sendEvent(type: TimerEventType): Promise<boolean> {
    // Undo applies to the last event only.
    showSnackbar(null);
    return write((transaction) =>
      updateTimer(transaction, (stored) => appendTimerEvent(stored, type, transaction.now)),
    );
  }

  async function skipPhase({ kind }: Phase): Promise<void> {
    const isLastPhase = state.phaseIndex === state.phases.length - 1;
    if ((await sendEvent('skip')) && !isLastPhase) {
      showSnackbar({
        message: `${PHASE_LABELS[kind]} skipped`,
        action: {
          label: 'Undo',
          onPress: () => void write((transaction) => updateTimer(transaction, removeLastEvent)),
        },
      });
    }
  }

  const { roundCount } = timer.plan;
  const roundNumber = getRoundNumber(state);
  const isRolling = phase.kind === 'round';
  const isResting = phase.kind === 'rest';
  const isPaused = state.status === 'paused';

  return (
    <PanelLayout
      topControls={
        <>
          <PanelIconButton label="Home" icon={ChevronDown} onPress={() => router.dismissTo('/')} />
          {roundCount > 0 && (
            <PanelCenterButton
              label="Record a round"
              onPress={() =>
                roundNumber > 0
                  ? openRound(roundNumber)
                  : showSnackbar({ message: 'No round to record yet' })
              }
            >
              <RoundDots
                roundCount={roundCount}
                doneCount={isRolling ? roundNumber - 1 : roundNumber}
                isRolling={isRolling}
              />
            </PanelCenterButton>
          )}
          <PanelIconButton label="End timer" icon={Square} onPress={() => setIsEnding(true)} />
        </>
      }
      caption={
        isResting ? `${roundNumber} of ${roundCount} rolled` : formatPhaseTitle(phase, roundCount)
      }
      belt={profile && <BeltBar belt={profile.belt} stripes={profile.stripes} size="large" />}
      bottomControls={
        <>
          <PanelSideButton
            label="1 min"
            accessibilityLabel="Add 1 minute"
            icon={Plus}
            isDisabled={!canAddMinute(state)}
            onPress={() => void sendEvent('addMinute')}
          />
          <PanelPrimaryButton
            label={isPaused ? 'Resume' : 'Pause'}
            tone={isPaused ? 'primary' : 'neutral'}
            onPress={() => void sendEvent(isPaused ? 'resume' : 'pause')}
          />
          <PanelSideButton label="Skip" icon={SkipForward} onPress={() => void skipPhase(phase)} />
        </>
      }
    >
      <TimerDisplay timer={timer}>
        {isResting && <RoundBanner timer={timer} roundNumber={roundNumber} />}
      </TimerDisplay>
      {isEnding && (
        <ActionDialog
          title="End timer"
          actions={[
            {
              label: 'End and log session',
              icon: ClipboardPen,
              onPress: () => void sendEvent('end'),
            },
            {
              label: 'End without logging',
              icon: Trash,
              isDestructive: true,
              onPress: () => void discardTimer(timer),
            },
          ]}
          onClose={() => setIsEnding(false)}
        />
      )}
    </PanelLayout>
  );
}

export function RunningTimerScreen(): ReactNode {
  const timer = useTimer();
  if (timer === undefined) {
    return null;
  }
  return timer ? <TimerPanel timer={timer} /> : <DismissTo href="/" />;
}
