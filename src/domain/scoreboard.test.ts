import type { Athlete } from './competition';
import { MS_PER_MINUTE } from './countdown';
import {
  addScoreEvent,
  adjustClock,
  calculateScores,
  createScoreboard,
  getClockEndTime,
  getDefaultMatchDuration,
  getImmediateOutcome,
  getMatchPhase,
  getMatchResult,
  getRemainingMs,
  pauseClock,
  type PointValue,
  rebaseClock,
  type Scoreboard,
  type ScoreEvent,
  selectScoreboard,
  setMatchDuration,
  startClock,
  undoScoreEvent,
} from './scoreboard';
import { toMatchFields } from './scoreboard-result';

const BLANK = createScoreboard('alex', 5);
const RUNNING = startClock(BLANK, 0);

function createPoints(athlete: Athlete, value: PointValue): ScoreEvent {
  return { type: 'points', athlete, value };
}

function createPenalties(athlete: Athlete, count: number): ScoreEvent[] {
  return Array.from({ length: count }, () => ({ type: 'penalty', athlete }));
}

function addEvents(scoreboard: Scoreboard, events: ScoreEvent[], now = 0): Scoreboard {
  return events.reduce((current, event) => addScoreEvent(current, event, now), scoreboard);
}

describe('an athlete who leads 4–0 and takes penalties', () => {
  const takePenalties = (count: number) =>
    addEvents(RUNNING, [createPoints('self', 4), ...createPenalties('self', count)]);

  it('concedes nothing for the first', () => {
    const { opponent } = calculateScores(takePenalties(1).events);
    expect(opponent).toEqual({ points: 0, advantages: 0, penalties: 0 });
  });

  it('concedes an advantage for the second', () => {
    const { opponent } = calculateScores(takePenalties(2).events);
    expect(opponent).toEqual({ points: 0, advantages: 1, penalties: 0 });
  });

  it('concedes 2 points for the third', () => {
    const { opponent } = calculateScores(takePenalties(3).events);
    expect(opponent).toEqual({ points: 2, advantages: 1, penalties: 0 });
  });

  it('is disqualified by the fourth', () => {
    expect(getMatchResult(takePenalties(4).events)).toEqual({
      winner: 'opponent',
      method: 'disqualification',
    });
  });

  it('returns to 4–2 with 3 penalties when the fourth is undone', () => {
    const { events } = undoScoreEvent(takePenalties(4));
    expect(calculateScores(events)).toMatchObject({
      self: { points: 4, penalties: 3 },
      opponent: { points: 2 },
    });
    expect(getImmediateOutcome(events)).toBeNull();
  });
});

describe('getMatchResult', () => {
  const ownAdvantage: ScoreEvent = { type: 'advantage', athlete: 'self' };
  const ownDecision: ScoreEvent = { type: 'decision', athlete: 'self' };

  it.each<[string, ScoreEvent[], Athlete, string]>([
    [
      'a submission above points',
      [createPoints('opponent', 4), { type: 'submission', athlete: 'self' }],
      'self',
      'submission',
    ],
    [
      'a disqualification above points',
      [createPoints('self', 4), { type: 'disqualification', athlete: 'self' }],
      'opponent',
      'disqualification',
    ],
    ['points above advantages', [ownAdvantage, createPoints('opponent', 2)], 'opponent', 'points'],
    [
      'advantages above penalties',
      [ownAdvantage, ...createPenalties('self', 1)],
      'self',
      'advantages',
    ],
    [
      'fewer penalties above a decision',
      [...createPenalties('self', 1), ownDecision],
      'opponent',
      'penalties',
    ],
    ['a decision above nothing else', [ownDecision], 'self', 'decision'],
  ])('ranks %s', (_, events, winner, method) => {
    expect(getMatchResult(events)).toEqual({ winner, method });
  });

  it('has no result for level scores', () => {
    expect(getMatchResult([createPoints('self', 2), createPoints('opponent', 2)])).toBeNull();
  });
});

it.each([
  ['white', 5],
  ['blue', 6],
  ['purple', 7],
  ['brown', 8],
  ['black', 10],
  ['yellow-black', 5],
] as const)('defaults the clock of a %s belt to %i minutes', (belt, durationMin) => {
  expect(getDefaultMatchDuration(belt)).toBe(durationMin);
});

describe('the clock', () => {
  it('does not count a pause', () => {
    const resumed = startClock(pauseClock(RUNNING, MS_PER_MINUTE), 9 * MS_PER_MINUTE);
    expect(getClockEndTime(resumed)).toBe(13 * MS_PER_MINUTE);
  });

  it('finishes at the duration exactly', () => {
    expect(getMatchPhase(RUNNING, 5 * MS_PER_MINUTE - 1)).toBe('running');
    expect(getMatchPhase(RUNNING, 5 * MS_PER_MINUTE)).toBe('finished');
  });

  it('ignores a second start', () => {
    expect(startClock(RUNNING, MS_PER_MINUTE)).toBe(RUNNING);
  });

  it('never exceeds the duration when the device clock is set back', () => {
    expect(getRemainingMs(startClock(BLANK, MS_PER_MINUTE), 0)).toBe(5 * MS_PER_MINUTE);
  });

  it('stays finished when the device clock is set back after it expired', () => {
    expect(getMatchPhase(rebaseClock(RUNNING, 6 * MS_PER_MINUTE, 0), 0)).toBe('finished');
  });

  it('stays at the time of a submission after it is undone', () => {
    const submitted = addEvents(RUNNING, [{ type: 'submission', athlete: 'self' }], MS_PER_MINUTE);
    expect(getRemainingMs(undoScoreEvent(submitted), 3 * MS_PER_MINUTE)).toBe(4 * MS_PER_MINUTE);
  });

  it('keeps running through an adjustment', () => {
    const adjusted = adjustClock(RUNNING, 5000, MS_PER_MINUTE);
    expect(getClockEndTime(adjusted)).toBe(5 * MS_PER_MINUTE + 5000);
  });

  it('stays stopped when time is added after it expired', () => {
    const adjusted = adjustClock(RUNNING, 5000, 20 * MS_PER_MINUTE);
    expect(getRemainingMs(adjusted, 30 * MS_PER_MINUTE)).toBe(5000);
  });

  it('has the difference left when a longer duration is chosen after it expired', () => {
    const extended = setMatchDuration(RUNNING, 7, 20 * MS_PER_MINUTE);
    expect(getRemainingMs(extended, 20 * MS_PER_MINUTE)).toBe(2 * MS_PER_MINUTE);
  });
});

describe('addScoreEvent', () => {
  it('accepts a score after time is up', () => {
    const { events } = addEvents(RUNNING, [createPoints('self', 3)], 6 * MS_PER_MINUTE);
    expect(calculateScores(events).self.points).toBe(3);
  });

  it('ignores a score after a submission', () => {
    const submitted = addEvents(RUNNING, [{ type: 'submission', athlete: 'self' }]);
    expect(addEvents(submitted, [createPoints('opponent', 2)])).toBe(submitted);
  });

  it('finishes the match on a stoppage', () => {
    expect(getMatchPhase(addEvents(RUNNING, [{ type: 'stoppage' }]), 0)).toBe('finished');
  });
});

describe('selectScoreboard', () => {
  const otherBlank = createScoreboard('mia', 6);

  it('keeps the started match of another profile', () => {
    expect(selectScoreboard(RUNNING, otherBlank)).toBe(RUNNING);
  });

  it('replaces the unstarted match of another profile', () => {
    expect(selectScoreboard(BLANK, otherBlank)).toBe(otherBlank);
  });
});

describe('toMatchFields', () => {
  it('names the submission of a match that ended in one', () => {
    const events: ScoreEvent[] = [{ type: 'submission', athlete: 'opponent' }];
    expect(toMatchFields(events, 'Kimura')).toMatchObject({ result: 'loss', method: 'Kimura' });
  });

  it('ignores the submission of a match that ended on points', () => {
    expect(toMatchFields([createPoints('self', 2)], 'Kimura').method).toBe('Points');
  });

  it('makes level scores a draw', () => {
    expect(toMatchFields([], 'Kimura')).toMatchObject({ result: 'draw', method: '' });
  });
});
