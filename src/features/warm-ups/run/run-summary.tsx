import { router } from 'expo-router';
import MicOff from 'lucide-react-native/icons/mic-off';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import type { ReactNode } from 'react';

import { formatOctaveOffset } from '../../../core/exercises/guidance';
import type { MidiRange } from '../../../core/graph/midi-range';
import { describeWarmUp } from '../../../core/history/result-descriptions';
import { getHitPercent } from '../../../core/model/note-result';
import { findBestRange, listRangeMarks } from '../../../core/warm-ups/range-marks';
import { findSungOctaveOffset } from '../../../core/warm-ups/sung-octave';
import { getRunResult, listNotesByPart, type WarmUpRun } from '../../../core/warm-ups/warm-up-run';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { LabeledRow } from '../../../ui/labeled-row';
import { Column } from '../../../ui/layout';
import { SplitLayout } from '../../../ui/split-layout';
import { Text } from '../../../ui/text';
import { ResultHeadline } from '../../../widgets/exercise/result-headline';
import { IntonationKeyboard } from '../../../widgets/intonation-keyboard';
import { useNoteNames } from '../../../widgets/use-note-names';

const EXCELLENT_PERCENT = 85;
const GOOD_PERCENT = 50;

function describeOutcome(percent: number): string {
  if (percent >= EXCELLENT_PERCENT) return 'Beautifully in tune';
  return percent >= GOOD_PERCENT ? 'Good work' : 'Try it slower next time';
}

function BestRangeText({ range }: { range: MidiRange | null }): ReactNode {
  const { formatName } = useNoteNames();
  if (range === null) return <Text>The keys show which way each note leaned.</Text>;
  const [lowName, highName] = [formatName(range.lowMidi), formatName(range.highMidi)];
  const location = lowName === highName ? `on ${lowName}` : `from ${lowName} to ${highName}`;
  return <Text>{`It went best ${location}.`}</Text>;
}

export function RunSummary({ run }: { run: WarmUpRun }): ReactNode {
  const result = getRunResult(run);
  if (result === null) {
    return (
      <EmptyState
        icon={MicOff}
        title="Nothing was scored"
        message="Come in when a note reaches the line, and sing it to its end. If your voice did not show, move nearer the microphone."
      />
    );
  }

  const octaveOffset = findSungOctaveOffset(result.notes);
  if (octaveOffset !== 0) {
    return (
      <EmptyState
        icon={MoveVertical}
        title={`The right notes, ${formatOctaveOffset(octaveOffset)}`}
        message="If your voice is more at home there, check your range and the warm-ups will move to fit it."
        action={{ label: 'Check my range', onPress: () => router.navigate('/range') }}
      />
    );
  }

  const percent = getHitPercent(result.notes);
  const marks = listRangeMarks(result.notes);
  const { parts } = run.settings;
  const summary = (
    <ResultHeadline
      caption={describeWarmUp(result).detail}
      value={`${percent}%`}
      outcome={describeOutcome(percent)}
      outcomeColor={percent >= EXCELLENT_PERCENT ? 'inTune' : 'text'}
    />
  );
  return (
    <Column style={{ marginVertical: 'auto' }}>
      <SplitLayout summary={summary} hasTallContent>
        <Card title="Across your range">
          <BestRangeText range={findBestRange(marks)} />
          <IntonationKeyboard notes={marks} />
        </Card>
        {parts.length > 1 && (
          <Card title="Part by part">
            {listNotesByPart(run).map((notes, index) => (
              <LabeledRow key={index} label={parts[index].warmUp.name}>
                <Text color="textMuted">
                  {notes.length === 0 ? 'Skipped' : `${getHitPercent(notes)}% in tune`}
                </Text>
              </LabeledRow>
            ))}
          </Card>
        )}
      </SplitLayout>
    </Column>
  );
}
