import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { ChoiceChip } from './sheet/choice-chip';
import { IconButton } from './sheet/icon-button';

type PeriodSwitcherProps<Value> = {
  label: string;
  /** Names the arrows: "month" gives "Previous month" and "Next month". */
  unit: string;
  /** Null disables the arrow. */
  previous: Value | null;
  next: Value | null;
  onChange: (value: Value) => void;
  onOpenPicker: () => void;
};

/** The shown day or month between arrows to its neighbours. */
export function PeriodSwitcher<Value>({
  label,
  unit,
  previous,
  next,
  onChange,
  onOpenPicker,
}: PeriodSwitcherProps<Value>): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton
        label={`Previous ${unit}`}
        icon={ChevronLeft}
        isDisabled={previous === null}
        onPress={() => previous !== null && onChange(previous)}
      />
      <ChoiceChip label={label} icon={ChevronDown} onPress={onOpenPicker} style={styles.label} />
      <IconButton
        label={`Next ${unit}`}
        icon={ChevronRight}
        isDisabled={next === null}
        onPress={() => next !== null && onChange(next)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
