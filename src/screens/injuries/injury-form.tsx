import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionGrid } from '@/components/dialog/option-grid';
import { DateField } from '@/components/fields/date-field';
import { ReadOnlyNotice } from '@/components/pro-gate';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { DraftNotice } from '@/components/sheet/draft-notice';
import { FieldRow, ListRow } from '@/components/sheet/list-row';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { goBack, Sheet } from '@/components/sheet/sheet';
import { Stepper } from '@/components/sheet/stepper';
import { saveInjuryForm } from '@/db/repositories/injuries';
import { formatRelativeDate } from '@/domain/format';
import {
  createInjuryFormSchema,
  formatBodyRegion,
  getExpectedHealDate,
  getLatestStartDate,
  type InjuryFormValues,
} from '@/domain/injury';
import { DAYS_PER_WEEK } from '@/domain/local-date';
import { BODY_REGIONS, type Injury, MAX_HEAL_DAYS } from '@/domain/records/injury';
import { useServices } from '@/hooks/app-context';
import { useDraftForm } from '@/hooks/use-draft-form';
import { usePermission } from '@/hooks/use-permission';
import { useProAction } from '@/hooks/use-pro-access';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';
import { NOTIFICATION_PERMISSION } from '@/services/notifications';
import { spacing } from '@/theme';
import { bodyMapSizes } from '@/theme/injuries';

import { getSeverityColor, RegionThumbnail } from './body-map';
import { RegionPickerDialog } from './region-picker-dialog';
import { SeverityField } from './severity-field';
import { useInjuryReminder, useRouteInjury } from './use-injuries';

const HEAL_WEEK_OPTIONS = [1, 2, 4, 6, 8, 12, 26, 52];
const DEFAULT_SEVERITY = 2;
const DEFAULT_HEAL_DAYS = 14;

type InjuryFormProps = {
  title: string;
  draftKey: string;
  initialValues: InjuryFormValues;
  storedInjury: Injury | null;
  onSaved: (values: InjuryFormValues) => void;
};

function InjuryForm({ title, storedInjury, ...formOptions }: InjuryFormProps): ReactNode {
  const today = useToday();
  const runProAction = useProAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const latestStartDate = getLatestStartDate(storedInjury, today);
  const form = useDraftForm<InjuryFormValues>({
    ...formOptions,
    schema: createInjuryFormSchema(latestStartDate),
    followsInitialValues: storedInjury !== null,
    save: saveInjuryForm,
  });
  const { values, errors, setValues } = form;

  return (
    <Sheet
      title={title}
      subtitle={useProfileLabel(values.profileId)}
      error={form.saveError}
      footer={<Button label="Save" isWide onPress={() => runProAction('injuries', form.submit)} />}
    >
      <ReadOnlyNotice feature="injuries" />
      <DraftNotice form={form} />
      <RowCard>
        <ListRow
          title={formatBodyRegion(values.region)}
          value="Change"
          accessibilityLabel={`Region: ${formatBodyRegion(values.region)}`}
          leading={
            <RegionThumbnail
              region={values.region}
              color={getSeverityColor(values.severity)}
              size={bodyMapSizes.largeThumbnail}
            />
          }
          onPress={() => setIsPickerOpen(true)}
        />
        <DateField
          label="Started"
          value={values.startDate}
          maxDate={latestStartDate}
          error={errors.startDate}
          onChange={(startDate) => setValues({ startDate })}
        />
      </RowCard>
      <SeverityField
        title={storedInjury ? 'First severity' : 'Severity'}
        severity={values.severity}
        onChange={(severity) => setValues({ severity })}
      />
      <RowCard>
        <View>
          <FieldRow label="Days to heal">
            <Stepper
              label="days to heal"
              value={values.healDays}
              min={1}
              max={MAX_HEAL_DAYS}
              onChange={(healDays) => setValues({ healDays })}
            />
          </FieldRow>
          <View style={styles.weeks}>
            <OptionGrid
              options={HEAL_WEEK_OPTIONS}
              value={values.healDays / DAYS_PER_WEEK}
              formatOption={(weekCount) => `${weekCount} wk`}
              onChange={(weekCount) => setValues({ healDays: weekCount * DAYS_PER_WEEK })}
            />
          </View>
        </View>
        <ListRow
          title="Expected to heal"
          value={formatRelativeDate(getExpectedHealDate(values), today)}
        />
      </RowCard>
      {isPickerOpen && (
        <RegionPickerDialog
          region={values.region}
          onPick={(region) => {
            setIsPickerOpen(false);
            setValues({ region });
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}

export function AddInjuryScreen(): ReactNode {
  const params = useLocalSearchParams<{ region?: string }>();
  const profileId = useActiveProfile().id;
  const today = useToday();
  const [id] = useState(useServices().createId);
  const reminder = useInjuryReminder();
  const permission = usePermission(NOTIFICATION_PERMISSION);
  const region = BODY_REGIONS.find((candidate) => candidate === params.region);

  function openSavedInjury(values: InjuryFormValues): void {
    router.replace(`/injuries/${values.id}`);
    if (reminder?.isEnabled && permission.state === 'undetermined') {
      void permission.request();
    }
  }

  if (!region) {
    return <Redirect href="/injuries" />;
  }
  return (
    <InjuryForm
      title="Add injury"
      draftKey={`injury:new:${profileId}:${region}`}
      storedInjury={null}
      initialValues={{
        id,
        profileId,
        region,
        severity: DEFAULT_SEVERITY,
        startDate: today,
        healDays: DEFAULT_HEAL_DAYS,
      }}
      onSaved={openSavedInjury}
    />
  );
}

export function EditInjuryScreen(): ReactNode {
  const injury = useRouteInjury();
  if (injury === undefined) {
    return <Sheet title="Edit injury" />;
  }
  if (injury === null) {
    return <MissingRecordSheet title="Injury" />;
  }
  const { id, profileId, region, severity, startDate, healDays } = injury;
  return (
    <InjuryForm
      title="Edit injury"
      draftKey={`injury:${id}`}
      storedInjury={injury}
      initialValues={{ id, profileId, region, severity, startDate, healDays }}
      onSaved={goBack}
    />
  );
}

const styles = StyleSheet.create({
  weeks: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
