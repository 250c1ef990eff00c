import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { MIN_TOUCH_SIZE } from './theme';

export const SKIP_BACK_SEC = 5;

interface TransportRowProps {
  isPlaying: boolean;
  isDisabled: boolean;
  onTogglePlay: () => void;
  onSkipBack: () => void;
  /** An icon button opposite the one that skips back. */
  trailing?: ReactNode;
}

export function TransportRow({
  isPlaying,
  isDisabled,
  onTogglePlay,
  onSkipBack,
  trailing,
}: TransportRowProps): ReactNode {
  return (
    <Row justify="center" style={styles.row}>
      <IconButton
        label={`Back ${SKIP_BACK_SEC} seconds`}
        icon={RotateCcw}
        isDisabled={isDisabled}
        onPress={onSkipBack}
      />
      <IconButton
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? Pause : Play}
        variant="primary"
        isLarge
        isDisabled={isDisabled}
        onPress={onTogglePlay}
      />
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 44 }, trailing: { minWidth: MIN_TOUCH_SIZE } });
