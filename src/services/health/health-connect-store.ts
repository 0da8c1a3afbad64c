import { Linking } from 'react-native';
import {
  aggregateRecord,
  deleteRecordsByUuids,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  type Permission,
  readRecords,
  RecordingMethod,
  type RecordResult,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { createHeartRate, type TimeRange } from '@/domain/workout';

import type { HealthAccess, HealthStore } from './health-store';

const INSTALL_URL =
  'market://details?id=com.google.android.apps.healthdata&url=healthconnect%3A%2F%2Fonboarding';

/** Marks this app's records, whichever package name it is built under. */
const CLIENT_RECORD_ID_PREFIX = 'matside:';

const WORKOUT_PERMISSIONS: Permission[] = [
  { accessType: 'read', recordType: 'ExerciseSession' },
  { accessType: 'write', recordType: 'ExerciseSession' },
];
const HEART_RATE_PERMISSION: Permission = { accessType: 'read', recordType: 'HeartRate' };

type TimeRangeFilter = { operator: 'between'; startTime: string; endTime: string };

function toTimeRangeFilter({ startsAt, endsAt }: TimeRange): TimeRangeFilter {
  return {
    operator: 'between',
    startTime: new Date(startsAt).toISOString(),
    endTime: new Date(endsAt).toISOString(),
  };
}

async function hasPermissions(permissions: readonly Permission[]): Promise<boolean> {
  const grants = await getGrantedPermissions();
  return permissions.every(({ accessType, recordType }) =>
    grants.some((grant) => grant.accessType === accessType && grant.recordType === recordType),
  );
}

/** Also initializes the client, which every other call of the library needs. */
async function getAccess(): Promise<HealthAccess> {
  const status = await getSdkStatus();
  // Android 9 to 13 report this status both when the app is missing and when it is outdated.
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) {
    return 'installRequired';
  }
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) {
    return 'unavailable';
  }
  await initialize();
  return (await hasPermissions(WORKOUT_PERMISSIONS)) ? 'granted' : 'notGranted';
}

async function readExerciseSessions(range: TimeRange): Promise<RecordResult<'ExerciseSession'>[]> {
  const records: RecordResult<'ExerciseSession'>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('ExerciseSession', {
      timeRangeFilter: toTimeRangeFilter(range),
      pageToken,
    });
    records.push(...page.records);
    // The last page's token is null or empty, depending on the Android version.
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

export const healthConnectStore: HealthStore = {
  name: 'Health Connect',
  settingsLocation: 'Health Connect, under App permissions, Matside',
  hidesRefusedReads: false,
  getAccess,
  async requestAccess() {
    const access = await getAccess();
    if (access === 'unavailable' || access === 'installRequired') {
      return access;
    }
    await requestPermission([...WORKOUT_PERMISSIONS, HEART_RATE_PERMISSION]);
    return getAccess();
  },
  async openSettings() {
    if ((await getAccess()) === 'installRequired') {
      await Linking.openURL(INSTALL_URL);
    } else {
      openHealthConnectSettings();
    }
  },
  // Health Connect has no exercise type for wrestling.
  async listWorkouts(range) {
    return (await readExerciseSessions(range)).flatMap(
      ({ exerciseType, metadata, startTime, endTime }) => {
        const isOwn = metadata?.clientRecordId?.startsWith(CLIENT_RECORD_ID_PREFIX);
        if (exerciseType !== ExerciseType.MARTIAL_ARTS || isOwn || !metadata?.id) {
          return [];
        }
        return {
          id: metadata.id,
          startsAt: Date.parse(startTime),
          endsAt: Date.parse(endTime),
          activity: 'martialArts',
        };
      },
    );
  },
  async getHeartRate(range) {
    if (!(await hasPermissions([HEART_RATE_PERMISSION]))) {
      return null;
    }
    const result = await aggregateRecord({
      recordType: 'HeartRate',
      timeRangeFilter: toTimeRangeFilter(range),
    });
    return createHeartRate(result.BPM_AVG, result.BPM_MAX);
  },
  async saveWorkout(workout, title) {
    const { startTime, endTime } = toTimeRangeFilter(workout);
    await insertRecords([
      {
        recordType: 'ExerciseSession',
        exerciseType: ExerciseType.MARTIAL_ARTS,
        title,
        startTime,
        endTime,
        metadata: {
          // An insert replaces the record with the same client id and a lower version.
          clientRecordId: CLIENT_RECORD_ID_PREFIX + workout.sessionId,
          clientRecordVersion: Date.now(),
          recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
        },
      },
    ]);
  },
  async deleteWorkout(workout) {
    const clientRecordId = CLIENT_RECORD_ID_PREFIX + workout.sessionId;
    const records = await readExerciseSessions(workout);
    // Deleting an id that does not exist is an error, and the user can delete a workout there.
    if (records.some(({ metadata }) => metadata?.clientRecordId === clientRecordId)) {
      await deleteRecordsByUuids('ExerciseSession', [], [clientRecordId]);
    }
  },
};
