import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { IconButton } from './icon-button';
import { DisplayText } from '../panel/display-text';

type StepperProps = {
  /** Spoken, not drawn. */
  label: string;
  value: number;
  min?: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
  size?: 'medium' | 'large';
  style?: StyleProp<ViewStyle>;
};

export function Stepper({
  label,
  value,
  min = 0,
  max,
  step = 1,
  onChange,
  formatValue = String,
  size = 'medium',
  style,
}: StepperProps): ReactNode {
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        label={`Decrease ${label}`}
        icon={Minus}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <DisplayText size={size} aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </DisplayText>
      <IconButton
        label={`Increase ${label}`}
        icon={Plus}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.display,
  },
  value: { minWidth: sizes.touchTarget, textAlign: 'center' },
});
