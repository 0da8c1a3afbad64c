import { useEffect } from 'react';

import { MINUTES_PER_HOUR } from '@/domain/local-date';
import { usePermission } from '@/hooks/use-permission';
import type { LocalNotification } from '@/services/notification-types';
import { NOTIFICATION_PERMISSION, replaceNotifications } from '@/services/notifications';

import { useActiveInjuries, useInjuryReminder } from './use-injuries';

/** The text names no body region, because it appears on the lock screen. */
function createReminder(minuteOfDay: number): LocalNotification {
  return {
    id: 'daily',
    channel: 'reminders',
    title: 'Injury check-in',
    body: 'How does it feel today?',
    route: '/injuries/check-in',
    trigger: {
      type: 'daily',
      hour: Math.floor(minuteOfDay / MINUTES_PER_HOUR),
      minute: minuteOfDay % MINUTES_PER_HOUR,
    },
  };
}

/** Keeps one daily reminder scheduled while any injury is active, whichever device changed it. */
export function InjuryReminderTask(): null {
  const injuries = useActiveInjuries();
  const reminder = useInjuryReminder();
  const isGranted = usePermission(NOTIFICATION_PERMISSION).state === 'granted';
  const isLoaded = injuries !== undefined && reminder !== undefined;
  const minuteOfDay = injuries?.length && reminder?.isEnabled ? reminder.minuteOfDay : null;

  // `isGranted` is a dependency because nothing is scheduled until the permission is granted.
  useEffect(() => {
    if (isLoaded) {
      const notifications = minuteOfDay === null ? [] : [createReminder(minuteOfDay)];
      void replaceNotifications('injury:', notifications);
    }
  }, [isLoaded, isGranted, minuteOfDay]);

  return null;
}
