import { healthConnectStore } from './health-connect-store';

// The library's own JavaScript runs; only its native module is replaced.
jest.mock('react-native', () => ({
  Linking: { openURL: jest.fn() },
  Platform: { select: (options: { android?: unknown }) => options.android },
  NativeModules: {
    HealthConnect: Object.fromEntries(
      [
        'aggregateRecord',
        'deleteRecordsByUuids',
        'getGrantedPermissions',
        'getSdkStatus',
        'initialize',
        'insertRecords',
        'readRecords',
        'requestPermission',
      ].map((name) => [name, jest.fn()]),
    ),
  },
}));

const { Linking, NativeModules } = jest.requireMock('react-native');
const nativeModule = NativeModules.HealthConnect;

const SDK_STATUSES = { unavailable: 1, updateRequired: 2, available: 3 };
const MARTIAL_ARTS = 44;
const RUNNING = 56;
const READ_EXERCISE = { accessType: 'read', recordType: 'ExerciseSession' };
const WRITE_EXERCISE = { accessType: 'write', recordType: 'ExerciseSession' };
const READ_HEART_RATE = { accessType: 'read', recordType: 'HeartRate' };
const TIMES = { startTime: '2027-01-10T18:30:00.000Z', endTime: '2027-01-10T19:30:00.000Z' };
const RANGE = { startsAt: Date.parse(TIMES.startTime), endsAt: Date.parse(TIMES.endTime) };

function createRecord(id: string, exerciseType = MARTIAL_ARTS, clientRecordId?: string): object {
  return { ...TIMES, exerciseType, metadata: { id, clientRecordId: clientRecordId ?? null } };
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.getSdkStatus.mockResolvedValue(SDK_STATUSES.available);
  nativeModule.getGrantedPermissions.mockResolvedValue([
    READ_EXERCISE,
    WRITE_EXERCISE,
    READ_HEART_RATE,
  ]);
});

test('asks for the three permissions in use', async () => {
  expect(await healthConnectStore.requestAccess()).toBe('granted');
  expect(nativeModule.requestPermission).toHaveBeenCalledWith([
    READ_EXERCISE,
    WRITE_EXERCISE,
    READ_HEART_RATE,
  ]);
});

test.each([
  [SDK_STATUSES.unavailable, 'unavailable'],
  [SDK_STATUSES.updateRequired, 'installRequired'],
])('status %i is %s, and the client is not initialized', async (status, expectedAccess) => {
  nativeModule.getSdkStatus.mockResolvedValue(status);
  expect(await healthConnectStore.requestAccess()).toBe(expectedAccess);
  expect(nativeModule.initialize).not.toHaveBeenCalled();
});

test('the settings of a missing or outdated Health Connect are its store page', async () => {
  nativeModule.getSdkStatus.mockResolvedValue(SDK_STATUSES.updateRequired);
  await healthConnectStore.openSettings();
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('apps.healthdata'));
});

test('access needs both exercise permissions', async () => {
  nativeModule.getGrantedPermissions.mockResolvedValue([READ_EXERCISE, READ_HEART_RATE]);
  expect(await healthConnectStore.getAccess()).toBe('notGranted');
});

test.each([null, ''])('reads every page until the token is %j', async (lastToken) => {
  nativeModule.readRecords
    .mockResolvedValueOnce({ records: [createRecord('W1')], pageToken: 'next' })
    .mockResolvedValueOnce({ records: [createRecord('W2')], pageToken: lastToken });
  expect(await healthConnectStore.listWorkouts(RANGE)).toEqual([
    { id: 'W1', activity: 'martialArts', ...RANGE },
    { id: 'W2', activity: 'martialArts', ...RANGE },
  ]);
  expect(nativeModule.readRecords).toHaveBeenLastCalledWith('ExerciseSession', {
    timeRangeFilter: { operator: 'between', ...TIMES },
    pageToken: 'next',
  });
});

test("leaves out other sports and this app's workouts", async () => {
  nativeModule.readRecords.mockResolvedValue({
    records: [createRecord('run', RUNNING), createRecord('own', MARTIAL_ARTS, 'matside:S1')],
  });
  expect(await healthConnectStore.listWorkouts(RANGE)).toEqual([]);
});

test.each([
  [
    { BPM_AVG: 142, BPM_MAX: 181 },
    { heartRateAvg: 142, heartRateMax: 181 },
  ],
  [{ BPM_AVG: 0, BPM_MAX: 0 }, null],
])('the aggregate %j is the heart rate %j', async (aggregate, expectedHeartRate) => {
  nativeModule.aggregateRecord.mockResolvedValue(aggregate);
  expect(await healthConnectStore.getHeartRate(RANGE)).toEqual(expectedHeartRate);
});

test('a refused heart-rate permission gives no heart rate and no request', async () => {
  nativeModule.getGrantedPermissions.mockResolvedValue([READ_EXERCISE, WRITE_EXERCISE]);
  expect(await healthConnectStore.getHeartRate(RANGE)).toBeNull();
  expect(nativeModule.aggregateRecord).not.toHaveBeenCalled();
});

test("saves a martial-arts workout under the session's client id", async () => {
  await healthConnectStore.saveWorkout({ sessionId: 'S1', ...RANGE }, 'Gi class');
  expect(nativeModule.insertRecords.mock.calls[0][0]).toMatchObject([
    {
      ...TIMES,
      exerciseType: MARTIAL_ARTS,
      title: 'Gi class',
      metadata: { clientRecordId: 'matside:S1' },
    },
  ]);
});

test('deletes a workout by its client id', async () => {
  nativeModule.readRecords.mockResolvedValue({
    records: [createRecord('own', MARTIAL_ARTS, 'matside:S1')],
  });
  await healthConnectStore.deleteWorkout({ sessionId: 'S1', ...RANGE });
  expect(nativeModule.deleteRecordsByUuids).toHaveBeenCalledWith(
    'ExerciseSession',
    [],
    ['matside:S1'],
  );
});

test('deleting a workout that is gone sends no deletion', async () => {
  nativeModule.readRecords.mockResolvedValue({ records: [createRecord('W1')] });
  await healthConnectStore.deleteWorkout({ sessionId: 'S1', ...RANGE });
  expect(nativeModule.deleteRecordsByUuids).not.toHaveBeenCalled();
});
