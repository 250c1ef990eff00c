import type { ReactNode } from 'react';

import { getRangeSpan, type MidiRange } from '../../../core/graph/midi-range';
import { formatClockTime, formatCount } from '../../../core/text/quantities';
import { formatPattern } from '../../../core/warm-ups/pattern-text';
import { getPatternSpan, getTotalDurationSec, type PlanPart } from '../../../core/warm-ups/plan';
import { isRoutine, type Program } from '../../../core/warm-ups/routines';
import type { WarmUp } from '../../../core/warm-ups/warm-ups';
import { Card } from '../../../ui/card';
import { LabeledRow } from '../../../ui/labeled-row';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';

interface ProgramOverviewProps {
  program: Program;
  parts: PlanPart[];
  range: MidiRange;
}

function describePart({ warmUp, rounds }: PlanPart): string {
  return `on “${warmUp.vowel}” · ${formatClockTime(getTotalDurationSec(rounds))}`;
}

function describeMisfit(warmUp: WarmUp, range: MidiRange): string {
  const span = formatCount(getPatternSpan(warmUp), 'semitone');
  return `${warmUp.name} doesn’t fit your range: it spans ${span}, and your range spans ${getRangeSpan(range)}.`;
}

export function ProgramOverview({ program, parts, range }: ProgramOverviewProps): ReactNode {
  const warmUps = isRoutine(program) ? program.parts.map(({ warmUp }) => warmUp) : [program];
  const omittedWarmUps = warmUps.filter((warmUp) => !parts.some((part) => part.warmUp === warmUp));
  const advice = isRoutine(program) ? 'It is left out.' : 'Try another, or check your range.';
  return (
    <>
      {isRoutine(program) ? (
        <Card>
          {parts.map((part, index) => (
            <LabeledRow key={index} label={part.warmUp.name}>
              <Text color="textMuted">{describePart(part)}</Text>
            </LabeledRow>
          ))}
        </Card>
      ) : (
        <Card>
          <Text variant="title" align="center">
            {formatPattern(program.degrees, '  ')}
          </Text>
          <Text align="center">{program.purpose}</Text>
          {parts.length > 0 && (
            <Text variant="label" color="accent" align="center">
              {`${formatCount(parts[0].rounds.length, 'round')} ${describePart(parts[0])}`}
            </Text>
          )}
        </Card>
      )}
      {omittedWarmUps.map((warmUp) => (
        <Notice key={warmUp.id} message={`${describeMisfit(warmUp, range)} ${advice}`} />
      ))}
      <Text color="textMuted" align="center">
        Listen to the piano, breathe in, then sing as the notes reach the line.
      </Text>
    </>
  );
}
