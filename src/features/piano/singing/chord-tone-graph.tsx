import type { ReactNode } from 'react';

import type { MidiRange } from '../../../core/graph/midi-range';
import { classifyByNearestNote } from '../../../core/graph/trace';
import type { GraphTarget } from '../../../core/graph/viewport';
import { getProgressionKey, type Progression } from '../../../core/model/progression';
import { getPitchClass } from '../../../core/music/tuning';
import { listChordTargets } from '../../../core/piano/chord-tones';
import { convertBeatsToDurationSec } from '../../../core/sound/tempo-map';
import { LivePitchGraph } from '../../../widgets/live-pitch-graph';
import type { LoopPosition } from './use-chord-loop';

const PAST_SEC = 3;
const FUTURE_SEC = 4;

/** The targets are listed once a beat, so they must reach beyond the graph's right edge. */
const LOOKAHEAD_SEC = 3;

interface ChordToneGraphProps {
  progression: Progression;
  range: MidiRange;
  position: LoopPosition | null;
  /** The tones of the sounding chord, keyed by pitch class. */
  toneNames: Map<number, string>;
}

function listTargets({ progression, range, position }: ChordToneGraphProps): GraphTarget[] {
  if (position === null) return [];
  const { loopStartSec, wholeBeat } = position;
  const timeSec = loopStartSec + convertBeatsToDurationSec(wholeBeat, progression.tempoBpm);
  const [fromSec, toSec] = [timeSec - PAST_SEC, timeSec + FUTURE_SEC + LOOKAHEAD_SEC];
  return listChordTargets(progression, { range, loopStartSec, fromSec, toSec });
}

export function ChordToneGraph(props: ChordToneGraphProps): ReactNode {
  const { progression, toneNames } = props;
  return (
    <LivePitchGraph
      pastSec={PAST_SEC}
      futureSec={FUTURE_SEC}
      musicalKey={getProgressionKey(progression)}
      targets={listTargets(props)}
      classifyPitch={(pitch) =>
        toneNames.has(getPitchClass(pitch.noteMidi)) ? classifyByNearestNote(pitch) : null
      }
    />
  );
}
