import { MINUTES_PER_HOUR } from '@/domain/local-date';
import { useScheduledNotification } from '@/hooks/use-scheduled-notification';
import type { LocalNotification } from '@/services/notification-types';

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
  const isLoaded = injuries !== undefined && reminder !== undefined;
  const minuteOfDay = injuries?.length && reminder?.isEnabled ? reminder.minuteOfDay : null;

  useScheduledNotification('injury:', isLoaded ? minuteOfDay : undefined, createReminder);
  return null;
}
