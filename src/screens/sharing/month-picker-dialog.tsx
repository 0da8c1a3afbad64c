import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Dialog } from '@/components/dialog/dialog';
import { ChipGroup, ChoiceChip } from '@/components/sheet/choice-chip';
import { SectionLabel } from '@/components/sheet/section-label';
import { groupItems } from '@/domain/collections';
import { formatDate } from '@/domain/format';
import type { LocalDate } from '@/domain/local-date';
import { listMonthStarts } from '@/domain/local-month';

type MonthPickerDialogProps = {
  /** Each date is the first of its month. */
  value: LocalDate;
  firstMonthStart: LocalDate;
  lastMonthStart: LocalDate;
  onChange: (monthStart: LocalDate) => void;
  onClose: () => void;
};

export function MonthPickerDialog({
  value,
  firstMonthStart,
  lastMonthStart,
  onChange,
  onClose,
}: MonthPickerDialogProps): ReactNode {
  const monthStarts = listMonthStarts(firstMonthStart, lastMonthStart);
  const years = [...groupItems(monthStarts, (date) => formatDate(date, 'yyyy'))].reverse();
  return (
    <Dialog title="Month" onClose={onClose}>
      {years.map(([year, options]) => (
        <Fragment key={year}>
          <SectionLabel title={year} />
          <ChipGroup>
            {options.map((date) => (
              <ChoiceChip
                key={date}
                label={formatDate(date, 'MMM')}
                accessibilityLabel={formatDate(date, 'MMMM yyyy')}
                isSelected={date === value}
                onPress={() => onChange(date)}
                style={styles.month}
              />
            ))}
          </ChipGroup>
        </Fragment>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({ month: { minWidth: '23%' } });
