import type { ReactNode } from 'react';

import {
  MAX_BEATS_PER_CHORD,
  MAX_TEMPO_BPM,
  MIN_BEATS_PER_CHORD,
  MIN_TEMPO_BPM,
  type Timing,
} from '../../core/model/progression';
import { Column } from '../../ui/layout';
import { Slider } from '../../ui/slider';
import { Stepper } from '../../ui/stepper';

interface TimingControlsProps {
  timing: Timing;
  onChange: (changes: Partial<Timing>) => void;
}

export function TimingControls({
  timing: { tempoBpm, beatsPerChord },
  onChange,
}: TimingControlsProps): ReactNode {
  const tempoProps = {
    label: 'Tempo',
    value: tempoBpm,
    valueText: `${tempoBpm} BPM`,
    min: MIN_TEMPO_BPM,
    max: MAX_TEMPO_BPM,
    onChange: (value: number): void => onChange({ tempoBpm: value }),
  };
  return (
    <Column gap="none">
      <Stepper {...tempoProps} step={1} />
      <Slider {...tempoProps} step={5} />
      <Stepper
        label="Beats a chord"
        value={beatsPerChord}
        valueText={`${beatsPerChord}`}
        min={MIN_BEATS_PER_CHORD}
        max={MAX_BEATS_PER_CHORD}
        step={1}
        onChange={(value) => onChange({ beatsPerChord: value })}
      />
    </Column>
  );
}
