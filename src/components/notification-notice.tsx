import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { usePermission } from '@/hooks/use-permission';
import { NOTIFICATION_PERMISSION } from '@/services/notifications';

import { Notice } from './sheet/notice';

/** Shows `message` while notifications are not allowed, with the action that allows them. */
export function NotificationNotice({ message }: { message: string }): ReactNode {
  const { state, request } = usePermission(NOTIFICATION_PERMISSION);
  if (state !== 'undetermined' && state !== 'denied') {
    return null;
  }
  return (
    <Notice
      message={message}
      action={
        state === 'denied'
          ? { label: 'Settings', onPress: () => void Linking.openSettings() }
          : { label: 'Allow', onPress: () => void request() }
      }
    />
  );
}
