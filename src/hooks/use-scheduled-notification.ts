import { useEffect } from 'react';

import type { LocalNotification } from '@/services/notification-types';
import { NOTIFICATION_PERMISSION, replaceNotifications } from '@/services/notifications';

import { usePermission } from './use-permission';

/**
 * Keeps `createNotification(time)` as the only pending notification of `prefix`. A null `time`
 * cancels it, and an undefined one leaves it unchanged. `createNotification` must keep its identity.
 */
export function useScheduledNotification(
  prefix: string,
  time: number | null | undefined,
  createNotification: (time: number) => LocalNotification,
): void {
  const isGranted = usePermission(NOTIFICATION_PERMISSION).state === 'granted';
  // `isGranted` is a dependency because nothing is scheduled until the permission is granted.
  useEffect(() => {
    if (time !== undefined) {
      const notifications = time === null ? [] : [createNotification(time)];
      // A failure is retried by the next change or launch.
      replaceNotifications(prefix, notifications).catch(() => undefined);
    }
  }, [prefix, time, createNotification, isGranted]);
}
