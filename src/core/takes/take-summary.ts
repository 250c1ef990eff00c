import * as v from 'valibot';

import { classifyByNearestNote } from '../graph/trace';
import { getCentsOffset } from '../music/tuning';
import type { PitchFrame } from '../pitch/pitch-frame';
import { createSungNoteDetector } from '../pitch/sung-notes';
import { createLevelOverview } from './level-overview';
import { createTendencyCounter, NoteTendencySchema } from './note-tendencies';

const SingingSummarySchema = v.object({
  /** Share of the pitched frames whose center is in tune. */
  inTuneFraction: v.number(),
  /** Signed offset of the sung notes, weighted by their duration. */
  meanCents: v.number(),
  lowMidi: v.number(),
  highMidi: v.number(),
  tendencies: v.array(NoteTendencySchema),
});

const TakeSummarySchema = v.object({
  /** Length of the pitch line that this summary describes. */
  frameCount: v.number(),
  peaks: v.array(v.number()),
  /** Null if no note was sung. */
  singing: v.nullable(SingingSummarySchema),
});

export type SingingSummary = v.InferOutput<typeof SingingSummarySchema>;

/** Everything that review shows about a whole take. Its size does not depend on the length. */
export type TakeSummary = v.InferOutput<typeof TakeSummarySchema>;

interface TakeSummarizer {
  pushFrame(frame: PitchFrame): void;
  finishSummary(): TakeSummary;
}

export function createTakeSummarizer(): TakeSummarizer {
  const levelOverview = createLevelOverview();
  const tendencyCounter = createTendencyCounter();
  const frames = { count: 0, pitchedCount: 0, inTuneCount: 0 };
  const notes = { durationSec: 0, weightedCents: 0, lowMidi: Infinity, highMidi: -Infinity };

  const noteDetector = createSungNoteDetector((note) => {
    const noteMidi = Math.round(note.centerMidi);
    const durationSec = note.endSec - note.startSec;
    notes.durationSec += durationSec;
    notes.weightedCents += durationSec * getCentsOffset(note.centerMidi, noteMidi);
    notes.lowMidi = Math.min(notes.lowMidi, noteMidi);
    notes.highMidi = Math.max(notes.highMidi, noteMidi);
    tendencyCounter.pushNote(note);
  });

  function summarizeSinging(): SingingSummary | null {
    if (notes.durationSec === 0) return null;
    return {
      inTuneFraction: frames.inTuneCount / frames.pitchedCount,
      meanCents: notes.weightedCents / notes.durationSec,
      lowMidi: notes.lowMidi,
      highMidi: notes.highMidi,
      tendencies: tendencyCounter.getTendencies(),
    };
  }

  return {
    pushFrame(frame) {
      frames.count += 1;
      levelOverview.pushLevel(frame.rms);
      noteDetector.pushFrame(frame);
      if (frame.pitch === null) return;
      frames.pitchedCount += 1;
      if (classifyByNearestNote(frame.pitch) === 'in-tune') frames.inTuneCount += 1;
    },
    finishSummary() {
      noteDetector.flushNotes();
      return {
        frameCount: frames.count,
        peaks: levelOverview.getPeaks(),
        singing: summarizeSinging(),
      };
    },
  };
}

/** The JSON is ASCII, so each character is one byte. */
export function encodeSummary(summary: TakeSummary): Uint8Array {
  return Uint8Array.from(JSON.stringify(summary), (character) => character.charCodeAt(0));
}

/** Returns null for a truncated or damaged file. */
export function decodeSummary(bytes: Uint8Array): TakeSummary | null {
  const schema = v.pipe(v.string(), v.parseJson(), TakeSummarySchema);
  const result = v.safeParse(schema, String.fromCharCode(...bytes));
  return result.success ? result.output : null;
}
