import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';

import { createBufferedTrack } from '../dev/buffered-track';
import { classifyByNearestNote, createTracePoint } from '../src/core/graph/trace';
import { createLeakCancellingTracker } from '../src/core/leak/leak-cancelling-tracker';
import { convertMidiToHz, STANDARD_A4_HZ } from '../src/core/music/tuning';
import type { PitchFrame } from '../src/core/pitch/pitch-frame';
import {
  createPitchTracker,
  type PitchTracker,
  type PitchTrackerOptions,
} from '../src/core/pitch/pitch-tracker';
import { DEFAULT_SILENCE_RMS } from '../src/core/pitch/sensitivity';
import { readWavFile } from './read-wav-file';

const USAGE = 'Usage: npm run -s pitch -- --out DIRECTORY FILE.wav...';

/** A typical microphone chunk. */
const CHUNK_LENGTH = 1024;

/** A row holds the point that the app's graph draws. */
function formatRow(frame: PitchFrame): string {
  const point = createTracePoint(frame, classifyByNearestNote);
  const hz = point === null ? 0 : convertMidiToHz(point.midi, STANDARD_A4_HZ);
  return `${frame.timeSec.toFixed(3)},${hz.toFixed(3)}\n`;
}

/** `x.track.wav` beside `x.wav` is what the app was playing, from the first sample on. */
function createTracker(wavPath: string, options: PitchTrackerOptions): PitchTracker {
  const { dir, name } = parse(wavPath);
  const trackPath = join(dir, `${name}.track.wav`);
  if (!existsSync(trackPath)) return createPitchTracker(options);
  const { channels, sampleRate } = readWavFile(trackPath);
  return createLeakCancellingTracker({
    ...options,
    track: createBufferedTrack(channels, sampleRate),
  });
}

function convertWavToCsv(wavPath: string): string {
  const { samples, sampleRate } = readWavFile(wavPath);
  const rows = ['time_sec,hz\n'];
  const tracker = createTracker(wavPath, {
    sampleRate,
    a4Hz: STANDARD_A4_HZ,
    silenceRms: DEFAULT_SILENCE_RMS,
    onFrame: (frame) => rows.push(formatRow(frame)),
  });
  for (let start = 0; start < samples.length; start += CHUNK_LENGTH) {
    tracker.pushSamples(samples.subarray(start, start + CHUNK_LENGTH));
  }
  tracker.flushFrames();
  return rows.join('');
}

const { values, positionals: wavPaths } = parseArgs({
  options: { out: { type: 'string' } },
  allowPositionals: true,
});
if (values.out === undefined || wavPaths.length === 0) {
  console.error(USAGE);
  process.exit(2);
}

mkdirSync(values.out, { recursive: true });
for (const wavPath of wavPaths) {
  try {
    writeFileSync(join(values.out, `${parse(wavPath).name}.csv`), convertWavToCsv(wavPath));
  } catch (error) {
    console.error(`${wavPath}: ${String(error)}`);
    process.exitCode = 1;
  }
}
