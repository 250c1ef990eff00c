import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { MidiRange } from '../../core/graph/midi-range';
import type { RangeResult } from '../../core/model/exercise-results';
import { TYPICAL_RANGES, VOICE_TYPE_LABELS, VOICE_TYPES } from '../../core/model/voice-type';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { useWindowLayout } from '../../ui/use-window-layout';
import { useNoteNames } from '../../widgets/use-note-names';

const VOICE_TYPES_HIGH_TO_LOW = [...VOICE_TYPES].reverse();

/** The singer's range as a band across the typical range of each voice type. */
export function ChoirRanges({ result }: { result: RangeResult }): ReactNode {
  const colors = useColors();
  const { formatName } = useNoteNames();
  const { isLarge } = useWindowLayout();
  const convertToPercent = scaleLinear(
    [
      Math.min(result.lowMidi, TYPICAL_RANGES.bass.lowMidi),
      Math.max(result.highMidi, TYPICAL_RANGES.soprano.highMidi) + 1,
    ],
    [0, 100],
  );

  function getBounds({ lowMidi, highMidi }: MidiRange): ViewStyle {
    const leftPercent = convertToPercent(lowMidi);
    return { left: `${leftPercent}%`, width: `${convertToPercent(highMidi + 1) - leftPercent}%` };
  }

  const description = VOICE_TYPES_HIGH_TO_LOW.map((type) => {
    const { lowMidi, highMidi } = TYPICAL_RANGES[type];
    return `${VOICE_TYPE_LABELS[type]}: ${formatName(lowMidi)} to ${formatName(highMidi)}`;
  }).join(', ');

  return (
    <Card title="Beside typical choir voices" style={styles.growing}>
      <Row
        accessible
        role="img"
        aria-label={description}
        align="stretch"
        gap="md"
        style={styles.chart}
      >
        <View>
          {VOICE_TYPES_HIGH_TO_LOW.map((type) => (
            <View key={type} style={styles.lane}>
              <Text
                variant={type === result.voiceType ? 'label' : 'body'}
                color={type === result.voiceType ? 'text' : 'textMuted'}
              >
                {VOICE_TYPE_LABELS[type]}
              </Text>
            </View>
          ))}
        </View>
        <View style={styles.growing}>
          <View style={[styles.band, getBounds(result)]}>
            <View style={[styles.bandFill, { backgroundColor: colors.inTune }]} />
            <Text variant="axis" color="inTune" align="center" style={styles.bandLabel}>
              You
            </Text>
          </View>
          {VOICE_TYPES_HIGH_TO_LOW.map((type) => (
            <View key={type} style={styles.lane}>
              <View
                style={[
                  styles.bar,
                  getBounds(TYPICAL_RANGES[type]),
                  {
                    height: isLarge ? 28 : 14,
                    backgroundColor: type === result.voiceType ? colors.accent : colors.textMuted,
                    opacity: type === result.voiceType ? 1 : 0.4,
                  },
                ]}
              />
            </View>
          ))}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  chart: { flexGrow: 1, paddingBottom: SPACING.lg },
  lane: { flexGrow: 1, justifyContent: 'center' },
  bar: { borderRadius: RADIUS.pill },
  band: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center' },
  bandFill: { flex: 1, alignSelf: 'stretch', borderRadius: 6, opacity: 0.18 },
  bandLabel: { position: 'absolute', top: '100%', width: 48, marginTop: SPACING.xs },
});
