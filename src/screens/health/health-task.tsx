import type { ReactNode } from 'react';

import { useDatabase, useServices } from '@/hooks/app-context';
import { useBackgroundTask } from '@/hooks/use-background-task';
import { syncHealthStore } from '@/sync/health-sync';

import { type HealthLink, useHealthLink } from './use-health';

function LinkedHealthTask(link: HealthLink): ReactNode {
  const database = useDatabase();
  const { getNow } = useServices();
  useBackgroundTask(() => syncHealthStore({ ...link, database, now: getNow() }));
  return null;
}

/** Writes workouts and attaches heart rates while the health store is linked. */
export function HealthTask(): ReactNode {
  const link = useHealthLink();
  return link && <LinkedHealthTask {...link} />;
}
