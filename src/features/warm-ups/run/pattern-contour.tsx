import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScaleDegree } from '../../../core/model/warm-up';
import { getSemitonesFromTonic } from '../../../core/warm-ups/phrase';
import { Row } from '../../../ui/layout';
import { RADIUS, useColors } from '../../../ui/theme';

/** Empty space above the highest note and below the lowest. */
const MARGIN_SEMITONES = 2;

interface PatternContourProps {
  degrees: readonly ScaleDegree[];
  barHeight: number;
}

/** A pattern's notes as bars, placed by pitch as on the graph. It grows to fill its parent. */
export function PatternContour({ degrees, barHeight }: PatternContourProps): ReactNode {
  const barStyle = {
    height: barHeight,
    borderRadius: RADIUS.pill,
    backgroundColor: useColors().accent,
  };
  const pitches = degrees.map(getSemitonesFromTonic);
  const topPitch = Math.max(...pitches) + MARGIN_SEMITONES;
  const bottomPitch = Math.min(...pitches) - MARGIN_SEMITONES;
  return (
    <Row gap="xs" align="stretch" style={styles.contour}>
      {pitches.map((pitch, index) => (
        <View key={index} style={styles.note}>
          <View style={{ flexGrow: topPitch - pitch }} />
          <View style={barStyle} />
          <View style={{ flexGrow: pitch - bottomPitch }} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ contour: { flexGrow: 1, minHeight: 28 }, note: { flex: 1 } });
