import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { AppText } from '../app-text';
import { Button } from './button';

type TaskProgressBarProps = { label: string; fraction: number; cancel?: () => void };

/** Takes the place of a sheet's footer buttons while a long task runs. */
export function TaskProgressBar({ label, fraction, cancel }: TaskProgressBarProps): ReactNode {
  const percent = Math.floor(fraction * 100);
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.labels}>
          <AppText variant="control" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="control" color="accent">{`${percent}%`}</AppText>
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
      {cancel && <Button variant="secondary" label="Cancel" onPress={cancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  progress: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  track: {
    height: sizes.dot,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  fill: { flex: 1, borderRadius: radii.round, backgroundColor: colors.accent },
});
