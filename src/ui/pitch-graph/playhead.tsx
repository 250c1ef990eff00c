import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';

export const Playhead = memo(function Playhead({ x }: { x: number }): ReactNode {
  const colors = useColors();
  return <View style={[styles.playhead, { left: x, backgroundColor: colors.textMuted }]} />;
});

const styles = StyleSheet.create({
  playhead: { position: 'absolute', top: 0, bottom: 0, width: 1, opacity: 0.5 },
});
