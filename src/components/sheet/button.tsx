import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { Touchable } from '../touchable';

const VARIANTS = {
  main: { background: 'mainButton', foreground: 'onMainButton' },
  secondary: { background: 'control', foreground: 'text' },
  destructive: { background: 'control', foreground: 'danger' },
  link: { background: 'transparent', foreground: 'accent' },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  /** A screen has at most one `main` button. */
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Takes the remaining width of a footer row. */
  isWide?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses, for network work. */
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'main',
  icon,
  isWide,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const { background, foreground } =
    VARIANTS[isDisabled && variant === 'main' ? 'secondary' : variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        variant === 'link' && styles.link,
        isWide && styles.wide,
        { backgroundColor: colors[background] },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon source={icon} color={foreground} />
      )}
      <AppText
        variant={variant === 'link' ? 'control' : 'row'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
  },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  wide: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
