import { router } from 'expo-router';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { getProgressionKey, type Progression } from '../../../core/model/progression';
import { useDocument } from '../../../live/storage/use-document';
import { pianoSetupDocument } from '../../../storage/piano-setup';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { KeyPicker } from '../../../widgets/key-picker';
import { TimingControls } from '../timing-controls';
import { usePlaybackOverrides } from '../use-playback-overrides';
import { AccompanimentControls } from './accompaniment-controls';

/** In a narrower window the chips fit one row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 375;

export function PlaybackOptions({ progression }: { progression: Progression }): ReactNode {
  const { updateOverrides } = usePlaybackOverrides();
  const [{ isLooping }, updateSetup] = useDocument(pianoSetupDocument);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  return (
    <>
      <Row canWrap>
        <KeyPicker
          value={getProgressionKey(progression)}
          onChange={(key) => updateOverrides(progression, { key })}
        />
        <Chip
          label="Loop"
          isSelected={isLooping}
          onPress={() => updateSetup({ isLooping: !isLooping })}
        />
        <Chip
          label="Style"
          trailingIcon={hasIcons ? SlidersHorizontal : undefined}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          label="Sing"
          trailingIcon={hasIcons ? MicVocal : undefined}
          onPress={() => router.navigate(`/progressions/${progression.id}/sing`)}
        />
      </Row>
      <Card>
        <TimingControls
          timing={progression}
          onChange={(timing) => updateOverrides(progression, timing)}
        />
      </Card>
      {isSheetOpen && (
        <Sheet title="Playing style" onClose={() => setIsSheetOpen(false)}>
          <AccompanimentControls />
        </Sheet>
      )}
    </>
  );
}
