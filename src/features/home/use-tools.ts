import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Headphones from 'lucide-react-native/icons/headphones';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Timer from 'lucide-react-native/icons/timer';

import {
  describeRange,
  describeRecentAttempts,
  describeScale,
} from '../../core/history/result-descriptions';
import { PRACTICE_TOOL_LABELS } from '../../core/model/practice-day';
import { formatCount, formatSeconds } from '../../core/text/quantities';
import { useSettings } from '../../live/storage/use-settings';
import { useSummary } from '../../live/storage/use-summary';
import { recordingsTable } from '../../storage/recordings';
import {
  longToneResultsTable,
  pitchMatchResultsTable,
  rangeResultsTable,
  scaleResultsTable,
} from '../../storage/results';
import { tracksTable } from '../../storage/tracks';
import type { Tool } from './tool-tile';

export function useTools(): Tool[] {
  const { naming } = useSettings();
  const longestTone = useSummary(longToneResultsTable)?.longest;
  const range = useSummary(rangeResultsTable)?.latest;
  const attempts = useSummary(pitchMatchResultsTable)?.successes;
  const scale = useSummary(scaleResultsTable)?.latest;
  const track = useSummary(tracksTable);
  const takeCount = useSummary(recordingsTable);

  return [
    {
      href: '/long-tone',
      icon: Timer,
      title: PRACTICE_TOOL_LABELS.longtone,
      subtitle: longestTone ? `Best ${formatSeconds(longestTone.durationSec)}` : 'Hold it steady',
    },
    {
      href: '/range',
      icon: MoveVertical,
      title: PRACTICE_TOOL_LABELS.range,
      subtitle: range ? describeRange(range, naming).headline : 'Find your range',
    },
    {
      href: '/match',
      icon: Crosshair,
      title: PRACTICE_TOOL_LABELS.match,
      subtitle: attempts ? describeRecentAttempts(attempts) : 'Hear it, sing it',
    },
    {
      href: '/scale',
      icon: ChartNoAxesColumnIncreasing,
      title: PRACTICE_TOOL_LABELS.scale,
      subtitle: scale ? describeScale(scale, naming).headline : 'Note by note',
    },
    {
      href: '/tracks',
      icon: Headphones,
      title: PRACTICE_TOOL_LABELS.track,
      subtitle: track?.displayName ?? 'Use your own music',
    },
    {
      href: '/recordings',
      icon: AudioLines,
      title: 'Recordings',
      subtitle: takeCount ? formatCount(takeCount, 'take') : 'Hear yourself back',
    },
  ];
}
