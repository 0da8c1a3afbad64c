import { useLocalSearchParams } from 'expo-router';

import { getSessionDetail, type SessionDetail } from '@/db/repositories/sessions';
import { useDatabaseQuery } from '@/hooks/use-database-query';

/** Reads the session that the route's `sessionId` names: undefined while loading, null if absent. */
export function useRouteSession(): SessionDetail | null | undefined {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return useDatabaseQuery(['session', sessionId], (reader) => getSessionDetail(reader, sessionId));
}
