import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, durations, radii, sizes, spacing } from '@/theme';

import { AppText } from '../app-text';
import { Touchable } from '../touchable';

type SwitchRowProps = {
  label: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const THUMB_TRAVEL = sizes.switchTrackWidth - sizes.switchThumb - 2 * spacing.xs;

/** A switch whose whole row is the touch target. */
export function SwitchRow({
  label,
  subtitle,
  isOn,
  onChange,
  isDisabled,
  style,
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.row, style]}
    >
      <View style={styles.text}>
        <AppText variant="row">{label}</AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: durations.fade,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  track: {
    width: sizes.switchTrackWidth,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.controlInactive,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: sizes.switchThumb,
    height: sizes.switchThumb,
    borderRadius: radii.round,
    backgroundColor: colors.mainButton,
  },
});
