import { CENTS_PER_SEMITONE, convertMidiToHz, STANDARD_A4_HZ } from '../src/core/music/tuning';
import type { Vibrato } from '../src/core/pitch/pitch-frame';
import { createWavetable, type Timbre, WAVETABLE_LENGTH } from './voice-timbre';

export interface SyntheticNote {
  /** May be fractional. 69 is 440 Hz. */
  midi: number;
  durationSec: number;
  /** The pitch slides linearly from `midi` to this value. */
  endMidi?: number;
  vibrato?: Vibrato;
  /** In cycles. Defaults to 0: the vibrato starts at the center, rising. */
  vibratoPhase?: number;
  /** Defaults to 0.1. */
  rms?: number;
  /** The level changes linearly from `rms` to this value. */
  endRms?: number;
  /** Defaults to the vowel `a`. */
  timbre?: Timbre;
}

interface NoteContext {
  sampleRate: number;
  hasFadeIn: boolean;
  hasFadeOut: boolean;
  /** Position in the wavetable. Consecutive notes share it, so the phase is continuous. */
  oscillator: { phase: number };
}

const DEFAULT_RMS = 0.1;
const FADE_SEC = 0.005;

/** The frequency is recomputed once per this many samples, which avoids most `Math` calls. */
const CONTROL_INTERVAL = 8;

/** Returns a function that yields the note's samples. Call it with consecutive indexes from 0. */
export function createNoteRenderer(
  note: SyntheticNote,
  { sampleRate, hasFadeIn, hasFadeOut, oscillator }: NoteContext,
): (sampleIndex: number) => number {
  const { midi, endMidi = midi, rms = DEFAULT_RMS, endRms = rms, timbre = 'a', vibrato } = note;
  const sampleCount = note.durationSec * sampleRate;
  const fadeLength = FADE_SEC * sampleRate;
  const vibratoSemitones = (vibrato?.widthCents ?? 0) / CENTS_PER_SEMITONE;
  const vibratoStep = (2 * Math.PI * (vibrato?.rateHz ?? 0)) / sampleRate;
  const vibratoOffset = 2 * Math.PI * (note.vibratoPhase ?? 0);
  const maxHz = convertMidiToHz(Math.max(midi, endMidi) + vibratoSemitones, STANDARD_A4_HZ);
  const maxHarmonicCount = Math.floor(sampleRate / 2 / maxHz);
  const startHz = convertMidiToHz(midi, STANDARD_A4_HZ);
  const wavetable = createWavetable(timbre, startHz, maxHarmonicCount);
  let phaseStep = 0;

  return (sampleIndex) => {
    const progress = sampleIndex / sampleCount;
    if (sampleIndex % CONTROL_INTERVAL === 0) {
      const deviation = vibratoSemitones * Math.sin(vibratoOffset + vibratoStep * sampleIndex);
      const hz = convertMidiToHz(midi + (endMidi - midi) * progress + deviation, STANDARD_A4_HZ);
      phaseStep = (WAVETABLE_LENGTH * hz) / sampleRate;
    }
    const { phase } = oscillator;
    const index = Math.floor(phase);
    const sample = wavetable[index] + (phase - index) * (wavetable[index + 1] - wavetable[index]);
    const nextPhase = phase + phaseStep;
    oscillator.phase = nextPhase < WAVETABLE_LENGTH ? nextPhase : nextPhase - WAVETABLE_LENGTH;
    const fadeIn = hasFadeIn ? sampleIndex / fadeLength : 1;
    const fadeOut = hasFadeOut ? (sampleCount - sampleIndex) / fadeLength : 1;
    return sample * (rms + (endRms - rms) * progress) * Math.min(1, fadeIn, fadeOut);
  };
}
