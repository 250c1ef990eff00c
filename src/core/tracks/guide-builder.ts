import { getMedian } from '../math/statistics';
import { convertMidiToHz, STANDARD_A4_HZ } from '../music/tuning';
import { FRAME_INTERVAL_SEC, type PitchFrame } from '../pitch/pitch-frame';
import { createPitchTracker } from '../pitch/pitch-tracker';
import { createSungNoteDetector } from '../pitch/sung-notes';
import type { GuideNote } from './guide-note';
import { extractMelody, type DetectedNote } from './melody';
import { createPeriodicityMeter } from './periodicity-meter';
import { TRACK_COPY_RATE_HZ } from './track';

/** Levels relative to the track's loudest moment, so that a quiet recording works as well. */
const SILENCE_RATIO = 0.02;
const AUDIBLE_RATIO = 0.1;

/** Keeps a silent track's dither under the gate. */
const MIN_SILENCE_RMS = 0.0001;

const FRAMES_PER_MEASUREMENT = 3;

interface GuideBuilder {
  /** Takes up to half a second at a time, at `TRACK_COPY_RATE_HZ`. */
  pushSamples(samples: Float32Array): void;
  /** Returns no notes if the track has no melody to follow. */
  finishGuide(): GuideNote[];
}

export function createGuideBuilder(maxRms: number): GuideBuilder {
  const meter = createPeriodicityMeter();
  const notes: DetectedNote[] = [];
  let measurements: { timeSec: number; periodicity: number }[] = [];
  let frameCount = 0;
  let audibleSec = 0;

  const detector = createSungNoteDetector(({ startSec, endSec, centerMidi }) => {
    const values = measurements
      .filter(({ timeSec }) => timeSec >= startSec && timeSec < endSec)
      .map(({ periodicity }) => periodicity);
    measurements = measurements.filter(({ timeSec }) => timeSec >= endSec);
    if (values.length === 0) return;
    notes.push({ startSec, endSec, midi: centerMidi, periodicity: getMedian(values) });
  });

  function pushFrame(frame: PitchFrame): void {
    const { timeSec, pitch, rms } = frame;
    if (rms > AUDIBLE_RATIO * maxRms) audibleSec += FRAME_INTERVAL_SEC;
    if (frameCount++ % FRAMES_PER_MEASUREMENT === 0 && pitch) {
      const period = TRACK_COPY_RATE_HZ / convertMidiToHz(pitch.midi, STANDARD_A4_HZ);
      const periodicity = meter.measurePeriodicity(timeSec * TRACK_COPY_RATE_HZ, period);
      measurements.push({ timeSec, periodicity });
    }
    detector.pushFrame(frame);
  }

  const tracker = createPitchTracker({
    sampleRate: TRACK_COPY_RATE_HZ,
    a4Hz: STANDARD_A4_HZ,
    silenceRms: Math.max(MIN_SILENCE_RMS, SILENCE_RATIO * maxRms),
    onFrame: pushFrame,
  });

  return {
    pushSamples(samples) {
      meter.pushSamples(samples);
      tracker.pushSamples(samples);
    },
    finishGuide() {
      tracker.flushFrames();
      detector.flushNotes();
      return extractMelody(notes, audibleSec);
    },
  };
}
