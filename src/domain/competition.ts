import { formatCount, formatDate, formatNumber } from './format';
import { countDaysBetween, type LocalDate } from './local-date';
import { type Match, type MatchResult, matchSchema } from './records/competition';

export const MATCH_METHODS = [
  'submission',
  'points',
  'advantages',
  'penalties',
  'decision',
  'disqualification',
  'walkover',
] as const;
export type MatchMethod = (typeof MATCH_METHODS)[number];

/** These labels are stored in `Match.method`, so changing one needs a data migration. */
export const METHOD_LABELS: Record<MatchMethod, string> = {
  submission: 'Submission',
  points: 'Points',
  advantages: 'Advantages',
  penalties: 'Penalties',
  decision: 'Decision',
  disqualification: 'Disqualification',
  walkover: 'Walkover',
};

export const RESULT_LABELS: Record<MatchResult, string> = {
  win: 'Win',
  loss: 'Loss',
  draw: 'Draw',
};

/** Classifies a stored `Match.method`. Any text that is not a method's label names a submission. */
export function parseMatchMethod(method: string): MatchMethod {
  return MATCH_METHODS.find((candidate) => METHOD_LABELS[candidate] === method) ?? 'submission';
}

/** Returns "Won by points", "Lost by Kimura" or "Draw". */
export function formatMatchOutcome({ result, method }: Pick<Match, 'result' | 'method'>): string {
  if (result === 'draw') {
    return RESULT_LABELS.draw;
  }
  const verb = result === 'win' ? 'Won' : 'Lost';
  const isTechniqueName = METHOD_LABELS[parseMatchMethod(method)] !== method;
  return method ? `${verb} by ${isTechniqueName ? method : method.toLowerCase()}` : verb;
}

export type Score = { points: number; advantages: number; penalties: number };
export const ATHLETES = ['self', 'opponent'] as const;
export type Athlete = (typeof ATHLETES)[number];
export type Scores = Record<Athlete, Score>;

type ScoreColumns = Pick<Match, `${keyof Score}${'For' | 'Against'}`>;

export function getMatchScores(match: ScoreColumns): Scores {
  return {
    self: {
      points: match.pointsFor,
      advantages: match.advantagesFor,
      penalties: match.penaltiesFor,
    },
    opponent: {
      points: match.pointsAgainst,
      advantages: match.advantagesAgainst,
      penalties: match.penaltiesAgainst,
    },
  };
}

export function toScoreColumns({ self, opponent }: Scores): ScoreColumns {
  return {
    pointsFor: self.points,
    pointsAgainst: opponent.points,
    advantagesFor: self.advantages,
    advantagesAgainst: opponent.advantages,
    penaltiesFor: self.penalties,
    penaltiesAgainst: opponent.penalties,
  };
}

export function createEmptyScores(): Scores {
  return {
    self: { points: 0, advantages: 0, penalties: 0 },
    opponent: { points: 0, advantages: 0, penalties: 0 },
  };
}

export type MatchOutcome = { winner: Athlete; method: MatchMethod };

/** Compares points, then advantages, then fewer penalties. Returns null when all three are tied. */
export function getScoreOutcome({ self, opponent }: Scores): MatchOutcome | null {
  const margins = [
    { method: 'points', margin: self.points - opponent.points },
    { method: 'advantages', margin: self.advantages - opponent.advantages },
    { method: 'penalties', margin: opponent.penalties - self.penalties },
  ] as const;
  const deciding = margins.find(({ margin }) => margin !== 0);
  return deciding
    ? { winner: deciding.margin > 0 ? 'self' : 'opponent', method: deciding.method }
    : null;
}

export function toMatchResult(winner: Athlete): MatchResult {
  return winner === 'self' ? 'win' : 'loss';
}

/** Rejects a result on points whose score says otherwise. A score of 0–0 counts as not entered. */
export const matchFormSchema = matchSchema.refine(
  ({ result, method, pointsFor, pointsAgainst }) => {
    if (method !== METHOD_LABELS.points || pointsFor + pointsAgainst === 0) {
      return true;
    }
    return result === 'win' ? pointsFor > pointsAgainst : pointsFor < pointsAgainst;
  },
  { path: ['pointsFor'], error: 'The winner needs more points. Change the score or the result.' },
);

export type MatchRecord = Record<MatchResult, number>;

/** Returns "4–2", or "4–2–1" when there is a draw. */
export function formatMatchRecord({ win, loss, draw }: MatchRecord): string {
  return (draw > 0 ? [win, loss, draw] : [win, loss]).map(formatNumber).join('–');
}

export function countMatches({ win, loss, draw }: MatchRecord): number {
  return win + loss + draw;
}

/** The number of matches that share a result and a stored method. */
export type OutcomeCount = Pick<Match, 'result' | 'method'> & { matchCount: number };

export function sumMatchRecord(counts: readonly Omit<OutcomeCount, 'method'>[]): MatchRecord {
  const record = { win: 0, loss: 0, draw: 0 };
  for (const { result, matchCount } of counts) {
    record[result] += matchCount;
  }
  return record;
}

export type MethodRecord = { method: MatchMethod; record: MatchRecord };

/** Returns the wins and losses of each method that decided a match, in `MATCH_METHODS` order. */
export function listMethodRecords(counts: readonly OutcomeCount[]): MethodRecord[] {
  const decidedCounts = counts.filter(({ result }) => result !== 'draw');
  return MATCH_METHODS.map((method) => ({
    method,
    record: sumMatchRecord(
      decidedCounts.filter((count) => parseMatchMethod(count.method) === method),
    ),
  })).filter(({ record }) => countMatches(record) > 0);
}

/** Returns "14 Nov 2026", or "6 Feb 2027, in 22 days" for a tournament that is still to come. */
export function formatTournamentDate(date: LocalDate, today: LocalDate): string {
  const daysAhead = countDaysBetween(today, date);
  if (daysAhead === 0) {
    return 'Today';
  }
  return daysAhead > 0
    ? `${formatDate(date)}, in ${formatCount(daysAhead, 'day')}`
    : formatDate(date);
}
