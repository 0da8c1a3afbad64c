import {
  authorizationStatusFor,
  AuthorizationStatus,
  currentAppSource,
  deleteObjects,
  isHealthDataAvailable,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { createHeartRate, type TimeRange } from '@/domain/workout';

import type { HealthAccess, HealthStore, SessionWorkout } from './health-store';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const SESSION_ID_KEY = 'MatsideSessionId';
const NO_LIMIT = 0;

function toDateFilter({ startsAt, endsAt }: TimeRange): { startDate: Date; endDate: Date } {
  return { startDate: new Date(startsAt), endDate: new Date(endsAt) };
}

/** HealthKit reports the permission to write only. */
async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) {
    return 'unavailable';
  }
  const isAuthorized =
    authorizationStatusFor(WORKOUT_TYPE) === AuthorizationStatus.sharingAuthorized;
  return isAuthorized ? 'granted' : 'notGranted';
}

/** An app that may write a type can read its own samples, even when reading was refused. */
async function deleteWorkout({ sessionId }: SessionWorkout): Promise<void> {
  const workouts = await queryWorkoutSamples({
    filter: {
      metadata: { withMetadataKey: SESSION_ID_KEY, value: sessionId },
      sources: [currentAppSource()],
    },
    limit: NO_LIMIT,
  });
  if (workouts.length > 0) {
    await deleteObjects(WORKOUT_TYPE, { uuids: workouts.map(({ uuid }) => uuid) });
  }
}

export const healthKitStore: HealthStore = {
  name: 'Apple Health',
  settingsLocation: 'the Health app, under your profile, Apps, Matside',
  hidesRefusedReads: true,
  getAccess,
  async requestAccess() {
    if (isHealthDataAvailable()) {
      // The result says that the prompt ran, not what the user chose.
      await requestAuthorization({
        toShare: [WORKOUT_TYPE],
        toRead: [WORKOUT_TYPE, HEART_RATE_TYPE],
      });
    }
    return getAccess();
  },
  openSettings: () => Linking.openURL('x-apple-health://'),
  async listWorkouts(range) {
    const workouts = await queryWorkoutSamples({
      filter: {
        date: toDateFilter(range),
        OR: [
          { workoutActivityType: WorkoutActivityType.martialArts },
          { workoutActivityType: WorkoutActivityType.wrestling },
        ],
        NOT: [{ sources: [currentAppSource()] }],
      },
      limit: NO_LIMIT,
    });
    return workouts.map(({ uuid, startDate, endDate, workoutActivityType }) => ({
      id: uuid,
      startsAt: startDate.getTime(),
      endsAt: endDate.getTime(),
      activity: workoutActivityType === WorkoutActivityType.wrestling ? 'wrestling' : 'martialArts',
    }));
  },
  async getHeartRate(range) {
    const { averageQuantity, maximumQuantity } = await queryStatisticsForQuantity(
      HEART_RATE_TYPE,
      ['discreteAverage', 'discreteMax'],
      { filter: { date: toDateFilter(range) }, unit: 'count/min' },
    );
    return createHeartRate(averageQuantity?.quantity, maximumQuantity?.quantity);
  },
  // A HealthKit workout is immutable and has no title.
  async saveWorkout(workout) {
    const { startDate, endDate } = toDateFilter(workout);
    await deleteWorkout(workout);
    await saveWorkoutSample(WorkoutActivityType.martialArts, [], startDate, endDate, undefined, {
      [SESSION_ID_KEY]: workout.sessionId,
      HKWasUserEntered: true,
    });
  },
  deleteWorkout,
};
