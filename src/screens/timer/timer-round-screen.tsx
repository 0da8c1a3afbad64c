import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DisplayClock } from '@/components/panel/display-clock';
import { DisplayText } from '@/components/panel/display-text';
import { DotMatrixDisplay } from '@/components/panel/dot-matrix-display';
import { Button } from '@/components/sheet/button';
import { IconButton } from '@/components/sheet/icon-button';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { goBack, Sheet } from '@/components/sheet/sheet';
import { updateTimer } from '@/db/repositories/timer';
import { createRange } from '@/domain/collections';
import type { RoundResult } from '@/domain/records/round';
import { getRoundResult, setRoundResult, type Timer } from '@/domain/timer';
import { formatPhaseTitle } from '@/domain/timer-signals';
import { useProfileLabel } from '@/hooks/use-profiles';
import { useWrite } from '@/hooks/use-write';
import { EMPTY_ROUND_INPUT, RoundFields, type RoundInput } from '@/screens/rounds/round-fields';
import { spacing } from '@/theme';
import { timerSizes } from '@/theme/timer';

import { useTimer, useTimerState } from './use-timer';

/** Keeps the countdown in sight while the sheet covers the panel. */
function PhaseStatus({ timer }: { timer: Timer }): ReactNode {
  const { phases, phaseIndex, remainingMs } = useTimerState(timer, 'second');
  const phase = phases[phaseIndex];
  return (
    <DotMatrixDisplay isOnDark style={styles.status}>
      <DisplayText size="medium" style={styles.title}>
        {phase ? formatPhaseTitle(phase, timer.plan.roundCount) : 'Timer done'}
      </DisplayText>
      <DisplayClock remainingMs={remainingMs} style={styles.clock} />
    </DotMatrixDisplay>
  );
}

function TimerRoundSheet({ timer, roundNumber }: { timer: Timer; roundNumber: number }): ReactNode {
  const write = useWrite();
  const [storedResult] = useState(getRoundResult(timer, roundNumber));
  const [input, setInput] = useState<RoundInput>(storedResult ?? EMPTY_ROUND_INPUT);
  const [isSaving, setIsSaving] = useState(false);
  const { partnerId } = input;

  async function saveResult(result: RoundResult | null): Promise<void> {
    setIsSaving(true);
    const isSaved = await write((transaction) =>
      updateTimer(transaction, (stored) => setRoundResult(stored, roundNumber, result)),
    );
    if (isSaved) {
      goBack();
    } else {
      setIsSaving(false);
    }
  }

  return (
    <Sheet
      title={`Round ${roundNumber}`}
      subtitle={useProfileLabel(timer.profileId)}
      action={
        storedResult && (
          <IconButton
            label="Clear round"
            icon={Trash}
            isDisabled={isSaving}
            onPress={() => void saveResult(null)}
          />
        )
      }
      footer={
        <Button
          label="Save round"
          isWide
          isDisabled={partnerId === null || isSaving}
          onPress={() => partnerId && void saveResult({ ...input, partnerId })}
        />
      }
    >
      <PhaseStatus timer={timer} />
      <RoundFields profileId={timer.profileId} input={input} onChange={setInput} />
    </Sheet>
  );
}

export function TimerRoundScreen(): ReactNode {
  const timer = useTimer();
  const roundNumber = Number(useLocalSearchParams<{ roundNumber: string }>().roundNumber);
  if (timer === undefined) {
    return <Sheet title="Round" />;
  }
  return timer && createRange(1, timer.plan.roundCount).includes(roundNumber) ? (
    <TimerRoundSheet timer={timer} roundNumber={roundNumber} />
  ) : (
    <MissingRecordSheet title="Round" />
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  clock: timerSizes.sheetClock,
});
