import { type ComponentProps, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../ui/theme';
import { CaptionedNote } from './captioned-note';
import { HoldRing } from './hold-ring';
import { ReadoutRow } from './readout-row';

type NoteAndRingProps = ComponentProps<typeof CaptionedNote> & ComponentProps<typeof HoldRing>;

export const NoteAndRing = memo(function NoteAndRing({
  heldFrames,
  goalSec,
  ...noteProps
}: NoteAndRingProps): ReactNode {
  return (
    <ReadoutRow>
      <CaptionedNote {...noteProps} />
      <View style={styles.ring}>
        <HoldRing heldFrames={heldFrames} goalSec={goalSec} />
      </View>
    </ReadoutRow>
  );
});

const styles = StyleSheet.create({ ring: { marginRight: SPACING.lg } });
