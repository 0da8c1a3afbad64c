import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { AppText } from '../app-text';
import { Button } from './button';

type NoticeProps = {
  message: string;
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
};

/** A one-line state, such as an error or a denied permission, with the action that resolves it. */
export function Notice({ message, tone = 'info', action }: NoticeProps): ReactNode {
  const isError = tone === 'error';
  return (
    <View style={[styles.notice, isError && styles.error]}>
      <AppText
        role={isError ? 'alert' : undefined}
        variant="secondary"
        color={isError ? 'danger' : 'text'}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <Button variant="link" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.controlInactive,
    backgroundColor: colors.background,
  },
  error: { borderColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.md },
});
