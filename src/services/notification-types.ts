/** Selects the sound and, on Android, the channel that the user can mute. */
export type NotificationChannel = 'roundStart' | 'roundEnd' | 'reminders';

export type NotificationTrigger =
  | { type: 'date'; timestamp: number }
  /** Repeats at this wall-clock time. */
  | { type: 'daily'; hour: number; minute: number };

export type LocalNotification = {
  /** Unique among the notifications of one prefix. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
  trigger: NotificationTrigger;
};
