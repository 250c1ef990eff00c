import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';

import { clamp } from '../core/math/numbers';
import type { AdjustableValue } from './adjustable';
import { usePhoneAnnouncement } from './announcement';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';

/** The label wraps down to this width before the buttons move under it. */
const MIN_LABEL_WIDTH = 64;

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
}: AdjustableValue): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [requestedValue, setRequestedValue] = useState<number | null>(null);
  // iOS has no live regions.
  usePhoneAnnouncement(value === requestedValue ? valueText : '');

  function changeValue(delta: number): void {
    const nextValue = clamp(value + delta, min, max);
    setRequestedValue(nextValue);
    onChange(nextValue);
  }

  return (
    <Row role="group" aria-label={label} justify="space-between" canWrap>
      <Text variant="label" style={{ flexGrow: 1, flexBasis: MIN_LABEL_WIDTH * fontScale }}>
        {label}
      </Text>
      <Row>
        <IconButton
          label={`Decrease ${label}`}
          icon={Minus}
          variant="secondary"
          isDisabled={value <= min}
          onPress={() => changeValue(-step)}
        />
        <Text
          variant="subheading"
          align="center"
          aria-live={Platform.OS === 'web' ? 'polite' : 'off'}
          style={styles.value}
        >
          {valueText}
        </Text>
        <IconButton
          label={`Increase ${label}`}
          icon={Plus}
          variant="secondary"
          isDisabled={value >= max}
          onPress={() => changeValue(step)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 76 } });
