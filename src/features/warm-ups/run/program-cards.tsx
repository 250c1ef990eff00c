import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatClockTime, formatCount } from '../../../core/text/quantities';
import { formatPattern } from '../../../core/warm-ups/pattern-text';
import { getTotalDurationSec, type PlanPart } from '../../../core/warm-ups/plan';
import type { WarmUp } from '../../../core/warm-ups/warm-ups';
import { Card } from '../../../ui/card';
import { LabeledRow } from '../../../ui/labeled-row';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADIUS, SPACING, useColors } from '../../../ui/theme';
import { useWindowLayout } from '../../../ui/use-window-layout';
import { useIsNarrow } from '../../../widgets/exercise/use-is-narrow';
import { PatternContour } from './pattern-contour';

/** A longer pattern is drawn smaller. */
const MAX_SHORT_NOTE_COUNT = 12;

function describePart({ warmUp, rounds }: PlanPart): string {
  return `on “${warmUp.vowel}” · ${formatClockTime(getTotalDurationSec(rounds))}`;
}

function PartRow({ part }: { part: PlanPart }): ReactNode {
  const { isCompact, isLarge } = useWindowLayout();
  const isNarrow = useIsNarrow();
  const { background } = useColors();
  const { name, degrees } = part.warmUp;
  const description = <Text color="textMuted">{describePart(part)}</Text>;
  if (isCompact || isNarrow) return <LabeledRow label={name}>{description}</LabeledRow>;
  return (
    <Row align="stretch" style={styles.part}>
      <Column flex={1} gap="none" justify="center">
        <Text variant={isLarge ? 'heading' : 'label'}>{name}</Text>
        {description}
      </Column>
      <Column flex={1} style={[styles.contourFrame, { backgroundColor: background }]}>
        <PatternContour degrees={degrees} barHeight={isLarge ? 10 : 6} />
      </Column>
    </Row>
  );
}

export function RoutineCard({ parts }: { parts: PlanPart[] }): ReactNode {
  return (
    <Card style={styles.card}>
      {parts.map((part, index) => (
        <PartRow key={index} part={part} />
      ))}
    </Card>
  );
}

/** `part` is undefined if the warm-up does not fit the singer's range. */
export function WarmUpCard({ warmUp, part }: { warmUp: WarmUp; part?: PlanPart }): ReactNode {
  const { isCompact, isLarge } = useWindowLayout();
  const phoneBarHeight = isCompact ? 8 : 16;
  const barHeight = isLarge ? 28 : phoneBarHeight;
  const isShort = warmUp.degrees.length <= MAX_SHORT_NOTE_COUNT;
  return (
    <Card style={styles.card}>
      <PatternContour degrees={warmUp.degrees} barHeight={isShort ? barHeight : barHeight / 2} />
      <Text variant={isShort ? 'title' : 'subheading'} align="center">
        {formatPattern(warmUp.degrees, '  ')}
      </Text>
      <Text align="center">{warmUp.purpose}</Text>
      {part && (
        <Text variant="label" color="accent" align="center">
          {`${formatCount(part.rounds.length, 'round')} ${describePart(part)}`}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-around', gap: SPACING.sm },
  part: { flexGrow: 1 },
  contourFrame: {
    borderRadius: RADIUS.small,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
