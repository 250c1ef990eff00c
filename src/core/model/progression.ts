import * as v from 'valibot';

import { KEY_MODES, type MusicalKey } from '../music/keys';
import { CHORD_QUALITIES, convertChordMode } from '../piano/chords';

export const MAX_PROGRESSION_NAME_LENGTH = 40;
export const MAX_CHORD_COUNT = 64;
export const MIN_TEMPO_BPM = 40;
export const MAX_TEMPO_BPM = 200;
export const MIN_BEATS_PER_CHORD = 1;
export const MAX_BEATS_PER_CHORD = 8;

function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const musicalKeySchema = v.object({
  root: createIntegerSchema(0, 11),
  mode: v.picklist(KEY_MODES),
});

const chordRefSchema = v.object({
  degree: createIntegerSchema(1, 7),
  quality: v.picklist(CHORD_QUALITIES),
});

export const progressionSchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  keyRoot: musicalKeySchema.entries.root,
  mode: musicalKeySchema.entries.mode,
  chords: v.pipe(v.array(chordRefSchema), v.nonEmpty()),
  tempoBpm: createIntegerSchema(MIN_TEMPO_BPM, MAX_TEMPO_BPM),
  beatsPerChord: createIntegerSchema(MIN_BEATS_PER_CHORD, MAX_BEATS_PER_CHORD),
  builtIn: v.boolean(),
});

export type Progression = v.InferOutput<typeof progressionSchema>;

export type Timing = Pick<Progression, 'tempoBpm' | 'beatsPerChord'>;

/** The editable fields of a progression. Its name and chords may still be empty. */
export type ProgressionDraft = Omit<Progression, 'id' | 'builtIn'>;

export function createProgressionDraft(key: MusicalKey): ProgressionDraft {
  return {
    name: '',
    keyRoot: key.root,
    mode: key.mode,
    chords: [],
    tempoBpm: 80,
    beatsPerChord: 4,
  };
}

/** Shortens the name where necessary, so that the copy can be saved unchanged. */
export function duplicateProgression(source: ProgressionDraft): ProgressionDraft {
  const suffix = ' copy';
  const baseName = [...source.name].slice(0, MAX_PROGRESSION_NAME_LENGTH - suffix.length).join('');
  return { ...source, name: baseName.trimEnd() + suffix };
}

export function getProgressionKey({ keyRoot, mode }: ProgressionDraft): MusicalKey {
  return { root: keyRoot, mode };
}

export function transposeProgression<Draft extends ProgressionDraft>(
  draft: Draft,
  key: MusicalKey,
): Draft {
  const chords = draft.chords.map((chord) => convertChordMode(chord, draft.mode, key.mode));
  return { ...draft, keyRoot: key.root, mode: key.mode, chords };
}
