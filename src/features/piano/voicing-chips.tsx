import type { ReactNode } from 'react';

import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import type { ChordSelection } from './chord-selection';

const INVERSION_LABELS = { triad: ['Root', '1st', '2nd'], seventh: ['Root', '1st', '2nd', '3rd'] };

interface VoicingChipsProps {
  selection: ChordSelection;
  onChange: (changes: Partial<ChordSelection>) => void;
}

export function VoicingChips({ selection, onChange }: VoicingChipsProps): ReactNode {
  const isSeventh = selection.size === 'seventh';
  const isLeftHand = selection.hand === 'left';

  function toggleSevenths(): void {
    const size = isSeventh ? 'triad' : 'seventh';
    onChange({ size, inversion: selection.inversion % INVERSION_LABELS[size].length });
  }

  return (
    <Row gap="xs" justify="space-between" canWrap>
      <Row role="group" aria-label="Inversion" gap="xs" canWrap>
        {INVERSION_LABELS[selection.size].map((label, inversion) => (
          <Chip
            key={label}
            label={label}
            accessibleLabel={`${label} ${inversion === 0 ? 'position' : 'inversion'}`}
            isSelected={inversion === selection.inversion}
            onPress={() => onChange({ inversion })}
          />
        ))}
      </Row>
      <Row gap="xs" canWrap>
        <Chip label="Sevenths" isSelected={isSeventh} onPress={toggleSevenths} />
        <Chip
          label="Left hand"
          isSelected={isLeftHand}
          onPress={() => onChange({ hand: isLeftHand ? 'right' : 'left' })}
        />
      </Row>
    </Row>
  );
}
