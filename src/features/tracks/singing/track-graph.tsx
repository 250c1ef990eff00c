import { useMemo, type ReactNode } from 'react';

import type { PitchClassifier } from '../../../core/graph/trace';
import { DEFAULT_TOLERANCE_CENTS } from '../../../core/model/exercise-setups';
import { classifyIntonation } from '../../../core/music/tuning';
import type { Playback } from '../../../live/playback/playback';
import { LivePitchGraph } from '../../../widgets/live-pitch-graph';
import type { Guide } from './use-guide';
import { GUIDE_FUTURE_SEC, GUIDE_PAST_SEC, useGuideTargets } from './use-guide-targets';

function createClassifier(guide: Guide): PitchClassifier {
  return (pitch, timeSec) => {
    const offset = guide.comparePitch(pitch, timeSec);
    return offset && classifyIntonation(offset.cents, DEFAULT_TOLERANCE_CENTS);
  };
}

interface TrackGraphProps {
  guide: Guide | null;
  playback: Playback;
}

export function TrackGraph({ guide, playback }: TrackGraphProps): ReactNode {
  const targets = useGuideTargets(guide, playback);
  const classifyPitch = useMemo(() => guide && createClassifier(guide), [guide]);
  if (classifyPitch === null) return <LivePitchGraph />;
  return (
    <LivePitchGraph
      pastSec={GUIDE_PAST_SEC}
      futureSec={GUIDE_FUTURE_SEC}
      targets={targets}
      classifyPitch={classifyPitch}
    />
  );
}
