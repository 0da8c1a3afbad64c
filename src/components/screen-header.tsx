import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from './app-text';

type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  left?: ReactNode;
  right?: ReactNode;
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  left,
  right,
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{left}</View>
      <View style={styles.center}>
        {title ? (
          <AppText variant="title" role="heading" isCentered numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" color="accent" isCentered numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  side: { flexDirection: 'row', gap: spacing.sm, flex: 1, minHeight: sizes.touchTarget },
  right: { justifyContent: 'flex-end' },
  center: { maxWidth: '64%', alignItems: 'center' },
});
