import { useState, type ReactNode } from 'react';

import type { MusicalKey } from '../../../core/music/keys';
import type { ChordNamingOptions } from '../../../core/piano/chord-names';
import { getKeyChords, type ChordRef } from '../../../core/piano/chords';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { KeyPicker } from '../../../widgets/key-picker';
import { ChordGrid } from '../chord-grid';

interface ChordPaletteProps {
  namingOptions: ChordNamingOptions;
  onKeyChange: (key: MusicalKey) => void;
  onSelect: (chord: ChordRef) => void;
}

/** The key picker and that key's chords, as triads or sevenths. */
export function ChordPalette({
  namingOptions,
  onKeyChange,
  onSelect,
}: ChordPaletteProps): ReactNode {
  const [hasSevenths, setHasSevenths] = useState(false);
  const chords = getKeyChords(namingOptions.key.mode, hasSevenths ? 'seventh' : 'triad');
  return (
    <>
      <Row canWrap>
        <KeyPicker value={namingOptions.key} onChange={onKeyChange} />
        <Chip
          label="Sevenths"
          isSelected={hasSevenths}
          onPress={() => setHasSevenths(!hasSevenths)}
        />
      </Row>
      <ChordGrid
        chords={chords}
        namingOptions={namingOptions}
        onSelect={(index) => onSelect(chords[index])}
      />
    </>
  );
}
