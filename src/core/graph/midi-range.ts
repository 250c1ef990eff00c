export interface MidiRange {
  lowMidi: number;
  highMidi: number;
}

export function mergeRanges(first: MidiRange, second: MidiRange): MidiRange {
  return {
    lowMidi: Math.min(first.lowMidi, second.lowMidi),
    highMidi: Math.max(first.highMidi, second.highMidi),
  };
}

export function getRangeSpan({ lowMidi, highMidi }: MidiRange): number {
  return highMidi - lowMidi;
}

export function getRangeCenter({ lowMidi, highMidi }: MidiRange): number {
  return (lowMidi + highMidi) / 2;
}
