import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { playHaptic } from './haptics';
import roundEndSound from '../../assets/sounds/round_end.wav';
import roundStartSound from '../../assets/sounds/round_start.wav';
import warningSound from '../../assets/sounds/warning.wav';

export type Beep = 'roundStart' | 'warning' | 'roundEnd';

const HAPTICS = { roundStart: 'success', warning: 'warning', roundEnd: 'error' } as const;

let players: Record<Beep, AudioPlayer> | undefined;

/** Loads the sounds once. Call it when a clock starts, so that its first beep is on time. */
export function loadBeeps(): Record<Beep, AudioPlayer> {
  players ??= {
    roundStart: createAudioPlayer(roundStartSound),
    warning: createAudioPlayer(warningSound),
    roundEnd: createAudioPlayer(roundEndSound),
  };
  return players;
}

async function playSound(beep: Beep): Promise<void> {
  // Video and dictation change the app's audio session, so each beep sets its own mode.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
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
