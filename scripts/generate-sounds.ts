// Synthesizes the beeps in assets/sounds. Run it with `npx tsx scripts/generate-sounds.ts`.
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.9 * 2 ** 15;
/** Fading each tone in and out prevents clicks. */
const FADE_SECONDS = 0.008;

/** A `frequency` of 0 is silence. */
type Tone = { frequency: number; seconds: number };

const GAP: Tone = { frequency: 0, seconds: 0.07 };
const TICK: Tone = { frequency: 1760, seconds: 0.07 };

/** The names are also Android resource names, which allow no hyphens. */
const SOUNDS: Record<string, Tone[]> = {
  round_start: [{ frequency: 880, seconds: 0.16 }, GAP, { frequency: 1320, seconds: 0.55 }],
  warning: [TICK, GAP, TICK, GAP, TICK],
  round_end: [{ frequency: 587, seconds: 1.3 }],
};

/** Odd harmonics approximate a square wave, which carries over a noisy room. */
function synthesizeTone({ frequency, seconds }: Tone): number[] {
  return Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const angle = 2 * Math.PI * frequency * time;
    const envelope = Math.min(1, time / FADE_SECONDS, (seconds - time) / FADE_SECONDS);
    return envelope * (Math.sin(angle) + Math.sin(3 * angle) / 3 + Math.sin(5 * angle) / 5);
  });
}

/** Encodes `samples`, each from -1 to 1, as a 16-bit mono PCM WAV file. */
function encodeWav(samples: readonly number[]): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round(sample * PEAK_AMPLITUDE), index * BYTES_PER_SAMPLE),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size.
  header.writeUInt16LE(1, 20); // PCM.
  header.writeUInt16LE(1, 22); // Channel count.
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const [name, tones] of Object.entries(SOUNDS)) {
  writeFileSync(`assets/sounds/${name}.wav`, encodeWav(tones.flatMap(synthesizeTone)));
}
