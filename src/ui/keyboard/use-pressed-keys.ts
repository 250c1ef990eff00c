import { useState } from 'react';

export interface NoteHandlers {
  onNoteOn: (midi: number) => void;
  onNoteOff?: (midi: number) => void;
}

/** Moves one input (a touch or a computer key) to `midi`. Null lifts it. */
type SetInputKey = (inputId: number | string, midi: number | null) => void;

export interface ComputerKeysProps {
  lowMidi: number;
  highMidi: number;
  setInputKey: SetInputKey;
}

interface PressedKeys {
  pressedMidis: number[];
  setInputKey: SetInputKey;
  releaseTouches: () => void;
}

/** A key sounds from its first input's press to its last input's release. */
export function usePressedKeys({ onNoteOn, onNoteOff }: NoteHandlers): PressedKeys {
  const [midiByInput] = useState(() => new Map<number | string, number>());
  const [pressedMidis, setPressedMidis] = useState<number[]>([]);

  const setInputKey: SetInputKey = (inputId, midi) => {
    const previousMidi = midiByInput.get(inputId) ?? null;
    if (midi === previousMidi) return;
    midiByInput.delete(inputId);
    const otherMidis = [...midiByInput.values()];
    if (midi !== null) midiByInput.set(inputId, midi);

    if (previousMidi !== null && !otherMidis.includes(previousMidi)) onNoteOff?.(previousMidi);
    if (midi !== null && !otherMidis.includes(midi)) onNoteOn(midi);
    setPressedMidis([...midiByInput.values()]);
  };

  function releaseTouches(): void {
    const touchIds = [...midiByInput.keys()].filter((inputId) => typeof inputId === 'number');
    touchIds.forEach((touchId) => setInputKey(touchId, null));
  }

  return { pressedMidis, setInputKey, releaseTouches };
}
