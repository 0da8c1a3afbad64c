import type { NotificationRequestInput } from 'expo-notifications';

type PermissionStatus = 'granted' | 'undetermined' | 'denied';
type ResponseListener = (response: { notification: { request: NotificationRequestInput } }) => void;

const responseListeners = new Set<ResponseListener>();

/** The system's side of expo-notifications in screen tests. It is reset before each test. */
export const fakeNotifications = {
  permission: 'undetermined' as PermissionStatus,
  /** What the user answers to the permission prompt. */
  promptAnswer: 'granted' as PermissionStatus,
  /** The pending notifications, by identifier. */
  pending: new Map<string | undefined, NotificationRequestInput>(),
  tap(request: NotificationRequestInput) {
    responseListeners.forEach((listener) => listener({ notification: { request } }));
  },
  reset() {
    this.permission = 'undetermined';
    this.promptAnswer = 'granted';
    this.pending.clear();
  },
};

async function getPermissionsAsync() {
  const status = fakeNotifications.permission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export const expoNotificationsMock = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  AndroidAudioUsage: { ALARM: 4 },
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily' },
  getPermissionsAsync,
  requestPermissionsAsync() {
    if (fakeNotifications.permission === 'undetermined') {
      fakeNotifications.permission = fakeNotifications.promptAnswer;
    }
    return getPermissionsAsync();
  },
  setNotificationChannelAsync: async () => null,
  setNotificationHandler: () => undefined,
  getAllScheduledNotificationsAsync: async () => [...fakeNotifications.pending.values()],
  scheduleNotificationAsync: async (request: NotificationRequestInput) =>
    fakeNotifications.pending.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier: string) =>
    fakeNotifications.pending.delete(identifier),
  getPresentedNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: () => undefined,
  addNotificationResponseReceivedListener(listener: ResponseListener) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};
