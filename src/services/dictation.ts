import { getLocales } from 'expo-localization';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as SpeechRecognition,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { UserError } from '@/domain/user-error';

import { PermissionError } from './permission-error';

/** `isOnDevice` is false when the system may send the audio to its speech service. */
export type Recognizer = { languageTag: string; isOnDevice: boolean };

export type DictationListener = {
  /** The phrase being spoken. Each call replaces the previous value. */
  onPartialText: (text: string) => void;
  /** A finished phrase. */
  onText: (text: string) => void;
  /** The input level, from 0 to 1. Browsers report none. */
  onLevel: (level: number) => void;
  /** Called once, after the last `onText`. */
  onEnd: (error: UserError | null) => void;
};

export type Dictation = {
  /** Stops listening and waits for the recognizer's last phrase. */
  finish: () => void;
  /** Ends at once, and delivers the partial phrase as it stands. */
  abort: () => void;
};

/** Apple's limit for `contextualStrings`. */
const MAX_VOCABULARY_SIZE = 100;
/** `volumechange` reports -2 to 10, and a value below 0 is inaudible. */
const MAX_VOLUME = 10;

function createRecognitionError(code: ExpoSpeechRecognitionErrorCode): UserError | null {
  switch (code) {
    case 'aborted':
      return null;
    case 'not-allowed':
      return new PermissionError('Microphone or speech recognition access is off for Matside.');
    case 'service-not-allowed':
      return new UserError('Dictation is turned off on this device. Turn it on in its settings.');
    case 'language-not-supported':
      return new UserError('This device has no dictation for its language.');
    case 'network':
      return new UserError('Dictation needs a connection on this device. Connect and try again.');
    case 'no-speech':
    case 'speech-timeout':
      return new UserError('No speech was heard. Try again.');
    default:
      return new UserError('Dictation was interrupted. Try again.');
  }
}

/** Chooses how to recognize the device's language. Throws a `UserError` when nothing can. */
export async function getRecognizer(): Promise<Recognizer> {
  if (!SpeechRecognition.isRecognitionAvailable()) {
    throw new UserError('Dictation is not available on this device.');
  }
  const [{ languageTag, languageCode }] = getLocales();
  if (Platform.OS === 'web') {
    return { languageTag, isOnDevice: false };
  }
  // Android lists no locales before version 13, and rejects when its service does not answer.
  const { locales, installedLocales } = await SpeechRecognition.getSupportedLocales({}).catch(
    () => ({ locales: [] as string[], installedLocales: [] as string[] }),
  );
  // `supportsOnDeviceRecognition` describes the device's own locale only. For any other, iOS
  // may ignore `requiresOnDeviceRecognition`.
  if (installedLocales.includes(languageTag) && SpeechRecognition.supportsOnDeviceRecognition()) {
    return { languageTag, isOnDevice: true };
  }
  const candidates = locales.filter((locale) => locale.startsWith(`${languageCode}-`));
  const preferredTag = [languageTag, 'en-GB'].find((tag) => candidates.includes(tag));
  return { languageTag: preferredTag ?? candidates[0] ?? languageTag, isOnDevice: false };
}

async function requestPermissions({ isOnDevice }: Recognizer): Promise<void> {
  // A browser asks when recognition starts.
  if (Platform.OS === 'web') {
    return;
  }
  const { granted } = await (isOnDevice
    ? SpeechRecognition.requestMicrophonePermissionsAsync()
    : SpeechRecognition.requestPermissionsAsync());
  if (!granted) {
    throw createRecognitionError('not-allowed');
  }
}

/** Asks for permission and starts listening. `vocabulary` lists terms for the recognizer to prefer. */
export async function startDictation(
  recognizer: Recognizer,
  vocabulary: readonly string[],
  listener: DictationListener,
): Promise<Dictation> {
  await requestPermissions(recognizer);
  // Recognition leaves the iOS audio session in measurement mode, which would quieten the timer.
  const audioCategory =
    Platform.OS === 'ios' ? SpeechRecognition.getAudioSessionCategoryAndOptionsIOS() : null;
  let partialText = '';
  let error: UserError | null = null;
  let hasEnded = false;

  function commitText(): void {
    if (partialText !== '') {
      listener.onText(partialText);
    }
    partialText = '';
  }

  function endDictation(): void {
    hasEnded = true;
    subscriptions.forEach((subscription) => subscription.remove());
    commitText();
    listener.onEnd(error);
    if (audioCategory) {
      SpeechRecognition.setCategoryIOS(audioCategory);
    }
  }

  const subscriptions = [
    SpeechRecognition.addListener('result', ({ results, isFinal }) => {
      partialText = results[0]?.transcript.trim() || partialText;
      if (isFinal) {
        commitText();
      }
      listener.onPartialText(partialText);
    }),
    SpeechRecognition.addListener('volumechange', ({ value }) =>
      listener.onLevel(Math.max(0, value) / MAX_VOLUME),
    ),
    SpeechRecognition.addListener('error', (event) => {
      error = createRecognitionError(event.error);
    }),
    SpeechRecognition.addListener('end', endDictation),
  ];

  SpeechRecognition.start({
    lang: recognizer.languageTag,
    requiresOnDeviceRecognition: recognizer.isOnDevice,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    contextualStrings: vocabulary.slice(0, MAX_VOCABULARY_SIZE),
    iosTaskHint: 'dictation',
    volumeChangeEventOptions: { enabled: true },
  });

  return {
    finish: () => SpeechRecognition.stop(),
    abort() {
      if (!hasEnded) {
        SpeechRecognition.abort();
        endDictation();
      }
    },
  };
}
