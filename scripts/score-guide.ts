// Usage: npx tsx scripts/score-guide.ts a.wav ...
// `a.f0.csv`, if it exists, labels `a.wav` with evenly spaced `time_sec,hz` rows; 0 Hz is unsung.
import { existsSync, readFileSync } from 'node:fs';

import { getRms } from '../src/core/dsp/level';
import { createResampler } from '../src/core/dsp/resampler';
import { convertHzToMidi, STANDARD_A4_HZ } from '../src/core/music/tuning';
import { createGuideBuilder } from '../src/core/tracks/guide-builder';
import type { GuideNote } from '../src/core/tracks/guide-note';
import { TRACK_COPY_RATE_HZ } from '../src/core/tracks/track';
import { readWavFile } from './read-wav-file';

const BLOCK_LENGTH = TRACK_COPY_RATE_HZ / 20;

function buildGuide(path: string): GuideNote[] {
  const { samples, sampleRate } = readWavFile(path);
  const resampler = createResampler({ inputRateHz: sampleRate, outputRateHz: TRACK_COPY_RATE_HZ });
  const copy = resampler.resampleChunk(samples);
  const blocks = Array.from({ length: Math.ceil(copy.length / BLOCK_LENGTH) }, (_, index) =>
    copy.subarray(index * BLOCK_LENGTH, (index + 1) * BLOCK_LENGTH),
  );
  const builder = createGuideBuilder(Math.max(...blocks.map(getRms)));
  for (const block of blocks) builder.pushSamples(block);
  return builder.finishGuide();
}

function readLabels(wavPath: string): number[][] {
  const path = wavPath.replace(/\.wav$/i, '') + '.f0.csv';
  const lines = existsSync(path) ? readFileSync(path, 'utf8').trim().split('\n') : [];
  return lines.map((line) => line.split(',').map(Number));
}

const paths = process.argv.slice(2);
const counts = { melodies: 0, sung: 0, covered: 0, guided: 0, correct: 0 };

for (const path of paths) {
  const notes = buildGuide(path);
  if (notes.length > 0) counts.melodies += 1;
  for (const [timeSec, hz] of readLabels(path)) {
    const note = notes.find(({ startSec, endSec }) => timeSec >= startSec && timeSec < endSec);
    if (hz > 0) counts.sung += 1;
    if (note === undefined) continue;
    counts.guided += 1;
    if (hz > 0) counts.covered += 1;
    if (Math.abs(convertHzToMidi(hz, STANDARD_A4_HZ) - note.midi) <= 1) counts.correct += 1;
  }
}

console.log(`A melody in ${counts.melodies} of ${paths.length} files`);
if (counts.guided > 0) {
  console.log(`Sung time covered: ${((100 * counts.covered) / counts.sung).toFixed(1)}%`);
  console.log(`Guide within a semitone: ${((100 * counts.correct) / counts.guided).toFixed(1)}%`);
}
