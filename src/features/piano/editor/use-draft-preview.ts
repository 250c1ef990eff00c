import { useMemo, useState } from 'react';

import { getProgressionKey, type ProgressionDraft } from '../../../core/model/progression';
import type { ChordRef } from '../../../core/piano/chords';
import { voiceChord } from '../../../core/piano/voicing';
import { useProgressionPlayback } from '../../../live/piano/use-progression-playback';
import { usePianoSession } from '../use-piano-session';

interface DraftPreview {
  /** Index of the chord that is heard now, or null while stopped. */
  playingIndex: number | null;
  togglePlayback: () => void;
  /** Stops the playback and sounds one chord. */
  playChord: (chord: ChordRef) => void;
}

export function useDraftPreview(draft: ProgressionDraft): DraftPreview {
  const [isPlaying, setIsPlaying] = useState(false);
  const isEmpty = draft.chords.length === 0;
  if (isPlaying && isEmpty) setIsPlaying(false);

  const { playVoicing } = usePianoSession('progressions', isPlaying);
  const progression = useMemo(() => ({ ...draft, id: 'draft', builtIn: false }), [draft]);
  const position = useProgressionPlayback(isPlaying && !isEmpty ? progression : null, () =>
    setIsPlaying(false),
  );

  return {
    playingIndex: position?.chordIndex ?? null,
    togglePlayback: () => setIsPlaying(!isPlaying),
    playChord(chord) {
      setIsPlaying(false);
      playVoicing(
        voiceChord(chord, { key: getProgressionKey(draft), hand: 'right', inversion: 0 }),
      );
    },
  };
}
