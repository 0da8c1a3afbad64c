import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { IconButton } from '@/components/sheet/icon-button';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { SectionLabel } from '@/components/sheet/section-label';
import { goBack, Sheet } from '@/components/sheet/sheet';
import { saveRecord } from '@/db/records';
import { appendRounds, moveRound, type SessionRound } from '@/db/repositories/rounds';
import type { SessionDetail } from '@/db/repositories/sessions';
import { formatCount, formatRelativeDate, formatSessionTitle, formatTaps } from '@/domain/format';
import { sumTaps } from '@/domain/records/round';
import { useProfileLabel } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';
import { useDeleteWithUndo, useWrite } from '@/hooks/use-write';
import { useRouteSession } from '@/screens/sessions/use-route-session';
import { spacing } from '@/theme';

import { EMPTY_ROUND_INPUT, RoundFields } from './round-fields';
import { RoundRow } from './round-row';

type RoundActionsProps = {
  round: SessionRound;
  index: number;
  roundCount: number;
  onDelete: () => void;
};

function RoundActions({ round, index, roundCount, onDelete }: RoundActionsProps): ReactNode {
  const write = useWrite();
  const deleteWithUndo = useDeleteWithUndo();

  function moveTo(targetIndex: number): void {
    void write((transaction) => moveRound(transaction, round, targetIndex));
  }

  function deleteRound(): void {
    onDelete();
    void deleteWithUndo('rounds', round.id, 'Round deleted');
  }

  return (
    <>
      <IconButton
        label="Move earlier"
        icon={ArrowUp}
        isDisabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        label="Move later"
        icon={ArrowDown}
        isDisabled={index === roundCount - 1}
        onPress={() => moveTo(index + 1)}
      />
      <IconButton label="Delete round" icon={Trash} onPress={deleteRound} />
    </>
  );
}

function RoundsSheet({ detail: { session, rounds } }: { detail: SessionDetail }): ReactNode {
  const today = useToday();
  const write = useWrite();
  const [input, setInput] = useState(EMPTY_ROUND_INPUT);
  const [editedRoundId, setEditedRoundId] = useState<string | null>(null);
  const isSaving = useRef(false);

  const editedIndex = rounds.findIndex(({ id }) => id === editedRoundId);
  const editedRound = rounds[editedIndex];

  function selectRound(round: SessionRound | null): void {
    setEditedRoundId(round?.id ?? null);
    setInput(round ?? EMPTY_ROUND_INPUT);
  }

  /** Resolves to whether the round was stored. */
  async function saveRound(): Promise<boolean> {
    const { partnerId, partnerBelt, tapsGiven, tapsReceived } = input;
    if (partnerId === null || isSaving.current) {
      return false;
    }
    const result = { partnerId, partnerBelt, tapsGiven, tapsReceived };
    isSaving.current = true;
    const isSaved = await write((transaction) =>
      editedRound
        ? saveRecord(transaction, 'rounds', { ...editedRound, ...result })
        : appendRounds(transaction, session.id, [result]),
    );
    isSaving.current = false;
    if (isSaved) {
      selectRound(null);
    }
    return isSaved;
  }

  async function saveAndClose(): Promise<void> {
    if (input.partnerId === null || (await saveRound())) {
      goBack();
    }
  }

  return (
    <Sheet
      title="Rounds"
      subtitle={useProfileLabel(session.profileId)}
      isAnchoredToEnd
      footer={
        <>
          <Button
            variant="secondary"
            label={editedRound ? 'Cancel' : 'Done'}
            onPress={() => (editedRound ? selectRound(null) : void saveAndClose())}
          />
          <Button
            label={editedRound ? 'Save round' : 'Add round'}
            isWide
            isDisabled={input.partnerId === null}
            onPress={() => void saveRound()}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <AppText variant="secondary">{`${formatRelativeDate(session.date, today)}, ${formatSessionTitle(session).toLowerCase()}`}</AppText>
        <View style={styles.record}>
          <AppText variant="headline">{formatTaps(sumTaps(rounds))}</AppText>
          <AppText variant="secondary">{formatCount(rounds.length, 'round')}</AppText>
        </View>
      </View>
      {rounds.length > 0 && (
        <RowCard>
          {rounds.map((round, index) => (
            <RoundRow
              key={round.id}
              round={round}
              roundNumber={index + 1}
              onPress={() => selectRound(round)}
            />
          ))}
        </RowCard>
      )}
      <SectionLabel
        title={editedRound ? `Edit round ${editedIndex + 1}` : `Round ${rounds.length + 1}`}
        trailing={
          editedRound && (
            <RoundActions
              round={editedRound}
              index={editedIndex}
              roundCount={rounds.length}
              onDelete={() => selectRound(null)}
            />
          )
        }
      />
      <RoundFields profileId={session.profileId} input={input} onChange={setInput} />
    </Sheet>
  );
}

export function RoundsScreen(): ReactNode {
  const detail = useRouteSession();
  if (detail === undefined) {
    return <Sheet title="Rounds" />;
  }
  return detail ? <RoundsSheet detail={detail} /> : <MissingRecordSheet title="Session" />;
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.md },
  record: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
