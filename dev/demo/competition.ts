import { createEmptyScores, toScoreColumns } from '@/domain/competition';
import { addLocalDays, type LocalDate } from '@/domain/local-date';
import type { Match, MatchResult, Tournament } from '@/domain/records/competition';

type DemoMatch = [
  opponent: string,
  result: MatchResult,
  method: string,
  own: number,
  other: number,
];

const DEMO_TOURNAMENTS: { name: string; daysAgo: number; matches: DemoMatch[] }[] = [
  { name: 'London Winter Open', daysAgo: -22, matches: [] },
  {
    name: 'Northern Grappling Championship, No-Gi Adult and Masters Divisions',
    daysAgo: 62,
    matches: [
      ['R. Costa', 'win', 'Points', 7, 4],
      ['Tomasz Nowak', 'win', 'Triangle choke', 2, 0],
      ['Maria Eduarda Vasconcelos de Albuquerque', 'win', 'Points', 5, 2],
      ['Kenji Sato', 'loss', 'Advantages', 2, 2],
    ],
  },
  {
    name: 'Bristol Summer Open',
    daysAgo: 188,
    matches: [
      ['Owen Price', 'win', 'Armbar', 6, 0],
      ['Dev Patel', 'win', 'Decision', 0, 0],
      ['R. Costa', 'loss', 'Kimura', 0, 9],
    ],
  },
  {
    name: 'Club interclub',
    daysAgo: 300,
    matches: [
      ['Luca Bianchi', 'win', 'Rear naked choke', 4, 0],
      ['Ben Carter', 'loss', 'Points', 2, 5],
    ],
  },
];

/** Returns four tournaments and their matches for each of the last `yearCount` years. */
export function createDemoCompetition(
  profileId: string,
  today: LocalDate,
  yearCount = 1,
): { tournaments: Tournament[]; matches: Match[] } {
  const tournaments: Tournament[] = [];
  const matches: Match[] = [];
  for (let year = 0; year < yearCount; year += 1) {
    for (const demo of DEMO_TOURNAMENTS) {
      const tournamentId = `demo-tournament-${tournaments.length}`;
      const date = addLocalDays(today, -demo.daysAgo - 365 * year);
      tournaments.push({ id: tournamentId, profileId, name: demo.name, date });
      for (const [opponent, result, method, pointsFor, pointsAgainst] of demo.matches) {
        matches.push({
          ...toScoreColumns(createEmptyScores()),
          id: `demo-match-${matches.length}`,
          tournamentId,
          opponent,
          result,
          method,
          pointsFor,
          pointsAgainst,
          advantagesAgainst: method === 'Advantages' ? 1 : 0,
          createdAt: matches.length,
        });
      }
    }
  }
  return { tournaments, matches };
}
