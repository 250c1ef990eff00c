import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface NoteHandlers {
  onNoteOn: (midi: number) => void;
  onNoteOff?: (midi: number) => void;
}

/** A number identifies a touch; a string identifies any other input, such as a computer key. */
type InputId = number | string;

export interface KeyboardHandle {
  /** Moves one input to `midi`. Null releases it. */
  setInputKey: (inputId: InputId, midi: number | null) => void;
}

interface PressedKeys extends KeyboardHandle {
  /** Not React state, so that a press renders one key and does not delay the next note. */
  pressedMidisStore: StoreApi<number[]>;
  getInputKey: (inputId: InputId) => number | null;
  releaseTouches: () => void;
}

/** A key sounds from its first input's press to its last input's release. */
export function usePressedKeys({ onNoteOn, onNoteOff }: NoteHandlers): PressedKeys {
  const [midiByInput] = useState(() => new Map<InputId, number>());
  const [pressedMidisStore] = useState(() => createStore<number[]>(() => []));

  const getInputKey = (inputId: InputId): number | null => midiByInput.get(inputId) ?? null;

  function setInputKey(inputId: InputId, midi: number | null): void {
    const previousMidi = getInputKey(inputId);
    if (midi === previousMidi) return;
    midiByInput.delete(inputId);
    const otherMidis = [...midiByInput.values()];
    if (midi !== null) midiByInput.set(inputId, midi);

    if (previousMidi !== null && !otherMidis.includes(previousMidi)) onNoteOff?.(previousMidi);
    if (midi !== null && !otherMidis.includes(midi)) onNoteOn(midi);
    pressedMidisStore.setState([...midiByInput.values()], true);
  }

  function releaseTouches(): void {
    const touchIds = [...midiByInput.keys()].filter((inputId) => typeof inputId === 'number');
    touchIds.forEach((touchId) => setInputKey(touchId, null));
  }

  return { pressedMidisStore, getInputKey, setInputKey, releaseTouches };
}
