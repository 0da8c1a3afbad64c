// Fails unless the native configuration asks for exactly the permissions listed here.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import packageJson from '../package.json';

/** Each permission and the reason for it. */
const ANDROID_PERMISSIONS = {
  ACCESS_NETWORK_STATE: 'Resumes sync and pending check-ins when the connection returns',
  CAMERA: 'Scans QR codes, and takes photos and clips',
  INTERNET: 'Sync, club check-in and linked videos',
  MODIFY_AUDIO_SETTINGS: 'Plays the timer beeps over the user’s music',
  POST_NOTIFICATIONS: 'Timer phases and injury reminders',
  RECEIVE_BOOT_COMPLETED: 'Schedules reminders again after a restart',
  RECORD_AUDIO: 'Dictation',
  SCHEDULE_EXACT_ALARM: 'Signals timer phases on time on a locked phone',
  VIBRATE: 'Haptics',
  WRITE_EXTERNAL_STORAGE: 'The camera on Android 8 and 9',
  ACCESS_WIFI_STATE: 'Declared by expo-network, which reports the connection',
  'health.READ_EXERCISE': 'Lists watch workouts',
  'health.READ_HEART_RATE': 'Attaches heart rate to sessions',
  'health.WRITE_EXERCISE': 'Saves sessions as workouts',
};

/** The reason for each is its string in app.config.ts, which the user sees. */
const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

/** expo-dev-client adds this key, and its build phase removes it from a release build. */
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

type NativeConfig = {
  ios: { infoPlist: Record<string, unknown> };
  android: {
    manifest: {
      manifest: { 'uses-permission': { $: { 'android:name': string; 'tools:node'?: string } }[] };
    };
  };
};

/** Gradle merges each library's manifest into the app's. */
function listLibraryPermissions(): string[] {
  return Object.keys(packageJson.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(
      (file) =>
        readFileSync(file, 'utf8').match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g) ?? [],
    );
}

function checkAndroid({ android }: NativeConfig): void {
  const entries = android.manifest.manifest['uses-permission'].map((entry) => entry.$);
  const permissions = new Set([
    ...entries.map((entry) => entry['android:name']),
    ...listLibraryPermissions(),
  ]);
  entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .forEach((entry) => permissions.delete(entry['android:name']));
  const expectedPermissions = Object.keys(ANDROID_PERMISSIONS).map(
    (name) => `android.permission.${name}`,
  );
  assert.deepEqual([...permissions].sort(), expectedPermissions.sort());
}

function checkIos({ ios: { infoPlist } }: NativeConfig): void {
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_USAGE_KEY,
  );
  assert.deepEqual(usageKeys.sort(), IOS_USAGE_KEYS);
  for (const key of usageKeys) {
    assert.match(String(infoPlist[key]), /^Matside /, `${key} is a plugin's default text`);
  }
  assert.equal(infoPlist.UIBackgroundModes, undefined, 'The app uses no background mode');
}

const output = execSync('expo config --type introspect --json', { encoding: 'utf8' });
const nativeConfig = (JSON.parse(output) as { _internal: { modResults: NativeConfig } })._internal
  .modResults;
checkAndroid(nativeConfig);
checkIos(nativeConfig);
console.log('The native configuration asks for exactly the permissions in use');
