import { act, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Linking } from 'react-native';

import { getRecord, saveRecord } from '@/db/records';
import { AUTOSAVE_DELAY_MS } from '@/screens/notebook/note-autosave';
import { copyMediaFile } from '@/services/media-files';
import { advanceTime, press, renderApp, typeText } from '@test/render-app';
import { addProfile, createTestDatabase, grantPro, type TestDatabase } from '@test/test-database';

const mockSpeechListeners = new Map<string, (event: unknown) => void>();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    isRecognitionAvailable: () => true,
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: async () => ({ locales: ['en-US'], installedLocales: ['en-US'] }),
    requestMicrophonePermissionsAsync: jest.fn(),
    requestPermissionsAsync: async () => ({ granted: true }),
    getAudioSessionCategoryAndOptionsIOS: () => ({ category: 'playback' }),
    setCategoryIOS: jest.fn(),
    start: jest.fn(),
    stop: () => mockSpeechListeners.get('end')?.(null),
    abort: jest.fn(),
    addListener(name: string, listener: (event: unknown) => void) {
      mockSpeechListeners.set(name, listener);
      return { remove: () => mockSpeechListeners.delete(name) };
    },
  },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-video', () => {
  const player = { play: jest.fn(), addListener: () => ({ remove: jest.fn() }) };
  return { useVideoPlayer: () => player, VideoView: 'VideoView' };
});
jest.mock('react-native-webview', () => {
  const { View } = jest.requireActual('react-native');
  return { WebView: (props: object) => <View testID="web-view" {...props} /> };
});
jest.mock('@/services/media-files', () => ({
  copyMediaFile: jest.fn(),
  getMediaUri: async (key: string) => (key.startsWith('elsewhere') ? null : `file:///${key}`),
  listMediaKeys: async () => [],
}));

const picker = jest.mocked(ImagePicker);
const speech = jest.mocked(ExpoSpeechRecognitionModule);
const GRANTED = { granted: true } as ImagePicker.PermissionResponse;
const REFUSED = { granted: false } as ImagePicker.PermissionResponse;

let context: TestDatabase;
let profileId: string;

beforeEach(async () => {
  jest.clearAllMocks();
  speech.supportsOnDeviceRecognition.mockReturnValue(true);
  speech.requestMicrophonePermissionsAsync.mockResolvedValue(GRANTED);
  context = await createTestDatabase();
  profileId = await addProfile(context.database);
  await grantPro(context.database);
});

async function chooseFiles(uris: string[], fileSize = 1000): Promise<void> {
  const assets = uris.map((uri) => ({ uri, fileSize, width: 4, height: 3 }));
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  await press('Choose from library');
}

describe('videos', () => {
  const url = '/techniques/kimura/videos';

  async function addLink(link: string): Promise<void> {
    await press('Add link');
    await typeText('YouTube or Vimeo link', link);
    await press('Save');
  }

  test('a link loads nothing before play is pressed', async () => {
    await renderApp(context, { url });
    await addLink('https://vimeo.com/76979871#t=65');
    await screen.findByRole('button', { name: 'Play Vimeo from 1:05' });
    expect(screen.queryByTestId('web-view')).toBeNull();
    await press('Play Vimeo from 1:05');
    expect(screen.getByTestId('web-view').props.source.uri).toMatch(
      /^https:\/\/player\.vimeo\.com\/video\/76979871\?.*#t=65s$/,
    );
  });

  test('a request that leaves the player opens in the browser when `isTopFrame` is absent', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp(context, { url });
    await addLink('https://vimeo.com/76979871');
    await press('Play Vimeo');
    const { onShouldStartLoadWithRequest } = screen.getByTestId('web-view').props;
    expect(onShouldStartLoadWithRequest({ url: 'https://vimeo.com/join' })).toBe(false);
    expect(openUrl).toHaveBeenCalledWith('https://vimeo.com/join');
  });

  test('the YouTube player is a local page', async () => {
    await renderApp(context, { url });
    await addLink('youtu.be/abcdefghijk');
    await press('Play YouTube');
    expect(screen.getByTestId('web-view').props.source.html).toContain("videoId: 'abcdefghijk'");
  });

  test('a YouTube player that never loads says so', async () => {
    await renderApp(context, { url });
    await addLink('youtu.be/abcdefghijk');
    await press('Play YouTube');
    await advanceTime(20_000);
    expect(screen.getByText(/^This video did not play here/)).toBeOnTheScreen();
  });

  test('the same video in another spelling is refused', async () => {
    await renderApp(context, { url });
    await addLink('youtu.be/abcdefghijk');
    await addLink('https://m.youtube.com/watch?v=abcdefghijk');
    expect(await screen.findByText('This technique already has this link.')).toBeOnTheScreen();
  });

  test('a clip is copied into the app and listed', async () => {
    await renderApp(context, { url });
    await press('Add clip');
    await chooseFiles(['file:///cache/roll.mov'], 200_000_000);
    expect(await screen.findByRole('button', { name: /^Clip, Today/ })).toBeOnTheScreen();
    expect(copyMediaFile).toHaveBeenCalledWith(
      expect.stringMatching(/\.mov$/),
      'file:///cache/roll.mov',
    );
  });

  test('a clip over 200 MB is refused before it is copied', async () => {
    await renderApp(context, { url });
    await press('Add clip');
    await chooseFiles(['file:///cache/roll.mov'], 200_000_001);
    expect(await screen.findByText(/^This clip is 201 MB/)).toBeOnTheScreen();
    expect(copyMediaFile).not.toHaveBeenCalled();
  });

  test('a clip that this device lacks is on another device', async () => {
    await context.database.write((transaction) =>
      saveRecord(transaction, 'videoLinks', {
        id: 'clip',
        profileId,
        techniqueKey: 'kimura',
        kind: 'clip',
        title: '',
        url: '',
        mediaKey: 'elsewhere.mp4',
        createdAt: 0,
      }),
    );
    await renderApp(context, { url });
    expect(await screen.findByText('On another device')).toBeOnTheScreen();
  });
});

describe('the notebook', () => {
  const url = '/notebook/note';

  async function getPhotoExtensions(): Promise<string[] | undefined> {
    await advanceTime(AUTOSAVE_DELAY_MS);
    const note = await context.database.read((reader) => getRecord(reader, 'notes', 'note'));
    return note?.photoKeys.map((key) => key.slice(-3));
  }

  function speak(transcript: string, isFinal: boolean): void {
    act(() => mockSpeechListeners.get('result')?.({ isFinal, results: [{ transcript }] }));
  }

  test('Undo puts a removed photo back at its index', async () => {
    await renderApp(context, { url });
    await press(/^Add photo/);
    await chooseFiles(['file:///a.png', 'file:///b.jpg']);
    await press('Photo 1');
    await press('Remove photo');
    expect(await getPhotoExtensions()).toEqual(['jpg']);
    await press('Undo');
    expect(await getPhotoExtensions()).toEqual(['png', 'jpg']);
  });

  test('a refused camera is explained, with a link to the settings', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue(REFUSED);
    await renderApp(context, { url });
    await press(/^Add photo/);
    await press('Take a photo');
    expect(await screen.findByText('Camera access is off for Matside.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('dictation runs on the device and appends each phrase once', async () => {
    await renderApp(context, { url });
    await press('Dictate');
    speak('Elbow', false);
    speak('Elbow tight.', true);
    speak(' Hips away.', true);
    await press('Stop');
    expect(speech.start.mock.calls).toMatchObject([[{ requiresOnDeviceRecognition: true }]]);
    expect(screen.getByLabelText('Text')).toHaveDisplayValue(/^Elbow tight\.\sHips away\.$/);
  });

  test('closing the dialog mid-phrase stops the microphone and keeps the words', async () => {
    await renderApp(context, { url });
    await press('Dictate');
    speak('Elbow tight', false);
    await press('Close');
    expect(speech.abort).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Elbow tight');
  });

  test('without on-device recognition, dictation asks first', async () => {
    speech.supportsOnDeviceRecognition.mockReturnValue(false);
    await renderApp(context, { url });
    await press('Dictate');
    expect(speech.start).not.toHaveBeenCalled();
    await press('Dictate online');
    expect(speech.start.mock.calls).toMatchObject([[{ requiresOnDeviceRecognition: false }]]);
  });

  test('a refused microphone is explained', async () => {
    speech.requestMicrophonePermissionsAsync.mockResolvedValue(REFUSED);
    await renderApp(context, { url });
    await press('Dictate');
    expect(await screen.findByText(/access is off for Matside/)).toBeOnTheScreen();
    expect(speech.start).not.toHaveBeenCalled();
  });

  test('without Pro access, dictation opens the paywall', async () => {
    await grantPro(context.database, context.clock.now);
    await renderApp(context, { url });
    await press('Dictate');
    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
    expect(speech.start).not.toHaveBeenCalled();
  });
});
