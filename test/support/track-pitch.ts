import { synthesizeVoice, type VoiceOptions, type VoiceSegment } from '../../dev/synthetic-voice';
import { STANDARD_A4_HZ } from '../../src/core/music/tuning';
import type { PitchFrame } from '../../src/core/pitch/pitch-frame';
import { createPitchTracker, type PitchTrackerOptions } from '../../src/core/pitch/pitch-tracker';
import { DEFAULT_SILENCE_RMS } from '../../src/core/pitch/sensitivity';

type TrackerSettings = Partial<Pick<PitchTrackerOptions, 'a4Hz' | 'silenceRms'>>;

/** Runs `samples` through the tracker and returns every frame. */
export function trackPitch(
  samples: Float32Array,
  options: TrackerSettings & { sampleRate: number },
): PitchFrame[] {
  const frames: PitchFrame[] = [];
  const tracker = createPitchTracker({
    a4Hz: STANDARD_A4_HZ,
    silenceRms: DEFAULT_SILENCE_RMS,
    ...options,
    onFrame: (frame) => frames.push(frame),
  });
  tracker.pushSamples(samples);
  tracker.flushFrames();
  return frames;
}

/** Synthesizes `segments`, by default at 16 kHz, and returns the tracker's frames. */
export function trackVoice(
  segments: readonly VoiceSegment[],
  overrides: TrackerSettings & Partial<VoiceOptions> = {},
): PitchFrame[] {
  const options = { sampleRate: 16_000, ...overrides };
  return trackPitch(synthesizeVoice(segments, options), options);
}

/** Lists the displayed notes from `startSec` to `endSec`, without repeats. Null is no note. */
export function listDisplayedNotes(
  frames: readonly PitchFrame[],
  startSec = 0,
  endSec = Infinity,
): (number | null)[] {
  return frames
    .filter(({ timeSec }) => timeSec >= startSec && timeSec <= endSec)
    .map(({ pitch }) => pitch?.noteMidi ?? null)
    .filter((note, index, notes) => note !== notes[index - 1]);
}
