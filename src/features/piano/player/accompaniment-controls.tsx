import type { ReactNode } from 'react';

import { useDocument } from '../../../live/storage/use-document';
import { pianoSetupDocument } from '../../../storage/piano-setup';
import { Chip } from '../../../ui/chip';
import { ChipGroup } from '../../../ui/chip-group';
import { Row } from '../../../ui/layout';
import { SectionHeader } from '../../../ui/section-header';

const PATTERN_OPTIONS = [
  { value: 'held', label: 'Held' },
  { value: 'on-beat', label: 'On the beat' },
  { value: 'broken', label: 'Broken' },
] as const;

const HAND_OPTIONS = [
  { value: 'left', label: 'Left hand' },
  { value: 'right', label: 'Right hand' },
] as const;

const VOICING_OPTIONS = [
  { value: false, label: 'Root position' },
  { value: true, label: 'Nearest inversion' },
];

const EXTRAS = [
  { field: 'hasBass', label: 'Bass note' },
  { field: 'hasClick', label: 'Click' },
  { field: 'hasCountIn', label: 'Count-in' },
] as const;

export function AccompanimentControls(): ReactNode {
  const [setup, updateSetup] = useDocument(pianoSetupDocument);
  return (
    <>
      <SectionHeader title="Pattern" />
      <ChipGroup
        label="Pattern"
        options={PATTERN_OPTIONS}
        value={setup.pattern}
        onChange={(pattern) => updateSetup({ pattern })}
      />
      <SectionHeader title="Fingering" />
      <Row gap="md" justify="space-between" canWrap>
        <ChipGroup
          label="Hand"
          options={HAND_OPTIONS}
          value={setup.hand}
          onChange={(hand) => updateSetup({ hand })}
        />
        <ChipGroup
          label="Voicing"
          options={VOICING_OPTIONS}
          value={setup.isSmooth}
          onChange={(isSmooth) => updateSetup({ isSmooth })}
        />
      </Row>
      <SectionHeader title="Also play" />
      <Row canWrap>
        {EXTRAS.map(({ field, label }) => (
          <Chip
            key={field}
            label={label}
            isSelected={setup[field]}
            onPress={() => updateSetup({ [field]: !setup[field] })}
          />
        ))}
      </Row>
    </>
  );
}
