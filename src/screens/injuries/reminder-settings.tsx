import type { ReactNode } from 'react';

import { TimeField } from '@/components/fields/time-field';
import { NotificationNotice } from '@/components/notification-notice';
import { RowCard } from '@/components/sheet/card';
import { Notice } from '@/components/sheet/notice';
import { SwitchRow } from '@/components/sheet/switch-row';
import { setLocalValue } from '@/db/local-values';
import { INJURY_REMINDER } from '@/db/repositories/injuries';
import type { InjuryReminder } from '@/domain/injury';
import { usePermission } from '@/hooks/use-permission';
import { useWrite } from '@/hooks/use-write';
import { NOTIFICATION_PERMISSION } from '@/services/notifications';

import { useInjuryReminder } from './use-injuries';

/** Explains why an enabled reminder will not arrive, with the action that resolves it. */
export function ReminderNotice(): ReactNode {
  return useInjuryReminder()?.isEnabled ? (
    <NotificationNotice message="Notifications are off for Matside, so the daily reminder will not arrive." />
  ) : null;
}

/** The reminder belongs to the device, so it can be changed without Pro access. */
export function ReminderSettings(): ReactNode {
  const reminder = useInjuryReminder();
  const { state } = usePermission(NOTIFICATION_PERMISSION);
  const write = useWrite();

  function saveReminder(next: InjuryReminder): void {
    void write((transaction) => setLocalValue(transaction, INJURY_REMINDER, next));
  }

  if (!reminder || !state) {
    return null;
  }
  if (state === 'unsupported') {
    return <Notice message="Daily reminders come from the phone app." />;
  }
  return (
    <>
      <RowCard>
        <SwitchRow
          label="Daily reminder"
          isOn={reminder.isEnabled}
          onChange={(isEnabled) => saveReminder({ ...reminder, isEnabled })}
        />
        {reminder.isEnabled && (
          <TimeField
            label="Time"
            minuteOfDay={reminder.minuteOfDay}
            onChange={(minuteOfDay) => saveReminder({ ...reminder, minuteOfDay })}
          />
        )}
      </RowCard>
      <ReminderNotice />
    </>
  );
}
