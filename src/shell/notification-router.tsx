import { router } from 'expo-router';
import { useEffect } from 'react';

import { subscribeToNotifications } from '@/services/notifications';

/** Opens the route of a tapped notification. */
export function NotificationRouter(): null {
  useEffect(() => subscribeToNotifications((route) => router.navigate(route)), []);
  return null;
}
