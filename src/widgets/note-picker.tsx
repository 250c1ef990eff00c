import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TARGET_RANGE } from '../core/exercises/target-notes';
import { listIntegers } from '../core/math/numbers';
import { getPitchClass, SEMITONES_PER_OCTAVE } from '../core/music/tuning';
import { useRuntime } from '../live/runtime-context';
import { useSettings } from '../live/storage/use-settings';
import { ChipGroup } from '../ui/chip-group';
import { Keyboard } from '../ui/keyboard/keyboard';
import { LabeledRow } from '../ui/labeled-row';
import { Column } from '../ui/layout';
import { useWindowLayout } from '../ui/use-window-layout';
import { useNoteNames } from './use-note-names';

interface NotePickerProps {
  /** From C2 to C6. */
  midi: number;
  onChange: (midi: number) => void;
}

const OCTAVE_START_MIDIS = listIntegers(TARGET_RANGE.lowMidi, TARGET_RANGE.highMidi - 1).filter(
  (midi) => getPitchClass(midi) === 0,
);

function findOctaveStart(midi: number, preferredStartMidi: number | null): number {
  // A C is the last key of one octave and the first key of the next.
  const candidates = OCTAVE_START_MIDIS.filter(
    (startMidi) => midi >= startMidi && midi <= startMidi + SEMITONES_PER_OCTAVE,
  );
  return (
    candidates.find((startMidi) => startMidi === preferredStartMidi) ?? Math.max(...candidates)
  );
}

/** One octave of keys at a time. Choosing a note sounds it. */
export function NotePicker({ midi, onChange }: NotePickerProps): ReactNode {
  const { tonePlayer } = useRuntime();
  const { naming } = useSettings();
  const { getLabel } = useNoteNames();
  const { isLarge } = useWindowLayout();
  const [preferredStartMidi, setPreferredStartMidi] = useState<number | null>(null);
  const startMidi = findOctaveStart(midi, preferredStartMidi);

  function selectNote(selectedMidi: number, selectedStartMidi: number): void {
    setPreferredStartMidi(selectedStartMidi);
    tonePlayer.playTone(selectedMidi);
    onChange(selectedMidi);
  }

  return (
    <Column style={styles.picker}>
      <LabeledRow label="Octave">
        <ChipGroup
          label="Octave"
          options={OCTAVE_START_MIDIS.map((value) => ({
            value,
            label: String(getLabel(value).octave),
          }))}
          value={startMidi}
          onChange={(value) => selectNote(midi + value - startMidi, value)}
        />
      </LabeledRow>
      <View style={[styles.keyboard, { maxHeight: isLarge ? 600 : 320 }]}>
        <Keyboard
          lowMidi={startMidi}
          highMidi={startMidi + SEMITONES_PER_OCTAVE}
          naming={naming}
          marks={[{ midi }]}
          onNoteOn={(selectedMidi) => selectNote(selectedMidi, startMidi)}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, justifyContent: 'center' },
  keyboard: { flexGrow: 1, minHeight: 130 },
});
