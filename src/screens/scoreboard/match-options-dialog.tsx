import Flag from 'lucide-react-native/icons/flag';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { Dialog } from '@/components/dialog/dialog';
import { NotificationNotice } from '@/components/notification-notice';
import { RowCard } from '@/components/sheet/card';
import { ChoiceChip } from '@/components/sheet/choice-chip';
import { FieldRow, ListRow } from '@/components/sheet/list-row';
import { SectionLabel } from '@/components/sheet/section-label';
import { SegmentedControl } from '@/components/sheet/segmented-control';
import { type Athlete, ATHLETES } from '@/domain/competition';
import { formatCountdown, MS_PER_SECOND } from '@/domain/countdown';
import {
  addScoreEvent,
  adjustClock,
  getImmediateOutcome,
  getMatchPhase,
  getRemainingSeconds,
  hasMatchStarted,
  MATCH_DURATIONS_MIN,
  type Scoreboard,
  type ScoreboardUpdate,
  type ScoreEvent,
  setMatchDuration,
} from '@/domain/scoreboard';

import { useMatchClock } from './use-scoreboard';

const CLOCK_ADJUSTMENTS = [
  { icon: Minus, verb: 'Subtract', seconds: -5 },
  { icon: Plus, verb: 'Add', seconds: 5 },
];

type MatchOptionsDialogProps = {
  scoreboard: Scoreboard;
  names: Record<Athlete, string>;
  onUpdate: (update: ScoreboardUpdate) => void;
  onEditOpponent: () => void;
  onDiscard: () => void;
  onClose: () => void;
};

export function MatchOptionsDialog({
  scoreboard,
  names,
  onUpdate,
  onEditOpponent,
  onDiscard,
  onClose,
}: MatchOptionsDialogProps): ReactNode {
  const remainingSeconds = useMatchClock(scoreboard, getRemainingSeconds);
  const isFinished = useMatchClock(scoreboard, getMatchPhase) === 'finished';

  function endMatch(event: ScoreEvent): void {
    onClose();
    onUpdate((current, now) => addScoreEvent(current, event, now));
  }

  return (
    <Dialog title="Match" onClose={onClose}>
      <SectionLabel title="Clock" value={`${scoreboard.durationMin} min`} />
      <SegmentedControl
        label="Match minutes"
        options={MATCH_DURATIONS_MIN}
        value={scoreboard.durationMin}
        onChange={(durationMin) =>
          onUpdate((current, now) => setMatchDuration(current, durationMin, now))
        }
      />
      <RowCard>
        <ListRow
          title="Opponent"
          value={scoreboard.opponent || 'Add name'}
          onPress={onEditOpponent}
        />
        <FieldRow label={`${formatCountdown(remainingSeconds * MS_PER_SECOND)} left`}>
          {CLOCK_ADJUSTMENTS.map(({ icon, verb, seconds }) => (
            <ChoiceChip
              key={verb}
              icon={icon}
              label={`${Math.abs(seconds)} s`}
              accessibilityLabel={`${verb} ${Math.abs(seconds)} seconds`}
              onPress={() =>
                onUpdate((current, now) => adjustClock(current, seconds * MS_PER_SECOND, now))
              }
            />
          ))}
        </FieldRow>
      </RowCard>
      {hasMatchStarted(scoreboard) && (
        <RowCard>
          {!isFinished && (
            <ListRow
              title="End on this score"
              icon={Flag}
              hasChevron={false}
              onPress={() => endMatch({ type: 'stoppage' })}
            />
          )}
          {!getImmediateOutcome(scoreboard.events) &&
            ATHLETES.map((athlete) => (
              <ListRow
                key={athlete}
                title={`Disqualify ${names[athlete]}`}
                icon={UserX}
                hasChevron={false}
                onPress={() => endMatch({ type: 'disqualification', athlete })}
              />
            ))}
          <ListRow
            title="Discard match"
            icon={RotateCcw}
            isDestructive
            hasChevron={false}
            onPress={onDiscard}
          />
        </RowCard>
      )}
      <NotificationNotice message="Without notifications, the buzzer sounds only while Matside is on screen." />
    </Dialog>
  );
}
