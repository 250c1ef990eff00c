import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { CaptionedNote } from './captioned-note';
import { HoldRing } from './hold-ring';

type NoteAndRingProps = ComponentProps<typeof CaptionedNote> & ComponentProps<typeof HoldRing>;

export function NoteAndRing({ heldFrames, goalSec, ...noteProps }: NoteAndRingProps): ReactNode {
  return (
    <Row style={styles.row}>
      <CaptionedNote {...noteProps} />
      <HoldRing heldFrames={heldFrames} goalSec={goalSec} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: 360, alignSelf: 'center', paddingRight: SPACING.lg },
});
