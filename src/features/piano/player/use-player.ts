import { useMemo, useState } from 'react';

import { getProgressionKey, type Progression } from '../../../core/model/progression';
import {
  INITIAL_CHORD_PRACTICE,
  stepChordPractice,
  type ChordPracticeState,
} from '../../../core/piano/chord-practice';
import type { Hand } from '../../../core/piano/fingering';
import { voiceProgression, type Voicing } from '../../../core/piano/voicing';
import {
  useProgressionPlayback,
  type ProgressionPosition,
} from '../../../live/piano/use-progression-playback';
import { useDocument } from '../../../live/storage/use-document';
import { pianoSetupDocument } from '../../../storage/piano-setup';
import { usePianoSession } from '../use-piano-session';

type PlayerMode = 'stopped' | 'playing' | 'practicing';

export interface Player {
  mode: PlayerMode;
  hand: Hand;
  voicings: Voicing[];
  chordIndex: number;
  /** Null on the last chord of a progression that does not repeat. */
  nextChordIndex: number | null;
  /** Null unless `mode` is `playing`. */
  position: ProgressionPosition | null;
  practice: ChordPracticeState;
  /** Enters `mode` at the first chord, or stops if it is the current mode. */
  toggleMode: (mode: PlayerMode) => void;
  selectChord: (chordIndex: number) => void;
  pressKey: (midi: number) => void;
}

export function usePlayer(progression: Progression): Player {
  const [{ hand, isSmooth, isLooping }] = useDocument(pianoSetupDocument);
  const [mode, setMode] = useState<PlayerMode>('stopped');
  const [practice, setPractice] = useState(INITIAL_CHORD_PRACTICE);
  const session = usePianoSession('progressions', mode === 'playing');
  const position = useProgressionPlayback(mode === 'playing' ? progression : null, () =>
    setMode('stopped'),
  );
  const voicings = useMemo(
    () =>
      voiceProgression(progression.chords, { key: getProgressionKey(progression), hand, isSmooth }),
    [progression, hand, isSmooth],
  );

  const { chordIndex } = position ?? practice;
  const hasNextChord = isLooping || mode === 'practicing' || chordIndex < voicings.length - 1;

  return {
    mode,
    hand,
    voicings,
    chordIndex,
    nextChordIndex: hasNextChord ? (chordIndex + 1) % voicings.length : null,
    position,
    practice,
    toggleMode(nextMode) {
      setMode(nextMode === mode ? 'stopped' : nextMode);
      setPractice(INITIAL_CHORD_PRACTICE);
    },
    selectChord(index) {
      session.playVoicing(voicings[index]);
      if (mode === 'playing') setMode('stopped');
      setPractice({ ...INITIAL_CHORD_PRACTICE, chordIndex: index });
    },
    pressKey(midi) {
      session.pressKey(midi);
      if (mode === 'practicing') setPractice((state) => stepChordPractice(state, midi, voicings));
    },
  };
}
