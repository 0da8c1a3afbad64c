import type { HeartRate, TimeRange, Workout } from '@/domain/workout';

/** `notGranted` covers both a refusal and a permission that was never requested. */
export type HealthAccess = 'granted' | 'notGranted' | 'unavailable' | 'installRequired';

/** A workout that this app writes. It is identified by its session. */
export type SessionWorkout = TimeRange & { sessionId: string };

/** The phone's health store: HealthKit or Health Connect. */
export type HealthStore = {
  /** The product's name, as the user knows it. */
  name: string;
  /** Where the user changes the app's access, as the end of a sentence. */
  settingsLocation: string;
  /** True when a refused read returns no data in place of an error. */
  hidesRefusedReads: boolean;
  getAccess: () => Promise<HealthAccess>;
  /** Shows the system's prompt, if it still has one. */
  requestAccess: () => Promise<HealthAccess>;
  /** Opens the store's settings, or its install page when the access is `installRequired`. */
  openSettings: () => Promise<void>;
  /** Returns the martial-arts and wrestling workouts in `range` that other apps recorded. */
  listWorkouts: (range: TimeRange) => Promise<Workout[]>;
  /** Returns null when `range` has no sample that the app may read. */
  getHeartRate: (range: TimeRange) => Promise<HeartRate | null>;
  /** Creates or replaces the session's martial-arts workout. */
  saveWorkout: (workout: SessionWorkout, title: string) => Promise<void>;
  /** Resolves also when the store has no such workout. */
  deleteWorkout: (workout: SessionWorkout) => Promise<void>;
};
