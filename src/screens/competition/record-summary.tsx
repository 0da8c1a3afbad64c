import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { DisplayText } from '@/components/panel/display-text';
import { DotMatrixDisplay } from '@/components/panel/dot-matrix-display';
import { Card } from '@/components/sheet/card';
import { SectionLabel } from '@/components/sheet/section-label';
import {
  countMatches,
  formatMatchRecord,
  type MatchRecord,
  METHOD_LABELS,
  type MethodRecord,
} from '@/domain/competition';
import { formatCount } from '@/domain/format';
import { type ColorName, colors, radii, spacing } from '@/theme';
import { competitionSizes } from '@/theme/competition';

export function describeMatchRecord({ win, loss, draw }: MatchRecord): string {
  const decided = `${formatCount(win, 'win')}, ${formatCount(loss, 'loss', 'losses')}`;
  return draw > 0 ? `${decided}, ${formatCount(draw, 'draw')}` : decided;
}

type ResultCountProps = { label: string; matchCount: number; color: ColorName; isLarge: boolean };

function ResultCount({ label, matchCount, color, isLarge }: ResultCountProps): ReactNode {
  return (
    <View style={styles.count}>
      <DisplayText size={isLarge ? 'score' : 'large'} color={color}>
        {matchCount}
      </DisplayText>
      <DisplayText color={color}>{label}</DisplayText>
    </View>
  );
}

export function RecordDisplay({ record }: { record: MatchRecord }): ReactNode {
  const matchCount = countMatches(record);
  const winRate = `${Math.round((100 * record.win) / matchCount)}% won`;
  const isLarge = Math.max(record.win, record.loss, record.draw) < 100;
  return (
    <DotMatrixDisplay
      isOnDark
      accessible
      role="img"
      aria-label={`Record: ${describeMatchRecord(record)}, ${winRate}`}
      style={styles.display}
    >
      <View style={styles.row}>
        <DisplayText color="displaySecondary">
          {formatCount(matchCount, 'match', 'matches')}
        </DisplayText>
        <DisplayText color="displaySecondary">{winRate}</DisplayText>
      </View>
      <View style={styles.counts}>
        <ResultCount label="Won" matchCount={record.win} color="displayActive" isLarge={isLarge} />
        <ResultCount label="Lost" matchCount={record.loss} color="text" isLarge={isLarge} />
        {record.draw > 0 && (
          <ResultCount
            label="Drawn"
            matchCount={record.draw}
            color="secondaryText"
            isLarge={isLarge}
          />
        )}
      </View>
    </DotMatrixDisplay>
  );
}

/** One bar for each method: its wins, then its losses, on the scale of the most frequent method. */
export function MethodBreakdown({ methods }: { methods: readonly MethodRecord[] }): ReactNode {
  const maxCount = Math.max(...methods.map(({ record }) => countMatches(record)));
  return (
    <>
      <SectionLabel title="By method" value="Won–lost" />
      <Card>
        {methods.map(({ method, record }) => (
          <View
            key={method}
            accessible
            role="img"
            aria-label={`${METHOD_LABELS[method]}: ${describeMatchRecord(record)}`}
            style={styles.method}
          >
            <View style={styles.row}>
              <AppText variant="control" style={styles.label}>
                {METHOD_LABELS[method]}
              </AppText>
              <AppText variant="control">{formatMatchRecord(record)}</AppText>
            </View>
            <View style={[styles.bar, { width: `${(100 * countMatches(record)) / maxCount}%` }]}>
              {record.win > 0 && <View style={[styles.wins, { flex: record.win }]} />}
              {record.loss > 0 && <View style={[styles.losses, { flex: record.loss }]} />}
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 0, padding: spacing.lg },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  counts: { flexDirection: 'row', justifyContent: 'space-evenly' },
  count: { alignItems: 'center' },
  method: { gap: spacing.xs },
  label: { flexShrink: 1 },
  bar: {
    height: competitionSizes.methodBar,
    minWidth: competitionSizes.methodBar,
    flexDirection: 'row',
    gap: spacing.xxs,
  },
  wins: { borderRadius: radii.mark, backgroundColor: colors.accent },
  losses: { borderRadius: radii.mark, backgroundColor: colors.secondaryText },
});
