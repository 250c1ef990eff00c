import type { MusicalKey } from '../core/music/keys';
import { formatNote, getNoteLabel, type NoteLabel } from '../core/music/note-names';
import { useSettings } from '../live/storage/use-settings';

interface NoteNames {
  formatName: (midi: number) => string;
  /** Always has the octave, so movable do falls back to letters. */
  formatAbsoluteName: (midi: number) => string;
  getLabel: (midi: number) => NoteLabel;
}

/** Names notes in the user's naming, spelled for `key` if there is one. */
export function useNoteNames(key?: MusicalKey): NoteNames {
  const { naming } = useSettings();
  return {
    formatName: (midi) => formatNote(midi, { naming, key }),
    formatAbsoluteName: (midi) =>
      formatNote(midi, { naming: naming === 'movable-do' ? 'letters' : naming, key }),
    getLabel: (midi) => getNoteLabel(midi, { naming, key }),
  };
}
