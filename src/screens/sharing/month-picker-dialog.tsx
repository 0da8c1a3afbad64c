import { Fragment, type ReactNode } from 'react';

import { Dialog } from '@/components/dialog/dialog';
import { OptionGrid } from '@/components/dialog/option-grid';
import { SectionLabel } from '@/components/sheet/section-label';
import { groupItems } from '@/domain/collections';
import { formatDate } from '@/domain/format';
import type { LocalDate } from '@/domain/local-date';
import { addLocalMonths } from '@/domain/local-month';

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
  const monthStarts: LocalDate[] = [];
  for (let date = firstMonthStart; date <= lastMonthStart; date = addLocalMonths(date, 1)) {
    monthStarts.push(date);
  }
  const years = [...groupItems(monthStarts, (date) => formatDate(date, 'yyyy'))].reverse();
  return (
    <Dialog title="Month" onClose={onClose}>
      {years.map(([year, options]) => (
        <Fragment key={year}>
          <SectionLabel title={year} />
          <OptionGrid
            options={options}
            value={value}
            formatOption={(date) => formatDate(date, 'MMM')}
            onChange={onChange}
          />
        </Fragment>
      ))}
    </Dialog>
  );
}
