import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { ChipGroup, ChoiceChip } from '../sheet/choice-chip';

type OptionGridProps<Value> = {
  options: readonly Value[];
  value: Value | null;
  formatOption: (value: Value) => string;
  onChange: (value: Value) => void;
};

/** Every option at once, four to a row, so choosing takes one press and no scrolling. */
export function OptionGrid<Value extends string | number>({
  options,
  value,
  formatOption,
  onChange,
}: OptionGridProps<Value>): ReactNode {
  return (
    <ChipGroup>
      {options.map((option) => (
        <ChoiceChip
          key={option}
          label={formatOption(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          style={styles.option}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, minWidth: '22%', paddingHorizontal: spacing.sm },
});
