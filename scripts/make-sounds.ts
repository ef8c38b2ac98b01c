// Writes the alarm, and the silence that lets an iPhone vibrate without a sound.
// Android takes a sound's file name as a resource name: lower case and underscores only.
import { writeFileSync } from 'node:fs';

import { PHRASE_MS } from '../src/platform/alarm/buzzes';

const SAMPLE_RATE = 22_050;
const PHRASES = 3;
const PEAK = 0.95;

// A rising A major call, its top note struck twice. It lies between 0.9 and 3.5 kHz, where phone
// speakers are loudest and a hall's chatter is weakest.
const CALL = [
  { at: 0, hertz: 880, decay: 0.11 },
  { at: 0.13, hertz: 1108.73, decay: 0.11 },
  { at: 0.26, hertz: 1318.51, decay: 0.11 },
  { at: 0.39, hertz: 1760, decay: 0.13 },
  { at: 0.65, hertz: 1760, decay: 0.2 },
];
const HARMONICS = [1, 0.4, 0.15];
const ATTACK_SECONDS = 0.004;
const FADE_SECONDS = 0.1;

function struckNote(seconds: number, hertz: number, decay: number): number {
  if (seconds < 0) return 0;
  const attack = Math.min(1, seconds / ATTACK_SECONDS);
  let level = 0;
  HARMONICS.forEach((strength, index) => {
    const multiple = index + 1;
    const envelope = Math.exp((-seconds * Math.sqrt(multiple)) / decay);
    level += strength * envelope * Math.sin(2 * Math.PI * hertz * multiple * seconds);
  });
  return attack * level;
}

function phrase(): number[] {
  const length = PHRASE_MS / 1000;
  const samples = Array.from({ length: length * SAMPLE_RATE }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const notes = CALL.map(({ at, hertz, decay }) => struckNote(seconds - at, hertz, decay));
    // The phrase ends at zero, or the loop would click.
    const fade = Math.min(1, (length - seconds) / FADE_SECONDS);
    return fade * notes.reduce((sum, note) => sum + note);
  });
  const loudest = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => (sample / loudest) * PEAK);
}

/** Mono 16-bit PCM, which both phones accept as a notification sound. */
function writeWav(name: string, samples: number[]): void {
  const data = Buffer.from(Int16Array.from(samples, (sample) => sample * 32_767).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // length of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // bytes a second
  header.writeUInt16LE(2, 32); // bytes a sample
  header.writeUInt16LE(16, 34); // bits a sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  writeFileSync(`assets/sounds/${name}.wav`, Buffer.concat([header, data]));
}

writeWav('round_over', Array.from({ length: PHRASES }, phrase).flat());
writeWav('silence', Array<number>(SAMPLE_RATE / 2).fill(0));
