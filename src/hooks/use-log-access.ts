import { createContext, use } from 'react';

import type { Reader } from '@/db/database';
import type { Services } from '@/services/services';
import { getSubscriberAccess, type LogAccess } from '@/sync/log-access';

export const LogAccessContext = createContext<LogAccess>('open');

export async function getLogAccess(reader: Reader, services: Services): Promise<LogAccess> {
  return services.isSubscriptionRequired ? getSubscriberAccess(reader) : 'open';
}

export function useLogAccess(): LogAccess {
  return use(LogAccessContext);
}
