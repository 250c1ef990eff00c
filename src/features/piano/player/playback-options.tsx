import { router } from 'expo-router';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getProgressionKey, type Progression } from '../../../core/model/progression';
import { useDocument } from '../../../live/storage/use-document';
import { pianoSetupDocument } from '../../../storage/piano-setup';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { Column, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { useWindowLayout } from '../../../ui/use-window-layout';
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
  const { isLandscape, isCompact } = useWindowLayout();
  // Only one row shows under the keyboard, so the tempo shares it with the chips.
  const isSideBySide = isLandscape && isCompact;
  return (
    <>
      <Column style={isSideBySide && styles.sideBySide}>
        <Row canWrap style={styles.chips}>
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
        <Card style={isSideBySide && styles.sideCard}>
          <TimingControls
            timing={progression}
            onChange={(timing) => updateOverrides(progression, timing)}
          />
        </Card>
      </Column>
      {isSheetOpen && (
        <Sheet title="Playing style" onClose={() => setIsSheetOpen(false)}>
          <AccompanimentControls />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  chips: { maxWidth: '100%' },
  sideCard: { flexGrow: 1, flexBasis: 300, paddingVertical: 0 },
});
