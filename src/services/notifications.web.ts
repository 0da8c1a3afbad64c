// A browser cannot schedule a notification without a push server, so the permission is
// `unsupported` and nothing is ever pending or delivered.
import type { SystemPermission } from './system-permission';

export const NOTIFICATION_PERMISSION: SystemPermission = {
  name: 'notifications',
  getState: async () => 'unsupported',
  request: async () => 'unsupported',
};

export function hasExactAlarmSetting(): boolean {
  return false;
}

export async function openExactAlarmSetting(): Promise<void> {
  throw new Error('openExactAlarmSetting requires Android: check hasExactAlarmSetting first');
}

export async function replaceNotifications(): Promise<void> {}

export async function dismissNotifications(): Promise<void> {}

export function subscribeToNotifications(): () => void {
  return () => undefined;
}
