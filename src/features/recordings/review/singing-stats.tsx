import type { ReactNode } from 'react';

import type { SingingSummary } from '../../../core/takes/take-summary';
import { formatSignedInteger } from '../../../core/text/quantities';
import { StatTiles } from '../../../ui/stat-tiles';
import { useNoteNames } from '../../../widgets/use-note-names';

export function SingingStats({ singing }: { singing: SingingSummary }): ReactNode {
  const { formatName } = useNoteNames();
  const { inTuneFraction, lowMidi, highMidi, meanCents } = singing;
  const range = [...new Set([lowMidi, highMidi])].map(formatName);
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
