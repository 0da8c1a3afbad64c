import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/theme';

import { Icon } from '../icon';
import { Touchable } from '../touchable';

type IconButtonProps = {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isActive?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  label,
  icon,
  onPress,
  isActive,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isActive && styles.active]}
    >
      <Icon source={icon} color={isActive ? 'onAccent' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  active: { backgroundColor: colors.accent },
});
