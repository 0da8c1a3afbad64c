import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Dialog } from '../dialog/dialog';
import { OptionGrid } from '../dialog/option-grid';
import { DisplayText } from '../panel/display-text';
import { Touchable } from '../touchable';

type NumberSelectProps = {
  label: string;
  options: readonly number[];
  value: number;
  formatOption: (value: number) => string;
  onChange: (value: number) => void;
};

/** A dot-matrix value that opens its list of options. */
export function NumberSelect({
  label,
  options,
  value,
  formatOption,
  onChange,
}: NumberSelectProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: number): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${formatOption(value)}`}
        onPress={() => setIsOpen(true)}
        style={styles.select}
      >
        <DisplayText size="medium">{formatOption(value)}</DisplayText>
      </Touchable>
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <OptionGrid
            options={options}
            value={value}
            formatOption={formatOption}
            onChange={selectOption}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  select: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.display,
  },
});
