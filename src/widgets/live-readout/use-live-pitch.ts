import { clamp } from '../../core/math/numbers';
import { getCentsOffset } from '../../core/music/tuning';
import type { Pitch } from '../../core/pitch/pitch-frame';
import { useRuntime } from '../../live/runtime-context';
import { mapSignal, type Signal, useSignal } from '../../ui/signals/signal';

/** A held note keeps its name beyond this offset, while the reading rests here. */
export const MAX_DISPLAYED_CENTS = 50;

/** Its value is null in silence. */
export function usePitchSignal(): Signal<Pitch | null> {
  return mapSignal(useRuntime().listening.readoutStore, ({ frame }) => frame?.pitch ?? null);
}

/** Null in silence. Re-renders only when the selected value changes. */
export function useLivePitch<Value extends string | number>(
  selectValue: (pitch: Pitch) => Value,
): Value | null {
  return useSignal(usePitchSignal(), (pitch) => pitch && selectValue(pitch));
}

/** Whole cents from the displayed note to the center of the sung pitch; null in silence. */
export function useCentsSignal(): Signal<number | null> {
  return mapSignal(usePitchSignal(), (pitch) => {
    if (pitch === null) return null;
    const cents = getCentsOffset(pitch.centerMidi, pitch.noteMidi);
    return Math.round(clamp(cents, -MAX_DISPLAYED_CENTS, MAX_DISPLAYED_CENTS));
  });
}
