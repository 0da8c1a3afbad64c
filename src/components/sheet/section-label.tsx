import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../app-text';

type SectionLabelProps = { title: string; value?: string; trailing?: ReactNode };

export function SectionLabel({ title, value, trailing }: SectionLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {value ? <AppText variant="section">{value}</AppText> : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
});
