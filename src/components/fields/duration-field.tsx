import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRange } from '@/domain/collections';
import { MINUTES_PER_HOUR } from '@/domain/local-date';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '@/domain/records/session';
import { spacing } from '@/theme';

import { NumberSelect } from './number-select';
import { MINUTE_OPTIONS } from './time-field';
import { ChipGroup, ChoiceChip } from '../sheet/choice-chip';
import { FieldRow } from '../sheet/list-row';
import { Notice } from '../sheet/notice';

const HOUR_OPTIONS = createRange(0, MAX_DURATION_MIN / MINUTES_PER_HOUR);

const QUICK_DURATIONS = [
  { label: '45 min', minutes: 45 },
  { label: '1 h', minutes: 60 },
  { label: '1.5 h', minutes: 90 },
  { label: '2 h', minutes: 120 },
];

type DurationFieldProps = {
  durationMin: number;
  error?: string;
  onChange: (durationMin: number) => void;
};

/** A session's duration. With an `error` it offers the nearest valid duration. */
export function DurationField({ durationMin, error, onChange }: DurationFieldProps): ReactNode {
  const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
  const minutes = durationMin % MINUTES_PER_HOUR;
  const correction =
    durationMin < MIN_DURATION_MIN
      ? { label: 'Use 5 min', onPress: () => onChange(MIN_DURATION_MIN) }
      : { label: 'Use 8 h', onPress: () => onChange(MAX_DURATION_MIN) };

  return (
    <View>
      <FieldRow label="Duration">
        <NumberSelect
          label="Duration hours"
          options={HOUR_OPTIONS}
          value={hours}
          formatOption={(option) => `${option} h`}
          onChange={(option) => onChange(option * MINUTES_PER_HOUR + minutes)}
        />
        <NumberSelect
          label="Duration minutes"
          options={MINUTE_OPTIONS}
          value={minutes}
          formatOption={(option) => `${option} min`}
          onChange={(option) => onChange(hours * MINUTES_PER_HOUR + option)}
        />
      </FieldRow>
      <View style={styles.quickDurations}>
        <ChipGroup>
          {QUICK_DURATIONS.map((duration) => (
            <ChoiceChip
              key={duration.label}
              label={duration.label}
              isSelected={duration.minutes === durationMin}
              onPress={() => onChange(duration.minutes)}
              style={styles.chip}
            />
          ))}
        </ChipGroup>
        {error ? <Notice tone="error" message={error} action={correction} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  quickDurations: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  chip: { flexGrow: 1, minWidth: '22%', paddingHorizontal: spacing.sm },
});
