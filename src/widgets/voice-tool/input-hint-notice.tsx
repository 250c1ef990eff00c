import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { InputHint } from '../../core/pitch/input-hint';
import { useRuntime } from '../../live/runtime-context';
import { Notice } from '../../ui/notice';
import { SPACING } from '../../ui/theme';
import { useWindowLayout } from '../../ui/use-window-layout';

const HINT_MESSAGES: Record<InputHint, string> = {
  'too-quiet': 'Too quiet to hear. Come closer, or raise the sensitivity in Settings.',
  clipping: 'Too loud for the microphone. Move back a little.',
};

/** Floats above its parent, so that nothing moves while someone is singing. */
export function InputHintNotice(): ReactNode {
  const hint = useStore(useRuntime().listening.readoutStore, (readout) => readout.inputHint);
  const { isLandscape, isCompact } = useWindowLayout();
  if (hint === null) return null;
  return (
    <View style={[styles.overlay, isLandscape && isCompact && styles.besideReadout]}>
      <Notice severity="warning" message={HINT_MESSAGES[hint]} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    bottom: '100%',
    left: SPACING.sm,
    right: SPACING.sm,
    marginBottom: SPACING.xl,
    pointerEvents: 'none',
  },
  besideReadout: { left: '43%' },
});
