import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ADULT_BELTS, type Belt, isKidsBelt, KIDS_BELTS, MAX_STRIPE_COUNT } from '@/domain/belt';
import { createRange } from '@/domain/collections';
import { formatBelt } from '@/domain/format';
import { colors, radii, sizes, spacing } from '@/theme';

import { AppText } from '../app-text';
import { BeltBar } from '../belt-bar';
import { Dialog } from '../dialog/dialog';
import { Button } from '../sheet/button';
import { ListRow } from '../sheet/list-row';
import { SectionLabel } from '../sheet/section-label';
import { SegmentedControl } from '../sheet/segmented-control';
import { Touchable } from '../touchable';

const STRIPE_OPTIONS = createRange(0, MAX_STRIPE_COUNT);

type BeltPickerProps = {
  belt: Belt | null;
  /** Drawn on the selected belt. */
  stripes?: number;
  /** Starts on the kids' belts. */
  isChild?: boolean;
  onChange: (belt: Belt) => void;
};

export function BeltPicker({
  belt,
  stripes = 0,
  isChild = false,
  onChange,
}: BeltPickerProps): ReactNode {
  const [showsKidsBelts, setShowsKidsBelts] = useState(
    belt === null || belt === 'white' ? isChild : isKidsBelt(belt),
  );
  const options: readonly Belt[] = showsKidsBelts ? ['white', ...KIDS_BELTS] : ADULT_BELTS;
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Belt" style={styles.picker}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === belt}
            aria-label={`${formatBelt(option)} belt`}
            onPress={() => onChange(option)}
            style={[styles.option, option === belt && styles.selected]}
          >
            <AppText variant="row" style={showsKidsBelts ? styles.longName : styles.name}>
              {formatBelt(option)}
            </AppText>
            <View style={styles.belt}>
              <BeltBar belt={option} stripes={option === belt ? stripes : 0} />
            </View>
          </Touchable>
        ))}
      </View>
      <Button
        variant="link"
        label={showsKidsBelts ? 'Adult belts' : 'Kids’ belts'}
        onPress={() => setShowsKidsBelts(!showsKidsBelts)}
      />
    </View>
  );
}

/** A row that shows the belt and opens a `BeltPicker`. */
export function BeltField({
  belt,
  stripes,
  isChild,
  onChange,
}: BeltPickerProps & { belt: Belt }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectBelt(selectedBelt: Belt): void {
    setIsOpen(false);
    onChange(selectedBelt);
  }

  return (
    <>
      <ListRow
        title="Belt"
        value={formatBelt(belt)}
        accessibilityLabel={`Belt: ${formatBelt(belt)}`}
        trailing={<BeltBar belt={belt} stripes={stripes} size="small" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title="Belt" onClose={() => setIsOpen(false)}>
          <BeltPicker belt={belt} stripes={stripes} isChild={isChild} onChange={selectBelt} />
        </Dialog>
      )}
    </>
  );
}

export function StripesField({
  stripes,
  onChange,
}: {
  stripes: number;
  onChange: (stripes: number) => void;
}): ReactNode {
  return (
    <>
      <SectionLabel title="Stripes" />
      <SegmentedControl
        label="Stripes"
        options={STRIPE_OPTIONS}
        value={stripes}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  option: {
    minHeight: sizes.row + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  name: { minWidth: '22%' },
  longName: { width: '46%' },
  belt: { flex: 1 },
});
