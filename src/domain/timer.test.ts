import fc from 'fast-check';

import { formatCountdown, MS_PER_MINUTE as MINUTE, MS_PER_SECOND as SECOND } from './countdown';
import {
  advanceTimer,
  appendTimerEvent,
  createTimer,
  getTimerState,
  setRoundResult,
  type Timer,
  type TimerEventType,
  timerSchema,
} from './timer';
import {
  CLASS_PLAN,
  getPlanError,
  listPhases,
  MAX_TIMER_DURATION_MS,
  OPEN_MAT_PLAN,
  type TimerPlan,
} from './timer-plan';
import { createTimerSessionValues } from './timer-session';
import { getTimerSignal, listPhaseChanges } from './timer-signals';

const START = new Date(2027, 0, 10, 18, 33).getTime();
const HOUR = 60 * MINUTE;

function createTestTimer(plan: Partial<TimerPlan> = {}): Timer {
  return createTimer({ sessionId: 's', profileId: 'p', plan: { ...CLASS_PLAN, ...plan } }, START);
}

/** Returns the class timer after `events`, each at its offset from the start. */
function applyEvents(...events: [TimerEventType, number][]): Timer {
  return events.reduce(
    (timer, [type, offsetMs]) => appendTimerEvent(timer, type, START + offsetMs),
    createTestTimer(),
  );
}

function describeState(timer: Timer, offsetMs: number): string {
  const { status, phases, phaseIndex, remainingMs } = getTimerState(timer, START + offsetMs);
  const phase = phases[phaseIndex];
  return phase
    ? `${status} ${phase.kind} ${phase.roundNumber} ${formatCountdown(remainingMs)}`
    : status;
}

describe('a plan', () => {
  const listKinds = (plan: Partial<TimerPlan>) =>
    listPhases({ ...CLASS_PLAN, roundCount: 2, ...plan }).map(({ kind }) => kind);

  it('has no rest after the last round', () => {
    expect(listKinds({})).toEqual(['warmUp', 'technique', 'round', 'rest', 'round']);
  });

  it('skips a phase of length 0', () => {
    expect(listKinds({ warmUpMin: 0, restSeconds: 0 })).toEqual(['technique', 'round', 'round']);
  });

  it('lasts at most 480 minutes', () => {
    expect(getPlanError({ ...CLASS_PLAN, techniqueMin: 441 })).toBeNull();
    expect(getPlanError({ ...CLASS_PLAN, techniqueMin: 442 })).toMatch(/at most 8 hours/);
  });

  it('needs a phase', () => {
    expect(getPlanError({ ...OPEN_MAT_PLAN, roundCount: 0 })).toMatch(/^Add a warm-up/);
  });
});

describe('the state', () => {
  it('is round 2 with 0:30 left after 40:30', () => {
    expect(describeState(createTestTimer(), 40.5 * MINUTE)).toBe('running round 2 0:30');
  });

  it('does not change during a pause', () => {
    expect(describeState(applyEvents(['pause', MINUTE]), HOUR)).toBe('paused warmUp 0 9:00');
  });

  it('continues from where it was paused', () => {
    const timer = applyEvents(['pause', MINUTE], ['resume', HOUR]);
    expect(describeState(timer, HOUR + MINUTE)).toBe('running warmUp 0 8:00');
  });

  it('starts the next phase in full after a skip', () => {
    expect(describeState(applyEvents(['skip', MINUTE]), MINUTE)).toBe('running technique 0 20:00');
  });

  it('adds a minute to the current phase only', () => {
    const timer = applyEvents(['addMinute', MINUTE]);
    expect(describeState(timer, MINUTE)).toBe('running warmUp 0 10:00');
    expect(describeState(timer, 11 * MINUTE)).toBe('running technique 0 20:00');
  });

  it('adds no minute beyond 480', () => {
    const timer = appendTimerEvent(createTestTimer({ techniqueMin: 441 }), 'addMinute', START);
    expect(getTimerState(timer, START).totalMs).toBe(480 * MINUTE);
  });

  it('keeps counting from the highest time when the clock is set back', () => {
    const beforeChange = advanceTimer(createTestTimer(), START + 4 * MINUTE);
    const afterChange = advanceTimer(beforeChange, START - HOUR);
    expect(describeState(afterChange, -HOUR + MINUTE)).toBe('running warmUp 0 5:00');
  });
});

describe('the prefilled session', () => {
  const result = { partnerId: 'sam', partnerBelt: 'blue', tapsGiven: 2, tapsReceived: 1 } as const;
  const prefillNextDay = (timer: Timer) => createTimerSessionValues(timer, START + 24 * HOUR, null);

  it('has the start date, 18:30 and 59 minutes on the next day', () => {
    expect(prefillNextDay(createTestTimer())).toMatchObject({
      date: '2027-01-10',
      startMinute: 18 * 60 + 30,
      durationMin: 59,
      source: 'timer',
    });
  });

  it('counts neither pauses nor the phases after an early end', () => {
    const timer = applyEvents(['pause', 7 * MINUTE], ['resume', HOUR], ['end', HOUR + 5 * MINUTE]);
    expect(prefillNextDay(timer).durationMin).toBe(12);
  });

  it('holds the recorded rounds in the order rolled', () => {
    const laterResult = { ...result, tapsGiven: 0 };
    const timer = setRoundResult(setRoundResult(createTestTimer(), 3, laterResult), 1, result);
    expect(prefillNextDay(timer).pendingRounds).toEqual([result, laterResult]);
  });

  it('leads on to Rounds when rounds were recorded but not the last', () => {
    expect(prefillNextDay(setRoundResult(createTestTimer(), 4, result)).shouldAddRounds).toBe(true);
  });

  it('is an open mat after the open mat preset', () => {
    expect(prefillNextDay(createTestTimer(OPEN_MAT_PLAN)).format).toBe('openmat');
  });
});

describe('signals', () => {
  const getState = (offsetMs: number) => getTimerState(createTestTimer(), START + offsetMs);

  it.each([
    ['technique begins', 10 * MINUTE, 'roundStart'],
    ['a round begins', 30 * MINUTE, 'roundStart'],
    ['a round has ten seconds left', 35 * MINUTE - 10 * SECOND, 'warning'],
    ['a round has nine seconds left', 35 * MINUTE - 9 * SECOND, null],
    ['a round ends', 35 * MINUTE, 'roundEnd'],
    ['the timer ends', 59 * MINUTE, 'roundEnd'],
  ])('when %s', (_, offsetMs, expected) => {
    expect(getTimerSignal(getState(offsetMs - SECOND), getState(offsetMs))).toBe(expected);
  });

  it('replays nothing after a suspension', () => {
    expect(getTimerSignal(getState(MINUTE), getState(40.5 * MINUTE))).toBeNull();
  });

  it('lists every phase change of the class plan', () => {
    expect(listPhaseChanges(getState(0)).map(({ delayMs }) => delayMs / MINUTE)).toEqual([
      10, 30, 35, 36, 41, 42, 47, 48, 53, 54, 59,
    ]);
  });

  it('lists at most 50 phase changes', () => {
    const state = getTimerState(createTestTimer({ roundCount: 50 }), START);
    expect(listPhaseChanges(state)).toHaveLength(50);
  });
});

it('stays consistent through any pauses, skips, clock changes and relaunches', () => {
  const plans = fc
    .record({
      warmUpMin: fc.nat(15),
      techniqueMin: fc.nat(30),
      roundCount: fc.nat(12),
      roundSeconds: fc.integer({ min: 1, max: 600 }),
      restSeconds: fc.nat(120),
    })
    .filter((plan) => getPlanError(plan) === null);
  const steps = fc.array(
    fc.record({
      clockChangeMs: fc.integer({ min: -2 * MINUTE, max: 8 * MINUTE }),
      action: fc.constantFrom('pause', 'resume', 'skip', 'addMinute', 'relaunch'),
    }),
    { maxLength: 60, size: 'max' },
  );

  fc.assert(
    fc.property(plans, steps, (plan, stepList) => {
      let timer = createTestTimer(plan);
      let now = START;
      // An independent model: the countdowns that remain, and the running time.
      const countdowns = listPhases(plan).map(({ durationMs }) => durationMs);
      let elapsedMs = 0;
      let isPaused = false;

      for (const { clockChangeMs, action } of stepList) {
        now += clockChangeMs;
        let unspentMs = isPaused ? 0 : Math.max(0, clockChangeMs);
        while (unspentMs > 0 && countdowns.length > 0) {
          const spentMs = Math.min(unspentMs, countdowns[0]);
          unspentMs -= spentMs;
          elapsedMs += spentMs;
          countdowns[0] -= spentMs;
          if (countdowns[0] === 0) {
            countdowns.shift();
          }
        }

        if (action === 'relaunch') {
          timer = timerSchema.parse(JSON.parse(JSON.stringify(advanceTimer(timer, now))));
        } else {
          timer = appendTimerEvent(timer, action, now);
        }
        if (action === 'pause' || action === 'resume') {
          isPaused = action === 'pause';
        } else if (action === 'skip') {
          countdowns.shift();
        } else if (action === 'addMinute' && countdowns.length > 0) {
          countdowns[0] += MINUTE;
        }

        const state = getTimerState(timer, now);
        const activeStatus = isPaused ? 'paused' : 'running';
        expect(state).toMatchObject({
          status: countdowns.length === 0 ? 'finished' : activeStatus,
          phaseIndex: listPhases(plan).length - countdowns.length,
          remainingMs: countdowns[0] ?? 0,
          elapsedMs,
        });
        expect(state.totalMs).toBeLessThanOrEqual(MAX_TIMER_DURATION_MS);
      }
    }),
    { seed: 20270110, numRuns: 200 },
  );
});
