import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { MidiRange } from '../../../core/graph/midi-range';
import { formatNoteRange } from '../../../core/history/result-descriptions';
import { MAX_NOTES_PER_MINUTE, MIN_NOTES_PER_MINUTE } from '../../../core/model/warm-up';
import { useDocument } from '../../../live/storage/use-document';
import { useSettings } from '../../../live/storage/use-settings';
import { warmUpSetupDocument } from '../../../storage/warm-ups';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { LabeledRow } from '../../../ui/labeled-row';
import { Row } from '../../../ui/layout';
import { Stepper } from '../../../ui/stepper';
import { ToleranceChips } from '../../../widgets/exercise/tolerance-chips';
import { useSavedRange } from '../../../widgets/exercise/use-saved-range';

/** The settings that all warm-ups and routines share. */
export function SetupCard({ range }: { range: MidiRange }): ReactNode {
  const [setup, updateSetup] = useDocument(warmUpSetupDocument);
  const { naming } = useSettings();
  const hasSavedRange = useSavedRange() !== null;
  return (
    <Card>
      <Stepper
        label="Notes a minute"
        value={setup.notesPerMinute}
        valueText={String(setup.notesPerMinute)}
        min={MIN_NOTES_PER_MINUTE}
        max={MAX_NOTES_PER_MINUTE}
        step={10}
        onChange={(notesPerMinute) => updateSetup({ notesPerMinute })}
      />
      <ToleranceChips
        value={setup.toleranceCents}
        onChange={(toleranceCents) => updateSetup({ toleranceCents })}
      />
      <LabeledRow label={`Within ${formatNoteRange(range, naming)}`}>
        <Row canWrap>
          {!hasSavedRange && (
            <Chip label="Change note" onPress={() => updateSetup({ comfortableMidi: null })} />
          )}
          <Chip label="Check my range" onPress={() => router.navigate('/range')} />
        </Row>
      </LabeledRow>
    </Card>
  );
}
