import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { ChoiceChip } from './choice-chip';

type SegmentedControlProps<Value> = {
  /** Spoken, not drawn. */
  label: string;
  options: readonly Value[];
  value: Value | null;
  onChange: (value: Value) => void;
  formatOption?: (value: Value) => string;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  formatOption,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map((option) => (
        <ChoiceChip
          key={option}
          label={formatOption?.(option) ?? String(option)}
          // A bare number means nothing when it is spoken alone.
          accessibilityLabel={formatOption ? undefined : `${label} ${option}`}
          isSelected={option === value}
          onPress={() => onChange(option)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.display,
    backgroundColor: colors.card,
  },
  segment: { flexGrow: 1, paddingHorizontal: spacing.md, backgroundColor: colors.transparent },
});
