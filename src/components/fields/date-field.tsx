import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';

import { formatRelativeDate } from '@/domain/format';
import { addLocalDays, type LocalDate } from '@/domain/local-date';
import { useToday } from '@/hooks/use-today';

import { Calendar } from './calendar';
import { Dialog } from '../dialog/dialog';
import { ChoiceChip } from '../sheet/choice-chip';
import { IconButton } from '../sheet/icon-button';
import { FieldRow } from '../sheet/list-row';

type DateFieldProps = {
  label: string;
  value: LocalDate;
  /** Defaults to today. */
  maxDate?: LocalDate;
  /** The day offered beside today. Defaults to -1, yesterday. */
  nearbyDayOffset?: number;
  error?: string;
  onChange: (date: LocalDate) => void;
};

/** Today, yesterday or the chosen date as chips, and a calendar for any other date. */
export function DateField({
  label,
  value,
  maxDate,
  nearbyDayOffset = -1,
  error,
  onChange,
}: DateFieldProps): ReactNode {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const chipDates = [today, value === today ? addLocalDays(today, nearbyDayOffset) : value];

  function selectDate(date: LocalDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <FieldRow label={label} error={error}>
      {chipDates.map((date) => (
        <ChoiceChip
          key={date}
          label={formatRelativeDate(date, today)}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
      <IconButton
        label={`Pick ${label.toLowerCase()} from calendar`}
        icon={CalendarIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <Calendar value={value} maxDate={maxDate ?? today} onChange={selectDate} />
        </Dialog>
      )}
    </FieldRow>
  );
}
