import { memo, type ReactNode } from 'react';

import { formatNoteRange } from '../../core/history/result-descriptions';
import { formatSeconds } from '../../core/text/quantities';
import { useSettings } from '../../live/storage/use-settings';
import { useSummary } from '../../live/storage/use-summary';
import { longToneResultsTable, rangeResultsTable } from '../../storage/results';
import { StatTiles } from '../../ui/stat-tiles';

export const HeadlineStats = memo(function HeadlineStats(): ReactNode {
  const { naming } = useSettings();
  const ranges = useSummary(rangeResultsTable);
  const tones = useSummary(longToneResultsTable);
  return (
    <StatTiles
      stats={[
        { value: ranges ? formatNoteRange(ranges.latest, naming) : '—', caption: 'latest range' },
        { value: tones ? formatSeconds(tones.longest.durationSec) : '—', caption: 'longest tone' },
        {
          value: tones ? `±${Math.round(tones.latest.stdCents)}` : '—',
          caption: 'cents stability',
        },
      ]}
    />
  );
});
