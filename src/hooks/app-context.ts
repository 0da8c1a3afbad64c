import { createContext, use } from 'react';

import type { Database } from '@/db/database';
import type { DraftStore } from '@/db/draft-store';
import type { Services } from '@/services/services';

/** What exists once the app has started. The value never changes. */
export type AppDependencies = { services: Services; database: Database; drafts: DraftStore };

export const AppContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) {
    throw new Error('AppContext has no value: render this component inside AppProviders');
  }
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

export function useDatabase(): Database {
  return useAppDependencies().database;
}

export function useDraftStore(): DraftStore {
  return useAppDependencies().drafts;
}
