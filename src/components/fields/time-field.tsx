import type { ReactNode } from 'react';

import { createRange } from '@/domain/collections';
import { formatHour, padTwoDigits } from '@/domain/format';
import { MINUTE_STEP, MINUTES_PER_HOUR } from '@/domain/local-date';
import { use24HourClock } from '@/hooks/use-24-hour-clock';

import { NumberSelect } from './number-select';
import { FieldRow } from '../sheet/list-row';

const HOUR_OPTIONS = createRange(0, 23);
export const MINUTE_OPTIONS = createRange(0, MINUTES_PER_HOUR - MINUTE_STEP, MINUTE_STEP);

type TimeFieldProps = {
  label: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
};

export function TimeField({ label, minuteOfDay, onChange }: TimeFieldProps): ReactNode {
  const uses24HourClock = use24HourClock();
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const minute = minuteOfDay % MINUTES_PER_HOUR;
  return (
    <FieldRow label={label}>
      <NumberSelect
        label={`${label} hour`}
        options={HOUR_OPTIONS}
        value={hour}
        formatOption={(option) => formatHour(option, uses24HourClock)}
        onChange={(option) => onChange(option * MINUTES_PER_HOUR + minute)}
      />
      <NumberSelect
        label={`${label} minute`}
        options={MINUTE_OPTIONS}
        value={minute}
        formatOption={padTwoDigits}
        onChange={(option) => onChange(hour * MINUTES_PER_HOUR + option)}
      />
    </FieldRow>
  );
}
