import { getMedian } from '../math/statistics';
import { convertMidiToHz, STANDARD_A4_HZ } from '../music/tuning';
import { FRAME_INTERVAL_SEC, type PitchFrame } from '../pitch/pitch-frame';
import { createPitchTracker } from '../pitch/pitch-tracker';
import { createSungNoteDetector, type SungNote } from '../pitch/sung-notes';
import { createDecayDetector } from './decay-detector';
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
const MIN_NOTE_SEC = 0.08;

interface PitchedFrame {
  timeSec: number;
  isDecaying: boolean;
  /** Null between measurements. */
  periodicity: number | null;
}

interface GuideBuilder {
  /** Takes up to half a second at a time, at `TRACK_COPY_RATE_HZ`. */
  pushSamples(samples: Float32Array): void;
  /** Returns no notes if the track has no melody to follow. */
  finishGuide(): GuideNote[];
}

export function createGuideBuilder(maxRms: number): GuideBuilder {
  const meter = createPeriodicityMeter();
  const detectDecay = createDecayDetector();
  const detector = createSungNoteDetector(addNote);
  const notes: DetectedNote[] = [];
  let pendingFrames: PitchedFrame[] = [];
  let frameCount = 0;
  let audibleSec = 0;

  /** Ends the note before its decay, because reverberation prolongs a pitch into the next rest. */
  function addNote({ startSec, endSec: decayEndSec, centerMidi }: SungNote): void {
    const frames = pendingFrames.filter(
      ({ timeSec, isDecaying }) => timeSec >= startSec && timeSec < decayEndSec && !isDecaying,
    );
    pendingFrames = pendingFrames.filter(({ timeSec }) => timeSec >= decayEndSec);
    const periodicities = frames.flatMap(({ periodicity }) => periodicity ?? []);
    if (periodicities.length === 0) return;
    const endSec = Math.min(decayEndSec, frames[frames.length - 1].timeSec + FRAME_INTERVAL_SEC);
    if (endSec - startSec < MIN_NOTE_SEC) return;
    notes.push({ startSec, endSec, midi: centerMidi, periodicity: getMedian(periodicities) });
  }

  function measurePeriodicity(timeSec: number, midi: number): number {
    const period = TRACK_COPY_RATE_HZ / convertMidiToHz(midi, STANDARD_A4_HZ);
    return meter.measurePeriodicity(timeSec * TRACK_COPY_RATE_HZ, period);
  }

  function pushFrame(frame: PitchFrame): void {
    const { timeSec, pitch, rms } = frame;
    if (rms > AUDIBLE_RATIO * maxRms) audibleSec += FRAME_INTERVAL_SEC;
    const isDecaying = detectDecay(rms);
    const isMeasured = frameCount++ % FRAMES_PER_MEASUREMENT === 0;
    if (pitch) {
      const periodicity = isMeasured ? measurePeriodicity(timeSec, pitch.midi) : null;
      pendingFrames.push({ timeSec, isDecaying, periodicity });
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
