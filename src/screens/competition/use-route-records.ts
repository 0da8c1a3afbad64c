import { useLocalSearchParams } from 'expo-router';

import {
  getMatchDetail,
  getTournamentDetail,
  type MatchDetail,
  type TournamentDetail,
} from '@/db/repositories/competition';
import { useDatabaseQuery } from '@/hooks/use-database-query';

/** Reads the tournament that the route names: undefined while loading, null if absent. */
export function useRouteTournament(): TournamentDetail | null | undefined {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  return useDatabaseQuery(['tournament', tournamentId], (reader) =>
    getTournamentDetail(reader, tournamentId),
  );
}

/** Reads the match that the route names: undefined while loading, null if absent. */
export function useRouteMatch(): MatchDetail | null | undefined {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return useDatabaseQuery(['match', matchId], (reader) => getMatchDetail(reader, matchId));
}
