import type { MeasuredWorkout, TimeRange } from '@/domain/workout';
import type { HealthAccess, HealthStore, SessionWorkout } from '@/services/health/health-store';

export type FakeHealthState = {
  access: HealthAccess;
  /** What the user answers when the app asks for access. */
  promptAnswer: 'granted' | 'notGranted';
  /** Makes every read and write of data reject. */
  isFailing: boolean;
  /** Other apps' workouts. Their heart rates are the store's samples. */
  workouts: MeasuredWorkout[];
};

export type FakeHealthStore = HealthStore & {
  setState: (changes: Partial<FakeHealthState>) => void;
  listSavedWorkouts: () => SessionWorkout[];
};

/** An in-memory health store for the browser and for tests. A phone uses its real one. */
export function createFakeHealthStore(
  initialState: Partial<FakeHealthState> = {},
): FakeHealthStore {
  const state: FakeHealthState = {
    access: 'notGranted',
    promptAnswer: 'granted',
    isFailing: false,
    workouts: [],
    ...initialState,
  };
  const savedWorkouts = new Map<string, SessionWorkout>();

  function assertWorking(): void {
    if (state.isFailing) {
      throw new Error('The fake health store is set to fail');
    }
  }

  function findWorkouts({ startsAt, endsAt }: TimeRange): MeasuredWorkout[] {
    assertWorking();
    return state.workouts.filter((other) => other.startsAt < endsAt && other.endsAt > startsAt);
  }

  return {
    name: 'Apple Health',
    settingsLocation: 'the Health app, under your profile, Apps, Matside',
    hidesRefusedReads: true,
    getAccess: async () => state.access,
    async requestAccess() {
      state.access = state.access === 'notGranted' ? state.promptAnswer : state.access;
      return state.access;
    },
    async openSettings() {
      state.access = 'granted';
    },
    listWorkouts: async (range) => findWorkouts(range),
    getHeartRate: async (range) => findWorkouts(range)[0]?.heartRate ?? null,
    async saveWorkout(workout) {
      assertWorking();
      savedWorkouts.set(workout.sessionId, workout);
    },
    async deleteWorkout({ sessionId }) {
      assertWorking();
      savedWorkouts.delete(sessionId);
    },
    setState: (changes) => void Object.assign(state, changes),
    listSavedWorkouts: () => [...savedWorkouts.values()],
  };
}
