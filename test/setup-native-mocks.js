// Replaces the native halves of the UI libraries with the mocks that those libraries publish.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no rows until it has measured its viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: () => [{ uses24hourClock: true }],
}));

// expo-linking reads the URL scheme from the native manifest.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `matside://${path}`,
  resolveScheme: () => 'matside',
  addEventListener: () => ({ remove: () => undefined }),
}));

// This library throws at import without its native half.
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

jest.mock('expo-camera', () => require('./fake-camera').expoCameraMock);
jest.mock('expo-notifications', () => require('./fake-notifications').expoNotificationsMock);
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => undefined,
  createAudioPlayer: () => ({ seekTo: async () => undefined, play: () => undefined }),
}));

beforeEach(() => {
  require('./fake-camera').fakeCamera.reset();
  require('./fake-notifications').fakeNotifications.reset();
});

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => undefined }) }));
