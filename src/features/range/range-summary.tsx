import type { ReactNode } from 'react';

import { getRangeSpan } from '../../core/graph/midi-range';
import type { RangeResult } from '../../core/model/exercise-results';
import { VOICE_TYPE_LABELS } from '../../core/model/voice-type';
import { formatDate } from '../../core/text/dates';
import { formatSignedInteger } from '../../core/text/quantities';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { SplitLayout } from '../../ui/split-layout';
import { type Stat, StatTiles } from '../../ui/stat-tiles';
import { Text } from '../../ui/text';
import { ChoirRanges } from './choir-ranges';
import { RangeHeadline } from './range-headline';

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
  const summary = (
    <>
      <Column gap="none" align="center">
        <Text color="textMuted">Your comfortable range</Text>
        <RangeHeadline range={result} />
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
