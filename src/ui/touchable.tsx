import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { expandAccidentals } from '../core/music/note-names';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  /** Accessible name. */
  label: string;
  /** Makes this a toggle button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: role, accessible name and state, and press feedback. */
export function Touchable({
  label,
  isSelected,
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  // ARIA allows only `pressed` on a button; iOS and Android support only `selected`.
  const selectionProp = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';
  return (
    <Pressable
      role="button"
      aria-label={expandAccidentals(label)}
      disabled={isDisabled}
      {...{ [selectionProp]: isSelected }}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, isDisabled && { opacity: 0.4 }]}
    />
  );
}
