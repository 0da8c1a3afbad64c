import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisplayClock } from '@/components/panel/display-clock';
import { DisplayText } from '@/components/panel/display-text';
import { DotMatrixDisplay } from '@/components/panel/dot-matrix-display';
import { useIsCompactPanel } from '@/components/panel/use-panel-sizes';
import { type Athlete, METHOD_LABELS } from '@/domain/competition';
import { MS_PER_SECOND } from '@/domain/countdown';
import {
  calculateScores,
  getMatchResult,
  getRemainingSeconds,
  type MatchPhase,
  type Scoreboard,
} from '@/domain/scoreboard';
import { ATHLETE_COLORS, AthleteScore, DisplayDivider } from '@/screens/competition/athlete-score';
import { spacing } from '@/theme';
import { scoreboardSizes } from '@/theme/competition';

import { useMatchClock } from './use-scoreboard';

type ScoreboardDisplayProps = {
  scoreboard: Scoreboard;
  phase: MatchPhase;
  names: Record<Athlete, string>;
};

function MatchClock({ scoreboard, phase }: Omit<ScoreboardDisplayProps, 'names'>): ReactNode {
  const remainingSeconds = useMatchClock(scoreboard, getRemainingSeconds);
  return (
    <DisplayClock
      remainingMs={remainingSeconds * MS_PER_SECOND}
      color={phase === 'running' || phase === 'ready' ? 'displayActive' : 'displaySecondary'}
      style={styles.clock}
    />
  );
}

function MatchVerdict({ scoreboard, names }: Omit<ScoreboardDisplayProps, 'phase'>): ReactNode {
  const outcome = getMatchResult(scoreboard.events);
  const color = outcome ? ATHLETE_COLORS[outcome.winner] : 'displayActive';
  return (
    <View role="alert" accessible style={styles.verdict}>
      <DisplayText size="medium" color={color}>
        {outcome ? names[outcome.winner] : 'Scores level'}
      </DisplayText>
      <DisplayText color={color}>
        {outcome ? `Wins by ${METHOD_LABELS[outcome.method].toLowerCase()}` : 'Referee decides'}
      </DisplayText>
    </View>
  );
}

export function ScoreboardDisplay({ scoreboard, phase, names }: ScoreboardDisplayProps): ReactNode {
  const isCompact = useIsCompactPanel();
  const scores = calculateScores(scoreboard.events);
  const renderAthlete = (athlete: Athlete): ReactNode => (
    <AthleteScore
      athlete={athlete}
      name={names[athlete]}
      score={scores[athlete]}
      isCompact={isCompact}
    />
  );
  return (
    <DotMatrixDisplay style={styles.display}>
      {renderAthlete('self')}
      <DisplayDivider />
      <View style={styles.center}>
        <MatchClock scoreboard={scoreboard} phase={phase} />
        {phase === 'finished' && <MatchVerdict scoreboard={scoreboard} names={names} />}
      </View>
      <DisplayDivider />
      {renderAthlete('opponent')}
    </DotMatrixDisplay>
  );
}

const styles = StyleSheet.create({
  display: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  center: { flex: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.md },
  clock: { flex: 1, maxHeight: scoreboardSizes.clockMaxHeight },
  verdict: { alignItems: 'center' },
});
