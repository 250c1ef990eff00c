import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listIntegers } from '../../../core/math/numbers';
import { Row } from '../../../ui/layout';
import { RADIUS, useColors } from '../../../ui/theme';

interface BeatDotsProps {
  /** 1-based. */
  beatNumber: number;
  beatCount: number;
}

/** Fills one dot a beat, to show when the chord will change. */
export function BeatDots({ beatNumber, beatCount }: BeatDotsProps): ReactNode {
  const colors = useColors();
  return (
    <Row accessible role="img" aria-label={`Beat ${beatNumber} of ${beatCount}`} gap="xs" canWrap>
      {listIntegers(1, beatCount).map((dotNumber) => (
        <View
          key={dotNumber}
          style={[
            styles.dot,
            { backgroundColor: dotNumber <= beatNumber ? colors.accent : colors.line },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ dot: { width: 16, height: 8, borderRadius: RADIUS.pill } });
