import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { describeSettling } from '../../core/exercises/guidance';
import type { EndedScale } from '../../core/exercises/scale';
import { SCALE_NOTE_COUNT } from '../../core/model/exercise-results';
import type { NoteResult } from '../../core/model/note-result';
import { formatKey } from '../../core/music/note-names';
import { useSettings } from '../../live/storage/use-settings';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { SplitLayout } from '../../ui/split-layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { ResultHeadline } from '../../widgets/exercise/result-headline';
import { useNoteNames } from '../../widgets/use-note-names';
import { ScaleLadder } from './scale-ladder';

function describeOutcome({ phase, result: { notesHit } }: EndedScale): string {
  if (notesHit === SCALE_NOTE_COUNT) return 'Every note in tune. Well done!';
  if (phase === 'stopped') return 'Saved as far as you sang';
  return notesHit >= SCALE_NOTE_COUNT / 2
    ? 'Good work. Once more?'
    : 'A tricky one. Try another octave?';
}

interface NoteRowProps {
  name: string;
  note: NoteResult;
  toleranceCents: number;
}

function NoteRow({ name, note: { isHit, settledCents }, toleranceCents }: NoteRowProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const Icon = isHit ? Check : X;
  const color = isHit ? 'inTune' : 'textMuted';
  // A no-break space keeps the unit with its number when the line wraps.
  const settling = describeSettling(settledCents, toleranceCents).replace(' cent', '\u00a0cent');
  return (
    <Row accessible role="listitem" canWrap>
      <Text variant="subheading" style={styles.name}>
        {name}
      </Text>
      <Icon size={18} color={colors[color]} />
      <Text variant="label" color={color}>
        {isHit ? 'Held' : 'Skipped'}
      </Text>
      <Text
        variant="caption"
        color="textMuted"
        align="right"
        style={{ flexGrow: 1, flexBasis: 90 * fontScale }}
      >
        {settling}
      </Text>
    </Row>
  );
}

export function ScaleSummary({ scale }: { scale: EndedScale }): ReactNode {
  const { naming } = useSettings();
  const { result } = scale;
  const { key, targetMidis, notes } = scale.run;
  const { formatName } = useNoteNames(key);
  const summary = (
    <ResultHeadline
      caption={`${formatKey(key, naming)} · ±${result.toleranceCents} cents`}
      value={`${result.notesHit} of ${SCALE_NOTE_COUNT}`}
      outcome={describeOutcome(scale)}
      outcomeColor={result.notesHit === SCALE_NOTE_COUNT ? 'inTune' : 'text'}
    />
  );
  return (
    <SplitLayout summary={summary} hasTallContent>
      <Column justify="center" style={styles.results}>
        <ScaleLadder
          musicalKey={key}
          targetMidis={targetMidis}
          notes={notes}
          currentIndex={notes.length}
        />
        {notes.length > 0 && (
          <Card title="Note by note">
            <Column role="list" gap="lg">
              {notes.map((note, index) => (
                <NoteRow
                  key={index}
                  name={formatName(note.targetMidi)}
                  note={note}
                  toleranceCents={result.toleranceCents}
                />
              ))}
            </Column>
          </Card>
        )}
      </Column>
    </SplitLayout>
  );
}

const styles = StyleSheet.create({ results: { flexGrow: 1 }, name: { minWidth: 40 } });
