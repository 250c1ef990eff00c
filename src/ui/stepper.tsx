import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { clamp } from '../core/math/numbers';
import type { AdjustableValue } from './adjustable';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
}: AdjustableValue): ReactNode {
  return (
    <Row role="group" aria-label={label} justify="space-between" canWrap>
      <Text variant="label">{label}</Text>
      <Row>
        <IconButton
          label={`Decrease ${label}`}
          icon={Minus}
          variant="secondary"
          isDisabled={value <= min}
          onPress={() => onChange(clamp(value - step, min, max))}
        />
        <Text variant="subheading" align="center" aria-live="polite" style={styles.value}>
          {valueText}
        </Text>
        <IconButton
          label={`Increase ${label}`}
          icon={Plus}
          variant="secondary"
          isDisabled={value >= max}
          onPress={() => onChange(clamp(value + step, min, max))}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 76 } });
