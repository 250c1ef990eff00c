import { convertSecToFrames } from '../../core/exercises/frame-count';
import { getCentsOffset, getPitchClass } from '../../core/music/tuning';
import type { PitchFrame } from '../../core/pitch/pitch-frame';
import { createPitchTracker } from '../../core/pitch/pitch-tracker';
import { createCuePlayer } from '../exercises/cue-player';
import type { FrameStageFactory } from '../listening/listening';
import type { Runtime } from '../runtime';

/** E5: a small loudspeaker reproduces it well, and a singer is unlikely to hum it. */
const LOWEST_PROBE_MIDI = 76;

/** Leaves time for the microphone and a Bluetooth output to start. */
const NOTE_START_SEC = 0.3;
const NOTE_END_SEC = 1;

/** Allows for an unreported output delay and the input latency. */
const PROBE_FRAMES = convertSecToFrames(1.6);

/** One high note is far quieter than a chord, so the probe needs a lower silence gate. */
const SILENCE_RMS_FACTOR = 0.03;

const MAX_MATCH_CENTS = 30;
const MIN_MATCH_FRAMES = convertSecToFrames(0.08);

interface LeakProbeOptions {
  /** The probe note's pitch class. */
  pitchClass: number;
  onResult: (hasLeak: boolean) => void;
  onInterruption: () => void;
}

/** Returns a factory of stages whose frames have no pitch. Only `onHeardFrame` receives it. */
export function createPitchlessStageFactory(
  onHeardFrame?: (frame: PitchFrame) => void,
): FrameStageFactory {
  return (options) =>
    createPitchTracker({
      ...options,
      silenceRms: options.silenceRms * SILENCE_RMS_FACTOR,
      onFrame(frame) {
        onHeardFrame?.(frame);
        options.onFrame({ ...frame, pitch: null });
      },
    });
}

/**
 * Plays one piano note and reports once whether the open microphone heard it. Frames have no pitch
 * until the returned function is called, which also cancels the probe.
 */
export function startLeakProbe(
  runtime: Runtime,
  { pitchClass, onResult, onInterruption }: LeakProbeOptions,
): () => void {
  const midi = LOWEST_PROBE_MIDI + getPitchClass(pitchClass - LOWEST_PROBE_MIDI);
  const cuePlayer = createCuePlayer(runtime, onInterruption);
  let frameCount = 0;
  let matchCount = 0;

  function countMatch({ pitch }: PitchFrame): void {
    if (pitch && Math.abs(getCentsOffset(pitch.midi, midi)) <= MAX_MATCH_CENTS) matchCount++;
  }

  const restoreStage = runtime.listening.overrideFrameStage(
    createPitchlessStageFactory(countMatch),
  );
  const unsubscribe = runtime.listening.subscribeToFrames(({ timeSec }) => {
    // Frames are counted, because samples that are delivered late make the start time too early.
    if (timeSec >= (cuePlayer.getStartSec() ?? Infinity)) frameCount++;
    if (frameCount < PROBE_FRAMES) return;
    unsubscribe();
    onResult(matchCount >= MIN_MATCH_FRAMES);
  });
  cuePlayer.playCue([{ midi, startSec: NOTE_START_SEC, endSec: NOTE_END_SEC }]);

  return () => {
    unsubscribe();
    restoreStage();
    cuePlayer.stopCue();
  };
}
