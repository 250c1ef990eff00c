import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getRangeSpan, type MidiRange } from '../../../core/graph/midi-range';
import { formatCount } from '../../../core/text/quantities';
import { getPatternSpan, type PlanPart } from '../../../core/warm-ups/plan';
import { isRoutine, type Program } from '../../../core/warm-ups/routines';
import type { WarmUp } from '../../../core/warm-ups/warm-ups';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { useWindowLayout } from '../../../ui/use-window-layout';
import { RoutineCard, WarmUpCard } from './program-cards';
import { SetupCard } from './setup-card';

interface ProgramOverviewProps {
  program: Program;
  parts: PlanPart[];
  range: MidiRange;
}

function describeMisfit(warmUp: WarmUp, range: MidiRange): string {
  const span = formatCount(getPatternSpan(warmUp), 'semitone');
  return `${warmUp.name} doesn’t fit your range: it spans ${span}, and your range spans ${getRangeSpan(range)}.`;
}

/** What will be sung, and its settings. */
export function ProgramOverview({ program, parts, range }: ProgramOverviewProps): ReactNode {
  const warmUps = isRoutine(program) ? program.parts.map(({ warmUp }) => warmUp) : [program];
  const omittedWarmUps = warmUps.filter((warmUp) => !parts.some((part) => part.warmUp === warmUp));
  const advice = isRoutine(program) ? 'It is left out.' : 'Try another, or check your range.';
  const { isLandscape } = useWindowLayout();
  return (
    <Column style={[styles.growing, isLandscape && styles.sideBySide]}>
      <Column style={isLandscape ? styles.half : styles.growing}>
        {isRoutine(program) ? (
          <RoutineCard parts={parts} />
        ) : (
          <WarmUpCard warmUp={program} part={parts.at(0)} />
        )}
        {omittedWarmUps.map((warmUp) => (
          <Notice key={warmUp.id} message={`${describeMisfit(warmUp, range)} ${advice}`} />
        ))}
      </Column>
      <Column justify="center" style={isLandscape && styles.half}>
        <Text color="textMuted" align="center">
          Listen to the piano, breathe in, then sing as the notes reach the line.
        </Text>
        <SetupCard range={range} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
