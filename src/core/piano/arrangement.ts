import { getProgressionKey, type ProgressionDraft, type Timing } from '../model/progression';
import type { ClickEvent, NoteEvent, Sequence } from '../sound/sequence';
import { convertBeatsToDurationSec } from '../sound/tempo-map';
import { getChordPitchClasses } from './chords';
import type { Hand } from './fingering';
import { PIANO_SAMPLE_DURATION_SEC } from './samples';
import { voiceProgression } from './voicing';

export const PATTERNS = ['held', 'on-beat', 'broken'] as const;
export type Pattern = (typeof PATTERNS)[number];

const LOWEST_BASS_MIDI = 36;
const CLICK_DURATION_BEATS = 0.25;
const BROKEN_STEP_BEATS = 0.5;
/** The highest playback rate shortens a sample by less than 10%. */
const MAX_HOLD_SEC = 0.9 * PIANO_SAMPLE_DURATION_SEC;

export interface ArrangementOptions {
  pattern: Pattern;
  hand: Hand;
  isSmooth: boolean;
  hasBass: boolean;
  hasClick: boolean;
  hasCountIn: boolean;
}

function createNote(midi: number, startBeat: number, durationBeats: number): NoteEvent {
  return { kind: 'note', midi, startBeat, durationBeats };
}

/** Halves `beatCount` until no part lasts over `MAX_HOLD_SEC`, and returns each part's start. */
function listStrikeBeats(beatCount: number, tempoBpm: number): number[] {
  if (convertBeatsToDurationSec(beatCount, tempoBpm) <= MAX_HOLD_SEC) return [0];
  const middleBeat = Math.ceil(beatCount / 2);
  return [
    ...listStrikeBeats(middleBeat, tempoBpm),
    ...listStrikeBeats(beatCount - middleBeat, tempoBpm).map((beat) => middleBeat + beat),
  ];
}

/** Each strike lasts to the chord's end, so a tempo change that removes the next leaves no gap. */
function holdNotes(midis: number[], { beatsPerChord, tempoBpm }: Timing): NoteEvent[] {
  return listStrikeBeats(beatsPerChord, tempoBpm).flatMap((beat) =>
    midis.map((midi) => createNote(midi, beat, beatsPerChord - beat)),
  );
}

/** Returns the notes of one chord, with beats relative to the chord's start. */
function applyPattern(pattern: Pattern, midis: number[], timing: Timing): NoteEvent[] {
  const beatCount = timing.beatsPerChord;
  switch (pattern) {
    case 'held':
      return holdNotes(midis, timing);
    case 'on-beat':
      return Array.from({ length: beatCount }).flatMap((_, beat) =>
        midis.map((midi) => createNote(midi, beat, 1)),
      );
    case 'broken': {
      const arpeggio = [...midis, ...midis.slice(1, -1).reverse()];
      // A short chord is divided more finely, so that every chord tone sounds.
      const stepCount = Math.max(beatCount / BROKEN_STEP_BEATS, midis.length);
      const stepBeats = beatCount / stepCount;
      return Array.from({ length: stepCount }, (_, index) =>
        createNote(arpeggio[index % arpeggio.length], index * stepBeats, stepBeats),
      );
    }
  }
}

function createClicks(startBeat: number, beatCount: number, beatsPerBar: number): ClickEvent[] {
  return Array.from({ length: beatCount }, (_, index) => ({
    kind: 'click',
    isAccented: index % beatsPerBar === 0,
    startBeat: startBeat + index,
    durationBeats: CLICK_DURATION_BEATS,
  }));
}

/** 1, 2, 4 or 8 beats a chord imply common time. Otherwise one chord is one bar. */
function getBeatsPerBar(beatsPerChord: number): number {
  return [1, 2, 8].includes(beatsPerChord) ? 4 : beatsPerChord;
}

/** Returns the index of the chord that sounds at `beat`; 0 during the count-in. */
export function getChordIndexAtBeat(
  { chords, beatsPerChord }: ProgressionDraft,
  beat: number,
): number {
  return Math.floor(Math.max(0, beat) / beatsPerChord) % chords.length;
}

export function arrangeProgression(
  progression: ProgressionDraft,
  { pattern, hand, isSmooth, hasBass, hasClick, hasCountIn }: ArrangementOptions,
): Sequence {
  const { chords, beatsPerChord } = progression;
  const key = getProgressionKey(progression);
  const voicings = voiceProgression(chords, { key, hand, isSmooth });
  const notes = chords.flatMap((chord, index) => {
    const midis = voicings[index].map((note) => note.midi);
    const chordNotes = applyPattern(pattern, midis, progression);
    const [rootPitchClass] = getChordPitchClasses(chord, key);
    if (hasBass) chordNotes.push(...holdNotes([LOWEST_BASS_MIDI + rootPitchClass], progression));
    return chordNotes.map((note) => ({
      ...note,
      startBeat: index * beatsPerChord + note.startBeat,
    }));
  });

  const lengthBeats = chords.length * beatsPerChord;
  const beatsPerBar = getBeatsPerBar(beatsPerChord);
  const countIn = hasCountIn ? createClicks(-beatsPerBar, beatsPerBar, beatsPerBar) : [];
  const clicks = hasClick ? createClicks(0, lengthBeats, beatsPerBar) : [];
  return { events: [...countIn, ...notes, ...clicks], lengthBeats };
}
