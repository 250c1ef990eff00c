import type { ReactNode } from 'react';

import type { NoteTendency } from '../../../core/takes/note-tendencies';
import { formatCents } from '../../../core/text/quantities';
import type { Playback } from '../../../live/playback/playback';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { useNoteNames } from '../../../widgets/use-note-names';

/** Playback starts this long before the note, so that it is heard in its phrase. */
const LEAD_IN_SEC = 0.7;

interface TendencyListProps {
  tendencies: readonly NoteTendency[];
  playback: Playback;
}

export function TendencyList({ tendencies, playback }: TendencyListProps): ReactNode {
  const { formatName } = useNoteNames();

  function playExample({ example }: NoteTendency): void {
    playback.setLoop(null);
    playback.seek(Math.max(0, example.startSec - LEAD_IN_SEC));
    playback.play();
  }

  function renderTendency(tendency: NoteTendency): ReactNode {
    const { noteMidi, direction, missCount, meanCents } = tendency;
    const isRepeated = missCount > 1;
    const title = `${formatName(noteMidi)} ${isRepeated ? 'is often' : 'was'} ${direction}`;
    const frequency = isRepeated ? `${missCount} times` : 'once';
    return (
      <ListRow
        key={title}
        title={title}
        subtitle={`${formatCents(meanCents)}, ${frequency} · tap to hear`}
        onPress={() => playExample(tendency)}
      />
    );
  }

  if (tendencies.length === 0) {
    return <ListRow title="No note stands out" subtitle="None was often flat or often sharp." />;
  }
  return <Column gap="sm">{tendencies.map(renderTendency)}</Column>;
}
