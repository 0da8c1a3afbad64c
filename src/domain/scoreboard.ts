import { z } from 'zod';

import type { Belt } from './belt';
import {
  type Athlete,
  ATHLETES,
  createEmptyScores,
  getScoreOutcome,
  type MatchOutcome,
  type Scores,
} from './competition';
import { MS_PER_MINUTE, MS_PER_SECOND } from './countdown';
import { createTextSchema, idSchema, MAX_NAME_LENGTH, timestampSchema } from './records/fields';

export const MATCH_DURATIONS_MIN = [5, 6, 7, 8, 10] as const;
export type MatchDuration = (typeof MATCH_DURATIONS_MIN)[number];

const DURATIONS_BY_BELT: Partial<Record<Belt, MatchDuration>> = {
  blue: 6,
  purple: 7,
  brown: 8,
  black: 10,
};

export const POINT_VALUES = [2, 3, 4] as const;
export type PointValue = (typeof POINT_VALUES)[number];

/** The penalty counts at which the opponent gains an advantage, gains points, and wins. */
const PENALTY_LADDER = { advantage: 2, points: 3, disqualification: 4 };
const PENALTY_POINTS = 2;

const athleteSchema = z.enum(ATHLETES);

const scoreEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('points'), athlete: athleteSchema, value: z.literal(POINT_VALUES) }),
  z.object({
    /** `athlete` receives the advantage or penalty, is disqualified, or wins. */
    type: z.enum(['advantage', 'penalty', 'disqualification', 'submission', 'decision']),
    athlete: athleteSchema,
  }),
  /** Ends the match on its current score before the clock does. */
  z.object({ type: z.literal('stoppage') }),
]);
export type ScoreEvent = z.infer<typeof scoreEventSchema>;

export const scoreboardSchema = z.object({
  profileId: idSchema,
  opponent: createTextSchema(MAX_NAME_LENGTH),
  durationMin: z.literal(MATCH_DURATIONS_MIN),
  events: z.array(scoreEventSchema),
  /** The match time used before `runningSince`. */
  elapsedMs: z.number().nonnegative(),
  /** When the clock last started, or null while it is stopped. */
  runningSince: timestampSchema.nullable(),
});
export type Scoreboard = z.infer<typeof scoreboardSchema>;
export type ScoreboardUpdate = (scoreboard: Scoreboard, now: number) => Scoreboard;

/** Kids' belts share the white belt's duration, which is the shortest option. */
export function getDefaultMatchDuration(belt: Belt): MatchDuration {
  return DURATIONS_BY_BELT[belt] ?? MATCH_DURATIONS_MIN[0];
}

export function createScoreboard(profileId: string, durationMin: MatchDuration): Scoreboard {
  return { profileId, durationMin, opponent: '', events: [], elapsedMs: 0, runningSince: null };
}

export function hasMatchStarted({ events, elapsedMs, runningSince }: Scoreboard): boolean {
  return events.length > 0 || elapsedMs > 0 || runningSince !== null;
}

/** A started match stays with its profile. Another profile's unstarted one is replaced by `blank`. */
export function selectScoreboard(stored: Scoreboard | null, blank: Scoreboard): Scoreboard {
  return stored && (hasMatchStarted(stored) || stored.profileId === blank.profileId)
    ? stored
    : blank;
}

function getOtherAthlete(athlete: Athlete): Athlete {
  return athlete === 'self' ? 'opponent' : 'self';
}

export function calculateScores(events: readonly ScoreEvent[]): Scores {
  const scores = createEmptyScores();
  for (const event of events) {
    if (event.type === 'points') {
      scores[event.athlete].points += event.value;
    } else if (event.type === 'advantage') {
      scores[event.athlete].advantages += 1;
    } else if (event.type === 'penalty') {
      scores[event.athlete].penalties += 1;
    }
  }
  for (const athlete of ATHLETES) {
    const otherPenalties = scores[getOtherAthlete(athlete)].penalties;
    if (otherPenalties >= PENALTY_LADDER.advantage) {
      scores[athlete].advantages += 1;
    }
    if (otherPenalties >= PENALTY_LADDER.points) {
      scores[athlete].points += PENALTY_POINTS;
    }
  }
  return scores;
}

/** Returns the submission or disqualification that ended the match, whatever the score and clock. */
export function getImmediateOutcome(events: readonly ScoreEvent[]): MatchOutcome | null {
  // `addScoreEvent` accepts nothing after such an event, so only the last one can be it.
  const event = events.at(-1);
  if (event?.type === 'submission') {
    return { winner: event.athlete, method: 'submission' };
  }
  const isFinalPenalty =
    event?.type === 'penalty' &&
    calculateScores(events)[event.athlete].penalties >= PENALTY_LADDER.disqualification;
  if (event?.type === 'disqualification' || isFinalPenalty) {
    return { winner: getOtherAthlete(event.athlete), method: 'disqualification' };
  }
  return null;
}

/** Returns the result if the match ended now, or null when it needs the referee's decision. */
export function getMatchResult(events: readonly ScoreEvent[]): MatchOutcome | null {
  const lastEvent = events.at(-1);
  const decision: MatchOutcome | null =
    lastEvent?.type === 'decision' ? { winner: lastEvent.athlete, method: 'decision' } : null;
  return getImmediateOutcome(events) ?? getScoreOutcome(calculateScores(events)) ?? decision;
}

function getDurationMs({ durationMin }: Scoreboard): number {
  return durationMin * MS_PER_MINUTE;
}

export function getRemainingMs(scoreboard: Scoreboard, now: number): number {
  const { elapsedMs, runningSince } = scoreboard;
  const runningMs = runningSince === null ? 0 : Math.max(0, now - runningSince);
  return Math.max(0, getDurationMs(scoreboard) - elapsedMs - runningMs);
}

export function getRemainingSeconds(scoreboard: Scoreboard, now: number): number {
  return Math.ceil(getRemainingMs(scoreboard, now) / MS_PER_SECOND);
}

/** Returns when the running clock reaches zero, or null while it is stopped. */
export function getClockEndTime(scoreboard: Scoreboard): number | null {
  const { runningSince } = scoreboard;
  return runningSince === null ? null : runningSince + getRemainingMs(scoreboard, runningSince);
}

function isStoppedByEvent(events: readonly ScoreEvent[]): boolean {
  return getImmediateOutcome(events) !== null || events.some(({ type }) => type === 'stoppage');
}

export type MatchPhase = 'ready' | 'running' | 'paused' | 'finished';

export function getMatchPhase(scoreboard: Scoreboard, now: number): MatchPhase {
  if (isStoppedByEvent(scoreboard.events) || getRemainingMs(scoreboard, now) === 0) {
    return 'finished';
  }
  if (scoreboard.runningSince !== null) {
    return 'running';
  }
  return scoreboard.elapsedMs > 0 ? 'paused' : 'ready';
}

export function pauseClock(scoreboard: Scoreboard, now: number): Scoreboard {
  const elapsedMs = getDurationMs(scoreboard) - getRemainingMs(scoreboard, now);
  return { ...scoreboard, elapsedMs, runningSince: null };
}

export function startClock(scoreboard: Scoreboard, now: number): Scoreboard {
  const phase = getMatchPhase(scoreboard, now);
  return phase === 'ready' || phase === 'paused'
    ? { ...scoreboard, runningSince: now }
    : scoreboard;
}

/** Keeps the time left after the device's clock stepped back from `previousNow` to `now`. */
export function rebaseClock(scoreboard: Scoreboard, previousNow: number, now: number): Scoreboard {
  return startClock(pauseClock(scoreboard, previousNow), now);
}

/** Adds `offsetMs` to the time left, within the match's duration. An expired clock stays stopped. */
export function adjustClock(scoreboard: Scoreboard, offsetMs: number, now: number): Scoreboard {
  const { elapsedMs } = pauseClock(scoreboard, now);
  return {
    ...scoreboard,
    elapsedMs: Math.min(getDurationMs(scoreboard), Math.max(0, elapsedMs - offsetMs)),
    runningSince: getMatchPhase(scoreboard, now) === 'running' ? now : null,
  };
}

export function setMatchDuration(
  scoreboard: Scoreboard,
  durationMin: MatchDuration,
  now: number,
): Scoreboard {
  // Stops an expired clock first, which would otherwise continue into a longer duration.
  return { ...adjustClock(scoreboard, 0, now), durationMin };
}

/** Scores are still accepted once time is up, because a referee signals the last one late. */
export function addScoreEvent(scoreboard: Scoreboard, event: ScoreEvent, now: number): Scoreboard {
  if (getImmediateOutcome(scoreboard.events)) {
    return scoreboard;
  }
  const updated = { ...scoreboard, events: [...scoreboard.events, event] };
  return isStoppedByEvent(updated.events) ? pauseClock(updated, now) : updated;
}

export function undoScoreEvent(scoreboard: Scoreboard): Scoreboard {
  return { ...scoreboard, events: scoreboard.events.slice(0, -1) };
}
