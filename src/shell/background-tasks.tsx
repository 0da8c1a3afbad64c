import type { ReactNode } from 'react';

import { useLogAccess } from '@/hooks/use-log-access';
import { AccountTasks } from '@/screens/account/account-tasks';
import { CheckInTask } from '@/screens/check-in/check-in-task';
import { HealthTask } from '@/screens/health/health-task';
import { InjuryReminderTask } from '@/screens/injuries/injury-reminder-task';
import { MediaTasks } from '@/screens/media/media-tasks';
import { ScoreboardTasks } from '@/screens/scoreboard/scoreboard-tasks';
import { MilestoneWatcher } from '@/screens/sharing/milestone-watcher';
import { TimerTasks } from '@/screens/timer/timer-tasks';

import { NotificationRouter } from './notification-router';

/** The work that continues whichever screen is open. Each task is a component with no view. */
export function BackgroundTasks(): ReactNode {
  // A signed-out browser can hold a kept copy of the log, which no task may act on.
  const isLogOpen = useLogAccess() === 'open';
  return (
    <>
      <AccountTasks />
      {isLogOpen && <LogTasks />}
    </>
  );
}

function LogTasks(): ReactNode {
  return (
    <>
      <NotificationRouter />
      <TimerTasks />
      <CheckInTask />
      <MilestoneWatcher />
      <HealthTask />
      <MediaTasks />
      <InjuryReminderTask />
      <ScoreboardTasks />
    </>
  );
}
