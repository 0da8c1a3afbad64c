import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DateField } from '@/components/fields/date-field';
import { DurationField } from '@/components/fields/duration-field';
import { SessionTypeField } from '@/components/fields/session-type-field';
import { TimeField } from '@/components/fields/time-field';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { DraftNotice } from '@/components/sheet/draft-notice';
import { ListRow } from '@/components/sheet/list-row';
import { SectionLabel } from '@/components/sheet/section-label';
import { SegmentedControl } from '@/components/sheet/segmented-control';
import { goBack, Sheet } from '@/components/sheet/sheet';
import { SwitchRow } from '@/components/sheet/switch-row';
import { TextField } from '@/components/sheet/text-field';
import type { Transaction } from '@/db/database';
import { saveSessionForm } from '@/db/repositories/sessions';
import { createRange } from '@/domain/collections';
import { formatCount, formatEffort, formatTaps } from '@/domain/format';
import type { LocalDate } from '@/domain/local-date';
import { sumTaps } from '@/domain/records/round';
import { MAX_EFFORT } from '@/domain/records/session';
import {
  createSessionFormSchema,
  getLatestSessionDate,
  type SessionFormValues,
} from '@/domain/session-form';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useProfileLabel } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';
import { colors, radii, sizes, spacing } from '@/theme';

import { DrilledField, SubmissionsField } from './tag-fields';

const EFFORT_OPTIONS = createRange(1, MAX_EFFORT);

type SessionFormProps = {
  title?: string;
  draftKey: string;
  initialValues: SessionFormValues;
  /** The date of the stored session, when the form edits one. */
  storedDate?: LocalDate;
  /** Shown above the fields. */
  header?: ReactNode;
  /** Replaces the default save, for a caller with more to write in the same transaction. */
  save?: (transaction: Transaction, values: SessionFormValues) => Promise<void>;
};

export function SessionForm({
  title = 'Log session',
  draftKey,
  initialValues,
  storedDate,
  header,
  save = saveSessionForm,
}: SessionFormProps): ReactNode {
  const today = useToday();
  const form = useDraftForm<SessionFormValues>({
    draftKey,
    schema: createSessionFormSchema(today, storedDate ?? null),
    initialValues,
    followsInitialValues: storedDate !== undefined,
    save,
    onSaved: ({ id, shouldAddRounds }) =>
      shouldAddRounds ? router.replace(`/sessions/${id}/rounds`) : goBack(),
  });
  const { values, errors, setValues } = form;
  const pendingRecord = sumTaps(values.pendingRounds);

  return (
    <Sheet
      title={title}
      subtitle={useProfileLabel(values.profileId)}
      error={form.saveError}
      footer={
        <>
          <SwitchRow
            label="Add rounds"
            isOn={values.shouldAddRounds}
            onChange={(shouldAddRounds) => setValues({ shouldAddRounds })}
            style={styles.roundsSwitch}
          />
          <Button label="Save" isWide onPress={form.submit} />
        </>
      }
    >
      {header}
      <DraftNotice form={form} />
      <RowCard>
        <DateField
          label="Date"
          value={values.date}
          maxDate={getLatestSessionDate(today)}
          error={errors.date}
          onChange={(date) => setValues({ date })}
        />
        <TimeField
          label="Start"
          minuteOfDay={values.startMinute}
          onChange={(startMinute) => setValues({ startMinute })}
        />
        <DurationField
          durationMin={values.durationMin}
          error={errors.durationMin}
          onChange={(durationMin) => setValues({ durationMin })}
        />
      </RowCard>
      <SessionTypeField value={values} onChange={setValues} />
      <SectionLabel title="Effort" value={formatEffort(values.effort)} />
      <SegmentedControl
        label="Effort"
        options={EFFORT_OPTIONS}
        value={values.effort}
        onChange={(effort) => setValues({ effort })}
      />
      <RowCard>
        <DrilledField tags={values.tags} onChange={(tags) => setValues({ tags })} />
        <SubmissionsField tags={values.tags} onChange={(tags) => setValues({ tags })} />
        {pendingRecord.roundCount > 0 && (
          <ListRow
            title="Rounds"
            value={`${formatCount(pendingRecord.roundCount, 'round')}, ${formatTaps(pendingRecord)}`}
          />
        )}
      </RowCard>
      <TextField
        label="Notes"
        multiline
        value={values.notes}
        error={errors.notes}
        onChangeText={(notes) => setValues({ notes })}
        style={styles.notes}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: sizes.touchTarget },
  roundsSwitch: {
    gap: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
});
