import type { ReactNode } from 'react';

import { formatNote } from '../../../core/music/note-names';
import type { SingingSummary } from '../../../core/takes/take-summary';
import { formatSignedInteger } from '../../../core/text/quantities';
import { useSettings } from '../../../live/storage/use-settings';
import { StatTiles } from '../../../ui/stat-tiles';

export function SingingStats({ singing }: { singing: SingingSummary }): ReactNode {
  const { naming } = useSettings();
  const { inTuneFraction, lowMidi, highMidi, meanCents } = singing;
  const range = [...new Set([lowMidi, highMidi])].map((midi) => formatNote(midi, { naming }));
  return (
    <StatTiles
      stats={[
        { value: `${Math.round(100 * inTuneFraction)}%`, caption: 'in tune' },
        { value: range.join('–'), caption: 'range' },
        { value: formatSignedInteger(meanCents), caption: 'average cents' },
      ]}
    />
  );
}
