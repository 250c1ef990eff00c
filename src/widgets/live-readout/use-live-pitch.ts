import { useStore } from 'zustand';

import { clamp } from '../../core/math/numbers';
import { getCentsOffset } from '../../core/music/tuning';
import type { Pitch } from '../../core/pitch/pitch-frame';
import { useRuntime } from '../../live/runtime-context';

/** A held note keeps its name beyond this offset, while the reading rests here. */
export const MAX_DISPLAYED_CENTS = 50;

/** Null in silence. Re-renders only when the selected value changes. */
export function useLivePitch<Value extends string | number>(
  selectValue: (pitch: Pitch) => Value,
): Value | null {
  const { readoutStore } = useRuntime().listening;
  return useStore(readoutStore, ({ frame }) => (frame?.pitch ? selectValue(frame.pitch) : null));
}

/** Whole cents from the displayed note to the center of the sung pitch; null in silence. */
export function useLiveCents(): number | null {
  return useLivePitch(({ centerMidi, noteMidi }) => {
    const cents = getCentsOffset(centerMidi, noteMidi);
    return Math.round(clamp(cents, -MAX_DISPLAYED_CENTS, MAX_DISPLAYED_CENTS));
  });
}
