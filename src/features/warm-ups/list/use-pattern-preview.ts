import { useEffect, useState } from 'react';

import { DEFAULT_RANGE } from '../../../core/exercises/target-notes';
import { getRangeCenter } from '../../../core/graph/midi-range';
import type { ScaleDegree } from '../../../core/model/warm-up';
import { convertBeatsToDurationSec } from '../../../core/sound/tempo-map';
import { createPhrase } from '../../../core/warm-ups/phrase';
import { getTonicRange } from '../../../core/warm-ups/plan';
import { createCuePlayer } from '../../../live/exercises/cue-player';
import { useRuntime } from '../../../live/runtime-context';
import { useDocument } from '../../../live/storage/use-document';
import { warmUpSetupDocument } from '../../../storage/warm-ups';
import { useSingingRange } from '../../../widgets/use-singing-range';

/** Returns a function that plays a pattern in the middle of the singer's range. */
export function usePatternPreview(): (degrees: ScaleDegree[]) => void {
  const runtime = useRuntime();
  const range = useSingingRange() ?? DEFAULT_RANGE;
  const [{ notesPerMinute }] = useDocument(warmUpSetupDocument);
  const [cuePlayer] = useState(() => createCuePlayer(runtime));
  useEffect(() => cuePlayer.stopCue, [cuePlayer]);

  return (degrees) => {
    const pattern = { degrees, articulation: 'stepped' } as const;
    const tonicMidi = Math.round(getRangeCenter(getTonicRange(pattern, range)));
    const beatSec = convertBeatsToDurationSec(1, notesPerMinute);
    cuePlayer.playCue(createPhrase(pattern, { tonicMidi, beatSec, startSec: 0 }).targets);
  };
}
