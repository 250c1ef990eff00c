import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { NoteIntonation } from '../core/history/note-intonation';
import { isBlackKey, SEMITONES_PER_OCTAVE } from '../core/music/tuning';
import { useRuntime } from '../live/runtime-context';
import { useSettings } from '../live/storage/use-settings';
import { Keyboard } from '../ui/keyboard/keyboard';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { useWindowLayout } from '../ui/use-window-layout';

const MARKS = {
  flat: { label: '−', description: 'flat', color: 'flat' },
  'in-tune': { label: '•', description: 'in tune', color: 'inTune' },
  sharp: { label: '+', description: 'sharp', color: 'sharp' },
} as const;

interface IntonationKeyboardProps {
  /** Must be ascending and not empty. */
  notes: readonly NoteIntonation[];
  /** Leaves the in-tune notes unmarked, so that the others stand out. */
  marksOnlyErrors?: boolean;
}

/** Marks `notes` on keys that sound when tapped. */
export function IntonationKeyboard({
  notes,
  marksOnlyErrors = false,
}: IntonationKeyboardProps): ReactNode {
  const { tonePlayer } = useRuntime();
  const { naming } = useSettings();
  const { isLarge } = useWindowLayout();
  const [firstMidi, lastMidi] = [notes[0].midi, notes[notes.length - 1].midi];
  // At least an octave is shown, so that it includes a labeled C.
  const padding = Math.max(0, Math.ceil((SEMITONES_PER_OCTAVE - (lastMidi - firstMidi)) / 2));
  const [lowMidi, highMidi] = [firstMidi - padding, lastMidi + padding];
  const markedNotes = notes.filter(
    ({ intonation }) => !marksOnlyErrors || intonation !== 'in-tune',
  );
  const legend = marksOnlyErrors ? [MARKS.flat, MARKS.sharp] : Object.values(MARKS);
  return (
    <>
      <View style={{ height: isLarge ? 200 : 110 }}>
        <Keyboard
          lowMidi={isBlackKey(lowMidi) ? lowMidi - 1 : lowMidi}
          highMidi={isBlackKey(highMidi) ? highMidi + 1 : highMidi}
          naming={naming}
          isTapOnly
          marks={markedNotes.map(({ midi, intonation }) => ({ midi, ...MARKS[intonation] }))}
          onNoteOn={tonePlayer.playTone}
        />
      </View>
      <Row gap="lg" justify="center" canWrap aria-hidden>
        {legend.map(({ label, description, color }) => (
          <Text key={label} variant="caption" color={color}>
            {`${label} ${description}`}
          </Text>
        ))}
      </Row>
    </>
  );
}
