import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { DisplayText } from '@/components/panel/display-text';
import type { Athlete, Score } from '@/domain/competition';
import { formatCount } from '@/domain/format';
import { type ColorName, sizes, spacing } from '@/theme';
import { scoreboardColors } from '@/theme/competition';

export const ATHLETE_COLORS: Record<Athlete, ColorName> = {
  self: 'displayActive',
  opponent: 'text',
};

type AthleteScoreProps = { athlete: Athlete; name: string; score: Score; isCompact?: boolean };

/** One athlete's row of a dot-matrix display. */
export function AthleteScore({ athlete, name, score, isCompact }: AthleteScoreProps): ReactNode {
  const color = ATHLETE_COLORS[athlete];
  const summary = [
    formatCount(score.points, 'point'),
    formatCount(score.advantages, 'advantage'),
    formatCount(score.penalties, 'penalty', 'penalties'),
  ].join(', ');
  return (
    <View accessible role="img" aria-label={`${name}: ${summary}`} style={styles.row}>
      <View style={styles.text}>
        <DisplayText size="medium" color={color}>
          {name}
        </DisplayText>
        <View style={styles.counts}>
          <DisplayText color={color}>{`Adv ${score.advantages}`}</DisplayText>
          <DisplayText color={color}>{`Pen ${score.penalties}`}</DisplayText>
        </View>
      </View>
      <DisplayText size={isCompact ? 'number' : 'score'} color={color}>
        {score.points}
      </DisplayText>
    </View>
  );
}

/** Drawn in SVG because iOS dashes a border only when all four sides have it. */
export function DisplayDivider(): ReactNode {
  return (
    <Svg aria-hidden width="100%" height={sizes.border}>
      <Line
        x1={0}
        x2="100%"
        y1="50%"
        y2="50%"
        stroke={scoreboardColors.divider}
        strokeWidth={sizes.border}
        strokeDasharray={[spacing.sm, spacing.xs]}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  counts: { flexDirection: 'row', gap: spacing.lg },
});
