import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { listIntegers } from '../core/math/numbers';
import { getTonicSpelling, KEY_MODES, type MusicalKey } from '../core/music/keys';
import { formatKey, formatSpelling } from '../core/music/note-names';
import { SEMITONES_PER_OCTAVE } from '../core/music/tuning';
import { useSettings } from '../live/storage/use-settings';
import { Chip } from '../ui/chip';
import { Column, Row } from '../ui/layout';
import { SectionHeader } from '../ui/section-header';
import { Sheet } from '../ui/sheet';
import { useWindowLayout } from '../ui/use-window-layout';

const MODE_TITLES = { major: 'Major', minor: 'Minor' };
const ROOTS = listIntegers(0, SEMITONES_PER_OCTAVE - 1);

interface KeyPickerProps {
  value: MusicalKey;
  onChange: (key: MusicalKey) => void;
}

/** A chip that opens a sheet of the 24 keys. */
export function KeyPicker({ value, onChange }: KeyPickerProps): ReactNode {
  const { naming } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const keyName = formatKey(value, naming);
  // Six keys to a row in landscape, and four in portrait.
  const minWidth = useWindowLayout().isLandscape ? '14%' : '21%';

  function renderOption(key: MusicalKey): ReactNode {
    return (
      <View key={key.root} style={{ flexGrow: 1, minWidth }}>
        <Chip
          label={formatSpelling(getTonicSpelling(key), { naming })}
          accessibleLabel={formatKey(key, naming)}
          isSelected={key.root === value.root && key.mode === value.mode}
          onPress={() => {
            setIsOpen(false);
            onChange(key);
          }}
        />
      </View>
    );
  }

  return (
    <>
      <Chip
        label={keyName}
        accessibleLabel={`Key: ${keyName}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Choose a key" onClose={() => setIsOpen(false)}>
          {KEY_MODES.map((mode) => (
            <Column key={mode} gap="sm">
              <SectionHeader title={MODE_TITLES[mode]} />
              <Row canWrap>{ROOTS.map((root) => renderOption({ root, mode }))}</Row>
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}
