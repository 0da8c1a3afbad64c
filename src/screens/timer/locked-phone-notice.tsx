import type { ReactNode } from 'react';

import { NotificationNotice } from '@/components/notification-notice';
import { Notice } from '@/components/sheet/notice';
import { hasExactAlarmSetting, openExactAlarmSetting } from '@/services/notifications';
import type { PermissionState } from '@/services/system-permission';

export const NOTIFICATIONS_OFF_MESSAGE =
  'Notifications are off, so the timer beeps only while Matside is on screen.';

/** Says what a locked phone will miss, and links to the setting that fixes it. */
export function LockedPhoneNotice({ permission }: { permission?: PermissionState }): ReactNode {
  if (permission === 'denied') {
    return <NotificationNotice message={NOTIFICATIONS_OFF_MESSAGE} />;
  }
  if (permission === 'unsupported') {
    return <Notice message="The timer beeps only while Matside is on screen." />;
  }
  // expo-notifications cannot report whether exact alarms are allowed.
  if (permission !== undefined && hasExactAlarmSetting()) {
    return (
      <Notice
        message="A locked phone beeps on time only with “Alarms and reminders” allowed."
        action={{ label: 'Check', onPress: () => void openExactAlarmSetting() }}
      />
    );
  }
  return null;
}
