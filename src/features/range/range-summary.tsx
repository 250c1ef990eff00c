import type { ReactNode } from 'react';

import { getRangeSpan } from '../../core/graph/midi-range';
import type { RangeResult } from '../../core/model/exercise-results';
import { VOICE_TYPE_LABELS } from '../../core/model/voice-type';
import { formatDate } from '../../core/text/dates';
import { formatSignedInteger } from '../../core/text/quantities';
import { Column, Row } from '../../ui/layout';
import { NoteText } from '../../ui/note-text';
import { Notice } from '../../ui/notice';
import { SplitLayout } from '../../ui/split-layout';
import { type Stat, StatTiles } from '../../ui/stat-tiles';
import { Text } from '../../ui/text';
import { useHeadlineVariant } from '../../ui/use-headline-variant';
import { useNoteNames } from '../../widgets/use-note-names';
import { ChoirRanges } from './choir-ranges';

interface RangeSummaryProps {
  result: RangeResult;
  previousResult?: RangeResult;
}

function listStats({ result, previousResult }: RangeSummaryProps): Stat[] {
  const spanSemitones = getRangeSpan(result);
  const stats = [
    { value: String(spanSemitones), caption: spanSemitones === 1 ? 'semitone' : 'semitones' },
    {
      value: VOICE_TYPE_LABELS[result.voiceType],
      caption: result.voiceType === 'unknown' ? 'voice type' : 'an estimate',
    },
  ];
  if (previousResult === undefined) return stats;
  return stats.concat({
    value: formatSignedInteger(spanSemitones - getRangeSpan(previousResult)),
    caption: `since ${formatDate(new Date(previousResult.date), new Date(result.date))}`,
  });
}

export function RangeSummary(props: RangeSummaryProps): ReactNode {
  const { result } = props;
  const { getLabel } = useNoteNames();
  const variant = useHeadlineVariant();
  const summary = (
    <>
      <Column gap="none" align="center">
        <Text color="textMuted">Your comfortable range</Text>
        <Row justify="center" canWrap>
          <NoteText variant={variant} note={getLabel(result.lowMidi)} />
          <Text variant={variant} role="img" aria-label="to">
            –
          </Text>
          <NoteText variant={variant} note={getLabel(result.highMidi)} />
        </Row>
      </Column>
      <StatTiles stats={listStats(props)} />
      {result.voiceType === 'unknown' && (
        <Notice message="This estimate is rough: the two notes are too close to tell a voice type. Warm up, then tap Retry." />
      )}
    </>
  );
  return (
    <SplitLayout summary={summary}>
      <ChoirRanges result={result} />
    </SplitLayout>
  );
}
