import * as HealthKit from '@kingstinct/react-native-healthkit';

import { healthKitStore } from './healthkit-store';

jest.mock('react-native', () => ({ Linking: {} }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  WorkoutActivityType: { martialArts: 28, wrestling: 56 },
  authorizationStatusFor: jest.fn(),
  currentAppSource: () => 'this app',
  deleteObjects: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const library = jest.mocked(HealthKit);
const RANGE = { startsAt: 1_000_000, endsAt: 4_600_000 };
const DATES = { startDate: new Date(RANGE.startsAt), endDate: new Date(RANGE.endsAt) };

function setStoredWorkouts(workouts: Partial<HealthKit.WorkoutSample>[]): void {
  library.queryWorkoutSamples.mockResolvedValue(workouts as HealthKit.WorkoutProxyTyped[]);
}

beforeEach(() => {
  jest.resetAllMocks();
  library.isHealthDataAvailable.mockReturnValue(true);
  library.requestAuthorization.mockResolvedValue(true);
  setStoredWorkouts([]);
});

test('asks to write workouts and to read workouts and heart rate', async () => {
  library.authorizationStatusFor.mockReturnValue(HealthKit.AuthorizationStatus.sharingAuthorized);
  expect(await healthKitStore.requestAccess()).toBe('granted');
  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toShare: ['HKWorkoutTypeIdentifier'],
    toRead: ['HKWorkoutTypeIdentifier', 'HKQuantityTypeIdentifierHeartRate'],
  });
});

test('a refusal is reported although the prompt resolves to true', async () => {
  library.authorizationStatusFor.mockReturnValue(HealthKit.AuthorizationStatus.sharingDenied);
  expect(await healthKitStore.requestAccess()).toBe('notGranted');
});

test('a device without HealthKit is not prompted', async () => {
  library.isHealthDataAvailable.mockReturnValue(false);
  expect(await healthKitStore.requestAccess()).toBe('unavailable');
  expect(library.requestAuthorization).not.toHaveBeenCalled();
});

test("queries martial arts and wrestling, without this app's workouts", async () => {
  await healthKitStore.listWorkouts(RANGE);
  expect(library.queryWorkoutSamples).toHaveBeenCalledWith({
    filter: {
      date: DATES,
      OR: [{ workoutActivityType: 28 }, { workoutActivityType: 56 }],
      NOT: [{ sources: ['this app'] }],
    },
    limit: 0,
  });
});

test('converts a workout', async () => {
  setStoredWorkouts([{ uuid: 'W1', workoutActivityType: 56, ...DATES }]);
  expect(await healthKitStore.listWorkouts(RANGE)).toEqual([
    { id: 'W1', activity: 'wrestling', ...RANGE },
  ]);
});

test('rounds the heart rate in beats per minute', async () => {
  library.queryStatisticsForQuantity.mockResolvedValue({
    sources: [],
    averageQuantity: { unit: 'count/min', quantity: 141.6 },
    maximumQuantity: { unit: 'count/min', quantity: 181 },
  });
  expect(await healthKitStore.getHeartRate(RANGE)).toEqual({
    heartRateAvg: 142,
    heartRateMax: 181,
  });
  expect(library.queryStatisticsForQuantity.mock.calls[0]?.[2]).toEqual({
    filter: { date: DATES },
    unit: 'count/min',
  });
});

test('a refused read, which returns no statistics, gives no heart rate', async () => {
  library.queryStatisticsForQuantity.mockResolvedValue({ sources: [] });
  expect(await healthKitStore.getHeartRate(RANGE)).toBeNull();
});

test('saves a martial-arts workout that names its session', async () => {
  await healthKitStore.saveWorkout({ sessionId: 'S1', ...RANGE }, 'Gi class');
  expect(library.saveWorkoutSample).toHaveBeenCalledWith(
    28,
    [],
    DATES.startDate,
    DATES.endDate,
    undefined,
    {
      MatsideSessionId: 'S1',
      HKWasUserEntered: true,
    },
  );
});

test("saving again first deletes the session's earlier workout", async () => {
  setStoredWorkouts([{ uuid: 'OLD' }]);
  await healthKitStore.saveWorkout({ sessionId: 'S1', ...RANGE }, 'Gi class');
  expect(library.queryWorkoutSamples.mock.calls[0]?.[0].filter).toEqual({
    metadata: { withMetadataKey: 'MatsideSessionId', value: 'S1' },
    sources: ['this app'],
  });
  expect(library.deleteObjects).toHaveBeenCalledWith('HKWorkoutTypeIdentifier', { uuids: ['OLD'] });
});

test('deleting a workout that is gone sends no deletion', async () => {
  await healthKitStore.deleteWorkout({ sessionId: 'S1', ...RANGE });
  expect(library.deleteObjects).not.toHaveBeenCalled();
});
