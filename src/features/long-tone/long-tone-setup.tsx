import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { formatSeconds } from '../../core/text/quantities';
import { useDocument } from '../../live/storage/use-document';
import { useSummary } from '../../live/storage/use-summary';
import { longToneSetupDocument } from '../../storage/exercise-setups';
import { longToneResultsTable } from '../../storage/results';
import { ChipGroup } from '../../ui/chip-group';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { SplitLayout } from '../../ui/split-layout';
import { StatTiles } from '../../ui/stat-tiles';
import { PromptText } from '../../widgets/exercise/prompt-text';
import { NotePicker } from '../../widgets/note-picker';
import { NoteAndTimer } from './note-and-timer';

const TARGET_OPTIONS = [
  { value: true, label: 'Auto-lock' },
  { value: false, label: 'Choose a note' },
];

export function LongToneSetup(): ReactNode {
  const [setup, updateSetup] = useDocument(longToneSetupDocument);
  const history = useSummary(longToneResultsTable);
  const summary = (
    <>
      <NoteAndTimer midi={setup.isAutoLock ? null : setup.targetMidi} />
      <PromptText>Hold one note on one breath</PromptText>
      <Column align="center">
        <ChipGroup
          label="Target note"
          options={TARGET_OPTIONS}
          value={setup.isAutoLock}
          onChange={(isAutoLock) => updateSetup({ isAutoLock })}
        />
      </Column>
    </>
  );
  return (
    <SplitLayout summary={summary}>
      {setup.isAutoLock ? (
        <EmptyState
          icon={Timer}
          title="Sing any comfortable note"
          message="Tap Start and breathe in. Your first steady note becomes the target, and the timer runs until you breathe again."
        />
      ) : (
        <NotePicker
          midi={setup.targetMidi}
          onChange={(targetMidi) => updateSetup({ targetMidi })}
        />
      )}
      {history && (
        <StatTiles
          stats={[
            { value: formatSeconds(history.latest.durationSec), caption: 'last saved' },
            { value: formatSeconds(history.longest.durationSec), caption: 'personal best' },
          ]}
        />
      )}
    </SplitLayout>
  );
}
