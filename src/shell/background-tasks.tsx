import type { ReactNode } from 'react';

import { AccountTasks } from '@/screens/account/account-tasks';
import { TimerTasks } from '@/screens/timer/timer-tasks';

import { NotificationRouter } from './notification-router';

/** The work that continues whichever screen is open. Each task is a component with no view. */
export function BackgroundTasks(): ReactNode {
  return (
    <>
      <AccountTasks />
      <NotificationRouter />
      <TimerTasks />
    </>
  );
}
