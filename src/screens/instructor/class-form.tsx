import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { DateField } from '@/components/fields/date-field';
import { DurationField } from '@/components/fields/duration-field';
import { SessionTypeField } from '@/components/fields/session-type-field';
import { TimeField } from '@/components/fields/time-field';
import { Button } from '@/components/sheet/button';
import { Card, RowCard } from '@/components/sheet/card';
import { ChipGroup, ChoiceChip } from '@/components/sheet/choice-chip';
import { DraftNotice } from '@/components/sheet/draft-notice';
import { Notice } from '@/components/sheet/notice';
import { TextField } from '@/components/sheet/text-field';
import { getTechniqueName } from '@/content/technique-catalog';
import { classFormSchema, type ClassFormValues, toClassDetails } from '@/domain/class-form';
import type { ClubClassDetails } from '@/domain/club-class';
import { addLocalDays } from '@/domain/local-date';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { useToday } from '@/hooks/use-today';
import { TechniquePickerDialog } from '@/screens/techniques/technique-picker-dialog';
import type { ClubClassApi } from '@/services/backend';
import { spacing } from '@/theme';
import { instructorSizes } from '@/theme/instructor';

import { useClassMutation } from './class-queries';
import { InstructorPage } from './instructor-page';

const MAX_DAYS_AHEAD = 365;

type TechniquesFieldProps = {
  techniqueKeys: string[];
  error?: string;
  onChange: (techniqueKeys: string[]) => void;
};

function TechniquesField({ techniqueKeys, error, onChange }: TechniquesFieldProps): ReactNode {
  const catalog = useTechniqueCatalog();
  const [isOpen, setIsOpen] = useState(false);

  function toggleTechnique(techniqueKey: string): void {
    const otherKeys = techniqueKeys.filter((key) => key !== techniqueKey);
    onChange(techniqueKeys.includes(techniqueKey) ? otherKeys : [...otherKeys, techniqueKey]);
  }

  return (
    <Card>
      <AppText variant="secondary">Techniques</AppText>
      <ChipGroup>
        {techniqueKeys.map((key) => (
          <ChoiceChip
            key={key}
            label={getTechniqueName(catalog, key)}
            accessibilityLabel={`Remove ${getTechniqueName(catalog, key)}`}
            icon={X}
            onPress={() => toggleTechnique(key)}
          />
        ))}
        <ChoiceChip label="Add technique" icon={Plus} onPress={() => setIsOpen(true)} />
      </ChipGroup>
      {error ? <Notice tone="error" message={error} /> : null}
      {isOpen && (
        <TechniquePickerDialog
          title="Techniques"
          isBuiltInOnly
          selectedKeys={techniqueKeys}
          onPick={toggleTechnique}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
}

type ClassFormProps = {
  title: string;
  submitLabel: string;
  draftKey: string;
  initialValues: ClassFormValues;
  /** Stores the class on the server, and returns its code. */
  write: (classes: ClubClassApi, details: ClubClassDetails) => Promise<string>;
  onSaved: (code: string) => void;
};

export function ClassForm({
  title,
  submitLabel,
  draftKey,
  initialValues,
  write,
  onSaved,
}: ClassFormProps): ReactNode {
  const today = useToday();
  const isDesktop = useIsDesktop();
  const mutation = useClassMutation(write);
  const savedCode = useRef('');
  const form = useDraftForm<ClassFormValues>({
    draftKey,
    schema: classFormSchema,
    initialValues,
    async send(validValues) {
      savedCode.current = await mutation.mutateAsync(toClassDetails(validValues));
    },
    onSaved: () => onSaved(savedCode.current),
  });
  const { values, errors, setValues } = form;

  const submitButton = (
    <Button
      label={submitLabel}
      isWide={!isDesktop}
      isBusy={mutation.isPending}
      onPress={form.submit}
    />
  );
  const columnStyle = [styles.stack, isDesktop && styles.column];
  return (
    <InstructorPage title={title} error={form.saveError} footer={!isDesktop && submitButton}>
      <DraftNotice form={form} />
      <View style={[styles.stack, isDesktop && styles.columns]}>
        <View style={columnStyle}>
          <TextField
            label="Club"
            autoCapitalize="words"
            value={values.clubName}
            error={errors.clubName}
            onChangeText={(clubName) => setValues({ clubName })}
          />
          <RowCard>
            <DateField
              label="Date"
              value={values.date}
              nearbyDayOffset={1}
              maxDate={addLocalDays(today, MAX_DAYS_AHEAD)}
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
        </View>
        <View style={columnStyle}>
          <TechniquesField
            techniqueKeys={values.techniqueKeys}
            error={errors.techniqueKeys}
            onChange={(techniqueKeys) => setValues({ techniqueKeys })}
          />
          <TextField
            label="Notes, which anyone with the code can read"
            multiline
            value={values.instructorNotes}
            error={errors.instructorNotes}
            onChangeText={(instructorNotes) => setValues({ instructorNotes })}
            style={styles.notes}
          />
        </View>
      </View>
      {isDesktop && <View style={styles.desktopSubmit}>{submitButton}</View>}
    </InstructorPage>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
  notes: { minHeight: instructorSizes.notesHeight },
  desktopSubmit: { alignItems: 'flex-end', paddingTop: spacing.sm },
});
