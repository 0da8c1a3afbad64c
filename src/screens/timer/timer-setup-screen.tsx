import { Redirect } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { NumberSelect } from '@/components/fields/number-select';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { FieldRow } from '@/components/sheet/list-row';
import { Sheet } from '@/components/sheet/sheet';
import { useSnackbar } from '@/components/snackbar';
import { LAST_TIMER_PLAN, startTimer } from '@/db/repositories/timer';
import { createRange } from '@/domain/collections';
import { getTimerState } from '@/domain/timer';
import {
  CLASS_PLAN,
  getPlanError,
  MAX_ROUND_COUNT,
  type TimerPlan,
  timerPlanSchema,
} from '@/domain/timer-plan';
import { formatPhaseLength } from '@/domain/timer-signals';
import { useServices } from '@/hooks/app-context';
import { useLocalValue } from '@/hooks/use-database-query';
import { useDraftForm } from '@/hooks/use-draft-form';
import { usePermission } from '@/hooks/use-permission';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { NOTIFICATION_PERMISSION } from '@/services/notifications';

import { LockedPhoneNotice, NOTIFICATIONS_OFF_MESSAGE } from './locked-phone-notice';
import { PlanSummary } from './plan-summary';
import { PresetPicker } from './preset-picker';
import { getTimerRoute, useTimer } from './use-timer';

type PlanField = {
  name: keyof TimerPlan;
  label: string;
  options: readonly number[];
  formatValue: (value: number) => string;
};

const formatMinutes = (minutes: number): string => `${minutes} min`;

const PLAN_FIELDS: readonly PlanField[] = [
  {
    name: 'warmUpMin',
    label: 'Warm-up',
    options: [...createRange(0, 10), 12, 15, 20, 25, 30],
    formatValue: formatMinutes,
  },
  {
    name: 'techniqueMin',
    label: 'Technique',
    options: [...createRange(0, 4), ...createRange(5, 60, 5), 75, 90, 120],
    formatValue: formatMinutes,
  },
  {
    name: 'roundCount',
    label: 'Rounds',
    options: [...createRange(0, 16), 18, 20, 24, 25, 30, 40, MAX_ROUND_COUNT],
    formatValue: String,
  },
  {
    name: 'roundSeconds',
    label: 'Round length',
    options: [20, ...createRange(30, 150, 30), ...createRange(180, 600, 60), 720, 900],
    formatValue: formatPhaseLength,
  },
  {
    name: 'restSeconds',
    label: 'Rest',
    options: [0, 10, 15, 20, 30, 45, 60, 90, 120, 180, 300, 600],
    formatValue: formatPhaseLength,
  },
];

function TimerSetupSheet({ initialPlan }: { initialPlan: TimerPlan }): ReactNode {
  const profileId = useActiveProfile().id;
  const notifications = usePermission(NOTIFICATION_PERMISSION);
  const showSnackbar = useSnackbar();
  const form = useDraftForm<TimerPlan>({
    draftKey: 'timerPlan',
    schema: timerPlanSchema,
    initialValues: initialPlan,
    save: (transaction, plan) => startTimer(transaction, profileId, plan),
  });
  const plan = form.values;
  const planError = getPlanError(plan);

  async function submitPlan(): Promise<void> {
    if (notifications.state === 'undetermined' && (await notifications.request()) === 'denied') {
      showSnackbar({ message: NOTIFICATIONS_OFF_MESSAGE });
    }
    form.submit();
  }

  return (
    <Sheet
      title="Timer"
      subtitle={useProfileLabel(profileId)}
      error={planError ?? form.saveError}
      footer={
        <Button
          label="Start"
          icon={Play}
          isWide
          isDisabled={planError !== null}
          onPress={() => void submitPlan()}
        />
      }
    >
      <PlanSummary plan={plan} />
      <PresetPicker plan={plan} onChange={form.setValues} />
      <RowCard>
        {PLAN_FIELDS.map(({ name, label, options, formatValue }) => (
          <FieldRow key={name} label={label}>
            <NumberSelect
              label={label}
              options={options}
              value={plan[name]}
              formatOption={(value) => (value === 0 ? 'None' : formatValue(value))}
              onChange={(value) => form.setValues({ [name]: value })}
            />
          </FieldRow>
        ))}
      </RowCard>
      <LockedPhoneNotice permission={notifications.state} />
    </Sheet>
  );
}

/** The plan of a new timer. With a timer in progress or waiting to be logged, it leads there. */
export function TimerSetupScreen(): ReactNode {
  const { getNow } = useServices();
  const timer = useTimer();
  const lastPlan = useLocalValue(LAST_TIMER_PLAN);
  if (timer) {
    return <Redirect href={getTimerRoute(getTimerState(timer, getNow()))} />;
  }
  if (timer === undefined || lastPlan === undefined) {
    return <Sheet title="Timer" />;
  }
  return <TimerSetupSheet initialPlan={lastPlan ?? CLASS_PLAN} />;
}
