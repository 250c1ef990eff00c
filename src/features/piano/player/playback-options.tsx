import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';

import { getProgressionKey, type Progression, type Timing } from '../../../core/model/progression';
import type { MusicalKey } from '../../../core/music/keys';
import { useDocument } from '../../../live/storage/use-document';
import { pianoSetupDocument } from '../../../storage/piano-setup';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { KeyPicker } from '../../../widgets/key-picker';
import { TimingControls } from '../timing-controls';
import { AccompanimentControls } from './accompaniment-controls';

/** Changes that apply to one visit to the player and leave the stored progression unchanged. */
export interface PlaybackOverrides extends Partial<Timing> {
  key?: MusicalKey;
}

interface PlaybackOptionsProps {
  progression: Progression;
  onChange: (changes: PlaybackOverrides) => void;
}

export function PlaybackOptions({ progression, onChange }: PlaybackOptionsProps): ReactNode {
  const [{ isLooping }, updateSetup] = useDocument(pianoSetupDocument);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row canWrap>
        <KeyPicker value={getProgressionKey(progression)} onChange={(key) => onChange({ key })} />
        <Chip
          label="Loop"
          isSelected={isLooping}
          onPress={() => updateSetup({ isLooping: !isLooping })}
        />
        <Chip label="Style" trailingIcon={SlidersHorizontal} onPress={() => setIsSheetOpen(true)} />
      </Row>
      <Card>
        <TimingControls timing={progression} onChange={onChange} />
      </Card>
      {isSheetOpen && (
        <Sheet title="Playing style" onClose={() => setIsSheetOpen(false)}>
          <AccompanimentControls />
        </Sheet>
      )}
    </>
  );
}
