import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { playHaptic } from './haptics';
import roundEndSound from '../../assets/sounds/round_end.wav';
import roundStartSound from '../../assets/sounds/round_start.wav';
import warningSound from '../../assets/sounds/warning.wav';

export type Beep = 'roundStart' | 'warning' | 'roundEnd';

const HAPTICS = { roundStart: 'success', warning: 'warning', roundEnd: 'error' } as const;

/** Deactivating iOS's audio session after a beep would stop a clip that the app is playing. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

let players: Record<Beep, AudioPlayer> | undefined;
let isAudioModeSet = false;

/** Loads the sounds once. Call it when a clock starts, so that its first beep is on time. */
export function loadBeeps(): Record<Beep, AudioPlayer> {
  players ??= {
    roundStart: createAudioPlayer(roundStartSound, PLAYER_OPTIONS),
    warning: createAudioPlayer(warningSound, PLAYER_OPTIONS),
    roundEnd: createAudioPlayer(roundEndSound, PLAYER_OPTIONS),
  };
  return players;
}

async function playSound(beep: Beep): Promise<void> {
  // On iOS, video and dictation change the app's audio session between beeps. On Android the
  // mode persists, and setting it also switches a call to the speaker.
  if (Platform.OS === 'ios' || !isAudioModeSet) {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    isAudioModeSet = true;
  }
  const player = loadBeeps()[beep];
  await player.seekTo(0);
  player.play();
}

/**
 * Plays `beep` with its haptic, through the silent switch and over other apps' audio. A device
 * that cannot play it is not an error: the clock is still on screen.
 */
export function playBeep(beep: Beep): void {
  playHaptic(HAPTICS[beep]);
  playSound(beep).catch(() => undefined);
}
