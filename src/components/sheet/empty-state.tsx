import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { Button } from './button';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

/** One fact and the action that fills the screen. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Icon source={icon} color="accent" size={sizes.largeIcon} />
      </View>
      <View style={styles.text}>
        <AppText variant="title" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  icon: { padding: spacing.xl, borderRadius: radii.round, backgroundColor: colors.displayInactive },
  text: { gap: spacing.xs },
});
