import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { LocalNotification, NotificationChannel } from './notification-types';
import {
  type PermissionState,
  type SystemPermission,
  toPermissionState,
} from './system-permission';

/** Each `sound` is a file that the expo-notifications plugin bundles; see app.config.ts. */
const CHANNELS: Record<NotificationChannel, { name: string; sound?: string; isAlarm: boolean }> = {
  roundStart: { name: 'Timer: round starts', sound: 'round_start.wav', isAlarm: true },
  roundEnd: { name: 'Timer: round ends', sound: 'round_end.wav', isAlarm: true },
  reminders: { name: 'Reminders', isAlarm: false },
};

/** From this API level (Android 14), the system denies exact alarms until the user allows them. */
const EXACT_ALARM_SETTING_API_LEVEL = 34;

const scheduleMutex = new Mutex();

/** Does nothing on iOS. Android shows its permission prompt only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  for (const [id, { name, sound, isAlarm }] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(
      id,
      isAlarm
        ? {
            name,
            sound,
            importance: Notifications.AndroidImportance.HIGH,
            enableVibrate: true,
            audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
          }
        : { name, importance: Notifications.AndroidImportance.DEFAULT },
    );
  }
}

async function getPermissionState(): Promise<PermissionState> {
  const response = await Notifications.getPermissionsAsync();
  // Android reports `denied` before its first prompt, since notifications start disabled.
  return !response.granted && response.canAskAgain ? 'undetermined' : toPermissionState(response);
}

export const NOTIFICATION_PERMISSION: SystemPermission = {
  name: 'notifications',
  getState: getPermissionState,
  async request() {
    await createChannels();
    return toPermissionState(await Notifications.requestPermissionsAsync());
  },
};

/** Whether the system delays notifications unless the user allows exact alarms. */
export function hasExactAlarmSetting(): boolean {
  return Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_SETTING_API_LEVEL;
}

export function openExactAlarmSetting(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
    Linking.openSettings(),
  );
}

function createRequest(
  prefix: string,
  { id, channel, title, body, route, trigger }: LocalNotification,
): Notifications.NotificationRequestInput {
  const { sound = true, isAlarm } = CHANNELS[channel];
  const { DATE, DAILY } = Notifications.SchedulableTriggerInputTypes;
  return {
    identifier: `${prefix}${id}`,
    content: {
      title,
      body,
      sound,
      data: { route, isAlarm },
      interruptionLevel: isAlarm ? 'timeSensitive' : 'active',
    },
    trigger:
      trigger.type === 'date'
        ? { type: DATE, channelId: channel, date: trigger.timestamp }
        : { type: DAILY, channelId: channel, hour: trigger.hour, minute: trigger.minute },
  };
}

/**
 * Makes `notifications` the only pending ones whose identifier starts with `prefix`, so an empty
 * list cancels them all. Calls apply in order. Without permission nothing is scheduled. iOS keeps
 * 64 pending notifications for the whole app, of which the timer uses up to 50.
 */
export function replaceNotifications(
  prefix: string,
  notifications: readonly LocalNotification[],
): Promise<void> {
  return scheduleMutex.runExclusive(async () => {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(prefix)) {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }
    if (notifications.length === 0 || (await getPermissionState()) !== 'granted') {
      return;
    }
    await createChannels();
    // iOS rejects a date that has passed, which must not prevent the later ones.
    await Promise.allSettled(
      notifications.map((notification) =>
        Notifications.scheduleNotificationAsync(createRequest(prefix, notification)),
      ),
    );
  });
}

/** Removes the delivered notifications whose identifier starts with `prefix`. */
export async function dismissNotifications(prefix: string): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (request.identifier.startsWith(prefix)) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
}

/**
 * Calls `openRoute` for each tapped notification, including the one that launched the app, and
 * returns the unsubscribe function. Alarms are hidden in the foreground, where the app beeps.
 */
export function subscribeToNotifications(openRoute: (route: string) => void): () => void {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isShown = request.content.data?.isAlarm !== true;
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const route = response?.notification.request.content.data?.route;
    if (typeof route === 'string') {
      Notifications.clearLastNotificationResponse();
      openRoute(route);
    }
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
