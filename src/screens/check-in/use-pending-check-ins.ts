import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listPendingCheckIns } from '@/db/repositories/check-ins';
import type { PendingCheckIn } from '@/domain/check-in';
import { useDatabaseQuery } from '@/hooks/use-database-query';

export const LOOKUP_QUERY_KEY = ['queuedCheckInLookup'];

/** The session id of each mounted form. It can repeat, because a stack can hold a form twice. */
const editedSessionIds: string[] = [];

export function isBeingEdited(sessionId: string): boolean {
  return editedSessionIds.includes(sessionId);
}

/** Defers filling in the session until the calling form unmounts. */
export function useDeferredFill(sessionId: string): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    editedSessionIds.push(sessionId);
    return () => {
      editedSessionIds.splice(editedSessionIds.indexOf(sessionId), 1);
      void queryClient.invalidateQueries({ queryKey: LOOKUP_QUERY_KEY });
    };
  }, [queryClient, sessionId]);
}

export function usePendingCheckIns(): PendingCheckIn[] {
  return useDatabaseQuery(['pendingCheckIns'], listPendingCheckIns) ?? [];
}

export function usePendingCheckIn(sessionId: string): PendingCheckIn | undefined {
  return usePendingCheckIns().find((checkIn) => checkIn.sessionId === sessionId);
}
