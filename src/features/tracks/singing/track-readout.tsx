import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getGuidance } from '../../../core/exercises/guidance';
import { DEFAULT_TOLERANCE_CENTS } from '../../../core/model/exercise-setups';
import { CENTS_PER_SEMITONE, classifyIntonation } from '../../../core/music/tuning';
import { formatCents, formatCount } from '../../../core/text/quantities';
import { useRuntime } from '../../../live/runtime-context';
import { Column, Row } from '../../../ui/layout';
import { mapSignal, useSignal } from '../../../ui/signals/signal';
import { SignalText } from '../../../ui/signals/signal-text';
import { type ColorName, INTONATION_COLORS, type TextVariant } from '../../../ui/theme';
import { useWindowLayout } from '../../../ui/use-window-layout';
import { LevelMeter } from '../../../widgets/live-readout/level-meter';
import { INTONATION_LABELS, LiveIntonation } from '../../../widgets/live-readout/live-intonation';
import { LiveNote } from '../../../widgets/live-readout/live-note';
import { TrackAnnouncement } from './track-announcement';
import type { Guide } from './use-guide';

function describeOffset(cents: number | null): { text: string; color: ColorName } {
  if (cents === null) return { text: 'Follow the guide', color: 'textMuted' };
  const intonation = classifyIntonation(cents, DEFAULT_TOLERANCE_CENTS);
  const semitoneCount = Math.abs(cents) / CENTS_PER_SEMITONE;
  const text =
    semitoneCount > 1
      ? `${getGuidance(cents, DEFAULT_TOLERANCE_CENTS)} · ${formatCount(Math.round(semitoneCount), 'semitone')}`
      : `${INTONATION_LABELS[intonation]} · ${formatCents(cents)}`;
  return { text, color: INTONATION_COLORS[intonation] };
}

function GuideIntonation({ guide, variant }: { guide: Guide; variant: TextVariant }): ReactNode {
  const reading = mapSignal(useRuntime().listening.readoutStore, ({ frame }) => {
    const offset = frame?.pitch && guide.comparePitch(frame.pitch, frame.timeSec);
    return describeOffset(offset ? Math.round(offset.cents) : null);
  });
  const color = useSignal(reading, (value) => value.color);
  const text = mapSignal(reading, (value) => value.text);
  return <SignalText text={text} variant={variant} color={color} align="right" />;
}

/** The sung note, its distance from the guide or else from the nearest note, and the volume. */
export function TrackReadout({ guide }: { guide: Guide | null }): ReactNode {
  const { isLandscape, isCompact, isLarge } = useWindowLayout();
  const phoneVariant = isCompact && !isLandscape ? 'title' : 'hero';
  const textVariant = isLarge ? 'title' : 'subheading';
  return (
    <Row style={{ flexGrow: 1 }}>
      <LiveNote variant={isLarge ? 'display' : phoneVariant} />
      <Column flex={1} gap="xs" align="flex-end">
        {guide ? (
          <GuideIntonation guide={guide} variant={textVariant} />
        ) : (
          <LiveIntonation silenceText="Sing along" variant={textVariant} />
        )}
        <View style={{ width: isLarge ? 220 : 130 }}>
          <LevelMeter />
        </View>
      </Column>
      <TrackAnnouncement guide={guide} />
    </Row>
  );
}
