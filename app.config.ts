import type { ExpoConfig } from 'expo/config';

const BACKGROUND_COLOR = '#121316';

// Several plugins write each of these strings, and `false` in one would delete it for all.
const CAMERA_USAGE =
  'Matside uses the camera to scan partner cards and class codes, and to take the photos and clips that you add.';
const MICROPHONE_USAGE = 'Matside uses the microphone when you dictate a note or record a clip.';

const config: ExpoConfig = {
  name: 'Matside',
  slug: 'matside',
  version: '1.0.0',
  scheme: 'matside',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.matside',
    supportsTablet: false,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.matside',
    permissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.WRITE_EXERCISE',
      'android.permission.health.READ_HEART_RATE',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      backgroundColor: BACKGROUND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
  },
  web: {
    output: 'single',
    favicon: './assets/favicon.png',
    themeColor: BACKGROUND_COLOR,
    description: 'A training log for grapplers.',
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    'expo-localization',
    'expo-sqlite',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: MICROPHONE_USAGE,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: MICROPHONE_USAGE,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: '#FFB020',
        sounds: ['./assets/sounds/round_start.wav', './assets/sounds/round_end.wav'],
      },
    ],
    // Health Connect needs API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: MICROPHONE_USAGE,
        photosPermission:
          'Matside copies the photos and clips that you choose into your notes and techniques.',
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_USAGE,
        speechRecognitionPermission:
          'Matside turns your speech into the text of a note when you dictate.',
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Matside reads your martial-arts and wrestling workouts so that you can log them, and your heart rate during your sessions.',
        NSHealthUpdateUsageDescription: 'Matside saves your sessions as martial-arts workouts.',
      },
    ],
    'react-native-health-connect',
  ],
};

export default config;
