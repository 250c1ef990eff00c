import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Progression } from '../../core/model/progression';
import type { MusicalKey } from '../../core/music/keys';
import type { ChordRef } from '../../core/piano/chords';
import { voiceProgression, type Voicing } from '../../core/piano/voicing';
import { useProgressionPlayback } from '../../live/piano/use-progression-playback';
import { useDocument } from '../../live/storage/use-document';
import { pianoSetupDocument } from '../../storage/piano-setup';
import { resolveSelection, type ChordSelection } from './chord-selection';
import { usePianoSession } from './use-piano-session';
import { useProgressions } from './use-progressions';

const FEATURED_PROGRESSION_COUNT = 2;
/** A window this tall has room for every built-in progression. */
const MIN_TALL_WINDOW_HEIGHT = 1100;

interface ChordExplorer {
  key: MusicalKey;
  selection: ChordSelection;
  /** The playing progression's current chord, or else the selected chord. */
  displayed: { chord: ChordRef; voicing: Voicing };
  progressions: Progression[];
  playingId: string | null;
  setPlayingId: (id: string | null) => void;
  changeKey: (key: MusicalKey) => void;
  changeSelection: (changes: Partial<ChordSelection>) => void;
  pressKey: (midi: number) => void;
}

export function useChordExplorer(): ChordExplorer {
  const [{ key, hand, isSmooth }, updateSetup] = useDocument(pianoSetupDocument);
  const [unsavedSelection, setUnsavedSelection] = useState<Omit<ChordSelection, 'hand'>>({
    chordIndex: 0,
    size: 'triad',
    inversion: 0,
  });
  const [playingId, setPlayingId] = useState<string | null>(null);
  const selection = { ...unsavedSelection, hand };

  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const builtIns = useProgressions().builtIns.filter(({ mode }) => mode === key.mode);
  const progressions = isTallWindow ? builtIns : builtIns.slice(0, FEATURED_PROGRESSION_COUNT);
  const playing = progressions.find(({ id }) => id === playingId) ?? null;
  const position = useProgressionPlayback(playing, () => setPlayingId(null));
  const { pressKey, playVoicing } = usePianoSession('piano', playing !== null);

  function getDisplayedChord(): ChordExplorer['displayed'] {
    if (playing === null || position === null) return resolveSelection(selection, key);
    const chord = playing.chords[position.chordIndex];
    const voicings = voiceProgression(playing.chords, { key, hand, isSmooth });
    return { chord, voicing: voicings[position.chordIndex] };
  }

  return {
    key,
    selection,
    displayed: getDisplayedChord(),
    progressions,
    playingId,
    setPlayingId,
    changeKey(nextKey) {
      setPlayingId(null);
      setUnsavedSelection({ ...selection, chordIndex: 0 });
      updateSetup({ key: nextKey });
    },
    changeSelection(changes) {
      const nextSelection = { ...selection, ...changes };
      playVoicing(resolveSelection(nextSelection, key).voicing);
      setPlayingId(null);
      setUnsavedSelection(nextSelection);
      updateSetup({ hand: nextSelection.hand });
    },
    pressKey,
  };
}
