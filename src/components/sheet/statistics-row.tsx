import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../app-text';

export type Statistic = { value: string; label: string };

/** Large figures side by side, each above its label. */
export function StatisticsRow({ statistics }: { statistics: readonly Statistic[] }): ReactNode {
  return (
    <View style={styles.row}>
      {statistics.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.statistic}
        >
          <AppText variant="statistic">{value}</AppText>
          <AppText variant="secondary">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  statistic: { flexGrow: 1, minWidth: '28%' },
});
